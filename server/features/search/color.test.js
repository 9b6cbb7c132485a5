import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const titles = (cards) => cards.map(({ title }) => title);

async function openColorStore(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const micas = await staff.post('/staff/collections', { title: 'Micas' });
  const inks = await staff.post('/staff/collections', { title: 'Inks' });
  const add = (title, collection, shades) =>
    addProduct(staff, {
      title,
      collectionIds: [collection.id],
      variants: shades.map(([label, colorHex, stock = 5]) => ({
        label,
        colorHex,
        stock,
        priceCents: 500,
      })),
    });
  const mica = await add('Pearl Mica', micas, [
    ['Gold', '#d2a638'],
    ['Teal', '#149a9b', 0],
  ]);
  await add('Lagoon Mica', micas, [['Jar', '#1fa8a0']]);
  await add('Ocean Ink', inks, [['Bottle', '#10949c']]);
  await add('Cherry Ink', inks, [['Bottle', '#d62430']]);
  await add('Blending Solution', inks, [['Bottle', undefined]]);
  return { store, staff, mica };
}

test('nearColor puts the nearest variant first, within the other filters', async (t) => {
  const { store, mica } = await openColorStore(t);
  const near = (more = '') => store.guest.get(`/products?nearColor=149A9B${more}`);

  const { items } = await near();
  assert.deepEqual(titles(items), ['Pearl Mica', 'Ocean Ink', 'Lagoon Mica', 'Cherry Ink']);
  assert.equal(items[0].variantId, mica.variants[1].id);
  assert.deepEqual(items[0].swatches, [
    { name: 'Teal', colorHex: '#149a9b' },
    { name: 'Gold', colorHex: '#d2a638' },
  ]);
  assert.deepEqual(titles((await near('&inStock=true&collection=micas')).items), [
    'Lagoon Mica',
    'Pearl Mica',
  ]);
  assert.deepEqual(titles((await near('&query=ink')).items), ['Ocean Ink', 'Cherry Ink']);
  const { nextCursor } = await near('&limit=2');
  assert.deepEqual((await near(`&cursor=${nextCursor}`)).items, items.slice(2));
});

test('a variant has matches in other materials, and stand-ins in its own', async (t) => {
  const { store, staff, mica } = await openColorStore(t);
  const path = `/products/${mica.id}/color-matches?variantId=${mica.variants[1].id}`;
  const { otherMaterials, inStockShades } = await store.guest.get(path);
  assert.deepEqual(
    [titles(otherMaterials), titles(inStockShades)],
    [['Ocean Ink'], ['Lagoon Mica']],
  );

  await staff.patch(`/staff/products/${mica.id}`, { status: 'draft' });
  assert.equal((await store.guest.call('GET', path)).status, 404);
});
