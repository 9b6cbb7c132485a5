/** @import { Generated, Selectable } from 'kysely' */
/** @import { Order, OrderLine, Refund } from '../../../rules/shapes/order.js' */

/**
 * @typedef {object} OrderBookkeeping
 * @property {string | null} promotionId
 * @property {Generated<boolean>} voided
 * @property {Generated<'sandbox' | 'test' | 'live'>} paymentMode Where `paymentRef` can be found.
 * @property {string | null} customerRef The Stripe customer whose saved cards may pay it.
 * @property {string | null} fingerprint Of the lines, address and price, to recognise a retry.
 * @property {Generated<string>} shipState Derived from the address, by the database.
 * @property {string} foldedText What staff find it by: see `foldedTextOf`.
 */

/**
 * @typedef {object} RefundBookkeeping
 * @property {string} orderId
 * @property {string | null} uuid The request's, so that sending it again refunds nothing more.
 * @property {string | null} refundRef
 * @property {string | null} staffId
 * @property {string | null} askedAt When it was last sent to Stripe.
 */

/** @typedef {Selectable<OrderTables['orders']>} OrderRow */
/** @typedef {Refund & RefundBookkeeping} RefundRow */

/**
 * @typedef {object} OrderTables
 * @property {Omit<Order, 'lines' | 'voided'> & OrderBookkeeping} orders
 *   `paidAt` is also set on a cancelled order that money reached late.
 * @property {OrderLine & { orderId: string, position: number, restockedQty: Generated<number>, soldAt: string | null }} orderLines
 *   `soldAt` is derived from the order: see `SOLD_AT`.
 * @property {RefundRow} refunds
 * @property {{ userId: string, uuid: string, orderId: string }} checkouts
 * @property {{ userId: string, paymentMode: string, customerRef: string }} stripeCustomers
 * @property {{ name: 'orderNumber' | 'liveStarts', value: number }} counters
 */

export {};
