/** @import { BoardCounts, BoardFilters, BoardTab } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { countOf, pageOf } from '../../adapters/database/paging.js';
import { awaitsShipping, BOARD_TABS, tabOf } from '../../rules/fulfilment.js';
import { sumOf } from '../../rules/refunds.js';
import { OrderStatus, PaymentStatus } from '../../rules/shapes/order.js';
import { DAY_SECONDS, timestamp } from '../../shop.js';
import { findOrderIds } from './findOrders.js';

/** @type {OrderStatus[]} */
const STATUSES = OrderStatus.enum;
/** @type {PaymentStatus[]} */
const PAYMENT_STATUSES = PaymentStatus.enum;

/** Every pair of statuses with its tab, from which the rule's SQL is built. */
const STANDINGS = STATUSES.flatMap((status) =>
  PAYMENT_STATUSES.map((paymentStatus) => ({
    status,
    paymentStatus,
    tab: tabOf({ status, paymentStatus, voided: false }),
  })),
);

/**
 * The orders in some tabs of the board.
 * @param {Shop} shop
 * @param {BoardTab[]} tabs
 */
export function ordersIn(shop, tabs) {
  const orders = shop.db.selectFrom('orders');
  if (tabs.includes('all')) return orders;
  const standings = STANDINGS.filter(({ tab }) => tab && tabs.includes(tab));
  const inStatus = orders
    .where('status', 'in', [...new Set(standings.map(({ status }) => status))])
    .where('voided', '=', false);
  if (!standings.some(awaitsShipping)) return inStatus;
  const paymentStatuses = new Set(standings.map(({ paymentStatus }) => paymentStatus));
  return inStatus.where('paymentStatus', 'in', [...paymentStatuses]);
}

/** @param {Shop} shop */
export async function countByTab(shop) {
  const counts = /** @type {BoardCounts} */ ({});
  for (const tab of BOARD_TABS) {
    if (tab !== 'delivered') counts[tab] = await countOf(ordersIn(shop, [tab]));
  }
  // Nearly every order ends as delivered, so the rest are quicker to count.
  const voided = ordersIn(shop, ['all']).where('status', 'in', STATUSES).where('voided', '=', true);
  const { all, ...others } = counts;
  const elsewhere = sumOf(Object.values(others), (count) => count) + (await countOf(voided));
  return { ...counts, delivered: Math.max(0, all - elsewhere) };
}

/**
 * One page of the board. Orders that wait to be packed come oldest first, the rest newest first.
 * @param {Shop} shop
 * @param {BoardFilters & { limit?: number, cursor?: string }} asked
 */
export async function listBoard(shop, { tab = 'all', query, days, groundOnly, ...page }) {
  let orders = ordersIn(shop, [tab]).select('orders.id');
  if (query?.trim()) {
    const ids = await findOrderIds(shop, query);
    if (ids.length === 0) return { items: [], total: 0, nextCursor: null };
    orders = orders.where('id', 'in', ids);
  }
  if (days) {
    const since = timestamp(shop, -days * DAY_SECONDS);
    const recent = shop.db.selectFrom('orders').select('id').where('createdAt', '>=', since);
    orders = orders.where('id', 'in', recent);
  }
  const oldestFirst = ['paid', 'fulfilling', 'on_hold'].includes(tab);
  if (groundOnly) {
    const marked = shop.db
      .selectFrom('orderLines')
      .select('orderId')
      .where(sql.ref('groundOnly').$castTo());
    // SQLite reads the whole list of an `in`, which pays only where the orders outnumber it.
    orders = ['all', 'delivered'].includes(tab)
      ? orders.where('id', 'in', marked)
      : orders.where(({ exists }) =>
          exists(marked.where('orderId', '=', sql.ref('orders.id').$castTo())),
        );
  }
  const found = await pageOf(orders, page, { oldestFirst });
  const ids = found.items.map(({ id }) => id);
  return { ...found, items: await summarize(shop, ids, oldestFirst) };
}

/**
 * @param {Shop} shop
 * @param {string[]} ids
 * @param {boolean} oldestFirst
 */
async function summarize(shop, ids, oldestFirst) {
  if (ids.length === 0) return [];
  const rows = await shop.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .selectAll('orders')
    .select([
      sql`sum(qty)`.as('units'),
      sql`count(*) filter (where "groundOnly")`.as('groundLines'),
    ])
    .where('orders.id', 'in', ids)
    .groupBy('orders.id')
    .orderBy('orders.id', oldestFirst ? 'asc' : 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    units: Number(row.units),
    groundOnly: Number(row.groundLines) > 0,
  }));
}
