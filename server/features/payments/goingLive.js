/** @import { Shop } from '../../shop.js' */
import { transact } from '../../shop.js';
import { changeOrder, restock } from '../orders/changeOrder.js';
import { count } from '../orders/counters.js';
import { lockOrder } from '../orders/readOrders.js';
import { release } from './outcomes.js';

/**
 * Runs at each start with live keys. Undoes what test orders left: the first time, and again only
 * if the store has gone back to taking test orders since.
 * @param {Shop} shop
 */
export const goLive = (shop) =>
  transact(shop, async (tx) => {
    // The counter's lock also keeps processes that start together from both doing this.
    const isFirst = (await count(tx, 'liveStarts')) === 1;
    const testOrders = await tx.db
      .selectFrom('orders')
      .select('id')
      .where('isTest', '=', true)
      .where('voided', '=', false)
      .execute();
    if (!isFirst && testOrders.length === 0) return;
    for (const { id } of testOrders) await voidOrder(tx, id);
    for (const feature of tx.features) await feature.goLive?.(tx);
    tx.log.info({ testOrders: testOrders.length }, 'The store takes live payments');
  });

/** @type {(tx: Shop, orderId: string) => Promise<void>} */
async function voidOrder(tx, orderId) {
  const order = await lockOrder(tx, orderId);
  if (order.status === 'pending_payment') {
    await release(tx, order);
  } else if (order.status !== 'cancelled') {
    const sold = order.lines.map((line) => ({ ...line, qty: line.qty - line.restockedQty }));
    await restock(tx, order, sold);
  }
  await changeOrder(tx, order, { voided: true });
}
