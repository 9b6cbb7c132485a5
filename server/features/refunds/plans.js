/**
 * What each kind of refund would give back. A plan refuses what cannot be done.
 * @import { RefundRow } from '../../adapters/database/tables/orders.js'
 * @import { RefundLine, RefundRequest } from '../../rules/shapes/order.js'
 * @import { StoredOrder } from '../orders/readOrders.js'
 */
import { brokenRule, conflict, malformed } from '../../refusals.js';
import { formatCents } from '../../rules/money.js';
import {
  isAccepted,
  isChargedBack,
  refundForLines,
  sumOf,
  taxInRefund,
} from '../../rules/refunds.js';
import { leftAfter } from './balance.js';

/** @typedef {Pick<RefundRow, 'amountCents' | 'taxCents' | 'lines' | 'restock'>} Plan */

const isUnanswered = (/** @type {RefundRow} */ refund) => refund.status === 'requested';

/** @type {(order: StoredOrder, refunds: RefundRow[]) => Plan} */
export function planWholeRefund(order, refunds) {
  if (refunds.some(isUnanswered)) {
    const message = 'Another refund of this order is being confirmed. Try again in a minute.';
    throw conflict('refund_under_way', message);
  }
  const left = isChargedBack(order)
    ? { amountCents: 0, taxCents: 0 }
    : leftAfter(order, refunds.filter(isAccepted));
  return { ...left, lines: [], restock: false };
}

/**
 * Units that were refunded earlier have been restocked or written off already.
 * @type {(order: StoredOrder, refunds: RefundRow[]) => Plan}
 */
export const planCancellation = (order, refunds) => ({
  ...planWholeRefund(order, refunds),
  lines: order.lines
    .map(({ variantId, qty, refundedQty }) => ({ variantId, qty: qty - refundedQty }))
    .filter(({ qty }) => qty > 0),
  restock: true,
});

/** @type {(order: StoredOrder, refunds: RefundRow[], request: RefundRequest) => Plan} */
export function planPartialRefund(order, refunds, { amountCents, lines, restock = false }) {
  if ((amountCents === undefined) === (lines === undefined)) {
    throw malformed('Give either amountCents or lines.');
  }
  if (!order.paidAt) throw brokenRule('not_paid', 'This order has not been paid.');
  // Money and units that an unanswered request may yet take are not offered twice.
  const unanswered = refunds.filter(isUnanswered);
  const left = leftAfter(order, [...refunds.filter(isAccepted), ...unanswered]);
  const asked = lines ? priceLines(order, unanswered, lines) : priceAmount(Number(amountCents));
  if (asked.amountCents > left.amountCents) {
    const message = `Only ${formatCents(left.amountCents)} of this order is left to refund.`;
    throw brokenRule('more_than_paid', message, lines ? 'lines' : 'amountCents');
  }
  return {
    amountCents: asked.amountCents,
    taxCents: taxInRefund(left, asked.amountCents, asked.taxCents),
    lines: lines ?? [],
    restock: restock && Boolean(lines),
  };
}

/** @param {number} amountCents */
function priceAmount(amountCents) {
  if (amountCents < 1) throw brokenRule('bad_amount', 'Refund at least $0.01.', 'amountCents');
  return { amountCents, taxCents: undefined };
}

/**
 * @param {StoredOrder} order
 * @param {RefundRow[]} unanswered
 * @param {RefundLine[]} asked
 */
function priceLines(order, unanswered, asked) {
  const reserved = unanswered.flatMap((refund) => refund.lines);
  const lines = order.lines.map((line) => ({
    ...line,
    refundedQty:
      line.refundedQty +
      sumOf(reserved, (unit) => (unit.variantId === line.variantId ? unit.qty : 0)),
  }));
  const refuse = (/** @type {string} */ message) => brokenRule('bad_lines', message, 'lines');
  if (order.status === 'cancelled') throw refuse('No items were sold. Refund an amount instead.');
  if (new Set(asked.map(({ variantId }) => variantId)).size < asked.length) {
    throw refuse('Name each item once.');
  }
  for (const { variantId, qty } of asked) {
    const line = lines.find((ordered) => ordered.variantId === variantId);
    if (!line) throw refuse('That item is not in this order.');
    const left = line.qty - line.refundedQty;
    if (qty > left) throw refuse(`${line.title} has ${left} left to refund.`);
  }
  return refundForLines({ lines }, asked);
}
