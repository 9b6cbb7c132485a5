/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Subject, Thread, ThreadStatus, ThreadSummary } from '../../server/rules/shapes/thread.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, post, upload } from './api';
import { useUser } from './session';

/** @typedef {{ text: string, photoIds: string[] }} Draft */
/** @typedef {{ id: string, asStaff: boolean }} ThreadKey */

/** @param {ThreadKey} key */
const pathOf = ({ id, asStaff }) => `${asStaff ? '/staff' : ''}/threads/${encodeURIComponent(id)}`;

const threadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    threads: /** @type {Pages<void, List<ThreadSummary>>} */ (
      build.infiniteQuery({
        query: ({ pageParam: cursor }) => ({ url: '/threads', params: { cursor } }),
        infiniteQueryOptions: BY_CURSOR,
        providesTags: ['Threads'],
        extraOptions: { offline: true },
      })
    ),
    inbox: /** @type {Pages<ThreadStatus, List<ThreadSummary>>} */ (
      build.infiniteQuery({
        query: ({ queryArg: status, pageParam: cursor }) => ({
          url: '/staff/threads',
          params: { status, cursor },
        }),
        infiniteQueryOptions: BY_CURSOR,
        providesTags: ['Threads'],
      })
    ),
    thread: /** @type {Query<string, Thread>} */ (
      build.query({
        query: (id) => pathOf({ id, asStaff: false }),
        providesTags: ['Threads'],
        extraOptions: { offline: true },
      })
    ),
    staffThread: /** @type {Query<string, Thread>} */ (
      build.query({ query: (id) => pathOf({ id, asStaff: true }), providesTags: ['Threads'] })
    ),
    unreadThreads: /** @type {Query<void, { count: number }>} */ (
      build.query({ query: () => '/threads/unread', providesTags: ['Threads'] })
    ),
    startThread:
      /** @type {Mutation<Draft & { subject: Subject, orderId: string | null }, Thread>} */ (
        build.mutation({ query: (draft) => post('/threads', draft), invalidatesTags: ['Threads'] })
      ),
    replyToThread: /** @type {Mutation<ThreadKey & Draft, Thread>} */ (
      build.mutation({
        query: ({ text, photoIds, ...key }) => post(`${pathOf(key)}/messages`, { text, photoIds }),
        invalidatesTags: ['Threads'],
      })
    ),
    markThreadRead: /** @type {Mutation<string, Thread>} */ (
      build.mutation({
        query: (id) => post(`/threads/${id}/read`),
        invalidatesTags: (thread) => (thread ? ['Threads', 'Notices'] : []),
      })
    ),
    closeThread: /** @type {Mutation<string, Thread>} */ (
      build.mutation({
        query: (id) => post(`/staff/threads/${id}/close`),
        invalidatesTags: ['Threads'],
      })
    ),
    uploadMessagePhoto: /** @type {Mutation<Blob, { id: string, url: string }>} */ (
      build.mutation({ query: (file) => upload('/thread-photos', file) })
    ),
  }),
});

export const {
  useThreadsInfiniteQuery,
  useInboxInfiniteQuery,
  useThreadQuery,
  useStaffThreadQuery,
  useStartThreadMutation,
  useReplyToThreadMutation,
  useMarkThreadReadMutation,
  useCloseThreadMutation,
  useUploadMessagePhotoMutation,
} = threadsApi;

export const useUnreadThreadCount = () =>
  threadsApi.useUnreadThreadsQuery(undefined, { skip: !useUser() }).data?.count ?? 0;
