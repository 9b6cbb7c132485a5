import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { PASSWORD } from '../../testing/apiClient.js';
import { assertRefused, openSellingShop, pay } from '../../testing/selling.js';
import {
  ADDRESS,
  addProduct,
  addToCart,
  buy,
  CARDS,
  checkoutBody,
  checkOut,
} from '../../testing/shopping.js';

const addCode = (staff, code, terms) =>
  staff.post('/staff/promotions', {
    code,
    kind: 'fixed',
    startsAt: '2020-01-01',
    endsAt: '2099-01-01',
    ...terms,
  });

/** Shoppers with one unit each in their carts, who all check out in the same instant. */
async function stampede({ store, variantId }, count, options) {
  const shoppers = await Promise.all(Array.from({ length: count }, () => store.signUp()));
  await Promise.all(shoppers.map((shopper) => addToCart(shopper, variantId)));
  const bodies = await Promise.all(shoppers.map((shopper) => checkoutBody(shopper, options)));
  const replies = await Promise.all(
    shoppers.map((shopper, n) => shopper.call('POST', '/checkout', bodies[n])),
  );
  return {
    placed: replies.filter(({ status }) => status === 200),
    refused: replies.filter(({ status }) => status === 409),
  };
}

test('checkout holds stock; payment sells it and takes only what was ordered from the cart', async (t) => {
  const s = await openSellingShop(t);
  const checkout = await s.startCheckout({ qty: 2 });
  assert.equal(checkout.order.status, 'pending_payment');
  assert.equal(Date.parse(checkout.expiresAt) - Date.parse(checkout.order.createdAt), 1_800_000);
  assert.deepEqual(await s.stock(), { stock: 10, held: 2 });

  await addToCart(s.shopper, s.variantId, 3);
  await pay(s.shopper, checkout);
  const order = await s.reread(checkout.order);
  assert.deepEqual([order.status, order.totalCents, order.isTest], ['paid', 2695, true]);
  assert.deepEqual(await s.stock(), { stock: 8, held: 0 });
  assert.equal((await s.shopper.get('/cart')).lines[0].qty, 3);
  assert.deepEqual(await s.ledger(), { chargedCents: 2695, refundedCents: 0 });
  await s.assertSound();
});

test('of 20 shoppers at once, 5 get the last 5 units and 15 are shown the line', async (t) => {
  const s = await openSellingShop(t, { stock: 5 });
  const { placed, refused } = await stampede(s, 20);
  assert.deepEqual([placed.length, refused.length], [5, 15]);
  for (const { body } of refused) assert.deepEqual(body.lines[0].flags, ['short_stock']);
  assert.equal(new Set(placed.map(({ body }) => body.order.number)).size, 5);
  await s.assertSound();
});

test('a code with 3 uses goes to 3 of 12 shoppers at once, and expiry returns the uses', async (t) => {
  const s = await openSellingShop(t, { stock: 50 });
  await addCode(s.staff, 'FEW', { value: 200, maxUses: 3 });
  const { placed, refused } = await stampede(s, 12, { promoCode: 'few' });
  assert.deepEqual([placed.length, refused.length], [3, 9]);
  assert.match(refused[0].body.promoError, /used up/);
  await s.wait(1800);
  assert.equal((await s.startCheckout({ promoCode: 'FEW' })).order.discountCents, 200);
});

test('an archived product blocks checkout, is named alone, and nothing is held', async (t) => {
  const s = await openSellingShop(t);
  const gone = await addProduct(s.staff, { title: 'Old Mold' });
  await addToCart(s.shopper, s.variantId);
  await addToCart(s.shopper, gone.variants[0].id);
  await s.staff.patch(`/staff/products/${gone.id}`, { status: 'archived' });
  const reply = await s.shopper.call('POST', '/checkout', await checkoutBody(s.shopper));
  assertRefused(reply, 409, 'cart_changed');
  assert.deepEqual(
    reply.body.lines.map(({ title, flags }) => [title, flags]),
    [['Old Mold', ['unavailable']]],
  );
  assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
});

