/** @import { Order, OrderLine, PaymentStatus, Refund, RefundLine } from './shapes/order.js' */
import { sum } from './pricing.js';

/** A dispute in any other status holds the money, or may yet take it. */
const SETTLED_DISPUTES = ['won', 'warning_closed', 'prevented'];

/** @type {<Item>(items: Item[], centsOf: (item: Item) => number) => number} */
export const sumOf = (items, centsOf) => sum(items.map(centsOf));

/** @type {(refund: Pick<Refund, 'status'>) => boolean} */
export const isAccepted = ({ status }) => status === 'pending' || status === 'succeeded';

/** @type {(status: string | null) => boolean} */
export const isDisputed = (status) => status !== null && !SETTLED_DISPUTES.includes(status);

/** The bank has taken the payment back. @param {Pick<Order, 'disputeStatus'>} order */
export const isChargedBack = ({ disputeStatus }) => disputeStatus === 'lost';

/** @type {(order: Pick<Order, 'paidAt' | 'voided' | 'disputeStatus' | 'totalCents' | 'refundedCents'>) => number} */
export const refundableCents = (order) =>
  order.paidAt && !order.voided && !isChargedBack(order)
    ? order.totalCents - order.refundedCents
    : 0;

/**
 * The part of a line's `cents` that its next `qty` units carry. Rounding the running total makes
 * the parts add up to the whole, however the units are split between refunds.
 * @type {(cents: number, line: OrderLine, qty: number) => number}
 */
const shareOf = (cents, line, qty) =>
  Math.round((cents * (line.refundedQty + qty)) / line.qty) -
  Math.round((cents * line.refundedQty) / line.qty);

/**
 * What these units cost: net of their discount, with their tax.
 * @param {Pick<Order, 'lines'>} order
 * @param {RefundLine[]} lines
 */
export function refundForLines(order, lines) {
  let amountCents = 0;
  let taxCents = 0;
  for (const line of order.lines) {
    const qty = lines.find(({ variantId }) => variantId === line.variantId)?.qty ?? 0;
    const tax = shareOf(line.taxCents, line, qty);
    amountCents += shareOf(line.unitPriceCents * line.qty - line.discountCents, line, qty) + tax;
    taxCents += tax;
  }
  return { amountCents, taxCents };
}

/**
 * The tax in a refund of `amountCents`, kept within what is left so that refunding everything
 * returns exactly the tax that was charged.
 * @param {{ amountCents: number, taxCents: number }} left What has not been refunded yet.
 * @param {number} amountCents
 * @param {number} [taxCents] The tax of its lines. Without lines, tax is in proportion.
 */
export function taxInRefund(left, amountCents, taxCents) {
  if (amountCents >= left.amountCents) return left.taxCents;
  const wanted = taxCents ?? Math.round((left.taxCents * amountCents) / left.amountCents);
  const atLeast = left.taxCents - (left.amountCents - amountCents);
  return Math.min(Math.max(wanted, atLeast), left.taxCents);
}

/**
 * @param {Pick<Order, 'status' | 'totalCents' | 'disputeStatus'>} order One that has been paid.
 * @param {Pick<Refund, 'status' | 'amountCents'>[]} refunds Oldest first.
 * @returns {PaymentStatus}
 */
export function paymentStatusOf(order, refunds) {
  if (isDisputed(order.disputeStatus)) return 'disputed';
  if (order.totalCents === 0) return order.status === 'refunded' ? 'refunded' : 'paid';
  const accepted = refunds.filter(isAccepted);
  const refundedCents = sumOf(accepted, (refund) => refund.amountCents);
  if (refundedCents >= order.totalCents) {
    return accepted.some(({ status }) => status === 'pending') ? 'refund_pending' : 'refunded';
  }
  // A failed refund is owed until later ones make it good.
  let owedCents = 0;
  for (const refund of refunds) {
    if (refund.status === 'failed') owedCents += refund.amountCents;
    if (isAccepted(refund)) owedCents = Math.max(0, owedCents - refund.amountCents);
  }
  if (owedCents > 0) return 'refund_failed';
  return refundedCents > 0 ? 'partly_refunded' : 'paid';
}
