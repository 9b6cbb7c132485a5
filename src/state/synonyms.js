/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { MissedSearch, SynonymGroup } from '../../server/rules/shapes/search.js' */
/** @import { Mutation, Query } from './api' */
import { api, post, put, remove } from './api';

export const {
  useSynonymsQuery,
  useMissedSearchesQuery,
  useSaveSynonymsMutation,
  useDeleteSynonymsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    synonyms: /** @type {Query<void, List<SynonymGroup>>} */ (
      build.query({ query: () => '/staff/synonyms', providesTags: ['Catalog'] })
    ),
    missedSearches: /** @type {Query<void, List<MissedSearch>>} */ (
      build.query({ query: () => '/staff/missed-searches', providesTags: ['Catalog'] })
    ),
    saveSynonyms: /** @type {Mutation<{ id?: string, terms: string }, SynonymGroup>} */ (
      build.mutation({
        query: ({ id, terms }) =>
          id ? put(`/staff/synonyms/${id}`, { terms }) : post('/staff/synonyms', { terms }),
        invalidatesTags: ['Catalog'],
      })
    ),
    deleteSynonyms: /** @type {Mutation<string, object>} */ (
      build.mutation({
        query: (id) => remove(`/staff/synonyms/${id}`),
        invalidatesTags: ['Catalog'],
      })
    ),
  }),
});
