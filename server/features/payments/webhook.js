/** @import { Stripe } from 'stripe' */
/** @import { Shop } from '../../shop.js' */
import { prepared } from '../../adapters/database/prepared.js';
import { paymentMode } from '../../settings.js';
import { readOrder } from '../orders/readOrders.js';
import { syncDispute } from '../refunds/disputes.js';
import { syncRefunds } from '../refunds/record.js';
import { applyIntent, checkPayment, isAtStripe } from './outcomes.js';

const selectOrder = prepared(
  /** @param {string} paymentRef @param {ReturnType<typeof paymentMode>} mode */
  (db, paymentRef, mode) =>
    db
      .selectFrom('orders')
      .select(['id', 'userId'])
      .where('paymentRef', '=', paymentRef)
      .where('paymentMode', '=', mode),
);

/**
 * @param {Shop} shop
 * @param {string | { id: string } | null} intent
 */
async function findOrderOf(shop, intent) {
  const paymentRef = typeof intent === 'string' ? intent : (intent?.id ?? '');
  return (await selectOrder(shop.db, paymentRef, paymentMode(shop.settings))).rows.at(0);
}

/**
 * Safe for any event, any number of times, in any order. One about a payment that is not an
 * order's is ignored: the Stripe account may serve other things too.
 * @type {(shop: Shop, event: Stripe.Event) => Promise<unknown>}
 */
export async function handleEvent(shop, event) {
  switch (event.type) {
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled': {
      const order = await findOrderOf(shop, event.data.object);
      return order && applyIntent(shop, order, event.data.object);
    }
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
    case 'charge.refunded':
    case 'charge.dispute.created':
    case 'charge.dispute.updated':
    case 'charge.dispute.closed': {
      const order = await findOrderOf(shop, event.data.object.payment_intent);
      return order && syncWithStripe(shop, order.id);
    }
  }
}

/**
 * Brings an order up to date with its payment, refunds and dispute as Stripe has them now.
 * @param {Shop} shop
 * @param {string} orderId
 */
export async function syncWithStripe(shop, orderId) {
  const order = await checkPayment(shop, await readOrder(shop, orderId));
  if (!order.paidAt || !isAtStripe(shop, order)) return order;
  await syncRefunds(shop, order);
  await syncDispute(shop, order);
  return readOrder(shop, orderId);
}
