/** @import { Shop } from '../shop.js' */
import { hash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import { sql } from 'kysely';
import { pruneUpTo } from '../adapters/database/pruning.js';
import { Refusal } from '../refusals.js';
import { timestamp } from '../shop.js';

/** @typedef {{ max: number, seconds: number }} RateLimit */

/** Keys name email and network addresses, which need not be stored. */
const hashKey = (/** @type {string} */ key) => hash('sha256', key, 'base64url');

/**
 * Whom a guest's attempts count against. One IPv6 subscriber has a whole /64 to send from.
 * @param {{ ip: string }} request
 */
export function networkOf({ ip }) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head, tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

/**
 * Counts one attempt under `key`, and refuses it past the limit. The count is in the database,
 * so every process shares it. Call it outside a transaction, which a refusal would roll back.
 * @param {Shop} shop
 * @param {string} key
 * @param {RateLimit} limit
 */
export async function spendAttempt(shop, key, { max, seconds }) {
  if (shop.settings.RATE_LIMITS === 'off') return;
  const windowEnd = timestamp(shop, seconds);
  const isOver = sql`"rateLimits"."resetsAt" <= ${timestamp(shop)}`;
  const { attempts, resetsAt } = await shop.db
    .insertInto('rateLimits')
    .values({ key: hashKey(key), attempts: 1, resetsAt: windowEnd })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        attempts: sql`case when ${isOver} then 1 else "rateLimits".attempts + 1 end`,
        resetsAt: sql`case when ${isOver} then ${windowEnd} else "rateLimits"."resetsAt" end`,
      }),
    )
    .returning(['attempts', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (attempts <= max) return;
  const minutes = Math.ceil((Date.parse(resetsAt) - shop.now().getTime()) / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  throw new Refusal(429, 'rate_limited', `Too many tries. Please try again in ${wait}.`);
}

/** @param {Shop} shop */
export const pruneRateLimits = (shop) =>
  pruneUpTo(shop.db, { table: 'rateLimits', key: 'key', column: 'resetsAt' }, timestamp(shop));

/**
 * Clears the count under `key`, for limits that count only failures.
 * @param {Shop} shop
 * @param {string} key
 */
export async function forgetAttempts(shop, key) {
  if (shop.settings.RATE_LIMITS === 'off') return;
  await shop.db.deleteFrom('rateLimits').where('key', '=', hashKey(key)).execute();
}
