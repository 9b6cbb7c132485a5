/** The calls that owners' scripts rely on, made as a script would: plain `fetch`, least input. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { eventually } from '../testing/eventually.js';
import { runCommand, startServer } from '../testing/serverProcess.js';
import { ADDRESS, CARDS } from '../testing/shopping.js';
import { emptyStore } from '../testing/testShop.js';

const TOTALS = 'subtotalCents discountCents shippingCents taxCents totalCents';
const FIELDS = {
  user: 'id authId email displayName isStaff promoOptIn pushTokens createdAt',
  collection: 'id title slug imageUrl sortOrder',
  product: 'id title description collectionIds tags imageUrls status createdAt ratingAvg ratingCount variants',
  variant: 'id productId label sku priceCents stock',
  card: 'id title priceCents inStock ratingAvg ratingCount',
  promotion: 'id code kind value minSubtotalCents startsAt endsAt notifiedAt',
  order: `id number userId lines addressSnapshot shippingMethod ${TOTALS} promoCode paymentRef status tracking createdAt refundedCents`,
  review: 'id productId userId authorName rating title body hidden createdAt updatedAt',
  thread: 'id userId subject orderId status messages',
}; // prettier-ignore

const { env, remove } = await emptyStore();
const server = await startServer(env);
after(() => server.stop().then(remove));

/** Always names JSON as its content type, body or no body. */
const callerWith = (token) =>
  async function call(line, body, status = 200) {
    const [method, path] = line.split(' ');
    const reply = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const json = await reply.json();
    assert.equal(reply.status, status, `${line}: ${JSON.stringify(json)}`);
    if (status !== 200) has(json.error, 'code message');
    return json;
  };

function has(record, names) {
  assert.deepEqual(
    names.split(' ').filter((name) => !(name in record)),
    [],
    'missing fields',
  );
  return record;
}

function itemsOf(list) {
  assert.deepEqual([list.total, list.nextCursor], [list.items.length, null]);
  return list.items;
}

const guest = callerWith();
const staff = callerWith((await server.signUpStaff()).token);
const newShopper = async () => callerWith((await server.signUp()).token);
const edit = (op, { id }, qty) => ({ uuid: randomUUID(), edits: [{ op, variantId: id, qty }] });
const newProduct = (fields, variant) =>
  staff('POST /staff/products', {
    title: 'Mica',
    variants: [{ label: 'Jar', priceCents: 2500, stock: 5, ...variant }],
    ...fields,
  });

async function newOrder(shopper, variant) {
  const { totals } = await shopper('PUT /cart', edit('add', variant, 2));
  const request = { uuid: randomUUID(), address: ADDRESS, expectedTotalCents: totals.totalCents };
  return shopper('POST /checkout', request);
}

test('accounts', async () => {
  const form = { email: 'Lee@Example.com ', password: 'eight ch', displayName: 'Lee' };
  has((await guest('POST /auth/signup', form)).user, FIELDS.user);
  has((await guest('POST /auth/signup', { ...form, password: 'short' }, 422)).error, 'fields');
  await guest('POST /auth/signin', { ...form, password: 'wrong one' }, 422);
  await guest('POST /auth/signin', '{"email":', 400);
  await guest('POST /auth/signin', { email: 7 }, 400);
  const shopper = callerWith((await guest('POST /auth/signin', form)).token);
  has(await shopper('GET /me'), FIELDS.user);
  await shopper('DELETE /me', { password: 'wrong one' }, 422);
  has(await shopper('DELETE /me', { password: form.password }), FIELDS.user);
  await shopper('GET /me', undefined, 401);
  await guest('GET /nothing', undefined, 404);
});

