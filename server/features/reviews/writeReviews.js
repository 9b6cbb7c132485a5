/** @import { ReviewRow } from '../../adapters/database/tables/community.js' */
/** @import { User } from '../../rules/shapes/account.js' */
/** @import { ReviewDraft } from '../../rules/shapes/reviews.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { conflict, enforce, notFound } from '../../refusals.js';
import { onlyFor } from '../../rules/fields.js';
import { reviewRules } from '../../rules/reviews.js';
import { timestamp } from '../../shop.js';
import { setPhotos } from '../photos/shopperPhotos.js';
import { alertOfQueue } from './alerts.js';
import { canReview, requireEligible } from './eligibility.js';
import { erase } from './eraseReviews.js';
import { changeReviews } from './ratings.js';
import { presentReviews, publishedProductId, readReview, selectReviews } from './readReviews.js';
import { seemsObjectionable } from './wordFilter.js';

/**
 * Whether the shopper may review a product, and the review that they have written, even if hidden.
 * @param {Shop} shop
 * @param {User} user
 * @param {string} idOrHandle
 */
export async function ownReview(shop, user, idOrHandle) {
  const productId = await publishedProductId(shop, idOrHandle);
  const rows = await selectReviews(shop)
    .where('userId', '=', user.id)
    .where('productId', '=', productId)
    .execute();
  const [review = null] = await presentReviews(shop, rows);
  return { review, canReview: await canReview(shop, user, productId) };
}

/**
 * @param {Shop} shop
 * @param {User} user
 * @param {ReviewDraft & { productId: string }} draft
 */
export async function postReview(shop, user, draft) {
  enforce(reviewRules, draft);
  const productId = await publishedProductId(shop, draft.productId);
  await requireEligible(shop, user, productId);

  return changeReviews(shop, productId, async (tx) => {
    const standingHide = await tx.db
      .deleteFrom('standingHides')
      .where('userId', '=', user.id)
      .where('productId', '=', productId)
      .returning('reason')
      .executeTakeFirst();
    const now = timestamp(tx);
    const posted = await tx.db
      .insertInto('reviews')
      .values({
        id: newId(),
        productId,
        userId: user.id,
        rating: draft.rating,
        title: draft.title?.trim() ?? '',
        body: draft.body.trim(),
        hidden: standingHide !== undefined,
        hiddenReason: standingHide?.reason,
        createdAt: now,
        updatedAt: now,
      })
      .onConflict((clash) => clash.doNothing())
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (!posted) {
      throw conflict('already_reviewed', "You've reviewed this already. You can edit that review.");
    }
    if (draft.photoIds) await setPhotos(tx, posted, draft.photoIds);
    return screen(tx, await readReview(tx, posted.id));
  });
}

/** @typedef {Awaited<ReturnType<typeof readReview>>} StoredReview */

/**
 * Holds a review for staff, or lets a held one go, by its new words. One that staff hid stays so.
 * @type {(tx: Shop, review: StoredReview) => Promise<StoredReview>}
 */
async function screen(tx, review) {
  if (review.hiddenReason) return review;
  const hidden = await seemsObjectionable(review);
  if (hidden === review.hidden) return review;
  await tx.db.updateTable('reviews').set({ hidden }).where('id', '=', review.id).execute();
  if (hidden) await alertOfQueue(tx, 'held');
  return { ...review, hidden };
}

/** @type {(shop: Shop, user: User, id: string) => Promise<Pick<ReviewRow, 'id' | 'userId' | 'productId'>>} */
async function requireOwn(shop, user, id) {
  const review = await readReview(shop, id);
  if (review.userId !== user.id) throw notFound('review');
  return review;
}

/**
 * @param {Shop} shop
 * @param {User} user
 * @param {string} id
 * @param {Partial<ReviewDraft>} changes
 */
export async function editReview(shop, user, id, changes) {
  const review = await requireOwn(shop, user, id);
  enforce(onlyFor(reviewRules, changes), changes);
  await requireEligible(shop, user, review.productId);
  const { rating, title, body, photoIds } = changes;

  return changeReviews(shop, review.productId, async (tx) => {
    const before = await readReview(tx, id);
    await tx.db
      .updateTable('reviews')
      .set({ rating, title: title?.trim(), body: body?.trim(), updatedAt: timestamp(tx) })
      .where('id', '=', id)
      .execute();
    if (photoIds) await setPhotos(tx, review, photoIds);
    const after = await readReview(tx, id);
    // Words that staff have let through are not held again.
    return after.title === before.title && after.body === before.body ? after : screen(tx, after);
  });
}

/**
 * @param {Shop} shop
 * @param {User} user
 * @param {string} id
 */
export async function deleteReview(shop, user, id) {
  const { productId } = await requireOwn(shop, user, id);
  return changeReviews(shop, productId, async (tx) => {
    const review = await readReview(tx, id);
    if (review.hiddenReason) {
      await tx.db
        .insertInto('standingHides')
        .values({ userId: user.id, productId, reason: review.hiddenReason })
        .execute();
    }
    await erase(tx, review);
    return { ...review, photos: [] };
  });
}
