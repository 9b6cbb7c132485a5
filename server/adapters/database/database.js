/** @import { Settings } from '../../settings.js' */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';

/** @typedef {Kysely<import('./tables/tables.js').Tables>} Database */

/** Ids are version 7 UUIDs, so they sort by age and serve as paging cursors. */
export { v7 as newId } from 'uuid';

/** @param {Settings} settings */
export const usesPostgres = ({ DATABASE_URL }) => Boolean(DATABASE_URL?.startsWith('postgres'));

/** @param {Settings} settings */
export const sqliteFile = ({ DATA_DIR }) => join(DATA_DIR, 'store.sqlite');

/**
 * Both engines take and give booleans, JSON values and whole numbers alike. Wrap a computed
 * boolean in `Boolean`, as SQLite gives 0 or 1 for it.
 * @param {Settings} settings
 * @param {import('../../log.js').Log} log
 * @returns {Promise<Database>}
 */
export async function openDatabase(settings, log) {
  if (usesPostgres(settings)) {
    const { postgresDialect } = await import('./postgres.js');
    return new Kysely({ dialect: postgresDialect(String(settings.DATABASE_URL), log) });
  }
  const { sqliteDialect } = await import('./sqlite.js');
  if (settings.DATABASE_URL === 'memory') return new Kysely({ dialect: sqliteDialect(':memory:') });
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: sqliteDialect(sqliteFile(settings)) });
}

/**
 * Whether PostgreSQL undid a transaction so that another, which it was waiting for, could go on.
 * @param {unknown} error
 */
export const isDeadlock = (error) => /** @type {{ code: string }} */ (error)?.code === '40P01';

/**
 * Whether a write failed because it would have repeated a unique value.
 * @param {unknown} error
 */
export const isDuplicate = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(
    /** @type {{ code: string }} */ (error)?.code,
  );
