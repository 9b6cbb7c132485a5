import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addProduct, buy } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { SORTS } from '../../rules/search.js';

const titles = ({ items }) => items.map(({ title }) => title);

async function openStore(t) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const find = (asked, client = store.guest) =>
    client.get(`/products?${new URLSearchParams(asked)}`);
  return { store, staff, find };
}

test('one and the same variant meets every filter', async (t) => {
  const { staff, find } = await openStore(t);
  const mica = await addProduct(staff, {
    title: 'Mica',
    tags: ['color:red'],
    variants: [
      { label: 'Teal', priceCents: 400, stock: 0, tags: ['color:teal'] },
      { label: 'Gold', priceCents: 900, stock: 5, tags: ['color:gold'] },
    ],
  });
  for (const asked of [
    { color: 'teal', inStock: true },
    { maxPriceCents: 500, inStock: true },
    { minPriceCents: 500, maxPriceCents: 800 },
    { color: 'red' },
  ]) {
    assert.equal((await find(asked)).total, 0, JSON.stringify(asked));
  }
  const [gold] = (await find({ color: 'gold', inStock: true })).items;
  assert.deepEqual([gold.priceCents, gold.variantId], [900, mica.variants[1].id]);
  const [teal] = (await find({ minPriceCents: 400, maxPriceCents: 400 })).items;
  assert.deepEqual([teal.priceCents, teal.inStock], [400, false]);
  const [whole] = (await find({ color: ' Teal,GOLD' })).items;
  assert.deepEqual([whole.priceCents, whole.priceVaries, whole.inStock], [400, true, true]);
});

test('every mix of filters, sorts and page sizes agrees with a plain reading', async (t) => {
  const { staff, find } = await openStore(t);
  const VALUES = {
    collection: ['a', 'b'],
    color: ['red', 'teal', 'gold'],
    finish: ['matte', 'pearl'],
  };
  const collectionIds = {};
  for (const title of VALUES.collection) {
    collectionIds[title] = (await staff.post('/staff/collections', { title })).id;
  }
  const price = fc.constantFrom(100, 200, 300, 400);
  const variant = fc.record({
    priceCents: price,
    stock: fc.constantFrom(0, 3),
    color: fc.subarray(VALUES.color),
    finish: fc.subarray(VALUES.finish),
  });
  const plan = fc.record({
    collection: fc.subarray(VALUES.collection),
    variants: fc.array(variant, { minLength: 1, maxLength: 3 }),
  });
  const products = [];
  for (const { collection, variants } of fc.sample(plan, { seed: 5, numRuns: 25 })) {
    const { id, publishAt } = await addProduct(staff, {
      collectionIds: collection.map((slug) => collectionIds[slug]),
      variants: variants.map(({ priceCents, stock, color, finish }, at) => ({
        label: `No. ${at}`,
        priceCents,
        stock,
        tags: [...color.map((name) => `color:${name}`), ...finish.map((name) => `finish:${name}`)],
      })),
    });
    const time = Date.parse(publishAt);
    products.push({ id, time, variants: variants.map((one) => ({ ...one, collection })) });
  }

  const meets = (asked) => (one) =>
    one.priceCents >= (asked.minPriceCents ?? 0) &&
    one.priceCents <= (asked.maxPriceCents ?? Infinity) &&
    (!asked.inStock || one.stock > 0) &&
    Object.keys(VALUES).every(
      (facet) => !asked[facet] || asked[facet].some((value) => one[facet].includes(value)),
    );
  const expectedCards = (asked) =>
    products
      .map(({ id, time, variants }) => {
        const prices = variants.filter(meets(asked)).map(({ priceCents }) => priceCents);
        return { id, time, priceCents: Math.min(...prices) };
      })
      .filter(({ priceCents }) => priceCents < Infinity);
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const ORDERS = {
    relevance: (a, b) => ORDERS.newest(a, b),
    newest: (a, b) => ORDERS.oldest(b, a),
    oldest: (a, b) => a.time - b.time || byId(a, b),
    price_asc: (a, b) => a.priceCents - b.priceCents || byId(a, b),
    price_desc: (a, b) => b.priceCents - a.priceCents || byId(a, b),
  };
  const lists = Object.entries(VALUES).map(([facet, values]) => [
    facet,
    fc.subarray(values, { minLength: 1 }),
  ]);
  const request = fc.record(
    {
      ...Object.fromEntries(lists),
      minPriceCents: price,
      maxPriceCents: price,
      inStock: fc.boolean(),
      sort: fc.constantFrom(...SORTS),
      limit: fc.integer({ min: 1, max: 9 }),
    },
    { requiredKeys: ['sort', 'limit'] },
  );

  await fc.assert(
    fc.asyncProperty(request, async (asked) => {
      const pages = [await find(asked)];
      while (pages.at(-1).nextCursor)
        pages.push(await find({ ...asked, cursor: pages.at(-1).nextCursor }));
      const brief = ({ id, priceCents }) => [id, priceCents];
      const expected = expectedCards(asked).sort(ORDERS[asked.sort]);
      assert.deepEqual(pages.flatMap(({ items }) => items).map(brief), expected.map(brief));
      assert.equal(pages.at(-1).total, expected.length);
      for (const [facet, values] of Object.entries(VALUES)) {
        for (const value of values) {
          const count = pages[0].facets[facet].find((one) => one.value === value)?.count ?? 0;
          assert.equal(count, expectedCards({ ...asked, [facet]: [value] }).length, value);
        }
      }
    }),
    { seed: 11, numRuns: 200, examples: [[{ collection: ['a'], sort: 'price_asc', limit: 4 }]] },
  );
});

