/** @import { Shop } from '../../shop.js' */

/** @param {Shop} shop */
const countsByVariant = (shop) =>
  shop.db
    .selectFrom('restockAlerts')
    .select(({ fn }) => ['variantId', fn.countAll().as('waiting')])
    .groupBy('variantId');

/**
 * How many shoppers wait for each variant. One that nobody waits for is left out.
 * @param {Shop} shop
 * @param {string[]} variantIds
 * @returns {Promise<Map<string, number>>}
 */
export async function waitingCounts(shop, variantIds) {
  if (variantIds.length === 0) return new Map();
  const rows = await countsByVariant(shop).where('variantId', 'in', variantIds).execute();
  return new Map(rows.map(({ variantId, waiting }) => [variantId, Number(waiting)]));
}

/**
 * The variants that shoppers wait for, most wanted first.
 * @param {Shop} shop
 * @param {{ productId?: string, limit: number }} filter
 */
export async function mostWanted(shop, { productId, limit }) {
  const counts = countsByVariant(shop);
  const variantIds = shop.db.selectFrom('variants').select('id');
  const rows = await (
    productId
      ? counts.where('variantId', 'in', variantIds.where('productId', '=', productId))
      : counts
  )
    .orderBy('waiting', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ variantId, waiting }) => ({ variantId, waiting: Number(waiting) }));
}
