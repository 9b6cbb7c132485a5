/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { CatalogImport, ImageCopy, ImportOptions, ImportSummary } from '../../server/rules/shapes/imports.js' */
/** @import { Mutation, Query } from './api' */
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { saveFile } from '../platform/files';
import { api, post, upload } from './api';

const POLL_MS = 500;
const EXPORT_TIMEOUT_MS = 300_000;

const endpoints = api.injectEndpoints({
  endpoints: (build) => ({
    recentImports: /** @type {Query<void, List<ImportSummary>>} */ (
      build.query({ query: () => '/staff/imports?limit=10', providesTags: ['Imports'] })
    ),
    catalogImport: /** @type {Query<string, CatalogImport>} */ (
      build.query({
        query: (id) => `/staff/imports/${encodeURIComponent(id)}`,
        providesTags: ['Imports'],
      })
    ),
    uploadCatalog: /** @type {Mutation<{ name: string, blob: Blob }, CatalogImport>} */ (
      build.mutation({
        query: ({ name, blob }) => upload('/staff/imports', blob, { fileName: name }),
        invalidatesTags: ['Imports'],
      })
    ),
    startImport: /** @type {Mutation<ImportOptions & { id: string }, CatalogImport>} */ (
      build.mutation({
        query: ({ id, ...options }) => post(`/staff/imports/${id}/start`, options),
        invalidatesTags: ['Imports'],
      })
    ),
    exportCatalog: /** @type {Mutation<void, void>} */ (
      build.mutation({
        query: () => ({ url: '/staff/export', timeout: EXPORT_TIMEOUT_MS }),
        // Saved here, so that a file of many megabytes never enters the state.
        transformResponse: (/** @type {string} */ csv) => saveFile('products.csv', csv, 'text/csv'),
      })
    ),
    imageCopy: /** @type {Query<void, ImageCopy>} */ (
      build.query({ query: () => '/staff/image-copy', providesTags: ['Imports'] })
    ),
    startImageCopy: /** @type {Mutation<void, ImageCopy>} */ (
      build.mutation({ query: () => post('/staff/image-copy'), invalidatesTags: ['Imports'] })
    ),
  }),
});

export const {
  useRecentImportsQuery,
  useUploadCatalogMutation,
  useStartImportMutation,
  useExportCatalogMutation,
  useStartImageCopyMutation,
} = endpoints;

/**
 * Asks again while the server is at work, and reloads the catalog when that work ends.
 * @param {{ data?: { status: string }, refetch: () => unknown }} query
 */
function useFollowing({ data, refetch }) {
  const dispatch = useDispatch();
  const isWorking = ['checking', 'importing', 'copying'].includes(data?.status ?? '');
  useEffect(() => {
    if (!isWorking) return undefined;
    const timer = setInterval(refetch, POLL_MS);
    return () => {
      clearInterval(timer);
      dispatch(api.util.invalidateTags(['Catalog', 'Collections', 'Imports', 'Staff']));
    };
  }, [isWorking, refetch, dispatch]);
}

/** @param {string} id */
export function useCatalogImport(id) {
  const query = endpoints.useCatalogImportQuery(id);
  useFollowing(query);
  return query;
}

export function useImageCopy() {
  const query = endpoints.useImageCopyQuery();
  useFollowing(query);
  return query;
}
