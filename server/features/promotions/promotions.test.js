import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct, addToCart, buy, checkOut, checkoutBody } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const TEN_OFF = {
  code: 'Spring10',
  kind: 'percent',
  value: 10,
  startsAt: '2020-01-01',
  endsAt: '2099-01-01',
};

async function openWith(t, fields, settings) {
  const store = await openTestShop(t, settings);
  const staff = await store.signUpStaff();
  const variantId = (await addProduct(staff, { priceCents: 5000, stock: 50 })).variants[0].id;
  const promotion = await staff.post('/staff/promotions', { ...TEN_OFF, ...fields });
  const quote = (client = store.guest, promoCode = ' spring10 ') =>
    client.post('/quote', { lines: [{ variantId, qty: 1 }], promoCode });
  return { store, staff, variantId, promotion, quote };
}

test('a code is taken in any case, and a wrong one only explains itself', async (t) => {
  const { store, quote } = await openWith(t);
  const applied = await quote();
  assert.deepEqual(applied.totals, {
    subtotalCents: 5000,
    discountCents: 500,
    shippingCents: 695,
    taxCents: 0,
    totalCents: 5195,
  });
  assert.equal(applied.promoError, undefined);
  const wrong = await quote(store.guest, 'AUTUMN');
  assert.deepEqual([wrong.totals.discountCents, wrong.promoError], [0, "That code isn't valid."]);
});

test('under its minimum, a code says how much more is needed', async (t) => {
  const { quote } = await openWith(t, { minSubtotalCents: 6000 });
  const { totals, promoError } = await quote();
  assert.deepEqual([totals.discountCents, promoError], [0, 'Add $10.00 more to use SPRING10.']);
});

test("dates are whole days in the store's time zone", async (t) => {
  const { store, promotion, quote } = await openWith(t, {
    startsAt: '2027-01-10',
    endsAt: '2027-01-31',
  });
  assert.deepEqual([promotion.firstDay, promotion.lastDay], ['2027-01-10', '2027-01-31']);
  for (const [time, discountCents] of [
    ['2027-01-10T05:59:00Z', 0],
    ['2027-01-10T06:00:00Z', 500],
    ['2027-02-01T05:30:00Z', 500],
    ['2027-02-01T06:00:00Z', 0],
  ]) {
    store.setClock(time);
    assert.equal((await quote()).totals.discountCents, discountCents, time);
  }
});

test('the day on which clocks change ends at its own midnight', async (t) => {
  const { promotion } = await openWith(t, { endsAt: '2027-03-14' });
  assert.equal(promotion.endsAt, '2027-03-15T05:00:00.000Z');
});

test('an unpaid order holds a use from others, until it expires', async (t) => {
  const { store, variantId, quote } = await openWith(t, { maxUses: 1 });
  const holder = await store.signUp();
  await addToCart(holder, variantId);
  await checkOut(holder, { promoCode: 'spring10' });
  assert.equal((await quote(holder)).totals.discountCents, 500);
  assert.equal((await quote(await store.signUp())).promoError, 'That code has been used up.');
  store.advance(1801);
  await store.settle();
  assert.equal((await quote()).totals.discountCents, 500);
});

test('of eight checkouts at once, two get a code with two uses', async (t) => {
  const { store, staff, variantId, promotion } = await openWith(t, { maxUses: 2 });
  const ready = [];
  while (ready.length < 8) {
    const shopper = await store.signUp();
    await addToCart(shopper, variantId);
    ready.push([shopper, await checkoutBody(shopper, { promoCode: 'SPRING10' })]);
  }
  const replies = await Promise.all(
    ready.map(([shopper, body]) => shopper.call('POST', '/checkout', body)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, ...Array(6).fill(409)]);
  assert.equal((await staff.get(`/staff/promotions/${promotion.id}`)).uses, 2);
});

