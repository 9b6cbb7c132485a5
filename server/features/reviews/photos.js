/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import { reviewPhotoUrl } from '../../rules/reviews.js';
import { timestamp } from '../../shop.js';
import { keepPhoto } from '../photos/shopperPhotos.js';
import { requireEligible } from './eligibility.js';
import { publishedProductId } from './readReviews.js';

/**
 * Keeps a photo, which only its sender sees until a review names it.
 * @param {Shop} shop
 * @param {User} user
 * @param {string} idOrHandle
 * @param {Buffer} bytes
 */
export async function uploadPhoto(shop, user, idOrHandle, bytes) {
  await requireEligible(shop, user, await publishedProductId(shop, idOrHandle));
  const id = await keepPhoto(shop, user.id, bytes);
  return { id, url: reviewPhotoUrl(id) };
}

/**
 * A photo is public exactly while its review is. Its sender and staff can always see it.
 * @param {Shop} shop
 * @param {User | null} viewer
 * @param {string} id
 */
export async function imageKeyFor(shop, viewer, id) {
  const photo = await shop.db
    .selectFrom('shopperPhotos')
    .leftJoin('reviews', 'reviews.id', 'postId')
    .leftJoin('products', 'products.id', 'reviews.productId')
    .select(['shopperPhotos.userId', 'imageKey', 'hidden', 'status', 'publishAt'])
    .where('shopperPhotos.id', '=', id)
    .where((row) => row('postId', 'is', null).or('reviews.id', 'is not', null))
    .executeTakeFirst();
  if (!photo) throw notFound('photo');
  const { status, publishAt, hidden } = photo;
  const isPublic = status && !hidden && isPublished({ status, publishAt }, timestamp(shop));
  if (!isPublic && !viewer?.isStaff && viewer?.id !== photo.userId) throw notFound('photo');
  return photo.imageKey;
}
