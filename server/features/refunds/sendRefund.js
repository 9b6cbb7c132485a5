/**
 * A refund is written down, then sent to Stripe under its own id, then recorded. Whichever step
 * fails, sending it again cannot pay twice.
 * @import { RefundRow } from '../../adapters/database/tables/orders.js'
 * @import { Shop } from '../../shop.js'
 * @import { StoredOrder } from '../orders/readOrders.js'
 */
import { askStripe, StripeFailure } from '../../adapters/stripe.js';
import { brokenRule } from '../../refusals.js';
import { paymentMode } from '../../settings.js';
import { timestamp, transact } from '../../shop.js';
import { lockOrder, readOrder } from '../orders/readOrders.js';
import { refundsOf } from './balance.js';
import { insertRefund, moveRefund, recordRefund, statusOf, syncRefunds } from './record.js';

/** A request that Stripe has no trace of after this long never reached it. */
const UNANSWERED_SECONDS = 60;

/**
 * @typedef {object} Wish
 * @property {RefundRow['kind']} kind
 * @property {string} [uuid] Without one, a wish repeats any earlier one of its kind.
 * @property {{ id: string, displayName: string }} [staff]
 * @property {(order: StoredOrder, refunds: RefundRow[]) => import('./plans.js').Plan} plan
 */

/** @type {(shop: Shop, orderId: string, wish: Wish) => Promise<StoredOrder>} */
export async function sendRefund(shop, orderId, wish) {
  try {
    return await attempt(shop, orderId, wish);
  } catch (error) {
    if (!(error instanceof StripeFailure && error.isRefused)) throw error;
    // Stripe may know of refunds whose events have not come. Plan once more, knowing them.
    await syncRefunds(shop, await readOrder(shop, orderId));
    return attempt(shop, orderId, wish);
  }
}

/** @type {(shop: Shop, orderId: string, wish: Wish) => Promise<StoredOrder>} */
async function attempt(shop, orderId, wish) {
  const { order, refund } = await transact(shop, (tx) => writeDown(tx, orderId, wish));
  if (!refund) return order;
  const reported = await askStripe(shop, (stripe) =>
    stripe.refunds.create(
      {
        payment_intent: String(order.paymentRef),
        amount: refund.amountCents,
        metadata: { orderId, refundId: refund.id },
      },
      { idempotencyKey: `refund-${refund.id}` },
    ),
  ).catch(async (error) => {
    if (error instanceof StripeFailure && error.isRefused) await dropRequest(shop, refund);
    throw error;
  });
  const recorded = await recordRefund(shop, orderId, reported);
  if (statusOf(reported) === 'failed') throw refundFailed();
  return recorded;
}

/**
 * @param {Shop} tx
 * @param {string} orderId
 * @param {Wish} wish
 * @returns {Promise<{ order: StoredOrder, refund?: RefundRow }>} `refund` is still to be sent.
 */
async function writeDown(tx, orderId, { kind, uuid, staff, plan }) {
  const order = await lockOrder(tx, orderId);
  if (kind === 'cancel' && order.status === 'refunded') return { order };
  const refunds = await refundsOf(tx, orderId);
  const earlier = refunds.find((refund) =>
    uuid ? refund.uuid === uuid : refund.kind === kind && refund.status !== 'failed',
  );
  if (earlier?.status === 'failed') throw refundFailed();
  if (earlier && earlier.status !== 'requested') return { order };
  if (earlier) {
    const again = tx.db.updateTable('refunds').set({ askedAt: timestamp(tx) });
    await again.where('id', '=', earlier.id).execute();
    return { order, refund: earlier };
  }

  const planned = plan(order, refunds);
  if (order.voided || (planned.amountCents > 0 && order.paymentMode !== paymentMode(tx.settings))) {
    const message = `This order was paid in ${order.paymentMode} mode, which the store is not in now.`;
    throw brokenRule('other_payment_mode', message);
  }
  const by = { staffId: staff?.id, staffName: staff?.displayName };
  const refund = await insertRefund(tx, order, { ...planned, ...by, kind, uuid });
  if (refund.amountCents > 0) return { order, refund };
  return { order: await moveRefund(tx, order, refund, { status: 'succeeded' }) };
}

const refundFailed = () =>
  brokenRule('refund_failed', "The card's bank refused this refund, so no money went back.");

/** @type {(shop: Shop, refund: RefundRow, askedBy?: string) => Promise<unknown>} */
const dropRequest = (shop, { id, orderId }, askedBy = timestamp(shop)) =>
  transact(shop, async (tx) => {
    await lockOrder(tx, orderId);
    return tx.db
      .deleteFrom('refunds')
      .where('id', '=', id)
      .where('status', '=', 'requested')
      .where('askedAt', '<=', askedBy)
      .execute();
  });

/**
 * Finds out what became of requests that a crash or a lost reply left open. One that Stripe never
 * saw is dropped and not sent again: whoever asked was told that it failed.
 * @param {Shop} shop
 */
export async function resolveUnansweredRefunds(shop) {
  const askedBy = timestamp(shop, -UNANSWERED_SECONDS);
  const unanswered = await shop.db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .selectAll('refunds')
    .select('paymentRef')
    .where('refunds.status', '=', 'requested')
    .where('askedAt', '<=', askedBy)
    .where('paymentMode', '=', paymentMode(shop.settings))
    .execute();
  for (const refund of unanswered) {
    try {
      await syncRefunds(shop, { id: refund.orderId, paymentRef: refund.paymentRef });
      await dropRequest(shop, refund, askedBy);
    } catch (error) {
      if (!(error instanceof StripeFailure)) throw error;
    }
  }
}
