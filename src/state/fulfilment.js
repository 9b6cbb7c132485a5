/** @import { List } from '../../server/rules/shapes/common.js' */
/**
 * @import {
 *   BoardCounts, BoardFilters, BoardOrder, Moves, MovesDone, Paperwork, PickList, PickListQuery, StaffOrder, TrackingFile,
 * } from '../../server/rules/shapes/fulfilment.js'
 */
/** @import { Order, PostalAddress, Refund, RefundRequest, StatusChange } from '../../server/rules/shapes/order.js' */
/** @import { Mutation, Pages, Query } from './api' */
import { MAX_PAGE_SIZE } from '../../server/rules/limits.js';
import { api, BY_CURSOR, post, put, upload } from './api';

/** Hundreds of orders, each saved by itself, can outlast the usual timeout. */
const MOVES_TIMEOUT_MS = 60_000;

/** @template Body @typedef {Body & { id: string }} ForOrder */

export const {
  useOrderBoardInfiniteQuery,
  useOrderCountsQuery,
  useMoveOrdersMutation,
  useStaffOrderQuery,
  useOrderRefundsQuery,
  useAdvanceOrderMutation,
  useStaffCancelOrderMutation,
  useStaffPaymentCheckMutation,
  useRefundOrderMutation,
  useCorrectAddressMutation,
  useCorrectTrackingMutation,
  usePickListQuery,
  usePackingSlipsMutation,
  useAddressFileMutation,
  useMatchTrackingFileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    orderBoard: /** @type {Pages<BoardFilters, List<BoardOrder>>} */ (
      build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: '/staff/orders',
          params: { ...queryArg, limit: MAX_PAGE_SIZE, cursor: pageParam },
        }),
        providesTags: ['Orders'],
      })
    ),
    orderCounts: /** @type {Query<void, BoardCounts>} */ (
      build.query({ query: () => '/staff/order-counts', providesTags: ['Orders'] })
    ),
    moveOrders: /** @type {Mutation<Moves, MovesDone>} */ (
      build.mutation({
        query: (moves) => ({ ...post('/staff/order-moves', moves), timeout: MOVES_TIMEOUT_MS }),
        invalidatesTags: ['Orders'],
      })
    ),
    staffOrder: /** @type {Query<string, StaffOrder>} */ (
      build.query({ query: (id) => `/staff/orders/${id}`, providesTags: ['Orders'] })
    ),
    orderRefunds: /** @type {Query<string, List<Refund>>} */ (
      build.query({ query: (id) => `/staff/orders/${id}/refunds`, providesTags: ['Orders'] })
    ),
    advanceOrder: /** @type {Mutation<ForOrder<StatusChange>, Order>} */ (
      build.mutation({
        query: ({ id, ...change }) => post(`/staff/orders/${id}/status`, change),
        invalidatesTags: ['Orders'],
      })
    ),
    staffCancelOrder: /** @type {Mutation<string, Order>} */ (
      build.mutation({
        query: (id) => post(`/staff/orders/${id}/cancel`),
        invalidatesTags: ['Orders', 'Catalog'],
      })
    ),
    staffPaymentCheck: /** @type {Mutation<string, Order>} */ (
      build.mutation({
        query: (id) => post(`/staff/orders/${id}/payment-check`),
        invalidatesTags: ['Orders'],
      })
    ),
    refundOrder: /** @type {Mutation<ForOrder<RefundRequest>, Order>} */ (
      build.mutation({
        query: ({ id, ...refund }) => post(`/staff/orders/${id}/refunds`, refund),
        invalidatesTags: ['Orders', 'Catalog'],
      })
    ),
    correctAddress: /** @type {Mutation<ForOrder<PostalAddress>, StaffOrder>} */ (
      build.mutation({
        query: ({ id, ...address }) => put(`/staff/orders/${id}/address`, address),
        invalidatesTags: ['Orders'],
      })
    ),
    correctTracking: /** @type {Mutation<ForOrder<{ tracking: string }>, StaffOrder>} */ (
      build.mutation({
        query: ({ id, tracking }) => put(`/staff/orders/${id}/tracking`, { tracking }),
        invalidatesTags: ['Orders'],
      })
    ),
    pickList: /** @type {Query<PickListQuery, PickList>} */ (
      build.query({
        query: (params) => ({ url: '/staff/packing/pick-list', params }),
        providesTags: ['Orders'],
      })
    ),
    packingSlips: /** @type {Mutation<string[], Paperwork>} */ (
      build.mutation({ query: (orderIds) => post('/staff/packing/slips', { orderIds }) })
    ),
    addressFile: /** @type {Mutation<string[], Paperwork>} */ (
      build.mutation({ query: (orderIds) => post('/staff/packing/addresses', { orderIds }) })
    ),
    matchTrackingFile: /** @type {Mutation<Blob, TrackingFile>} */ (
      build.mutation({ query: (file) => upload('/staff/packing/tracking-file', file) })
    ),
  }),
});
