import { Type } from '@sinclair/typebox';
import { HIDE_REASONS } from '../reviews.js';
import { Count, Flag, Id, listWith, nullable, oneOf, Text, Time } from './common.js';

const Reason = oneOf(
  /** @type {import('../reviews.js').HideReason[]} */ (Object.keys(HIDE_REASONS)),
);

/** @typedef {typeof ReviewPhoto.static} ReviewPhoto */
export const ReviewPhoto = Type.Object({ id: Id, url: Text });

/** @typedef {typeof Review.static} Review */
export const Review = Type.Object({
  id: Id,
  productId: Id,
  userId: Id,
  authorName: Text,
  rating: Count,
  title: Text,
  body: Text,
  photos: Type.Array(ReviewPhoto),
  hidden: Flag,
  hiddenReason: nullable(Reason),
  createdAt: Time,
  updatedAt: Time,
});

/** @typedef {typeof ReviewPage.static} ReviewPage */
export const ReviewPage = listWith(Review, {
  ratingAvg: Type.Number(),
  ratingCount: Count,
  histogram: Type.Array(Count, { description: 'How many gave 1 star, 2 stars, and so on' }),
});

/** @typedef {typeof ReviewDraft.static} ReviewDraft */
export const ReviewDraft = Type.Object({
  rating: Type.Number(),
  title: Type.Optional(Text),
  body: Text,
  photoIds: Type.Optional(Type.Array(Id, { maxItems: 100 })),
});

/** @typedef {typeof OwnReview.static} OwnReview */
export const OwnReview = Type.Object({ canReview: Flag, review: nullable(Review) });

/** @typedef {typeof ModeratedReview.static} ModeratedReview */
export const ModeratedReview = Type.Object({
  ...Review.properties,
  productTitle: Text,
  isReported: Flag,
  reports: Type.Array(Type.Object({ reason: Reason, count: Count })),
});

/** @typedef {typeof ModerationQueue.static} ModerationQueue */
export const ModerationQueue = oneOf(['reported', 'held', 'shown', 'hidden']);

/** @typedef {typeof BlockedAuthor.static} BlockedAuthor */
export const BlockedAuthor = Type.Object({ id: Id, authorName: Text });
