/** @import { Shop } from '../../shop.js' */
import { foldedTextOf, foldedTitleOf } from '../search/foldedText.js';

const ROWS_AT_ONCE = 2000;
const MAX_NAMED = 100;

/**
 * The products and orders that staff's searches would not find by their present words.
 * @param {Shop} shop
 */
export async function staleSearchText({ db }) {
  const products = await rowsWhere(
    db.selectFrom('products').select(['id', 'title', 'foldedTitle']),
    (product) => product.foldedTitle !== foldedTitleOf(product),
  );
  const orders = await rowsWhere(
    db.selectFrom('orders').select(['id', 'number', 'addressSnapshot', 'tracking', 'foldedText']),
    (order) => order.foldedText !== foldedTextOf(order),
  );
  return [
    ...products.map(({ title, id }) => `${title} (${id})`),
    ...orders.map(({ number }) => `Order ${number}`),
  ].map((name) => `${name} is filed for staff's searches under words that it no longer has.`);
}

/**
 * @template {{ id: string }} Row
 * @param {import('kysely').SelectQueryBuilder<import('../../adapters/database/tables/tables.js').Tables, 'products' | 'orders', Row>} query
 * @param {(row: Row) => boolean} isStale
 */
async function rowsWhere(query, isStale) {
  const found = [];
  for (let afterId = ''; found.length < MAX_NAMED;) {
    const rows = await query.where('id', '>', afterId).orderBy('id').limit(ROWS_AT_ONCE).execute();
    if (rows.length === 0) break;
    found.push(...rows.filter(isStale));
    afterId = rows[rows.length - 1].id;
  }
  return found.slice(0, MAX_NAMED);
}
