import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogOf, fixture, importText, linesUnder } from '../../testing/catalogFiles.js';
import { openTestShop } from '../../testing/testShop.js';
import { count, money } from './values.js';

const offers = ({ variants }) => variants.map((one) => [one.label, one.priceCents, one.stock]);

test('a Shopify file becomes products that shoppers can find', async (t) => {
  const store = await openTestShop(t);
  const report = await importText(store, fixture('shopify'));
  const catalog = await catalogOf(store);

  const mica = catalog['pearl-mica'];
  assert.deepEqual(offers(mica), [
    ['Teal / 10 g', 435, 12],
    ['Rose Pink / 10 g', 1999, 0],
  ]);
  assert.equal(mica.description, 'Silky & fine.\n\n• For resin\n• For soap');
  assert.deepEqual(mica.imageUrls, [
    'https://example.com/mica-1.jpg',
    'https://example.com/mica-2.jpg',
  ]);
  assert.deepEqual(mica.tags, ['Pearl', 'cosmetic', 'finish:pearl']);
  assert.deepEqual(
    mica.variants.map(({ tags }) => tags),
    [['color:teal'], ['color:pink']],
  );
  assert.deepEqual(mica.collections, ['Micas']);

  const glitter = catalog['creme-brulee-glitter'];
  assert.deepEqual([glitter.optionNames, glitter.variants[0].sku], [[], '00123']);
  const pot = catalog['pressure-pot'];
  assert.equal(pot.status, 'draft');
  assert.deepEqual(
    pot.variants.map((one) => [one.label, one.archived]),
    [
      ['-30°', false],
      ['Sample', true],
    ],
  );

  assert.deepEqual([report.productsAdded, report.variantsAdded, report.uncounted], [3, 5, 1]);
  assert.deepEqual(linesUnder(report, 'Negative'), ['Row 3: Pearl Mica (Rose Pink / 10 g) had -3']);
  const found = await store.guest.get('/products?query=mica&color=teal&collection=micas');
  assert.deepEqual(
    found.items.map((card) => [card.title, card.priceCents]),
    [['Pearl Mica', 435]],
  );
  assert.equal((await store.guest.get('/products')).total, 2);
});

test('newer headers, and the ways that spreadsheets save, give the same catalog', async (t) => {
  const store = await openTestShop(t);
  const text = fixture('shopify');
  await importText(store, text);
  const newer = text.replace(
    /^.*/,
    'URL handle,Title,Description,Vendor,Type,Tags,Published on online store,Option1 name,Option1 value,Option2 name,Option2 value,SKU,Inventory tracker,Inventory quantity,Price,Compare-at price,Product image URL,Image position,Status',
  );
  const semicolons = text
    .replace(/"[^"]*"|,/g, (match) => (match === ',' ? ';' : match))
    .replace('1299.00', '1.299,00')
    .replace(/;(\d+)\.(\d\d)(?=;)/g, ';$1,$2');
  for (const content of [
    newer,
    semicolons,
    `${text}Total,,,,,,,,,,,,,1210,1330.84,,,,\n`,
    `\ufeffProducts for spring\r\n\r\n${text.replaceAll('\n', '\r\n')},,,\r\n`,
    text
      .replace('1299.00', '"$1,299.00"')
      .replace(/^.*/, (header) => header.toUpperCase().replaceAll(',', ' , ')),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    Buffer.from(text.replace('“', '\x93').replace('”', '\x94'), 'latin1'),
  ]) {
    const report = await importText(store, content, { updateStock: true });
    assert.deepEqual([report.productsUnchanged, report.productsAdded], [3, 0]);
  }
});

test('a WooCommerce file joins variations to their parent, and skips what cannot ship', async (t) => {
  const store = await openTestShop(t);
  const report = await importText(store, fixture('woocommerce'), { untrackedStock: 3 });
  const { 'alcohol-ink': ink, 'coaster-mold': mold, ...others } = await catalogOf(store);

  assert.deepEqual(offers(ink), [
    ['Blue / 15 ml', 435, 7],
    ['Red / 15 ml', 525, 3],
    ['Red / 60 ml', 525, 3],
  ]);
  assert.equal(ink.variants[0].compareAtCents, 525);
  assert.equal(ink.description, 'Dries fast.\n\nNeedle tip.\n\nFlammable.');
  assert.deepEqual(ink.collections, ['Alcohol Inks', 'Inks & Dyes']);
  assert.deepEqual(
    [mold.status, mold.collections, mold.tags],
    ['draft', ['Molds, Trays'], ['color:pink']],
  );
  assert.deepEqual(offers(mold), [['Default', 1999, 0]]);
  assert.deepEqual(others, {});
  assert.equal(linesUnder(report, 'Skipped').length, 3);
});

