/** @import { Shop } from '../../shop.js' */
import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { forgetAttempts, spendAttempt } from '../../http/rateLimits.js';
import { brokenRule } from '../../refusals.js';

/** For one account, from all addresses together. A right password starts the count again. */
const WRONG_PASSWORDS = { max: 10, seconds: 900 };

/** @type {Promise<string> | undefined} */
let decoyHash;

/**
 * Takes as long without a hash as with one, so timing does not tell who has an account.
 * @param {string | null | undefined} storedHash
 * @param {string} secret
 */
export async function matches(storedHash, secret) {
  return verify(storedHash ?? (await (decoyHash ??= hash(randomUUID()))), secret);
}

/**
 * The account with this email and password, or a refusal under `field`.
 * @param {Shop} shop
 * @param {{ email: string, password: string }} credentials The email is folded.
 * @param {{ field?: string, message?: string }} [refusal]
 */
export async function checkPassword(shop, { email, password }, refusal = {}) {
  const { field = 'password', message = "That isn't your password." } = refusal;
  await spendAttempt(shop, `password ${email}`, WRONG_PASSWORDS);
  const user = await shop.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const wrongPassword = () => brokenRule('wrong_password', message, field);
  if (!(await matches(user?.passwordHash, password)) || !user) throw wrongPassword();
  await forgiveWrongPasswords(shop, email);

  return {
    id: user.id,
    /** Locks the account's row, and refuses if its password was changed during the slow check. */
    async hold(/** @type {Shop} */ tx) {
      await tx.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .forUpdate()
        .executeTakeFirstOrThrow(wrongPassword);
    },
  };
}

/** @type {(shop: Shop, email: string) => Promise<unknown>} */
export const forgiveWrongPasswords = (shop, email) => forgetAttempts(shop, `password ${email}`);
