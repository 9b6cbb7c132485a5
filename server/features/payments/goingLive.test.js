import assert from 'node:assert/strict';
import test from 'node:test';
import { payWithTestCard } from '../../sandbox/stripe/pay.js';
import { assertRefused, openSellingShop, refund, stripeKeys } from '../../testing/selling.js';
import { addToCart, buy, CARDS, checkoutBody, checkOut, deliver } from '../../testing/shopping.js';
import { FEATURES } from '../features.js';

const NO_KEYS = { STRIPE_SECRET_KEY: '', STRIPE_PUBLISHABLE_KEY: '', STRIPE_WEBHOOK_SECRET: '' };

test("going live returns test orders' stock and code uses, and runs each hook once", async (t) => {
  const hook = t.mock.fn();
  FEATURES.push({ goLive: hook });
  t.after(() => FEATURES.pop());
  const s = await openSellingShop(t);
  const terms = { kind: 'fixed', value: 100, startsAt: '2020-01-01', endsAt: '2099-01-01' };
  await s.staff.post('/staff/promotions', { ...terms, code: 'ONCE', maxUses: 1 });
  const paid = await buy(s.shopper, s.variantId, { qty: 3, promoCode: 'ONCE' });
  await refund(s.staff, paid, { lines: [{ variantId: s.variantId, qty: 1 }], restock: true });
  await deliver(s.staff, await buy(s.shopper, s.variantId));
  await s.startCheckout();
  assert.deepEqual(await s.stock(), { stock: 7, held: 1 });

  await s.restart(stripeKeys('live'));
  await s.restart();
  assert.equal(hook.mock.callCount(), 1);
  assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
  const { items } = await s.shopper.get('/orders');
  assert.deepEqual(
    items.map(({ isTest, voided }) => isTest && voided),
    [true, true, true],
  );
  const lines = [{ variantId: s.variantId, qty: 1 }];
  assert.equal(
    (await s.shopper.post('/quote', { lines, promoCode: 'ONCE' })).totals.discountCents,
    100,
  );

  const path = `/staff/orders/${paid.id}`;
  assertRefused(
    await s.staff.call('POST', `${path}/status`, { status: 'fulfilling' }),
    422,
    'wrong_status',
  );
  assertRefused(await s.staff.call('POST', `${path}/cancel`, {}), 422, 'wrong_status');
  assertRefused(await refund(s.staff, paid, { amountCents: 1 }), 422, 'other_payment_mode');
});

test('live payments wait for the tax table, and then the sandbox will not start', async (t) => {
  const s = await openSellingShop(t, { settings: stripeKeys('live') });
  await addToCart(s.shopper, s.variantId);
  assertRefused(
    await s.shopper.call('POST', '/checkout', await checkoutBody(s.shopper)),
    422,
    'not_open_yet',
  );
  assert.ok((await s.alerts()).some((text) => text.includes('sales tax')));

  await s.staff.put('/staff/tax', { states: [] });
  const { order, clientSecret } = await checkOut(s.shopper);
  await payWithTestCard(s.store.shop, { clientSecret, card: CARDS.good });
  const { status, isTest } = await s.reread(order);
  assert.deepEqual([status, isTest], ['paid', false]);

  await assert.rejects(s.restart(NO_KEYS), /has taken a live payment/);
  await s.restart({ SANDBOX: '1' });
  assertRefused(await refund(s.staff, order, { amountCents: 1 }), 422, 'other_payment_mode');
});

test("with Stripe's test keys orders are tests, and the sandbox routes do not exist", async (t) => {
  const s = await openSellingShop(t, { settings: stripeKeys('test') });
  const { order, clientSecret } = await s.startCheckout();
  assert.equal(order.isTest, true);
  const payment = await s.shopper.call('POST', '/sandbox/pay', { clientSecret, card: CARDS.good });
  assert.equal(payment.status, 404);
  assert.equal((await s.store.guest.call('GET', '/sandbox/ledger')).status, 404);
});
