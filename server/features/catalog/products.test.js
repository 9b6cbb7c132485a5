import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct, addToCart, buy, checkOut } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

async function openWithStaff(t) {
  const store = await openTestShop(t);
  const statusOf = async ({ id }) => (await store.guest.call('GET', `/products/${id}`)).status;
  return { store, staff: await store.signUpStaff(), statusOf };
}

test('a new product is on sale at once, by id and by handle, with its variants in order', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const glitter = await staff.post('/staff/collections', { title: 'Glitter' });
  const added = await addProduct(staff, {
    title: " Witch's Crème ",
    collectionIds: [glitter.id],
    tags: ['Color: Teal', 'chunky', 'chunky', ' '],
    variants: [
      { label: '8 oz', priceCents: 1900, stock: 0, colorHex: '#2A9D8F' },
      { label: '2 oz', sku: 'GL-1', priceCents: 600, compareAtCents: 800, stock: 4 },
    ],
  });

  const product = await store.guest.get('/products/witchs-creme');
  assert.deepEqual(await store.guest.get(`/products/${added.id}`), product);
  assert.equal(product.title, "Witch's Crème");
  assert.deepEqual(product.collectionIds, [glitter.id]);
  assert.deepEqual(product.tags, ['color:teal', 'chunky']);
  assert.deepEqual(
    product.variants.map((v) => [v.label, v.stock, v.compareAtCents, v.colorHex, v.held]),
    [
      ['8 oz', 0, null, '#2a9d8f', undefined],
      ['2 oz', 4, 800, null, undefined],
    ],
  );
});

test('products of one title, added at once, each get a handle', async (t) => {
  const { staff } = await openWithStaff(t);
  const products = await Promise.all(
    Array.from({ length: 6 }, () => addProduct(staff, { title: 'Mica' })),
  );
  assert.equal(new Set(products.map(({ handle }) => handle)).size, 6);
  const other = products.find(({ handle }) => handle !== 'mica');
  const taken = await staff.call('PATCH', `/staff/products/${other.id}`, { handle: 'mica' });
  assert.equal(taken.body.error.fields.handle, 'That link name is already in use.');
});

test('a product that breaks a rule is refused at its field, and nothing is written', async (t) => {
  const { staff } = await openWithStaff(t);
  const good = { label: '2 oz', priceCents: 100, stock: 1 };
  const cases = [
    ['title', { title: '  ' }],
    ['imageUrls', { imageUrls: ['javascript:alert(1)'] }],
    ['collectionIds', { collectionIds: ['gone'] }],
    ['maxPerShopper', { maxPerShopper: 0 }],
    ['publishAt', { publishAt: '2027-02-30' }],
    ['optionNames', { optionNames: ['A', 'B', 'C', 'D'] }],
    ['variants', { variants: [] }],
    ['variants', { variants: [good, { ...good, label: '2 OZ' }] }],
    ['variants', { optionNames: ['Size', 'Color'], variants: [{ ...good, options: ['2 oz'] }] }],
    ['priceCents', { variants: [{ ...good, priceCents: 0 }] }],
    ['stock', { variants: [{ ...good, stock: -1 }] }],
    ['colorHex', { variants: [{ ...good, colorHex: 'teal' }] }],
  ];
  for (const [field, fault] of cases) {
    const reply = await staff.call('POST', '/staff/products', {
      title: 'Ink',
      variants: [good],
      ...fault,
    });
    assert.deepEqual([reply.status, Object.keys(reply.body.error?.fields ?? {})], [422, [field]]);
  }
  assert.equal((await staff.get('/staff/products')).total, 0);
});

test('a product takes 2,048 variants and no more', async (t) => {
  const { staff } = await openWithStaff(t);
  const variants = Array.from({ length: 2048 }, (_, n) => ({
    label: `No. ${n}`,
    priceCents: 5,
    stock: 1,
  }));
  const product = await addProduct(staff, { variants });
  assert.deepEqual(
    product.variants.map(({ label }) => label),
    variants.map(({ label }) => label),
  );
  const more = { variants: [{ label: 'One more', priceCents: 5 }] };
  assert.equal((await staff.call('PATCH', `/staff/products/${product.id}`, more)).status, 422);
});