test('the catalog', async () => {
  const collection = has(
    await staff('POST /staff/collections', { title: 'Inks' }),
    FIELDS.collection,
  );
  has(itemsOf(await guest('GET /collections'))[0], FIELDS.collection);
  const teal = { tags: ['color:teal', 'finish:matte'], colorHex: '#008080', sku: 'T1' };
  const fields = { title: 'Teal Ink', collectionIds: [collection.id], groundOnly: true };
  const product = has(await newProduct(fields, teal), FIELDS.product);
  await newProduct({ ...fields, title: 'Red Ink' }, { priceCents: 100, colorHex: '#ff0000' });
  assert.equal(product.status, 'active');
  has((await guest(`GET /products/${product.id}`)).variants[0], FIELDS.variant);

  const found = await guest(
    'GET /products?query=teal&collection=inks&color=teal,red&finish=matte&inStock=true&minPriceCents=2500&maxPriceCents=2500&sort=relevance',
  );
  has(itemsOf(found)[0], FIELDS.card);
  for (const facet of ['collection', 'color', 'finish']) has(found.facets[facet][0], 'value count');
  assert.equal((await guest('GET /products?query=tael')).correctedQuery, 'teal');
  const firstOf = { 'sort=newest': 'Red', 'sort=oldest': 'Teal', 'sort=price_asc': 'Red', 'sort=price_desc': 'Teal', 'nearColor=007070': 'Teal' }; // prettier-ignore
  for (const [order, name] of Object.entries(firstOf)) {
    const path = `GET /products?collection=inks&limit=1&${order}`;
    const page = await guest(path);
    assert.deepEqual([page.items[0].title, page.total], [`${name} Ink`, 2]);
    assert.equal((await guest(`${path}&cursor=${page.nextCursor}`)).nextCursor, null);
  }
  await guest('GET /products?sort=best', undefined, 400);

  const variant = `/staff/variants/${product.variants[0].id}`;
  assert.equal((await staff(`PATCH ${variant}`, { priceCents: 9, stock: 99 })).stock, 5);
  await staff(`PATCH ${variant}`, { priceCents: 0 }, 422);
  has(await staff(`POST ${variant}/stock`, { change: 2 }), FIELDS.variant);
  await staff(`POST ${variant}/stock`, { count: 1, lastSeen: 5 }, 409);
  await staff(`POST ${variant}/stock`, { change: -8 }, 422);
  assert.equal((await staff(`POST ${variant}/stock`, { count: 1, lastSeen: 7 })).stock, 1);
  has(await staff(`PATCH /staff/products/${product.id}`, { status: 'archived' }), FIELDS.product);
});

test('promotions and quotes', async () => {
  const offer = { code: 'TEN', kind: 'percent', value: 10, minSubtotalCents: 0 };
  const dates = { startsAt: '2020-01-01T00:00:00.000Z', endsAt: '2099-01-01T00:00:00.000Z' };
  const { id } = has(
    await staff('POST /staff/promotions', { ...offer, ...dates }),
    FIELDS.promotion,
  );
  assert.ok((await staff(`POST /staff/promotions/${id}/notify`, {})).notifiedAt);
  await staff(`POST /staff/promotions/${id}/notify`, {}, 409);

  const lines = [{ variantId: (await newProduct()).variants[0].id, qty: 2 }];
  const { totals } = await guest('POST /quote', { lines, promoCode: ' ten ' });
  assert.deepEqual(
    TOTALS.split(' ').map((name) => totals[name]),
    [5000, 500, 695, 0, 5195],
  );
  const refused = await guest('POST /quote', { lines, promoCode: 'NOPE', state: 'MN' });
  assert.ok(refused.promoError && refused.totals.taxCents > 0 && !refused.totals.discountCents);
});

test('the cart, the wishlist and restock alerts', async () => {
  const [shopper, { id, variants }] = [await newShopper(), await newProduct()];
  const tooMany = edit('add', variants[0], 7);
  has((await shopper('PUT /cart', tooMany)).adjustments[0], 'variantId asked qty reason');
  await shopper('PUT /cart', edit('set', variants[0], 1));
  assert.equal((await shopper('PUT /cart', tooMany)).lines[0].qty, 1);
  await staff(`PATCH /staff/variants/${variants[0].id}`, { priceCents: 2600 });
  const { lines, totals } = await shopper('GET /cart');
  assert.deepEqual(has(lines[0], 'variantId qty priceCents').flags, ['price_changed']);
  const request = { uuid: randomUUID(), address: ADDRESS, expectedTotalCents: 3195 };
  assert.deepEqual(has(await shopper('POST /checkout', request, 409), 'lines').totals, totals);
  assert.deepEqual((await shopper('PUT /cart', edit('remove', variants[0]))).lines, []);

  for (const body of [{}, undefined, { variantId: variants[0].id }]) {
    has(itemsOf(await shopper(`PUT /wishlist/${id}`, body))[0], 'productId available');
  }
  assert.equal(itemsOf(await shopper('GET /wishlist')).length, 1);
  assert.deepEqual(itemsOf(await shopper(`DELETE /wishlist/${id}`)), []);

  const stock = `POST /staff/variants/${variants[0].id}/stock`;
  await staff(stock, { change: -5 });
  await shopper(`PUT /restock-alerts/${variants[0].id}`);
  await staff(stock, { change: 1 });
  const notice = await eventually(async () => itemsOf(await shopper('GET /notices'))[0]);
  assert.equal(has(notice, 'text').kind, 'restock');
});

