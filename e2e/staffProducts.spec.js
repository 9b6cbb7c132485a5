import sharp from 'sharp';
import { addProduct, buy } from '../server/testing/shopping.js';
import { button } from './support/cart.js';
import { field } from './support/forms.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

const variant = (page, number) => page.getByRole('group', { name: `Variant ${number}` });

async function save(page) {
  const saved = page.waitForResponse(
    (reply) => reply.request().method() !== 'GET' && reply.url().includes('/staff/products'),
  );
  await button(page, 'Save product').click();
  return (await saved).json();
}

test('Acceptance 2: Staff product', async ({ page, staff, newDevice }) => {
  await addProduct(staff, { title: 'Copper Mica', priceCents: 900 });
  await addProduct(staff, { title: 'Pearl Mica', priceCents: 300 });

  await openAs(page, staff, '/staff/products');
  await button(page, 'Add product').click();
  await field(page, 'Title').fill('Lagoon Mica');
  await button(page, 'Add variant').click();
  for (const [number, name, price] of [
    [1, '50 g', '14'],
    [2, '10 g', '4.35'],
  ]) {
    await field(variant(page, number), 'Name').fill(name);
    await field(variant(page, number), 'Price').fill(price);
    await field(variant(page, number), 'Stock').fill('6');
  }
  const saved = await save(page);
  expect(saved.variants).toMatchObject([
    { label: '50 g', priceCents: 1400, stock: 6 },
    { label: '10 g', priceCents: 435, stock: 6 },
  ]);

  const shopper = await newDevice();
  const titles = seen(shopper, /^\w+ Mica$/);
  await shopper.goto('/search');
  await field(shopper, 'Search products').fill('Lagoon Mica');
  await shopper.keyboard.press('Enter');
  await expect(titles).toHaveText(['Lagoon Mica']);

  await shopper.goto('/products');
  await shopper.getByRole('button', { name: /^Sort/ }).click();
  await shopper.getByRole('radio', { name: /low to high/i }).click();
  // The grid reuses its cells, so their places on the screen are compared, not their order in the document.
  const inReadingOrder = (cells) =>
    cells
      .map((cell) => ({ text: cell.textContent, box: cell.getBoundingClientRect() }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ text }) => text);
  await expect
    .poll(() => titles.evaluateAll(inReadingOrder))
    .toEqual(['Pearl Mica', 'Lagoon Mica', 'Copper Mica']);
});

test('two options make every combination, and mistakes show at their fields', async ({
  page,
  staff,
}) => {
  await openAs(page, staff, '/staff/products/new');
  await field(page, 'Price').fill('5,x');
  await button(page, 'Save product').click();
  await expect(field(page, 'Title')).toHaveAttribute('aria-invalid', 'true');
  await expect(variant(page, 1).getByRole('alert')).toContainText('Enter a price');

  await field(page, 'Title').fill('Chunky Glitter');
  await field(page, 'Price').fill('5');
  for (const [number, name, values] of [
    [1, 'Size', '2 oz, 8 oz'],
    [2, 'Color', 'Teal, Gold'],
  ]) {
    await page.getByRole('button', { name: /^Add an.* option/ }).click();
    await field(page, `Option ${number}`).fill(name);
    await field(page, `Values of ${name}`).fill(values);
    await page.keyboard.press('Enter');
  }
  await field(page, 'Net amount').fill('2');
  await page.getByRole('checkbox', { name: 'Resin' }).click();
  await field(page, 'Finishes').fill('Holographic');
  const saved = await save(page);
  expect(saved).toMatchObject({
    optionNames: ['Size', 'Color'],
    tags: ['finish:holographic'],
    facts: { netAmount: 2, netUnit: 'oz', suits: ['resin'] },
  });
  expect(saved.variants.map(({ label, priceCents }) => `${label} ${priceCents}`)).toEqual([
    '2 oz / Teal 500',
    '8 oz / Teal 500',
    '2 oz / Gold 500',
    '8 oz / Gold 500',
  ]);

  await expect(page).toHaveURL(new RegExp(saved.id));
  await button(page, 'Remove 8 oz').click();
  await button(page, 'Remove Color').click();
  expect((await save(page)).variants).toMatchObject([
    { label: '2 oz', archived: false },
    { label: '8 oz (Teal)', archived: true },
    { label: '2 oz (Gold)', archived: true },
    { label: '8 oz', archived: true },
  ]);
});

