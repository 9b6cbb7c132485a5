import { readFile } from 'node:fs/promises';
import { addProduct, ADDRESS, buy } from '../server/testing/shopping.js';
import { field } from './support/forms.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

test.use({ viewport: DESKTOP });

test('the checklist leads a new owner through settings and tax', async ({ page, store, staff }) => {
  await openAs(page, staff, '/staff');
  await expect(seen(page, '0 of 5 done')).toBeVisible();

  await page.getByRole('link', { name: /Add your store details/ }).click();
  await field(page, 'Store name').fill('Glimmer & Pour');
  await field(page, 'Contact email').fill('hello@example.com');
  await field(page, 'Return address').fill('1 Mill Rd\nAustin, TX 73301');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await field(page, 'Days until marked delivered').fill('0');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expect(page.getByRole('alert')).toContainText('from 1 to 90');

  await staff.patch('/staff/settings', { lowStockAt: 12 });
  await field(page, 'Days until marked delivered').fill('14');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expect(seen(page, 'Settings saved')).toBeVisible();
  expect(await store.guest.get('/store')).toMatchObject({
    name: 'Glimmer & Pour',
    accent: '#0f6b6b',
    autoDeliverDays: 14,
    lowStockAt: 12,
  });

  await page.getByRole('link', { name: /^Sales tax/ }).click();
  await page.getByRole('checkbox', { name: 'Texas' }).click();
  await field(page, 'Texas rate').fill('8.25');
  await page.getByRole('button', { name: 'Confirm states and rates' }).click();
  await expect(seen(page, /^Confirmed on/)).toBeVisible();
  const collected = (await staff.get('/staff/tax')).states.filter(({ collects }) => collects);
  expect(collected).toMatchObject([{ state: 'TX', rateMilli: 8250 }]);

  await page.getByRole('link', { name: 'Dashboard' }).click();
  await expect(seen(page, '2 of 5 done')).toBeVisible();
});

test('the dashboard, the report and its file agree with the orders', async ({
  page,
  staff,
  shopper,
}) => {
  const [{ id: variantId }] = (await addProduct(staff, { stock: 8 })).variants;
  await buy(shopper, variantId, { qty: 2, address: { ...ADDRESS, state: 'TX', zip: '73301' } });
  const untaxed = await buy(shopper, variantId);
  await staff.post(`/staff/orders/${untaxed.id}/refunds`, { uuid: 'goodwill', amountCents: 500 });

  await openAs(page, staff, '/staff');
  await expect(page.getByRole('img', { name: /Bar chart of sales.*\$40\.58/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Rose Gold Glitter.*3 units sold/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Rose Gold Glitter.*5 left/ })).toBeVisible();

  await page.getByRole('link', { name: 'Reports' }).click();
  await field(page, 'First day').fill('2020-02-30');
  await field(page, 'Last day').fill('2099-12-31');
  await page.getByRole('button', { name: 'Show these days' }).click();
  await expect(page.getByRole('alert')).toContainText('year-month-day');
  await field(page, 'First day').fill('2020-02-29');
  await page.getByRole('button', { name: 'Show these days' }).click();
  await expect(page.getByRole('group', { name: 'Net sales: $38.90' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Net tax: $1.68' })).toBeVisible();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV' }).click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('sales-2020-02-29-to-2099-12-31.csv');
  expect(await readFile(await file.path(), 'utf8')).toContain(
    'Total,2,30.00,0.00,13.90,1.68,45.58,5.00,0.00,38.90,1.68,40.58',
  );

  await page.getByRole('radio', { name: 'Last year' }).click();
  await expect(seen(page, 'No sales in these days', { exact: true })).toBeVisible();
});
