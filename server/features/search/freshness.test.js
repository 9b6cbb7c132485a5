import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../adapters/database/database.js';
import { readSettings } from '../../settings.js';
import { openShop, timestamp, transact } from '../../shop.js';
import { addProduct, addToCart, checkOut } from '../../testing/shopping.js';
import { openTestShop, POSTGRES_URL } from '../../testing/testShop.js';
import { noteCatalogChange } from './changes.js';
import { liveIndexOf } from './liveIndex.js';

async function openStore(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const find = (asked = '') => store.guest.get(`/products?${asked}`);
  const titles = async (asked) => (await find(asked)).items.map(({ title }) => title).sort();
  /** A second connection to the same store, as another process would have. */
  async function openOther() {
    const other = await openShop(readSettings(store.env), { features: [] });
    store.shop.onClose(other.close);
    return other;
  }
  return { store, staff, find, titles, openOther };
}

async function retitle(tx, ids, title) {
  await tx.db.updateTable('products').set({ title }).where('id', 'in', ids).execute();
  await noteCatalogChange(tx, ids);
}

const addMany = (shop, count) =>
  transact(shop, async (tx) => {
    const ids = Array.from({ length: count }, () => newId());
    const now = timestamp(tx);
    const shared = { title: 'Bead', status: 'active', publishAt: now, createdAt: now };
    const variant = { position: 0, label: 'Bag', priceCents: 100 };
    await tx.db
      .insertInto('products')
      .values(ids.map((id) => ({ id, handle: id, ...shared })))
      .execute();
    await tx.db
      .insertInto('variants')
      .values(ids.map((productId) => ({ id: newId(), productId, ...variant })))
      .execute();
    await noteCatalogChange(tx, ids);
    return ids;
  });

test("a process's own edits show at once", async (t) => {
  const { staff, find, titles } = await openStore(t);
  const { id, variants } = await addProduct(staff, { title: 'Opal', tags: ['color:teal'] });
  assert.deepEqual(await titles('query=opal'), ['Opal']);

  await staff.patch(`/staff/products/${id}`, { title: 'Ruby', tags: ['color:red'] });
  await staff.patch(`/staff/variants/${variants[0].id}`, { priceCents: 250 });
  assert.deepEqual(await titles('query=opal'), []);
  const { items, facets } = await find('query=ruby');
  assert.deepEqual([items[0].priceCents, facets.color], [250, [{ value: 'red', count: 1 }]]);

  await staff.patch(`/staff/products/${id}`, { status: 'archived' });
  assert.deepEqual((await find()).facets.color, []);
  assert.deepEqual(await titles('query=ruby'), []);
});

test('a hold sells a card out without indexing its words again', async (t) => {
  const { store, staff, find } = await openStore(t);
  const { variants } = await addProduct(staff, { stock: 1 });
  assert.equal((await find('inStock=true')).total, 1);
  const shopper = await store.signUp();
  await addToCart(shopper, variants[0].id);
  await checkOut(shopper);
  assert.equal((await find('inStock=true')).total, 0);
  assert.equal((await liveIndexOf(store.shop).current()).retiredCount, 0);
});

test('the last unit is in stock for the shopper who holds it, and for nobody else', async (t) => {
  const { store, staff, find } = await openStore(t);
  const { variants } = await addProduct(staff, { stock: 1 });
  const [holder, other] = [await store.signUp(), await store.signUp()];
  await addToCart(holder, variants[0].id);
  await checkOut(holder);
  const seenBy = async (client) => [
    (await client.get('/products')).items[0].inStock,
    (await client.get('/products?inStock=true')).total,
  ];
  assert.deepEqual(await seenBy(holder), [true, 1]);
  assert.deepEqual(await seenBy(other), [false, 0]);
  assert.deepEqual(await seenBy(holder), [true, 1]);
  assert.equal((await find()).items[0].inStock, false);
});

test('renaming or deleting a collection changes what its products are found by', async (t) => {
  const { staff, find, titles } = await openStore(t);
  const { id, slug } = await staff.post('/staff/collections', { title: 'Halloween' });
  await addProduct(staff, { title: 'Bat', collectionIds: [id] });
  assert.deepEqual(await titles('query=halloween'), ['Bat']);

  await staff.patch(`/staff/collections/${id}`, { title: 'Spooky' });
  assert.deepEqual([await titles('query=halloween'), await titles('query=spooky')], [[], ['Bat']]);
  await staff.delete(`/staff/collections/${id}`);
  const { total, facets } = await find(`collection=${slug}`);
  assert.deepEqual([total, facets.collection, await titles()], [0, [], ['Bat']]);
});

test('a scheduled product appears when its time comes, as the newest', async (t) => {
  const { store, staff, find } = await openStore(t);
  await addProduct(staff, { title: 'Drop', publishAt: timestamp(store.shop, 60) });
  await addProduct(staff, { title: 'Regular' });
  await store.restart();
  store.advance(55);
  assert.equal((await find()).total, 1);
  store.advance(5);
  assert.equal((await find('sort=newest')).items[0].title, 'Drop');
});

test("another process's changes show after the next look at the log", async (t) => {
  const { store, find, openOther } = await openStore(t);
  await addMany(await openOther(), 450);
  await store.settle();
  assert.equal((await find('query=bead')).total, 450);
});

test(
  'a change that commits after a later one is not missed',
  { skip: !POSTGRES_URL && 'only PostgreSQL commits out of order' },
  async (t) => {
    const { store, staff, titles, openOther } = await openStore(t);
    const [slow, quick] = [await addProduct(staff), await addProduct(staff)];
    const other = await openOther();
    await transact(other, async (tx) => {
      await retitle(tx, [slow.id], 'Slow');
      await transact(other, (later) => retitle(later, [quick.id], 'Quick'));
      await store.settle();
      assert.deepEqual(await titles(), ['Quick', slow.title]);
    });
    await store.settle();
    assert.deepEqual(await titles(), ['Quick', 'Slow']);
  },
);

test('the log is pruned, and a process that fell behind it reads everything again', async (t) => {
  const { store, staff, titles, openOther } = await openStore(t);
  const { id } = await addProduct(staff);
  assert.equal((await titles()).length, 1);
  const log = store.shop.db.selectFrom('catalogChanges').select('id');
  await transact(await openOther(), async (tx) => {
    await tx.db.updateTable('products').set({ title: 'Unlogged' }).where('id', '=', id).execute();
    const row = { origin: 'elsewhere', productIds: ['gone'], createdAt: timestamp(tx) };
    await tx.db.insertInto('catalogChanges').values(Array(1200).fill(row)).execute();
  });
  await store.settle();
  assert.equal((await log.execute()).length, 1201);

  store.advance(601);
  await store.settle();
  assert.equal((await log.execute()).length, 1000);
  assert.deepEqual(await titles(), ['Unlogged']);
});

test('the index is rebuilt once it is mostly retired slots, and keeps edits made meanwhile', async (t) => {
  const { store, find } = await openStore(t);
  const ids = await addMany(store.shop, 600);
  for (const title of ['Charm', 'Button']) {
    await find();
    await transact(store.shop, (tx) => retitle(tx, ids, title));
  }
  assert.equal((await find('query=button')).total, 600);

  const live = liveIndexOf(store.shop);
  const rebuilding = live.follow();
  await transact(store.shop, (tx) => retitle(tx, [ids[0]], 'Sequin'));
  assert.equal((await find('query=sequin')).total, 1);
  await rebuilding;
  assert.ok((await live.current()).retiredCount <= 1);
  assert.deepEqual([(await find('query=sequin')).total, (await find()).total], [1, 600]);
});
