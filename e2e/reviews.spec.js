import sharp from 'sharp';
import { postReview, REVIEW, signUpBuyer } from '../server/testing/reviewing.js';
import { addProduct, buy, deliver } from '../server/testing/shopping.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const bodyField = (page) => page.getByRole('textbox', { name: 'Your review' });

test('Acceptance 9: Review gating', async ({ page, store, staff, shopper }) => {
  const product = await addProduct(staff);
  await postReview(await signUpBuyer(store, staff, product), product, { rating: 5 });
  const order = await buy(shopper, product.variants[0].id);
  const asked = page.waitForResponse('**/own-review');
  await openAs(page, shopper, `/products/${product.id}`);
  await asked;
  await expect(seen(page, '5.0 · 1 review')).toBeVisible();
  await expect(button(page, 'Write review')).toBeHidden();

  await deliver(staff, order);
  await page.reload();
  await button(page, 'Write review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await bodyField(page).fill('Lovely in a tumbler.');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await button(page, 'Post review').click();
  await expect(seen(page, '4.5 · 2 reviews')).toBeVisible();
  await expect(page.getByRole('article').first()).toContainText('Lovely in a tumbler.');
});

test('a delivery opens reviewing from the order, with no reload', async ({
  page,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  const order = await buy(shopper, product.variants[0].id);
  const asked = page.waitForResponse('**/own-review');
  await openAs(page, shopper, `/products/${product.id}`);
  await asked;
  await deliver(staff, order);
  await page.getByRole('tab', { name: /^Account/ }).click();
  await page.getByRole('link', { name: 'Orders' }).click();
  await page.getByRole('link', { name: order.number }).click();
  await button(page, 'Write review').click();
  await expect(bodyField(page)).toBeVisible();
});

test('the form names its faults, keeps the text, and waits while offline', async ({
  page,
  context,
  store,
  staff,
}) => {
  const product = await addProduct(staff);
  await openAs(page, await signUpBuyer(store, staff, product), `/products/${product.id}/review`);
  await bodyField(page).fill('Short');
  await button(page, 'Post review').click();
  for (const fault of ['Choose 1 to 5 stars', 'at least 10 characters', 'Accept the terms']) {
    await expect(seen(page, fault).and(page.getByRole('alert'))).toBeVisible();
  }
  await context.setOffline(true);
  await expect(button(page, 'Post review')).toBeDisabled();
  await expect(bodyField(page)).toHaveValue('Short');
});

test('an author adds a photo to their review, then deletes it', async ({ page, store, staff }) => {
  const product = await addProduct(staff);
  const author = await signUpBuyer(store, staff, product, 'Author');
  await postReview(author, product);
  const picture = sharp({ create: { width: 60, height: 60, channels: 3, background: 'teal' } });
  const file = {
    name: 'coaster.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture.jpeg().toBuffer(),
  };
  const isDrawn = (image) => image.evaluate(({ naturalWidth }) => naturalWidth > 0);

  await openAs(page, author, `/products/${product.id}`);
  await button(page, 'Edit your review').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles(file);
  await expect.poll(() => isDrawn(page.getByRole('img', { name: 'Photo 1' }))).toBe(true);
  await button(page, 'Save review').click();
  await button(page, 'Photo 1 by Author').click();
  await expect.poll(() => isDrawn(page.getByRole('img', { name: 'Photo by Author' }))).toBe(true);
  await button(page, 'Close').click();

  await button(page, 'Edit your review').click();
  await bodyField(page).fill('An edit that is never saved.');
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'No reviews yet')).toBeVisible();
  await expect(button(page, 'Write review')).toBeVisible();
});

test('a reported review is hidden by staff, and its author told why', async ({
  page,
  newDevice,
  store,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  const author = await signUpBuyer(store, staff, product, 'Author');
  await postReview(author, product);
  await openAs(page, shopper, `/products/${product.id}`);
  await button(page, 'Report or block Author').click();
  await page.getByRole('radio', { name: 'Likely fake' }).click();
  await button(page, 'Send report').click();
  await expect(seen(page, REVIEW.body)).toBeHidden();

  const desk = await newDevice(DESKTOP);
  await openAs(desk, staff, '/staff/reviews');
  await desk.getByRole('radio', { name: 'Reported (1)' }).click();
  await expect(seen(desk, '1 report: Likely fake')).toBeVisible();
  await button(desk, 'Hide').click();
  await desk.getByRole('radio', { name: 'Likely fake' }).click();
  await button(desk, 'Hide review').click();
  await expect(seen(desk, 'Nothing to look at')).toBeVisible();

  await openAs(page, author, `/products/${product.id}`);
  await expect(seen(page, 'The store hid your review (likely fake)')).toBeVisible();
  await desk.getByRole('radio', { name: 'Hidden' }).click();
  await button(desk, 'Unhide').click();
  await expect(seen(desk, 'Nothing is hidden')).toBeVisible();
  await page.reload();
  await expect(seen(page, REVIEW.body)).toBeVisible();
});

test('reviews filter by stars, and an author can be blocked and unblocked', async ({
  page,
  store,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  await postReview(await signUpBuyer(store, staff, product, 'Fan'), product, { rating: 5 });
  await postReview(await signUpBuyer(store, staff, product, 'Critic'), product, { rating: 1 });
  await openAs(page, shopper, `/products/${product.id}/reviews`);
  await expect(page.getByRole('img', { name: '5 stars: 1 review' })).toBeVisible();
  await page.getByRole('radio', { name: '1 star', exact: true }).click();
  await expect(page.getByRole('article')).toHaveText([/Critic/]);

  await button(page, 'Report or block Critic').click();
  await button(page, 'Block Critic').click();
  await expect(page.getByRole('article')).toHaveCount(0);
  await page.goto('/blocked');
  await button(page, 'Unblock Critic').click();
  await expect(seen(page, 'Nobody is blocked')).toBeVisible();
  await page.goto(`/products/${product.id}/reviews`);
  await expect(page.getByRole('article')).toHaveText([/Critic/, /Fan/]);
});

test('a review that the word filter holds waits for staff, and its author is told', async ({
  page,
  newDevice,
  store,
  staff,
}) => {
  const product = await addProduct(staff);
  const author = await signUpBuyer(store, staff, product, 'Author');
  await postReview(author, product, { title: 'Sexy sparkle' });
  await openAs(page, author, `/products/${product.id}`);
  await expect(seen(page, "it shows once we've read it")).toBeVisible();

  const desk = await newDevice(DESKTOP);
  await openAs(desk, staff, '/staff/reviews');
  await desk.getByRole('radio', { name: 'Held (1)' }).click();
  await expect(button(desk, 'Hide')).toBeVisible();
  await button(desk, 'Show').click();
  await expect(seen(desk, 'Nothing is held')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('article')).toContainText('Sexy sparkle');
});
