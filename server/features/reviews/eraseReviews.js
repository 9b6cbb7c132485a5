/** @import { ReviewRow } from '../../adapters/database/tables/community.js' */
/** @import { Shop } from '../../shop.js' */
import { setPhotos } from '../photos/shopperPhotos.js';
import { deliveredLines } from './eligibility.js';
import { changeReviews } from './ratings.js';

/** @type {(tx: Shop, review: Pick<ReviewRow, 'id' | 'userId'>) => Promise<void>} */
export async function erase(tx, review) {
  await setPhotos(tx, review, []);
  await tx.db.deleteFrom('reviews').where('id', '=', review.id).execute();
}

/** @param {Shop} tx */
const inLockOrder = (tx) =>
  tx.db.selectFrom('reviews').select(['id', 'userId', 'productId']).orderBy('productId');

/** @type {(tx: Shop, reviews: Pick<ReviewRow, 'id' | 'userId' | 'productId'>[]) => Promise<void>} */
async function eraseAll(tx, reviews) {
  for (const review of reviews) await changeReviews(tx, review.productId, () => erase(tx, review));
}

/** @type {(tx: Shop, userId: string) => Promise<void>} */
export async function forgetAuthor(tx, userId) {
  await eraseAll(tx, await inLockOrder(tx).where('userId', '=', userId).execute());
}

/** Removes the reviews that only a test order entitled. @param {Shop} tx */
export async function dropTestReviews(tx) {
  const realPurchase = deliveredLines(tx).where('orders.isTest', '=', false);
  const unearned = inLockOrder(tx).where(({ not, exists, ref }) =>
    not(
      exists(
        realPurchase
          .where('orders.userId', '=', ref('reviews.userId'))
          .where('orderLines.productId', '=', ref('reviews.productId')),
      ),
    ),
  );
  await eraseAll(tx, await unearned.execute());
}
