import { readFile } from 'node:fs/promises';
import { fixture } from '../server/testing/catalogFiles.js';
import { chooseFile } from './support/forms.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

test('An owner moves in from Shopify, and a shopper finds the products', async ({
  page,
  staff,
  store,
  newDevice,
}) => {
  await page.setViewportSize(DESKTOP);
  await openAs(page, staff, '/staff/import');

  await chooseFile(page, 'Choose a file', fixture('shopify').replace('7.50', '7.500'));
  await expect(seen(page, /Row 5, Variant Price: "7.500" could be thousands/)).toBeVisible();

  await chooseFile(page, 'Choose the corrected file', fixture('shopify'));
  await expect(page.getByRole('heading', { name: 'Ready to import' })).toBeVisible();
  await expect(seen(page, 'Row 6: Pressure Pot', { exact: true }).first()).toBeVisible();
  expect((await store.guest.get('/products')).total).toBe(0);

  const count = page.getByRole('textbox', { name: 'Starting count' });
  await count.fill('2.5');
  await page.getByRole('button', { name: 'Import 3 products' }).click();
  await expect(seen(page, /must be a whole number/)).toBeVisible();
  await count.fill('25');
  await page.getByRole('button', { name: 'Import 3 products' }).click();
  await expect(page.getByRole('heading', { name: 'Your catalog is in' })).toBeVisible();
  await page.getByRole('button', { name: 'See your products' }).click();
  await expect(seen(page, 'Pearl Mica', { exact: true })).toBeVisible();

  const phone = await newDevice();
  await phone.goto('/products/creme-brulee-glitter');
  await expect(phone.getByRole('heading', { name: 'Crème Brûlée Glitter' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Add to cart' })).toBeEnabled();

  await page.goto('/staff/import');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download the catalog' }).click();
  await chooseFile(page, 'Choose a file', await readFile(await (await download).path()));
  await expect(page.getByRole('heading', { name: 'Nothing would change' })).toBeVisible();
});
