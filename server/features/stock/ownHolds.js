import { prepared } from '../../adapters/database/prepared.js';

const selectHolds = prepared((db, /** @type {string} */ userId) =>
  db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(['variantId', 'qty'])
    .where('userId', '=', userId)
    .where('status', '=', 'pending_payment'),
);

/**
 * The units in a shopper's own unpaid order, by variant id. They are still theirs to buy,
 * so what a shopper can buy is `stock - held` plus these.
 * @param {import('../../shop.js').Shop} shop
 * @param {string | undefined} userId
 * @returns {Promise<Map<string, number>>}
 */
export async function ownHolds(shop, userId) {
  if (!userId) return new Map();
  const { rows } = await selectHolds(shop.db, userId);
  return new Map(rows.map(({ variantId, qty }) => [variantId, qty]));
}
