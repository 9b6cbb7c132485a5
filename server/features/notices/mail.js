/** @import { Mail } from '../../adapters/mail.js' */
/** @import { Job } from '../../jobs/queue.js' */
/** @import { Shop } from '../../shop.js' */
import { connectSmtp } from '../../adapters/mail.js';
import { enqueue } from '../../jobs/queue.js';
import { conflict } from '../../refusals.js';
import { putInOutbox } from '../../sandbox/outbox.js';
import { isSandbox } from '../../settings.js';
import { perShop } from '../../shop.js';
import { readStoreSettings } from '../store/storeSettings.js';
import { alertStaff } from './alerts.js';

const smtpOf = perShop(({ settings }) =>
  connectSmtp(String(settings.SMTP_URL), String(settings.MAIL_FROM)),
);

const canMail = (/** @type {Shop} */ { settings }) => settings.SMTP_URL || isSandbox(settings);

/**
 * Names the account and not its address, so nothing goes to one that has since been deleted.
 * `to` is for a warning, which must reach a former address.
 * @type {Job<Omit<Mail, 'to'> & { userId: string, to?: string }>}
 */
export const mailJob = {
  kind: 'mail',
  concurrency: 4,
  async run(shop, { userId, ...mail }) {
    const user = await shop.db
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (user) await deliverMail(shop, { to: user.email, ...mail });
  },
};

/**
 * Mails accounts once the transaction commits, if the store has any way to.
 * @param {Shop} tx
 * @param {{ id: string, email: string }[]} users
 * @param {Omit<Mail, 'to'>} mail
 */
export async function queueMail(tx, users, mail) {
  if (tx.settings.SMTP_URL) {
    for (const { id } of users) await enqueue(tx, mailJob, { ...mail, userId: id });
  } else if (isSandbox(tx.settings)) {
    await putInOutbox(
      tx,
      users.map(({ email }) => ({ ...mail, channel: 'mail', recipient: email })),
    );
  }
}

/**
 * Warns of a change to an account, at the address that it had before the change.
 * @param {Shop} tx
 * @param {{ id: string, email: string }} user
 * @param {Omit<Mail, 'to'>} mail
 */
export async function queueWarning(tx, { id, email }, mail) {
  if (canMail(tx)) await enqueue(tx, mailJob, { ...mail, userId: id, to: email });
}

/**
 * Sends at once, so it is for jobs alone.
 * @param {Shop} shop
 * @param {Mail} mail
 */
export async function deliverMail(shop, { to, subject, text }) {
  if (shop.settings.SMTP_URL) {
    const { name, contactEmail } = await readStoreSettings(shop);
    const smtp = await smtpOf(shop);
    await smtp.send({
      to,
      subject,
      text: `${text}\n\n-- \n${name}\n`,
      replyTo: contactEmail || undefined,
    });
  } else if (isSandbox(shop.settings)) {
    await putInOutbox(shop, [{ channel: 'mail', recipient: to, subject, text }]);
  }
}

/**
 * Refuses a step that cannot go on without mail. Call it outside a transaction, which would
 * take the alert back.
 * @param {Shop} shop
 */
export async function requireMail(shop) {
  if (canMail(shop)) return;
  await alertStaff(shop, {
    key: 'mail_off',
    text: 'Someone needed a code by email, but mail is not set up. Set SMTP_URL and MAIL_FROM.',
  });
  throw conflict('mail_off', "This store can't send email yet. We've told the staff.");
}

/**
 * A closing line that leads to a page, when the store knows its own address.
 * @param {Shop} shop
 * @param {string} path
 */
export const webLink = ({ settings: { PUBLIC_URL } }, path) => PUBLIC_URL && PUBLIC_URL + path;

/** @param {(string | undefined)[]} parts */
export const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');
