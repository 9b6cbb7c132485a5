/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Session, User } from '../../server/rules/shapes/account.js' */
import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/**
 * @typedef {object} SessionState
 * @property {string | null} token
 * @property {User | null} user
 * @property {boolean} hasExpired The server ended the last session; the shopper did not.
 */

/** @type {SessionState} */
const GUEST = { token: null, user: null, hasExpired: false };

/** @type {(state: SessionState, action: PayloadAction<Session>) => SessionState} */
const takeSession = (_, { payload: { token, user } }) => ({ token, user, hasExpired: false });

export const sessionSlice = createSlice({
  name: 'session',
  initialState: GUEST,
  reducers: {
    signedIn: takeSession,
    /** Read from the device: at start, or after another browser tab signed in. */
    sessionRestored: takeSession,
    signedOut: () => GUEST,
    sessionExpired: (state) => (state.token ? { ...GUEST, hasExpired: true } : state),
    userChanged(state, /** @type {PayloadAction<User>} */ { payload }) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const { signedIn, sessionRestored, signedOut, sessionExpired, userChanged } =
  sessionSlice.actions;

/** @param {{ session: SessionState }} state */
export const selectUser = ({ session }) => session.user;

/** The signed-in account, or null for a guest. */
export const useUser = () => useSelector(selectUser);

export const useToken = () =>
  useSelector((/** @type {{ session: SessionState }} */ { session }) => session.token);

export const useHasSessionExpired = () =>
  useSelector((/** @type {{ session: SessionState }} */ { session }) => session.hasExpired);
