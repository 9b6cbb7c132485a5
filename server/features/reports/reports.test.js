import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../adapters/database/database.js';
import { sumOf } from '../../rules/refunds.js';
import { transact } from '../../shop.js';
import { openPackingShop } from '../../testing/packingDay.js';
import { addProduct, addToCart, buy, checkOut } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { changeOrder } from '../orders/changeOrder.js';
import { salesTrend } from './salesTrend.js';

const TEXAS = { state: 'TX', zip: '73301' };
const EVER = 'from=2000-01-01&to=2999-12-31';

const markVoided = (shop, order) =>
  transact(shop, (tx) => changeOrder(tx, order, { voided: true }));

test('sales by state equal the orders to the cent, net of every kind of refund', async (t) => {
  const { store, staff, shopper, glitter, ink, order, refund } = await openPackingShop(t);
  const byLine = await order({ product: ink, qty: 7, ...TEXAS });
  const offer = { code: 'TWO', kind: 'fixed', value: 200 };
  await staff.post('/staff/promotions', { ...offer, startsAt: '2020-01-01', endsAt: '2099-01-01' });
  const byAmount = await order({ qty: 3, promoCode: offer.code, ...TEXAS });
  const cancelled = await order(TEXAS);
  const untaxed = await order();
  await refund(byLine, { lines: [{ variantId: ink.variants[0].id, qty: 2 }] });
  await refund(byAmount, { amountCents: 501 });
  await staff.post(`/staff/orders/${cancelled.id}/cancel`);
  await markVoided(store.shop, await order(TEXAS));
  await addToCart(shopper, glitter.variants[0].id);
  await checkOut(shopper);

  const orders = [];
  const refunds = [];
  for (const { id } of [byLine, byAmount, cancelled]) {
    orders.push(await staff.get(`/staff/orders/${id}`));
    refunds.push(...(await staff.get(`/staff/orders/${id}/refunds`)).items);
  }
  const { states, total } = await staff.get(`/staff/reports/sales?${EVER}`);
  const [oregon, texas] = states;
  assert.deepEqual(
    [oregon.state, oregon.orders, oregon.netTotalCents],
    ['OR', 1, untaxed.totalCents],
  );
  for (const name of [
    'subtotalCents',
    'discountCents',
    'shippingCents',
    'taxCents',
    'totalCents',
    'refundedCents',
  ]) {
    assert.equal(
      texas[name],
      sumOf(orders, (sold) => sold[name]),
      name,
    );
  }
  assert.equal(texas.discountCents, offer.value);
  assert.ok(texas.refundedTaxCents > cancelled.taxCents);
  assert.equal(texas.netTaxCents, texas.taxCents - sumOf(refunds, ({ taxCents }) => taxCents));
  assert.equal(texas.netSalesCents + texas.netTaxCents, texas.totalCents - texas.refundedCents);
  assert.equal(total.netTotalCents, texas.netTotalCents + oregon.netTotalCents);

  const { days } = await staff.get('/staff/reports/trend?days=7');
  assert.equal(
    sumOf(days, (day) => day.netTotalCents),
    total.netTotalCents,
  );
  const { items } = await staff.get('/staff/reports/best-sellers');
  assert.deepEqual(
    items.map(({ id, units }) => [id, units]),
    [
      [ink.id, 5],
      [glitter.id, 4],
    ],
  );
});

test("a day runs from midnight to midnight on the store's clock, when the clocks change too", async (t) => {
  const { staff, order, mark } = await openPackingShop(t);
  // In Chicago, 14 March 2027 has 23 hours.
  const times = ['14T05:59:59.999', '14T06:00:00.000', '15T04:59:59.999', '15T05:00:00.000'];
  for (const [position, time] of times.entries()) {
    await mark(await order({ qty: 2 ** position }), { paidAt: `2027-03-${time}Z` });
  }
  const day = 'from=2027-03-14&to=2027-03-14';
  assert.deepEqual((await staff.get(`/staff/reports/sales.csv?${day}`)).split('\r\n'), [
    'From,To,State,Orders,Goods,Discounts,Shipping,Tax charged,Charged,Refunded,Tax refunded,Net sales,Net tax,Net total',
    '2027-03-14,2027-03-14,OR,2,60.00,0.00,13.90,0.00,73.90,0.00,0.00,73.90,0.00,73.90',
    '2027-03-14,2027-03-14,Total,2,60.00,0.00,13.90,0.00,73.90,0.00,0.00,73.90,0.00,73.90',
    '',
  ]);
  await staff.patch('/staff/settings', { timeZone: 'America/Los_Angeles' });
  assert.equal((await staff.get(`/staff/reports/sales?${day}`)).total.subtotalCents, 12_000);

  for (const range of ['from=2027-02-30&to=2027-03-01', 'from=2027-03-02&to=2027-03-01']) {
    assert.equal((await staff.call('GET', `/staff/reports/sales?${range}`)).status, 422);
  }
});

