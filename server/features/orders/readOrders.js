/** @import { OrderRow } from '../../adapters/database/tables/orders.js' */
/** @import { OrderLine } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { pageOf } from '../../adapters/database/paging.js';
import { notFound } from '../../refusals.js';

/** @typedef {OrderRow & { lines: (OrderLine & { restockedQty: number })[] }} StoredOrder */

/**
 * @template {{ id: string }} Row
 * @param {Shop} shop
 * @param {Row[]} rows
 * @returns {Promise<(Row & Pick<StoredOrder, 'lines'>)[]>}
 */
export async function withLines(shop, rows) {
  if (rows.length === 0) return [];
  /** @type {Map<string, Row & Pick<StoredOrder, 'lines'>>} */
  const orders = new Map(rows.map((row) => [row.id, { ...row, lines: [] }]));
  const lines = await shop.db
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', 'in', [...orders.keys()])
    .orderBy('position')
    .execute();
  for (const line of lines) orders.get(line.orderId)?.lines.push(line);
  return [...orders.values()];
}

/** @type {(shop: Shop, row: OrderRow | undefined) => Promise<StoredOrder>} */
async function found(shop, row) {
  if (!row) throw notFound('order');
  const [order] = await withLines(shop, [row]);
  return order;
}

/**
 * @param {Shop} shop
 * @param {string} id
 */
const selectOrder = (shop, id) => shop.db.selectFrom('orders').selectAll().where('id', '=', id);

/** @type {(shop: Shop, id: string) => Promise<StoredOrder>} */
export const readOrder = async (shop, id) =>
  found(shop, await selectOrder(shop, id).executeTakeFirst());

/** @type {(shop: Shop, userId: string, id: string) => Promise<StoredOrder>} */
export const readOwnOrder = async (shop, userId, id) =>
  found(shop, await selectOrder(shop, id).where('userId', '=', userId).executeTakeFirst());

/**
 * Reads an order, and keeps others from changing it, its lines or its refunds until the commit.
 * @type {(tx: Shop, id: string) => Promise<StoredOrder>}
 */
export const lockOrder = async (tx, id) =>
  found(tx, await selectOrder(tx, id).forNoKeyUpdate().executeTakeFirst());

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