test('a total other than the one seen is refused with the new figures, and judged afresh', async (t) => {
  const s = await openSellingShop(t);
  await addToCart(s.shopper, s.variantId);
  const body = await checkoutBody(s.shopper);
  await s.staff.patch(`/staff/variants/${s.variantId}`, { priceCents: 900 });
  const reply = await s.shopper.call('POST', '/checkout', body);
  assertRefused(reply, 409, 'total_changed');
  assert.equal(reply.body.totals.totalCents, 1595);
  const { order } = await s.shopper.post('/checkout', { ...body, expectedTotalCents: 1595 });
  assert.equal(order.lines[0].unitPriceCents, 900);
});

test('an empty cart, a bad address and an unknown method are refused', async (t) => {
  const s = await openSellingShop(t, { groundOnly: true });
  const send = async (changes) =>
    s.shopper.call('POST', '/checkout', {
      ...(await checkoutBody(s.shopper, changes)),
      ...changes,
    });
  assertRefused(await send({}), 422, 'empty_cart');
  await addToCart(s.shopper, s.variantId);
  assert.ok((await send({ address: { ...ADDRESS, zip: '12' } })).body.error.fields.zip);
  assertRefused(
    await send({ address: { ...ADDRESS, state: 'HI', zip: '96813' } }),
    422,
    'ground_only',
  );
  assert.ok((await send({ shippingMethod: 'drone' })).body.error.fields.shippingMethod);
  assert.equal((await s.shopper.get('/orders')).total, 0);
});

test('the last unit: declined, then paid on the same order and intent', async (t) => {
  const s = await openSellingShop(t, { stock: 1 });
  const first = await s.startCheckout();
  assert.equal((await pay(s.shopper, first, { card: CARDS.declined })).status, 402);
  const again = await checkOut(s.shopper);
  assert.deepEqual([again.order.id, again.clientSecret], [first.order.id, first.clientSecret]);
  await pay(s.shopper, again);
  const { status, paymentError } = await s.reread(first.order);
  assert.deepEqual([status, paymentError], ['paid', null]);
});

test("others can buy stock less a shopper's hold, and all of it after expiry", async (t) => {
  const s = await openSellingShop(t, { stock: 4 });
  const stockFor = async (client) =>
    (await client.get(`/products/${s.productId}`)).variants[0].stock;
  await s.startCheckout({ qty: 3 });
  assert.deepEqual([await stockFor(s.store.guest), await stockFor(s.shopper)], [1, 4]);
  await s.wait(1800);
  assert.equal(await stockFor(s.store.guest), 4);
});

test("staff's typo fix does not undo a sale made while they typed", async (t) => {
  const s = await openSellingShop(t);
  await buy(s.shopper, s.variantId, { qty: 3 });
  await s.staff.patch(`/staff/products/${s.productId}`, { title: 'Rose-Gold Glitter' });
  await s.staff.call('PATCH', `/staff/variants/${s.variantId}`, { label: '2 oz jar', stock: 10 });
  assert.equal((await s.stock()).stock, 7);
});

test('a retry and a second device make one order, one intent and one hold', async (t) => {
  const s = await openSellingShop(t);
  await addToCart(s.shopper, s.variantId);
  const phone = await checkoutBody(s.shopper);
  const tablet = { ...phone, uuid: randomUUID(), savedCards: 'mobile' };
  s.stripe().getInitialNetworkRetryDelay = () => 0.5;
  const replies = await Promise.all(
    [phone, phone, tablet].map((body) => s.shopper.post('/checkout', body)),
  );
  assert.equal(new Set(replies.map(({ clientSecret }) => clientSecret)).size, 1);
  assert.equal((await s.rows('sandboxIntents').execute()).length, 1);
  assert.deepEqual(await s.stock(), { stock: 10, held: 1 });

  await pay(s.shopper, replies[0]);
  await addToCart(s.shopper, s.variantId);
  for (const body of [phone, tablet]) {
    const { order, clientSecret } = await s.shopper.post('/checkout', body);
    assert.deepEqual([order.id, order.status, clientSecret], [replies[0].order.id, 'paid', null]);
  }
});

test('a changed cart cancels the old intent first', async (t) => {
  const s = await openSellingShop(t);
  const old = await s.startCheckout();
  const fresh = await s.startCheckout();
  assert.equal(fresh.order.lines[0].qty, 2);
  assert.equal((await s.reread(old.order)).status, 'cancelled');
  assert.equal((await pay(s.shopper, old)).status, 409);
  assert.deepEqual(await s.stock(), { stock: 10, held: 2 });
});

