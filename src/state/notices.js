/** @import { Notice, OutboxItem } from '../../server/rules/shapes/account.js' */
/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, post } from './api';
import { useUser } from './session';

const POLL_MS = 60_000;

const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    notices: /** @type {Pages<void, List<Notice>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/notices', params: { cursor: pageParam } }),
        providesTags: ['Notices'],
        extraOptions: { offline: true },
      })
    ),
    unreadNotices: /** @type {Query<void, { count: number }>} */ (
      build.query({ query: () => '/notices/unread', providesTags: ['Notices', 'Orders'] })
    ),
    markNoticesRead: /** @type {Mutation<string, { count: number }>} */ (
      build.mutation({
        query: (upToId) => post('/notices/read', { upToId }),
        invalidatesTags: ['Notices'],
      })
    ),
    outbox: /** @type {Pages<void, List<OutboxItem>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/staff/outbox', params: { cursor: pageParam } }),
      })
    ),
  }),
});

export const { useNoticesInfiniteQuery, useMarkNoticesReadMutation, useOutboxInfiniteQuery } =
  noticesApi;

/** The number on the Account tab. */
export function useUnreadCount() {
  const { currentData } = noticesApi.useUnreadNoticesQuery(undefined, {
    skip: !useUser(),
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
    selectFromResult: ({ currentData }) => ({ currentData }),
  });
  return currentData?.count ?? 0;
}
