import { addProduct } from '../server/testing/shopping.js';
import { expect, openAs, seen, submitSignIn, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const SAVE = 'Save Rose Gold Glitter to wishlist';
const UNSAVE = 'Remove Rose Gold Glitter from wishlist';

test('Acceptance 10: Wishlist sync', async ({ page: deviceA, newDevice, staff, shopper }) => {
  const { id, title } = await addProduct(staff);
  const deviceB = await newDevice();
  await deviceB.goto('/wishlist');
  await button(deviceB, 'Sign in').click();
  await submitSignIn(deviceB, shopper);
  await expect(seen(deviceB, 'Nothing saved yet')).toBeVisible();

  await openAs(deviceA, shopper, `/products/${id}`);
  const saved = deviceA.waitForResponse(`**/api/wishlist/${id}`);
  await button(deviceA, SAVE).click();
  await saved;
  await deviceB.reload();
  await expect(deviceB.getByRole('link', { name: title })).toBeVisible();
});

test("a guest's heart tap completes after sign-in", async ({ page, staff, shopper }) => {
  const { id } = await addProduct(staff);
  await page.goto('/products');
  await button(page, SAVE).click();
  await submitSignIn(page, shopper);
  await expect(button(page, UNSAVE)).toBeVisible();
  expect(await shopper.get('/wishlist-ids')).toEqual({ productIds: [id] });
});

test('a heart fills at once, and empties again if saving fails', async ({
  page,
  staff,
  shopper,
}) => {
  const { id } = await addProduct(staff);
  const loaded = page.waitForResponse('**/api/wishlist-ids');
  await openAs(page, shopper, `/products/${id}`);
  await loaded;
  const held = new Promise((resolve) => page.route(`**/api/wishlist/${id}`, resolve));
  await button(page, SAVE).click();
  await expect(button(page, UNSAVE)).toBeVisible();
  await (await held).abort();
  await expect(seen(page, "We couldn't reach the store")).toBeVisible();
  await expect(button(page, SAVE)).toBeVisible();
});

test('Move to cart moves an item, asking for a variant if need be', async ({
  page,
  staff,
  shopper,
}) => {
  const variants = [
    { label: 'Teal', priceCents: 400, stock: 5 },
    { label: 'Gold', priceCents: 900, stock: 5 },
  ];
  const products = [
    await addProduct(staff),
    await addProduct(staff, { title: 'Mica', variants }),
    await addProduct(staff, { title: 'Old Ink' }),
  ];
  const [glitter, mica, ink] = products;
  for (const { id } of products) await shopper.put(`/wishlist/${id}`);
  await staff.patch(`/staff/products/${ink.id}`, { status: 'archived' });
  await openAs(page, shopper, '/wishlist');
  const row = ({ title }) => page.getByRole('group', { name: title });

  await button(row(glitter), 'Move to cart').click();
  await expect(row(glitter)).toBeHidden();
  await button(row(mica), 'Move to cart').click();
  await page.getByRole('radio', { name: 'Gold' }).click();
  await button(page.getByRole('dialog'), 'Move to cart').click();
  await expect(row(mica)).toBeHidden();
  await expect
    .poll(async () => (await shopper.get('/cart')).lines.map((line) => line.variantId).sort())
    .toEqual([glitter.variants[0].id, mica.variants[1].id]);

  await expect(row(ink)).toContainText('No longer available');
  await expect(button(row(ink), 'Move to cart')).toBeHidden();
  await button(page, 'Remove Old Ink').click();
  await expect(seen(page, 'Nothing saved yet')).toBeVisible();
});

test('a sold-out item that was saved without a variant leads to a restock alert', async ({
  page,
  staff,
  shopper,
}) => {
  const variants = ['Teal', 'Gold'].map((label) => ({ label, priceCents: 400, stock: 0 }));
  const mica = await addProduct(staff, { variants });
  await shopper.put(`/wishlist/${mica.id}`);
  await openAs(page, shopper, '/wishlist');
  await button(page, 'Notify me').click();
  await page.getByRole('radio', { name: 'Gold' }).click();
  await button(page.getByRole('dialog'), 'Notify me').click();
  await expect(button(page, 'Cancel restock alert')).toBeVisible();
  expect((await shopper.get('/restock-alerts')).items).toMatchObject([
    { variantId: mica.variants[1].id },
  ]);
});
