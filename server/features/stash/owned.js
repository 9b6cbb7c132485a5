/** @import { Shop } from '../../shop.js' */

/** @type {import('../../rules/shapes/order.js').OrderStatus[]} */
const PAID_STATUSES = ['paid', 'fulfilling', 'shipped', 'delivered'];

/**
 * @typedef {object} StashEntry
 * @property {string} productId
 * @property {string} variantId
 * @property {string} since When it last came into the stash.
 * @property {string | null} boughtAt Null when it was only added by hand.
 * @property {number | null} paidCents
 * @property {string} note
 */

/**
 * What a shopper owns, by variant id. It is worked out from their orders and edits on each
 * call, so a refund or a voided order needs no undoing here.
 * @param {Shop} shop
 * @param {string} userId
 * @returns {Promise<Map<string, StashEntry>>}
 */
export async function stashOf(shop, userId) {
  const purchases = await shop.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(['productId', 'variantId', 'unitPriceCents', 'status', 'paidAt'])
    .where('userId', '=', userId)
    .where('voided', '=', false)
    .whereRef('refundedQty', '<', 'qty')
    .orderBy('orders.id')
    .execute();
  const edits = await shop.db
    .selectFrom('stashEdits')
    .selectAll()
    .where('userId', '=', userId)
    .execute();

  /** @type {Map<string, StashEntry>} */
  const stash = new Map();
  for (const { productId, variantId, unitPriceCents, status, paidAt } of purchases) {
    if (!paidAt || !PAID_STATUSES.includes(status)) continue;
    const purchase = { since: paidAt, boughtAt: paidAt, paidCents: unitPriceCents };
    stash.set(variantId, { productId, variantId, note: '', ...purchase });
  }
  for (const { productId, variantId, note, addedAt, removedAt } of edits) {
    const bought = stash.get(variantId);
    if (bought && (!removedAt || bought.since > removedAt)) {
      bought.note = note;
    } else if (addedAt) {
      const byHand = { since: addedAt, boughtAt: null, paidCents: null };
      stash.set(variantId, { productId, variantId, note, ...byHand });
    } else {
      stash.delete(variantId);
    }
  }
  return stash;
}

/** @type {(shop: Shop, userId: string) => Promise<Set<string>>} */
export async function ownedProductIds(shop, userId) {
  return new Set([...(await stashOf(shop, userId)).values()].map((entry) => entry.productId));
}
