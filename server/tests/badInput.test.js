/**
 * No job or chore runs here, so nothing acts on a generated address. For a longer search:
 *
 *   FUZZ_RUNS=300 FUZZ_SEED=7 node --test server/tests/badInput.test.js
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findProblems } from '../features/integrity/findProblems.js';
import { callRoute, exampleFor, idsIn, ROUTES, watchRows } from '../testing/everyRoute.js';
import { furnish } from '../testing/furnishedStore.js';
import { brokenFile, changesFor, oddText, spoil } from '../testing/oddInput.js';
import { openTestShop } from '../testing/testShop.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 4);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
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

    // Whatever was accepted must also be readable.
    for (const route of ROUTES.filter(({ method }) => method === 'GET')) {
      const { status } = await callRoute(world.staff, route, exampleFor(route, world));
      assert.ok(status < 500, `${route.name}: ${fault?.stack}`);
    }
    assert.deepEqual(await findProblems(store.shop, { settleMs: 0 }), []);
    t.diagnostic(`Replies by status: ${JSON.stringify(statuses)}`);
  });
}
