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

  expect(saved.variants.flatMap(({ tags }) => tags)).toEqual([
    'color:teal',
    'color:teal',
    'color:gold',
    'color:gold',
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

test('a duplicate is a draft with the same prices, and no SKUs or stock', async ({
  page,
  staff,
}) => {
  const original = await addProduct(staff, {
    description: 'Ultra fine.',
    facts: { volumeMl: 80 },
    optionNames: ['Size'],
    variants: [
      { options: ['2 oz'], sku: 'GL-2', priceCents: 600, stock: 9, colorHex: '#b76e79' },
      { options: ['8 oz'], sku: 'GL-8', priceCents: 1800, stock: 9 },
    ],
  });
  await page.setViewportSize(DESKTOP);
  await openAs(page, staff, `/staff/products/${original.id}`);
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Title')).toHaveValue('Copy of Rose Gold Glitter');
  await expect(field(page, 'Mold volume (ml)')).toHaveValue('80');
  await field(page, 'Title').fill('Sea Glass Glitter');
  await field(variant(page, 2), 'Stock').fill('4');
  expect(await save(page)).toMatchObject({
    handle: 'sea-glass-glitter',
    status: 'draft',
    description: 'Ultra fine.',
    variants: [
      { label: '2 oz', sku: '', priceCents: 600, stock: 0, colorHex: null },
      { label: '8 oz', sku: '', priceCents: 1800, stock: 4 },
    ],
  });
  expect(await staff.get(`/staff/products/${original.id}`)).toEqual(original);
});

test('an only variant needs no name, until it has a sibling', async ({ page, staff, shopper }) => {
  await openAs(page, staff, '/staff/products/new');
  await field(page, 'Title').fill('Coaster Mold');
  await field(page, 'Price').fill('9');
  const { variants } = await save(page);
  await button(page, 'Stock: 0').click();
  await expect(page.getByRole('heading', { name: 'Stock of Coaster Mold' })).toBeVisible();
  await page.keyboard.type('12\n');
  await expect(seen(page, 'Stock is now 12')).toBeVisible();

  const order = await buy(shopper, variants[0].id);
  const slip = await staff.post('/staff/packing/slips', { orderIds: [order.id] });
  expect(slip.text).not.toContain('Default');

  await button(page, 'Add variant').click();
  await field(variant(page, 2), 'Name').fill('Set of 4');
  await button(page, 'Save product').click();
  await expect(field(variant(page, 1), 'Name')).toHaveAttribute('aria-invalid', 'true');
});
