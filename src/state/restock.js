/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { RestockAlert, WaitingCount } from '../../server/rules/shapes/lists.js' */
/** @import { Mutation, Query } from './api' */
import { api, put, remove } from './api';

export const { useRestockAlertsQuery, useSetRestockAlertMutation, useWaitingCountsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      restockAlerts: /** @type {Query<void, List<RestockAlert>>} */ (
        build.query({
          query: () => '/restock-alerts',
          providesTags: ['Restock'],
          extraOptions: { offline: true },
        })
      ),
      setRestockAlert:
        /** @type {Mutation<{ variantId: string, isOn: boolean }, List<RestockAlert>>} */ (
          build.mutation({
            query: ({ variantId, isOn }) => (isOn ? put : remove)(`/restock-alerts/${variantId}`),
            // A refusal means that the product has changed since it was shown.
            invalidatesTags: (_, error) => (error?.status ? ['Catalog'] : ['Restock']),
          })
        ),
      waitingCounts: /** @type {Query<string, List<WaitingCount>>} */ (
        build.query({
          query: (productId) => ({ url: '/staff/restock-alerts', params: { productId } }),
          providesTags: ['Restock'],
        })
      ),
    }),
  });
