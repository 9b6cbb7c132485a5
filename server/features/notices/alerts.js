/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { MAX_PAGE_SIZE } from '../../rules/limits.js';
import { timestamp } from '../../shop.js';

/**
 * Puts a problem on the staff dashboard until it is dismissed. One with the same `key` stands once.
 * @param {Shop} shop
 * @param {{ key: string, text: string, link?: string }} alert
 */
export async function alertStaff(shop, alert) {
  await shop.db
    .insertInto('alerts')
    .values({ ...alert, id: newId(), createdAt: timestamp(shop) })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** For a problem that has gone away. @type {(shop: Shop, key: string) => Promise<unknown>} */
export const withdrawAlert = (shop, key) =>
  shop.db.deleteFrom('alerts').where('key', '=', key).execute();

/**
 * Newest first. Older ones come into view as these are dismissed.
 * @param {Shop} shop
 * @returns {Promise<import('../../rules/shapes/account.js').Alert[]>}
 */
export const openAlerts = (shop) =>
  shop.db
    .selectFrom('alerts')
    .select(['id', 'text', 'link', 'createdAt'])
    .orderBy('id', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();

/**
 * Two staff may dismiss the same alert, so one that is gone is no error.
 * @param {Shop} shop
 * @param {string} id
 */
export async function dismissAlert(shop, id) {
  await shop.db.deleteFrom('alerts').where('id', '=', id).execute();
  return {};
}
