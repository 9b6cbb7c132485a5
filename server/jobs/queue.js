/** @import { Shop } from '../shop.js' */
import { newId } from '../adapters/database/database.js';
import { timestamp } from '../shop.js';

/**
 * Work that follows a commit. It may run twice, and is tried again when it throws.
 * @template Payload
 * @typedef {object} Job
 * @property {string} kind Stored with each row, so it never changes once released.
 * @property {(shop: Shop, payload: Payload) => Promise<unknown>} run
 * @property {number} [maxAttempts] After these it waits for staff. `Infinity` never gives up.
 * @property {number} [concurrency]
 */

/**
 * Work that every process repeats on a timer, such as pruning.
 * @typedef {{ everySeconds: number, run: (shop: Shop) => Promise<unknown> }} Chore
 */

/**
 * Call it in the transaction whose commit the work must follow.
 * @template {object} Payload
 * @param {Shop} shop
 * @param {Job<Payload>} job
 * @param {Payload} payload
 * @param {{ afterSeconds?: number, id?: string }} [options] An `id` already queued adds nothing.
 */
export async function enqueue(shop, { kind }, payload, { afterSeconds = 0, id = newId() } = {}) {
  await shop.db
    .insertInto('jobs')
    .values({ id, kind, payload, runAt: timestamp(shop, afterSeconds), createdAt: timestamp(shop) })
    .onConflict((clash) => clash.doNothing())
    .execute();
  if (afterSeconds === 0) shop.afterCommit(() => shop.events.emit('jobQueued'));
}
