import { PASSWORD } from '../server/testing/apiClient.js';
import { mailedCode } from '../server/testing/outbox.js';
import { addProduct, buy } from '../server/testing/shopping.js';
import { expect, goOffline, openAs, seen, submitSignIn, test } from './support/test.js';

const NEW_PASSWORD = 'a brand new password';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const follow = (page, name) => page.getByRole('link', { name }).click();
const statusOfMe = async (client) => (await client.call('GET', '/me')).status;

async function typeCode(page, staff, email) {
  await expect.poll(() => mailedCode(staff, email)).toBeTruthy();
  await field(page, 'Code').fill(await mailedCode(staff, email));
}

test('sign-up shows errors at the fields, keeps what was typed and lasts a reload', async ({
  page,
  shopper,
}) => {
  await page.goto('/account');
  await press(page, 'Create an account');
  await field(page, 'Your name').fill('Ada');
  await field(page, 'Email').fill(shopper.user.email);
  await field(page, 'Password').fill('short');
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');

  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText('That email already has an account.');

  await field(page, 'Email').fill('ada@example.com');
  await field(page, 'Email').press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
  await page.reload();
  await expect(seen(page, 'ada@example.com')).toBeVisible();
});

test('a wrong password is not an expired session', async ({ page, shopper }) => {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(shopper.user.email);
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
  await expect(seen(page, 'Your session has ended')).toBeHidden();
  await submitSignIn(page, shopper);
  await expect(page).toHaveURL('/');
});

test('a forgotten password is reset with the emailed code', async ({ page, staff, shopper }) => {
  await page.goto('/account');
  await field(page, 'Email').fill(shopper.user.email);
  await press(page, 'Forgot password?');
  await press(page, 'Send code');
  await typeCode(page, staff, shopper.user.email);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Set new password');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  expect(await statusOfMe(shopper)).toBe(401);
});

test('a 401 leads to sign-in, and then back to the same page', async ({ page, shopper }) => {
  await openAs(page, shopper, '/account');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await shopper.post('/auth/signout');
  await follow(page, 'Notices');
  await expect(seen(page, 'Your session has ended')).toBeVisible();
  await submitSignIn(page, shopper);
  await expect(page).toHaveURL('/account/notices');
  await expect(seen(page, 'No notices yet')).toBeVisible();
});

test('a 401 on a public page also returns to that page', async ({ page, shopper }) => {
  await shopper.post('/auth/signout');
  await openAs(page, shopper, '/policies/terms');
  await expect(seen(page, 'Your session has ended')).toBeVisible();
  await submitSignIn(page, shopper);
  await expect(page).toHaveURL('/policies/terms');
});

test('the profile changes name, password and email', async ({ page, store, staff, shopper }) => {
  await openAs(page, shopper, '/account/profile');
  await follow(page, 'Name');
  await field(page, 'Your name').fill('Bea');
  await press(page, 'Save name');
  await expect(page.getByRole('link', { name: 'Name Bea' })).toBeVisible();

  await follow(page, 'Password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Change password');
  await expect(seen(page, 'Password changed')).toBeVisible();

  await follow(page, 'Email');
  await field(page, 'New email').fill('bea@example.com');
  await field(page, 'Password').fill(NEW_PASSWORD);
  await press(page, 'Send code');
  await typeCode(page, staff, 'bea@example.com');
  await press(page, 'Change email');
  await expect(page.getByRole('link', { name: 'Email bea@example.com' })).toBeVisible();

  const form = { email: 'bea@example.com', password: NEW_PASSWORD };
  expect((await store.guest.post('/auth/signin', form)).user.displayName).toBe('Bea');
});

