import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readTable } from '../../adapters/spreadsheet/readTable.js';
import {
  catalogOf,
  exportText,
  fixture,
  importText,
  linesUnder,
  manyProducts,
} from '../../testing/catalogFiles.js';
import { addProduct, addToCart, buy, checkOut } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const stocks = async (store, handle) =>
  (await catalogOf(store))[handle].variants.map(({ stock }) => stock);
const firstVariant = async (store, handle) =>
  (await store.guest.get(`/products/${handle}`)).variants[0];

test('two variants with blank SKUs stay two, and a sale stands, when the file comes again', async (t) => {
  const store = await openTestShop(t);
  await importText(store, fixture('shopify'));
  await buy(await store.signUp(), (await firstVariant(store, 'pearl-mica')).id);

  const report = await importText(store, fixture('shopify'));
  assert.deepEqual([report.productsUnchanged, report.stockKept], [3, 1]);
  assert.deepEqual(await stocks(store, 'pearl-mica'), [11, 0]);
});

test('stock is replaced when asked, is logged, and never goes below what is held', async (t) => {
  const store = await openTestShop(t);
  await importText(store, fixture('shopify'));
  const { id } = await firstVariant(store, 'pearl-mica');
  const shopper = await store.signUp();
  await addToCart(shopper, id, 4);
  await checkOut(shopper);

  await importText(store, fixture('shopify').replace(',12,', ',1,').replace(',-3,', ',8,'), {
    updateStock: true,
  });
  assert.deepEqual(await stocks(store, 'pearl-mica'), [4, 8]);
  const moves = await store.shop.db
    .selectFrom('stockMoves')
    .selectAll()
    .where('variantId', '=', id)
    .execute();
  assert.equal(
    moves.reduce((sum, move) => sum + move.stockChange, 0),
    4,
  );
});

test('a starting count can be given later, but does not restock what has sold out', async (t) => {
  const store = await openTestShop(t);
  await importText(store, fixture('shopify'));
  await importText(store, fixture('shopify'), { untrackedStock: 1 });
  assert.deepEqual(await stocks(store, 'creme-brulee-glitter'), [1]);

  await buy(await store.signUp(), (await firstVariant(store, 'creme-brulee-glitter')).id);
  const report = await importText(store, fixture('shopify'), { untrackedStock: 1 });
  assert.deepEqual([report.uncounted, await stocks(store, 'creme-brulee-glitter')], [0, [0]]);
});

test('the file wins and says so, while absent columns and variants stay', async (t) => {
  const store = await openTestShop(t);
  await importText(store, fixture('shopify'));
  const expected = await catalogOf(store);
  const prices = 'Handle,Option1 Value,Option2 Value,Variant Price\npearl-mica,Teal,10 g,4.95';

  const preview = await importText(store, prices, { dryRun: true });
  assert.deepEqual(await catalogOf(store), expected);
  assert.deepEqual(await importText(store, prices), preview);
  assert.deepEqual(linesUnder(preview, 'Overwritten'), [
    'Row 2: Pearl Mica (Teal / 10 g): price $4.35 → $4.95',
  ]);
  expected['pearl-mica'].variants[0].priceCents = 495;
  assert.deepEqual(await catalogOf(store), expected);
});

test('variants are found when options change order, and archived when they no longer fit', async (t) => {
  const store = await openTestShop(t);
  await importText(store, fixture('shopify'));
  const shown = async () =>
    (await catalogOf(store))['pearl-mica'].variants.map((one) => [one.options, one.archived]);
  const header = 'Handle,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant Price';

  await importText(store, `${header}\npearl-mica,Size,10 g,Color,Teal,4.35`);
  assert.deepEqual(await shown(), [
    [['10 g', 'Teal'], false],
    [['10 g', 'Rose Pink'], false],
  ]);
  await importText(store, `${header}\npearl-mica,Size,50 g,,,9`);
  assert.deepEqual(await shown(), [
    [['10 g / Teal'], true],
    [['Rose Pink / 10 g'], true],
    [['50 g'], false],
  ]);
});

