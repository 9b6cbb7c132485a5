/** @import { DeviceCart } from './deviceCart' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { inTurn } from '../../platform/inTurn';
import { announcedRevision, announceRevision } from '../../platform/otherTabs';
import { applyEvent, emptyCart } from './deviceCart';

export const CART_KEY = 'cart';
const FORMAT = 1;
const CATCH_UP_MS = 10;

/** @typedef {{ format: number, deviceId: string, revision: number, cart: DeviceCart }} SavedCart */

/** @type {(list: unknown, isSound: (item: never) => boolean) => boolean} */
const isListOf = (list, isSound) =>
  Array.isArray(list) && list.every((item) => item && isSound(/** @type {never} */ (item)));

/** @param {import('./deviceCart').Line} line */
const isLine = (line) =>
  [line.variantId, line.productId, line.title].every((text) => typeof text === 'string') &&
  [line.qty, line.stock, line.priceCents, line.priceCentsAtAdd].every(Number.isInteger);

/** @param {import('./deviceCart').Change} change */
const isChange = ({ uuid: id, edits, items }) =>
  typeof id === 'string' &&
  isListOf(items, isLine) &&
  isListOf(edits, ({ variantId }) => typeof variantId === 'string');

/** @param {SavedCart} saved */
const isSavedCart = ({ format, deviceId, revision, cart }) =>
  format === FORMAT &&
  typeof deviceId === 'string' &&
  Number.isInteger(revision) &&
  typeof cart.mergeUuid === 'string' &&
  isListOf(cart.lines, isLine) &&
  isListOf([cart.queue, ...Object.values(cart.parked)], (queue) => isListOf(queue, isChange)) &&
  isListOf(cart.notes, (note) => typeof note === 'string');

/** @returns {Promise<SavedCart | null>} Null also for a damaged value, or another format. */
export async function readSavedCart() {
  try {
    const saved = JSON.parse((await AsyncStorage.getItem(CART_KEY)) ?? 'null');
    return saved && isSavedCart(saved) ? saved : null;
  } catch {
    return null;
  }
}

/** Waits for another tab's write that is still on its way here. */
async function readLatestCart() {
  for (;;) {
    const awaited = await announcedRevision(CART_KEY);
    const stored = await readSavedCart();
    if ((stored?.revision ?? 0) >= awaited) return stored;
    await new Promise((resolve) => setTimeout(() => resolve(null), CATCH_UP_MS));
  }
}

/**
 * Changes the cart as it is in storage, not as this tab last saw it, so no tab undoes another.
 * @param {(cart: DeviceCart) => DeviceCart} change
 * @param {SavedCart | null} inMemory Stands in while storage is full or unreadable.
 * @returns {Promise<SavedCart>}
 */
export const changeSavedCart = (change, inMemory) =>
  inTurn(CART_KEY, async () => {
    const stored = await readLatestCart();
    const newest = stored && stored.revision >= (inMemory?.revision ?? 0) ? stored : inMemory;
    const before = newest ?? {
      format: FORMAT,
      deviceId: uuid(),
      revision: 0,
      cart: emptyCart(uuid()),
    };
    const cart = change(before.cart);
    if (before === stored && JSON.stringify(cart) === JSON.stringify(before.cart)) return before;
    const after = { ...before, revision: before.revision + 1, cart };
    await AsyncStorage.setItem(CART_KEY, JSON.stringify(after)).then(
      () => announceRevision(CART_KEY, after.revision),
      () => {},
    );
    return after;
  });

/** Leaves alone a cart that has since passed to a guest or another account. @param {string} userId */
export const forgetCartOf = (userId) =>
  changeSavedCart(
    (cart) =>
      cart.ownerId === userId ? applyEvent(cart, { type: 'signedOut', id: uuid() }) : cart,
    null,
  );
