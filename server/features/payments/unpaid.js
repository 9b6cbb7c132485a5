/**
 * Ends unpaid orders. An intent can be paid until Stripe cancels it, so Stripe is asked first.
 * @import { Stripe } from 'stripe'
 * @import { OrderRow } from '../../adapters/database/tables/orders.js'
 * @import { Shop } from '../../shop.js'
 * @import { StoredOrder } from '../orders/readOrders.js'
 */
import pLimit from 'p-limit';
import { askStripe, StripeFailure } from '../../adapters/stripe.js';
import { enqueue } from '../../jobs/queue.js';
import { timestamp, transact } from '../../shop.js';
import { lockOrder, readOrder } from '../orders/readOrders.js';
import { applyIntent, isAtStripe, readIntent, release } from './outcomes.js';

/** Held stock does not wait for a slow Stripe: `keepCancelling` finishes the work. */
const BRIEFLY = { timeout: 2500, maxNetworkRetries: 0 };
const EXPIRIES_AT_ONCE = 20;
const EXPIRIES_PER_ROUND = 500;

/**
 * @param {Shop} shop
 * @param {string | null} paymentRef
 * @param {Stripe.RequestOptions} [options]
 * @returns {Promise<Stripe.PaymentIntent>} Cancelled, or in the state that kept it from being so.
 */
async function cancelIntent(shop, paymentRef, options) {
  try {
    return await askStripe(shop, (stripe) =>
      stripe.paymentIntents.cancel(
        String(paymentRef),
        { cancellation_reason: 'abandoned' },
        options,
      ),
    );
  } catch (error) {
    const isTooLate =
      error instanceof StripeFailure && error.stripeCode === 'payment_intent_unexpected_state';
    if (!isTooLate) throw error;
    return readIntent(shop, paymentRef);
  }
}

/**
 * Cancels the intent of an order that ended without Stripe's word.
 * @type {import('../../jobs/queue.js').Job<{ orderId: string }>}
 */
export const keepCancelling = {
  kind: 'payments.cancelIntent',
  maxAttempts: Infinity,
  async run(shop, { orderId }) {
    const order = await readOrder(shop, orderId);
    if (!isAtStripe(shop, order)) {
      if (order.isTest) return;
      throw new Error('This needs the live Stripe keys.');
    }
    const intent = await cancelIntent(shop, order.paymentRef);
    if (intent.status === 'processing') throw new Error('The payment is still processing.');
    await applyIntent(shop, order, intent);
  },
};

/**
 * Cancels an unpaid order without waiting for Stripe. Money that still reaches it is refunded.
 * @type {(shop: Shop, orderId: string) => Promise<StoredOrder>}
 */
export const abandon = (shop, orderId) =>
  transact(shop, async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.status !== 'pending_payment') return order;
    if (order.paymentRef) await enqueue(tx, keepCancelling, { orderId });
    return release(tx, order);
  });

/**
 * Throws when Stripe cannot be reached.
 * @param {Shop} shop
 * @param {OrderRow} order
 * @param {Stripe.RequestOptions} [options]
 * @returns {Promise<StoredOrder>} Cancelled; or paid, or still unpaid while a payment processes.
 */
export async function withdraw(shop, order, options) {
  if (!isAtStripe(shop, order)) return abandon(shop, order.id);
  const intent = await cancelIntent(shop, order.paymentRef, options);
  const outcome = await applyIntent(shop, order, intent);
  const isSettled = outcome.status !== 'pending_payment' || intent.status === 'processing';
  return isSettled ? outcome : abandon(shop, order.id);
}

/**
 * As `withdraw`, and goes ahead when Stripe cannot be reached.
 * @type {(shop: Shop, order: OrderRow) => Promise<StoredOrder>}
 */
export const cancelUnpaid = (shop, order) =>
  withdraw(shop, order, BRIEFLY).catch((error) => {
    if (!(error instanceof StripeFailure)) throw error;
    return abandon(shop, order.id);
  });

/** @param {Shop} shop */
export const unpaidOrders = (shop) =>
  shop.db.selectFrom('orders').selectAll().where('status', '=', 'pending_payment');

/** @param {Shop} shop */
export async function expireOrders(shop) {
  const expired = await unpaidOrders(shop)
    .where('createdAt', '<=', timestamp(shop, -shop.settings.ORDER_HOLD_SECONDS))
    .orderBy('id')
    .limit(EXPIRIES_PER_ROUND)
    .execute();
  await pLimit(EXPIRIES_AT_ONCE).map(expired, (order) =>
    cancelUnpaid(shop, order).catch((err) =>
      shop.log.error({ err, orderId: order.id }, 'Could not expire an order'),
    ),
  );
}
