/**
 * Compares each order's money with Stripe's, through the API, so the stand-in is read alike.
 * @import { Stripe } from 'stripe'
 * @import { Shop } from '../../shop.js'
 */
import { setTimeout } from 'node:timers/promises';
import { askStripe } from '../../adapters/stripe.js';
import { formatCents } from '../../rules/money.js';
import { sumOf } from '../../rules/refunds.js';
import { paymentMode } from '../../settings.js';
import { timestamp } from '../../shop.js';
import { readIntent } from '../payments/outcomes.js';
import { refundsAtStripe, statusOf } from '../refunds/record.js';

const BATCH = 2000;
const LATE_REFUND_SECONDS = 300;

/** @typedef {{ charged: number, refunded: number }} Account One intent's money, in cents. */
/** @typedef {Awaited<ReturnType<ReturnType<typeof ordersAtStripe>['execute']>>[number]} Entry */

/** @type {(refund: Stripe.Refund) => number} */
const centsReturned = (refund) => (statusOf(refund) === 'failed' ? 0 : refund.amount);

/** @param {Shop} shop */
const ordersAtStripe = (shop) =>
  shop.db
    .selectFrom('orders')
    .select(['id', 'number', 'status', 'paidAt', 'paymentRef', 'paymentStatus'])
    .select(['totalCents', 'refundedCents'])
    .where('paymentMode', '=', paymentMode(shop.settings))
    .where('paymentRef', 'is not', null);

/**
 * The charges that a checkout made, by intent. The Stripe account may hold others.
 * @param {Shop} shop
 */
const readAccounts = (shop) =>
  askStripe(shop, async (stripe) => {
    /** @type {Map<unknown, Account>} */
    const accounts = new Map();
    for await (const intent of stripe.paymentIntents.list({ limit: 100 })) {
      if (!intent.metadata.orderId || intent.status !== 'succeeded') continue;
      accounts.set(intent.id, { charged: intent.amount_received, refunded: 0 });
    }
    for await (const refund of stripe.refunds.list({ limit: 100 })) {
      const account = accounts.get(refund.payment_intent);
      if (account) account.refunded += centsReturned(refund);
    }
    return accounts;
  });

/** @type {(shop: Shop, order: Entry, account?: Account) => string | null} */
function disagreement(shop, order, { charged, refunded } = { charged: 0, refunded: 0 }) {
  // The event or the expiry will tell an unpaid order of its payment.
  if (order.status === 'pending_payment') return null;
  const paid = order.paidAt ? order.totalCents : 0;
  if (charged !== paid) {
    return `Order ${order.number} shows ${formatCents(paid)} paid, but Stripe charged ${formatCents(charged)}.`;
  }
  if (refunded !== order.refundedCents) {
    return `Order ${order.number} shows ${formatCents(order.refundedCents)} refunded, but Stripe refunded ${formatCents(refunded)}.`;
  }
  const isOverdue = order.paidAt && order.paidAt < timestamp(shop, -LATE_REFUND_SECONDS);
  if (order.status === 'cancelled' && isOverdue && order.paymentStatus === 'paid') {
    return `Order ${order.number} is cancelled, and its shopper is still owed ${formatCents(charged - refunded)}.`;
  }
  return null;
}

/** @type {(shop: Shop, paymentRef: string) => Promise<string | null>} */
async function lookAgain(shop, paymentRef) {
  const intent = await readIntent(shop, paymentRef).catch((error) => {
    if (error.stripeCode !== 'resource_missing') throw error;
    return undefined;
  });
  const account = intent && {
    charged: intent.amount_received,
    refunded: sumOf(await refundsAtStripe(shop, paymentRef), centsReturned),
  };
  const order = await ordersAtStripe(shop).where('paymentRef', '=', paymentRef).executeTakeFirst();
  if (order) return disagreement(shop, order, account);
  return `Stripe charged ${formatCents(account?.charged ?? 0)} (${paymentRef}) for an order that the store does not have.`;
}

/**
 * @param {Shop} shop
 * @param {number} settleMs A store that is selling moves on while it is read, so whatever
 *   differs is looked at again after this long.
 */
export async function disagreementsWithStripe(shop, settleMs) {
  const accounts = await readAccounts(shop);
  const suspects = new Set();
  const inBatches = ordersAtStripe(shop).orderBy('id').limit(BATCH);
  let orders = await inBatches.execute();
  while (orders.length > 0) {
    for (const order of orders) {
      if (disagreement(shop, order, accounts.get(order.paymentRef))) suspects.add(order.paymentRef);
      accounts.delete(order.paymentRef);
    }
    orders = await inBatches.where('id', '>', orders[orders.length - 1].id).execute();
  }
  for (const withoutOrder of accounts.keys()) suspects.add(withoutOrder);

  if (suspects.size > 0) await setTimeout(settleMs);
  const problems = [];
  for (const paymentRef of suspects) problems.push(await lookAgain(shop, paymentRef));
  return problems.filter((problem) => problem !== null);
}