test('paging neither repeats nor skips while products come and go', async (t) => {
  const { staff, find } = await openStore(t);
  const made = [];
  for (const title of 'ABCD') made.push(await addProduct(staff, { title, priceCents: 500 }));
  const first = await find({ sort: 'price_asc', limit: 2 });
  await staff.patch(`/staff/products/${made[1].id}`, { status: 'archived' });
  await staff.patch(`/staff/products/${made[0].id}`, { title: 'A, renamed' });
  await addProduct(staff, { title: 'Cheaper', priceCents: 100 });
  const second = await find({ sort: 'price_asc', limit: 2, cursor: first.nextCursor });
  assert.deepEqual(
    [titles(first), titles(second), second.nextCursor],
    [['A', 'B'], ['C', 'D'], null],
  );
});

test('forged cursors and bad filters are 400', async (t) => {
  const { store, staff, find } = await openStore(t);
  await addProduct(staff);
  await addProduct(staff);
  const { nextCursor } = await find({ sort: 'price_asc', limit: 1 });
  const altered = Buffer.from(nextCursor, 'base64url').toString().replace('1000', '999');
  for (const asked of [
    'cursor=nonsense',
    `sort=newest&cursor=${nextCursor}`,
    `sort=price_asc&cursor=${Buffer.from(altered).toString('base64url')}`,
    'sort=best',
    'limit=101',
    'minPriceCents=-1',
    'nearColor=teal',
    `query=${'a'.repeat(201)}`,
  ]) {
    assert.equal((await store.guest.call('GET', `/products?${asked}`)).status, 400, asked);
  }
});

test('craft facts are filters with counts', async (t) => {
  const { staff, find } = await openStore(t);
  await addProduct(staff, {
    title: 'Fine',
    facts: { cut: '1/64', suits: ['resin', 'nails'], skinSafe: true },
    variants: [2, 4].map((netAmount) => ({
      label: `${netAmount} oz`,
      priceCents: netAmount * 100,
      stock: 1,
      facts: { netAmount, netUnit: 'oz' },
    })),
  });
  await addProduct(staff, { title: 'Ink', facts: { suits: ['resin'], flammable: true } });

  const { facets } = await find({ suits: 'nails' });
  assert.deepEqual(facets.suits, [
    { value: 'resin', count: 2 },
    { value: 'nails', count: 1 },
  ]);
  assert.deepEqual([facets.cut, facets.flammable], [[{ value: '1/64', count: 1 }], undefined]);
  assert.deepEqual(titles(await find({ cut: '1/64,1/128', skinSafe: true })), ['Fine']);
  assert.deepEqual(titles(await find({ flammable: true })), ['Ink']);
  assert.equal((await find({ amount: '4 oz' })).items[0].priceCents, 400);
});

test("hideOwned leaves out the caller's stash, and nobody else's", async (t) => {
  const { store, staff, find } = await openStore(t);
  const bought = await addProduct(staff, { title: 'Bought', tags: ['color:red'] });
  await addProduct(staff, { title: 'New' });
  const shopper = await store.signUp();
  await buy(shopper, bought.variants[0].id);

  const { body, headers } = await shopper.call('GET', '/products?hideOwned=true');
  assert.deepEqual([titles(body), body.facets.color], [['New'], []]);
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal((await find({ hideOwned: true })).total, 2);
  assert.equal((await find({ hideOwned: true }, await store.signUp())).total, 2);
  assert.equal((await find({}, shopper)).total, 2);
});
