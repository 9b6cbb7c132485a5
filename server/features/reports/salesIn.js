import { IS_SALE } from '../orders/sales.js';

/** @typedef {string | import('kysely').Expression<string>} Time */

/**
 * The orders that were sold from the start of a period until just before its end.
 * @param {import('../../shop.js').Shop['db']} db
 * @param {[start: Time, end: Time]} period
 */
export const salesIn = (db, [start, end]) =>
  db.selectFrom('orders').where('paidAt', '>=', start).where('paidAt', '<', end).where(IS_SALE);
