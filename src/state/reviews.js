/** @import { HideReason } from '../../server/rules/reviews.js' */
/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { BlockedAuthor, ModeratedReview, ModerationQueue, OwnReview, Review, ReviewDraft, ReviewPage, ReviewPhoto } from '../../server/rules/shapes/reviews.js' */
/** @import { Mutation, Pages, Query, Tag } from './api' */
import { api, BY_CURSOR, patch, post, remove, upload } from './api';

/** Cards and the product page show the rating too. @type {Tag[]} */
const RATING_CHANGED = ['Reviews', 'Catalog'];

export const {
  useReviewsInfiniteQuery,
  useOwnReviewQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useUploadReviewPhotoMutation,
  useReportReviewMutation,
  useBlockAuthorMutation,
  useBlockedAuthorsInfiniteQuery,
  useUnblockAuthorMutation,
  useModerationInfiniteQuery,
  useHideReviewMutation,
  useShowReviewMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    reviews:
      /** @type {Pages<{ productId: string, rating?: number, limit?: number }, ReviewPage>} */ (
        build.infiniteQuery({
          infiniteQueryOptions: BY_CURSOR,
          query: ({ queryArg: { productId, ...filter }, pageParam }) => ({
            url: `/products/${productId}/reviews`,
            params: { ...filter, cursor: pageParam },
          }),
          providesTags: ['Reviews'],
          extraOptions: { offline: true },
        })
      ),
    ownReview: /** @type {Query<string, OwnReview>} */ (
      build.query({
        query: (productId) => `/products/${productId}/own-review`,
        providesTags: ['Reviews', 'Orders'],
        extraOptions: { offline: true },
      })
    ),
    saveReview: /** @type {Mutation<ReviewDraft & { id?: string, productId: string }, Review>} */ (
      build.mutation({
        query: ({ id, ...draft }) =>
          id ? patch(`/reviews/${id}`, draft) : post('/reviews', draft),
        invalidatesTags: RATING_CHANGED,
      })
    ),
    deleteReview: /** @type {Mutation<string, Review>} */ (
      build.mutation({ query: (id) => remove(`/reviews/${id}`), invalidatesTags: RATING_CHANGED })
    ),
    uploadReviewPhoto: /** @type {Mutation<{ productId: string, photo: Blob }, ReviewPhoto>} */ (
      build.mutation({
        query: ({ productId, photo }) => upload(`/products/${productId}/review-photos`, photo),
      })
    ),
    reportReview: /** @type {Mutation<{ id: string, reason: HideReason }, object>} */ (
      build.mutation({
        query: ({ id, reason }) => post(`/reviews/${id}/report`, { reason }),
        invalidatesTags: ['Reviews'],
      })
    ),
    blockAuthor: /** @type {Mutation<string, object>} */ (
      build.mutation({
        query: (reviewId) => post(`/reviews/${reviewId}/block-author`),
        invalidatesTags: ['Reviews'],
      })
    ),
    blockedAuthors: /** @type {Pages<void, List<BlockedAuthor>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/blocked-authors', params: { cursor: pageParam } }),
        providesTags: ['Reviews'],
      })
    ),
    unblockAuthor: /** @type {Mutation<string, object>} */ (
      build.mutation({
        query: (id) => remove(`/blocked-authors/${id}`),
        invalidatesTags: ['Reviews'],
      })
    ),
    moderation: /** @type {Pages<ModerationQueue, List<ModeratedReview>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg: queue, pageParam }) => ({
          url: '/staff/reviews',
          params: { queue, cursor: pageParam },
        }),
        providesTags: ['Reviews'],
      })
    ),
    hideReview: /** @type {Mutation<{ id: string, reason: HideReason }, Review>} */ (
      build.mutation({
        query: ({ id, reason }) => post(`/staff/reviews/${id}/hide`, { reason }),
        invalidatesTags: [...RATING_CHANGED, 'Staff'],
      })
    ),
    showReview: /** @type {Mutation<string, Review>} */ (
      build.mutation({
        query: (id) => post(`/staff/reviews/${id}/show`),
        invalidatesTags: [...RATING_CHANGED, 'Staff'],
      })
    ),
  }),
});
