/** @import { List } from '../../server/rules/shapes/common.js' */
/** @import { Order } from '../../server/rules/shapes/order.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { api, BY_CURSOR, post } from './api';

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
 * An order. Its copy in the list stands in while it loads, and offline if it was never opened.
 * @param {string} id
 */
export function useOrder(id) {
  const query = useOrderQuery(id);
  const { data: list } = useOrdersInfiniteQuery();
  const order =
    query.currentData ?? list?.pages.flatMap(({ items }) => items).find((other) => other.id === id);
  return { ...query, data: order, currentData: order };
}
