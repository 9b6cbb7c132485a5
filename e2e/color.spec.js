import { addProduct } from '../server/testing/shopping.js';
import { cards, expectCards } from './support/browsing.js';
import { expect, seen, test } from './support/test.js';

async function stockShades(staff) {
  const micas = await staff.post('/staff/collections', { title: 'Micas' });
  const inks = await staff.post('/staff/collections', { title: 'Inks' });
  const add = (title, { id }, ...shades) =>
    addProduct(staff, {
      title,
      collectionIds: [id],
      variants: shades.map(([label, colorHex, stock]) => ({
        label,
        colorHex,
        stock,
        priceCents: 500,
      })),
    });
  await add('Lagoon Mica', micas, ['Jar', '#1fa8a0', 3]);
  await add('Ocean Ink', inks, ['Bottle', '#0b7f8c', 3]);
  await add('Cherry Ink', inks, ['Bottle', '#d62430', 3]);
  await add('Pearl Mica', micas, ['Sunrise', '#d2a638', 3], ['Deep Sea', '#149a9b', 0]);
}

test('Shop by color lists the nearest shades first, with the other filters', async ({
  page,
  staff,
}) => {
  await stockShades(staff);
  await page.goto('/');
  await expect(cards(page).getByRole('img', { name: 'Deep Sea' })).toBeVisible();
  await page.getByRole('link', { name: 'Teal', exact: true }).click();
  await expect(seen(page, 'Screen colors are approximate')).toBeVisible();
  await expectCards(page, ['Pearl Mica', 'Lagoon Mica', 'Ocean Ink', 'Cherry Ink']);
  await expect(cards(page).filter({ hasText: 'Pearl Mica' })).toContainText('Deep Sea');

  await page.getByRole('radio', { name: 'Peacock' }).click();
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Inks (2)' }).click();
  await page.getByRole('button', { name: 'Show 2 products' }).click();
  await expectCards(page, ['Ocean Ink', 'Cherry Ink']);
  await page.getByRole('radiogroup', { name: 'Color' }).getByRole('radio', { name: 'Red' }).click();
  await expectCards(page, ['Cherry Ink', 'Ocean Ink']);
});

test('a sold-out shade offers stand-ins, and matches in other materials', async ({
  page,
  staff,
}) => {
  await stockShades(staff);
  await page.goto('/color?nearColor=149a9b');
  await cards(page).filter({ hasText: 'Pearl Mica' }).click();
  await expect(page.getByRole('heading', { name: 'Nearest shades in stock' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Matches in other materials' })).toBeVisible();
  await expectCards(page, ['Lagoon Mica', 'Ocean Ink']);
});
