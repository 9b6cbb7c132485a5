/** @import { Buyable } from '../../../server/rules/buyAgain.js' */
/** @import { CartEdit } from '../../../server/rules/shapes/cart.js' */
/** @import { Variant } from '../../../server/rules/shapes/catalog.js' */
/** @import { Dispatch, State } from '../store' */
/** @import { DeviceCart, Line } from './deviceCart' */
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { allowanceOf } from '../../../server/rules/buyAgain.js';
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

export const useOfferCode = () =>
  useSelector((/** @type {State} */ state) => selectCart(state).offer?.code);

/** An order that may have been charged without our hearing. */
export const usePayingOrderId = () =>
  useSelector((/** @type {State} */ state) => selectCart(state).payingOrderId);

export const useHasUnsentEdits = () =>
  useSelector((/** @type {State} */ state) => selectCart(state).queue.length > 0);

/** Until the device has been read; and for an empty cart, until the account's has come. */
export const useIsCartLoading = () =>
  useSelector(
    (/** @type {State} */ state) =>
      state.cart.saved === null ||
      (state.cart.awaitsAccountCart && !selectIsOffline(state) && selectLines(state).length === 0),
  );

/** @type {(product: Buyable, variant: Variant, lines: Line[]) => Line} */
const itemOf = (product, variant, lines) => ({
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
  allowance: allowanceOf(product, lines),
  qty: 0,
});

/** @type {(product: Buyable, variant: Variant, qty: number) => (dispatch: Dispatch, getState: () => State) => void} */
const add = (product, variant, qty) => (dispatch, getState) => {
  const lines = selectLines(getState());
  const item = itemOf(product, variant, lines);
  /** @type {CartEdit} */
  const edit = { op: 'add', variantId: item.variantId, qty, seenPriceCents: item.priceCents };
  const change = { uuid: uuid(), edits: [edit], items: [item] };
  const [cut] = applyChange(lines, change).adjustments;
  if (cut) edit.qty = qty - (cut.asked - cut.qty);
  if (edit.qty) dispatch(cartChanged({ type: 'edited', change }));
  const text = cut ? describeAdjustment(cut, itemName(item)) : 'Added to cart';
  dispatch(toastShown({ text, isError: Boolean(cut), link: VIEW_CART }));
};

/** Adds at once, online or not, and tells the shopper how it went. */
export function useAddToCart() {
  const dispatch = /** @type {Dispatch} */ (useDispatch());
  return useCallback(
    (/** @type {Buyable} */ product, /** @type {Variant} */ variant, qty = 1) =>
      dispatch(add(product, variant, qty)),
    [dispatch],
  );
}

/** @type {(edit: CartEdit, items?: Line[]) => ReturnType<typeof cartChanged>} */
const edited = (edit, items = []) =>
  cartChanged({ type: 'edited', change: { uuid: uuid(), edits: [edit], items } });

export function useCartActions() {
  const dispatch = useDispatch();
  return useMemo(() => {
    return {
      /** Also accepts the line's current price. @param {Line} line @param {number} qty */
      setQty: ({ variantId, priceCents }, qty) =>
        dispatch(edited({ op: 'set', variantId, qty, seenPriceCents: priceCents })),
      /** @param {Line} line */
      remove(line) {
        const { variantId, qty, priceCentsAtAdd: seenPriceCents } = line;
        const undo = edited({ op: 'add', variantId, qty, seenPriceCents }, [line]);
        dispatch(edited({ op: 'remove', variantId }));
        dispatch(toastShown({ text: 'Removed from your cart', undo }));
      },
      /** @param {Partial<Pick<DeviceCart, 'offer' | 'notes' | 'payingOrderId'>>} values */
      keep: (values) => dispatch(cartChanged({ type: 'set', values })),
      reload: () => void dispatch(cartWentStale()),
    };
  }, [dispatch]);
}