test('an old order that proves paid is shown instead, and never replaced unasked', async (t) => {
  const s = await openSellingShop(t);
  const old = await s.startCheckout();
  await pay(s.shopper, old, { webhook: false });
  await addToCart(s.shopper, s.variantId);
  const body = await checkoutBody(s.shopper);
  s.setFaults({ api: 'down' });
  assertRefused(await s.shopper.call('POST', '/checkout', body), 503, 'payments_unavailable');
  s.setFaults({ api: 'up' });
  const { order, clientSecret } = await s.shopper.post('/checkout', body);
  assert.deepEqual([order.id, order.status, clientSecret], [old.order.id, 'paid', null]);
});

for (const api of ['down', 'failing', 'losing_replies']) {
  test(`while Stripe is ${api}, checkout says so and holds nothing; the same uuid works later`, async (t) => {
    const s = await openSellingShop(t);
    await addToCart(s.shopper, s.variantId);
    const body = await checkoutBody(s.shopper);
    s.setFaults({ api });
    assertRefused(await s.shopper.call('POST', '/checkout', body), 503, 'payments_unavailable');
    assert.deepEqual(await s.stock(), { stock: 10, held: 0 });
    s.setFaults({ api: 'up' });
    assert.equal((await pay(s.shopper, await s.shopper.post('/checkout', body))).status, 200);
    await s.assertSound();
  });
}

test('staff are alerted when Stripe rejects the key', async (t) => {
  const s = await openSellingShop(t);
  const wire = s.stripe().getApiField('httpClient');
  const send = wire.makeRequest;
  wire.makeRequest = (host, port, path, method, headers, ...rest) =>
    send(host, port, path, method, { ...headers, Authorization: 'Bearer revoked' }, ...rest);
  await assert.rejects(s.startCheckout(), /payments_unavailable/);
  assert.match((await s.alerts()).join(), /rejects STRIPE_SECRET_KEY/);
});

test('totals of 0 and 30 cents are paid without Stripe, and 50 cents is charged', async (t) => {
  const s = await openSellingShop(t, { priceCents: 8000 });
  const outcomes = [];
  for (const value of [8000, 7970, 7950]) {
    await addCode(s.staff, `OFF${value}`, { value });
    const order = await buy(s.shopper, s.variantId, { promoCode: `OFF${value}` });
    outcomes.push([order.status, order.totalCents, order.paymentRef !== null]);
  }
  assert.deepEqual(outcomes, [
    ['paid', 0, false],
    ['paid', 0, false],
    ['paid', 50, true],
  ]);
  assert.equal((await s.ledger()).chargedCents, 50);
  await s.assertSound();
});

test('saved cards: one customer a shopper, a session for each sheet, deleted with the account', async (t) => {
  const s = await openSellingShop(t);
  await addToCart(s.shopper, s.variantId);
  const body = await checkoutBody(s.shopper);
  const phone = await s.shopper.post('/checkout', { ...body, savedCards: 'mobile' });
  const web = await s.shopper.post('/checkout', { ...body, savedCards: 'web' });
  assert.equal(phone.customer.id, web.customer.id);
  assert.notEqual(phone.customer.sessionSecret, web.customer.sessionSecret);
  const intent = await s.stripe().paymentIntents.retrieve(phone.order.paymentRef);
  assert.equal(intent.customer, phone.customer.id);

  await s.shopper.delete('/me', { password: PASSWORD });
  await s.wait(0);
  assert.deepEqual(await s.rows('sandboxCustomers').execute(), []);
});

test('a customer deleted at Stripe is replaced at the next try', async (t) => {
  const s = await openSellingShop(t);
  const send = async () => {
    await addToCart(s.shopper, s.variantId);
    return s.shopper.call('POST', '/checkout', {
      ...(await checkoutBody(s.shopper)),
      savedCards: 'web',
    });
  };
  const { customer } = (await send()).body;
  await s.stripe().customers.del(customer.id);
  assertRefused(await send(), 422, 'payment_refused');
  assert.notEqual((await send()).body.customer.id, customer.id);
});
