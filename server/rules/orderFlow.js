/** @import { Order, OrderStatus, PaymentStatus } from './shapes/order.js' */

/** @type {Record<OrderStatus, string>} */
export const STATUS_LABELS = {
  pending_payment: 'Awaiting payment',
  paid: 'Paid',
  fulfilling: 'Being packed',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
};

/** @type {Record<PaymentStatus, string>} */
export const PAYMENT_LABELS = {
  unpaid: 'Not paid',
  paid: 'Paid',
  refund_pending: 'Refund on its way',
  partly_refunded: 'Partly refunded',
  refunded: 'Refunded',
  refund_failed: 'Refund failed',
  disputed: 'Disputed',
};

/**
 * The step that a person can take from each status. Only Stripe's word makes an order paid.
 * @type {Partial<Record<OrderStatus, OrderStatus>>}
 */
const NEXT_STATUS = { paid: 'fulfilling', fulfilling: 'shipped', shipped: 'delivered' };

/** @type {OrderStatus[]} */
export const PACKING_STATUSES = ['paid', 'fulfilling'];

/** @type {PaymentStatus[]} */
export const PACKABLE_PAYMENTS = ['paid', 'partly_refunded'];

export const nextStatus = (/** @type {OrderStatus} */ status) => NEXT_STATUS[status] ?? null;

/** @type {(order: Pick<Order, 'status' | 'voided'>) => boolean} */
export const canStaffCancel = ({ status, voided }) =>
  !voided && (status === 'pending_payment' || PACKING_STATUSES.includes(status));

/** @type {(order: Pick<Order, 'status' | 'voided'>) => boolean} */
export const canShopperCancel = (order) => canStaffCancel(order) && order.status !== 'fulfilling';

/** @type {(order: Pick<Order, 'status' | 'paymentStatus' | 'voided'>) => boolean} */
export const isPackable = ({ status, paymentStatus, voided }) =>
  !voided && PACKING_STATUSES.includes(status) && PACKABLE_PAYMENTS.includes(paymentStatus);

/**
 * Why an order cannot move to `status`, or null when it can. A disputed order, or one with a
 * failed refund, is off the packing list, but staff may still decide to send it.
 * @param {Pick<Order, 'status' | 'voided' | 'refundedCents' | 'totalCents'>} order
 * @param {OrderStatus} status
 */
export function whyNotAdvance(order, status) {
  if (order.voided) return 'This was a test order, so there is nothing to send.';
  const next = nextStatus(order.status);
  if (status !== next) {
    const now = `This order is ${STATUS_LABELS[order.status].toLowerCase()}`;
    return next
      ? `${now}. Its next step is "${STATUS_LABELS[next]}".`
      : `${now}, so it can't be moved on.`;
  }
  const isRepaid = order.refundedCents > 0 && order.refundedCents === order.totalCents;
  if (isRepaid && status !== 'delivered') {
    return 'This order has been refunded in full. Cancel it to put its items back in stock.';
  }
  return null;
}
