/**
 * Kills servers and restarts their database under checkout load, then verifies that nothing which
 * was acknowledged is lost. Everything runs on loopback, in throwaway folders.
 *
 *   node scripts/crashDrill.js [--rounds 100] [--engine sqlite|postgres]
 */
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startLoad } from '../server/testing/checkoutLoad.js';
import { runCommand, startServer } from '../server/testing/serverProcess.js';
import { emptyStore } from '../server/testing/testShop.js';

const ROUNDS_PER_DATABASE_CRASH = 5;

/** Prints its address, then crashes and recovers once for each line that it reads. */
const CLUSTER = `
  set -e
  source scripts/throwaway-postgres.sh
  echo "$TEST_DATABASE_URL"
  while read -r; do
    as_database_owner "$pg_bin/pg_ctl" -D "$pg_dir/data" -l "$pg_dir/log" -s -w -m immediate restart >&2
    echo restarted
  done`;

async function startCluster() {
  const shell = spawn('bash', ['-c', CLUSTER], { stdio: ['pipe', 'pipe', 'inherit'] });
  const exited = once(shell, 'exit');
  const lines = createInterface(shell.stdout)[Symbol.asyncIterator]();
  async function nextLine() {
    const { value } = await lines.next();
    if (!value) throw new Error('PostgreSQL did not start.');
    return value;
  }
  return {
    url: await nextLine(),
    async crash() {
      shell.stdin.write('\n');
      await nextLine();
    },
    async stop() {
      shell.stdin.end();
      await exited;
    },
  };
}

async function drill(engine, rounds) {
  const { env, remove } = await emptyStore({ postgres: false });
  const cluster = engine === 'postgres' ? await startCluster() : null;
  if (cluster) env.DATABASE_URL = cluster.url;
  const servers = [];
  try {
    while (servers.length < (cluster ? 2 : 1)) servers.push(await startServer(env));
    const load = await startLoad(servers);
    for (let round = 1; round <= rounds; round++) {
      const victim = round % servers.length;
      await load.progress();
      await setTimeout(randomInt(300));
      await servers[victim].stop('SIGKILL');
      if (cluster && round % ROUNDS_PER_DATABASE_CRASH === 0) await cluster.crash();
      servers[victim] = await startServer(env);
    }
    const tally = await load.stopAndVerify();
    const check = await runCommand(['check'], env);
    if (check.code !== 0) throw new Error(check.stderr);
    const databaseCrashes = cluster ? Math.floor(rounds / ROUNDS_PER_DATABASE_CRASH) : 0;
    console.log(engine, { kills: rounds, databaseCrashes, ...tally }, check.stdout.trim());
  } finally {
    for (const server of servers) await server.stop('SIGKILL');
    await cluster?.stop();
    await remove();
  }
}

const { values } = parseArgs({
  options: {
    rounds: { type: 'string', default: '100' },
    engine: { type: 'string', multiple: true, default: ['sqlite', 'postgres'] },
  },
});
if (
  !(Number(values.rounds) > 0) ||
  values.engine.some((name) => !/^(sqlite|postgres)$/.test(name))
) {
  throw new Error('Give --rounds a number, and --engine sqlite or postgres.');
}
for (const engine of values.engine) await drill(engine, Number(values.rounds));
