/** @import { Shop } from '../../shop.js' */
import { sideBySide } from '../../adapters/database/sideBySide.js';
import { holds, holdsEveryWord } from '../search/foldedText.js';

const MAX_MATCHES = 500;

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

  const accounts = shop.db
    .selectFrom('users')
    .select('id')
    .where(holds('email', text.toLowerCase()))
    .limit(MAX_MATCHES);
  const searches = [];
  if (!text.includes('@')) {
    // This is the order of the index that holds the text.
    searches.push(orders.where(holdsEveryWord('foldedText', text)).orderBy('createdAt', 'desc'));
  }
  if (!/\s/.test(text)) searches.push(orders.where('userId', 'in', accounts).orderBy('id', 'desc'));
  const found = await sideBySide(searches, (search) => search.execute());
  return found.flat().map(({ id }) => id);
}
