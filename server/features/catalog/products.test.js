import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

test('a new product is on sale at once, by id and by handle, with its variants in order', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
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
