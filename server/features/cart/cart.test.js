import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addProduct,
  addToCart,
  buy,
  CARDS,
  checkOut,
  checkoutBody,
} from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

async function openWith(t, fields) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const product = await addProduct(staff, fields);
  return {
    store,
    staff,
    product,
    shopper: await store.signUp(),
    variantId: product.variants[0].id,
  };
}

const edit = (shopper, ...edits) => shopper.put('/cart', { uuid: randomUUID(), edits });
const quantities = ({ lines }) => lines.map(({ qty }) => qty);
const sizes = (count) =>
  Array.from({ length: count }, (_, n) => ({ label: `${n} oz`, priceCents: 100, stock: 5 }));

test('a merge counts once: sent twice at once, after a restart, and on another day', async (t) => {
  const { store, shopper, variantId } = await openWith(t);
  await addToCart(shopper, variantId, 1);
  const merge = { uuid: randomUUID(), edits: [{ op: 'add', variantId, qty: 2 }] };
  const replies = await Promise.all([shopper.put('/cart', merge), shopper.put('/cart', merge)]);
  assert.deepEqual(replies.map(quantities), [[3], [3]]);
  await store.restart();
  store.advance(30 * 24 * 3600);
  await store.settle();
  assert.deepEqual(quantities(await shopper.put('/cart', merge)), [3]);
});

test('edits that arrive together all count', async (t) => {
  const { shopper, variantId } = await openWith(t, { stock: 50 });
  await Promise.all(Array.from({ length: 20 }, () => addToCart(shopper, variantId)));
  assert.deepEqual(quantities(await shopper.get('/cart')), [20]);
});

test("one shopper's uuid does not silence another's", async (t) => {
  const { store, shopper, variantId } = await openWith(t);
  const change = { uuid: randomUUID(), edits: [{ op: 'add', variantId }] };
  await shopper.put('/cart', change);
  assert.deepEqual(quantities(await (await store.signUp()).put('/cart', change)), [1]);
});

test('a merge stops at the stock, and its replay says so again', async (t) => {
  const { shopper, variantId } = await openWith(t, { stock: 4 });
  await addToCart(shopper, variantId, 3);
  const merge = { uuid: randomUUID(), edits: [{ op: 'add', variantId, qty: 3 }] };
  const cart = await shopper.put('/cart', merge);
  assert.deepEqual(cart.adjustments, [{ variantId, asked: 6, qty: 4, reason: 'short_stock' }]);
  assert.deepEqual(await shopper.put('/cart', merge), cart);
});

test('past 50 lines the old ones stay in order, and those left out are named', async (t) => {
  const { shopper, product } = await openWith(t, { variants: sizes(52) });
  const ids = product.variants.map(({ id }) => id).reverse();
  const adds = ids.map((variantId) => ({ op: 'add', variantId, qty: 1 }));
  await edit(shopper, ...adds.slice(0, 49));
  const { adjustments } = await edit(shopper, ...adds.slice(49));
  assert.deepEqual(
    adjustments.map(({ variantId, reason }) => [variantId, reason]),
    ids.slice(50).map((id) => [id, 'max_lines']),
  );
  assert.deepEqual(
    (await shopper.get('/cart')).lines.map(({ variantId }) => variantId),
    ids.slice(0, 50),
  );
});

test('set stops at 99, and 0 or remove drops the line', async (t) => {
  const { shopper, variantId } = await openWith(t, { stock: 500 });
  const capped = await edit(shopper, { op: 'set', variantId, qty: 150 });
  assert.deepEqual(capped.adjustments, [{ variantId, asked: 150, qty: 99, reason: 'max_qty' }]);
  await edit(shopper, { op: 'set', variantId, qty: 0 });
  assert.deepEqual((await shopper.get('/cart')).lines, []);
  await edit(shopper, { op: 'add', variantId }, { op: 'remove', variantId });
  assert.equal((await shopper.get('/cart')).totals.totalCents, 0);
});

test('a short line stays flagged, add never lowers it, and set accepts the shortage', async (t) => {
  const { staff, shopper, variantId } = await openWith(t, { stock: 5 });
  await addToCart(shopper, variantId, 5);
  await staff.post(`/staff/variants/${variantId}/stock`, { change: -3 });
  const [short] = (await addToCart(shopper, variantId, 1)).lines;
  assert.deepEqual([short.qty, short.maxQty, short.flags], [5, 2, ['short_stock']]);
  const [accepted] = (await edit(shopper, { op: 'set', variantId, qty: 4 })).lines;
  assert.deepEqual([accepted.qty, accepted.flags], [2, []]);
});

