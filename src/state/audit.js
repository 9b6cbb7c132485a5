/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { FailedJob, StaffAction } from '../../server/rules/shapes/fulfilment.js' */
/** @import { Mutation, Pages } from './api' */
import { api, BY_CURSOR, post, remove } from './api';

export const {
  useStaffLogInfiniteQuery,
  useFailedJobsInfiniteQuery,
  useRetryJobMutation,
  useRetryAllJobsMutation,
  useDiscardJobMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staffLog: /** @type {Pages<{ action?: string }, List<StaffAction>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: '/staff/log',
          params: { ...queryArg, cursor: pageParam },
        }),
      })
    ),
    failedJobs: /** @type {Pages<void, List<FailedJob>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/staff/failed-jobs', params: { cursor: pageParam } }),
        providesTags: ['Alerts'],
      })
    ),
    retryJob: /** @type {Mutation<string, object>} */ (
      build.mutation({
        query: (id) => post(`/staff/failed-jobs/${encodeURIComponent(id)}/retry`),
        invalidatesTags: ['Alerts'],
      })
    ),
    retryAllJobs: /** @type {Mutation<void, object>} */ (
      build.mutation({ query: () => post('/staff/failed-jobs/retry'), invalidatesTags: ['Alerts'] })
    ),
    discardJob: /** @type {Mutation<string, object>} */ (
      build.mutation({
        query: (id) => remove(`/staff/failed-jobs/${encodeURIComponent(id)}`),
        invalidatesTags: ['Alerts'],
      })
    ),
  }),
});
