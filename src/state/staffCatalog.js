/** @import { Collection, ProductSummary, StaffCollection, StaffProduct, Standing, StockItem, StockMove, StoredImage } from '../../server/rules/shapes/catalog.js' */
/** @import { BulkEdit, CollectionChanges, Delivery, NewProduct, ProductChanges, StockEdit } from '../../server/rules/shapes/catalogEdits.js' */
/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, patch, post, put, remove, upload } from './api';

const PRODUCTS_A_PAGE = 50;

/** @typedef {{ query?: string, standing?: Standing, collectionId?: string }} ProductFilters */

export const {
  useStaffProductsInfiniteQuery,
  useStaffProductQuery,
  useAddProductMutation,
  useChangeProductMutation,
  useEditInBulkMutation,
  useStockMatchesQuery,
  useLazyStockMatchesQuery,
  useStockItemQuery,
  useStockMovesInfiniteQuery,
  useEditStockMutation,
  useReceiveDeliveryMutation,
  useStaffCollectionsQuery,
  useSaveCollectionMutation,
  useRemoveCollectionMutation,
  useReorderCollectionsMutation,
  useStoreImageMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staffProducts: /** @type {Pages<ProductFilters, List<ProductSummary>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: '/staff/products',
          params: { ...queryArg, limit: PRODUCTS_A_PAGE, cursor: pageParam },
        }),
        providesTags: ['Catalog'],
      })
    ),
    staffProduct: /** @type {Query<string, StaffProduct>} */ (
      build.query({ query: (id) => `/staff/products/${id}`, providesTags: ['Catalog'] })
    ),
    addProduct: /** @type {Mutation<NewProduct, StaffProduct>} */ (
      build.mutation({
        query: (product) => post('/staff/products', product),
        invalidatesTags: ['Catalog'],
      })
    ),
    changeProduct: /** @type {Mutation<ProductChanges & { id: string }, StaffProduct>} */ (
      build.mutation({
        query: ({ id, ...changes }) => patch(`/staff/products/${id}`, changes),
        invalidatesTags: ['Catalog'],
      })
    ),
    editInBulk: /** @type {Mutation<BulkEdit, { changed: number }>} */ (
      build.mutation({
        query: (edit) => post('/staff/products/bulk', edit),
        invalidatesTags: ['Catalog'],
      })
    ),
    stockMatches: /** @type {Query<string, List<StockItem>>} */ (
      build.query({
        query: (query) => ({ url: '/staff/variants', params: { query } }),
        providesTags: ['Catalog'],
      })
    ),
    stockItem: /** @type {Query<string, StockItem>} */ (
      build.query({ query: (id) => `/staff/variants/${id}`, providesTags: ['Catalog'] })
    ),
    stockMoves: /** @type {Pages<string, List<StockMove>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: `/staff/variants/${queryArg}/moves`,
          params: { cursor: pageParam },
        }),
        providesTags: ['Catalog'],
      })
    ),
    editStock: /** @type {Mutation<StockEdit & { id: string }, StockItem>} */ (
      build.mutation({
        query: ({ id, ...edit }) => post(`/staff/variants/${id}/stock`, edit),
        invalidatesTags: ['Catalog', 'Restock'],
      })
    ),
    receiveDelivery: /** @type {Mutation<Delivery, { wasReceivedBefore: boolean }>} */ (
      build.mutation({
        query: (delivery) => post('/staff/deliveries', delivery),
        invalidatesTags: ['Catalog', 'Restock'],
      })
    ),
    staffCollections: /** @type {Query<void, List<StaffCollection>>} */ (
      build.query({ query: () => '/staff/collections', providesTags: ['Collections', 'Catalog'] })
    ),
    saveCollection: /** @type {Mutation<CollectionChanges & { id?: string }, Collection>} */ (
      build.mutation({
        query: ({ id, ...fields }) =>
          id ? patch(`/staff/collections/${id}`, fields) : post('/staff/collections', fields),
        invalidatesTags: ['Collections', 'Catalog'],
      })
    ),
    removeCollection: /** @type {Mutation<string, Collection>} */ (
      build.mutation({
        query: (id) => remove(`/staff/collections/${id}`),
        invalidatesTags: ['Collections', 'Catalog'],
      })
    ),
    reorderCollections: /** @type {Mutation<string[], List<Collection>>} */ (
      build.mutation({
        query: (ids) => put('/staff/collections/order', { ids }),
        invalidatesTags: ['Collections'],
      })
    ),
    storeImage: /** @type {Mutation<Blob, StoredImage>} */ (
      build.mutation({ query: (photo) => upload('/staff/images', photo) })
    ),
  }),
});
