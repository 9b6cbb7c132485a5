/** @import { CartEdit } from '../../../server/rules/shapes/cart.js' */
/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
/** @import { Dispatch, State } from '../store' */
/** @import { DeviceCart, Line } from './deviceCart' */
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { amountOf, capOf, describeAdjustment, flagsOf } from '../../../server/rules/cart.js';
import { sum, totalsOf } from '../../../server/rules/pricing.js';
import { itemName } from '../../../server/rules/variantChoice.js';
import { selectIsOffline } from '../connection';
import { toastShown } from '../toast';
import { cartChanged, cartWentStale, selectCart, selectLines } from './cartSlice';
import { applyChange } from './deviceCart';

const VIEW_CART = { label: 'View cart', path: '/cart' };

const selectView = createSelector([selectCart, selectLines], (cart, lines) => ({
  lines: lines.map((line) => ({
    ...line,
    maxQty: capOf(line, lines).qty,
    flags: flagsOf(line, lines),
  })),
  totals: totalsOf(sum(lines.map(amountOf)), cart.offer),
  offer: cart.offer,
  notes: cart.notes,
  payingOrderId: cart.payingOrderId,
}));

/** @typedef {ReturnType<typeof selectView>['lines'][number]} ShownLine */

/** The cart, priced on the device by the server's own rules, without tax. */
export const useCart = () => useSelector(selectView);

/** The number on the Cart tab. */
export const useCartCount = () =>
  useSelector((/** @type {State} */ state) => sum(selectLines(state).map(({ qty }) => qty)));

/** @param {string | undefined} variantId */
export const useCartQty = (variantId) =>
  useSelector(
    (/** @type {State} */ state) =>
      selectLines(state).find((line) => line.variantId === variantId)?.qty ?? 0,
  );

export const useHasUnsentEdits = () =>
  useSelector((/** @type {State} */ state) => selectCart(state).queue.length > 0);

/** Until the device has been read; and for an empty cart, until the account's has come. */
export const useIsCartLoading = () =>
  useSelector(
    (/** @type {State} */ state) =>
      state.cart.saved === null ||
      (state.cart.awaitsAccountCart && !selectIsOffline(state) && selectLines(state).length === 0),
  );

/** @typedef {Pick<Product, 'id' | 'title' | 'imageUrls' | 'groundOnly' | 'maxPerShopper'>} Addable */

/** @type {(product: Addable, variant: Variant) => Line} */
const itemOf = (product, variant) => ({
  variantId: variant.id,
  productId: product.id,
  title: product.title,
  label: variant.label,
  imageUrl: variant.imageUrl ?? product.imageUrls[0] ?? null,
  groundOnly: product.groundOnly,
  priceCents: variant.priceCents,
  priceCentsAtAdd: variant.priceCents,
  isOnSale: true,
  stock: variant.stock,
  allowance: product.maxPerShopper,
  qty: 0,
});

/** @type {(item: Line, qty: number) => (dispatch: Dispatch, getState: () => State) => void} */
const add = (item, qty) => (dispatch, getState) => {
  /** @type {CartEdit} */
  const edit = { op: 'add', variantId: item.variantId, qty, seenPriceCents: item.priceCents };
  const change = { uuid: uuid(), edits: [edit], items: [item] };
  const [cut] = applyChange(selectLines(getState()), change).adjustments;
  if (cut) edit.qty = qty - (cut.asked - cut.qty);
  if (edit.qty) dispatch(cartChanged({ type: 'edited', change }));
  const text = cut ? describeAdjustment(cut, itemName(item)) : 'Added to cart';
  dispatch(toastShown({ text, link: VIEW_CART }));
};

/** Adds at once, online or not, and tells the shopper how it went. */
export function useAddToCart() {
  const dispatch = /** @type {Dispatch} */ (useDispatch());
  return useCallback(
    (/** @type {Addable} */ product, /** @type {Variant} */ variant, qty = 1) =>
      dispatch(add(itemOf(product, variant), qty)),
    [dispatch],
  );
}

export function useCartActions() {
  const dispatch = useDispatch();
  return useMemo(() => {
    const edit = (/** @type {CartEdit} */ one) =>
      dispatch(cartChanged({ type: 'edited', change: { uuid: uuid(), edits: [one], items: [] } }));
    return {
      /** Also accepts the line's current price. @param {Line} line @param {number} qty */
      setQty: ({ variantId, priceCents }, qty) =>
        edit({ op: 'set', variantId, qty, seenPriceCents: priceCents }),
      /** @param {Line} line */
      remove: ({ variantId }) => edit({ op: 'remove', variantId }),
      /** @param {Partial<Pick<DeviceCart, 'offer' | 'notes' | 'payingOrderId'>>} values */
      keep: (values) => dispatch(cartChanged({ type: 'set', values })),
      reload: () => void dispatch(cartWentStale()),
    };
  }, [dispatch]);
}
