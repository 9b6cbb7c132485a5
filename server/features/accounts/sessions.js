/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { hash, randomBytes } from 'node:crypto';
import { prepared } from '../../adapters/database/prepared.js';
import { pruneUpTo } from '../../adapters/database/pruning.js';
import { signedOut } from '../../refusals.js';
import { DAY_SECONDS, timestamp, transact } from '../../shop.js';

const SESSION_SECONDS = 180 * DAY_SECONDS;

const USER_COLUMNS = /** @type {const} */ ([
  'id',
  'email',
  'displayName',
  'isStaff',
  'promoOptIn',
  'createdAt',
]);

/** A token is 256 random bits, so a fast hash protects it as well as a slow one would. */
const hashToken = (/** @type {string} */ token) => hash('sha256', token, 'base64url');

const selectUser = prepared((db, /** @type {string} */ tokenHash, /** @type {string} */ now) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now),
);

/**
 * Runs for every request that carries a token, so it is one query on two primary keys.
 * @param {Shop} shop
 * @param {string} token
 * @returns {Promise<User | null>}
 */
export async function userOfToken(shop, token) {
  const { rows } = await selectUser(shop.db, hashToken(token), timestamp(shop));
  return rows[0] ?? null;
}

/**
 * @param {Shop} shop
 * @param {string} userId
 * @returns {Promise<import('../../rules/shapes/account.js').Account>}
 */
export async function readAccount({ db }, userId) {
  const user = await db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'hearsOfOrders', 'hearsOfMessages'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) throw signedOut();
  const phones = db.selectFrom('pushTokens').select('token').where('userId', '=', userId);
  const pushTokens = (await phones.execute()).map(({ token }) => token);
  return { ...user, authId: user.id, pushTokens };
}

/**
 * The token is stored only as its hash.
 * @param {Shop} tx
 * @param {string} userId
 */
export async function startSession(tx, userId) {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: timestamp(tx, SESSION_SECONDS) })
    .execute();
  return { token, user: await readAccount(tx, userId) };
}

/**
 * @param {Shop} shop
 * @param {string} token
 */
export async function endSession(shop, token) {
  await shop.db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
  return {};
}

/**
 * Shuts out whoever else held the account: ends its sessions and voids the codes that it asked for.
 * @param {Shop} tx
 * @param {string} userId
 * @param {string} [keptToken]
 */
export async function endOtherAccess(tx, userId, keptToken = '') {
  await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', hashToken(keptToken))
    .execute();
  await tx.db.deleteFrom('emailCodes').where('userId', '=', userId).execute();
}

/**
 * A session is on one phone and a phone has one account, so this replaces the session's last
 * push token, and takes the new one from any other account.
 * @param {Shop} shop
 * @param {string} sessionToken
 * @param {string} token
 */
export function attachPushToken(shop, sessionToken, token) {
  const sessionHash = hashToken(sessionToken);
  return transact(shop, async (tx) => {
    const session = await tx.db
      .selectFrom('sessions')
      .select('userId')
      .where('tokenHash', '=', sessionHash)
      .forUpdate()
      .executeTakeFirst();
    if (!session) throw signedOut();
    const holder = { userId: session.userId, sessionHash, lastSeenAt: timestamp(tx) };
    await tx.db.deleteFrom('pushTokens').where('sessionHash', '=', sessionHash).execute();
    await tx.db
      .insertInto('pushTokens')
      .values({ token, ...holder })
      .onConflict((clash) => clash.column('token').doUpdateSet(holder))
      .execute();
    return {};
  });
}

/** @param {Shop} shop */
export const pruneSessions = (shop) =>
  pruneUpTo(shop.db, { table: 'sessions', key: 'tokenHash', column: 'expiresAt' }, timestamp(shop));
