/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { timestamp } from '../../shop.js';

/**
 * @typedef {object} News
 * @property {'receipt' | 'shipped' | 'refunded' | 'reply' | 'restock' | 'new_order' | 'new_message'} kind
 * @property {string} title The push's title and the mail's subject.
 * @property {string} text One sentence, shown in the app and the push.
 * @property {string} link A path in the app, such as `/orders/<id>`.
 * @property {string} [details] Plain text that only the mail carries, such as a receipt's lines.
 */

/**
 * Tells a shopper in the app, by push and by mail. Call it in the transaction that makes it true.
 * @param {Shop} tx
 * @param {string | null} userId Null, or a deleted account, tells nobody.
 * @param {News} news
 */
export async function notifyShopper(tx, userId, { kind, text, link }) {
  if (!userId) return;
  await tx.db
    .insertInto('notices')
    .values({ id: newId(), userId, kind, text, link, createdAt: timestamp(tx) })
    .execute();
}

/**
 * Tells the staff who asked to hear of new orders and messages.
 * @param {Shop} tx
 * @param {News} news
 */
export async function notifyStaff(tx, news) {
  const staff = await tx.db.selectFrom('users').select('id').where('isStaff', '=', true).execute();
  for (const { id } of staff) await notifyShopper(tx, id, news);
}