test('an uploaded photo shows, and suggests its variant a color', async ({
  page,
  staff,
  store,
}) => {
  const { id } = await addProduct(staff);
  const create = { width: 900, height: 600, channels: 3, background: '#1a9c96' };
  const buffer = await sharp({ create }).png().toBuffer();
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

  await openAs(page, staff, `/staff/products/${id}`);
  const picker = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await picker
  ).setFiles([
    { name: 'phone.heic', mimeType: 'image/heic', buffer: heic },
    { name: 'teal.png', mimeType: 'image/png', buffer },
  ]);
  await expect(seen(page, "Photo 1 of 2: We can't read HEIC photos")).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 400);

  await button(page, 'Details').click();
  await page.getByRole('checkbox', { name: 'Use photo 1' }).click();
  await expect(field(page, 'Color code')).toHaveValue('#1a9c96');
  await button(page, 'Done').click();
  await save(page);
  const { imageUrls, variants } = await store.guest.get(`/products/${id}`);
  expect(variants).toMatchObject([{ imageUrl: imageUrls[0], colorHex: '#1a9c96' }]);
});

test('two staff editing at once overwrite neither each other nor a sale', async ({
  page,
  staff,
  store,
  shopper,
  newDevice,
}) => {
  const product = await addProduct(staff, { title: 'Rose Gold Gliter', stock: 10 });
  const other = await newDevice(DESKTOP);
  await openAs(page, staff, `/staff/products/${product.id}`);
  await openAs(other, await store.signUpStaff(), `/staff/products/${product.id}`);

  await field(page, 'Title').fill('Rose Gold Glitter');
  await field(page, 'Price').fill('11');
  await field(other, 'Description').fill('Ultra fine.');
  await field(other, 'Price').fill('12');
  await buy(shopper, product.variants[0].id, { qty: 3 });
  await save(other);
  await save(page);

  await expect(seen(page, 'Someone else changed the price of 2 oz')).toBeVisible();
  await button(page, 'Keep theirs').click();
  await expect(field(page, 'Description')).toHaveValue('Ultra fine.');
  await expect(field(page, 'Price')).toHaveValue('12.00');
  expect(await store.guest.get(`/products/${product.id}`)).toMatchObject({
    title: 'Rose Gold Glitter',
    description: 'Ultra fine.',
    variants: [{ priceCents: 1200, stock: 7 }],
  });
});

