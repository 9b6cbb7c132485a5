import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

test('many products join and leave collections at once, or none do', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const inks = await staff.post('/staff/collections', { title: 'Inks' });
  const gifts = await staff.post('/staff/collections', { title: 'Gifts' });
  const plum = await addProduct(staff, { collectionIds: [inks.id] });
  const moss = await addProduct(staff, { collectionIds: [inks.id, gifts.id] });
  const edit = async (changes) =>
    (await staff.call('POST', '/staff/products/bulk', { ids: [plum.id, moss.id], ...changes }))
      .status;
  const totals = () =>
    Promise.all(
      [inks, gifts].map(
        async ({ slug }) => (await store.guest.get(`/products?collection=${slug}`)).total,
      ),
    );

  assert.equal(await edit({ removeCollectionIds: [inks.id], addCollectionIds: ['gone'] }), 422);
  assert.deepEqual(await totals(), [2, 1]);

  assert.equal(await edit({ removeCollectionIds: [inks.id], addCollectionIds: [gifts.id] }), 200);
  assert.deepEqual(await totals(), [0, 2]);
});
