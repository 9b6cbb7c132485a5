/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { SessionState } from '../session' */
/** @import { SavedCart } from './cartStorage' */
/** @import { CartEvent } from './deviceCart' */
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { applyEvent, emptyCart, shownLines } from './deviceCart';

/** @typedef {CartEvent & { id: string }} StampedEvent */

/**
 * @typedef {object} CartState
 * @property {SavedCart | null} saved Null until it has been read from the device.
 * @property {StampedEvent[]} unsaved On their way to storage, and already shown.
 * @property {string | null} reloadId Set while the cart is to be read from the server again.
 * @property {boolean} awaitsAccountCart Signed in, and the server's cart has not come yet.
 * @property {boolean} isSender Of several browser tabs, the one used last talks to the server.
 */

export const cartSlice = createSlice({
  name: 'cart',
  initialState: /** @type {CartState} */ ({
    saved: null,
    unsaved: [],
    reloadId: null,
    awaitsAccountCart: false,
    isSender: true,
  }),
  reducers: (create) => ({
    cartChanged: create.preparedReducer(
      (/** @type {CartEvent} */ event) => ({ payload: { ...event, id: uuid() } }),
      (state, { payload }) => {
        state.unsaved.push(payload);
        state.isSender = true;
        if (payload.type === 'opened') state.awaitsAccountCart = Boolean(payload.userId);
        if (payload.type === 'loaded') state.awaitsAccountCart = false;
        if (payload.type === 'loaded' || payload.type === 'repriced') state.reloadId = null;
      },
    ),
    cartSaved: create.reducer((state, /** @type {PayloadAction<SavedCart>} */ { payload }) => {
      state.saved = payload;
      state.unsaved.shift();
    }),
    cartSavedElsewhere: create.reducer(
      (state, /** @type {PayloadAction<SavedCart>} */ { payload }) => {
        if (payload.revision <= (state.saved?.revision ?? 0)) return;
        state.saved = payload;
        // Work that this tab has begun is still its to finish, should the other tab be closed.
        state.isSender &&= payload.cart.queue.length > 0 || state.awaitsAccountCart;
      },
    ),
    cartWentStale: create.preparedReducer(
      () => ({ payload: uuid() }),
      (state, { payload }) => {
        state.reloadId = payload;
        state.isSender = true;
      },
    ),
  }),
});

export const { cartChanged, cartSaved, cartSavedElsewhere, cartWentStale } = cartSlice.actions;

/** @typedef {{ cart: CartState, session: SessionState }} State */

const NO_CART = emptyCart('');

/** The cart with every tap so far. Another account's is never given. */
export const selectCart = createSelector(
  [
    (/** @type {State} */ { cart }) => cart.saved,
    (/** @type {State} */ { cart }) => cart.unsaved,
    (/** @type {State} */ { session }) => session.user?.id,
  ],
  (saved, unsaved, userId) => {
    const cart = unsaved.reduce(applyEvent, saved?.cart ?? NO_CART);
    return userId && userId !== cart.ownerId ? NO_CART : cart;
  },
);

export const selectLines = createSelector([selectCart], shownLines);
