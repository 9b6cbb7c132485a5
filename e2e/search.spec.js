import { addProduct } from '../server/testing/shopping.js';
import { cards, expectCards } from './support/browsing.js';
import { expect, openAs, seen, test } from './support/test.js';

const field = (page) => page.getByRole('textbox', { name: 'Search products' });

async function stock(staff) {
  const collection = await staff.post('/staff/collections', { title: 'Sparkle' });
  for (const title of ['Pink Chunky Glitter', 'Gold Glitter', 'Coaster Mold']) {
    await addProduct(staff, { title, collectionIds: [collection.id] });
  }
}

test('typing suggests searches, and the ones made are remembered', async ({ page, staff }) => {
  await stock(staff);
  await page.goto('/search');
  await field(page).pressSequentially('gli');
  await expectCards(page, ['Gold Glitter', 'Pink Chunky Glitter']);
  const suggestions = page.getByRole('group', { name: 'Suggestions' });
  await suggestions.getByRole('button', { name: 'chunky glitter' }).click();
  await expect(field(page)).toHaveValue('chunky glitter');
  await expect(page).toHaveURL('/search?query=chunky%20glitter');
  await expectCards(page, ['Pink Chunky Glitter']);

  await page.goto('/search');
  const recent = page.getByRole('group', { name: 'Recent searches' });
  await recent.getByRole('button', { name: 'chunky glitter' }).click();
  await expectCards(page, ['Pink Chunky Glitter']);
  await page.getByRole('button', { name: 'Clear search' }).click();
  await recent.getByRole('button', { name: 'Clear recent' }).click();
  await expect(recent).toBeHidden();
});

test('a misspelling is corrected, and the page says so', async ({ page, staff }) => {
  await stock(staff);
  await page.goto('/search?query=gold%20gliter');
  await expect(field(page)).toHaveValue('gold gliter');
  await expect(seen(page, 'Showing results for “gold glitter”')).toBeVisible();
  await expectCards(page, ['Gold Glitter']);
});

test('"No matches" offers ways forward', async ({ page, staff }) => {
  await stock(staff);
  await page.goto('/search?query=gold%20yarn&maxPriceCents=100');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Sparkle' })).toBeVisible();
  await page.getByRole('button', { name: 'Just “gold”' }).click();
  await expect(field(page)).toHaveValue('gold');
  await expectCards(page, ['Gold Glitter']);

  await field(page).fill('yarn');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(cards(page)).toHaveCount(3);
});

test('staff turn a missed search into a synonym, then edit and delete it', async ({
  page,
  staff,
  store,
}) => {
  await stock(staff);
  const found = async (query) => (await store.guest.get(`/products?query=${query}`)).total;
  expect(await found('bling')).toBe(0);
  await openAs(page, staff, '/staff/synonyms');
  const words = page.getByRole('textbox', { name: 'Words in this group' });
  const save = page.getByRole('button', { name: 'Save', exact: true });

  await page.getByRole('button', { name: 'Add a synonym for bling' }).click();
  await save.click();
  await expect(seen(page, 'Enter at least two words')).toBeVisible();
  await words.fill('bling, glitter');
  await save.click();
  await expect(seen(page, 'None so far.')).toBeVisible();
  expect(await found('bling')).toBe(2);

  await page.getByRole('button', { name: 'Edit bling, glitter' }).click();
  await words.fill('bling, gold');
  await save.click();
  await page.getByRole('button', { name: 'Delete bling, gold' }).click();
  expect(await found('bling')).toBe(1);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(seen(page, 'Synonyms deleted')).toBeVisible();
  expect(await found('bling')).toBe(0);
});
