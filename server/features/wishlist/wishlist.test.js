import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct, addToCart, checkOut } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const MICA = {
  title: 'Mica',
  variants: [
    { label: 'Teal', priceCents: 400, stock: 0 },
    { label: 'Gold', priceCents: 900, stock: 1 },
  ],
};

async function setUp(t) {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  return { store, staff, shopper, mica: await addProduct(staff, MICA) };
}

test('a product is saved once, for its shopper alone, until it is removed', async (t) => {
  const { store, shopper, mica } = await setUp(t);
  const path = `/wishlist/${mica.id}`;
  await Promise.all([shopper.put(path), shopper.put(path)]);

  const { items, total } = await shopper.get('/wishlist');
  assert.equal(total, 1);
  const [{ productId, available, inStock, priceCents, hasPriceRange }] = items;
  assert.deepEqual(
    { productId, available, inStock, priceCents, hasPriceRange },
    { productId: mica.id, available: true, inStock: true, priceCents: 400, hasPriceRange: true },
  );
  assert.deepEqual(await shopper.get('/wishlist-ids'), { productIds: [mica.id] });

  const other = await store.signUp();
  assert.deepEqual((await other.delete(path)).items, []);
  assert.equal((await shopper.get('/wishlist')).total, 1);
  assert.deepEqual((await shopper.delete(path)).items, []);
});

test("a saved variant shows its own price and stock, counting the shopper's hold", async (t) => {
  const { shopper, mica } = await setUp(t);
  const [teal, gold] = mica.variants;
  const save = async (variant) => {
    const { items } = await shopper.put(`/wishlist/${mica.id}`, { variantId: variant.id });
    return items.map(({ label, priceCents, inStock }) => [label, priceCents, inStock]);
  };
  assert.deepEqual(await save(teal), [['Teal', 400, false]]);
  await addToCart(shopper, gold.id);
  await checkOut(shopper);
  assert.deepEqual(await save(gold), [['Gold', 900, true]]);
});

test('an archived product or variant stays, marked unavailable', async (t) => {
  const { staff, shopper, mica } = await setUp(t);
  const glitter = await addProduct(staff);
  await shopper.put(`/wishlist/${mica.id}`, { variantId: mica.variants[0].id });
  await shopper.put(`/wishlist/${glitter.id}`);
  await staff.patch(`/staff/variants/${mica.variants[0].id}`, { archived: true });
  await staff.patch(`/staff/products/${glitter.id}`, { status: 'archived' });

  const { items } = await shopper.get('/wishlist');
  assert.deepEqual(
    items.map(({ title, available, priceCents }) => [title, available, priceCents]),
    [
      [glitter.title, false, null],
      ['Mica', false, null],
    ],
  );
});

test("a draft, an unknown product and another product's variant cannot be saved", async (t) => {
  const { staff, shopper, mica } = await setUp(t);
  const draft = await addProduct(staff, { status: 'draft' });
  for (const [id, body] of [
    [draft.id, {}],
    ['nothing', {}],
    [mica.id, { variantId: draft.variants[0].id }],
  ]) {
    assert.equal((await shopper.call('PUT', `/wishlist/${id}`, body)).status, 404);
  }
});

test('the list pages, newest first', async (t) => {
  const { staff, shopper, mica } = await setUp(t);
  const glitter = await addProduct(staff);
  for (const { id } of [mica, glitter]) await shopper.put(`/wishlist/${id}`);
  const first = await shopper.get('/wishlist?limit=1');
  const second = await shopper.get(`/wishlist?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].productId, second.items[0].productId], [glitter.id, mica.id]);
  assert.deepEqual([second.total, second.nextCursor], [2, null]);
});
