/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredOrder } from '../orders/readOrders.js' */
import { brokenRule, conflict } from '../../refusals.js';
import { canShopperCancel, canStaffCancel } from '../../rules/orderFlow.js';
import { logStaffAction } from '../audit/staffActions.js';
import { staffLink } from '../orders/news.js';
import { planCancellation } from '../refunds/plans.js';
import { sendRefund } from '../refunds/sendRefund.js';
import { cancelUnpaid } from './unpaid.js';

export const stillProcessing = () =>
  conflict('payment_processing', 'A payment is still being processed. Try again in a minute.');

/** @type {(order: StoredOrder, staff?: User) => void} */
function refuseIfTooLate(order, staff) {
  if (staff ? canStaffCancel(order) : canShopperCancel(order)) return;
  if (order.voided) throw brokenRule('wrong_status', 'This was a test order, and is closed.');
  throw brokenRule(
    'wrong_status',
    order.status === 'fulfilling'
      ? 'We have started packing this order. Contact us to change it.'
      : "This order has shipped, so it can't be cancelled.",
  );
}

/**
 * Unpaid becomes `cancelled`; paid becomes `refunded` once Stripe accepts the refund.
 * Cancelling again changes nothing.
 * @param {Shop} shop
 * @param {StoredOrder} order
 * @param {User} [staff] Left out when the shopper cancels.
 * @returns {Promise<StoredOrder>}
 */
export async function cancelOrder(shop, order, staff) {
  if (order.status === 'cancelled') return order;
  if (order.status === 'pending_payment') {
    const outcome = await cancelUnpaid(shop, order);
    if (outcome.status === 'pending_payment') throw stillProcessing();
    if (staff && outcome.status === 'cancelled') {
      const text = `Cancelled unpaid order ${order.number}`;
      await logStaffAction(shop, staff, { action: 'cancel', text, link: staffLink(order) });
    }
    return cancelOrder(shop, outcome, staff);
  }
  return sendRefund(shop, order.id, {
    kind: 'cancel',
    staff,
    plan(locked, refunds) {
      refuseIfTooLate(locked, staff);
      return planCancellation(locked, refunds);
    },
  });
}
