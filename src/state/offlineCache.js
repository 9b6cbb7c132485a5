/** @import { Request } from './http' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { inTurn } from '../platform/inTurn';

const INDEX_KEY = 'cache.1.index';
/** In characters. Android's store holds 6 MB and a browser's 5, and the cart needs its share. */
const BUDGETS = { orders: 500_000, other: 1_200_000 };
const MAX_REPLY_SIZE = 200_000;
const MAX_REPLIES = 400;

/** @typedef {[key: string, size: number][]} Index Oldest first. */

/** @param {string | undefined} userId */
const prefixOf = (userId) => `cache.1.${userId ?? 'guest'}.`;

/** @type {(userId: string | undefined, request: Request) => string} */
const keyOf = (userId, { url, params = {} }) =>
  prefixOf(userId) + url + JSON.stringify(params, Object.keys(params).sort());

/** Orders and the store's details have a budget apart, so that browsing never pushes them out. */
const shelfOf = (/** @type {string} */ key) =>
  /\.\/(orders|store)\b/.test(key) ? 'orders' : 'other';

/**
 * A cache that cannot be read or written is only an empty one.
 * @param {(index: Index) => Index} change
 * @param {[string, string][]} [additions]
 */
const rewrite = (change, additions = []) =>
  inTurn('cache', async () => {
    /** @type {Index} */
    const before = JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? '[]');
    const after = change(before);
    const kept = new Set(after.map(([key]) => key));
    const dropped = before.map(([key]) => key).filter((key) => !kept.has(key));
    if (dropped.length > 0) await AsyncStorage.multiRemove(dropped);
    await AsyncStorage.multiSet([[INDEX_KEY, JSON.stringify(after)], ...additions]);
  }).catch(() => {});

/** @param {Index} index */
function withinBudget(index) {
  const room = {
    orders: { size: BUDGETS.orders, count: MAX_REPLIES },
    other: { size: BUDGETS.other, count: MAX_REPLIES },
  };
  const fits = (/** @type {Index[number]} */ [key, size]) => {
    const shelf = room[shelfOf(key)];
    shelf.size -= size;
    shelf.count -= 1;
    return shelf.size >= 0 && shelf.count >= 0;
  };
  return [...index].reverse().filter(fits).reverse();
}

/**
 * @param {string | undefined} userId
 * @param {Request} request
 * @param {unknown} reply
 */
export async function rememberReply(userId, request, reply) {
  const key = keyOf(userId, request);
  const text = JSON.stringify(reply);
  if (text.length > MAX_REPLY_SIZE) return;
  await rewrite(
    (index) => withinBudget([...index.filter(([other]) => other !== key), [key, text.length]]),
    [[key, text]],
  );
}

/**
 * An account also sees what was kept for guests, which holds nothing personal.
 * @param {string | undefined} userId
 * @param {Request} request
 * @returns {Promise<unknown>}
 */
export const recallReply = (userId, request) =>
  inTurn('cache', async () => {
    const own = await AsyncStorage.getItem(keyOf(userId, request));
    return JSON.parse(own ?? (await AsyncStorage.getItem(keyOf(undefined, request))) ?? 'null');
  }).catch(() => null);

/** @param {string} userId */
export const forgetReplies = (userId) =>
  rewrite((index) => index.filter(([key]) => !key.startsWith(prefixOf(userId))));
