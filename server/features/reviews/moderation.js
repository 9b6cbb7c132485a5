/** @import { HideReason } from '../../rules/reviews.js' */
/** @import { User } from '../../rules/shapes/account.js' */
/** @import { ModerationQueue } from '../../rules/shapes/reviews.js' */
/** @import { Shop } from '../../shop.js' */
import { pageOf } from '../../adapters/database/paging.js';
import { enforce } from '../../refusals.js';
import { HIDE_REASONS, isHeld, reasonRules } from '../../rules/reviews.js';
import { logStaffAction } from '../audit/staffActions.js';
import { changeReviews } from './ratings.js';
import { presentReviews, QUEUES, readReview, selectReviews } from './readReviews.js';

/**
 * @param {Shop} shop
 * @param {{ queue?: ModerationQueue, limit?: number, cursor?: string }} query
 */
export async function listForStaff(shop, { queue = 'shown', ...page }) {
  const inQueue = QUEUES[queue](selectReviews(shop)).select(({ selectFrom }) =>
    selectFrom('products')
      .select('products.title')
      .whereRef('products.id', '=', 'reviews.productId')
      .$asScalar()
      .as('productTitle'),
  );
  const list = await pageOf(inQueue, page);
  if (list.items.length === 0) return { ...list, items: [] };

  const reviewIds = list.items.map((review) => review.id);
  const reports = await shop.db
    .selectFrom('reviewReports')
    .select(({ fn }) => ['reviewId', 'reason', fn.countAll().as('count')])
    .where('reviewId', 'in', reviewIds)
    .groupBy(['reviewId', 'reason'])
    .execute();
  const items = (await presentReviews(shop, list.items)).map((review) => ({
    ...review,
    reports: reports
      .filter((report) => report.reviewId === review.id)
      .map(({ reason, count }) => ({ reason, count: Number(count) })),
  }));
  return { ...list, items };
}

/**
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 * @param {string} [reason]
 */
export function hideReview(shop, staff, id, reason) {
  enforce(reasonRules, { reason });
  return decide(shop, staff, id, /** @type {HideReason} */ (reason));
}

/**
 * Shows a hidden or held review, or keeps a reported one as it is.
 * @type {(shop: Shop, staff: User, id: string) => ReturnType<typeof decide>}
 */
export const showReview = (shop, staff, id) => decide(shop, staff, id, null);

/**
 * Either decision answers the review's reports.
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 * @param {HideReason | null} hiddenReason
 */
async function decide(shop, staff, id, hiddenReason) {
  const { productId } = await readReview(shop, id);
  return changeReviews(shop, productId, async (tx) => {
    const before = await readReview(tx, id);
    const decision = { hidden: hiddenReason !== null, hiddenReason, isReported: false };
    await tx.db.updateTable('reviews').set(decision).where('id', '=', id).execute();
    if (before.hiddenReason !== hiddenReason || isHeld(before)) {
      const { title } = await tx.db
        .selectFrom('products')
        .select('title')
        .where('id', '=', productId)
        .executeTakeFirstOrThrow();
      // The log outlives accounts, so it does not name the author.
      const review = `a ${before.rating}-star review of ${title}`;
      await logStaffAction(tx, staff, {
        action: 'hide',
        text: hiddenReason ? `Hid ${review}: ${HIDE_REASONS[hiddenReason]}` : `Unhid ${review}`,
        link: `/staff/reviews?queue=${hiddenReason ? 'hidden' : 'shown'}`,
      });
    }
    return { ...before, ...decision };
  });
}
