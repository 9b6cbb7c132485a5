/** @import { Shop } from '../../shop.js' */
import { RATING_VALUES, summarizeRatings } from '../../rules/reviews.js';
import { transact } from '../../shop.js';
import { noteCatalogChange } from '../search/changes.js';
import { withdrawAlertsOfEmptyQueues } from './alerts.js';

/**
 * How many shown reviews gave each rating. It reads an index alone.
 * @type {(shop: Shop, productId: string) => Promise<number[]>}
 */
export async function histogramOf(shop, productId) {
  const rows = await shop.db
    .selectFrom('reviews')
    .select(({ fn }) => ['rating', fn.countAll().as('count')])
    .where('productId', '=', productId)
    .where('hidden', '=', false)
    .groupBy('rating')
    .execute();
  return RATING_VALUES.map((stars) => Number(rows.find((row) => row.rating === stars)?.count ?? 0));
}

/**
 * Every change to a product's reviews goes through here. The product's row is locked first, so
 * that changes take turns and each recount sees the ones before it.
 * @template T
 * @param {Shop} shop
 * @param {string} productId
 * @param {(tx: Shop) => Promise<T>} change
 * @returns {Promise<T>}
 */
export const changeReviews = (shop, productId, change) =>
  transact(shop, async (tx) => {
    await tx.db
      .selectFrom('products')
      .select('id')
      .where('id', '=', productId)
      .forNoKeyUpdate()
      .execute();
    const result = await change(tx);
    const rating = summarizeRatings(await histogramOf(tx, productId));
    await tx.db.updateTable('products').set(rating).where('id', '=', productId).execute();
    await noteCatalogChange(tx, [productId]);
    await withdrawAlertsOfEmptyQueues(tx);
    return result;
  });