test('a limit per shopper stops only that shopper', async (t) => {
  const { store, variantId, quote } = await openWith(t, { maxUsesPerShopper: 1 });
  const shopper = await store.signUp();
  await buy(shopper, variantId, { promoCode: 'SPRING10' });
  assert.equal((await quote(shopper)).promoError, "You've already used that code.");
  assert.equal((await quote(await store.signUp())).totals.discountCents, 500);
});

test('the banner shows the public promotion that ends soonest, and never a private code', async (t) => {
  const { store, staff } = await openWith(t, { endsAt: '2090-01-01' });
  const banner = async () => (await store.guest.get('/promotions/banner')).promotion;
  assert.equal(await banner(), null);
  const shown = { ...TEN_OFF, showInBanner: true };
  await staff.post('/staff/promotions', { ...shown, code: 'LATER' });
  await staff.post('/staff/promotions', {
    ...shown,
    code: 'SOON',
    startsAt: '2091-01-01',
    endsAt: '2091-01-02',
  });
  assert.equal((await banner()).code, 'LATER');
  await staff.post('/staff/promotions', {
    headline: 'New molds',
    startsAt: '2020-01-01',
    endsAt: '2095-01-01',
    showInBanner: true,
  });
  const { code, headline } = await banner();
  assert.deepEqual([code, headline], [null, 'New molds']);
});

test('each broken rule is refused at its field', async (t) => {
  const { staff, promotion } = await openWith(t);
  for (const [field, status, changes] of [
    ['code', 409, { code: 'SPRING10' }],
    ['code', 422, { code: 'two words' }],
    ['headline', 422, { code: null }],
    ['value', 422, { value: 101 }],
    ['value', 422, { kind: 'fixed', value: 0 }],
    ['minSubtotalCents', 422, { minSubtotalCents: -1 }],
    ['maxUses', 422, { maxUses: 0 }],
    ['startsAt', 422, { startsAt: '2027-02-30' }],
    ['endsAt', 422, { endsAt: '2019-01-01' }],
    ['endsAt', 422, { endsAt: '9999-12-31' }],
  ]) {
    const reply = await staff.call('POST', '/staff/promotions', {
      ...TEN_OFF,
      code: 'NEW',
      ...changes,
    });
    assert.deepEqual([reply.status, Object.keys(reply.body.error.fields)], [status, [field]]);
  }
  assert.deepEqual((await staff.get('/staff/promotions')).items, [promotion]);
});

test('a change keeps the other fields, applies at once, and is logged', async (t) => {
  const { store, staff, promotion, quote } = await openWith(t);
  assert.deepEqual(await staff.patch(`/staff/promotions/${promotion.id}`, { value: 20 }), {
    ...promotion,
    value: 20,
  });
  assert.equal((await quote()).totals.discountCents, 1000);
  const log = await store.shop.db.selectFrom('staffActions').select('text').orderBy('id').execute();
  assert.equal(log.at(-1).text, 'Changed the code SPRING10: 20% off');
});

test('two taps on Send tell each opted-in shopper once, and nobody else', async (t) => {
  const { store, staff, promotion } = await openWith(t, { headline: 'Spring sale' });
  const [fan, other] = [await store.signUp(), await store.signUp()];
  await fan.patch('/me', { promoOptIn: true });
  const send = () => staff.call('POST', `/staff/promotions/${promotion.id}/notify`, {});
  const replies = await Promise.all([send(), send()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  await store.settle();
  assert.deepEqual(
    (await fan.get('/notices')).items.map(({ text }) => text),
    ['Spring sale: 10% off with code SPRING10, through January 1.'],
  );
  assert.deepEqual((await other.get('/notices')).items, []);
});

test('guessing codes is limited, and plain quotes are not', async (t) => {
  const { store, quote } = await openWith(t, {}, { RATE_LIMITS: 'on' });
  for (let guess = 0; guess < 60; guess += 1) await quote(store.guest, `GUESS${guess}`);
  assert.equal(
    (await store.guest.call('POST', '/quote', { lines: [], promoCode: 'SPRING10' })).status,
    429,
  );
  assert.equal((await quote(store.guest, null)).totals.subtotalCents, 5000);
});
