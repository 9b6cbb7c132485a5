/** @import { Stripe } from 'stripe' */
/** @import { Checkout, CheckoutRequest } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredOrder } from '../orders/readOrders.js' */
import { prepared } from '../../adapters/database/prepared.js';
import { askStripe, StripeFailure } from '../../adapters/stripe.js';
import { brokenRule, conflict, Refusal } from '../../refusals.js';
import { paymentMode } from '../../settings.js';
import { transact } from '../../shop.js';
import { alertStaff } from '../notices/alerts.js';
import { lockOrder } from '../orders/readOrders.js';
import { stillProcessing } from '../payments/cancel.js';
import { applyIntent, readIntent, release } from '../payments/outcomes.js';
import { customerFor, forgetCustomer, openCustomerSession } from '../payments/savedCards.js';
import { withdraw } from '../payments/unpaid.js';
import { isTaxConfirmed } from '../tax/taxTable.js';
import { placeOrder } from './placeOrder.js';

/** A round is lost to clearing an old order, or to another request that got there first. */
const MAX_ROUNDS = 5;

/**
 * Holds the cart's stock in an order, and gives what the payment sheet needs to pay for it.
 * @param {Shop} shop
 * @param {string} userId
 * @param {CheckoutRequest} request
 * @returns {Promise<Checkout>}
 */
export async function checkOut(shop, userId, request) {
  if ((request.shippingMethod ?? 'standard') !== 'standard') {
    throw brokenRule('invalid_fields', 'The only shipping method is "standard".', 'shippingMethod');
  }
  await refuseUntilTaxIsConfirmed(shop);
  const customerRef = request.savedCards ? await customerFor(shop, userId) : null;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const checkout = await tryOnce(shop, { ...request, userId, customerRef });
    if (checkout) return checkout;
  }
  throw conflict('checkout_busy', 'Your order changed while we were placing it. Please try again.');
}

/** @param {Shop} shop */
async function refuseUntilTaxIsConfirmed(shop) {
  if (paymentMode(shop.settings) !== 'live' || (await isTaxConfirmed(shop))) return;
  const text = 'Shoppers cannot pay until you confirm the states where you collect sales tax.';
  await alertStaff(shop, { key: 'tax unconfirmed', text, link: '/staff/tax' });
  throw brokenRule('not_open_yet', "We aren't taking orders just yet. Your cart will be kept.");
}

/** @type {(order: StoredOrder) => Checkout} */
const nothingDue = (order) => ({ order, clientSecret: null, customer: null, expiresAt: null });

/** @type {(shop: Shop, request: import('./placeOrder.js').Request) => Promise<Checkout | null>} */
async function tryOnce(shop, request) {
  const placed = await transact(shop, (tx) => placeOrder(tx, request)).catch((error) => {
    // The last units went between the quote and the hold. The next quote flags the line.
    if (error instanceof Refusal && error.code === 'short_stock') return null;
    throw error;
  });
  if (!placed) return null;
  if (placed.inTheWay) {
    const old = await withdraw(shop, placed.inTheWay);
    if (old.status === 'pending_payment') throw stillProcessing();
    return old.status === 'cancelled' ? null : nothingDue(old);
  }

  const { status, paymentRef, customerRef, createdAt } = placed.order;
  if (status !== 'pending_payment') return nothingDue(placed.order);
  const sheet = request.savedCards;
  const [payment, customer] = await Promise.all([
    paymentRef ? resumePayment(shop, placed.order) : startPayment(shop, placed.order),
    sheet && customerRef ? openCustomerSession(shop, customerRef, sheet) : null,
  ]);
  if (!payment || payment.order.status === 'cancelled') return null;
  if (payment.order.status !== 'pending_payment') return nothingDue(payment.order);
  const expiresAt = new Date(Date.parse(createdAt) + shop.settings.ORDER_HOLD_SECONDS * 1000);
  return {
    order: payment.order,
    clientSecret: payment.intent.client_secret,
    customer,
    expiresAt: expiresAt.toISOString(),
  };
}

/** @typedef {{ order: StoredOrder, intent: Stripe.PaymentIntent }} Payment */

/** @type {(shop: Shop, order: StoredOrder) => Promise<Payment>} */
async function resumePayment(shop, order) {
  const intent = await readIntent(shop, order.paymentRef);
  return { intent, order: await applyIntent(shop, order, intent) };
}

const nameIntent = prepared((db, /** @type {string} */ id, /** @type {string} */ paymentRef) =>
  db
    .updateTable('orders')
    .set({ paymentRef })
    .where('id', '=', id)
    .where('status', '=', 'pending_payment'),
);

/**
 * The intent's secret leaves the server only once the order names it, so an intent that no order
 * names can never be paid.
 * @type {(shop: Shop, order: StoredOrder) => Promise<Payment | null>}
 */
async function startPayment(shop, order) {
  const intent = await askStripe(shop, (stripe) =>
    stripe.paymentIntents.create(
      {
        amount: order.totalCents,
        currency: 'usd',
        // Slower methods could not finish while the stock is held.
        allowed_payment_method_types: ['card'],
        customer: order.customerRef ?? undefined,
        description: `Order ${order.number}`,
        metadata: { orderId: order.id },
      },
      { idempotencyKey: `intent-${order.id}` },
    ),
  ).catch(async (error) => {
    if (error instanceof StripeFailure) await giveUp(shop, order, error);
    throw error;
  });
  const { numAffectedRows } = await nameIntent(shop.db, order.id, intent.id);
  return numAffectedRows ? { intent, order: { ...order, paymentRef: intent.id } } : null;
}

/**
 * Stripe repeats a key's first answer, even an error, so the next try needs a new order.
 * @type {(shop: Shop, order: StoredOrder, failure: StripeFailure) => Promise<void>}
 */
async function giveUp(shop, { id, userId, customerRef }, { stripeCode, isKeyRejected }) {
  if (stripeCode === 'idempotency_key_in_use') return;
  if (isKeyRejected) {
    const text = 'Shoppers cannot pay: Stripe rejects STRIPE_SECRET_KEY. Check it on the server.';
    await alertStaff(shop, { key: 'stripe key rejected', text });
  }
  if (stripeCode === 'resource_missing' && userId && customerRef) {
    await forgetCustomer(shop, userId, customerRef);
  }
  await transact(shop, async (tx) => {
    const order = await lockOrder(tx, id);
    if (order.status === 'pending_payment' && !order.paymentRef) await release(tx, order);
  });
}
