/** @import { Shop } from '../../shop.js' */
import { randomBytes } from 'node:crypto';
import { insertRows } from '../../adapters/database/prepared.js';
import { perShop, timestamp } from '../../shop.js';

/** How long a change stays in the log, and how long a missing one is waited for. */
export const KEEP_SECONDS = 600;
/** The newest rows are never pruned: their numbers show a new reader which have yet to commit. */
const KEEP_ROWS = 1000;
const BATCH_ROWS = 2000;

const originOf = perShop(() => randomBytes(9).toString('base64url'));

/**
 * Tells every process's search index to read these products again. Call it in the transaction
 * that changes a product, its variants, stock, collections or rating.
 * @param {Shop} tx
 * @param {string[]} productIds Empty when only the collections themselves, or synonyms, changed.
 */
export async function noteCatalogChange(tx, productIds) {
  const change = { origin: originOf(tx), productIds, createdAt: timestamp(tx) };
  await insertRows(tx.db, 'catalogChanges', [change]);
  tx.afterCommit(() => tx.events.emit('catalogChanged', productIds));
}

/** The number of the last change that may be pruned. @param {Shop} shop */
async function lastPrunable({ db }) {
  const newest = db.selectFrom('catalogChanges').select('id').orderBy('id', 'desc').limit(1);
  return Math.max(0, ((await newest.executeTakeFirst())?.id ?? 0) - KEEP_ROWS);
}

/**
 * Starts reading the log from its present end.
 * On PostgreSQL a change can commit after one with a higher number, so each number that was
 * passed over is asked for again, until it appears or must have been rolled back.
 * @param {Shop} shop
 * @returns {Promise<() => Promise<string[][]>>} Gives other processes' changes since the last call.
 */
export async function followChanges(shop) {
  let last = await lastPrunable(shop);
  /** @type {Map<number, string>} When to stop waiting for each missing number. */
  const awaited = new Map();

  async function readNew() {
    const log = shop.db.selectFrom('catalogChanges').select(['id', 'origin', 'productIds']);
    const rows = awaited.size ? await log.where('id', 'in', [...awaited.keys()]).execute() : [];
    const newer = await log.where('id', '>', last).orderBy('id').execute();

    const now = timestamp(shop);
    for (const { id } of rows) awaited.delete(id);
    for (const [id, deadline] of awaited) if (deadline < now) awaited.delete(id);
    for (const { id } of newer) {
      for (let missing = Math.max(last + 1, id - KEEP_ROWS); missing < id; missing++) {
        awaited.set(missing, timestamp(shop, KEEP_SECONDS));
      }
      last = id;
    }
    return [...rows, ...newer]
      .filter(({ origin }) => origin !== originOf(shop))
      .map(({ productIds }) => productIds);
  }

  await readNew();
  return readNew;
}

/** @param {Shop} shop */
export async function pruneChanges(shop) {
  const oldest = shop.db
    .selectFrom('catalogChanges')
    .select('id')
    .where('id', '<=', await lastPrunable(shop))
    .orderBy('id')
    .limit(BATCH_ROWS);
  const pruning = shop.db
    .deleteFrom('catalogChanges')
    .where('id', 'in', oldest)
    .where('createdAt', '<', timestamp(shop, -KEEP_SECONDS));
  while ((await pruning.executeTakeFirst()).numDeletedRows > 0);
}
