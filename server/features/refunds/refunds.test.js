import assert from 'node:assert/strict';
import test from 'node:test';
import { isPackable } from '../../rules/orderFlow.js';
import { assertRefused, ODD_CARDS, openSellingShop, pay, refund } from '../../testing/selling.js';
import { ADDRESS, buy, deliver } from '../../testing/shopping.js';

const cancel = (s, order) => s.staff.call('POST', `/staff/orders/${order.id}/cancel`, {});
const refundsOf = async (s, order) =>
  (await s.staff.get(`/staff/orders/${order.id}/refunds`)).items;

async function standing(s, order) {
  const { status, paymentStatus, refundedCents } = await s.reread(order);
  return [status, paymentStatus, refundedCents];
}

test('three cancels at once refund once, restock once, and tell and log once', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId, { qty: 2 });
  s.stripe().getInitialNetworkRetryDelay = () => 0.5;
  const replies = await Promise.all([1, 2, 3].map(() => cancel(s, order)));
  await s.wait(0);
  assert.deepEqual(
    replies.map(({ body }) => body.status),
    ['refunded', 'refunded', 'refunded'],
  );
  assert.deepEqual(await s.ledger(), { chargedCents: 2695, refundedCents: 2695 });
  assert.equal((await s.stock()).stock, 10);
  assert.equal((await s.notices('refunded')).length, 1);
  const log = await s.rows('staffActions').where('action', '=', 'cancel').execute();
  assert.deepEqual(
    log.map(({ text }) => text),
    ['Cancelled order 1001 and refunded $26.95'],
  );
  await s.assertSound();
});

test('when the Refunds API is down the order stays paid, and a retry is safe', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  s.setFaults({ api: 'down' });
  assertRefused(await cancel(s, order), 503, 'payments_unavailable');
  assert.deepEqual(await standing(s, order), ['paid', 'paid', 0]);
  assert.equal((await s.stock()).stock, 9);
  s.setFaults({ api: 'up' });
  await cancel(s, order);
  assert.deepEqual(await standing(s, order), ['refunded', 'refunded', 1695]);
  await s.assertSound();
});

test('a refund that never reached Stripe is dropped; until then the order cannot ship', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  const pack = () =>
    s.staff.call('POST', `/staff/orders/${order.id}/status`, { status: 'fulfilling' });
  s.setFaults({ api: 'failing' });
  await cancel(s, order);
  s.setFaults({ api: 'up' });
  assertRefused(await pack(), 409, 'being_cancelled');
  await s.wait(60);
  assert.deepEqual(await refundsOf(s, order), []);
  assert.equal((await pack()).status, 200);
  assert.equal((await cancel(s, order)).body.status, 'refunded');
});

test('a refund whose reply and events were lost is found, and takes effect once', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  s.setFaults({ api: 'losing_replies', events: 'lost' });
  assertRefused(await cancel(s, order), 503, 'payments_unavailable');
  s.setFaults({ api: 'up' });
  await s.wait(60);
  assert.deepEqual(await standing(s, order), ['refunded', 'refunded', 1695]);
  assert.equal((await s.stock()).stock, 10);
  await s.assertSound();
});

test('a refund that fails later alerts staff, and the order stays off the packing list', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId, { card: ODD_CARDS.failingRefunds });
  await cancel(s, order);
  await s.wait(10);
  assert.deepEqual(await standing(s, order), ['refunded', 'refund_failed', 0]);
  assert.equal(isPackable(await s.reread(order)), false);
  assert.match((await s.alerts())[0], /refund of \$16.95 failed \(expired or canceled card\)/);
  assert.equal((await s.stock()).stock, 10);
  await s.assertSound();

  await refund(s.staff, order, { amountCents: 1695 });
  assert.deepEqual(await standing(s, order), ['refunded', 'refunded', 1695]);
});

test('a pending refund shows as on its way until the bank answers', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId, { card: ODD_CARDS.slowRefunds });
  await cancel(s, order);
  assert.deepEqual(await standing(s, order), ['refunded', 'refund_pending', 1695]);
  await s.wait(10);
  assert.deepEqual(await standing(s, order), ['refunded', 'refunded', 1695]);
});

for (const events of ['prompt', 'repeated', 'late', 'lost']) {
  for (const amount of [1695, 500]) {
    test(`${amount} refunded in Stripe's dashboard (events ${events}), then cancelled: none twice`, async (t) => {
      const s = await openSellingShop(t);
      const order = await buy(s.shopper, s.variantId);
      s.setFaults({ events });
      await s.stripe().refunds.create({ payment_intent: order.paymentRef, amount });
      await s.wait(0);
      assert.equal((await cancel(s, order)).body.status, 'refunded');
      await s.wait(60);
      assert.deepEqual(await s.ledger(), { chargedCents: 1695, refundedCents: 1695 });
      assert.deepEqual(
        (await refundsOf(s, order)).map(({ kind, amountCents }) => [kind, amountCents]),
        [
          ['dashboard', amount],
          ['cancel', 1695 - amount],
        ],
      );
      assert.match((await s.alerts())[0], /refunded in Stripe's dashboard/);
      assert.equal((await s.stock()).stock, 10);
      await s.assertSound();
    });
  }
}

test("a refund's event that overtakes the payment's is not lost", async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  s.setFaults({ events: 'late' });
  await pay(s.shopper, checkout);
  s.setFaults({ events: 'prompt' });
  await s.stripe().refunds.create({ payment_intent: checkout.order.paymentRef });
  await s.wait(0);
  await s.wait(60);
  assert.deepEqual(await standing(s, checkout.order), ['paid', 'refunded', 1695]);
  const path = `/staff/orders/${checkout.order.id}/status`;
  assertRefused(await s.staff.call('POST', path, { status: 'fulfilling' }), 422, 'wrong_status');
});