test('an interrupted import is finished by running it again', async (t) => {
  const store = await openTestShop(t);
  const stop = () => Promise.reject(new Error('stopped'));
  await assert.rejects(importText(store, manyProducts(400), { onProgress: stop }), /stopped/);
  const report = await importText(store, manyProducts(400));
  assert.ok(report.productsUnchanged > 0 && report.productsAdded > 0);
  assert.equal(Object.keys(await catalogOf(store)).length, 400);
});

test('a fault in the last row leaves the first batches unwritten', async (t) => {
  const store = await openTestShop(t);
  await assert.rejects(importText(store, `${manyProducts(400)}\nlast,Last,,,5`), /Row 402, Price/);
  assert.deepEqual(await catalogOf(store), {});
});

test('two imports at once add each product and collection once', async (t) => {
  const store = await openTestShop(t);
  const reports = await Promise.all([1, 2].map(() => importText(store, manyProducts(600))));
  assert.equal(reports[0].productsAdded + reports[1].productsAdded, 600);
  assert.equal((await store.guest.get('/collections')).total, 7);
});

test('export then import changes nothing, here or in an empty store', async (t) => {
  const [store, other] = [await openTestShop(t), await openTestShop(t)];
  const staff = await store.signUpStaff();
  for (const format of ['shopify', 'woocommerce', 'etsy']) await importText(store, fixture(format));
  const collectionIds = (await staff.get('/collections')).items.map(({ id }) => id);
  await addProduct(staff, {
    title: '=HYPERLINK("x")',
    description: '- a <b> & c\r\n\r\n\r\n  indented\ttab',
    collectionIds,
    tags: ['blue', 'a, b', 'ends\\', '@home'],
    publishAt: '2099-01-01T00:00:00Z',
    groundOnly: true,
    maxPerShopper: 2,
    facts: { cut: '1/12', suits: ['resin', 'soap'], skinSafe: false, lengthIn: 1.125 },
    optionNames: ['Title'],
    variants: [
      {
        options: ['+1'],
        label: 'Own name',
        sku: "'123",
        priceCents: 435,
        stock: 3,
        colorHex: '#2a9d8f',
        tags: ['color:teal'],
        facts: { netAmount: 0.5, netUnit: 'fl oz' },
      },
      {
        options: ['Default Title'],
        priceCents: 1999,
        compareAtCents: 2500,
        stock: 0,
        archived: true,
      },
    ],
  });
  const awkward = fc
    .array(fc.constantFrom(...'ab =+-@\'",;\\<>&/\n\t#é✨', '&amp;', '<p>', '  '), { maxLength: 8 })
    .map((parts) => parts.join(''))
    .filter((text) => text.trim());
  for (const [title, description, tag, label, sku] of fc.sample(
    fc.array(awkward, { minLength: 5, maxLength: 5 }),
    { seed: 1, numRuns: 60 },
  )) {
    await addProduct(staff, {
      title,
      description,
      tags: [tag],
      variants: [{ label, sku, priceCents: 1, stock: 1 }],
    });
  }
  const before = await catalogOf(store);
  const exported = (await staff.call('GET', '/staff/export')).body;

  const report = await importText(store, exported, { updateStock: true });
  assert.deepEqual([report.productsAdded, linesUnder(report, 'Overwritten')], [0, undefined]);
  assert.deepEqual(await catalogOf(store), before);
  await importText(other, exported);
  assert.deepEqual(await catalogOf(other), before);

  // With the apostrophes disguised, the reader leaves the cells as a spreadsheet would see them.
  const { rows } = await readTable(Buffer.from(exported.replaceAll("'", '`')), (headers) =>
    headers.includes('handle'),
  );
  assert.deepEqual(
    rows.flatMap(({ cells }) => cells).filter((cell) => /^[=+\-@]/.test(cell)),
    [],
  );
});

test("the store's own photos go out with its address, and come back as its own", async (t) => {
  const store = await openTestShop(t, { PUBLIC_URL: 'https://shop.example' });
  const photo = `/images/${'a'.repeat(32)}-1600.webp#c94f7c`;
  await addProduct(await store.signUpStaff(), { imageUrls: [photo] });
  const exported = await exportText(store);
  assert.ok(exported.includes(`https://shop.example${photo}`));
  assert.equal((await importText(store, exported)).productsUnchanged, 1);
});
