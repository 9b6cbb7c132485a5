/**
 * The two ways out of `pending_payment`, and Stripe's word that chooses between them.
 * @import { Stripe } from 'stripe'
 * @import { Shop } from '../../shop.js'
 * @import { StoredOrder } from '../orders/readOrders.js'
 */
import { askStripe } from '../../adapters/stripe.js';
import { enqueue } from '../../jobs/queue.js';
import { formatCents } from '../../rules/money.js';
import { paymentMode } from '../../settings.js';
import { timestamp, transact } from '../../shop.js';
import { removeOrdered } from '../cart/cart.js';
import { lockShopper } from '../cart/lockShopper.js';
import { changeOrder } from '../orders/changeOrder.js';
import { alertAbout, announcePaid } from '../orders/news.js';
import { lockOrder } from '../orders/readOrders.js';
import { refundLatePayment } from '../refunds/lateRefund.js';
import { moveStock } from '../stock/moves.js';

/**
 * Whether the store's present keys can see the order's payment.
 * @type {(shop: Shop, order: Pick<StoredOrder, 'paymentRef' | 'paymentMode'>) => boolean}
 */
export const isAtStripe = (shop, order) =>
  order.paymentRef !== null && order.paymentMode === paymentMode(shop.settings);

/**
 * @param {Shop} tx
 * @param {StoredOrder} order Unpaid, and locked by this transaction.
 */
export async function markPaid(tx, order) {
  const paid = await changeOrder(tx, order, {
    status: 'paid',
    paymentStatus: 'paid',
    paymentError: null,
    paidAt: timestamp(tx),
  });
  const sold = order.lines.map(({ variantId, qty }) => ({
    variantId,
    stockChange: -qty,
    heldChange: -qty,
  }));
  await moveStock(tx, sold, { reason: 'sold', orderId: order.id });
  await removeOrdered(tx, order.userId, order.lines);
  await announcePaid(tx, paid);
  return paid;
}

/**
 * @param {Shop} tx
 * @param {StoredOrder} order Unpaid, and locked by this transaction.
 */
export async function release(tx, order) {
  const freed = order.lines.map(({ variantId, qty }) => ({ variantId, heldChange: -qty }));
  await moveStock(tx, freed, { reason: 'released', orderId: order.id });
  return changeOrder(tx, order, { status: 'cancelled' });
}

/**
 * Makes the order agree with its intent. A repeated or outdated report changes nothing.
 * @param {Shop} shop
 * @param {Pick<StoredOrder, 'id' | 'userId'>} known
 * @param {Stripe.PaymentIntent} intent
 */
export const applyIntent = (shop, { id, userId }, intent) =>
  transact(shop, async (tx) => {
    if (userId) await lockShopper(tx, userId);
    const order = await lockOrder(tx, id);
    if (order.paidAt) return order;
    if (intent.status === 'succeeded') return receiveMoney(tx, order, intent);
    if (order.status !== 'pending_payment') return order;
    if (intent.status === 'canceled') return release(tx, order);
    const paymentError = intent.last_payment_error?.message ?? null;
    return paymentError === order.paymentError ? order : changeOrder(tx, order, { paymentError });
  });

/** @type {(tx: Shop, order: StoredOrder, intent: Stripe.PaymentIntent) => Promise<StoredOrder>} */
async function receiveMoney(tx, order, { amount_received: cents, currency }) {
  if (cents !== order.totalCents || currency !== 'usd') {
    const problem = `Stripe reports a payment of ${cents} (${currency}, in its smallest unit) for a total of ${formatCents(order.totalCents)}. The order is not marked paid; settle it in Stripe's dashboard.`;
    await alertAbout(tx, order, 'wrong amount', problem);
    return order;
  }
  if (order.status === 'pending_payment') return markPaid(tx, order);
  await enqueue(tx, refundLatePayment, { orderId: order.id });
  await alertAbout(
    tx,
    order,
    'paid late',
    'its payment came after it was cancelled, and is being refunded.',
  );
  return changeOrder(tx, order, {
    paymentStatus: 'paid',
    paymentError: null,
    paidAt: timestamp(tx),
  });
}

/** @type {(shop: Shop, paymentRef: string | null) => Promise<Stripe.PaymentIntent>} */
export const readIntent = (shop, paymentRef) =>
  askStripe(shop, (stripe) => stripe.paymentIntents.retrieve(String(paymentRef)));

/**
 * Asks Stripe about an order that is not known to be paid.
 * @type {(shop: Shop, order: StoredOrder) => Promise<StoredOrder>}
 */
export async function checkPayment(shop, order) {
  if (order.paidAt || !isAtStripe(shop, order)) return order;
  return applyIntent(shop, order, await readIntent(shop, order.paymentRef));
}
