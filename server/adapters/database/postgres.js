/** @import { Dialect } from 'kysely' */
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { encodeJson } from './parameters.js';
import { keptQueries } from './prepared.js';
import { hangUpOnSilence } from './silence.js';

const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_MS = 10_000;

/**
 * Compiling a query takes PostgreSQL longer than running any of ours. And by default it prices
 * reads for a spinning disk, so it would go through a whole table rather than a narrow index.
 */
const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1';

/** A process that is cut off in a transaction would keep its locks from the others for hours. */
const LOCK_SETTINGS = "set idle_in_transaction_session_timeout = '60s'";

const SET_UP = { text: `${PLANNER_SETTINGS}; ${LOCK_SETTINGS}`, query_timeout: CONNECT_TIMEOUT_MS };

/** PostgreSQL's code for "cached plan must not change result type", among others. */
const PLAN_IS_STALE = '0A000';

/** Lets PostgreSQL plan each kept query once for a connection, instead of on every call. */
function planKeeper() {
  /** @type {Map<string, string>} */
  const names = new Map();
  let namesGiven = 0;

  /** @type {(client: pg.PoolClient, text: string, parameters: unknown[]) => Promise<pg.QueryResult>} */
  return (client, text, parameters) => {
    if (keptQueries.has(text) && !names.has(text)) names.set(text, `kept_${++namesGiven}`);
    const query = { name: names.get(text), text, values: parameters.map(encodeJson) };
    return client.query(query).catch((error) => {
      // A newer process has added a column. New names get new plans.
      if (error.code === PLAN_IS_STALE) names.clear();
      throw error;
    });
  };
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
    // Otherwise a query whose connection the network has dropped would wait for ever.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    onConnect: (client) => client.query(SET_UP),
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  hangUpOnSilence(pool);
  return new PostgresDialect({ pool: forKysely(pool) });
}

/**
 * @param {pg.Pool} pool
 * @returns {import('kysely').PostgresPool}
 */
function forKysely(pool) {
  const run = planKeeper();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      /** @type {(text: string, values: unknown[]) => unknown} */
      const query = (text, values) => run(client, text, values);
      // Kysely's type also has `query` take a cursor, which only streaming uses.
      return { query: /** @type {never} */ (query), release: client.release };
    },
  };
}
