/** @import { Policies, Store, StoreSettings } from '../../server/rules/shapes/store.js' */
/** @import { Mutation, Query } from './api' */
import { api, patch } from './api';

export const storeDetailsApi = api.injectEndpoints({
  endpoints: (build) => ({
    storeDetails: /** @type {Query<void, Store>} */ (
      build.query({
        query: () => '/store',
        providesTags: ['Store'],
        extraOptions: { offline: true },
      })
    ),
    policies: /** @type {Query<void, Policies>} */ (
      build.query({
        query: () => '/policies',
        providesTags: ['Store'],
        extraOptions: { offline: true },
      })
    ),
    storeSettings: /** @type {Query<void, StoreSettings>} */ (
      build.query({ query: () => '/staff/settings', providesTags: ['Store'] })
    ),
    changeStoreSettings: /** @type {Mutation<Partial<StoreSettings>, StoreSettings>} */ (
      build.mutation({
        query: (changes) => patch('/staff/settings', changes),
        invalidatesTags: ['Store'],
      })
    ),
  }),
});

export const {
  useStoreDetailsQuery,
  usePoliciesQuery,
  useStoreSettingsQuery,
  useChangeStoreSettingsMutation,
} = storeDetailsApi;
