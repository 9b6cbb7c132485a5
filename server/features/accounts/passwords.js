/** @import { Shop } from '../../shop.js' */
import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { forgetAttempts, spendAttempt } from '../../http/rateLimits.js';
import { brokenRule } from '../../refusals.js';

/** One guesser at an account runs out of tries well before they could use up everyone's. */
const FROM_ONE_SOURCE = { max: 10, seconds: 900 };
const FROM_ALL_NETWORKS = { max: 30, seconds: 900 };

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
 * The counts that a guess at an account's password adds to, in order, so that one which its own
 * source refuses costs the others nothing. A new password starts them all again.
 * @param {string} email
 * @param {string | undefined} passwordHash
 * @param {string | undefined} network
 */
function countsFor(email, passwordHash, network) {
  const key = `password ${email} ${passwordHash}`;
  if (!network) return [{ key: `${key} signed in`, limit: FROM_ONE_SOURCE }];
  return [
    { key: `${key} from ${network}`, limit: FROM_ONE_SOURCE },
    { key, limit: FROM_ALL_NETWORKS },
  ];
}

/**
 * The account with this email and password, or a refusal under `field`.
 * @param {Shop} shop
 * @param {{ email: string, password: string, network?: string }} guess
 *   The email is folded. `network` is left out for a caller who is signed in to the account.
 * @param {{ field?: string, message?: string }} [refusal]
 */
export async function checkPassword(shop, { email, password, network }, refusal = {}) {
  const { field = 'password', message = "That isn't your password." } = refusal;
  const user = await shop.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const counts = countsFor(email, user?.passwordHash, network);
  for (const { key, limit } of counts) await spendAttempt(shop, key, limit);
  const wrongPassword = () => brokenRule('wrong_password', message, field);
  if (!(await matches(user?.passwordHash, password)) || !user) throw wrongPassword();
  await Promise.all(counts.map(({ key }) => forgetAttempts(shop, key)));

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
