import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

/** Each product is a title, or the fields for one. */
async function storeWith(t, products) {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  for (const product of products) {
    const { sku, label = 'Jar', ...fields } = product.title ? product : { title: product };
    await addProduct(staff, { ...fields, variants: [{ label, sku, priceCents: 500, stock: 1 }] });
  }
  const search = (query) => store.guest.get(`/products?query=${encodeURIComponent(query)}`);
  const titles = async (query) => (await search(query)).items.map(({ title }) => title);
  /** Checks a table of queries and the titles that each finds, in order. */
  async function finds(table) {
    for (const [query, expected] of Object.entries(table)) {
      assert.deepEqual(await titles(query), expected, query);
    }
  }
  return { store, staff, search, titles, finds };
}

test('punctuation, fractions, quotes and SKUs are found as they are typed', async (t) => {
  const brew = `Black & Gold 1/64" Witch's Brew`;
  const { finds } = await storeWith(t, [
    { title: brew, sku: 'GL-064' },
    { title: 'Silver 1/128" Dust', sku: 'GL-064-B' },
    { title: 'Red Ink', sku: 'INK' },
    'Crème Brûlée Ink ½ oz',
  ]);
  await finds({
    'black & gold': [brew],
    'black and gold': [brew],
    '1/64': [brew],
    'gl-064': [brew],
    'witch’s': [brew],
    witch: [brew],
    '%': [],
    '1/12': [],
    64: [],
    'GL-06': ['Silver 1/128" Dust', brew],
    ink: ['Red Ink', 'Crème Brûlée Ink ½ oz'],
    'CREME brulee 1/2': ['Crème Brûlée Ink ½ oz'],
    'black silver': [],
    'black OR silver': [],
  });
});

test('search is forgiving and exact', async (t) => {
  const { search, finds } = await storeWith(t, [
    'Pink Glitter',
    'Gold Glitter Mix',
    'Coaster Mold',
    'Gold Mica',
    'Alcohol Ink',
    'Cutting Dies',
    'Canvas Panel',
  ]);
  const glitters = ['Pink Glitter', 'Gold Glitter Mix'];
  await finds({
    glitter: glitters,
    gliter: glitters,
    gliters: glitters,
    giltter: glitters,
    glit: glitters,
    mold: ['Coaster Mold'],
    moulds: ['Coaster Mold'],
    micas: ['Gold Mica'],
    inks: ['Alcohol Ink'],
    'alchohol ink': ['Alcohol Ink'],
    'pink glitter': ['Pink Glitter'],
    'glit pink': [],
    'pink mica': [],
    die: ['Cutting Dies'],
    canvases: ['Canvas Panel'],
  });
  assert.equal((await search('Gold Gliter')).correctedQuery, 'gold glitter');
  for (const query of ['glit', 'mould', 'micas', 'pink mica', 'zzzzzz']) {
    assert.equal((await search(query)).correctedQuery, undefined, query);
  }
});

test('a title outranks a label, SKU, tag, collection and description, in that order', async (t) => {
  const { staff, titles } = await storeWith(t, [
    { title: 'By description', description: 'Like an opal.' },
    { title: 'By tag', tags: ['opal'] },
    { title: 'By SKU', sku: 'OPAL-2' },
    { title: 'By label', label: 'Opal' },
    'A long title that ends in opal',
  ]);
  const { id } = await staff.post('/staff/collections', { title: 'Opals' });
  await addProduct(staff, { title: 'By collection', collectionIds: [id] });
  assert.deepEqual(await titles('opal'), [
    'A long title that ends in opal',
    ...['label', 'SKU', 'tag', 'collection', 'description'].map((field) => `By ${field}`),
  ]);
});

