/** @import { Shop } from '../../shop.js' */
import { countOf, pageOf } from '../../adapters/database/paging.js';
import { notFound } from '../../refusals.js';
import { timestamp, transact } from '../../shop.js';
import { logStaffAction } from './staffActions.js';

/** A payload can hold a reset code or a shopper's message, so it is never read here. @param {Shop} shop */
const failedJobs = (shop) =>
  shop.db
    .selectFrom('jobs')
    .select(['id', 'kind', 'attempts', 'lastError', 'createdAt'])
    .where('runAt', 'is', null);

/** @param {Shop} shop */
export const countFailedJobs = (shop) => countOf(failedJobs(shop));

/**
 * @param {Shop} shop
 * @param {{ limit?: number, cursor?: string }} page
 */
export const listFailedJobs = (shop, page) => pageOf(failedJobs(shop), page, { hasNamedIds: true });

/**
 * Gives one failed job, or all of them, a fresh set of attempts.
 * @param {Shop} shop
 * @param {string} [id]
 */
export async function retryJobs(shop, id) {
  const all = shop.db
    .updateTable('jobs')
    .set({ runAt: timestamp(shop), attempts: 0 })
    .where('runAt', 'is', null);
  const { numUpdatedRows } = await (id ? all.where('id', '=', id) : all).executeTakeFirst();
  if (id && !numUpdatedRows) throw notFound('failed job');
  shop.events.emit('jobQueued');
  return { retried: Number(numUpdatedRows) };
}

/**
 * @param {Shop} shop
 * @param {import('../../rules/shapes/account.js').User} staff
 * @param {string} id
 */
export const discardJob = (shop, staff, id) =>
  transact(shop, async (tx) => {
    const job = await tx.db
      .deleteFrom('jobs')
      .where('id', '=', id)
      .where('runAt', 'is', null)
      .returning('kind')
      .executeTakeFirst();
    if (!job) throw notFound('failed job');
    await logStaffAction(tx, staff, {
      action: 'discard',
      text: `Discarded a failed job (${job.kind})`,
    });
    return {};
  });
