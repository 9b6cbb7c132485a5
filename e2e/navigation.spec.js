import { addProduct } from '../server/testing/shopping.js';
import { cards } from './support/browsing.js';
import { expect, test } from './support/test.js';

const tab = (page, name) => page.getByRole('tab', { name });
const addButton = (page) => page.getByRole('button', { name: 'Add to cart' });

test("the browser's Back and Forward retrace a path across tabs", async ({ page, staff }) => {
  const { id } = await addProduct(staff);
  const searchBox = page.getByRole('textbox', { name: 'Search products' });
  const steps = [
    { url: '/', tab: 'Home', shows: page.getByRole('heading', { name: 'Just in' }) },
    { go: cards(page), url: `/products/${id}`, tab: 'Home', shows: addButton(page) },
    { go: tab(page, 'Search'), url: '/search', tab: 'Search', shows: searchBox },
    { go: cards(page), url: `/search/products/${id}`, tab: 'Search', shows: addButton(page) },
    { go: tab(page, 'Cart'), url: '/cart', tab: 'Cart', shows: page.getByText(/cart is empty/) },
    { go: tab(page, 'Home'), url: `/products/${id}`, tab: 'Home', shows: addButton(page) },
  ];
  async function expectAt(step) {
    await expect(page).toHaveURL(step.url);
    await expect(tab(page, step.tab)).toHaveAttribute('aria-selected', 'true');
    await expect(step.shows).toBeVisible();
  }

  await page.goto('/');
  for (const step of steps) {
    await step.go?.click();
    await expectAt(step);
  }
  for (const step of steps.toReversed().slice(1)) {
    await page.goBack();
    await expectAt(step);
  }
  for (const step of steps.slice(1)) {
    await page.goForward();
    await expectAt(step);
  }
});

test('Home keeps its place through a product and through another tab', async ({ page, staff }) => {
  for (let number = 1; number <= 12; number++) await addProduct(staff, { title: `Bead ${number}` });
  await page.goto('/');
  const card = cards(page).filter({ hasText: 'Bead 3' });
  await card.hover();
  const { y } = await card.boundingBox();
  const expectSamePlace = () => expect.poll(async () => (await card.boundingBox())?.y).toBe(y);

  await card.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expectSamePlace();
  await tab(page, 'Cart').click();
  await expect(page).toHaveURL('/cart');
  await page.goBack();
  await expectSamePlace();
});
