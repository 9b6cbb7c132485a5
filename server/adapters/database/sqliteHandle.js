/** @import { QueryResult } from 'kysely' */
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './parameters.js';

/** @typedef {{ sql: string, parameters?: readonly unknown[] }} Query */
/** @typedef {{ statement: Sqlite.Statement, decoders: [string, (stored: string) => unknown][] }} Prepared */

/** SQLite has neither type, so values are decoded by their column's declared one. */
const DECODERS = new Map([
  ['boolean', Boolean],
  ['json', JSON.parse],
]);

/** Longer statements are bulk writes, whose compiled form is large and seldom wanted again. */
const CACHED_SQL_CHARACTERS = 200_000;

/** @param {unknown} value */
const encode = (value) => (typeof value === 'boolean' ? Number(value) : encodeJson(value));

/** One open SQLite connection, with its prepared statements. */
export class SqliteHandle {
  /** @type {LRUCache<string, Prepared>} */
  #statements = new LRUCache({
    max: 500,
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
  });

  /** @param {string} file */
  constructor(file) {
    this.connection = new Sqlite(file);
    this.connection.pragma('journal_mode = WAL');
    // The default in WAL mode can lose acknowledged commits in a power cut.
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('foreign_keys = ON');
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
    const { statement, decoders } = this.#prepare(sql);
    const values = parameters.map(encode);
    if (!statement.reader) {
      return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    }
    const rows = /** @type {Record<string, unknown>[]} */ (statement.all(values));
    for (const [name, decode] of decoders) {
      for (const row of rows) {
        if (row[name] !== null) row[name] = decode(/** @type {string} */ (row[name]));
      }
    }
    return { rows: /** @type {Row[]} */ (rows) };
  }

  close() {
    this.connection.close();
  }

  /** @param {string} sql */
  #prepare(sql) {
    let prepared = this.#statements.get(sql);
    if (!prepared) {
      const statement = this.connection.prepare(sql);
      prepared = { statement, decoders: [] };
      for (const { name, type } of statement.reader ? statement.columns() : []) {
        const decode = DECODERS.get(String(type).toLowerCase());
        if (decode) prepared.decoders.push([name, decode]);
      }
      this.#statements.set(sql, prepared);
    }
    return prepared;
  }
}
