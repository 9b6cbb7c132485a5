/** @import { OrderRow } from '../../adapters/database/tables/orders.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredOrder } from './readOrders.js' */
import { updateRow } from '../../adapters/database/prepared.js';
import { foldedTextOf } from '../search/foldedText.js';
import { moveStock } from '../stock/moves.js';
import { dateSoldLines } from './sales.js';

/**
 * @param {Shop} tx
 * @param {StoredOrder} order Locked by this transaction.
 * @param {Partial<OrderRow>} changes
 * @returns {Promise<StoredOrder>}
 */
export async function changeOrder(tx, order, changes) {
  const changed = { ...order, ...changes };
  const foldedText = foldedTextOf(changed);
  // Writing it unchanged would still cost a write to its index.
  const refiling = foldedText === order.foldedText ? {} : { foldedText };
  await updateRow(tx.db, 'orders', order.id, { ...changes, ...refiling });
  await dateSoldLines(tx, order.id, changes);
  return Object.assign(changed, refiling);
}

/**
 * Puts an order's sold units back on sale.
 * @param {Shop} tx
 * @param {StoredOrder} order Locked by this transaction.
 * @param {{ variantId: string, qty: number }[]} units
 * @param {string} [staffId]
 */
export async function restock(tx, order, units, staffId) {
  const returned = units.filter(({ qty }) => qty > 0);
  await addToLines(tx, order, 'restockedQty', returned);
  const moves = returned.map(({ variantId, qty }) => ({ variantId, stockChange: qty }));
  await moveStock(tx, moves, { reason: 'returned', orderId: order.id, staffId });
}

/**
 * @param {Shop} tx
 * @param {StoredOrder} order Locked by this transaction.
 * @param {'refundedQty' | 'restockedQty'} count
 * @param {{ variantId: string, qty: number }[]} units
 */
export async function addToLines(tx, order, count, units) {
  for (const { variantId, qty } of units) {
    await tx.db
      .updateTable('orderLines')
      .set(count, (line) => line(count, '+', qty))
      .where('orderId', '=', order.id)
      .where('variantId', '=', variantId)
      .execute();
  }
}
