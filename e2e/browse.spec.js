import { addProduct } from '../server/testing/shopping.js';
import { cards, expectCards } from './support/browsing.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function stockGlitter(staff) {
  const { id } = await staff.post('/staff/collections', { title: 'Glitter' });
  const add = (title, fields) => addProduct(staff, { title, collectionIds: [id], ...fields });
  await addProduct(staff, { title: 'Coaster Mold' });
  return {
    teal: await add('Teal Dust', { priceCents: 900, tags: ['color:teal'], facts: { cut: '1/64' } }),
    gold: await add('Gold Dust', { priceCents: 400, tags: ['color:gold'], stock: 0 }),
    pink: await add('Pink Dust', { priceCents: 650, tags: ['color:pink'] }),
  };
}

test('Acceptance 1: Empty store', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No products yet' })).toBeVisible();
});

test('Home shows the store, its promotion, collections and newest products', async ({
  page,
  staff,
}) => {
  await stockGlitter(staff);
  await staff.patch('/staff/settings', { name: 'Sparkle Barn' });
  await staff.post('/staff/promotions', {
    code: 'SHINE10',
    kind: 'percent',
    value: 10,
    startsAt: '2020-01-01',
    endsAt: '2099-01-31',
    showInBanner: true,
  });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Sparkle Barn' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Promotion' })).toContainText(/10% off.*SHINE10/);
  await button(page, /SHINE10/).click();
  await expect(button(page, /In your cart/)).toBeVisible();
  await expectCards(page, ['Pink Dust', 'Gold Dust', 'Teal Dust', 'Coaster Mold']);
  await expect(cards(page).filter({ hasText: 'Sold out' })).toContainText('Gold Dust');

  await page.getByRole('link', { name: 'Glitter', exact: true }).click();
  await expect(page).toHaveURL('/collections/glitter');
  await expectCards(page, ['Pink Dust', 'Gold Dust', 'Teal Dust']);
});

test('a collection sorts four ways', async ({ page, staff }) => {
  await stockGlitter(staff);
  await page.goto('/collections/glitter');
  for (const [sort, colors] of [
    ['Oldest', ['Teal', 'Gold', 'Pink']],
    ['Price: low to high', ['Gold', 'Pink', 'Teal']],
    ['Price: high to low', ['Teal', 'Pink', 'Gold']],
    ['Newest', ['Pink', 'Gold', 'Teal']],
  ]) {
    await page.getByRole('button', { name: /^Sort:/ }).click();
    await page.getByRole('radio', { name: sort }).click();
    await expect(page.getByRole('radio', { name: sort })).toBeHidden();
    await expectCards(
      page,
      colors.map((color) => `${color} Dust`),
    );
  }
});

test('filters show counts, live in the address and come off as chips', async ({ page, staff }) => {
  await stockGlitter(staff);
  await page.goto('/collections/glitter');
  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'In stock only' }).click();
  await expect(page.getByRole('checkbox', { name: 'Gold (1)' })).toBeHidden();
  await page.getByRole('textbox', { name: 'Min price' }).fill('6.50');
  await page.getByRole('checkbox', { name: '1/64" (0.4 mm) (1)' }).click();
  await button(page, 'Show 1 product').click();
  await expectCards(page, ['Teal Dust']);

  await page.reload();
  await expectCards(page, ['Teal Dust']);
  await button(page, 'Remove filter: 1/64" (0.4 mm)').click();
  await expectCards(page, ['Pink Dust', 'Teal Dust']);
  await expect(button(page, 'Remove filter: $6.50 and up')).toBeVisible();

  await page.goto('/collections/glitter?color=gold&inStock=true&sort=nonsense');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(3);
});

test('a shopper hides what they own', async ({ page, staff, shopper }) => {
  const { teal } = await stockGlitter(staff);
  await shopper.put(`/stash/${teal.variants[0].id}`);
  await openAs(page, shopper, '/collections/glitter');
  await expect(cards(page).filter({ hasText: 'In your stash' })).toContainText('Teal Dust');
  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Hide what I own' }).click();
  await button(page, 'Show 2 products').click();
  await expectCards(page, ['Pink Dust', 'Gold Dust']);
});

test('a long grid keeps few cells, and Back returns to the same place', async ({ page, staff }) => {
  for (let number = 1; number <= 250; number++)
    await addProduct(staff, { title: `Bead ${number}` });
  await page.goto('/products?sort=oldest');
  const target = cards(page).filter({ hasText: 'Bead 120' });
  async function scrollTo(card) {
    await expect(async () => {
      await cards(page).evaluateAll((links) =>
        links
          .sort((a, b) => b.getBoundingClientRect().top - a.getBoundingClientRect().top)[0]
          .scrollIntoView({ block: 'center' }),
      );
      await expect(card).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await card.scrollIntoViewIfNeeded();
  }
  await expect(cards(page).first()).toBeVisible();
  await scrollTo(target);
  expect(await cards(page).count()).toBeLessThan(40);

  await target.hover();
  const { y } = await target.boundingBox();
  await target.click();
  await expect(page.getByRole('heading', { name: 'Bead 120' }).first()).toBeVisible();
  await page.goBack();
  await expect(target).toBeInViewport();
  expect(Math.abs((await target.boundingBox()).y - y)).toBeLessThan(2);
  await scrollTo(cards(page).filter({ hasText: 'Bead 250' }));
});

test('a product starts loading when the pointer reaches its card', async ({ page, staff }) => {
  const { id } = await addProduct(staff);
  await page.goto('/products');
  const reply = page.waitForResponse(`/api/products/${id}`);
  await cards(page).hover();
  expect((await reply).status()).toBe(200);
});

test('a wide window has more columns', async ({ page, staff }) => {
  await stockGlitter(staff);
  const rowCount = () =>
    cards(page).evaluateAll(
      (links) => new Set(links.map((one) => one.getBoundingClientRect().top)).size,
    );
  await page.goto('/products');
  await expect.poll(rowCount).toBe(2);
  await page.setViewportSize(DESKTOP);
  await expect.poll(rowCount).toBe(1);
});

test('a grid that was seen before shows while the store is out of reach', async ({
  page,
  staff,
}) => {
  await stockGlitter(staff);
  await page.goto('/collections/glitter');
  await expect(cards(page)).toHaveCount(3);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => /products.*glitter/.test(key)),
  );
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(seen(page, 'Offline').first()).toBeVisible();
  await expect(cards(page)).toHaveCount(3);

  await page.goto('/collections/glitter?color=teal');
  await expect(page.getByRole('button', { name: "Couldn't load, tap to retry" })).toBeVisible();
});

test('a sheet does not slide for a shopper who asks for less motion', async ({ page, staff }) => {
  await stockGlitter(staff);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/collections/glitter');
  const places = await page.evaluateHandle(() => {
    const tops = new Set();
    (function watch() {
      const title = document.querySelector('[aria-modal] [role=heading]');
      if (title) tops.add(title.getBoundingClientRect().top);
      requestAnimationFrame(watch);
    })();
    return tops;
  });
  await button(page, 'Filters').click();
  await button(page, 'Close').click();
  expect(await places.evaluate((tops) => tops.size)).toBe(1);
});