test("shoppers cannot fetch a draft, the archive or a drop before the store's clock reaches it", async (t) => {
  const { store, staff, statusOf } = await openWithStaff(t);
  const draft = await addProduct(staff, { status: 'draft' });
  const archived = await addProduct(staff, { status: 'archived' });
  const drop = await addProduct(staff, { publishAt: '2099-01-31T10:00' });

  store.setClock('2099-01-31T15:59:00Z');
  assert.deepEqual(await Promise.all([draft, archived, drop].map(statusOf)), [404, 404, 404]);
  store.setClock('2099-01-31T16:00:00Z');
  assert.deepEqual(await Promise.all([draft, archived, drop].map(statusOf)), [404, 404, 200]);
});

test('a draft is new from the time that it is published', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const draft = await addProduct(staff, { status: 'draft' });
  store.advance(3600);
  const { publishAt } = await staff.patch(`/staff/products/${draft.id}`, { status: 'active' });
  assert.ok(Date.parse(publishAt) - Date.parse(draft.createdAt) >= 3_600_000);
});

test('an archived variant is hidden from shoppers, and the last one cannot be archived', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const { id, variants } = await addProduct(staff, {
    variants: ['S', 'L'].map((label) => ({ label, priceCents: 100, stock: 1 })),
  });
  const archive = (variant) =>
    staff.call('PATCH', `/staff/variants/${variant.id}`, { archived: true });
  assert.equal((await archive(variants[0])).status, 200);
  assert.equal((await archive(variants[1])).status, 422);
  assert.deepEqual(
    (await store.guest.get(`/products/${id}`)).variants.map(({ label }) => label),
    ['L'],
  );
});

test('an archived variant without a price needs one to come back', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const { id, variants } = await addProduct(staff, { status: 'archived' });
  await store.shop.db.updateTable('variants').set({ priceCents: 0, archived: true }).execute();
  const restore = (more) =>
    staff.call('PATCH', `/staff/variants/${variants[0].id}`, { archived: false, ...more });
  assert.equal((await staff.patch(`/staff/products/${id}`, { title: 'Sample' })).title, 'Sample');
  assert.equal((await restore()).status, 422);
  assert.equal((await restore({ priceCents: 50 })).status, 200);
});

test("shoppers see stock less other people's holds, until those expire", async (t) => {
  const { store, staff } = await openWithStaff(t);
  const { id, variants } = await addProduct(staff, { stock: 4 });
  const holder = await store.signUp();
  const stockFor = async (client) => (await client.get(`/products/${id}`)).variants[0].stock;
  await addToCart(holder, variants[0].id, 3);
  await checkOut(holder);
  assert.deepEqual([await stockFor(store.guest), await stockFor(holder)], [1, 4]);

  store.advance(1801);
  await store.settle();
  assert.equal(await stockFor(store.guest), 4);
});

test('saving a product as it was opened does not undo a sale', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const opened = await addProduct(staff, { title: 'Gliter', stock: 10 });
  await buy(await store.signUp(), opened.variants[0].id, { qty: 3 });
  const saved = await staff.patch(`/staff/products/${opened.id}`, { ...opened, title: 'Glitter' });
  assert.deepEqual([saved.title, saved.variants[0].stock], ['Glitter', 7]);
  assert.equal(
    (await staff.patch(`/staff/variants/${opened.variants[0].id}`, { stock: 10 })).stock,
    7,
  );
});

test('of simultaneous edits, those of different fields all stand and those of one field clash', async (t) => {
  const { staff } = await openWithStaff(t);
  const opened = await addProduct(staff);
  const edit = (changes) => {
    const lastSeen = Object.fromEntries(Object.keys(changes).map((name) => [name, opened[name]]));
    return staff.call('PATCH', `/staff/products/${opened.id}`, { ...changes, lastSeen });
  };
  const replies = await Promise.all([
    edit({ description: 'Fine' }),
    edit({ tags: ['new'] }),
    ...['A', 'B', 'C'].map((title) => edit({ title })),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 409, 409]);
  const { description, tags } = await staff.get(`/staff/products/${opened.id}`);
  assert.deepEqual([description, tags], ['Fine', ['new']]);
});