test('an order from checkout to review', async () => {
  const [shopper, { id: productId, variants }] = [await newShopper(), await newProduct()];
  const { order, clientSecret } = await newOrder(shopper, variants[0]);
  has(has(order, FIELDS.order).lines[0], 'variantId title label qty unitPriceCents');
  assert.deepEqual([order.status, order.shippingMethod], ['pending_payment', 'standard']);
  const check = `POST /orders/${order.id}/payment-check`;
  await guest('POST /sandbox/pay', { clientSecret, card: CARDS.declined }, 402);
  assert.match((await shopper(check, {})).paymentError, /declined/);
  await guest('POST /sandbox/pay', { clientSecret, card: CARDS.good, webhook: false });
  await guest('POST /sandbox/pay', { clientSecret, card: CARDS.good }, 409);
  const paid = await shopper(check, {});
  assert.deepEqual([paid.status, paid.paymentError], ['paid', null]);
  has(itemsOf(await shopper('GET /orders'))[0], FIELDS.order);
  has(itemsOf(await shopper('GET /stash'))[0], 'productId variantId');

  const review = { productId, rating: 4, title: 'Good', body: 'It blends well.' };
  await shopper('POST /reviews', review, 422);
  const move = `POST /staff/orders/${order.id}/status`;
  await staff(move, { status: 'delivered' }, 422);
  await staff(move, { status: 'fulfilling' });
  await staff(move, { status: 'shipped' }, 422);
  await staff(move, { status: 'shipped', tracking: 'A1' });
  await staff(`POST /staff/orders/${order.id}/cancel`, {}, 422);
  has(await staff(move, { status: 'delivered' }), FIELDS.order);

  await shopper('POST /reviews', { ...review, rating: 6 }, 422);
  const { id } = has(await shopper('POST /reviews', review), FIELDS.review);
  await shopper('POST /reviews', review, 409);
  assert.equal((await shopper(`PATCH /reviews/${id}`, { ...review, rating: 2 })).rating, 2);
  has(itemsOf(await guest(`GET /products/${productId}/reviews`))[0], FIELDS.review);
  assert.ok((await staff(`POST /staff/reviews/${id}/hide`, { reason: 'abusive' })).hidden);
  has(await shopper(`DELETE /reviews/${id}`), FIELDS.review);
});

test('refunds and cancelling', async () => {
  const [shopper, { variants }] = [await newShopper(), await newProduct()];
  const before = await staff('GET /sandbox/ledger');
  const { order, clientSecret } = await newOrder(shopper, variants[0]);
  await guest('POST /sandbox/pay', { clientSecret, card: CARDS.good });
  assert.equal((await shopper(`GET /orders/${order.id}`)).status, 'paid');
  const refund = (request, status) =>
    staff(`POST /staff/orders/${order.id}/refunds`, { uuid: randomUUID(), ...request }, status);
  await refund({ amountCents: 9999 }, 422);
  assert.equal((await refund({ amountCents: 100 })).refundedCents, 100);
  const lines = [{ variantId: variants[0].id, qty: 1 }];
  assert.equal((await refund({ lines, restock: true })).refundedCents, 2600);
  assert.equal((await staff(`POST /staff/orders/${order.id}/cancel`, {})).status, 'refunded');
  assert.deepEqual(await staff('GET /sandbox/ledger'), {
    chargedCents: before.chargedCents + 5695,
    refundedCents: before.refundedCents + 5695,
  });
  assert.equal((await runCommand(['check'], env)).code, 0);
});

test('messages', async () => {
  const shopper = await newShopper();
  await shopper('POST /threads', { subject: 'other', text: 'Short' }, 422);
  const { id } = await shopper('POST /threads', { subject: 'other', text: 'Do you ship abroad?' });
  await staff(`POST /staff/threads/${id}/messages`, { text: 'Not yet.' });
  const { status, messages } = has(await shopper(`GET /threads/${id}`), FIELDS.thread);
  assert.deepEqual([status, has(messages[1], 'text sentAt').from], ['answered', 'staff']);
});
