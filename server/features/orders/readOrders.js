/** @import { OrderRow } from '../../adapters/database/tables/orders.js' */
/** @import { OrderLine } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { pageOf } from '../../adapters/database/paging.js';
import { prepared } from '../../adapters/database/prepared.js';
import { notFound } from '../../refusals.js';

/** @typedef {OrderRow & { lines: (OrderLine & { restockedQty: number })[] }} StoredOrder */

const selectLines = prepared((db, /** @type {string[]} */ ...orderIds) =>
  db.selectFrom('orderLines').selectAll().where('orderId', 'in', orderIds).orderBy('position'),
);

/**
 * @template {{ id: string }} Row
 * @param {Shop} shop
 * @param {Row[]} rows
 * @returns {Promise<(Row & Pick<StoredOrder, 'lines'>)[]>}
 */
export async function withLines(shop, rows) {
  if (rows.length === 0) return [];
  /** @type {Map<string, Row & Pick<StoredOrder, 'lines'>>} */
  const orders = new Map(rows.map((row) => [row.id, { lines: [], ...row }]));
  const { rows: lines } = await selectLines(shop.db, ...orders.keys());
  for (const line of lines) orders.get(line.orderId)?.lines.push(line);
  return [...orders.values()];
}

/** @type {(shop: Shop, result: { rows: OrderRow[] }) => Promise<StoredOrder>} */
async function found(shop, { rows: [row] }) {
  if (!row) throw notFound('order');
  const [order] = await withLines(shop, [row]);
  return order;
}

/** @param {Shop['db']} db @param {string} id */
const orderById = (db, id) => db.selectFrom('orders').selectAll().where('id', '=', id);
const selectOrder = prepared(orderById);
const selectOwnOrder = prepared((db, /** @type {string} */ id, /** @type {string} */ userId) =>
  orderById(db, id).where('userId', '=', userId),
);
const selectAndLockOrder = prepared((db, /** @type {string} */ id) =>
  orderById(db, id).forNoKeyUpdate(),
);

/** @type {(shop: Shop, id: string) => Promise<StoredOrder>} */
export const readOrder = async (shop, id) => found(shop, await selectOrder(shop.db, id));

/** @type {(shop: Shop, userId: string, id: string) => Promise<StoredOrder>} */
export const readOwnOrder = async (shop, userId, id) =>
  found(shop, await selectOwnOrder(shop.db, id, userId));

/**
 * Reads an order, and keeps others from changing it, its lines or its refunds until the commit.
 * @type {(tx: Shop, id: string) => Promise<StoredOrder>}
 */
export const lockOrder = async (tx, id) => found(tx, await selectAndLockOrder(tx.db, id));

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {{ limit?: number, cursor?: string }} paging
 */
export async function listOrders(shop, userId, paging) {
  const own = shop.db.selectFrom('orders').selectAll().where('userId', '=', userId);
  const page = await pageOf(own, paging);
  return { ...page, items: await withLines(shop, page.items) };
}
