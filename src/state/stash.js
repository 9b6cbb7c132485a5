/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Owned, StashItem } from '../../server/rules/shapes/lists.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, put, remove } from './api';
import { useUser } from './session';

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

export const { useStashInfiniteQuery, useSaveToStashMutation, useRemoveFromStashMutation } =
  stashApi;

/**
 * The shopper's newest stash entry for a product, or for one variant of it.
 * @param {string} productId
 * @param {string} [variantId]
 * @returns {Owned | null}
 */
export function useOwned(productId, variantId) {
  const isWanted = (/** @type {Owned} */ item) =>
    variantId ? item.variantId === variantId : item.productId === productId;
  return stashApi.useOwnedQuery(undefined, {
    skip: !useUser(),
    selectFromResult: ({ currentData }) => ({ owned: currentData?.items.find(isWanted) ?? null }),
  }).owned;
}
