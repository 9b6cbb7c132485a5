import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../adapters/database/database.js';
import { addProduct, addToCart, checkOut } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { announceRestocks, RELEASE_SETTLES_SECONDS } from './announce.js';

async function setUp(t, stock) {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  const product = await addProduct(staff, { stock });
  const variantId = product.variants[0].id;
  return {
    ...{ store, staff, shopper, product, variantId },
    path: `/restock-alerts/${variantId}`,
    receive: (change) => staff.post(`/staff/variants/${variantId}/stock`, { change }),
    async restockNotices() {
      await store.settle();
      const { items } = await shopper.get('/notices');
      return items.filter(({ kind }) => kind === 'restock').map(({ text }) => text);
    },
  };
}

/** Another shopper holds one unit, and gets a way to let it go. */
async function hold(store, variantId) {
  const holder = await store.signUp();
  await addToCart(holder, variantId);
  const { order } = await checkOut(holder);
  return () => holder.post(`/orders/${order.id}/cancel`);
}

test('a restock gives one notice and one mail, without the promotion opt-in', async (t) => {
  const { staff, shopper, path, receive, restockNotices } = await setUp(t, 0);
  await shopper.put(path);
  await shopper.put(path);
  assert.deepEqual(await restockNotices(), []);

  await receive(5);
  assert.deepEqual(await restockNotices(), ['Rose Gold Glitter (2 oz) is back in stock.']);
  await receive(-5);
  await receive(5);
  assert.equal((await restockNotices()).length, 1);
  assert.deepEqual((await shopper.get('/restock-alerts')).items, []);
  const { items: sent } = await staff.get('/staff/outbox');
  assert.equal(sent.filter((item) => JSON.stringify(item).includes('back in stock')).length, 1);
});

test('a restock is noticed behind hundreds of variants that are still sold out', async (t) => {
  const { store, staff, shopper, restockNotices } = await setUp(t, 0);
  const { variants } = await addProduct(staff, {
    variants: Array.from({ length: 300 }, (_, at) => ({
      label: `No. ${at}`,
      priceCents: 500,
      stock: 0,
    })),
  });
  const alerts = variants.map(({ id }) => ({
    id: newId(),
    variantId: id,
    userId: shopper.user.id,
  }));
  await store.shop.db.insertInto('restockAlerts').values(alerts).execute();
  await staff.post(`/staff/variants/${variants[299].id}/stock`, { change: 1 });
  assert.deepEqual(await restockNotices(), ['Rose Gold Glitter (No. 299) is back in stock.']);
});

test('a hold that is released and taken again tells nobody; a lasting release does', async (t) => {
  const { store, shopper, variantId, path, restockNotices } = await setUp(t, 1);
  const release = await hold(store, variantId);
  await shopper.put(path);
  await release();
  assert.deepEqual(await restockNotices(), []);

  const releaseAgain = await hold(store, variantId);
  store.advance(RELEASE_SETTLES_SECONDS + 1);
  assert.deepEqual(await restockNotices(), []);
  await releaseAgain();
  assert.deepEqual(await restockNotices(), []);
  store.advance(RELEASE_SETTLES_SECONDS + 1);
  assert.equal((await restockNotices()).length, 1);
});

test('new stock is announced at once, even just after a release', async (t) => {
  const { store, shopper, variantId, path, receive, restockNotices } = await setUp(t, 1);
  const release = await hold(store, variantId);
  await shopper.put(path);
  await release();
  await receive(1);
  assert.equal((await restockNotices()).length, 1);
});

test('an unpublished product is announced only once it is back on sale', async (t) => {
  const { staff, shopper, product, path, receive, restockNotices } = await setUp(t, 0);
  await shopper.put(path);
  await staff.patch(`/staff/products/${product.id}`, { status: 'draft' });
  await receive(5);
  assert.deepEqual(await restockNotices(), []);
  assert.equal((await shopper.call('PUT', path, {})).status, 404);
  await staff.patch(`/staff/products/${product.id}`, { status: 'active' });
  assert.equal((await restockNotices()).length, 1);
});

test('staff see how many wait; a cancelled alert and a stocked variant add none', async (t) => {
  const { store, staff, shopper, product, variantId, path, receive } = await setUp(t, 0);
  const waiting = async () =>
    (await staff.get(`/staff/restock-alerts?productId=${product.id}`)).items;
  await shopper.put(path);
  await (await store.signUp()).put(path);
  assert.deepEqual(await waiting(), [{ variantId, waiting: 2 }]);
  await shopper.delete(path);
  await receive(1);
  assert.equal((await shopper.call('PUT', path, {})).status, 409);
  assert.deepEqual(await waiting(), [{ variantId, waiting: 1 }]);
});

test('two sweeps at once tell each of a crowd once', async (t) => {
  const { store, variantId, receive } = await setUp(t, 0);
  const { db } = store.shop;
  const crowd = Array.from({ length: 80 }, () => newId());
  const account = { displayName: 'Waiting', passwordHash: '', createdAt: new Date().toISOString() };
  const users = crowd.map((id) => ({ ...account, id, email: `${id}@example.com` }));
  await db.insertInto('users').values(users).execute();
  const alerts = crowd.map((userId) => ({ id: newId(), userId, variantId }));
  await db.insertInto('restockAlerts').values(alerts).execute();

  await receive(1);
  await Promise.all([announceRestocks(store.shop), announceRestocks(store.shop)]);
  const told = await db.selectFrom('notices').select('userId').orderBy('userId').execute();
  assert.deepEqual(
    told.map(({ userId }) => userId),
    crowd,
  );
});
