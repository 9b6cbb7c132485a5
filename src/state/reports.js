/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { BestSeller, Dashboard, DateRange, SalesReport, SalesTrend } from '../../server/rules/shapes/fulfilment.js' */
/** @import { Mutation, Query } from './api' */
import { api, remove } from './api';

export const {
  useDashboardQuery,
  useDismissAlertMutation,
  useSalesTrendQuery,
  useBestSellersQuery,
  useSalesReportQuery,
  useSalesFileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    dashboard: /** @type {Query<void, Dashboard>} */ (
      build.query({
        query: () => '/staff/dashboard',
        providesTags: ['Alerts', 'Orders', 'Threads', 'Reviews', 'Catalog'],
      })
    ),
    dismissAlert: /** @type {Mutation<string, object>} */ (
      build.mutation({ query: (id) => remove(`/staff/alerts/${id}`), invalidatesTags: ['Alerts'] })
    ),
    salesTrend: /** @type {Query<number, SalesTrend>} */ (
      build.query({ query: (days) => ({ url: '/staff/reports/trend', params: { days } }) })
    ),
    bestSellers: /** @type {Query<number, List<BestSeller>>} */ (
      build.query({ query: (days) => ({ url: '/staff/reports/best-sellers', params: { days } }) })
    ),
    salesReport: /** @type {Query<DateRange, SalesReport>} */ (
      build.query({
        query: (params) => ({ url: '/staff/reports/sales', params }),
        providesTags: ['Orders', 'Store'],
      })
    ),
    salesFile: /** @type {Mutation<DateRange, string>} */ (
      build.mutation({ query: (params) => ({ url: '/staff/reports/sales.csv', params }) })
    ),
  }),
});
