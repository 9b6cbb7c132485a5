import assert from 'node:assert/strict';
import test from 'node:test';
import { endpointOf } from '../../sandbox/stripe/events.js';
import { PASSWORD } from '../../testing/apiClient.js';
import { assertRefused, openSellingShop, pay } from '../../testing/selling.js';
import { buy, CARDS } from '../../testing/shopping.js';

const check = (s, { order }) => s.shopper.post(`/orders/${order.id}/payment-check`);

/** Posts an event signed by the Stripe client's own test helper. */
function postEvent(s, type, object, signing = {}) {
  const payload = JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object } }, null, 2);
  const { secret } = endpointOf(s.store.shop);
  const signature = s.stripe().webhooks.generateTestHeaderString({ payload, secret, ...signing });
  const headers = { 'stripe-signature': signature, 'content-type': 'application/json' };
  return s.store.guest.call('POST', '/stripe/webhook', Buffer.from(payload), headers);
}

const intentOf = (s, { order }) => s.stripe().paymentIntents.retrieve(order.paymentRef);

test('the check tells a decline, an untouched sheet and a charge apart', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  const outcome = async () => {
    const { status, paymentError } = await check(s, checkout);
    return [status, paymentError];
  };
  assert.deepEqual(await outcome(), ['pending_payment', null]);
  await pay(s.shopper, checkout, { card: CARDS.declined, webhook: false });
  assert.deepEqual(await outcome(), ['pending_payment', 'Your card was declined.']);
  await pay(s.shopper, checkout, { webhook: false });
  assert.deepEqual(await outcome(), ['paid', null]);
});

test("three success events and the app's check at once, then a late decline: paid once", async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  await pay(s.shopper, checkout, { card: CARDS.declined, webhook: false });
  const declined = await intentOf(s, checkout);
  await pay(s.shopper, checkout, { webhook: false });
  const succeeded = await intentOf(s, checkout);

  const replies = await Promise.all([
    ...[1, 2, 3].map(() => postEvent(s, 'payment_intent.succeeded', succeeded)),
    s.shopper.call('POST', `/orders/${checkout.order.id}/payment-check`, {}),
  ]);
  replies.push(await postEvent(s, 'payment_intent.payment_failed', declined));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 200, 200],
  );
  const { status, paymentError } = await s.reread(checkout.order);
  assert.deepEqual([status, paymentError], ['paid', null]);
  assert.equal((await s.notices('receipt')).length, 1);
  assert.deepEqual(await s.stock(), { stock: 9, held: 0 });
});

test('an event that is unsigned, stale, foreign or for another amount pays nothing', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  const intent = { ...(await intentOf(s, checkout)), status: 'succeeded', amount_received: 1695 };
  const post = (changes, signing) =>
    postEvent(s, 'payment_intent.succeeded', { ...intent, ...changes }, signing);

  assertRefused(await s.store.guest.call('POST', '/stripe/webhook', {}), 400, 'bad_signature');
  assertRefused(await post({}, { secret: 'whsec_other' }), 400, 'bad_signature');
  assertRefused(
    await post({}, { timestamp: Math.floor(Date.now() / 1000) - 400 }),
    400,
    'bad_signature',
  );
  for (const changes of [{ id: 'pi_other' }, { amount_received: 50 }, { currency: 'cad' }]) {
    assert.equal((await post(changes)).status, 200);
  }
  assert.equal((await postEvent(s, 'customer.created', {})).status, 200);
  assert.equal((await s.reread(checkout.order)).status, 'pending_payment');
  assert.match((await s.alerts())[0], /not marked paid/);
});

test('an unpaid order expires at 30:00 and can no longer be paid', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  await s.wait(1780);
  assert.equal((await s.reread(checkout.order)).status, 'pending_payment');
  await s.wait(20);
  assert.equal((await s.reread(checkout.order)).status, 'cancelled');
  assert.equal((await pay(s.shopper, checkout)).status, 409);
  assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
});

