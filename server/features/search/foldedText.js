/**
 * Staff search the database, not the shoppers' index. A product and an order each keep the text
 * that finds them folded as shoppers' words are, so that case, accents and apostrophes do not count.
 * @import { RawBuilder, SqlBool } from 'kysely'
 * @import { Order } from '../../rules/shapes/order.js'
 */
import { sql } from 'kysely';
import { fold } from './text/words.js';

const MAX_WORDS = 8;

/** @param {{ title: string }} product */
export const foldedTitleOf = ({ title }) => fold(title);

/** @param {Pick<Order, 'number' | 'addressSnapshot'> & { tracking?: string | null }} order */
export const foldedTextOf = ({ number, addressSnapshot, tracking }) =>
  fold(`${number} ${addressSnapshot.name} ${tracking ?? ''}`);

/** @type {(column: string, text: string) => RawBuilder<SqlBool>} */
export function holds(column, text) {
  // Phones type curly quotes where the store may have straight ones, so one matches any character.
  const pattern = text.replace(/[!%_]/g, '!$&').replace(/["“”]/g, '_');
  return sql`${sql.ref(column)} like ${`%${pattern}%`} escape '!'`;
}

/** @type {(column: 'foldedTitle' | 'foldedText', typed: string) => RawBuilder<SqlBool>} */
export function holdsEveryWord(column, typed) {
  const words = fold(typed).split(/\s+/).slice(0, MAX_WORDS);
  const tests = words.map((word) => holds(column, word));
  return sql`(${sql.join(tests, sql` and `)})`;
}
