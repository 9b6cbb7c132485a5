/** @import { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely' */
/** @import { HandleOptions } from './sqliteHandle.js' */
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { GroupCommit } from './groupCommit.js';
import { SqliteHandle } from './sqliteHandle.js';

const WRITER_CACHE_KILOBYTES = 8000;

class QueryCompiler extends SqliteQueryCompiler {
  /** One writer at a time already holds every row, so `forUpdate()` has nothing to add. @override */
  visitSelectModifier(/** @type {import('kysely').SelectModifierNode} */ node) {
    if (node.modifier === 'Distinct' || node.rawModifier) super.visitSelectModifier(node);
  }
}

class Adapter extends SqliteAdapter {
  /** Makes a migration all-or-nothing, and keeps two processes from both running it. @override */
  get supportsTransactionalDdl() {
    return true;
  }
}

/** @implements {DatabaseConnection} */
class Session {
  inTransaction = false;

  /**
   * @param {GroupCommit} writes
   * @param {() => SqliteHandle | null} readerNow Sees only what is committed, and never waits.
   */
  constructor(writes, readerNow) {
    this.writes = writes;
    this.readerNow = readerNow;
  }

  /**
   * @template Row
   * @param {CompiledQuery} query
   * @returns {Promise<QueryResult<Row>>}
   */
  async executeQuery(query) {
    if (this.inTransaction) return this.writes.execute(query);
    const reader = this.readerNow();
    if (reader?.isRead(query)) return reader.execute(query);
    await this.writes.begin();
    /** @type {QueryResult<Row>} */
    let result;
    try {
      result = this.writes.execute(query);
    } catch (error) {
      this.writes.rollBack();
      throw error;
    }
    await this.writes.commit();
    return result;
  }

  /** @returns {never} */
  streamQuery() {
    throw new Error('Read large results in pages, which works alike on both engines.');
  }
}

/**
 * @param {string} file
 * @param {HandleOptions} [options]
 * @returns {Driver}
 */
function createDriver(file, options) {
  const writer = new SqliteHandle(file, { cacheKilobytes: WRITER_CACHE_KILOBYTES, ...options });
  const reader = file === ':memory:' ? null : new SqliteHandle(file, options);
  // A commit empties the page cache of every other connection, so the writer reads when it is free.
  const readerNow = () => (writer.connection.inTransaction ? reader : writer);
  const writes = new GroupCommit(writer);
  return {
    init: async () => {},
    acquireConnection: async () => new Session(writes, readerNow),
    releaseConnection: async () => {},
    async beginTransaction(/** @type {Session} */ session) {
      await writes.begin();
      session.inTransaction = true;
    },
    async commitTransaction(/** @type {Session} */ session) {
      session.inTransaction = false;
      await writes.commit();
    },
    async rollbackTransaction(/** @type {Session} */ session) {
      // Kysely also calls this after a failed commit, when the turn has passed to another writer.
      if (session.inTransaction) writes.rollBack();
      session.inTransaction = false;
    },
    async destroy() {
      await writes.drain();
      reader?.close();
      writer.close();
    },
  };
}

/**
 * @param {string} file
 * @param {HandleOptions} [options]
 * @returns {Dialect}
 */
export const sqliteDialect = (file, options) => ({
  createDriver: () => createDriver(file, options),
  createAdapter: () => new Adapter(),
  createQueryCompiler: () => new QueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
