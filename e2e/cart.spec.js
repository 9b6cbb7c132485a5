import { PASSWORD } from '../server/testing/apiClient.js';
import { addProduct, addToCart, buy } from '../server/testing/shopping.js';
import {
  addFromProductPage,
  amount,
  button,
  cartTab,
  expectOnServer,
  expectQty,
  increase,
} from './support/cart.js';
import { expect, goOffline, openAs, seen, submitSignIn, test } from './support/test.js';

const ALWAYS = { startsAt: '2020-01-01', endsAt: '2099-01-01' };
const isCartEdit = (route) => route.request().method() === 'PUT';

async function openCartWith(page, { staff, shopper }, fields, qty = 1) {
  const product = await addProduct(staff, fields);
  await addToCart(shopper, product.variants[0].id, qty);
  await openAs(page, shopper, '/cart');
  await expectQty(page, qty);
  return product;
}

async function applyCode(page, code) {
  await page.getByRole('textbox', { name: 'Promo code' }).fill(code);
  await button(page, 'Apply').click();
}

test('Acceptance 3: Guest cart merge', async ({ page, staff, shopper }) => {
  const product = await addProduct(staff);
  await addToCart(shopper, product.variants[0].id, 1);
  await addFromProductPage(page, product, 2);
  await cartTab(page).click();
  await expectQty(page, 2);
  await page.reload();
  await expectQty(page, 2);

  await button(page, 'Checkout').click();
  await submitSignIn(page, shopper);
  await page.goto('/cart');
  await expectQty(page, 3);
  await expectOnServer(shopper, [3]);
});

test('Acceptance 4: Stock cap', async ({ page, staff }) => {
  const product = await addProduct(staff, { stock: 4 });
  await page.goto(`/products/${product.id}`);
  for (let tap = 0; tap < 3; tap += 1) await button(page, 'Increase quantity').click();
  await expect(button(page, 'Increase quantity')).toBeDisabled();
  await button(page, 'Decrease quantity').click();
  await button(page, 'Add to cart').click();

  await cartTab(page).click();
  await increase(page).click();
  await expectQty(page, 4);
  await expect(increase(page)).toBeDisabled();
});

test('Acceptance 5: Promo code', async ({ page, staff }) => {
  await staff.post('/staff/promotions', { code: 'TEN', kind: 'percent', value: 10, ...ALWAYS });
  await addFromProductPage(page, await addProduct(staff, { priceCents: 5000 }));
  await cartTab(page).click();
  await applyCode(page, 'nope');
  await expect(seen(page, "That code isn't valid.")).toBeVisible();
  await applyCode(page, 'ten');
  await expect(amount(page, 'Subtotal')).toContainText('$50.00');
  await expect(amount(page, 'Discount')).toContainText('−$5.00');
  await expect(amount(page, 'Shipping')).toContainText('$6.95');
  await expect(amount(page, 'Estimated total')).toContainText('$51.95');
});

test("the banner's code is one tap away in the cart", async ({ page, staff, shopper }) => {
  const promotion = { code: 'TEN', kind: 'percent', value: 10, headline: 'Ten off', ...ALWAYS };
  await staff.post('/staff/promotions', { ...promotion, showInBanner: true });
  await openCartWith(page, { staff, shopper }, { priceCents: 5000 });
  await button(page, 'Use TEN for 10% off').click();
  await expect(amount(page, 'Discount')).toContainText('−$5.00');
});

