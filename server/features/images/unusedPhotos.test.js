import assert from 'node:assert/strict';
import { test } from 'node:test';
import { imageStoreOf } from '../../adapters/imageStore.js';
import { IMAGE_WIDTHS, imageAtWidth } from '../../rules/images.js';
import { plainPhoto } from '../../testing/photos.js';
import { addProduct, buy } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

async function setUp(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  return {
    store,
    staff,
    upload: async (color) => (await staff.post('/staff/images', await plainPhoto(color))).url,
    isServed: async (url) => (await store.app.inject(imageAtWidth(url, 400))).statusCode === 200,
    async waitDays(...steps) {
      for (const days of steps) {
        store.advance(days * 24 * 3600);
        await store.settle();
      }
    },
  };
}

test('a photo goes 30 days after its last use, and any use keeps it', async (t) => {
  const { store, staff, upload, isServed, waitDays } = await setUp(t);
  const colors = ['red', 'blue', 'green', 'gold', 'pink', 'gray', 'navy', 'teal'];
  const urls = await Promise.all(colors.map(upload));
  const [ordered, archived, ofVariant, ofCollection, linked, copied, replaced, neverSaved] = urls;
  const product = await addProduct(staff, { imageUrls: [ordered, replaced] });
  await buy(await store.signUp(), product.variants[0].id);
  const link = `https://shop.example.com${imageAtWidth(linked, 800)}`;
  await staff.patch(`/staff/products/${product.id}`, { imageUrls: [link] });
  await addProduct(staff, { status: 'archived', imageUrls: [archived] });
  // Enough variants that the one with a photo is past the first page.
  const variants = Array.from({ length: 600 }, (_, at) => ({ label: `${at}`, priceCents: 100 }));
  variants.at(-1).imageUrl = ofVariant;
  await addProduct(staff, { status: 'draft', variants });
  await staff.post('/staff/collections', { title: 'Micas', imageUrl: ofCollection });
  const copy = { link: 'https://old.example.com/a.jpg', url: copied };
  await store.shop.db.insertInto('copiedImages').values(copy).execute();
  const files = imageStoreOf(store.shop);
  await files.put(`${'a'.repeat(32)}-400.webp`, Buffer.from("another store's"));

  const gone = async () => {
    const served = await Promise.all(urls.map(isServed));
    return urls.filter((_, at) => !served[at]);
  };
  await waitDays(0, 29);
  assert.deepEqual(await gone(), []);
  await waitDays(1);
  assert.deepEqual(await gone(), [replaced, neverSaved]);
  assert.equal((await files.list()).length, 6 * IMAGE_WIDTHS.length + 1);
});

test('using a photo, or uploading it again, starts its 30 days anew', async (t) => {
  const { staff, upload, isServed, waitDays } = await setUp(t);
  const [reused] = [await upload('red'), await upload('blue')];
  await waitDays(0, 28);
  const { id } = await addProduct(staff, { imageUrls: [reused] });
  await waitDays(1);
  await staff.patch(`/staff/products/${id}`, { imageUrls: [] });
  const uploadedAgain = await upload('blue');
  const served = () => Promise.all([reused, uploadedAgain].map(isServed));

  await waitDays(1, 29);
  assert.deepEqual(await served(), [true, true]);
  await waitDays(1);
  assert.deepEqual(await served(), [false, false]);
});
