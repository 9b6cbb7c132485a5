import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogOf, fixture } from '../../testing/catalogFiles.js';
import { openTestShop } from '../../testing/testShop.js';

const upload = (staff, text) =>
  staff.post('/staff/imports?fileName=products.csv', Buffer.from(text));
const partsOf = ({ shop }) => shop.db.selectFrom('importFileParts').select('position').execute();

test('staff preview a file and confirm it once, even on a server that did not take it', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  // Empty rows make it long enough to be kept in several parts.
  const { id, status } = await upload(
    staff,
    fixture('shopify').replace('\ncreme', `${'\n'.padEnd(999).repeat(1200)}\ncreme`),
  );
  const path = `/staff/imports/${id}`;
  assert.equal(status, 'checking');
  assert.equal((await staff.call('POST', `${path}/start`, {})).status, 409);

  await store.restart();
  await store.settle();
  const preview = await staff.get(path);
  assert.deepEqual(
    [preview.status, preview.report.productsAdded, preview.report.uncounted],
    ['ready', 3, 1],
  );
  assert.deepEqual(await catalogOf(store), {});

  const taps = await Promise.all(
    [1, 2].map(() => staff.call('POST', `${path}/start`, { untrackedStock: 6 })),
  );
  assert.deepEqual(taps.map((reply) => reply.status).sort(), [200, 409]);
  await store.runJobs();
  const finished = await staff.get(path);
  assert.deepEqual([finished.status, finished.done, finished.report.startingStock], ['done', 3, 6]);
  assert.equal((await store.guest.get('/products/creme-brulee-glitter')).variants[0].stock, 6);
  const logged = await store.shop.db.selectFrom('staffActions').select('text').execute();
  assert.match(logged[0].text, /^Imported products.csv: 3 products added/);

  await store.settle();
  assert.deepEqual(await partsOf(store), []);
});

test('a bad upload says why, and a forgotten preview is removed', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  assert.equal((await staff.call('POST', '/staff/imports', Buffer.alloc(0))).status, 422);
  const bad = await upload(staff, fixture('shopify').replace('4.35', 'four'));
  await upload(staff, fixture('etsy'));
  await store.settle();
  assert.match((await staff.get(`/staff/imports/${bad.id}`)).refusal, /Row 2, Variant Price/);

  store.advance(25 * 3600);
  await store.settle();
  assert.deepEqual(
    (await staff.get('/staff/imports')).items.map((one) => one.status),
    ['refused'],
  );
  assert.deepEqual(await partsOf(store), []);
});
