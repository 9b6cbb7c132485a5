/** @import { SqlBool } from 'kysely' */
/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { sql } from 'kysely';

const MAX_MATCHES = 500;
const MAX_WORDS = 8;

/** @type {(text: import('kysely').Expression<unknown>, word: string) => import('kysely').RawBuilder<SqlBool>} */
const contains = (text, word) =>
  sql`${text} like lower(${`%${word.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;

/**
 * The order with that number, or else the newest whose number, recipient or tracking number
 * holds every word, or whose account's email address holds the text.
 * @param {Shop} shop
 * @param {string} query
 */
export async function findOrderIds(shop, query) {
  const text = query.trim().replace(/^#(?=.)/, '');
  const orders = shop.db.selectFrom('orders').select('id').limit(MAX_MATCHES);
  const numbered = await orders.where('number', '=', text.toUpperCase()).executeTakeFirst();
  if (numbered) return [numbered.id];

  const words = text.split(/\s+/).slice(0, MAX_WORDS);
  const found = text.includes('@')
    ? []
    : await orders
        .where((where) => where.and(words.map((word) => contains(sql.ref('searchText'), word))))
        // The order of the index that holds the text.
        .orderBy('createdAt', 'desc')
        .execute();
  if (words.length === 1) {
    await yieldToOthers();
    const accounts = shop.db
      .selectFrom('users')
      .select('id')
      .where(contains(sql.ref('email'), text.toLowerCase()))
      .limit(MAX_MATCHES);
    found.push(...(await orders.where('userId', 'in', accounts).orderBy('id', 'desc').execute()));
  }
  return found.map(({ id }) => id);
}
