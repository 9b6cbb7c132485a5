/**
 * Keeps a throwaway store busy at a fixed rate on loopback, samples its memory, and then runs
 * `craft-shop check`. Uses PostgreSQL when TEST_DATABASE_URL is set.
 *
 *   node scripts/soak.js [--minutes 15] [--visits-per-second 10]
 */
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { openForTrade } from '../server/testing/dailyTrade.js';
import { runCommand, startServer } from '../server/testing/serverProcess.js';
import { emptyStore } from '../server/testing/testShop.js';

const SAMPLES = 15;
const MAX_VISITS_AT_ONCE = 100;
/** Caches and compiled code fill during the first third, so growth is judged after it. */
const MAX_GROWTH = 1.15;
const PROBE = new URL('../server/testing/memoryProbe.js', import.meta.url);

const megabytes = (bytes) => (bytes / 2 ** 20).toFixed(1);

async function memoryOf(server) {
  const newest = () => [...server.output().matchAll(/^memory (.+)\n/gm)].at(-1)?.[1];
  const before = newest();
  process.kill(server.pid, 'SIGURG');
  while (newest() === before) {
    await setTimeout(50);
    // Throws if the server has died.
    process.kill(server.pid, 0);
  }
  return JSON.parse(newest());
}

async function trade(server, { minutes, perSecond }) {
  const visit = await openForTrade(server);
  const underWay = new Set();
  const failures = [];
  const samples = [];
  const visitsPerSample = Math.ceil((minutes * 60 * perSecond) / SAMPLES);
  const start = performance.now();
  console.log('| Minute | Visits | Heap after GC, MB | Resident, MB | Handles |');
  console.log('| --- | --- | --- | --- | --- |');
  for (let count = 1; count <= visitsPerSample * SAMPLES; count++) {
    await setTimeout(Math.max(0, start + (count * 1000) / perSecond - performance.now()));
    if (underWay.size >= MAX_VISITS_AT_ONCE) await Promise.race(underWay);
    const made = visit()
      .catch((error) => failures.push(error.message))
      .finally(() => underWay.delete(made));
    underWay.add(made);
    if (count % visitsPerSample > 0) continue;
    const { heapUsed, rss, handles } = await memoryOf(server);
    samples.push({ heapUsed, rss });
    const minute = ((performance.now() - start) / 60_000).toFixed(1);
    console.log(`| ${[minute, count, megabytes(heapUsed), megabytes(rss), handles].join(' | ')} |`);
  }
  await Promise.all(underWay);
  const [warm, last] = [samples[SAMPLES / 3 - 1], samples.at(-1)];
  return { failures, growth: [last.heapUsed / warm.heapUsed, last.rss / warm.rss] };
}

const { values } = parseArgs({
  options: {
    minutes: { type: 'string', default: '15' },
    'visits-per-second': { type: 'string', default: '10' },
  },
});
const pace = { minutes: Number(values.minutes), perSecond: Number(values['visits-per-second']) };
if (!(pace.minutes > 0 && pace.perSecond > 0)) throw new Error('Give each option a number.');

const { env, remove } = await emptyStore();
const NODE_OPTIONS = `--expose-gc --import=${PROBE}`;
const server = await startServer({ ...env, NODE_OPTIONS, ORDER_HOLD_SECONDS: '60' });
try {
  const { failures, growth } = await trade(server, pace);
  const check = await runCommand(['check'], env);
  const logged = server.output().match(/^\{"level".*/gm) ?? [];
  const [heap, resident] = growth.map((ratio) => `${((ratio - 1) * 100).toFixed(1)}%`);
  console.log(`\nGrowth over the last two thirds: heap ${heap}, resident ${resident}`);
  console.log(`Failed visits: ${failures.length}. Errors logged: ${logged.length}.`);
  console.log(
    [...failures.slice(0, 10), ...logged.slice(0, 10), check.stdout + check.stderr].join('\n'),
  );
  const isSound = check.code === 0 && failures.length + logged.length === 0;
  process.exitCode = isSound && Math.max(...growth) <= MAX_GROWTH ? 0 : 1;
} finally {
  await server.stop();
  await remove();
}
