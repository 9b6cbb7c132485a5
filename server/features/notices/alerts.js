import { newId } from '../../adapters/database/database.js';
import { timestamp } from '../../shop.js';

/**
 * Puts a problem on the staff dashboard until it is dismissed. One with the same `key` stands once.
 * @param {import('../../shop.js').Shop} shop
 * @param {{ key: string, text: string, link?: string }} alert
 */
export async function alertStaff(shop, alert) {
  await shop.db
    .insertInto('alerts')
    .values({ ...alert, id: newId(), createdAt: timestamp(shop) })
    .onConflict((clash) => clash.doNothing())
    .execute();
}
