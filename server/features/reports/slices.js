/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToOthers } from 'node:timers/promises';

/** A few milliseconds of work for SQLite, which runs on the thread that serves shoppers. */
const ORDERS_A_SLICE = 2000;

/** @typedef {[start: string, end: string]} Period The start counts, and the end does not. */

/**
 * Money that reached a cancelled order went back, and was never a sale.
 * @type {(shop: Shop, period: Period) => ReturnType<typeof paidIn>}
 */
const salesIn = (shop, period) =>
  paidIn(shop, period).where('orders.voided', '=', false).where('orders.status', '!=', 'cancelled');

/** @param {Shop} shop @param {Period} period */
const paidIn = (shop, [start, end]) =>
  shop.db.selectFrom('orders').where('orders.paidAt', '>=', start).where('orders.paidAt', '<', end);

/**
 * The orders that count as sales in a period, as a run of short queries with pauses between.
 * @param {Shop} shop
 * @param {Period} period
 */
export async function* salesInSlices(shop, [start, end]) {
  while (start < end) {
    // The next slice starts strictly later, however many orders were paid in one millisecond.
    const next = await paidIn(shop, [new Date(Date.parse(start) + 1).toISOString(), end])
      .select('paidAt')
      .orderBy('paidAt')
      .limit(1)
      .offset(ORDERS_A_SLICE)
      .executeTakeFirst();
    const sliceEnd = next?.paidAt ?? end;
    yield salesIn(shop, [start, sliceEnd]);
    start = sliceEnd;
    await yieldToOthers();
  }
}
