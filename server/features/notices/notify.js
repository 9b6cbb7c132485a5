/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { newId } from '../../adapters/database/database.js';
import { prepared } from '../../adapters/database/prepared.js';
import { putInOutbox } from '../../sandbox/outbox.js';
import { isSandbox } from '../../settings.js';
import { paragraphs, queueMail, webLink } from './mail.js';
import { addNotices } from './notices.js';
import { noticePushJob, queuePush } from './push.js';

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
export async function notifyShopper(tx, userId, news) {
  if (userId) await tell(tx, (await selectShopper(tx.db, userId)).rows, news);
}

/**
 * Tells the staff who want to hear of new orders, or of new messages.
 * @param {Shop} tx
 * @param {News} news
 */
export async function notifyStaff(tx, news) {
  const selectStaff = news.kind === 'new_order' ? staffWhoHearOfOrders : staffWhoHearOfMessages;
  await tell(tx, (await selectStaff(tx.db)).rows, news);
}

/** The lock keeps an account from being deleted before its notice is written. @param {Shop['db']} db */
const listeners = (db) =>
  db
    .selectFrom('users')
    .select(({ exists, selectFrom }) => [
      'id',
      'email',
      exists(selectFrom('pushTokens').select('token').whereRef('userId', '=', 'users.id')).as(
        'hasPhone',
      ),
    ])
    .forKeyShare();

const selectShopper = prepared((db, /** @type {string} */ id) =>
  listeners(db).where('id', '=', id),
);

/** @param {'hearsOfOrders' | 'hearsOfMessages'} wish */
const staffWho = (wish) =>
  prepared((db) => listeners(db).where('isStaff', '=', sql.lit(true)).where(wish, '=', true));
const staffWhoHearOfOrders = staffWho('hearsOfOrders');
const staffWhoHearOfMessages = staffWho('hearsOfMessages');

/**
 * @param {Shop} tx
 * @param {{ id: string, email: string, hasPhone: unknown }[]} users
 * @param {News} news
 */
async function tell(tx, users, { kind, title, text, link, details }) {
  if (users.length === 0) return;
  await addNotices(tx, idsOf(users), { kind, text, link });
  await queueMail(tx, users, {
    subject: title,
    text: paragraphs(text, details, webLink(tx, link)),
  });

  const withPhones = users.filter(({ hasPhone }) => hasPhone);
  if (withPhones.length === 0) return;
  if (tx.settings.FIREBASE_CREDENTIALS) {
    await queuePush(tx, noticePushJob, idsOf(withPhones), { id: newId(), title, text, link });
  } else if (isSandbox(tx.settings)) {
    await putInOutbox(
      tx,
      withPhones.map(({ email }) => ({ channel: 'push', recipient: email, subject: title, text })),
    );
  }
}

const idsOf = (/** @type {{ id: string }[]} */ users) => users.map(({ id }) => id);
