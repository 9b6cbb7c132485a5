/** @import { StatusChange } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { setImmediate } from 'node:timers/promises';
import { brokenRule, conflict } from '../../refusals.js';
import { whyNotAdvance } from '../../rules/orderFlow.js';
import { DAY_SECONDS, timestamp, transact } from '../../shop.js';
import { readStoreSettings } from '../store/storeSettings.js';
import { recogniseCarrier } from './carriers.js';
import { changeOrder } from './changeOrder.js';
import { announceShipped } from './news.js';
import { lockOrder, readOwnOrder } from './readOrders.js';

const DELIVERY_BATCH = 200;

/**
 * Moves an order one step on. Refuses before it writes anything.
 * @param {Shop} shop
 * @param {string} orderId
 * @param {StatusChange} change
 */
export const advanceOrder = (shop, orderId, { status, tracking }) =>
  transact(shop, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const objection = whyNotAdvance(order, status);
    if (objection) throw brokenRule('wrong_status', objection);
    await refuseWhileCancelling(tx, orderId);
    if (status === 'shipped') return ship(tx, order, tracking?.trim());
    const deliveredAt = status === 'delivered' ? timestamp(tx) : null;
    return changeOrder(tx, order, { status, deliveredAt });
  });

/**
 * @param {Shop} tx
 * @param {import('./readOrders.js').StoredOrder} order
 * @param {string | undefined} tracking
 */
async function ship(tx, order, tracking) {
  if (!tracking) {
    throw brokenRule(
      'tracking_required',
      'Enter a tracking number to mark it shipped.',
      'tracking',
    );
  }
  const shipped = await changeOrder(tx, order, {
    status: 'shipped',
    shippedAt: timestamp(tx),
    tracking,
    ...(await recogniseCarrier(tracking)),
  });
  await announceShipped(tx, shipped);
  return shipped;
}

/**
 * Until Stripe answers a cancellation's refund, the money may already have gone back.
 * @type {(tx: Shop, orderId: string) => Promise<void>}
 */
async function refuseWhileCancelling(tx, orderId) {
  const refunds = await tx.db
    .selectFrom('refunds')
    .select(['kind', 'status'])
    .where('orderId', '=', orderId)
    .execute();
  if (refunds.some(({ kind, status }) => kind === 'cancel' && status === 'requested')) {
    throw conflict('being_cancelled', 'This order is being cancelled. Look again in a minute.');
  }
}

/**
 * The shopper's "It arrived". Saying it twice changes nothing.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} orderId
 */
export async function confirmArrival(shop, userId, orderId) {
  const order = await readOwnOrder(shop, userId, orderId);
  if (order.status === 'delivered') return order;
  if (order.status !== 'shipped') throw brokenRule('wrong_status', "This order hasn't shipped.");
  return advanceOrder(shop, orderId, { status: 'delivered' });
}

/** @param {Shop} shop */
export async function deliverOverdueOrders(shop) {
  const { autoDeliverDays } = await readStoreSettings(shop);
  const overdue = shop.db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'shipped')
    .where('shippedAt', '<=', timestamp(shop, -autoDeliverDays * DAY_SECONDS))
    .where('voided', '=', false)
    .limit(DELIVERY_BATCH);
  for (;;) {
    const { numUpdatedRows } = await shop.db
      .updateTable('orders')
      .set({ status: 'delivered', deliveredAt: timestamp(shop) })
      .where('id', 'in', overdue.forNoKeyUpdate().skipLocked())
      .executeTakeFirstOrThrow();
    if (numUpdatedRows < DELIVERY_BATCH) return;
    await setImmediate();
  }
}
