/** @import { PayloadAction } from '@reduxjs/toolkit' */
import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** @typedef {{ hasNetwork: boolean, isAnswering: boolean }} ConnectionState */

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: /** @type {ConnectionState} */ ({ hasNetwork: true, isAnswering: true }),
  reducers: {
    networkChanged(state, /** @type {PayloadAction<boolean>} */ { payload: hasNetwork }) {
      // A network that has just come back deserves a fresh try.
      if (hasNetwork && !state.hasNetwork) state.isAnswering = true;
      state.hasNetwork = hasNetwork;
    },
    storeAnswered(state, /** @type {PayloadAction<boolean>} */ { payload }) {
      state.isAnswering = payload;
    },
  },
});

export const { networkChanged, storeAnswered } = connectionSlice.actions;

/** @param {{ connection: ConnectionState }} state */
export const selectIsOffline = ({ connection }) =>
  !connection.hasNetwork || !connection.isAnswering;

export const useIsOffline = () => useSelector(selectIsOffline);
