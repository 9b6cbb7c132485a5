/** @import { QueryResult } from 'kysely' */
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './parameters.js';

/** @typedef {{ sql: string, parameters?: readonly unknown[] }} Query */
/** @typedef {{ statement: Sqlite.Statement, toRow: ((values: unknown[]) => unknown) | null }} Prepared */

/**
 * @typedef {object} HandleOptions
 * @property {number} [cacheKilobytes]
 * @property {boolean} [isScratch] What it writes is soon deleted, and so is never synced to disk.
 *   Syncing a large file makes every other sync on that disk wait, a sale's too.
 */

/**
 * SQLite has neither type, so values are decoded by their column's declared one.
 * @type {Map<string, (stored: string) => unknown>}
 */
const DECODERS = new Map([
  ['boolean', Boolean],
  ['json', JSON.parse],
]);

/** Longer statements are bulk writes, whose compiled form is large and seldom wanted again. */
const CACHED_SQL_CHARACTERS = 200_000;
/** 16 MB. A page that changes often is then copied to the main file less often. */
const CHECKPOINT_PAGES = 4000;

/** @param {unknown} value */
const encode = (value) => (typeof value === 'boolean' ? Number(value) : encodeJson(value));

/**
 * better-sqlite3 can name a row's values itself, in nearly twice the time.
 * @param {Sqlite.ColumnDefinition[]} columns
 */
function rowMaker(columns) {
  const names = columns.map(({ name }) => name);
  const decoders = columns.map(({ type }) => DECODERS.get(String(type).toLowerCase()));
  /** @type {Record<string, unknown>} */
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (/** @type {unknown[]} */ values) => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) {
      const [value, decode] = [values[at], decoders[at]];
      row[names[at]] = decode && value !== null ? decode(/** @type {string} */ (value)) : value;
    }
    return row;
  };
}

/** One open SQLite connection, with its prepared statements. */
export class SqliteHandle {
  /** @type {LRUCache<string, Prepared>} */
  #statements = new LRUCache({
    max: 500,
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
  });

  /**
   * @param {string} file
   * @param {HandleOptions} [options]
   */
  constructor(file, { cacheKilobytes = 1000, isScratch = false } = {}) {
    this.connection = new Sqlite(file);
    // The default in WAL mode can lose acknowledged commits in a power cut.
    this.connection.pragma(`synchronous = ${isScratch ? 'OFF' : 'FULL'}`);
    this.connection.pragma('journal_mode = WAL');
    this.connection.pragma('foreign_keys = ON');
    // Every transaction is a savepoint, whose undo log would otherwise go to a file.
    this.connection.pragma('temp_store = MEMORY');
    this.connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
    this.connection.pragma(`cache_size = -${cacheKilobytes}`);
  }

  /** @param {Query} query */
  isRead(query) {
    return this.#prepare(query.sql).statement.readonly;
  }

  /**
   * @template Row
   * @param {Query} query
   * @returns {QueryResult<Row>}
   */
  execute({ sql, parameters = [] }) {
    const { statement, toRow } = this.#prepare(sql);
    const values = parameters.map(encode);
    if (!toRow) {
      return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    }
    const rows = /** @type {unknown[][]} */ (statement.all(values));
    return { rows: /** @type {Row[]} */ (rows.map(toRow)) };
  }

  close() {
    this.connection.close();
  }

  /** @param {string} sql */
  #prepare(sql) {
    let prepared = this.#statements.get(sql);
    if (!prepared) {
      const statement = this.connection.prepare(sql);
      prepared = {
        statement,
        toRow: statement.reader ? rowMaker(statement.raw().columns()) : null,
      };
      this.#statements.set(sql, prepared);
    }
    return prepared;
  }
}