test('a clash writes nothing until staff choose whose value stands', async (t) => {
  const { staff } = await openWithStaff(t);
  const { id, variants } = await addProduct(staff, { priceCents: 1000 });
  const path = `/staff/products/${id}`;
  const state = ({ title, variants: [{ priceCents }] }) => [title, priceCents];
  await staff.patch(`/staff/variants/${variants[0].id}`, { priceCents: 1200 });
  const stale = {
    title: 'Renamed',
    variants: [{ id: variants[0].id, priceCents: 900, lastSeen: { priceCents: 1000 } }],
  };

  assert.match((await staff.call('PATCH', path, stale)).body.error.message, /the price of 2 oz/);
  assert.deepEqual(state(await staff.get(path)), ['Rose Gold Glitter', 1200]);
  assert.deepEqual(state(await staff.patch(path, { ...stale, onClash: 'skip' })), [
    'Renamed',
    1200,
  ]);
  assert.deepEqual(state(await staff.patch(path, { ...stale, onClash: 'overwrite' })), [
    'Renamed',
    900,
  ]);
});

test('a change of price is in the staff log', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const { variants } = await addProduct(staff, { priceCents: 1000 });
  for (const changes of [{ sku: 'GL-1', priceCents: 1000 }, { priceCents: 1250 }])
    await staff.patch(`/staff/variants/${variants[0].id}`, changes);
  assert.deepEqual(
    (await store.shop.db.selectFrom('staffActions').selectAll().execute()).map((entry) => [
      entry.staffName,
      entry.text,
    ]),
    [['Test Staff', 'Changed the price of Rose Gold Glitter (2 oz) from $10.00 to $12.50']],
  );
});

test('collections keep their order, and deleting one keeps its products', async (t) => {
  const { store, staff } = await openWithStaff(t);
  const inks = await staff.post('/staff/collections', { title: 'Alcohol Inks' });
  const molds = await staff.post('/staff/collections', { title: 'Molds' });
  const { id } = await addProduct(staff, { collectionIds: [inks.id, molds.id] });
  await staff.put('/staff/collections/order', { ids: [molds.id, inks.id] });
  await staff.patch(`/staff/collections/${inks.id}`, { title: 'Inks' });
  assert.deepEqual(
    (await staff.get('/staff/collections')).items.map((item) => [
      item.title,
      item.slug,
      item.productCount,
    ]),
    [
      ['Molds', 'molds', 1],
      ['Inks', 'alcohol-inks', 1],
    ],
  );

  await staff.delete(`/staff/collections/${molds.id}`);
  await staff.patch(`/staff/collections/${inks.id}`, { title: 'Dyes', slug: 'dyes' });
  for (const [search, total] of [
    ['collection=molds', 0],
    ['query=dyes', 1],
    ['collection=dyes', 1],
  ])
    assert.equal((await store.guest.get(`/products?${search}`)).total, total);
  assert.deepEqual((await store.guest.get(`/products/${id}`)).collectionIds, [inks.id]);
});

test('a product whose variants are all archived is not published until one is restored', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const { id, variants } = await addProduct(staff, { status: 'draft' });
  await store.shop.db.updateTable('variants').set({ archived: true }).execute();
  const status = 'active';
  for (const reply of [
    await staff.call('POST', '/staff/products/bulk', { ids: [id], status }),
    await staff.call('PATCH', `/staff/products/${id}`, { status }),
  ]) {
    assert.deepEqual([reply.status, reply.body.error.code], [422, 'nothing_to_sell']);
  }
  await staff.patch(`/staff/products/${id}`, {
    status,
    variants: [{ id: variants[0].id, archived: false }],
  });
  assert.equal((await store.guest.get(`/products/${id}`)).status, status);
});
