import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callRoute, exampleFor, idsIn, ROUTES, watchRows } from '../testing/everyRoute.js';
import { furnish, OWNER_ONLY, STAFF_ONLY } from '../testing/furnishedStore.js';
import { addToCart } from '../testing/shopping.js';
import { openTestShop } from '../testing/testShop.js';

/** Opening another route to guests takes a line here as well. */
const OPEN_TO_GUESTS = [
  'GET /collections',
  'GET /health',
  'GET /openapi.json',
  'GET /policies',
  'GET /products',
  'GET /products/:id',
  'GET /products/:id/color-matches',
  'GET /products/:id/reviews',
  'GET /promotions/banner',
  'GET /review-photos/:id',
  'GET /store',
  'GET /suggestions',
  'POST /auth/join-staff',
  'POST /auth/reset',
  'POST /auth/reset/code',
  'POST /auth/signin',
  'POST /auth/signup',
  'POST /quote',
  'POST /sandbox/pay',
  'POST /stripe/webhook',
];
const NAMES_OWNERS_RECORD = /^\/(addresses|orders|reviews|threads|\w+-photos)\/:id/;
const SECRET = new RegExp(`${STAFF_ONLY}|${OWNER_ONLY}|passwordHash|\\$argon2`, 'i');

const routesFor = (...levels) => ROUTES.filter(({ access }) => levels.includes(access));

async function openFurnished(t) {
  const store = await openTestShop(t);
  const world = await furnish(store);
  const call = (client, route, changes) =>
    callRoute(client, route, { ...exampleFor(route, world), ...changes });

  async function assertAllRefused(client, routes, status) {
    const changedRows = await watchRows(store);
    for (const route of routes) {
      const reply = await call(client, route);
      assert.equal(reply.status, status, route.name);
      assert.doesNotMatch(reply.bytes.toString(), SECRET, route.name);
    }
    assert.deepEqual(await changedRows(), []);
  }
  return { store, world, call, assertAllRefused };
}

test('only the listed routes are open to guests, and all under /staff are for staff', () => {
  const open = routesFor('public').map(({ name }) => name);
  assert.deepEqual(open.sort(), OPEN_TO_GUESTS);
  for (const { name, path, access } of ROUTES) {
    if (path.startsWith('/staff/')) assert.equal(access, 'staff', name);
  }
});

test('a guest, a made-up token and an ended session get 401 from every guarded route', async (t) => {
  const { store, world, assertAllRefused } = await openFurnished(t);
  await world.colleague.post('/auth/signout');
  for (const client of [store.guest, store.clientFor({ token: 'made-up' }), world.colleague]) {
    await assertAllRefused(client, routesFor('shopper', 'staff'), 401);
  }
});

test('a shopper and former staff get 403 from every staff route', async (t) => {
  const { world, assertAllRefused } = await openFurnished(t);
  await world.staff.delete(`/staff/team/${world.colleague.user.id}`);
  await assertAllRefused(world.owner, routesFor('staff'), 403);
  await assertAllRefused(world.colleague, routesFor('staff'), 403);
});

test("another shopper's record is 404, for former staff too", async (t) => {
  const { world, assertAllRefused } = await openFurnished(t);
  await world.staff.delete(`/staff/team/${world.colleague.user.id}`);
  const routes = ROUTES.filter(({ path }) => NAMES_OWNERS_RECORD.test(path));
  await assertAllRefused(world.reviewer, routes, 404);
  await assertAllRefused(world.colleague, routes, 404);
});

test('the same requests get through for the owner and for staff, and are never cached', async (t) => {
  const { world, call } = await openFurnished(t);
  const unknownRecord = /webhook|alerts\/:id|failed-jobs\/:id|report$|block-author$/;
  const isRemoval = ({ name }) => /^DELETE|signout/.test(name);
  for (const route of ROUTES.toSorted((a, b) => isRemoval(a) - isRemoval(b))) {
    if (route.path === '/auth/signout' || unknownRecord.test(route.path)) continue;
    const reply = await call(route.access === 'staff' ? world.staff : world.owner, route);
    assert.ok([200, 402, 409, 422].includes(reply.status), `${route.name}: ${reply.bytes}`);
    assert.match(reply.headers['cache-control'], /no-store|private/, route.name);
  }
});

test('no route shows a guest or another shopper what is private, whatever id it gets', async (t) => {
  const { store, world, call } = await openFurnished(t);
  const callers = [
    [store.guest, routesFor('public')],
    [world.reviewer, routesFor('public', 'shopper')],
  ];
  for (const [client, routes] of callers) {
    for (const route of routes.filter(({ path }) => !/^\/auth\/sign(in|out)/.test(path))) {
      for (const id of route.path.includes(':') ? idsIn(world) : ['']) {
        const { bytes, headers } = await call(client, route, { id });
        assert.doesNotMatch(bytes.toString(), SECRET, route.name);
        assert.doesNotMatch(headers['content-type'], /image/, route.name);
      }
    }
  }
  // The calls above tried to put the drafts on each of this shopper's lists.
  for (const route of routesFor('shopper').filter(({ method }) => method === 'GET')) {
    assert.doesNotMatch((await call(world.reviewer, route)).bytes.toString(), SECRET, route.name);
  }
});

test('an unpublished product is in no count, suggestion, price, page or sitemap', async (t) => {
  const { store, world } = await openFurnished(t);
  const { guest } = store;
  const { total, facets } = await guest.get('/products');
  assert.deepEqual([total, facets.collection[0].count, facets.finish], [1, 1, []]);
  assert.equal((await guest.get(`/products/${world.product.id}`)).ratingCount, 1);

  const replies = [await guest.get('/collections'), await guest.get('/products?nearColor=008080')];
  for (const typed of [STAFF_ONLY.slice(0, 5), STAFF_ONLY.replace('sc', 'c')]) {
    replies.push(await guest.get(`/products?query=${typed}`));
    replies.push(await guest.get(`/suggestions?query=${typed}`));
  }
  for (const { handle, variants } of [world.draft, world.scheduled]) {
    const lines = [{ variantId: variants[0].id, qty: 1 }];
    replies.push((await guest.call('POST', '/quote', { lines })).body);
    replies.push(await addToCart(world.reviewer, variants[0].id));
    replies.push((await guest.call('GET', `/products/${handle}`)).body);
  }
  const { id } = world.draft;
  for (const url of ['/sitemap/0', '/sitemap/1', `/products/${id}`, `/product/${id}`]) {
    replies.push((await store.app.inject({ url })).body);
  }
  for (const reply of replies) assert.doesNotMatch(JSON.stringify(reply), SECRET);
});

test('the OpenAPI document has every route, with its summary and who may call it', async (t) => {
  const { guest } = await openTestShop(t);
  const { paths } = await guest.get('/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { summary, security }]) =>
      [method.toUpperCase(), path.replace(/{(\w+)}/g, ':$1'), summary, security.length].join(' '),
    ),
  );
  const served = ROUTES.map(({ method, path, summary, access }) =>
    [method, `/api${path}`, summary, access === 'public' ? 0 : 1].join(' '),
  );
  assert.deepEqual(documented.sort(), served.sort());
});
