/**
 * The job that copies images never runs here, so no generated address is fetched. For a longer run:
 *
 *   FUZZ_RUNS=300 FUZZ_SEED=7 node --test server/tests/badInput.test.js
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import pLimit from 'p-limit';
import { imageCopyJob } from '../features/imports/imageCopyJob.js';
import { findProblems } from '../features/integrity/findProblems.js';
import { PASSWORD } from '../testing/apiClient.js';
import { callRoute, exampleFor, idsIn, ROUTES, watchRows } from '../testing/everyRoute.js';
import { furnish } from '../testing/furnishedStore.js';
import { brokenFile, changesFor, oddText, spoil } from '../testing/oddInput.js';
import { openTestShop } from '../testing/testShop.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 4);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RACERS = 30;
/** A lone statement that PostgreSQL picks to undo gets a 503, and may be sent again. */
const DEADLOCK = '40P01';
/** These would end the session, or slow the stand-in, for every request after them. */
const LEFT_OUT = ['POST /auth/signout', 'PATCH /sandbox/faults', 'PUT /me/password'];
/** A refused guess is counted, and a declined card is recorded. */
const REFUSAL_IS_KEPT = /^(wrong_code|card_declined)$/;
/** A shopper's first checkout makes their Stripe customer, which later ones use. */
const STRIPE_CUSTOMER = /\bcus_|customer_session|ephemeral/;

function requestsFor(route, world) {
  const { id, input } = exampleFor(route, world);
  const ids = idsIn(world);
  const schema = route.method === 'GET' ? route.query : route.body;
  return fc.record({
    id: id
      ? fc.oneof({ arbitrary: fc.constant(id), weight: schema ? 5 : 0 }, oddText(ids))
      : fc.constant(id),
    changes: schema ? changesFor(schema, input, ids) : fc.constant([]),
    file: route.maxBytes ? brokenFile(input) : fc.constant(null),
    query: route.maxBytes && route.query ? changesFor(route.query, {}, ids) : fc.constant([]),
  });
}

const takesInput = ({ name, path, query, body, maxBytes }) =>
  !LEFT_OUT.includes(name) && Boolean(query || body || maxBytes || path.includes(':'));

/** Checkout needs the cart as furnished, and what cancels or removes a record goes last. */
function turnOf({ name, method, body }) {
  if (name === 'POST /checkout') return 0;
  if (method === 'DELETE') return 3;
  return method === 'GET' || body ? 1 : 2;
}

const sizeOf = ({ query, body }) => Object.keys((body ?? query)?.properties ?? {}).length + 1;

for (const access of ['public', 'shopper', 'staff']) {
  test(`odd input to ${access} routes never gives a 500, and a refusal writes nothing`, async (t) => {
    const store = await openTestShop(t, { LOG_LEVEL: 'silent' });
    const world = await furnish(store);
    const client = { public: store.guest, shopper: world.owner, staff: world.staff }[access];
    let fault;
    store.shop.events.on('fault', (error) => (fault = error));
    const routes = ROUTES.filter((route) => route.access === access && takesInput(route));
    const statuses = {};

    async function tryOnce(route, { id, changes, file, query }) {
      const input = file ?? spoil(exampleFor(route, world).input, changes);
      const changedRows = route.method !== 'GET' && (await watchRows(store));
      const { status, body } = await callRoute(client, route, {
        id,
        input,
        query: spoil({}, query),
      });
      statuses[status] = (statuses[status] ?? 0) + 1;
      assert.ok(status < 500, fault?.stack);
      if (status === 200) return;
      assert.match(body.error.message, /\w/);
      assert.doesNotMatch(body.error.message, /undefined|NaN|\[object/);
      if (changedRows && !REFUSAL_IS_KEPT.test(body.error.code)) {
        assert.deepEqual(
          (await changedRows()).filter((row) => !STRIPE_CUSTOMER.test(row)),
          [],
        );
      }
    }

    for (const route of routes.toSorted((a, b) => turnOf(a) - turnOf(b))) {
      const property = fc.asyncProperty(requestsFor(route, world), (odd) => tryOnce(route, odd));
      const options = { seed: SEED + ROUTES.indexOf(route), numRuns: RUNS * sizeOf(route) };
      await t.test(route.name, () => fc.assert(property, { ...options, endOnFailure: true }));
    }

    // Whatever was accepted must also be readable, by jobs and by every page.
    const { db } = store.shop;
    await db.deleteFrom('jobs').where('kind', '=', imageCopyJob.kind).execute();
    await store.settle();
    assert.deepEqual(
      await db.selectFrom('jobs').selectAll().where('attempts', '>', 0).execute(),
      [],
    );
    for (const route of ROUTES.filter(({ method }) => method === 'GET')) {
      const { status } = await callRoute(world.staff, route, exampleFor(route, world));
      assert.ok(status < 500, `${route.name}: ${fault?.stack}`);
    }
    assert.deepEqual(await findProblems(store.shop, { settleMs: 0 }), []);
    t.diagnostic(`Replies by status: ${JSON.stringify(statuses)}`);
  });
}

test('odd addresses of pages and files never give a 500, nor a file from elsewhere', async (t) => {
  const { app } = await openTestShop(t);
  const folders = ['', '/products', '/collections', '/images', '/_expo', '/assets', '/sitemap'];
  const names = ['%', '%zz', '%00', '%c0%80', '%ED%A0%80', '9999', '//', '%5c', 'x'.repeat(5000)];
  const escapes = ['..%2f..%2fpackage.json', '%2e%2e/%2e%2e/package.json', '..%2fstore.sqlite'];
  for (const url of folders.flatMap((at) =>
    [...names, ...escapes].map((name) => `${at}/${name}`),
  )) {
    const { statusCode, body } = await app.inject({ url, headers: { range: 'bytes=9-1' } });
    assert.ok(statusCode < 500, `${url.slice(0, 50)}: ${statusCode}`);
    assert.doesNotMatch(body, /"dependencies"|SQLite format/);
  }
});

test('every write at once, twice over, racing the deletion of what it needs, gives no 500', async (t) => {
  const store = await openTestShop(t, { LOG_LEVEL: 'silent' });
  const world = await furnish(store);
  const faults = [];
  store.shop.events.on('fault', ({ code, stack }) => code === DEADLOCK || faults.push(stack));
  const writes = ROUTES.filter(({ name, method }) => method !== 'GET' && !LEFT_OUT.includes(name));
  const calls = writes.map((route) => {
    const { id, input } = exampleFor(route, world);
    const example = { id, input: route.name === 'DELETE /me' ? { password: PASSWORD } : input };
    return () => callRoute(route.access === 'staff' ? world.staff : world.owner, route, example);
  });
  const twice = [...calls, ...calls];
  const [shuffled] = fc.sample(fc.shuffledSubarray(twice, { minLength: twice.length }), {
    seed: SEED,
    numRuns: 1,
  });
  await pLimit(RACERS).map(shuffled, (call) => call());
  assert.deepEqual(faults, []);
  assert.deepEqual(await findProblems(store.shop, { settleMs: 0 }), []);
});
