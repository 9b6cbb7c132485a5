/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Owned, StashItem } from '../../server/rules/shapes/lists.js' */
/** @import { Mutation, Pages, Query } from './api' */
/** @import { State } from './store' */
import { useSelector } from 'react-redux';
import { api, BY_CURSOR, put, remove } from './api';

const stashApi = api.injectEndpoints({
  endpoints: (build) => ({
    stash: /** @type {Pages<void, List<StashItem>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/stash', params: { cursor: pageParam } }),
        providesTags: ['Stash', 'Orders'],
        extraOptions: { offline: true },
      })
    ),
    owned: /** @type {Query<void, List<Owned>>} */ (
      build.query({
        query: () => '/stash-ids',
        providesTags: ['Stash', 'Orders'],
        extraOptions: { offline: true },
      })
    ),
    saveToStash: /** @type {Mutation<{ variantId: string, note?: string }, object>} */ (
      build.mutation({
        query: ({ variantId, note }) => put(`/stash/${variantId}`, { note }),
        invalidatesTags: ['Stash'],
      })
    ),
    removeFromStash: /** @type {Mutation<string, object>} */ (
      build.mutation({
        query: (variantId) => remove(`/stash/${variantId}`),
        invalidatesTags: ['Stash'],
      })
    ),
  }),
});

export const {
  useStashInfiniteQuery,
  useOwnedQuery,
  useSaveToStashMutation,
  useRemoveFromStashMutation,
} = stashApi;

const selectOwned = stashApi.endpoints.owned.select();

/**
 * The shopper's stash entry for a variant, or else their newest for its product.
 * @param {string} productId
 * @param {string} [variantId]
 * @returns {Owned | null}
 */
export const useOwned = (productId, variantId) =>
  useSelector((/** @type {State} */ state) => {
    const ofProduct = selectOwned(state).data?.items.filter((item) => item.productId === productId);
    return ofProduct?.find((item) => item.variantId === variantId) ?? ofProduct?.at(0) ?? null;
  });
