/** @import { RawBuilder } from 'kysely' */
/** @import { Shop } from '../shop.js' */
/** @import { Job } from './queue.js' */
import { sql } from 'kysely';
import { prepared } from '../adapters/database/prepared.js';
import { timestamp } from '../shop.js';
import { dequeue } from './queue.js';
import { repeat } from './repeat.js';

const POLL_MS = 500;
/** A job whose process died runs again after this long. A running job's lease is renewed. */
const LEASE_SECONDS = 30;
const MAX_RETRY_SECONDS = 3600;
const DEFAULT_ATTEMPTS = 20;
const DEFAULT_CONCURRENCY = 8;

/** @typedef {{ id: string, payload: object, attempts: number }} Claim */

/**
 * Runs the features' jobs and chores. Each kind has its own slots, so a slow mail server
 * cannot hold up a refund.
 * @param {Shop} shop
 */
export function createRunner(shop) {
  const jobs = new Map(
    shop.features.flatMap((feature) => feature.jobs ?? []).map((job) => [job.kind, job]),
  );
  const chores = shop.features.flatMap((feature) => feature.chores ?? []);
  /** @type {Map<string, number>} */
  const busySlots = new Map();
  /** @type {Set<Promise<unknown>>} */
  const underWay = new Set();
  let wake = () => {};

  /** @param {Promise<unknown>} work */
  function track(work) {
    const tracked = work
      .catch((err) => {
        shop.log.error({ err }, 'Background work failed');
        shop.events.emit('fault', err);
      })
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
    return tracked;
  }

  /** @type {(job: Job<never>, change: number) => void} */
  const occupy = ({ kind }, change) =>
    void busySlots.set(kind, (busySlots.get(kind) ?? 0) + change);

  /** @returns {Promise<number>} How many it started. */
  async function startDueJobs() {
    let started = 0;
    const { rows: due } = await selectDueKinds(shop.db, timestamp(shop), ...jobs.keys());
    for (const job of due.flatMap(({ kind }) => jobs.get(kind) ?? [])) {
      const free = (job.concurrency ?? DEFAULT_CONCURRENCY) - (busySlots.get(job.kind) ?? 0);
      if (free <= 0) continue;
      for (const claim of await claimJobs(shop, job, free)) {
        started += 1;
        occupy(job, 1);
        track(
          perform(shop, job, claim).finally(() => {
            occupy(job, -1);
            wake();
          }),
        );
      }
    }
    return started;
  }

  return {
    /** Runs every job that is due, and those that they queue. */
    async runDueJobs() {
      do await Promise.all(underWay);
      while ((await startDueJobs()) > 0);
    },

    async runChores() {
      for (const chore of chores) await chore.run(shop);
    },

    /** Keeps working until the shop closes, which waits for what is under way. */
    start() {
      const polling = repeat(() => track(startDueJobs()), POLL_MS);
      const timers = chores.map((chore) =>
        repeat(() => track(chore.run(shop)), chore.everySeconds * 1000),
      );
      wake = polling.hurry;
      shop.events.on('jobQueued', wake);
      shop.onClose(async () => {
        for (const timer of [polling, ...timers]) timer.stop();
        while (underWay.size > 0) await Promise.all(underWay);
      });
    },
  };
}

/** One look into the index for each kind, however long the queue is. */
const selectDueKinds = prepared((db, /** @type {string} */ now, /** @type {string[]} */ ...kinds) =>
  db
    .selectFrom(sql`(values ${sql.join(kinds.map((kind) => sql`(${kind})`))})`.as('known'))
    .select(/** @type {RawBuilder<string>} */ (sql`column1`).as('kind'))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('jobs')
          .select('id')
          .whereRef('kind', '=', sql`column1`)
          .where('runAt', '<=', now),
      ),
    ),
);

/** @type {(shop: Shop, job: Job<never>, limit: number) => import('kysely').SelectQueryBuilder<import('../adapters/database/tables/tables.js').Tables, 'jobs', { id: string }>} */
const dueJobs = (shop, { kind }, limit) =>
  shop.db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('runAt', '<=', timestamp(shop))
    .orderBy('runAt')
    .limit(limit);

/** @type {(shop: Shop, job: Job<never>, limit: number) => Promise<Claim[]>} */
const claimJobs = (shop, job, limit) =>
  shop.db
    .updateTable('jobs')
    .set((row) => ({ runAt: timestamp(shop, LEASE_SECONDS), attempts: row('attempts', '+', 1) }))
    .where('id', 'in', dueJobs(shop, job, limit).forUpdate().skipLocked())
    .returning(['id', 'payload', 'attempts'])
    .execute();

/**
 * @param {Shop} shop
 * @param {Job<never>} job
 * @param {Claim} claim
 */
async function perform(shop, job, { id, payload, attempts }) {
  const row = shop.db.updateTable('jobs').where('id', '=', id);
  const renewal = setInterval(
    () =>
      row
        .set({ runAt: timestamp(shop, LEASE_SECONDS) })
        .execute()
        .catch(() => {}),
    (LEASE_SECONDS * 1000) / 3,
  );
  try {
    await job.run(shop, /** @type {never} */ (payload)).finally(() => clearInterval(renewal));
    await dequeue(shop.db, id);
  } catch (thrown) {
    const error = /** @type {Error & { code?: string }} */ (thrown);
    const givesUp = attempts >= (job.maxAttempts ?? DEFAULT_ATTEMPTS);
    // A mail server's message can quote the recipient, so it goes to staff and not to the log.
    shop.log.warn({ job: job.kind, id, attempts, code: error.code ?? error.name }, 'Job failed');
    const runAt = givesUp ? null : timestamp(shop, Math.min(2 ** attempts, MAX_RETRY_SECONDS));
    await row.set({ runAt, lastError: error.message.slice(0, 500) }).execute();
  }
}
