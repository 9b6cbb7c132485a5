/** @import { User } from '../../rules/shapes/account.js' */
/** @import { ModerationQueue } from '../../rules/shapes/reviews.js' */
/** @import { Shop } from '../../shop.js' */
import { pageOf } from '../../adapters/database/paging.js';
import { notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import {
  authorNameOf,
  RATING_VALUES,
  reviewPhotoUrl,
  summarizeRatings,
} from '../../rules/reviews.js';
import { timestamp } from '../../shop.js';

/** The name is looked up for each row sent, so that a count needs no join. @param {Shop} shop */
export const selectReviews = (shop) =>
  shop.db
    .selectFrom('reviews')
    .selectAll('reviews')
    .select(({ selectFrom }) =>
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'reviews.userId')
        .$asScalar()
        .as('displayName'),
    );

/** @typedef {ReturnType<typeof selectReviews>} Reviews */

/** @type {Record<ModerationQueue, (reviews: Reviews) => Reviews>} */
export const QUEUES = {
  reported: (reviews) => reviews.where('isReported', '=', true),
  held: (reviews) => reviews.where('hidden', '=', true).where('hiddenReason', 'is', null),
  shown: (reviews) => reviews.where('hidden', '=', false),
  hidden: (reviews) => reviews.where('hidden', '=', true).where('hiddenReason', 'is not', null),
};

/**
 * Gives rows from `selectReviews` their photos and their author's public name.
 * @template {{ id: string, displayName: string }} Row
 * @param {Shop} shop
 * @param {Row[]} rows
 */
export async function presentReviews(shop, rows) {
  if (rows.length === 0) return [];
  const reviewIds = rows.map((row) => row.id);
  const photos = await shop.db
    .selectFrom('shopperPhotos')
    .select(['id', 'postId'])
    .where('postId', 'in', reviewIds)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    authorName: authorNameOf(row.displayName),
    photos: photos
      .filter((photo) => photo.postId === row.id)
      .map(({ id }) => ({ id, url: reviewPhotoUrl(id) })),
  }));
}

/**
 * Any review, hidden or not. The caller decides who may have it.
 * @param {Shop} shop
 * @param {string} id
 */
export async function readReview(shop, id) {
  const rows = await selectReviews(shop).where('id', '=', id).execute();
  if (rows.length === 0) throw notFound('review');
  return (await presentReviews(shop, rows))[0];
}

/**
 * The id of a product that shoppers can see, from its id or handle.
 * @type {(shop: Shop, idOrHandle: string) => Promise<string>}
 */
export async function publishedProductId(shop, idOrHandle) {
  const product = await shop.db
    .selectFrom('products')
    .select(['id', 'status', 'publishAt'])
    .where((row) => row('id', '=', idOrHandle).or('handle', '=', idOrHandle))
    .executeTakeFirst();
  if (!product || !isPublished(product, timestamp(shop))) throw notFound('product');
  return product.id;
}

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
 * A product's shown reviews, newest first. Those that the viewer reported, or whose author they
 * blocked, are left out of the list but not of the rating, which is the same for everyone.
 * @param {Shop} shop
 * @param {User | null} viewer
 * @param {string} idOrHandle
 * @param {{ rating?: number, limit?: number, cursor?: string }} query
 */
export async function listReviews(shop, viewer, idOrHandle, { rating, ...page }) {
  const { db } = shop;
  const productId = await publishedProductId(shop, idOrHandle);
  const histogram = await histogramOf(shop, productId);
  const summary = summarizeRatings(histogram);

  let shown = selectReviews(shop).where('productId', '=', productId).where('hidden', '=', false);
  if (rating) shown = shown.where('rating', '=', rating);
  const isPersonal = viewer !== null && (await hasMutedAny(shop, viewer.id));
  if (isPersonal) {
    const blocked = db.selectFrom('blockedAuthors').select('authorId');
    const reported = db.selectFrom('reviewReports').select('reviewId');
    shown = shown
      .where('userId', 'not in', blocked.where('userId', '=', viewer.id))
      .where('id', 'not in', reported.where('userId', '=', viewer.id));
  }
  const publicTotal = rating ? histogram[rating - 1] : summary.ratingCount;
  const list = await pageOf(shown, page, { total: isPersonal ? undefined : publicTotal });
  return { ...list, ...summary, histogram, items: await presentReviews(shop, list.items) };
}

/** Few have, and the rest are spared a count. @type {(shop: Shop, userId: string) => Promise<boolean>} */
async function hasMutedAny({ db }, userId) {
  const muted = await db
    .selectFrom('blockedAuthors')
    .select('userId')
    .where('userId', '=', userId)
    .unionAll(db.selectFrom('reviewReports').select('userId').where('userId', '=', userId))
    .limit(1)
    .execute();
  return muted.length > 0;
}
