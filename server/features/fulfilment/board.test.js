import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPackingShop } from '../../testing/packingDay.js';
import { ADDRESS, ship } from '../../testing/shopping.js';

const numbersOf = (orders) => orders.map(({ number }) => number);
const listed = async (staff, params) =>
  numbersOf((await staff.get(`/staff/orders?${new URLSearchParams(params)}`)).items);

test('each tab lists what it counts, and troubled or voided orders stay off packing', async (t) => {
  const { staff, order, mark } = await openPackingShop(t);
  const orders = [];
  for (let count = 0; count < 6; count += 1) orders.push(await order());
  const [first, second, shipped, failed, disputed, voided] = orders;
  await ship(staff, shipped);
  await mark(failed, { paymentStatus: 'refund_failed' });
  await mark(disputed, { paymentStatus: 'disputed', status: 'fulfilling' });
  await mark(voided, { voided: true });

  const expected = {
    paid: [first, second],
    on_hold: [failed, disputed],
    shipped: [shipped],
    all: orders.toReversed(),
  };
  for (const [tab, count] of Object.entries(await staff.get('/staff/order-counts'))) {
    assert.deepEqual(await listed(staff, { tab }), numbersOf(expected[tab] ?? []), tab);
    assert.equal(count, expected[tab]?.length ?? 0, tab);
  }
  const page = await staff.get('/staff/orders?tab=paid&limit=1');
  assert.equal(page.total, 2);
  assert.deepEqual(await listed(staff, { tab: 'paid', cursor: page.nextCursor }), [second.number]);
});

test('search finds a number, a name, an email address and a tracking number', async (t) => {
  const { store, staff, order } = await openPackingShop(t);
  const other = await store.signUp();
  const named = await order({ name: "Zoë O'Neil" });
  const tracked = await order({ by: other });
  await ship(staff, tracked);

  const answers = {
    [named.number]: [named],
    [`#${tracked.number}`]: [tracked],
    "o'neil ZOë": [named],
    'ZOE o’neil': [named],
    [other.user.email.toUpperCase()]: [tracked],
    '1z5r 8939 0357 5671 27': [tracked],
    '%': [],
    _: [],
    '!': [],
  };
  for (const [query, orders] of Object.entries(answers)) {
    assert.deepEqual(await listed(staff, { query }), numbersOf(orders), query);
  }
  assert.deepEqual(await listed(staff, { query: 'neil', tab: 'shipped' }), []);
});

test('filters keep recent or ground-only orders', async (t) => {
  const { store, staff, ink, order } = await openPackingShop(t);
  const old = await order({ product: ink, qty: 3 });
  store.advance(2 * 86_400);
  const recent = await order();

  assert.deepEqual(await listed(staff, { days: 1 }), [recent.number]);
  const { items } = await staff.get('/staff/orders?groundOnly=true');
  assert.deepEqual(
    items.map(({ number, units, groundOnly }) => [number, units, groundOnly]),
    [[old.number, 3, true]],
  );
  assert.deepEqual(await listed(staff, { tab: 'paid', groundOnly: true }), [old.number]);
});

test('bulk shipping takes both steps, refuses by order, and is safe to send again', async (t) => {
  const { staff, shopper, order, mark } = await openPackingShop(t);
  const [good, blank, mangled, held] = [await order(), await order(), await order(), await order()];
  await mark(held, { paymentStatus: 'refund_failed' });
  const moves = {
    status: 'shipped',
    orders: [
      { id: good.id, tracking: '1Z5R89390357567127' },
      { id: blank.id, tracking: ' ' },
      { id: mangled.id, tracking: '9.4E+21' },
      { id: held.id, tracking: '986578788855' },
      { id: 'missing', tracking: '986578788855' },
    ],
  };

  for (let round = 0; round < 2; round += 1) {
    const { moved, refused } = await staff.post('/staff/order-moves', moves);
    assert.equal(moved, 1);
    assert.deepEqual(numbersOf(refused), [blank.number, mangled.number, held.number, null]);
  }
  const shipped = await shopper.get(`/orders/${good.id}`);
  assert.deepEqual([shipped.status, shipped.carrier], ['shipped', 'UPS']);
  assert.equal((await shopper.get(`/orders/${blank.id}`)).status, 'paid');
  const { items: notices } = await shopper.get('/notices');
  assert.equal(notices.filter(({ kind }) => kind === 'shipped').length, 1);
});

test('an address is corrected within its state, before shipping, and logged', async (t) => {
  const { staff, shopper, order } = await openPackingShop(t);
  const paid = await order();
  const correct = (changes) =>
    staff.call('PUT', `/staff/orders/${paid.id}/address`, { ...ADDRESS, ...changes });

  assert.match((await correct({ state: 'WA' })).body.error.fields.state, /charged for Oregon/);
  assert.ok((await correct({ zip: '12' })).body.error.fields.zip);
  assert.equal(
    (await correct({ line1: '2 Elm St', state: 'Oregon' })).body.email,
    shopper.user.email,
  );
  const { addressSnapshot } = await shopper.get(`/orders/${paid.id}`);
  assert.deepEqual([addressSnapshot.line1, addressSnapshot.state], ['2 Elm St', 'OR']);
  assert.equal((await staff.get('/staff/log?action=address')).total, 1);

  await ship(staff, paid);
  assert.equal((await correct({ line1: '3 Oak St' })).status, 422);
});

test('a mistyped tracking number is corrected after shipping, and the shopper is told', async (t) => {
  const { staff, shopper, order } = await openPackingShop(t);
  const paid = await order();
  const correct = (tracking) =>
    staff.call('PUT', `/staff/orders/${paid.id}/tracking`, { tracking });
  assert.equal((await correct('9400111206206406260787')).status, 422);

  await ship(staff, paid);
  assert.equal((await correct(' ')).status, 422);
  assert.equal((await correct('9400111206206406260787')).body.carrier, 'USPS');
  const { items: notices } = await shopper.get('/notices');
  assert.equal(notices.filter(({ kind }) => kind === 'shipped').length, 2);
});
