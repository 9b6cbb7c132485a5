/** What a shopper can do about a review that they do not want to see. */
/** @import { HideReason } from '../../rules/reviews.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { pageOf } from '../../adapters/database/paging.js';
import { brokenRule, enforce, notFound } from '../../refusals.js';
import { authorNameOf, reasonRules } from '../../rules/reviews.js';
import { transact } from '../../shop.js';
import { alertOfQueue } from './alerts.js';

/** Locks a shown review that someone else wrote. @type {(tx: Shop, userId: string, id: string) => Promise<string>} */
async function authorOfOthers(tx, userId, id) {
  const review = await tx.db
    .selectFrom('reviews')
    .select('userId')
    .where('id', '=', id)
    .where('hidden', '=', false)
    .forUpdate()
    .executeTakeFirst();
  if (!review) throw notFound('review');
  if (review.userId === userId) {
    throw brokenRule('own_review', 'This review is yours. You can edit or delete it.');
  }
  return review.userId;
}

/**
 * Reports only ask staff to look: no number of them hides a review from others.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} reviewId
 * @param {string} [reason]
 */
export function reportReview(shop, userId, reviewId, reason) {
  enforce(reasonRules, { reason });
  return transact(shop, async (tx) => {
    await authorOfOthers(tx, userId, reviewId);
    const isNew = await tx.db
      .insertInto('reviewReports')
      .values({ userId, reviewId, reason: /** @type {HideReason} */ (reason) })
      .onConflict((clash) => clash.doNothing())
      .returning('reviewId')
      .executeTakeFirst();
    if (!isNew) return;
    await tx.db
      .updateTable('reviews')
      .set({ isReported: true })
      .where('id', '=', reviewId)
      .execute();
    await alertOfQueue(tx, 'reported');
  });
}

/** @type {(shop: Shop, userId: string, reviewId: string) => Promise<void>} */
export const blockAuthorOf = (shop, userId, reviewId) =>
  transact(shop, async (tx) => {
    const authorId = await authorOfOthers(tx, userId, reviewId);
    await tx.db
      .insertInto('blockedAuthors')
      .values({ id: newId(), userId, authorId })
      .onConflict((clash) => clash.doNothing())
      .execute();
  });

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {{ limit?: number, cursor?: string }} page
 */
export async function listBlocked(shop, userId, page) {
  const blocked = shop.db
    .selectFrom('blockedAuthors')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['blockedAuthors.id', 'displayName'])
    .where('userId', '=', userId);
  const list = await pageOf(blocked, page, { idColumn: 'blockedAuthors.id' });
  const items = list.items.map(({ id, displayName }) => ({
    id,
    authorName: authorNameOf(displayName),
  }));
  return { ...list, items };
}

/** @type {(shop: Shop, userId: string, id: string) => Promise<void>} */
export async function unblock(shop, userId, id) {
  const removed = await shop.db
    .deleteFrom('blockedAuthors')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('blocked reviewer');
}
