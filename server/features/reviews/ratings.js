/** @import { Shop } from '../../shop.js' */
import { summarizeRatings } from '../../rules/reviews.js';
import { transact } from '../../shop.js';
import { noteCatalogChange } from '../search/changes.js';
import { withdrawAlertsOfEmptyQueues } from './alerts.js';
import { histogramOf } from './readReviews.js';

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
