import assert from 'node:assert/strict';
import test from 'node:test';
import { sql } from 'kysely';
import { openSellingShop } from '../../testing/selling.js';
import { runCommand } from '../../testing/serverProcess.js';
import { buy } from '../../testing/shopping.js';
import { findProblems } from './findProblems.js';

const DAMAGE = [
  ['update variants set stock = 3', /has 3 in stock and 0 held, but its movements add up to 9/],
  ['update variants set held = 2', /has 2 held, but unpaid orders hold 0/],
  ['update "orderLines" set "restockedQty" = 1', /sold 0 of an item, but took 1/],
  ['update "orderLines" set "refundedQty" = 2', /more units refunded/],
  ['update orders set "shippingCents" = 1', /1001 has totals that do not add up/],
  ['update orders set "refundedCents" = 5', /its refunds add up to 0/],
  [`update orders set status = 'shipped'`, /dates or tracking contradict/],
  ['update "sandboxIntents" set amount = 50', /\$16.95 paid, but Stripe charged \$0.50/],
  ['delete from "sandboxIntents"', /\$16.95 paid, but Stripe charged \$0.00/],
  [`update products set title = 'Renamed'`, /Renamed .* under words that it no longer has/],
  [`update orders set "foldedText" = ''`, /Order 1001 .* under words that it no longer has/],
  ['update "orderLines" set "soldAt" = null', /1001 has lines that best sellers count wrongly/],
  ['delete from orders', /for an order that the store does not have/],
];

for (const [statement, complaint] of DAMAGE) {
  test(`the check notices: ${statement}`, async (t) => {
    const s = await openSellingShop(t);
    await buy(s.shopper, s.variantId);
    await sql.raw(statement).execute(s.store.shop.db);
    assert.match((await findProblems(s.store.shop, { settleMs: 0 })).join('\n'), complaint);
  });
}

test('craft-shop check names a refund whose events were lost, until Stripe is asked again', async (t) => {
  const s = await openSellingShop(t);
  const order = await buy(s.shopper, s.variantId);
  s.setFaults({ events: 'lost' });
  await s.stripe().refunds.create({ payment_intent: order.paymentRef, amount: 100 });
  const unsound = await runCommand(['check'], s.store.env);
  assert.equal(unsound.code, 1);
  assert.match(unsound.stderr, /Order 1001 shows \$0.00 refunded, but Stripe refunded \$1.00/);

  await s.staff.post(`/staff/orders/${order.id}/payment-check`);
  const { code, stdout } = await runCommand(['check'], s.store.env);
  assert.deepEqual([code, stdout], [0, 'Stock, orders and payments agree.\n']);
});
