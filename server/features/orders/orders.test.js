import assert from 'node:assert/strict';
import test from 'node:test';
import { assertRefused, openSellingShop } from '../../testing/selling.js';
import { buy, ship } from '../../testing/shopping.js';
import { recogniseCarrier } from './carriers.js';

test('an order moves one step at a time, and ships only with tracking', async (t) => {
  const s = await openSellingShop(t);
  const move = (order, status, tracking) =>
    s.staff.call('POST', `/staff/orders/${order.id}/status`, { status, tracking });
  const order = await buy(s.shopper, s.variantId);
  assertRefused(await move((await s.startCheckout()).order, 'paid'), 422, 'wrong_status');
  assertRefused(await move(order, 'shipped', '1Z5R89390357567127'), 422, 'wrong_status');
  assertRefused(await move(order, 'refunded'), 422, 'wrong_status');
  await move(order, 'fulfilling');
  assertRefused(await move(order, 'shipped'), 422, 'tracking_required');
  assertRefused(await move(order, 'shipped', '  '), 422, 'tracking_required');

  const twice = await Promise.all([1, 2].map(() => move(order, 'shipped', ' 1Z5R89390357567127 ')));
  assert.deepEqual(twice.map(({ status }) => status).sort(), [200, 422]);
  assert.deepEqual(await s.notices('shipped'), ['Order 1001 has shipped with UPS.']);
  assertRefused(await move(order, 'fulfilling'), 422, 'wrong_status');
});

test('carriers are recognised, and an unknown number is left alone', async () => {
  const numbers = ['1z5r89390357567127', '9400 1112 0620 6406 2607 87', '986578788855', 'By hand'];
  const found = await Promise.all(numbers.map(recogniseCarrier));
  assert.deepEqual(
    found.map(({ carrier }) => carrier),
    ['UPS', 'USPS', 'FedEx', null],
  );
  assert.match(found[1].trackingUrl, /^https:\/\/tools\.usps\.com\/.*9400111206206406260787$/);
});

test('a shipped order is delivered by its shopper, or after the set number of days', async (t) => {
  const s = await openSellingShop(t);
  const arrived = (order) => s.shopper.call('POST', `/orders/${order.id}/arrived`, {});
  const [first, second] = [await buy(s.shopper, s.variantId), await buy(s.shopper, s.variantId)];
  assertRefused(await arrived(first), 422, 'wrong_status');
  await ship(s.staff, first);
  await ship(s.staff, second);
  await arrived(first);
  assert.equal((await arrived(first)).body.status, 'delivered');

  await s.wait(9.9 * 86_400);
  assert.equal((await s.reread(second)).status, 'shipped');
  await s.wait(0.1 * 86_400);
  assert.equal((await s.reread(second)).status, 'delivered');
  await s.assertSound();
});

test('an order keeps what was bought, and only its shopper can reach it', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  await s.staff.patch(`/staff/products/${s.productId}`, { title: 'Renamed', status: 'archived' });
  await s.staff.patch(`/staff/variants/${s.variantId}`, { priceCents: 5 });
  assert.deepEqual((await s.shopper.get('/orders')).items, [order]);

  const other = await s.store.signUp();
  assert.equal((await other.get('/orders')).total, 0);
  assert.equal((await other.call('GET', `/orders/${order.id}`)).status, 404);
  for (const action of ['payment-check', 'cancel', 'arrived']) {
    assert.equal((await other.call('POST', `/orders/${order.id}/${action}`, {})).status, 404);
  }
});