test('paid at 29:50 with the webhook lost: paid, not expired', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  s.store.advance(1790);
  await pay(s.shopper, checkout, { webhook: false });
  await s.wait(10);
  assert.equal((await s.reread(checkout.order)).status, 'paid');
  await s.assertSound();
});

for (const webhook of [true, false]) {
  test(`Stripe is down at 30:00 and money comes at 31:00 (webhook: ${webhook}): one full refund`, async (t) => {
    const s = await openSellingShop(t);
    const checkout = await s.startCheckout({ qty: 2 });
    s.setFaults({ api: 'down' });
    await s.wait(1800);
    assert.equal((await s.reread(checkout.order)).status, 'cancelled');
    await s.wait(60);
    await pay(s.shopper, checkout, { webhook });
    await s.wait(10);
    s.setFaults({ api: 'up' });
    await s.wait(120);
    await s.wait(120);

    const { status, paymentStatus } = await s.reread(checkout.order);
    assert.deepEqual([status, paymentStatus], ['cancelled', 'refunded']);
    assert.deepEqual(await s.ledger(), { chargedCents: 2695, refundedCents: 2695 });
    assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
    assert.deepEqual(await s.notices('refunded'), [
      'Your payment arrived after order 1001 had been cancelled. $26.95 is going back to your card.',
    ]);
    await s.assertSound();
  });
}

test('a slow Stripe does not keep expired stock held', async (t) => {
  const s = await openSellingShop(t);
  const { order } = await s.startCheckout();
  s.setFaults({ delayMs: 60_000 });
  s.store.advance(1800);
  for (const chore of s.store.shop.features.flatMap(({ chores = [] }) => chores))
    await chore.run(s.store.shop);
  assert.equal((await s.reread(order)).status, 'cancelled');
  assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
});

test('cancelling an unpaid order releases it once, and refunds one that proves paid', async (t) => {
  const s = await openSellingShop(t);
  const cancel = ({ order }) => s.staff.post(`/staff/orders/${order.id}/cancel`);
  const unpaid = await s.startCheckout();
  for (const { status } of await Promise.all([cancel(unpaid), cancel(unpaid)]))
    assert.equal(status, 'cancelled');
  const paid = await s.startCheckout();
  await pay(s.shopper, paid, { webhook: false });
  assert.equal((await cancel(paid)).status, 'refunded');
  assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
  await s.assertSound();
});

test('a shopper can cancel until packing starts, and staff until shipping', async (t) => {
  const s = await openSellingShop(t);
  const cancel = (order) => s.shopper.call('POST', `/orders/${order.id}/cancel`, {});
  assert.equal((await cancel(await buy(s.shopper, s.variantId))).body.status, 'refunded');

  const order = await buy(s.shopper, s.variantId);
  const path = `/staff/orders/${order.id}`;
  await s.staff.post(`${path}/status`, { status: 'fulfilling' });
  assertRefused(await cancel(order), 422, 'wrong_status');
  await s.staff.post(`${path}/status`, { status: 'shipped', tracking: 'By hand' });
  assertRefused(await s.staff.call('POST', `${path}/cancel`, {}), 422, 'wrong_status');
  assert.deepEqual(await s.ledger(), { chargedCents: 3390, refundedCents: 1695 });
});

test('deleting an account keeps its orders, detached, and ends the unpaid one', async (t) => {
  const s = await openSellingShop(t);
  await buy(s.shopper, s.variantId);
  const unpaid = await s.startCheckout();
  await s.shopper.delete('/me', { password: PASSWORD });
  await s.wait(0);
  const orders = await s.rows('orders').orderBy('id').execute();
  assert.deepEqual(
    orders.map(({ status, userId }) => [status, userId]),
    [
      ['paid', null],
      ['cancelled', null],
    ],
  );
  assert.equal((await pay(s.store.guest, unpaid)).status, 409);
  await s.assertSound();
});