test('a cart that the server cannot give offers a retry', async ({ page, staff, shopper }) => {
  await addToCart(shopper, (await addProduct(staff)).variants[0].id);
  const error = { code: 'internal', message: 'Something went wrong.' };
  await page.route('**/api/cart', (route) => route.fulfill({ status: 500, json: { error } }));
  await openAs(page, shopper, '/cart');
  await button(page, /^Couldn't load, tap to retry/).click();
  await page.unroute('**/api/cart');
  await expectQty(page, 1);
});

test('Acceptance 6: Free shipping', async ({ page, staff, shopper }) => {
  await openCartWith(page, { staff, shopper }, { priceCents: 4000 });
  await expect(seen(page, '$35.00 more for free shipping')).toBeVisible();
  await increase(page).click();
  await expect(amount(page, 'Subtotal')).toContainText('$80.00');
  await expect(amount(page, 'Shipping')).toContainText('Free');
});

test('Acceptance 11: Offline', async ({ page, context, staff, shopper }) => {
  const order = await buy(
    shopper,
    (await addProduct(staff, { title: 'Teal Mica' })).variants[0].id,
  );
  await openCartWith(page, { staff, shopper });
  await page.goto('/account/orders');
  const orderLink = page.getByRole('link', { name: `Order ${order.number}` });
  await expect(orderLink).toBeVisible();

  await goOffline(page);
  await expect(seen(page, 'Offline', { exact: true })).toBeVisible();
  await orderLink.click();
  await expect(seen(page, 'Teal Mica')).toBeVisible();
  await expect(amount(page, 'Total')).toContainText('$16.95');

  await cartTab(page).click();
  await expect(button(page, 'Checkout')).toBeDisabled();
  await increase(page).click();
  await increase(page).click();
  await expectQty(page, 3);
  await expectOnServer(shopper, [1]);

  await context.setOffline(false);
  await expectOnServer(shopper, [3]);
  await expect(button(page, 'Checkout')).toBeEnabled();
});

test('an edit whose reply was lost counts once, also across a restart', async ({
  page,
  staff,
  shopper,
}) => {
  const product = await openCartWith(page, { staff, shopper });
  await page.route('**/api/cart', async (route) => {
    if (!isCartEdit(route)) return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await addFromProductPage(page, product, 2);
  await expectOnServer(shopper, [3]);

  await page.goto('/api/health');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const replay = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await page.goto('/cart');
  await replay;
  await expectQty(page, 3);
  await expectOnServer(shopper, [3]);
});

test("two offline tabs keep each other's edits", async ({ page, context, staff, shopper }) => {
  const mica = await addProduct(staff, { title: 'Teal Mica' });
  await addToCart(shopper, mica.variants[0].id);
  await openCartWith(page, { staff, shopper });
  const other = await context.newPage();
  await other.goto('/cart');
  await expectQty(other, 1, 'Teal Mica');

  await goOffline(page);
  for (let tap = 0; tap < 3; tap += 1) {
    await increase(page).click();
    await increase(other, 'Teal Mica').click();
  }
  await expectQty(page, 4, 'Teal Mica');
  await expectQty(other, 4);
  await other.close();
  await context.setOffline(false);
  await expectOnServer(shopper, [4, 4]);
});

test('two tabs that sign in together merge the guest cart once', async ({
  page,
  context,
  staff,
  shopper,
}) => {
  await addFromProductPage(page, await addProduct(staff), 2);
  await cartTab(page).click();
  const other = await context.newPage();
  await other.goto('/cart/checkout');
  await submitSignIn(other, shopper);
  await increase(page).click();
  await expectOnServer(shopper, [3]);
  await expect(cartTab(other)).toHaveAccessibleName('Cart, 3');
});

test('an expired session keeps the cart for its owner, and from anyone else', async ({
  page,
  store,
  staff,
  shopper,
}) => {
  await openCartWith(page, { staff, shopper }, {}, 2);
  const sameAccount = store.clientFor(
    await store.guest.post('/auth/signin', { email: shopper.user.email, password: PASSWORD }),
  );
  await shopper.post('/auth/signout');
  await increase(page).click();
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible();
  await expect(cartTab(page)).toHaveAccessibleName('Cart, 3');

  const stranger = await store.signUp();
  await submitSignIn(page, stranger);
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
  await page.getByRole('tab', { name: /^Account/ }).click();
  await button(page, 'Sign out').click();
  await expectOnServer(stranger, []);

  await page.goto('/cart/checkout');
  await submitSignIn(page, shopper);
  await expectOnServer(sameAccount, [3]);
  await expect(cartTab(page)).toHaveAccessibleName('Cart, 3');
});

test('signing out empties the cart on this device only', async ({ page, staff, shopper }) => {
  await addToCart(shopper, (await addProduct(staff)).variants[0].id);
  await page.goto('/account/sign-in');
  await submitSignIn(page, shopper);
  await expect(cartTab(page)).toHaveAccessibleName('Cart, 1');
  await button(page, 'Sign out').click();
  await expect(cartTab(page)).toHaveAccessibleName('Cart');
  await page.goto('/cart');
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
  await expectOnServer(shopper, [1]);
});

test('a sign-out that is cut short is finished at the next visit', async ({
  page,
  staff,
  shopper,
}) => {
  await openCartWith(page, { staff, shopper });
  await page.getByRole('tab', { name: /^Account/ }).click();
  await button(page, 'Sign out').waitFor();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(`cache.1.${shopper.user.id}`);
  // These writes wait their turn behind the locks, which last until the page is left.
  await page.evaluate(() => {
    for (const name of ['cart', 'cache', 'endedSessions']) {
      navigator.locks.request(name, () => new Promise(() => {}));
    }
  });
  await button(page, 'Sign out').click();
  await expect(cartTab(page)).toHaveAccessibleName('Cart');

  await page.goto('/cart');
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`${shopper.user.id}|${shopper.token}`));
  expect((await shopper.call('GET', '/me')).status).toBe(401);
});

test("changes to a guest's lines are flagged until accepted", async ({ page, staff }) => {
  const product = await addProduct(staff, { stock: 5 });
  const [{ id }] = product.variants;
  await addFromProductPage(page, product, 3);
  await staff.patch(`/staff/variants/${id}`, { priceCents: 1200 });
  await page.goto('/cart');
  await expect(seen(page, 'The price changed from $10.00 to $12.00.')).toBeVisible();
  await button(page, 'Accept new price').click();
  await expect(seen(page, 'The price changed')).toBeHidden();

  await staff.post(`/staff/variants/${id}/stock`, { change: -3 });
  await page.reload();
  await expect(button(page, 'Checkout')).toBeDisabled();
  await button(page, 'Change to 2').click();
  await expect(amount(page, 'Subtotal')).toContainText('$24.00');
  await expect(button(page, 'Checkout')).toBeEnabled();
});

test('a merge that does not fit says what was cut', async ({ page, staff, shopper }) => {
  const product = await addProduct(staff, { stock: 4 });
  await addToCart(shopper, product.variants[0].id, 3);
  await addFromProductPage(page, product, 3);
  await page.goto('/cart/checkout');
  await submitSignIn(page, shopper);
  await button(page, 'See why').click();
  await expect(seen(page, 'We have only 4 of Rose Gold Glitter (2 oz).')).toBeVisible();
  await expectQty(page, 4);
});

test('a damaged saved cart gives way to an empty one that works', async ({ page, staff }) => {
  await page.goto('/api/health');
  await page.evaluate(() =>
    localStorage.setItem('cart', '{"format":1,"deviceId":"d","revision":1,"cart":{"lines":[7]}}'),
  );
  await addFromProductPage(page, await addProduct(staff));
  await cartTab(page).click();
  await expectQty(page, 1);
});

test('two tabs that edit in the same instant lose nothing', async ({
  page,
  context,
  staff,
  shopper,
}) => {
  const mica = await addProduct(staff, { title: 'Teal Mica', stock: 99 });
  await addToCart(shopper, mica.variants[0].id);
  await openCartWith(page, { staff, shopper }, { stock: 99 });
  const other = await context.newPage();
  await other.goto('/cart');
  await expectQty(other, 1, 'Teal Mica');

  const tapFast = (stepper) =>
    stepper.evaluate(async (element) => {
      for (let tap = 0; tap < 40; tap += 1) {
        element.click();
        await new Promise((resolve) => setTimeout(resolve));
      }
    });
  await Promise.all([tapFast(increase(page)), tapFast(increase(other, 'Teal Mica'))]);
  await expectOnServer(shopper, [41, 41]);
  await expectQty(page, 41, 'Teal Mica');
  await expectQty(other, 41);
});

test('Undo brings a removed line back with its quantity', async ({ page, staff, shopper }) => {
  await openCartWith(page, { staff, shopper }, {}, 3);
  await button(page, 'Remove Rose Gold Glitter').click();
  await button(page, 'Undo').click();
  await expectQty(page, 3);
  await expectOnServer(shopper, [3]);
});
