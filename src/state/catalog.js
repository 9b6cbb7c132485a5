/** @import { ListedCollection, Product } from '../../server/rules/shapes/catalog.js' */
/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Query } from './api' */
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { api } from './api';

const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    product: /** @type {Query<string, Product>} */ (
      build.query({
        query: (idOrHandle) => `/products/${encodeURIComponent(idOrHandle)}`,
        providesTags: ['Catalog'],
        extraOptions: { offline: true },
      })
    ),
    collections: /** @type {Query<void, List<ListedCollection>>} */ (
      build.query({
        query: () => '/collections',
        providesTags: ['Collections', 'Catalog'],
        extraOptions: { offline: true },
      })
    ),
  }),
});

export const { useProductQuery, useCollectionsQuery } = catalogApi;

/** Starts loading a product that is about to be opened. @returns {(id: string) => void} */
export const useProductPrefetch = () => catalogApi.usePrefetch('product');

/** Fetches a product afresh, outside rendering. @returns {(id: string) => Promise<Product>} */
export function useLoadProduct() {
  const dispatch =
    /** @type {import('@reduxjs/toolkit').ThunkDispatch<never, unknown, import('redux').UnknownAction>} */ (
      useDispatch()
    );
  return useCallback(
    (id) =>
      dispatch(
        catalogApi.endpoints.product.initiate(id, { subscribe: false, forceRefetch: true }),
      ).unwrap(),
    [dispatch],
  );
}