test('a WooCommerce product is known again by its id or its SKU, whatever its name', async (t) => {
  const store = await openTestShop(t);
  await importText(store, fixture('woocommerce'));
  for (const start of ['30,simple,NEW,Tile Mold', '99,simple,MOLD,Slab Mold']) {
    const report = await importText(
      store,
      fixture('woocommerce').replace('30,simple,MOLD,Coaster Mold', start),
    );
    assert.deepEqual([report.productsAdded, report.productsChanged], [0, 1]);
  }
  const resaved = fixture('woocommerce')
    .replace('2020-01-31,0', '1/31/2020 23:59,0.0')
    .replace('id:20,Color', 'id:20,COLOR')
    .replace('Coaster Mold', 'Slab Mold');
  assert.equal((await importText(store, resaved)).productsUnchanged, 2);
  await importText(store, 'ID,SKU,Name,Regular price\n77,OTHER,Coaster Mold,2');
  const titles = Object.values(await catalogOf(store)).map(({ title }) => title);
  assert.deepEqual(titles, ['Alcohol Ink', 'Slab Mold', 'Coaster Mold']);
});

test("an Etsy file's one quantity is used only for a listing without variations", async (t) => {
  const store = await openTestShop(t);
  const report = await importText(store, fixture('etsy'));
  const catalog = await catalogOf(store);

  const mix = catalog['cafe-glitter-mix'];
  assert.deepEqual(offers(mix), [['Default', 435, 9]]);
  assert.equal(mix.description, 'Brown & gold <3\n\nMixed by the jar.');
  assert.deepEqual(mix.tags, ['chunky glitter', 'gold', 'polyester', 'color:gold']);
  assert.deepEqual(offers(catalog['moon-mold']).at(-1), ['Blue / Large', 1999, 0]);
  assert.deepEqual(offers(catalog['moon-mold-2']), [['Default', 900, 2]]);
  assert.equal(report.uncounted, 4);
  assert.equal((await importText(store, fixture('etsy'))).productsUnchanged, 3);
});

test('a bad file is refused with its row, column and cause, and changes nothing', async (t) => {
  const store = await openTestShop(t);
  const shopify = fixture('shopify');
  for (const [content, cause] of [
    [shopify.replace('1299.00', '1.299'), /Row 6, Variant Price: "1.299" could be thousands/],
    [shopify.replace('7.50', '€7.50'), /Row 5, Variant Price: .* another currency/],
    [shopify.replace('1200', 'lots'), /Row 6, Variant Inventory Qty: "lots" is not a whole number/],
    [shopify.replace('Rose Pink', 'teal'), /Row 3, Options: .* also on row 2/],
    [shopify.replace('Rose Pink,,10 g', 'Rose Pink,,'), /Row 3, Options: .* one value for each/],
    [shopify.replace('https://example.com/mica-1.jpg', 'mica.jpg'), /Row 4, Image Src/],
    [shopify.replace('Pressure Pot', 'P\0t'), /Row 6, Title: .* not text/],
    [shopify.replace('Pressure Pot', ''), /Row 6, Title: A new product needs a title/],
    [shopify.replace('Vendor', 'Title'), /two columns named "Title"/],
    [fixture('etsy').replace('USD', 'CAD'), /Row 2, CURRENCY_CODE: "CAD" is another currency/],
    [fixture('woocommerce').replace('id:20', 'id:9'), /Row 2, Parent/],
    [fixture('woocommerce').replace('2020-01-31', '3/4/2020'), /Row 5, .* more than one date/],
    [fixture('woocommerce').replace('id:20,Color', 'id:20,Hue'), /Row 2, .* parent has no "Hue"/],
    ['Item,Cost\nMica,4\n', /not a Shopify, WooCommerce or Etsy/],
    ['Handle,Title\n', /no products/],
  ]) {
    await assert.rejects(importText(store, content), cause);
  }
  assert.deepEqual(await catalogOf(store), {});
  assert.equal((await store.guest.get('/collections')).total, 0);
});

test('prices and counts are read exactly, or refused', () => {
  const prices = {
    19.99: 1999,
    4.35: 435,
    '4,35': 435,
    '.5': 50,
    '$1,299': 129900,
    '1 299,5': 129950,
    '8.1000': 810,
    '5 USD': 500,
  };
  for (const [cell, cents] of Object.entries(prices)) assert.equal(money(cell), cents, cell);
  for (const cell of ['1,299', '4.355', '0,999', '-1', '1e3', '£4', '4 EUR', '1,2,3', '1000000']) {
    assert.throws(() => money(cell), Error, cell);
  }
  const counts = { '1,200': 1200, '5.0': 5, '5,00': 5, '1.200,00': 1200, '−3': -3, '(3)': -3 };
  for (const [cell, number] of Object.entries(counts)) assert.equal(count(cell), number, cell);
  for (const cell of ['1.200', '2.5', '10000000']) assert.throws(() => count(cell), Error, cell);
});
