/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { hash, randomBytes } from 'node:crypto';
import { timestamp } from '../../shop.js';

const SESSION_SECONDS = 180 * 24 * 3600;

export const USER_COLUMNS = /** @type {const} */ ([
  'id',
  'email',
  'displayName',
  'isStaff',
  'promoOptIn',
  'createdAt',
]);

/** A token is 256 random bits, so a fast hash protects it as well as a slow one would. */
const hashToken = (/** @type {string} */ token) => hash('sha256', token, 'base64url');

/**
 * @param {Shop} shop
 * @param {string} userId
 * @returns {Promise<string>} The token, which is stored only as its hash.
 */
export async function startSession(shop, userId) {
  const token = randomBytes(32).toString('base64url');
  await shop.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: timestamp(shop, SESSION_SECONDS) })
    .execute();
  return token;
}

/**
 * @param {Shop} shop
 * @param {string} token
 * @returns {Promise<User | null>}
 */
export async function userOfToken(shop, token) {
  const user = await shop.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', timestamp(shop))
    .executeTakeFirst();
  return user ?? null;
}
