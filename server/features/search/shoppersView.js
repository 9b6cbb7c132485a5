/** @import { Shop } from '../../shop.js' */
import { ownHolds } from '../stock/ownHolds.js';
import { liveIndexOf } from './liveIndex.js';

/**
 * The index, to be used before the next `await`, and the variants that this shopper's unpaid order
 * holds. Those matter only while some variant's last unit is held, so they are seldom read.
 * @param {Shop} shop
 * @param {string | undefined} userId
 */
export async function shoppersView(shop, userId) {
  const live = liveIndexOf(shop);
  const index = await live.current();
  if (!userId || index.heldRows.size === 0) return { index, ownVariantIds: [] };
  const ownVariantIds = [...(await ownHolds(shop, userId)).keys()];
  return { index: await live.current(), ownVariantIds };
}
