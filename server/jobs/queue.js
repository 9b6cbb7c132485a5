/** @import { Shop } from '../shop.js' */
import { newId } from '../adapters/database/database.js';
import { prepared } from '../adapters/database/prepared.js';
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

const insertJob = prepared(
  /** @param {string} id @param {string} kind @param {object} payload @param {string} runAt @param {string} createdAt */
  (db, id, kind, payload, runAt, createdAt) =>
    db
      .insertInto('jobs')
      .values({ id, kind, payload, runAt, createdAt })
      .onConflict((clash) => clash.doNothing()),
);

/** Takes a job that is done off the queue. */
export const dequeue = prepared((db, /** @type {string} */ id) =>
  db.deleteFrom('jobs').where('id', '=', id),
);

/**
 * Call it in the transaction whose commit the work must follow.
 * @template {object} Payload
 * @param {Shop} shop
 * @param {Job<Payload>} job
 * @param {Payload} payload
 * @param {{ afterSeconds?: number, id?: string }} [options] An `id` already queued adds nothing.
 */
export async function enqueue(shop, { kind }, payload, { afterSeconds = 0, id = newId() } = {}) {
  await insertJob(shop.db, id, kind, payload, timestamp(shop, afterSeconds), timestamp(shop));
  if (afterSeconds === 0) shop.afterCommit(() => shop.events.emit('jobQueued'));
}
