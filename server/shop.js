/** @import { Database } from './adapters/database/database.js' */
/** @import { Feature } from './features/feature.js' */
/** @import { Settings } from './settings.js' */
import { EventEmitter } from 'node:events';
import { isDeadlock, openDatabase } from './adapters/database/database.js';
import { migrate } from './adapters/database/migrate.js';
import { createLog } from './log.js';

const MAX_TRANSACTION_TRIES = 3;

/**
 * What every piece of server logic takes as its first argument.
 * @typedef {object} Shop
 * @property {Settings} settings
 * @property {Database} db Inside `transact`, the transaction.
 * @property {import('./log.js').Log} log
 * @property {() => Date} now
 * @property {Feature[]} features
 * @property {EventEmitter} events Signals within this process; lasting work is a job.
 * @property {(work: () => void) => void} afterCommit Runs at once outside a transaction.
 * @property {(cleanUp: () => unknown) => void} onClose
 * @property {() => Promise<void>} close
 * @property {Map<unknown, unknown>} services See `perShop`.
 */

/**
 * Opens the database and brings it up to date. Starts nothing.
 * @param {Settings} settings
 * @param {{ features: Feature[], now?: () => Date }} parts
 * @returns {Promise<Shop>}
 */
export async function openShop(settings, { features, now = () => new Date() }) {
  const log = createLog(settings.LOG_LEVEL);
  const db = await openDatabase(settings, log);
  /** @type {(() => unknown)[]} */
  const cleanUps = [() => db.destroy()];

  async function close() {
    while (cleanUps.length > 0) await cleanUps.pop()?.();
  }

  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    settings,
    db,
    log,
    now,
    features,
    events: new EventEmitter(),
    afterCommit: (work) => work(),
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    close,
    services: new Map(),
  };
}

/**
 * Runs `work` in one transaction, or in the one that `shop` is already in.
 * Make no network call inside: on SQLite every other writer waits, and on PostgreSQL the
 * loser of a deadlock is run again.
 * @template T
 * @param {Shop} shop
 * @param {(tx: Shop) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function transact(shop, work) {
  if (shop.db.isTransaction) return work(shop);
  for (let tries = 1; ; tries++) {
    try {
      return await transactOnce(shop, work);
    } catch (error) {
      if (!isDeadlock(error) || tries === MAX_TRANSACTION_TRIES) throw error;
    }
  }
}

/** @type {typeof transact} */
async function transactOnce(shop, work) {
  /** @type {(() => void)[]} */
  const followUps = [];
  const result = await shop.db
    .transaction()
    .execute((db) => work({ ...shop, db, afterCommit: (followUp) => followUps.push(followUp) }));
  for (const followUp of followUps) followUp();
  return result;
}

/**
 * A service that each shop has one of, made on first use. Ask for it outside a transaction
 * the first time if it keeps `shop.db`.
 * @template T
 * @param {(shop: Shop) => T} create
 * @returns {(shop: Shop) => T}
 */
export const perShop = (create) => (shop) => {
  if (!shop.services.has(create)) shop.services.set(create, create(shop));
  return /** @type {T} */ (shop.services.get(create));
};

export const DAY_SECONDS = 24 * 3600;

/**
 * The shop's clock as stored: ISO 8601 in UTC, which sorts as text.
 * @param {Shop} shop
 * @param {number} [secondsFromNow]
 */
export const timestamp = (shop, secondsFromNow = 0) =>
  new Date(shop.now().getTime() + secondsFromNow * 1000).toISOString();
