/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Banner, Promotion, PromotionFields } from '../../server/rules/shapes/promotion.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, patch, post } from './api';

export const {
  useBannerQuery,
  usePromotionsInfiniteQuery,
  usePromotionQuery,
  useCreatePromotionMutation,
  useChangePromotionMutation,
  useNotifyPromotionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    banner: /** @type {Query<void, { promotion: Banner | null }>} */ (
      build.query({
        query: () => '/promotions/banner',
        providesTags: ['Promotions'],
        extraOptions: { offline: true },
      })
    ),
    promotions: /** @type {Pages<void, List<Promotion>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/staff/promotions', params: { cursor: pageParam } }),
        providesTags: ['Promotions'],
      })
    ),
    promotion: /** @type {Query<string, Promotion>} */ (
      build.query({ query: (id) => `/staff/promotions/${id}`, providesTags: ['Promotions'] })
    ),
    createPromotion: /** @type {Mutation<PromotionFields, Promotion>} */ (
      build.mutation({
        query: (fields) => post('/staff/promotions', fields),
        invalidatesTags: ['Promotions'],
      })
    ),
    changePromotion: /** @type {Mutation<PromotionFields & { id: string }, Promotion>} */ (
      build.mutation({
        query: ({ id, ...changes }) => patch(`/staff/promotions/${id}`, changes),
        invalidatesTags: ['Promotions'],
      })
    ),
    notifyPromotion: /** @type {Mutation<string, Promotion>} */ (
      build.mutation({
        query: (id) => post(`/staff/promotions/${id}/notify`),
        invalidatesTags: ['Promotions'],
      })
    ),
  }),
});
