/** @import { Quote, QuoteRequest } from '../../server/rules/shapes/cart.js' */
/** @import { Checkout, CheckoutRequest, Order } from '../../server/rules/shapes/order.js' */
/** @import { Mutation, Query } from './api' */
import { SAVED_CARDS } from '../platform/payments';
import { api, post } from './api';

/** @type {(lines: QuoteRequest['lines']) => QuoteRequest['lines']} */
export const quantitiesOf = (lines) => lines.map(({ variantId, qty }) => ({ variantId, qty }));

/** @type {(order: Order | undefined) => import('./api').Tag[]} */
const changedBy = (order) =>
  order && order.status !== 'pending_payment'
    ? ['Orders', 'Catalog', 'Stash', 'Notices']
    : ['Orders'];

export const {
  useQuoteQuery,
  useTryCodeMutation,
  useCheckOutMutation,
  useCheckPaymentMutation,
  usePayInSandboxMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    quote: /** @type {Query<QuoteRequest, Quote>} */ (
      build.query({ query: (asked) => post('/quote', asked), keepUnusedDataFor: 0 })
    ),
    tryCode: /** @type {Mutation<string, Quote>} */ (
      build.mutation({ query: (promoCode) => post('/quote', { lines: [], promoCode }) })
    ),
    checkOut: /** @type {Mutation<CheckoutRequest, Checkout>} */ (
      build.mutation({
        query: (purchase) => post('/checkout', { ...purchase, savedCards: SAVED_CARDS }),
        invalidatesTags: (placed) => changedBy(placed?.order),
      })
    ),
    checkPayment: /** @type {Mutation<string, Order>} */ (
      build.mutation({
        query: (id) => post(`/orders/${id}/payment-check`),
        invalidatesTags: (order) => (order ? changedBy(order) : []),
      })
    ),
    payInSandbox: /** @type {Mutation<{ clientSecret: string, card: string }, unknown>} */ (
      build.mutation({ query: (payment) => post('/sandbox/pay', payment) })
    ),
  }),
});
