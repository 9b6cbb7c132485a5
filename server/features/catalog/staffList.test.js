import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const withSku = (sku) => [{ label: 'Jar', sku, priceCents: 400, stock: 2 }];

test('staff find products of any status by title words or the start of a SKU', async (t) => {
  const staff = await (await openTestShop(t)).signUpStaff();
  const inks = await staff.post('/staff/collections', { title: 'Inks' });
  await addProduct(staff, { title: "Witch's Brew", status: 'draft', variants: withSku('GL-064') });
  await addProduct(staff, {
    title: '100% Gold Leaf',
    status: 'archived',
    variants: withSku('GL-0641'),
  });
  await addProduct(staff, { title: 'Gold Ink', publishAt: '2099-01-01', collectionIds: [inks.id] });
  await addProduct(staff, { title: 'Teal Ink' });

  const cases = [
    [{ query: 'ink GOLD' }, ['Gold Ink']],
    [{ query: 'witch’s' }, ["Witch's Brew"]],
    [{ query: 'gl-06' }, ['100% Gold Leaf', "Witch's Brew"]],
    [{ query: '%' }, ['100% Gold Leaf']],
    [{ query: '_' }, []],
    [{ standing: 'scheduled' }, ['Gold Ink']],
    [{ standing: 'active', query: 'ink' }, ['Teal Ink']],
    [{ collectionId: inks.id }, ['Gold Ink']],
  ];
  for (const [filters, titles] of cases) {
    const { items } = await staff.get(`/staff/products?${new URLSearchParams(filters)}`);
    assert.deepEqual(
      items.map(({ title }) => title),
      titles,
    );
  }
  const first = await staff.get('/staff/products?limit=3');
  const rest = await staff.get(`/staff/products?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual([first.total, rest.items.map(({ standing }) => standing)], [4, ['draft']]);

  const scanned = await staff.get('/staff/variants?query=gl-064');
  assert.deepEqual(
    scanned.items.map(({ sku }) => sku),
    ['GL-064', 'GL-0641'],
  );
});

test('accents do not count, in a title or a search, and a new title is the one found', async (t) => {
  const staff = await (await openTestShop(t)).signUpStaff();
  const { id } = await addProduct(staff, { title: 'CRÈME Brûlée Mica' });
  const totals = async (query) => [
    (await staff.get(`/staff/products?${new URLSearchParams({ query })}`)).total,
    (await staff.get(`/staff/variants?${new URLSearchParams({ query })}`)).total,
  ];
  assert.deepEqual(await totals('creme brulee'), [1, 1]);
  assert.deepEqual(await totals('crème micà'), [1, 1]);

  await staff.patch(`/staff/products/${id}`, { title: 'Piñata Mica' });
  assert.deepEqual(await totals('creme'), [0, 0]);
  assert.deepEqual(await totals('pinata'), [1, 1]);
});

test('matches by title, by SKU and by both are paged as one list', async (t) => {
  const staff = await (await openTestShop(t)).signUpStaff();
  const wanted = [];
  for (let n = 0; n < 12; n += 1) {
    const { id } = await addProduct(staff, {
      title: n % 2 ? 'Mica' : 'Ink',
      variants: withSku(n % 3 ? 'X' : `MICA-${n}`),
    });
    if (n % 2 === 1 || n % 3 === 0) wanted.unshift(id);
  }
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await staff.get(`/staff/products?query=mica&limit=3&cursor=${cursor}`);
    assert.equal(page.total, wanted.length);
    found.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  assert.deepEqual(found, wanted);
});

test('bulk sales do not stack, end at the regular price, and are logged', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const products = [
    await addProduct(staff, { priceCents: 1999 }),
    await addProduct(staff, { priceCents: 1 }),
  ];
  const ids = products.map(({ id }) => id);
  async function reprice(mode, value) {
    await staff.post('/staff/products/bulk', { ids, price: { mode, value } });
    const shown = await Promise.all(ids.map((id) => store.guest.get(`/products/${id}`)));
    return shown.map(
      ({ variants: [{ priceCents, compareAtCents }] }) => `${priceCents} ${compareAtCents}`,
    );
  }
  assert.deepEqual(await reprice('sale', 10), ['1799 1999', '1 1']);
  assert.deepEqual(await reprice('sale', 75), ['500 1999', '1 1']);
  assert.deepEqual(await reprice('end_sale'), ['1999 null', '1 null']);
  assert.deepEqual(await reprice('raise', 10), ['2199 null', '1 null']);
  assert.deepEqual(await reprice('set', 435), ['435 null', '435 null']);
  const log = await store.shop.db.selectFrom('staffActions').select('text').orderBy('id').execute();
  assert.equal(log[0].text, 'Put Rose Gold Glitter on sale at 10% off (1 variant)');
});

test('a bulk edit changes every product or none', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const draft = await addProduct(staff, { status: 'draft', tags: ['Summer', 'fine'] });
  const drop = await addProduct(staff, { publishAt: '2099-01-01' });
  const ids = [draft.id, drop.id];
  const edit = { ids, status: 'active', addTags: ['fall'], removeTags: ['summer'] };
  const statusOf = async (more) =>
    (await staff.call('POST', '/staff/products/bulk', { ...edit, ...more })).status;

  assert.equal(await statusOf({ ids: [...ids, 'gone'] }), 404);
  assert.equal(await statusOf({ price: { mode: 'sale', value: 100 } }), 422);
  assert.equal(await statusOf({ addTags: ['x'.repeat(256)] }), 422);
  assert.deepEqual(await staff.get(`/staff/products/${draft.id}`), draft);

  assert.equal(await statusOf({}), 200);
  const shown = await Promise.all(ids.map((id) => store.guest.get(`/products/${id}`)));
  assert.deepEqual(
    shown.map(({ tags }) => tags),
    [['fine', 'fall'], ['fall']],
  );
});
