import sharp from 'sharp';
import { addProduct, buy } from '../server/testing/shopping.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('Acceptance 12: Contact thread', async ({ page, newDevice, shopper, staff }) => {
  await openAs(page, shopper, '/account/contact');
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('Too short');
  await button(page, 'Send message').click();
  await expect(seen(page, 'needs at least 10 characters')).toBeVisible();
  await expect(message).toHaveValue('Too short');
  await message.fill('Is the <b>teal</b> mica safe for soap?');
  await button(page, 'Send message').click();
  await expect(seen(page, 'Open', { exact: true })).toBeVisible();

  const desk = await newDevice(DESKTOP);
  await openAs(desk, staff, '/staff/inbox');
  await desk.getByRole('link', { name: 'Is the <b>teal</b> mica' }).click();
  await desk.getByRole('textbox', { name: 'Your reply' }).fill('Yes, it is skin-safe.');
  await button(desk, 'Send reply').click();
  await expect(desk.getByRole('textbox', { name: 'Your reply' })).toHaveValue('');

  await page.goto('/account/messages');
  await page.getByRole('link', { name: 'New reply' }).click();
  await expect(seen(page, 'Answered').last()).toBeVisible();
  await expect(seen(page, 'Yes, it is skin-safe.').last()).toBeVisible();
  await expect.poll(async () => (await shopper.get('/threads/unread')).count).toBe(0);
});

test('a message about an order carries a photo, which staff see', async ({
  page,
  newDevice,
  shopper,
  staff,
}) => {
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id);
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await openAs(page, shopper, `/contact?orderId=${order.id}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('The jar arrived cracked.');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles({ name: 'jar.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove photo 1')).toBeEnabled();
  await button(page, 'Send message').click();
  await expect(button(page, `Order ${order.number}`)).toBeVisible();

  const desk = await newDevice(DESKTOP);
  await openAs(desk, staff, '/staff/inbox');
  await desk.getByRole('link', { name: 'The jar arrived cracked.' }).click();
  await expect(button(desk, 'Photo 1 by Test Shopper').locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await button(desk, 'Close thread').click();
  await expect(seen(desk, 'No open messages')).toBeVisible();
});

test('leaving a half-written message asks first, and offline it cannot be sent', async ({
  page,
  context,
  shopper,
}) => {
  await openAs(page, shopper, '/account/contact');
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('A question that took a while to write');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(message).toHaveValue('A question that took a while to write');
  await context.setOffline(true);
  await expect(button(page, 'Send message')).toBeDisabled();
});
