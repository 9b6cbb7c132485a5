/** @import { EmailCodeRow } from '../../adapters/database/tables/accounts.js' */
/** @import { Shop } from '../../shop.js' */
import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { newId } from '../../adapters/database/database.js';
import { pruneUpTo } from '../../adapters/database/pruning.js';
import { spendAttempt } from '../../http/rateLimits.js';
import { enqueue } from '../../jobs/queue.js';
import { brokenRule } from '../../refusals.js';
import { CODE_LENGTH } from '../../rules/account.js';
import { DAY_SECONDS, timestamp, transact } from '../../shop.js';
import { deliverMail, paragraphs, requireMail, webLink } from '../notices/mail.js';
import { matches } from './passwords.js';

/** @typedef {EmailCodeRow['purpose']} Purpose */

const MAX_GUESSES = 5;
const CODES_FOR_AN_ADDRESS = { max: 5, seconds: 3600 };

/** @type {Record<Purpose, { seconds: number, subject: string, text: string, path?: string }>} */
const PURPOSES = {
  reset: {
    seconds: 1800,
    subject: 'Reset your password',
    text: "Enter it within 30 minutes to set a new password. If you didn't ask for it, ignore this email: your password stays as it is.",
  },
  email: {
    seconds: 1800,
    subject: 'Confirm your new email',
    text: "Enter it within 30 minutes to move your account to this address. If you didn't ask for it, ignore this email.",
  },
  staff: {
    seconds: 3 * DAY_SECONDS,
    subject: "You're invited to join the staff",
    text: 'Within 3 days, open the Account tab, choose "Create an account" and then "I have a staff code".',
    path: '/sign-in?mode=join-staff',
  },
};

/**
 * The code is made here, as it is mailed, so no job row ever holds it.
 * @type {import('../../jobs/queue.js').Job<{ id: string }>}
 */
export const codeJob = {
  kind: 'code mail',
  concurrency: 2,
  async run(shop, { id }) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const asked = await shop.db
      .updateTable('emailCodes')
      .set({ codeHash: await hash(code) })
      .where('id', '=', id)
      .where('userId', 'is not', null)
      .where('expiresAt', '>', timestamp(shop))
      .returning(['purpose', 'email'])
      .executeTakeFirst();
    if (!asked) return;
    const { subject, text, path } = PURPOSES[asked.purpose];
    await deliverMail(shop, {
      to: asked.email,
      subject,
      text: paragraphs(`Your code is ${code}.`, text, path && webLink(shop, path)),
    }).catch((error) => {
      // A mail server's refusal, which staff see, may quote the message.
      throw Object.assign(error, { message: error.message.replaceAll(code, '[code]') });
    });
  },
};

/**
 * Mails a code, which replaces any earlier one. Without a `userId` it does all the same work and
 * mails nothing, so the caller learns nothing of who has an account.
 * @param {Shop} shop
 * @param {Pick<EmailCodeRow, 'purpose' | 'email' | 'userId'>} asked
 * @param {(tx: Shop) => Promise<unknown>} [alongside] More work for the same transaction.
 */
export async function sendCode(shop, { purpose, email, userId }, alongside) {
  await requireMail(shop);
  await spendAttempt(shop, `${purpose} code ${email}`, CODES_FOR_AN_ADDRESS);
  const expiresAt = timestamp(shop, PURPOSES[purpose].seconds);
  const fresh = { id: newId(), userId, codeHash: null, guesses: 0, expiresAt };
  await transact(shop, async (tx) => {
    await tx.db
      .insertInto('emailCodes')
      .values({ ...fresh, purpose, email })
      .onConflict((clash) => clash.columns(['purpose', 'email']).doUpdateSet(fresh))
      .execute();
    await enqueue(tx, codeJob, { id: fresh.id });
    await alongside?.(tx);
  });
  return {};
}

/**
 * Counts a guess, and if it is right, uses the code up in the same transaction as `work`.
 * @template T
 * @param {Shop} shop
 * @param {{ purpose: Purpose, email: string, code: string }} guess
 * @param {(tx: Shop, userId: string) => Promise<T>} work
 */
export async function redeemCode(shop, { purpose, email, code }, work) {
  const sent = await shop.db
    .updateTable('emailCodes')
    .set((row) => ({ guesses: row('guesses', '+', 1) }))
    .where('purpose', '=', purpose)
    .where('email', '=', email)
    .where('guesses', '<', MAX_GUESSES)
    .where('expiresAt', '>', timestamp(shop))
    .returning(['id', 'userId', 'codeHash'])
    .executeTakeFirst();
  if (!(await matches(sent?.codeHash, code.trim())) || !sent?.userId) throw wrongCode();
  const { id, userId } = sent;

  return transact(shop, async (tx) => {
    // The account first, which is the order in which every other change to it takes locks.
    await tx.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const unused = tx.db.deleteFrom('emailCodes').where('id', '=', id).returning('id');
    await unused.executeTakeFirstOrThrow(wrongCode);
    return work(tx, userId);
  });
}

export const wrongCode = () =>
  brokenRule(
    'wrong_code',
    'That code is wrong or has expired. Check it, or get a new one.',
    'code',
  );

/** @param {Shop} shop */
export const pruneCodes = (shop) =>
  pruneUpTo(shop.db, { table: 'emailCodes', column: 'expiresAt' }, timestamp(shop));
