/**
 * A database that hangs still acknowledges packets, so TCP notices nothing, and a time limit on
 * queries would also cut off a migration or a backup. So when a connection has been out for long,
 * the database is asked on a new one whether it answers at all.
 */
import pg from 'pg';

/** With the pool's limit on connecting, a request is refused within the app's 10 seconds. */
const LOOK_EVERY_MS = 1500;

/** The least that this process must have spent waiting. Its own long pause proves nothing. */
const IDLE_WAIT_MS = 500;

/** @param {pg.PoolOptions} options */
async function isSilent({ connectionString, connectionTimeoutMillis }) {
  const start = performance.eventLoopUtilization();
  const probe = new pg.Client({
    connectionString,
    connectionTimeoutMillis,
    query_timeout: connectionTimeoutMillis,
  });
  probe.on('error', () => {});
  try {
    await probe.connect();
    await probe.query('select 1');
    return false;
  } catch (error) {
    // A refusal, as of one connection too many, is an answer.
    const isAnswer = error instanceof pg.DatabaseError;
    return !isAnswer && performance.eventLoopUtilization(start).idle > IDLE_WAIT_MS;
  } finally {
    void probe.end();
  }
}

/**
 * Hangs up on a silent database, which fails the queries that wait for it and frees the pool.
 * @param {pg.Pool} pool
 */
export function hangUpOnSilence(pool) {
  /** @type {Set<pg.PoolClient>} */
  const open = new Set();
  /** @type {Set<pg.PoolClient>} */
  const inUse = new Set();
  /** Those that have been in use since the last look. @type {Set<pg.PoolClient>} */
  let suspects = new Set();
  pool.on('connect', (client) => open.add(client.once('end', () => open.delete(client))));
  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (_error, client) => {
    inUse.delete(client);
    suspects.delete(client);
  });

  async function look() {
    if (suspects.size > 0 && (await isSilent(pool.options))) {
      for (const client of open) client.connection.stream.destroy();
    }
    suspects = new Set(inUse);
    if (!pool.ended) setTimeout(look, LOOK_EVERY_MS).unref();
  }
  void look();
}