test('a glitter cut is found in inches and in millimeters', async (t) => {
  const { finds } = await storeWith(t, [
    { title: 'Fine', facts: { cut: '1/64' } },
    { title: 'Chunky', facts: { cut: '1/8' } },
  ]);
  await finds({
    '1/64"': ['Fine'],
    '1/64 inch': ['Fine'],
    '0.4mm': ['Fine'],
    '.4 millimetres': ['Fine'],
    '3 mm': ['Chunky'],
  });
});

test('the words of a draft reach no result, correction or suggestion', async (t) => {
  const { store, search } = await storeWith(t, [{ title: 'Secret Unicorn', status: 'draft' }]);
  for (const query of ['unicorn', 'unicron']) {
    const { total, correctedQuery } = await search(query);
    assert.deepEqual([total, correctedQuery], [0, undefined]);
  }
  assert.deepEqual((await store.guest.get('/suggestions?query=uni')).items, []);
});

test('staff add, change and delete synonyms, phrases included', async (t) => {
  const { staff, finds } = await storeWith(t, ['Aurora Borealis Flakes', 'AB Beads', 'Aurora Ink']);
  const { id, terms } = await staff.post('/staff/synonyms', { terms: ' AB, aurora borealis,' });
  assert.deepEqual(terms, ['ab', 'aurora borealis']);
  await finds({ 'ab flakes': ['Aurora Borealis Flakes'], 'aurora borealis bead': ['AB Beads'] });

  await staff.put(`/staff/synonyms/${id}`, { terms: 'flake, chip' });
  await finds({ 'ab flakes': [], chips: ['Aurora Borealis Flakes'] });
  await staff.delete(`/staff/synonyms/${id}`);
  await finds({ chips: [] });

  assert.equal((await staff.call('PUT', `/staff/synonyms/${id}`, { terms: 'a, b' })).status, 404);
  for (const list of ['alone', 'same, SAME', 'word, %']) {
    const { status, body } = await staff.call('POST', '/staff/synonyms', { terms: list });
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, ['terms']]);
  }
});

test('suggestions finish what is typed, and each finds something', async (t) => {
  const { store, search } = await storeWith(t, [
    'Chunky Glitter Mix',
    'Rose Chunky Glitter',
    'Glue',
  ]);
  const suggest = async (query) => (await store.guest.get(`/suggestions?query=${query}`)).items;
  assert.deepEqual(await suggest('gli'), ['chunky glitter', 'glitter', 'glitter mix']);
  assert.deepEqual(await suggest('rose gl'), ['rose chunky glitter', 'rose glitter']);
  for (const text of await suggest('g')) assert.ok((await search(text)).total > 0, text);
  assert.deepEqual(await suggest(''), []);
});

test('searches that find nothing are counted until they find something', async (t) => {
  const { store, staff, search } = await storeWith(t, ['Glitter']);
  const missed = async () => (await staff.get('/staff/missed-searches')).items;
  for (const query of ['macra', 'Macrame', 'yarn', 'gliter', '%']) await search(query);
  await store.guest.get('/products?query=glitter&color=teal');
  await store.restart();
  await search('macrame ');
  assert.deepEqual(await missed(), [
    { query: 'macrame', count: 2 },
    { query: 'yarn', count: 1 },
  ]);

  await addProduct(staff, { title: 'Macramé Cord' });
  assert.deepEqual(await missed(), [{ query: 'yarn', count: 1 }]);
  store.advance(91 * 24 * 3600);
  await store.settle();
  assert.deepEqual(await store.shop.db.selectFrom('missedSearches').selectAll().execute(), []);
});

test('any text is a valid search', async (t) => {
  const { store } = await storeWith(t, [{ title: 'Glitter "NEAR" 1/64', sku: `a"b*(c)'` }]);
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom(...`" * ( ) : ^ - / . ' # NOT NEAR glit 1/ ½ constructor`.split(' '), ' '),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 8 }), async (pieces) => {
      for (const path of ['/products', '/suggestions']) {
        const query = encodeURIComponent(pieces.join(''));
        assert.equal((await store.guest.call('GET', `${path}?query=${query}`)).status, 200);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
