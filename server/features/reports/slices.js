/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { sql } from 'kysely';

/** A few milliseconds of work for SQLite, which runs on the thread that serves shoppers. */
const ORDERS_A_SLICE = 2000;

/** @typedef {[start: string, end: string]} Period The start counts, and the end does not. */

/**
 * As the indexes of sales spell it. Money that reached a cancelled order went back, and was never
 * a sale.
 */
const IS_SALE = sql`not voided and status != 'cancelled'`.$castTo();

/** @typedef {string | import('kysely').Expression<string>} Time */

/** @param {Shop['db']} db @param {[start: Time, end: Time]} period */
export const salesIn = (db, [start, end]) =>
  db.selectFrom('orders').where('paidAt', '>=', start).where('paidAt', '<', end).where(IS_SALE);

/**
 * The orders that count as sales in a period, as a run of short queries with pauses between.
 * @param {Shop} shop
 * @param {Period} period
 */
export async function* salesInSlices(shop, [start, end]) {
  while (start < end) {
    // The next slice starts strictly later, however many orders were paid in one millisecond.
    const next = await salesIn(shop.db, [new Date(Date.parse(start) + 1).toISOString(), end])
      .select('paidAt')
      .orderBy('paidAt')
      .limit(1)
      .offset(ORDERS_A_SLICE)
      .executeTakeFirst();
    const sliceEnd = next?.paidAt ?? end;
    yield salesIn(shop.db, [start, sliceEnd]);
    start = sliceEnd;
    await yieldToOthers();
  }
}
