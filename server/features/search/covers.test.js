import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const photo = (name) => `https://example.com/${name}.jpg`;

test("a collection's cover is its picture, or its newest photo on sale", async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const { id } = await staff.post('/staff/collections', { title: 'Inks' });
  const cover = async () => (await store.guest.get('/collections')).items[0].coverUrl;
  const add = (fields) => addProduct(staff, { collectionIds: [id], ...fields });
  assert.equal(await cover(), null);

  const newest = await add({ imageUrls: [photo('newest')], publishAt: '2020-06-01' });
  await add({ imageUrls: [photo('older')], publishAt: '2020-01-01' });
  await add({ imageUrls: [photo('draft')], status: 'draft' });
  await add({ title: 'No photo' });
  assert.equal(await cover(), photo('newest'));

  await staff.patch(`/staff/products/${newest.id}`, { status: 'archived' });
  assert.equal(await cover(), photo('older'));
  await staff.patch(`/staff/collections/${id}`, { imageUrl: photo('own') });
  assert.equal(await cover(), photo('own'));
});
