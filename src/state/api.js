/** @import { BaseQueryFn, InfiniteQueryDefinition, MutationDefinition, QueryDefinition } from '@reduxjs/toolkit/query' */
/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { ApiError, Request } from './http' */
import { createApi } from '@reduxjs/toolkit/query/react';
import { selectIsOffline, storeAnswered } from './connection';
import { send, UNREACHABLE } from './http';
import { recallReply, rememberReply } from './offlineCache';
import { sessionExpired } from './session';

/** Each is coarse on purpose: a write names what it changes, and only pages in view reload. */
const TAGS = /** @type {const} */ ([
  'Account',
  'Addresses',
  'Alerts',
  'Catalog',
  'Collections',
  'Imports',
  'Notices',
  'Orders',
  'Promotions',
  'Restock',
  'Reviews',
  'Staff',
  'Stash',
  'Store',
  'Tax',
  'Threads',
  'Wishlist',
]);

/** @typedef {(typeof TAGS)[number]} Tag */
/**
 * With `extraOptions: { offline: true }`, a reply is kept on the device, and stands in
 * while the store cannot be reached.
 * @typedef {BaseQueryFn<string | Request, unknown, ApiError, { offline?: boolean }>} BaseQuery
 */

// Cast an endpoint to one of these to type its hook.
/** @template Arg, Result @typedef {QueryDefinition<Arg, BaseQuery, Tag, Result, 'api'>} Query */
/** @template Arg, Result @typedef {MutationDefinition<Arg, BaseQuery, Tag, Result, 'api'>} Mutation */
/** @template Arg, Page @typedef {InfiniteQueryDefinition<Arg, string | undefined, BaseQuery, Tag, Page, 'api'>} Pages */

/** @type {BaseQuery} */
async function baseQuery(asked, { getState, dispatch }, { offline = false } = {}) {
  const request = typeof asked === 'string' ? { url: asked } : asked;
  const current = () =>
    /** @type {{ session: import('./session').SessionState, connection: import('./connection').ConnectionState }} */ (
      getState()
    );
  const { token, user } = current().session;

  if (offline && selectIsOffline(current())) {
    const data = await recallReply(user?.id, request);
    if (data) return { data };
  }
  const result = await send(request, token);
  const isSameSession = current().session.token === token;
  const wasAnswered = result.error !== UNREACHABLE;
  if (wasAnswered !== current().connection.isAnswering) dispatch(storeAnswered(wasAnswered));

  if (result.error?.status === 401 && isSameSession) dispatch(sessionExpired());
  if (!offline || !isSameSession) return result;
  if (!result.error) rememberReply(user?.id, request, result.data);
  const data = !wasAnswered && (await recallReply(user?.id, request));
  return data ? { data } : result;
}

/** Each feature's file adds its own endpoints, with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  keepUnusedDataFor: 300,
  refetchOnMountOrArgChange: 15,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of any of the API's lists; send `pageParam` as `cursor`. */
export const BY_CURSOR = {
  initialPageParam: /** @type {string | undefined} */ (undefined),
  getNextPageParam: (/** @type {List<unknown>} */ page) => page.nextCursor ?? undefined,
};

/** @type {(method: string) => (url: string, data?: object) => Request} */
const withBody =
  (method) =>
  (url, data = {}) => ({ method, url, data });

export const post = withBody('POST');
export const put = withBody('PUT');
export const patch = withBody('PATCH');
export const remove = withBody('DELETE');

/** @type {(url: string, file: Blob, params?: object) => Request} */
export const upload = (url, file, params) => ({
  method: 'POST',
  url,
  params,
  data: file,
  headers: { 'Content-Type': 'application/octet-stream' },
  // axios does not know React Native's Blob, and would send it as JSON.
  transformRequest: [],
  timeout: 300_000,
});