test('units are refunded net of discount, with their tax, and add up to the cent', async (t) => {
  const s = await openSellingShop(t, { priceCents: 333 });
  const terms = { kind: 'percent', value: 10, startsAt: '2020-01-01', endsAt: '2099-01-01' };
  await s.staff.post('/staff/promotions', { ...terms, code: 'TEN' });
  const address = { ...ADDRESS, state: 'CA', zip: '94103' };
  const order = await buy(s.shopper, s.variantId, { qty: 3, promoCode: 'TEN', address });
  assert.deepEqual([order.discountCents, order.taxCents, order.totalCents], [99, 65, 1660]);

  const lines = [{ variantId: s.variantId, qty: 1 }];
  await refund(s.staff, order, { lines, restock: true });
  await refund(s.staff, order, { lines, restock: false });
  assert.deepEqual(await standing(s, order), ['paid', 'partly_refunded', 643]);
  await cancel(s, order);
  assert.deepEqual(
    (await refundsOf(s, order)).map(({ amountCents, taxCents }) => [amountCents, taxCents]),
    [
      [322, 22],
      [321, 21],
      [1017, 22],
    ],
  );
  assert.equal((await s.stock()).stock, 9, 'the unit that was written off stays out');
  await s.assertSound();
});

test('after delivery: a uuid refunds once, and never more than was paid', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  await deliver(s.staff, order);
  await Promise.all([1, 2].map(() => refund(s.staff, order, { uuid: 'once', amountCents: 500 })));
  await refund(s.staff, order, { uuid: 'once', amountCents: 500 });
  const rivals = await Promise.all(
    [1, 2, 3].map(() => refund(s.staff, order, { amountCents: 700 })),
  );
  assert.deepEqual(rivals.map(({ status }) => status).sort(), [200, 422, 422]);
  assert.deepEqual(await standing(s, order), ['delivered', 'partly_refunded', 1200]);
  await s.assertSound();
});

test('a refund that makes no sense is refused', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  const line = { variantId: s.variantId, qty: 1 };
  for (const [request, status, code] of [
    [{}, 400, 'malformed'],
    [{ amountCents: 1, lines: [line] }, 400, 'malformed'],
    [{ amountCents: 0 }, 422, 'bad_amount'],
    [{ amountCents: 1696 }, 422, 'more_than_paid'],
    [{ lines: [{ ...line, qty: 2 }] }, 422, 'bad_lines'],
    [{ lines: [line, line] }, 422, 'bad_lines'],
    [{ lines: [{ ...line, variantId: 'other' }] }, 422, 'bad_lines'],
  ]) {
    assertRefused(await refund(s.staff, order, request), status, code);
  }
  assertRefused(
    await refund(s.staff, (await s.startCheckout()).order, { amountCents: 1 }),
    422,
    'not_paid',
  );
  assert.equal((await s.ledger()).refundedCents, 0);
});

test('money that reached a cancelled order cannot be refunded as units, which were never sold', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout();
  s.setFaults({ api: 'down' });
  await cancel(s, checkout.order);
  await pay(s.shopper, checkout);
  s.setFaults({ api: 'up' });
  const lines = [{ variantId: s.variantId, qty: 1 }];
  assertRefused(await refund(s.staff, checkout.order, { lines, restock: true }), 422, 'bad_lines');
});

test('a dispute shows on the order, alerts staff, and stops packing until it is won', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId, { card: ODD_CARDS.disputed });
  await s.wait(0);
  assert.deepEqual(await standing(s, order), ['paid', 'disputed', 0]);
  assert.equal(isPackable(await s.reread(order)), false);
  assertRefused(await cancel(s, order), 422, 'payment_refused');

  const [dispute] = (await s.stripe().disputes.list({ payment_intent: order.paymentRef })).data;
  await s
    .stripe()
    .disputes.update(dispute.id, { evidence: { uncategorized_text: 'winning_evidence' } });
  await s.wait(0);
  assert.equal(isPackable(await s.reread(order)), true);
  const [opened, closed] = await s.alerts();
  assert.match(opened, /disputes the payment/);
  assert.match(closed, /dispute is closed/);
});

test('an order whose dispute is lost is no sale, and cancelling it restocks and pays nothing', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId, { card: ODD_CARDS.disputed });
  const reported = async () => [
    (await s.staff.get('/staff/reports/sales?from=2000-01-01&to=2999-12-31')).total.netTotalCents,
    (await s.staff.get('/staff/reports/trend')).days.filter((day) => day.orders > 0).length,
    (await s.staff.get('/staff/reports/best-sellers')).items.length,
  ];
  await s.wait(0);
  assert.deepEqual(await reported(), [order.totalCents, 1, 1]);
  const [dispute] = (await s.stripe().disputes.list({ payment_intent: order.paymentRef })).data;
  await s
    .stripe()
    .disputes.update(dispute.id, { evidence: { uncategorized_text: 'losing_evidence' } });
  await s.wait(0);
  assert.deepEqual(await reported(), [0, 0, 0]);

  assert.equal((await cancel(s, order)).status, 200);
  assert.deepEqual(await standing(s, order), ['refunded', 'disputed', 0]);
  assert.equal((await s.ledger()).refundedCents, 0);
  assert.equal((await s.stock()).stock, 10);
  assert.equal((await s.staff.get('/staff/dashboard')).onHold, 0);
  await s.assertSound();
});
