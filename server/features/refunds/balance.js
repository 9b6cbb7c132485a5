/** @import { RefundRow } from '../../adapters/database/tables/orders.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredOrder } from '../orders/readOrders.js' */
import { isAccepted, paymentStatusOf, sumOf } from '../../rules/refunds.js';
import { changeOrder } from '../orders/changeOrder.js';

/** @type {(shop: Shop, orderId: string) => Promise<RefundRow[]>} */
export const refundsOf = (shop, orderId) =>
  shop.db.selectFrom('refunds').selectAll().where('orderId', '=', orderId).orderBy('id').execute();

/**
 * What is left of an order's payment after these refunds.
 * @param {StoredOrder} order
 * @param {RefundRow[]} refunds
 */
export const leftAfter = (order, refunds) => ({
  amountCents: order.totalCents - sumOf(refunds, (refund) => refund.amountCents),
  taxCents: order.taxCents - sumOf(refunds, (refund) => refund.taxCents),
});

/**
 * Works out a paid order's `refundedCents` and `paymentStatus` afresh.
 * @param {Shop} tx
 * @param {StoredOrder} order Locked by this transaction.
 */
export async function rebalance(tx, order) {
  const refunds = await refundsOf(tx, order.id);
  return changeOrder(tx, order, {
    refundedCents: sumOf(refunds.filter(isAccepted), (refund) => refund.amountCents),
    paymentStatus: paymentStatusOf(order, refunds),
  });
}
