import { ENTRY_BUDGET_KB, entryKilobytes } from '../scripts/web/entry.js';
import { addProduct, addToCart, checkOut } from '../server/testing/shopping.js';
import { cards } from './support/browsing.js';
import { expect, openAs, test } from './support/test.js';

const tab = (page, name) => page.getByRole('tab', { name });
const emptyCart = (page) => page.getByRole('heading', { name: /cart is empty/ });

test('the first download stays within its budget', () => {
  const kilobytes = entryKilobytes('server/public');
  expect(kilobytes).toBeGreaterThan(100);
  expect(kilobytes).toBeLessThanOrEqual(ENTRY_BUDGET_KB);
});

test("after one visit to Home, a shopper's other pages open offline", async ({ page, store }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await store.stop();
  // Only the service worker's copies may answer.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.goto('/cart');
  await expect(emptyCart(page)).toBeVisible();
  await tab(page, 'Search').click();
  await expect(page.getByRole('textbox', { name: 'Search products' })).toBeVisible();
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test("a shopper's pages are fetched before they are opened, and staff pages never", async ({
    page,
  }) => {
    const asked = [];
    page.on('request', (request) => asked.push(request.url()));
    await page.goto('/');
    await expect.poll(() => asked.join()).toMatch(/CheckoutPage.*CartPage/);
    expect(asked.join()).not.toContain('DashboardPage');
  });

  test('a page whose code could not be fetched opens on a retry', async ({ page }) => {
    await page.route('**/CartPage-*', (route) => route.abort());
    await page.goto('/cart');
    const retry = page.getByRole('button', { name: /tap to retry/ });
    await expect(retry).toBeVisible();
    await page.unrouteAll();
    await retry.click();
    await expect(emptyCart(page)).toBeVisible();
  });

  test("the page asks ahead for just what Home's first draw needs", async ({ page, staff }) => {
    await addProduct(staff);
    const asked = [];
    page.on('request', (request) => asked.push(request.url().split('/api')[1]));
    await page.goto('/');
    await expect(cards(page)).toBeVisible();
    const ahead = await page
      .locator('link[as=fetch]')
      .evaluateAll((links) => links.map((link) => link.href.split('/api')[1]));
    expect(ahead).toHaveLength(4);
    const others = asked.filter((path) => path && !path.includes('limit=48'));
    expect(others.sort()).toEqual(ahead.sort());
  });

  test("Home shows a shopper's own held unit as in stock", async ({ page, staff, shopper }) => {
    const { variants } = await addProduct(staff, { stock: 1 });
    await addToCart(shopper, variants[0].id);
    await checkOut(shopper);
    await page.goto('/');
    await expect(cards(page)).toContainText('Sold out');
    await openAs(page, shopper, '/');
    await expect(cards(page)).toBeVisible();
    await expect(cards(page)).not.toContainText('Sold out');
  });

  test('Home and a product need only the first download', async ({ page, staff }) => {
    await addProduct(staff);
    await page.route(/\/(__common|\w+Page)-/, (route) => route.abort());
    await page.goto('/');
    await cards(page).click();
    await expect(page.getByRole('button', { name: 'Add to cart' })).toBeVisible();
  });
});
