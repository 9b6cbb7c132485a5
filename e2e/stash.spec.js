import { addProduct, addToCart, buy } from '../server/testing/shopping.js';
import { expect, openAs, seen, submitSignIn, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('the stash marks what was bought, and can be edited', async ({ page, staff, shopper }) => {
  const glitter = await addProduct(staff);
  const ink = await addProduct(staff, { title: 'Ink' });
  const { paidAt } = await buy(shopper, glitter.variants[0].id);
  const month = new Date(paidAt).toLocaleString('en-US', { month: 'long' });
  await openAs(page, shopper, `/products/${glitter.id}`);
  await expect(seen(page, `You bought this in ${month}`)).toBeVisible();

  await page.goto(`/products/${ink.id}`);
  await button(page, 'I already own this').click();
  await expect(seen(page, 'You have this in your stash')).toBeVisible();

  await page.goto('/stash');
  await button(page, 'Edit Ink (2 oz)').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Half left');
  await button(page, 'Save note').click();
  await expect(page.getByRole('group', { name: 'Ink' })).toContainText('Half left');
  await button(page, 'Edit Rose Gold Glitter (2 oz)').click();
  await button(page, 'Remove from stash').click();
  await expect(page.getByRole('group', { name: glitter.title })).toBeHidden();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('group', { name: 'Ink' })).toContainText('Half left');
});

test('Buy again says what is unavailable or repriced', async ({ page, staff, shopper }) => {
  const [glitter, ink] = [await addProduct(staff), await addProduct(staff, { title: 'Ink' })];
  const variantId = glitter.variants[0].id;
  await addToCart(shopper, ink.variants[0].id);
  const order = await buy(shopper, variantId, { qty: 2 });
  await staff.patch(`/staff/variants/${variantId}`, { priceCents: 1200 });
  await staff.patch(`/staff/products/${ink.id}`, { status: 'archived' });

  await openAs(page, shopper, `/orders/${order.id}`);
  await button(page, 'Buy all again').click();
  const sheet = page.getByRole('dialog', { name: 'Since you last bought' });
  await expect(sheet).toContainText('Now $12.00, was $10.00');
  await expect(sheet).toContainText('No longer available');
  await expect
    .poll(async () => (await shopper.get('/cart')).lines)
    .toMatchObject([{ variantId, qty: 2 }]);
});

test('"Notify me" gives a notice when the variant is back', async ({ page, staff, shopper }) => {
  const { id, variants } = await addProduct(staff, { stock: 0 });
  await page.goto(`/products/${id}`);
  await button(page, 'Notify me').click();
  await submitSignIn(page, shopper);
  await expect(button(page, 'Cancel restock alert')).toBeVisible();

  await staff.post(`/staff/variants/${variants[0].id}/stock`, { change: 12 });
  await expect.poll(async () => (await shopper.get('/notices')).total).toBe(1);
  await page.getByRole('tab', { name: /^Account/ }).click();
  await page.getByRole('link', { name: 'Notices' }).click();
  await page.getByRole('link', { name: 'is back in stock' }).click();
  await expect(button(page, 'Add to cart')).toBeVisible();
});
