import { addProduct, ADDRESS } from '../server/testing/shopping.js';
import { PASSWORD } from '../server/testing/apiClient.js';
import { cards } from './support/browsing.js';
import { button, cartTab } from './support/cart.js';
import { DESKTOP, expect, openAs, test } from './support/test.js';

const MAX_TAB_STOPS = 60;

test.use({ viewport: DESKTOP });

async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let stops = 0; stops < MAX_TAB_STOPS; stops += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}.`);
}

async function press(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(page, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await tabTo(page.getByRole('textbox', { name }));
    await page.keyboard.type(text);
  }
}

test('a new shopper buys with the keyboard alone', async ({ page, staff }) => {
  const variants = ['2 oz', '8 oz'].map((label) => ({ label, priceCents: 1000, stock: 5 }));
  await addProduct(staff, { variants });
  await page.goto('/');
  await press(cards(page));
  await press(page.getByRole('radio', { name: '8 oz' }), 'Space');
  await press(button(page, 'Add to cart'));
  await press(cartTab(page));
  await press(button(page, 'Checkout'));

  await press(button(page, 'Create an account'));
  await type(page, { 'Your name': 'Key Board', Email: 'keys@example.com', Password: PASSWORD });
  await page.keyboard.press('Enter');
  const { line1, city, state, zip } = ADDRESS;
  await type(page, { 'Street address': line1, City: city, State: state, 'ZIP code': zip });
  await press(button(page, /^Continue to payment/));
  await press(button(page, 'Pay $16.95'));

  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
  await expect(page.getByRole('listitem').last()).toContainText('8 oz');
});

test('Space flips a switch, and Enter follows a row', async ({ page, shopper }) => {
  await openAs(page, shopper, '/account');
  await press(page.getByRole('switch').first(), 'Space');
  await expect(page.getByRole('switch').first()).toBeChecked();
  await press(page.getByRole('link', { name: 'Addresses' }));
  await expect(page).toHaveURL('/account/addresses');
});

test('a product card opens in a new tab', async ({ page, context, staff }) => {
  const { title } = await addProduct(staff);
  await page.goto('/');
  const opened = context.waitForEvent('page');
  await cards(page).click({ modifiers: ['ControlOrMeta'] });
  await expect((await opened).getByRole('heading', { name: title })).toBeVisible();
  await expect(page).toHaveURL('/');
});