test('drafts are found, tagged, put on sale, published and archived in bulk', async ({
  page,
  staff,
  store,
}) => {
  const inks = [];
  for (const title of ['Plum Ink', 'Moss Ink'])
    inks.push(await addProduct(staff, { title, status: 'draft' }));
  const mold = await addProduct(staff, { title: 'Coaster Mold', status: 'draft' });
  await page.setViewportSize(DESKTOP);
  await openAs(page, staff, '/staff/products');
  await field(page, 'Search products').fill('ink');
  await expect(seen(page, '2 products')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all 2' }).click();

  await button(page, 'Tags').click();
  await field(page, 'Tags to add').fill('autumn, color:Plum');
  await button(page, 'Change 2 products').click();
  await expect(field(page, 'Tags to add')).toBeHidden();
  await button(page, 'Prices').click();
  await field(page, 'Percent').fill('25');
  await button(page, 'Change 2 products').click();
  await expect(seen(page, '$7.50 sale')).toHaveCount(2);
  await button(page, 'Publish').click();
  await button(page, 'Publish 2 products').click();
  await expect(seen(page, 'Published 2 products')).toBeVisible();

  for (const { id } of inks) {
    expect(await store.guest.get(`/products/${id}`)).toMatchObject({
      tags: ['autumn', 'color:plum'],
      variants: [{ priceCents: 750, compareAtCents: 1000 }],
    });
  }
  expect(await staff.get(`/staff/products/${mold.id}`)).toMatchObject({
    status: 'draft',
    tags: [],
  });

  await page.getByRole('checkbox', { name: 'Select Plum Ink' }).click();
  await button(page, 'Archive').click();
  await button(page, 'Archive 1 product').click();
  await expect(page.getByRole('link', { name: /Plum Ink/ })).toContainText('Archived');
});

test('a delivery is scanned in, and shows in the stock history', async ({
  page,
  staff,
  shopper,
}) => {
  const { id, variants } = await addProduct(staff, {
    variants: [
      { label: '2 oz', sku: 'GL-1', priceCents: 600, stock: 0 },
      { label: '8 oz', sku: 'GL-10', priceCents: 1800, stock: 1 },
    ],
  });
  await shopper.put(`/restock-alerts/${variants[0].id}`);
  await openAs(page, staff, `/staff/products/${id}`);
  await expect(variant(page, 1)).toContainText('1 waiting for a restock');

  await page.goto('/staff/stock');
  for (const units of ['1', '2']) {
    await field(page, 'SKU or title').fill('gl-1');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Units of Rose Gold Glitter, 2 oz')).toHaveValue(units);
  }
  await field(page, 'SKU or title').fill('rose');
  await button(page, /^Rose Gold Glitter 8 oz/).click();
  await field(page, 'Units of Rose Gold Glitter, 8 oz').fill('24');
  await button(page, 'Add 26 units to stock').click();
  await expect(seen(page, 'Added 26 units to stock.')).toBeVisible();

  await page.goto(`/staff/stock/${variants[1].id}`);
  await expect(seen(page, '+24')).toBeVisible();
  await page.getByRole('radio', { name: 'Count' }).click();
  await field(page, 'Unsold units counted').fill('20');
  await buy(shopper, variants[1].id);
  await button(page, 'Update stock').click();
  await expect(seen(page, 'Stock went from 25 to 24 while you counted')).toBeVisible();
  await button(page, 'Update stock').click();
  await expect(page.getByRole('group', { name: 'Unsold: 20' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Sold, to ship: 1' })).toBeVisible();
});

test("a drop is scheduled by the store's clock, and hidden until it is published", async ({
  page,
  staff,
  newDevice,
}) => {
  await openAs(page, staff, '/staff/products/new');
  await field(page, 'Title').fill('Aurora Flakes');
  await field(page, 'Price').fill('8');
  await field(page, 'Stock').fill('30');
  await field(page, 'Limit per shopper').fill('2');
  await page.getByRole('radio', { name: /^Scheduled/ }).click();
  await field(page, 'Drop day').fill('2020-07-01');
  await field(page, 'Drop time').fill('6:30 pm');
  await button(page, 'Save product').click();
  await expect(seen(page, 'That time has passed.').first()).toBeVisible();
  await field(page, 'Drop day').fill('2099-07-01');
  const saved = await save(page);
  expect(saved).toMatchObject({ publishAt: '2099-07-01T23:30:00.000Z', maxPerShopper: 2 });
  await expect(page).toHaveURL(new RegExp(saved.id));
  await expect(field(page, 'Drop time')).toHaveValue('6:30 PM');

  const shopper = await newDevice();
  await shopper.goto('/products/aurora-flakes');
  await expect(seen(shopper, "We couldn't find that product")).toBeVisible();

  await page.getByRole('radio', { name: /^Published/ }).click();
  await save(page);
  await shopper.reload();
  await expect(shopper.getByRole('heading', { name: 'Aurora Flakes' })).toBeVisible();
});

test('collections are added, reordered and deleted', async ({ page, staff, store }) => {
  const titles = async () =>
    (await store.guest.get('/collections')).items.map(({ title }) => title);
  await openAs(page, staff, '/staff/collections');
  for (const title of ['Glitter', 'Molds']) {
    await button(page, 'Add collection').click();
    await field(page, 'Collection title').fill(title);
    await button(page, 'Save collection').click();
    await expect(field(page, 'Collection title')).toBeHidden();
  }
  await button(page, 'Move Molds up').click();
  await expect.poll(titles).toEqual(['Molds', 'Glitter']);

  await page.getByRole('link', { name: /Molds/ }).click();
  await button(page, 'Delete collection').click();
  await button(page, 'Delete').click();
  await expect.poll(titles).toEqual(['Glitter']);
});