test('a new price is charged, and flagged until the shopper has seen it', async (t) => {
  const { staff, shopper, variantId } = await openWith(t, { priceCents: 1000 });
  await addToCart(shopper, variantId);
  await staff.patch(`/staff/variants/${variantId}`, { priceCents: 1200 });
  const offline = await edit(shopper, { op: 'set', variantId, qty: 2, seenPriceCents: 1000 });
  assert.deepEqual(offline.lines[0].flags, ['price_changed']);
  assert.equal(offline.totals.subtotalCents, 2400);
  await edit(shopper, { op: 'set', variantId, qty: 2 });
  assert.deepEqual((await shopper.get('/cart')).lines[0].flags, []);
});

test('an archived product stays in the cart, out of the totals, and alone blocks checkout', async (t) => {
  const { staff, shopper, product, variantId } = await openWith(t);
  const other = await addProduct(staff, { title: 'Teal Mica', priceCents: 400 });
  await addToCart(shopper, variantId);
  await addToCart(shopper, other.variants[0].id);
  await staff.patch(`/staff/products/${product.id}`, { status: 'archived' });
  const { lines, totals } = await shopper.get('/cart');
  assert.deepEqual(
    lines.map(({ flags }) => flags),
    [['unavailable'], []],
  );
  assert.equal(totals.subtotalCents, 400);
  const refusal = await shopper.call('POST', '/checkout', await checkoutBody(shopper));
  assert.equal(refusal.status, 409);
  assert.deepEqual(
    refusal.body.lines.map((line) => line.variantId),
    [variantId],
  );
});

test('a draft cannot be added, and a quote tells it from no unknown id', async (t) => {
  const { store, shopper, variantId } = await openWith(t, { status: 'draft' });
  const cart = await edit(shopper, { op: 'add', variantId }, { op: 'add', variantId: 'nothing' });
  assert.deepEqual(cart.lines, []);
  assert.deepEqual(
    cart.adjustments.map(({ reason }) => reason),
    ['unavailable', 'unavailable'],
  );
  const lines = [variantId, 'nothing'].map((id) => ({ variantId: id, qty: 1 }));
  const [draft, unknown] = (await store.guest.post('/quote', { lines })).lines;
  assert.deepEqual(draft, { ...unknown, variantId });
});

test("another's hold lowers the cap until it expires, and one's own does not", async (t) => {
  const { store, shopper, variantId } = await openWith(t, { stock: 4 });
  const holder = await store.signUp();
  await addToCart(holder, variantId, 3);
  await checkOut(holder);
  assert.equal((await holder.get('/cart')).lines[0].maxQty, 4);
  assert.deepEqual(quantities(await addToCart(shopper, variantId, 4)), [1]);
  store.advance(1801);
  await store.settle();
  assert.equal((await shopper.get('/cart')).lines[0].maxQty, 4);
});

test('a limit per shopper spans variants and orders, and a cancel gives it back', async (t) => {
  const { shopper, product } = await openWith(t, { variants: sizes(2), maxPerShopper: 3 });
  const [small, large] = product.variants.map(({ id }) => id);
  const order = await buy(shopper, small);
  await addToCart(shopper, small);
  const { adjustments } = await addToCart(shopper, large, 3);
  assert.deepEqual(adjustments, [{ variantId: large, asked: 3, qty: 1, reason: 'shopper_limit' }]);
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.deepEqual(quantities(await addToCart(shopper, large, 3)), [1, 2]);
});

test('paying takes the ordered units, and leaves those added since', async (t) => {
  const { shopper, variantId } = await openWith(t);
  await addToCart(shopper, variantId, 2);
  const { order, clientSecret } = await checkOut(shopper);
  await addToCart(shopper, variantId, 1);
  await shopper.post('/sandbox/pay', { clientSecret, card: CARDS.good });
  await shopper.post(`/orders/${order.id}/payment-check`);
  assert.deepEqual(quantities(await shopper.get('/cart')), [1]);
});

test('a malformed edit is refused with the whole change', async (t) => {
  const { shopper, variantId } = await openWith(t);
  for (const bad of [
    { op: 'set' },
    { op: 'add', qty: -1 },
    { op: 'add', qty: 1.5 },
    { op: 'grow' },
  ]) {
    const edits = [
      { op: 'add', variantId },
      { variantId, ...bad },
    ];
    assert.equal((await shopper.call('PUT', '/cart', { uuid: randomUUID(), edits })).status, 400);
  }
  assert.deepEqual((await shopper.get('/cart')).lines, []);
});

test('old uuids are pruned, and recent ones kept', async (t) => {
  const { store, shopper, variantId } = await openWith(t);
  const old = Array.from({ length: 1200 }, (_, n) => ({
    userId: shopper.user.id,
    uuid: `old-${n}`,
    createdAt: new Date(n).toISOString(),
  }));
  await store.shop.db.insertInto('cartChanges').values(old).execute();
  await addToCart(shopper, variantId);
  await store.settle();
  assert.equal((await store.shop.db.selectFrom('cartChanges').selectAll().execute()).length, 1);
});
