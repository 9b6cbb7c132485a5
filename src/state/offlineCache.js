/** @import { Request } from './http' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { inTurn } from '../platform/inTurn';

const PREFIX = 'cache.1.';
const INDEX_KEY = `${PREFIX}index`;
/** In characters. Android's store holds 6 MB and a browser's 5, and the cart needs its share. */
const BUDGETS = { orders: 500_000, other: 1_200_000 };
const MAX_REPLY_SIZE = 200_000;
const MAX_REPLIES = 400;

/** @typedef {[key: string, size: number][]} Index Oldest first. */

/** @param {string | undefined} userId */
const prefixOf = (userId) => `${PREFIX}${userId ?? 'guest'}.`;

/** @type {(userId: string | undefined, request: Request) => string} */
const keyOf = (userId, { url, params = {} }) =>
  prefixOf(userId) + url + JSON.stringify(params, Object.keys(params).sort());

/** Orders and the store's details have a budget apart, so that browsing never pushes them out. */
const shelfOf = (/** @type {string} */ key) =>
  /\.\/(orders|store)\b/.test(key) ? 'orders' : 'other';

/** If the index is damaged, the replies that it listed are dropped with it. @returns {Promise<Index>} */
async function readIndex() {
  const saved = await AsyncStorage.getItem(INDEX_KEY);
  try {
    return [...JSON.parse(saved ?? '[]')];
  } catch {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
    return [];
  }
}

/**
 * A cache that cannot be read or written is only an empty one.
 * @param {(index: Index) => Index} change
 * @param {[string, string][]} [additions]
 */
const rewrite = (change, additions = []) =>
  inTurn('cache', async () => {
    const before = await readIndex();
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
  const others = (/** @type {Index} */ index) => index.filter(([other]) => other !== key);
  // An older copy goes too, or it would stand in for this one for ever.
  if (text.length > MAX_REPLY_SIZE) return rewrite(others);
  await rewrite((index) => withinBudget([...others(index), [key, text.length]]), [[key, text]]);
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
