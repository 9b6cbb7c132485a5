/** @import { Dialect } from 'kysely' */
import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { encodeJson } from './parameters.js';

const CONNECT_TIMEOUT_MS = 5000;

class QueryCompiler extends PostgresQueryCompiler {
  /** @override @param {unknown} value */
  addParameter(value) {
    super.addParameter(encodeJson(value));
  }
}

class ShopPostgresDialect extends PostgresDialect {
  /** @override */
  createQueryCompiler() {
    return new QueryCompiler();
  }
}

/**
 * @param {string} connectionString
 * @param {import('../../log.js').Log} log
 * @returns {Dialect}
 */
export function postgresDialect(connectionString, log) {
  // Counts and sums come back as text by default. Cents stay far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new ShopPostgresDialect({ pool });
}
