/**
 * Brings Stripe's word on a refund into the order, whether it came as a reply or by an event.
 * @import { Stripe } from 'stripe'
 * @import { RefundRow } from '../../adapters/database/tables/orders.js'
 * @import { Shop } from '../../shop.js'
 * @import { StoredOrder } from '../orders/readOrders.js'
 */
import { newId } from '../../adapters/database/database.js';
import { askStripe } from '../../adapters/stripe.js';
import { formatCents } from '../../rules/money.js';
import { isAccepted, taxInRefund } from '../../rules/refunds.js';
import { timestamp, transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { addToLines, changeOrder, restock } from '../orders/changeOrder.js';
import { alertAbout, announceRefund, staffLink } from '../orders/news.js';
import { lockOrder } from '../orders/readOrders.js';
import { leftAfter, rebalance, refundsOf } from './balance.js';

/** A refund only moves forward through these, so an old or repeated report changes nothing. */
const STAGES = ['requested', 'pending', 'succeeded', 'failed'];

/** @type {(refund: Stripe.Refund) => RefundRow['status']} */
export function statusOf({ status }) {
  if (status === 'failed' || status === 'canceled') return 'failed';
  return status === 'succeeded' ? status : 'pending';
}

/** @type {(shop: Shop, paymentRef: string) => Promise<Stripe.Refund[]>} */
export const refundsAtStripe = (shop, paymentRef) =>
  askStripe(shop, (stripe) =>
    stripe.refunds
      .list({ payment_intent: paymentRef, limit: 100 })
      .autoPagingToArray({ limit: 10_000 }),
  );

/**
 * Records every refund that Stripe has for a paid order.
 * @type {(shop: Shop, order: Pick<StoredOrder, 'id' | 'paymentRef'>) => Promise<void>}
 */
export async function syncRefunds(shop, order) {
  const reported = await refundsAtStripe(shop, String(order.paymentRef));
  // Oldest first, so that a failure frees its money before the refund that took its place.
  for (const refund of reported.reverse()) await recordRefund(shop, order.id, refund);
}

/** @type {(shop: Shop, orderId: string, reported: Stripe.Refund) => Promise<StoredOrder>} */
export const recordRefund = (shop, orderId, reported) =>
  transact(shop, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const refunds = await refundsOf(tx, orderId);
    const refund =
      refunds.find(({ refundRef }) => refundRef === reported.id) ??
      refunds.find(({ id, refundRef }) => !refundRef && id === reported.metadata?.refundId) ??
      (await insertRefund(tx, order, fromDashboard(order, refunds, reported.amount)));
    return moveRefund(tx, order, refund, {
      status: statusOf(reported),
      refundRef: reported.id,
      failureReason: reported.failure_reason ?? null,
    });
  });

/** @type {(order: StoredOrder, refunds: RefundRow[], amountCents: number) => NewRefund} */
const fromDashboard = (order, refunds, amountCents) => ({
  kind: 'dashboard',
  amountCents,
  taxCents: taxInRefund(leftAfter(order, refunds.filter(isAccepted)), amountCents),
  lines: [],
  restock: false,
});

/**
 * @typedef {import('./plans.js').Plan
 *   & Pick<RefundRow, 'kind'>
 *   & Partial<Pick<RefundRow, 'uuid' | 'staffId' | 'staffName'>>} NewRefund
 */

/** @type {(tx: Shop, order: StoredOrder, refund: NewRefund) => Promise<RefundRow>} */
export const insertRefund = (tx, order, refund) =>
  tx.db
    .insertInto('refunds')
    .values({
      ...refund,
      id: newId(),
      orderId: order.id,
      status: 'requested',
      askedAt: timestamp(tx),
      createdAt: timestamp(tx),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * @param {Shop} tx
 * @param {StoredOrder} order Locked by this transaction.
 * @param {RefundRow} refund
 * @param {Pick<RefundRow, 'status'> & Partial<RefundRow>} news
 */
export async function moveRefund(tx, order, refund, news) {
  if (STAGES.indexOf(news.status) <= STAGES.indexOf(refund.status)) return order;
  await tx.db.updateTable('refunds').set(news).where('id', '=', refund.id).execute();
  if (news.status === 'failed') {
    const reason = (news.failureReason ?? 'unknown').replaceAll('_', ' ');
    const problem = `a refund of ${formatCents(refund.amountCents)} failed (${reason}). Repay the shopper another way, or refund again.`;
    await alertAbout(tx, order, `refund ${refund.id} failed`, problem);
  } else if (refund.status === 'requested') {
    await takeEffect(tx, order, refund);
  }
  return rebalance(tx, await lockOrder(tx, order.id));
}

/**
 * Everything that follows, once, from Stripe's accepting a refund.
 * @type {(tx: Shop, order: StoredOrder, refund: RefundRow) => Promise<void>}
 */
async function takeEffect(tx, order, refund) {
  const { kind, lines, staffId, staffName } = refund;
  const amount = formatCents(refund.amountCents);
  await addToLines(tx, order, 'refundedQty', lines);
  if (refund.restock) await restock(tx, order, lines, staffId ?? undefined);
  if (kind === 'cancel') await changeOrder(tx, order, { status: 'refunded' });
  await announceRefund(tx, order, refund);
  if (kind === 'dashboard') {
    const news = `${amount} was refunded in Stripe's dashboard. Nothing was restocked.`;
    await alertAbout(tx, order, `refund ${refund.id}`, news);
  }
  if (staffId && staffName) {
    const entry =
      kind === 'cancel'
        ? { action: kind, text: `Cancelled order ${order.number} and refunded ${amount}` }
        : {
            action: /** @type {const} */ ('refund'),
            text: `Refunded ${amount} of order ${order.number}`,
          };
    const staff = { id: staffId, displayName: staffName };
    await logStaffAction(tx, staff, { ...entry, link: staffLink(order) });
  }
}