test('the trend gives each order to its day, on a day of 23 hours too', async (t) => {
  const { store, order, mark } = await openPackingShop(t);
  for (const time of ['14T05:59:59.999', '14T06:00:00.000', '15T04:59:59.999', '15T05:00:00.000']) {
    await mark(await order(), { paidAt: `2027-03-${time}Z` });
  }
  const { days } = await salesTrend({ ...store.shop, now: () => new Date('2027-03-17T04:00Z') }, 4);
  assert.deepEqual(
    days.map(({ day, orders }) => `${day} ${orders}`),
    ['2027-03-13 1', '2027-03-14 2', '2027-03-15 1', '2027-03-16 0'],
  );
  assert.equal(days[3].netTotalCents, 0);
});

test('best sellers are the five that sold most', async (t) => {
  const { staff, order } = await openPackingShop(t);
  for (const qty of [2, 10, 1, 4, 3, 9]) await order({ product: await addProduct(staff), qty });
  const { items } = await staff.get('/staff/reports/best-sellers');
  assert.deepEqual(
    items.map(({ units }) => units),
    [10, 9, 4, 3, 2],
  );
});

test('an order that is refunded whole, by amount, leaves the best sellers', async (t) => {
  const { staff, order, refund } = await openPackingShop(t);
  const sold = await order({ qty: 2 });
  await refund(sold, { amountCents: sold.totalCents - 1 });
  assert.equal((await staff.get('/staff/reports/best-sellers')).items[0].units, 2);
  await refund(sold, { amountCents: 1 });
  assert.deepEqual((await staff.get('/staff/reports/best-sellers')).items, []);
});

test('thousands of orders, many paid in one millisecond, are each counted once', async (t) => {
  const { store, staff, order } = await openPackingShop(t);
  const { totalCents } = await order();
  const { shipState, ...row } = await store.shop.db
    .selectFrom('orders')
    .selectAll()
    .executeTakeFirstOrThrow();
  const line = await store.shop.db.selectFrom('orderLines').selectAll().executeTakeFirstOrThrow();
  for (let batch = 0; batch < 10; batch += 1) {
    const copies = Array.from({ length: 500 }, (_, position) => ({
      ...row,
      id: newId(),
      number: `${batch}-${position}`,
      paymentRef: null,
      paidAt: new Date(Date.parse(row.paidAt) - (batch < 5 ? 1 : batch * position)).toISOString(),
    }));
    await store.shop.db.insertInto('orders').values(copies).execute();
    const lines = copies.flatMap(({ id: orderId, paidAt: soldAt }) =>
      ['a', 'b', 'c', 'd'].map((variantId) => ({ ...line, orderId, variantId, soldAt })),
    );
    await store.shop.db.insertInto('orderLines').values(lines).execute();
  }
  const { total } = await staff.get(`/staff/reports/sales?${EVER}`);
  assert.deepEqual([total.orders, total.totalCents], [5001, 5001 * totalCents]);
  const { days } = await staff.get('/staff/reports/trend?days=7');
  assert.equal(
    sumOf(days, (day) => day.orders),
    5001,
  );
  assert.equal((await staff.get('/staff/reports/best-sellers')).items[0].units, 20_001);
});

test('the dashboard follows the first steps, and what waits for staff', async (t) => {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  assert.ok(Object.values((await staff.get('/staff/dashboard')).setUp).every((done) => !done));

  await staff.patch('/staff/settings', {
    contactEmail: 'hi@example.com',
    returnAddress: '1 Mill Rd',
  });
  await staff.put('/staff/tax', { states: [] });
  const stocks = [0, 0, 5, 7];
  const { variants } = await addProduct(staff, {
    variants: stocks.map((stock, position) => ({
      label: `No. ${position}`,
      priceCents: 500,
      stock,
    })),
  });
  await addProduct(staff, { title: 'Unreleased', status: 'draft', stock: 0 });
  await shopper.put(`/restock-alerts/${variants[1].id}`);
  await buy(shopper, variants[3].id);
  await shopper.post('/threads', { subject: 'other', text: 'Do you ship on Saturdays?' });

  const today = await staff.get('/staff/dashboard');
  assert.deepEqual(today.setUp, {
    details: true,
    tax: true,
    stripe: false,
    mail: false,
    products: true,
  });
  assert.deepEqual([today.toPack, today.onHold, today.openThreads], [1, 0, 1]);
  assert.deepEqual(
    today.lowStock.map(({ label, stock, waiting }) => [label, stock, waiting]),
    [
      ['No. 1', 0, 1],
      ['No. 0', 0, 0],
      ['No. 2', 5, 0],
    ],
  );
});
