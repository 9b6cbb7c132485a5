import { addProduct, buy } from '../server/testing/shopping.js';
import { button } from './support/cart.js';
import { field } from './support/forms.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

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

test('products join a new collection in bulk, and the list is narrowed to it', async ({
  page,
  staff,
}) => {
  for (const title of ['Plum Ink', 'Moss Ink', 'Coaster Mold']) await addProduct(staff, { title });
  await openAs(page, staff, '/staff/products?query=ink');
  await page.getByRole('checkbox', { name: 'Select all 2' }).click();
  await button(page, 'Collections').click();
  await button(page, 'Change 2 products').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a collection.');
  await button(page, 'New collection').click();
  await field(page, 'Collection title').fill('Inks');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Inks' })).toBeChecked();
  await button(page, 'Change 2 products').click();
  await expect(seen(page, 'Changed 2 products')).toBeVisible();

  await page.goto('/staff/products');
  await button(page, 'Collection').click();
  await page.getByRole('radio', { name: 'Inks' }).click();
  await expect(page.getByRole('link', { name: /in stock/ })).toHaveText([/Moss Ink/, /Plum Ink/]);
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
  await expect(page.getByRole('group', { name: 'Variant 1' })).toContainText(
    '1 waiting for a restock',
  );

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
