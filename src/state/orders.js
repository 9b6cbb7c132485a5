/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Order } from '../../server/rules/shapes/order.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, post } from './api';
import { useIsOffline } from './connection';

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  useCancelOrderMutation,
  useOrderArrivedMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    orders: /** @type {Pages<void, List<Order>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam } }),
        providesTags: ['Orders'],
        extraOptions: { offline: true },
      })
    ),
    order: /** @type {Query<string, Order>} */ (
      build.query({
        query: (id) => `/orders/${id}`,
        providesTags: ['Orders'],
        extraOptions: { offline: true },
      })
    ),
    cancelOrder: /** @type {Mutation<string, Order>} */ (
      build.mutation({
        query: (id) => post(`/orders/${id}/cancel`),
        invalidatesTags: ['Orders', 'Catalog', 'Stash'],
      })
    ),
    orderArrived: /** @type {Mutation<string, Order>} */ (
      build.mutation({
        query: (id) => post(`/orders/${id}/arrived`),
        invalidatesTags: ['Orders', 'Reviews'],
      })
    ),
  }),
});

/**
 * An order, from its own reply or the list's, whichever is newer. Offline that is taken to be
 * the list, which loads with every order and also without.
 * @param {string} id
 */
export function useOrder(id) {
  const query = useOrderQuery(id, { refetchOnMountOrArgChange: true });
  const list = useOrdersInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const listed = list.data?.pages.flatMap(({ items }) => items).find((other) => other.id === id);
  const isListNewer =
    useIsOffline() || (list.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0);
  const order = isListNewer ? (listed ?? query.currentData) : (query.currentData ?? listed);
  return { ...query, data: order, currentData: order };
}
