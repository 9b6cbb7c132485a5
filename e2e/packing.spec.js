import { readFile } from 'node:fs/promises';
import { addProduct, ADDRESS, buy } from '../server/testing/shopping.js';
import { button } from './support/cart.js';
import { chooseFile } from './support/forms.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

const printout = (page) => page.frameLocator('iframe[title="Printout"]');

test.describe('at a desk', () => {
  test.use({ viewport: DESKTOP });

  test('a packing day: 60 orders go from paid to shipped in 10 actions or fewer', async ({
    page,
    staff,
    shopper,
  }) => {
    const glitter = await addProduct(staff, { stock: 100 });
    const ink = await addProduct(staff, {
      title: 'Teal Alcohol Ink',
      stock: 100,
      groundOnly: true,
    });
    for (let count = 0; count < 60; count += 1) {
      const address = { ...ADDRESS, name: `Shopper <i>${count}</i>` };
      await buy(shopper, (count % 6 ? glitter : ink).variants[0].id, { address });
    }
    await openAs(page, staff, '/staff');
    await page.evaluate(() => {
      window.actions = 0;
      // Trusted events alone: the clicks that the page makes itself are not the staff's work.
      addEventListener('pointerdown', (event) => (window.actions += event.isTrusted), true);
    });

    await page.getByRole('link', { name: '60 Orders to pack' }).click();
    await page.getByRole('checkbox', { name: 'Select all 60' }).click();

    await button(page, 'Packing slips').click();
    await expect(printout(page).locator('section')).toHaveCount(60);
    await expect(printout(page).getByText('GROUND ONLY', { exact: true })).toHaveCount(10);
    await expect(printout(page).locator('section').first()).toContainText('Shopper <i>0</i>');

    const downloading = page.waitForEvent('download');
    await button(page, 'Addresses').click();
    const addresses = await readFile(await (await downloading).path(), 'utf8');

    await button(page, 'Pick list').click();
    await expect(page.getByRole('checkbox', { name: /Rose Gold Glitter.*×50/ })).toBeVisible();
    await button(page, 'Print pick list').click();
    await expect(printout(page).locator('header')).toContainText('60 orders');
    await page.getByRole('button', { name: 'Back' }).click();

    // The label service fills in the file's last column.
    const labels = addresses.replace(/^(\d+),.*,(?=\r)/gm, (row, number) => `${row}TRACK${number}`);
    await chooseFile(page, 'Import tracking', labels);
    await button(page, 'Ship 60 orders').click();

    await expect(page.getByRole('radio', { name: 'Shipped (60)' })).toBeVisible();
    await expect(seen(page, 'Nothing new to pack')).toBeVisible();
    const choosingTheFile = 1;
    expect((await page.evaluate(() => window.actions)) + choosingTheFile).toBe(10);
    const { items } = await shopper.get('/orders?limit=100');
    expect(items.map(({ status, tracking }) => [status, tracking])).toEqual(
      items.map(({ number }) => ['shipped', `TRACK${number}`]),
    );
  });
});

test('on a phone, orders are packed, scanned and found again', async ({ page, staff, shopper }) => {
  const [{ id: variantId }] = (await addProduct(staff)).variants;
  const orders = [];
  for (const name of ['Ada Birch', 'Bo Cedar', 'Cy Dogwood']) {
    orders.push(await buy(shopper, variantId, { address: { ...ADDRESS, name } }));
  }
  await openAs(page, staff, '/staff/orders');
  await page.getByRole('checkbox', { name: 'Select all 3' }).click();
  await button(page, 'Start packing').click();
  await expect(page.getByRole('radio', { name: 'Packing (3)' })).toBeChecked();

  await button(page, 'Enter tracking').click();
  await expect(page.getByRole('textbox', { name: 'Ada Birch' })).toBeFocused();
  await page.keyboard.type('1Z5R89390357567127\n');
  await page.keyboard.type('986578788855');
  await button(page, 'Ship 2 orders').click();
  await expect(page.getByRole('radio', { name: 'Packing (1)' })).toBeVisible();

  await chooseFile(page, 'Import tracking', `Order,Tracking\n${orders[2].number},9.4E+21`);
  await expect(seen(page, /Row 2: A spreadsheet has turned the tracking number/)).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('textbox', { name: 'Search orders' }).fill('986578788855');
  await expect(page.getByRole('radio', { name: 'All (3)', checked: true })).toBeInViewport();
  await page.getByRole('link', { name: /Bo Cedar/ }).click();
  await expect(seen(page, 'FedEx 986578788855')).toBeVisible();
});
