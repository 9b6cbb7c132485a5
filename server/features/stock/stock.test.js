import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_STOCK } from '../../rules/limits.js';
import { addProduct, addToCart, buy, checkOut, ship } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

async function openWithStock(t, stock) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const [{ id }] = (await addProduct(staff, { stock })).variants;
  const path = `/staff/variants/${id}`;
  return { store, staff, id, path, edit: (body) => staff.call('POST', `${path}/stock`, body) };
}

test('staff see unsold, held and unshipped units, and a history that adds up', async (t) => {
  const { store, staff, id, path, edit } = await openWithStock(t, 10);
  const shopper = await store.signUp();
  await ship(staff, await buy(shopper, id));
  const paid = await buy(shopper, id, { qty: 2 });
  await addToCart(shopper, id, 3);
  await checkOut(shopper);
  const { stock, held, unshipped } = (await edit({ change: 24 })).body;
  assert.deepEqual({ stock, held, unshipped }, { stock: 31, held: 3, unshipped: 2 });

  const { items } = await staff.get(`${path}/moves`);
  const sumOf = (name) => items.reduce((sum, move) => sum + move[name], 0);
  assert.deepEqual([sumOf('stockChange'), sumOf('heldChange')], [31, 3]);
  assert.deepEqual([items[0].reason, items[0].staffName], ['received', 'Test Staff']);
  assert.equal(items.find(({ reason }) => reason === 'sold').orderNumber, paid.number);
});

test('stock stays between the held units and the limit', async (t) => {
  const { store, id, edit } = await openWithStock(t, 5);
  const shopper = await store.signUp();
  assert.equal((await edit({ change: -6 })).status, 422);
  await addToCart(shopper, id, 3);
  await checkOut(shopper);
  for (const body of [{ change: -3 }, { count: 2, lastSeen: 5 }, { change: MAX_STOCK }])
    assert.equal((await edit(body)).status, 422);
  for (const body of [{}, { count: 4 }, { change: 1, count: 4, lastSeen: 5 }])
    assert.equal((await edit(body)).status, 400);
  assert.equal((await edit({ count: 3, lastSeen: 5 })).body.stock, 3);
});

test('simultaneous changes all count, and of simultaneous counts only one', async (t) => {
  const { staff, path, edit } = await openWithStock(t, 0);
  await Promise.all(Array.from({ length: 20 }, () => edit({ change: 1 })));
  assert.equal((await staff.get(path)).stock, 20);
  const counts = await Promise.all([17, 18, 19].map((count) => edit({ count, lastSeen: 20 })));
  assert.deepEqual(counts.map(({ status }) => status).sort(), [200, 409, 409]);
});

test('a delivery is added whole, and once however often it is sent', async (t) => {
  const { staff, id, path } = await openWithStock(t, 1);
  const lines = [
    { variantId: id, qty: 4 },
    { variantId: id, qty: 2 },
  ];
  const send = (sent) => staff.call('POST', '/staff/deliveries', { uuid: 'box-1', lines: sent });
  assert.equal((await send([...lines, { variantId: 'gone', qty: 1 }])).status, 404);
  const replies = await Promise.all([send(lines), send(lines)]);
  assert.deepEqual(replies.map(({ body }) => body.wasReceivedBefore).sort(), [false, true]);
  assert.equal((await staff.get(path)).stock, 7);
});
