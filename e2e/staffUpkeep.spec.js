import Database from 'better-sqlite3';
import { sqliteFile } from '../server/adapters/database/database.js';
import { postReview, signUpBuyer } from '../server/testing/reviewing.js';
import { addProduct, buy, ship } from '../server/testing/shopping.js';
import { button } from './support/cart.js';
import { chooseFile, field } from './support/forms.js';
import { DESKTOP, expect, openAs, seen, test } from './support/test.js';

test.use({ viewport: DESKTOP });

/** The store takes hours to give up on a job, so these are written as it would leave them. */
function addFailedMail(store, { user }, subjects) {
  const db = new Database(sqliteFile(store.env));
  const insert = db.prepare(
    "insert into jobs (id, kind, payload, attempts, lastError, createdAt) values (?, 'mail', ?, 8, ?, ?)",
  );
  for (const subject of subjects) {
    const payload = JSON.stringify({ userId: user.id, subject, text: subject });
    insert.run(subject, payload, `Refused ${subject}`, new Date().toISOString());
  }
  db.close();
}

test('failed jobs are discarded, retried, and retried all at once', async ({
  page,
  store,
  staff,
}) => {
  addFailedMail(store, staff, ['a', 'b', 'c', 'd']);
  await openAs(page, staff, '/staff');
  await page.getByRole('link', { name: '4 Failed jobs' }).click();

  await button(page, 'Discard').first().click();
  await button(page, 'Discard the job').click();
  await expect(seen(page, 'Refused d')).toBeHidden();
  await button(page, 'Retry').first().click();
  await button(page, 'Retry all (2)').click();
  await expect(seen(page, 'No failed jobs')).toBeVisible();

  const sent = async () => (await staff.get('/staff/outbox')).items.map(({ subject }) => subject);
  await expect.poll(async () => (await sent()).sort()).toEqual(['a', 'b', 'c']);
});

test("a reported review's alert is dismissed, and its count leads to it", async ({
  page,
  store,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  const review = await postReview(await signUpBuyer(store, staff, product), product);
  await shopper.post(`/reviews/${review.id}/report`, { reason: 'fake' });

  await openAs(page, staff, '/staff');
  await button(page, 'Dismiss: A shopper reported a review.').click();
  await expect(seen(page, 'A shopper reported a review.')).toBeHidden();
  expect((await staff.get('/staff/dashboard')).alerts).toEqual([]);

  await page.getByRole('link', { name: '1 Reported reviews' }).click();
  await expect(page.getByRole('radio', { name: 'Reported (1)' })).toBeChecked();
});

test('a mistyped tracking number is corrected', async ({ page, staff, shopper }) => {
  const { id } = await ship(staff, await buy(shopper, (await addProduct(staff)).variants[0].id));
  await openAs(page, staff, `/staff/orders/${id}`);
  await button(page, 'Correct tracking').click();
  await field(page, 'Tracking number').fill('');
  await button(page, 'Save').click();
  await expect(field(page, 'Tracking number')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Tracking number').fill('986578788855');
  await page.keyboard.press('Enter');
  await expect(seen(page, 'FedEx 986578788855')).toBeVisible();
  expect((await shopper.get(`/orders/${id}`)).tracking).toBe('986578788855');
});

test('a variant imported without a price needs one to go on sale', async ({
  page,
  store,
  staff,
}) => {
  await openAs(page, staff, '/staff/import');
  await chooseFile(page, 'Choose a file', 'Handle,Title,Variant Price\nsample,Sample Jar,0');
  await button(page, 'Import 1 product').click();
  await button(page, 'See your products').click();
  await page.getByRole('link', { name: /Sample Jar.*No price/ }).click();

  await page.getByRole('radio', { name: /^Published/ }).click();
  await button(page, 'Save product').click();
  await expect(page.getByRole('alert')).toContainText('Restore a variant');
  await button(page, 'Restore').click();
  await button(page, 'Save product').click();
  await expect(field(page, 'Price')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Price').fill('1.50');
  await button(page, 'Save product').click();
  await expect(seen(page, 'Product saved')).toBeVisible();
  expect((await store.guest.get('/products/sample')).variants).toMatchObject([{ priceCents: 150 }]);
});

test('an edit that is saved offline is kept, and saves once the network is back', async ({
  page,
  context,
  staff,
}) => {
  const { id } = await addProduct(staff);
  await openAs(page, staff, `/staff/products/${id}`);
  await field(page, 'Title').fill('Rosier Gold Glitter');
  await context.setOffline(true);
  await button(page, 'Save product').click();
  await expect(seen(page, /reach the store/)).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Save product').click();
  await expect(seen(page, 'Product saved')).toBeVisible();
  expect((await staff.get(`/staff/products/${id}`)).title).toBe('Rosier Gold Glitter');
});

test('a scan after a tap on a low-stock variant goes to the search box', async ({
  page,
  staff,
}) => {
  await addProduct(staff, {
    variants: [
      { label: '2 oz', sku: 'GL-1', priceCents: 600, stock: 0 },
      { label: '8 oz', sku: 'GL-8', priceCents: 1800, stock: 50 },
    ],
  });
  await openAs(page, staff, '/staff/stock');
  await button(page, /^Rose Gold Glitter 2 oz/).click();
  await page.keyboard.type('GL-8\n');
  await expect(field(page, 'Units of Rose Gold Glitter, 8 oz')).toHaveValue('1');
  await expect(field(page, 'Units of Rose Gold Glitter, 2 oz')).toHaveValue('1');
});

test('a page that is first opened offline loads once the network is back', async ({
  page,
  context,
  staff,
}) => {
  await openAs(page, staff, '/staff');
  await expect(seen(page, '0 of 5 done')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('link', { name: 'Promotions' }).click();
  const retry = page.getByRole('button', { name: /tap to retry/ });
  await expect(retry).toBeVisible();

  await context.setOffline(false);
  // Its data reloads by itself, but its code, if that had not arrived yet, waits for a tap.
  await expect(async () => {
    if (await retry.isVisible()) await retry.click({ timeout: 1000 });
    await expect(seen(page, 'No promotions yet')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('the sidebar marks the section of a page that was opened by its address', async ({
  page,
  staff,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, staff, '/staff/team');
  const sidebar = page.getByRole('navigation', { name: 'Staff' });
  await expect(sidebar.locator('[aria-current="page"]')).toContainText('Settings');
});

test('the sidebar counts the work that waits, as it gets done', async ({
  page,
  staff,
  shopper,
}) => {
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id);
  await shopper.post('/threads', { subject: 'other', text: 'Do you sell gift cards?' });
  await openAs(page, staff, `/staff/orders/${order.id}`);
  const section = (name) =>
    page.getByRole('navigation', { name: 'Staff' }).getByRole('link', { name, exact: true });
  await expect(section('Order board 1')).toBeVisible();
  await button(page, 'Cancel order').click();
  await button(page, 'Cancel and refund').click();
  await expect(section('Order board')).toBeVisible();

  await section('Inbox 1').click();
  const message = page.getByRole('link', { name: /gift cards/ });
  await expect(message).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();
  await message.click();
  await expect(button(page, 'Back')).toBeVisible();
  await button(page, 'Close thread').click();
  await expect(section('Inbox')).toBeVisible();
});
