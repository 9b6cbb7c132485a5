/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { WishlistItem } from '../../server/rules/shapes/lists.js' */
/** @import { Mutation, Pages, Query } from './api' */
/** @import { Dispatch, State } from './store' */
import { useDispatch, useSelector } from 'react-redux';
import { inTurn } from '../platform/inTurn';
import { api, BY_CURSOR, put, remove } from './api';
import { useAttempt } from './toast';

/** @typedef {{ productId: string, variantId?: string | null, isWished: boolean }} Wish */

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    wishlist: /** @type {Pages<void, List<WishlistItem>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/wishlist', params: { cursor: pageParam } }),
        providesTags: ['Wishlist', 'Catalog'],
        extraOptions: { offline: true },
      })
    ),
    wishedIds: /** @type {Query<void, { productIds: string[] }>} */ (
      build.query({
        query: () => '/wishlist-ids',
        providesTags: ['Wishlist'],
        extraOptions: { offline: true },
      })
    ),
  }),
});

/** @param {Wish} wish */
const showHeart = ({ productId, isWished }) =>
  reads.util.updateQueryData('wishedIds', undefined, (wished) => {
    const others = wished.productIds.filter((id) => id !== productId);
    wished.productIds = isWished ? [...others, productId] : others;
  });

/** If the removal fails, the reload that follows brings the item back. @param {string} productId */
const dropFromList = (productId) =>
  reads.util.updateQueryData('wishlist', undefined, ({ pages }) => {
    for (const page of pages)
      page.items = page.items.filter((item) => item.productId !== productId);
  });

const writes = api.injectEndpoints({
  endpoints: (build) => ({
    setWish: /** @type {Mutation<Wish, unknown>} */ (
      build.mutation({
        // In turn, so that a quick second tap cannot overtake the first.
        queryFn: ({ productId, variantId, isWished }, _api, _options, send) =>
          inTurn('wishlist', async () =>
            send((isWished ? put : remove)(`/wishlist/${productId}`, { variantId })),
          ),
        async onQueryStarted(wish, { dispatch, queryFulfilled }) {
          dispatch(showHeart(wish));
          if (!wish.isWished) dispatch(dropFromList(wish.productId));
          await queryFulfilled.catch(() =>
            dispatch(showHeart({ ...wish, isWished: !wish.isWished })),
          );
        },
        invalidatesTags: ['Wishlist'],
      })
    ),
  }),
});

export const { useWishlistInfiniteQuery, useWishedIdsQuery } = reads;

const selectWishedIds = reads.endpoints.wishedIds.select();

/** Changes only with this product's heart. @param {string} productId */
export const useIsWished = (productId) =>
  useSelector(
    (/** @type {State} */ state) =>
      selectWishedIds(state).data?.productIds.includes(productId) ?? false,
  );

/** Fills or empties a heart at once, and takes that back with a message if the store refuses. */
export function useSetWish() {
  const dispatch = /** @type {Dispatch} */ (useDispatch());
  const attempt = useAttempt();
  /** @type {(wish: Wish, doneText?: string) => Promise<unknown>} */
  return (wish, doneText) => attempt(dispatch(writes.endpoints.setWish.initiate(wish)), doneText);
}
