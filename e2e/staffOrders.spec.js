import { ODD_CARDS } from '../server/testing/selling.js';
import { addProduct, ADDRESS, buy, ship } from '../server/testing/shopping.js';
import { button } from './support/cart.js';
import { expect, openAs, seen, test } from './support/test.js';

test('a paid order is packed and shipped, and its shopper sees the tracking', async ({
  page,
  newDevice,
  staff,
  shopper,
}) => {
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id);
  await openAs(page, shopper, '/orders');
  await expect(page.getByRole('link', { name: order.number })).toContainText('Paid');

  const desk = await newDevice();
  await openAs(desk, staff, '/staff/orders');
  await desk.getByRole('link', { name: order.number }).click();
  await button(desk, 'Start packing').click();
  await button(desk, 'Mark shipped').click();
  await expect(desk.getByRole('alert')).toHaveText('Enter a tracking number to mark it shipped.');
  expect((await shopper.get(`/orders/${order.id}`)).status).toBe('fulfilling');

  await desk.getByRole('textbox', { name: 'Tracking number' }).fill('1Z5R89390357567127');
  await button(desk, 'Mark shipped').click();
  await expect(seen(desk, 'UPS 1Z5R89390357567127')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('link', { name: order.number })).toContainText('Shipped');
});

test('staff refund an item, then an amount, then cancel the rest', async ({
  page,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  const stockLeft = async () => (await shopper.get(`/products/${product.id}`)).variants[0].stock;
  const address = { ...ADDRESS, state: 'TX', zip: '73301' };
  const order = await buy(shopper, product.variants[0].id, { qty: 3, address });
  await openAs(page, staff, `/staff/orders/${order.id}`);

  await button(page, 'Refund').click();
  await page.getByRole('button', { name: /^Increase Rose Gold Glitter/ }).click();
  await button(page, 'Refund $10.62').click();
  await expect(seen(page, 'Refund of $10.62')).toBeVisible();
  expect(await stockLeft()).toBe(8);

  await button(page, 'Refund').click();
  await page.getByRole('radio', { name: 'By amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('99');
  await button(page, 'Refund $99.00').click();
  await expect(seen(page, 'Only $28.64 of this order is left to refund.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount' }).fill('2.5');
  await button(page, 'Refund $2.50').click();
  await expect(seen(page, 'Refund of $2.50')).toBeVisible();

  await button(page, 'Cancel order').click();
  await button(page, 'Cancel and refund').click();
  await expect(seen(page, 'Cancelled, with a refund of $26.14')).toBeVisible();
  expect(await stockLeft()).toBe(10);
  expect((await staff.get('/sandbox/ledger')).refundedCents).toBe(order.totalCents);

  await page.goto('/staff/log');
  await expect(page.getByRole('link', { name: order.number })).toHaveCount(3);
});

test('an address is corrected, but not into another state', async ({ page, staff, shopper }) => {
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id);
  await openAs(page, staff, `/staff/orders/${order.id}`);
  await button(page, 'Correct address').click();
  await page.getByRole('textbox', { name: 'Street address' }).fill('22 Elm St');
  await page.getByRole('textbox', { name: 'State' }).fill('WA');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Tax was charged for Oregon');

  await page.getByRole('textbox', { name: 'State' }).fill('OR');
  await button(page, 'Save').click();
  await expect(seen(page, /22 Elm St/)).toBeVisible();
});

test("a return is refunded whole, and leads to the shopper's other orders", async ({
  page,
  store,
  staff,
  shopper,
}) => {
  const [{ id: variantId }] = (await addProduct(staff)).variants;
  await buy(await store.signUp(), variantId);
  await buy(shopper, variantId);
  const order = await ship(staff, await buy(shopper, variantId, { qty: 3 }));
  await openAs(page, staff, `/staff/orders/${order.id}`);
  await button(page, 'Refund').click();
  await button(page, 'All items').click();
  await button(page, 'Refund $30.00').click();
  await expect(seen(page, 'Refund of $30.00')).toBeVisible();

  await button(page, 'Refund').click();
  await page.getByRole('radio', { name: 'By amount' }).click();
  await button(page, 'All that is left').click();
  await button(page, 'Refund $6.95').click();
  await expect(seen(page, 'Refund of $6.95')).toBeVisible();

  await button(page, 'Their orders').click();
  await expect(page.getByRole('link', { name: /Test Shopper/ })).toHaveCount(2);
});

test('a disputed order is packed only on purpose', async ({ page, staff, shopper }) => {
  const [{ id: variantId }] = (await addProduct(staff)).variants;
  const { id } = await buy(shopper, variantId, { card: ODD_CARDS.disputed });
  await expect.poll(async () => (await staff.get('/staff/dashboard')).onHold).toBe(1);
  await openAs(page, staff, `/staff/orders/${id}`);
  await button(page, 'Start packing anyway').click();
  await expect(button(page, 'Mark shipped anyway')).toBeVisible();
});
