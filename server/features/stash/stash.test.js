import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addProduct, addToCart, buy, checkOut } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

async function setUp(t) {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  const product = await addProduct(staff);
  const stash = async () => (await shopper.get('/stash')).items;
  return { store, staff, shopper, product, variantId: product.variants[0].id, stash };
}

test('a paid order fills the stash, and an unpaid one does not', async (t) => {
  const { store, shopper, product, variantId, stash } = await setUp(t);
  const browser = await store.signUp();
  await addToCart(browser, variantId);
  await checkOut(browser);
  await buy(shopper, variantId);
  const { paidAt } = await buy(shopper, variantId);

  assert.deepEqual((await browser.get('/stash')).items, []);
  assert.deepEqual(
    (await stash()).map((item) => [item.title, item.variantId, item.boughtAt, item.paidCents]),
    [[product.title, variantId, paidAt, 1000]],
  );
  assert.deepEqual((await shopper.get('/stash-ids')).items, [
    { productId: product.id, variantId, boughtAt: paidAt },
  ]);
});

test('what was refunded in full leaves the stash', async (t) => {
  const { staff, shopper, variantId, stash } = await setUp(t);
  await staff.post(`/staff/orders/${(await buy(shopper, variantId)).id}/cancel`);
  assert.deepEqual(await stash(), []);

  const order = await buy(shopper, variantId, { qty: 2 });
  const refundOne = () =>
    staff.post(`/staff/orders/${order.id}/refunds`, {
      uuid: randomUUID(),
      lines: [{ variantId, qty: 1 }],
      restock: false,
    });
  await refundOne();
  assert.equal((await stash()).length, 1);
  await refundOne();
  assert.deepEqual(await stash(), []);
});

test('a removed item stays out until it is bought again', async (t) => {
  const { store, shopper, variantId, stash } = await setUp(t);
  await buy(shopper, variantId);
  await shopper.put(`/stash/${variantId}`, { note: ' Half left ' });
  assert.equal((await stash())[0].note, 'Half left');

  await shopper.delete(`/stash/${variantId}`);
  assert.deepEqual(await stash(), []);
  store.advance(1);
  await buy(shopper, variantId);
  assert.equal((await stash())[0].note, '');
});

test('something bought elsewhere can be added, but not a draft', async (t) => {
  const { staff, shopper, variantId, stash } = await setUp(t);
  await shopper.put(`/stash/${variantId}`);
  assert.equal((await stash())[0].boughtAt, null);

  const draft = await addProduct(staff, { status: 'draft' });
  assert.equal((await shopper.call('PUT', `/stash/${draft.variants[0].id}`, {})).status, 404);
  const tooLong = await shopper.call('PUT', `/stash/${variantId}`, { note: 'x'.repeat(201) });
  assert.equal(tooLong.status, 422);
});

test('the stash pages, newest first, past an item removed meanwhile', async (t) => {
  const { store, staff, shopper, variantId } = await setUp(t);
  const newer = (await addProduct(staff, { title: 'Ink' })).variants[0].id;
  await shopper.put(`/stash/${variantId}`);
  store.advance(1);
  await shopper.put(`/stash/${newer}`);

  const first = await shopper.get('/stash?limit=1');
  await shopper.delete(`/stash/${newer}`);
  const second = await shopper.get(`/stash?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].variantId, second.items[0].variantId], [newer, variantId]);
  assert.equal((await shopper.call('GET', '/stash?cursor=nonsense')).status, 400);
});
