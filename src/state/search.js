/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { ColorMatches, ProductList, ProductQuery } from '../../server/rules/shapes/search.js' */
/** @import { Pages, Query } from './api' */
import { useDispatch } from 'react-redux';
import { api, BY_CURSOR } from './api';

/** Fills whole rows of two, three or four columns. */
const GRID_PAGE_SIZE = 48;

/** @type {(asked: ProductQuery) => import('./api').Tag[]} */
const tagsFor = ({ hideOwned }) => (hideOwned ? ['Catalog', 'Stash', 'Orders'] : ['Catalog']);

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    productGrid: /** @type {Pages<ProductQuery, ProductList>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: '/products',
          params: { ...queryArg, limit: GRID_PAGE_SIZE, cursor: pageParam },
        }),
        providesTags: (_list, _error, asked) => tagsFor(asked),
        extraOptions: { offline: true },
        keepUnusedDataFor: 60,
      })
    ),
    firstProducts: /** @type {Query<ProductQuery, ProductList>} */ (
      build.query({
        query: (params) => ({ url: '/products', params }),
        providesTags: ['Catalog'],
        extraOptions: { offline: true },
      })
    ),
    colorMatches: /** @type {Query<{ productId: string, variantId: string }, ColorMatches>} */ (
      build.query({
        query: ({ productId, variantId }) => ({
          url: `/products/${productId}/color-matches`,
          params: { variantId },
        }),
        providesTags: ['Catalog'],
        extraOptions: { offline: true },
      })
    ),
    suggestions: /** @type {Query<string, List<string>>} */ (
      build.query({
        query: (query) => ({ url: '/suggestions', params: { query } }),
        keepUnusedDataFor: 30,
      })
    ),
  }),
});

export const {
  useProductGridInfiniteQuery,
  useFirstProductsQuery,
  useColorMatchesQuery,
  useSuggestionsQuery,
} = searchApi;

/** Starts loading a grid that is about to be opened. @returns {(asked: ProductQuery) => void} */
export function useProductGridPrefetch() {
  const dispatch = /** @type {import('./store').Dispatch} */ (useDispatch());
  return (asked) => dispatch(searchApi.endpoints.productGrid.initiate(asked, { subscribe: false }));
}
