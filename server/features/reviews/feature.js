import { Type } from '@sinclair/typebox';
import { publicRoute, shopperRoute, staffRoute } from '../../http/route.js';
import { MAX_IMAGE_BYTES } from '../../rules/limits.js';
import { HIDE_REASONS } from '../../rules/reviews.js';
import { Id, listOf, Nothing, PageQuery, paging } from '../../rules/shapes/common.js';
import {
  BlockedAuthor,
  ModeratedReview,
  ModerationQueue,
  OwnReview,
  Review,
  ReviewDraft,
  ReviewPage,
  ReviewPhoto,
} from '../../rules/shapes/reviews.js';
import { readPrivateImage } from '../images/storeImage.js';
import { dropTestReviews, forgetAuthor } from './eraseReviews.js';
import { hideReview, listForStaff, showReview } from './moderation.js';
import { blockAuthorOf, listBlocked, reportReview, unblock } from './muting.js';
import { imageKeyFor, uploadPhoto } from './photos.js';
import { listReviews } from './readReviews.js';
import { deleteReview, editReview, ownReview, postReview } from './writeReviews.js';

const rateLimit = { max: 30, seconds: 3600 };

const WithReason = Type.Object({
  reason: Type.Optional(Type.String({ description: Object.keys(HIDE_REASONS).join(', ') })),
});

const readingRoutes = [
  publicRoute(
    'GET /products/:id/reviews',
    {
      summary: "A product's reviews, newest first, with its rating",
      query: Type.Object({
        ...paging,
        rating: Type.Optional(Type.Integer({ minimum: 1, maximum: 5 })),
      }),
      reply: ReviewPage,
    },
    ({ shop, user, params, query }) => listReviews(shop, user, params.id, query),
  ),
  publicRoute(
    'GET /review-photos/:id',
    { summary: "A review's photo, while the review is shown" },
    async ({ shop, user, params, request, reply }) => {
      const key = await imageKeyFor(shop, user, params.id);
      // A browser keeps its copy but asks each time, so hiding the review takes effect at once.
      const etag = `"${params.id}"`;
      reply.headers({ 'cache-control': 'private, no-cache', etag });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      const image = await readPrivateImage(shop, key);
      return reply.type('image/webp').send(image);
    },
  ),
];

const writingRoutes = [
  shopperRoute(
    'GET /products/:id/own-review',
    { summary: 'Whether you may review a product, and your review of it', reply: OwnReview },
    ({ shop, user, params }) => ownReview(shop, user, params.id),
  ),
  shopperRoute(
    'POST /products/:id/review-photos',
    {
      summary: 'Upload a photo for your review',
      maxBytes: MAX_IMAGE_BYTES,
      reply: ReviewPhoto,
      rateLimit,
    },
    ({ shop, user, params, bytes }) => uploadPhoto(shop, user, params.id, bytes),
  ),
  shopperRoute(
    'POST /reviews',
    {
      summary: 'Review a product from a delivered order',
      body: Type.Object({ productId: Id, ...ReviewDraft.properties }),
      reply: Review,
      rateLimit,
    },
    ({ shop, user, body }) => postReview(shop, user, body),
  ),
  shopperRoute(
    'PATCH /reviews/:id',
    { summary: 'Edit your review', body: Type.Partial(ReviewDraft), reply: Review, rateLimit },
    ({ shop, user, params, body }) => editReview(shop, user, params.id, body),
  ),
  shopperRoute(
    'DELETE /reviews/:id',
    { summary: 'Delete your review', reply: Review },
    ({ shop, user, params }) => deleteReview(shop, user, params.id),
  ),
];

const mutingRoutes = [
  shopperRoute(
    'POST /reviews/:id/report',
    { summary: 'Report a review to staff', body: WithReason, reply: Nothing, rateLimit },
    ({ shop, user, params, body }) => reportReview(shop, user.id, params.id, body.reason),
  ),
  shopperRoute(
    'POST /reviews/:id/block-author',
    { summary: "Stop seeing reviews by this one's author", reply: Nothing, rateLimit },
    ({ shop, user, params }) => blockAuthorOf(shop, user.id, params.id),
  ),
  shopperRoute(
    'GET /blocked-authors',
    { summary: 'The reviewers you have blocked', query: PageQuery, reply: listOf(BlockedAuthor) },
    ({ shop, user, query }) => listBlocked(shop, user.id, query),
  ),
  shopperRoute(
    'DELETE /blocked-authors/:id',
    { summary: 'Unblock a reviewer', reply: Nothing },
    ({ shop, user, params }) => unblock(shop, user.id, params.id),
  ),
];

const staffRoutes = [
  staffRoute(
    'GET /staff/reviews',
    {
      summary: 'Reported, held, shown or hidden reviews, newest first',
      query: Type.Object({ ...paging, queue: Type.Optional(ModerationQueue) }),
      reply: listOf(ModeratedReview),
    },
    ({ shop, query }) => listForStaff(shop, query),
  ),
  staffRoute(
    'POST /staff/reviews/:id/hide',
    { summary: 'Hide a review, for a listed reason', body: WithReason, reply: Review },
    ({ shop, user, params, body }) => hideReview(shop, user, params.id, body.reason),
  ),
  staffRoute(
    'POST /staff/reviews/:id/show',
    { summary: 'Show a hidden or held review, or keep a reported one', reply: Review },
    ({ shop, user, params }) => showReview(shop, user, params.id),
  ),
];

/** @type {import('../feature.js').Feature} */
export const reviews = {
  routes: [...readingRoutes, ...writingRoutes, ...mutingRoutes, ...staffRoutes],
  forgetUser: forgetAuthor,
  goLive: dropTestReviews,
};