test('the promotion opt-in starts off, and follows the account', async ({
  page,
  newDevice,
  shopper,
}) => {
  const optIn = (device) => device.getByRole('switch', { name: 'Discounts and promotions' });
  await openAs(page, shopper, '/account');
  await expect(optIn(page)).not.toBeChecked();
  await optIn(page).click();
  await expect.poll(async () => (await shopper.get('/me')).promoOptIn).toBe(true);
  await expect(optIn(page)).toBeChecked();

  const other = await newDevice();
  await openAs(other, shopper, '/account');
  await expect(optIn(other)).toBeChecked();
});

test('notices are marked new until seen, and open their page', async ({ page, staff, shopper }) => {
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id);
  await openAs(page, shopper, '/account');
  await follow(page, 'Notices 1 new');
  await expect.poll(() => shopper.get('/notices/unread')).toEqual({ count: 0 });
  await follow(page, new RegExp(`${order.number}.*New`));
  await expect(page).toHaveURL(`/account/orders/${order.id}`);
  await press(page, 'Back');
  await expect(page).toHaveURL('/account/notices');
  await press(page, 'Back');
  await expect(page.getByRole('link', { name: 'Notices', exact: true })).toBeVisible();
});

test('signing out offline warns of unsent edits, and ends the session later', async ({
  page,
  context,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  await openAs(page, shopper, `/products/${product.id}`);
  const addToCart = page.getByRole('button', { name: /^Add to cart/ });
  await expect(addToCart).toBeEnabled();
  await goOffline(page);
  await addToCart.click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await press(page, 'Sign out');
  await press(page, 'Sign out anyway');
  await expect(field(page, 'Email')).toBeVisible();
  expect(await statusOfMe(shopper)).toBe(200);

  await context.setOffline(false);
  await expect.poll(() => statusOfMe(shopper)).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(shopper.token);
});

test('the public deletion page explains, signs in and deletes', async ({
  page,
  store,
  shopper,
}) => {
  await page.goto('/delete-account');
  await expect(page.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await press(page, 'Sign in to continue');
  await field(page, 'Email').fill(shopper.user.email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page).toHaveURL('/delete-account');
  await expect(field(page, 'Email')).toBeHidden();

  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  const form = { email: shopper.user.email, password: PASSWORD };
  expect((await store.guest.call('POST', '/auth/signin', form)).status).toBe(422);
});

test("a guest finds the store's contact details and policies", async ({ page, staff }) => {
  const returnsPolicy = 'Molds <b>cannot</b> be returned.';
  await staff.patch('/staff/settings', { contactPhone: '555-0100', returnsPolicy });
  await page.goto('/account');
  await expect(page.getByRole('link', { name: 'Call us 555-0100' })).toBeVisible();
  await follow(page, 'Returns');
  await expect(seen(page, returnsPolicy)).toBeVisible();
});

test('staff invite someone, who joins by the code in the outbox', async ({
  page,
  newDevice,
  staff,
}) => {
  const email = 'packer@example.com';
  await openAs(page, staff, '/staff/team');
  await field(page, 'Email').fill(email);
  await press(page, 'Send invitation');
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();

  const packer = await newDevice();
  await packer.goto('/sign-in?mode=join-staff');
  await field(packer, 'Your name').fill('Packer');
  await field(packer, 'Email').fill(email);
  await typeCode(packer, staff, email);
  await field(packer, 'New password').fill(NEW_PASSWORD);
  await press(packer, 'Accept invitation');
  await expect(packer.getByRole('tab', { name: 'Staff' })).toBeVisible();

  await page.goto('/staff/outbox');
  await expect(seen(page, `Your code is ${await mailedCode(staff, email)}`)).toBeVisible();
  await page.goto('/staff/team');
  await press(page, `Remove ${email}`);
  await press(page, 'Remove from staff');
  await expect(seen(page, 'Removed from staff')).toBeVisible();
  await packer.getByRole('tab', { name: 'Staff' }).click();
  await expect(packer.getByRole('heading', { name: 'Staff only' })).toBeVisible();
  await expect(packer.getByRole('tab', { name: 'Staff' })).toBeHidden();
});
