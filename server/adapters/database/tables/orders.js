/** @import { Generated } from 'kysely' */
/** @import { Order, OrderLine } from '../../../rules/shapes/order.js' */

/**
 * @typedef {object} OrderBookkeeping
 * @property {string | null} promotionId
 * @property {Generated<boolean>} voided A test order of a store that has since gone live.
 *   It stays out of packing, reports, ratings and limits.
 */

/**
 * @typedef {object} RefundRow
 * @property {string} id
 * @property {string} orderId
 * @property {'requested' | 'pending' | 'succeeded' | 'failed'} status
 *   Pending and succeeded refunds make up the order's `refundedCents`.
 * @property {number} amountCents
 * @property {number} taxCents The part of the amount that returns tax.
 * @property {string} createdAt
 */

/**
 * @typedef {object} OrderTables
 * @property {Omit<Order, 'lines'> & OrderBookkeeping} orders
 * @property {OrderLine & { orderId: string, position: number }} orderLines
 * @property {RefundRow} refunds
 */

export {};
