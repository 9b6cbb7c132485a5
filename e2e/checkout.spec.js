import { addProduct, addToCart, ADDRESS, buy, CARDS, ship } from '../server/testing/shopping.js';
import { amount, button, cartTab, expectQty } from './support/cart.js';
import { expect, openAs, seen, test } from './support/test.js';

const toPayment = (page) => button(page, /^Continue to payment/);
const pay = (page) => button(page, /^Pay \$/);
const thanks = (page) => page.getByRole('heading', { name: 'Thank you!' });
const field = (page, name) => page.getByRole('textbox', { name });
const statuses = async (shopper) =>
  (await shopper.get('/orders')).items.map(({ status }) => status);

async function openCheckout(page, { staff, shopper }, fields) {
  const [{ id }] = (await addProduct(staff, fields)).variants;
  await shopper.post('/addresses', ADDRESS);
  await addToCart(shopper, id);
  await openAs(page, shopper, '/cart/checkout');
  await expect(toPayment(page)).toBeEnabled();
  return id;
}

/** The card is charged, but neither the webhook nor the reply arrives. */
const loseNewsOfCharge = (page, thenDo) =>
  page.route('**/api/sandbox/pay', async (route) => {
    await route.fetch({ postData: { ...route.request().postDataJSON(), webhook: false } });
    await thenDo(route);
  });

test('a returning shopper goes from Product to a paid order in five taps', async ({
  page,
  staff,
  shopper,
}) => {
  const product = await addProduct(staff);
  await shopper.post('/addresses', ADDRESS);
  await openAs(page, shopper, `/products/${product.id}`);
  await button(page, 'Add to cart').click();
  await cartTab(page).click();
  await button(page, 'Checkout').click();
  await toPayment(page).click();
  await pay(page).click();

  await expect(thanks(page)).toBeVisible();
  expect(await statuses(shopper)).toEqual(['paid']);
  await expect(cartTab(page)).toHaveAccessibleName('Cart');
  await button(page, 'Keep shopping').click();
  await expect(page).toHaveURL('/');
  await cartTab(page).click();
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
});

test('Acceptance 7: Declined payment', async ({ page, staff, shopper }) => {
  await openCheckout(page, { staff, shopper }, { stock: 1 });
  await toPayment(page).click();
  await field(page, 'Card number').fill(CARDS.declined);
  await pay(page).click();
  await expect(seen(page, 'Your card was declined.')).toBeVisible();
  await button(page, 'Close').click();

  await expect(toPayment(page)).toBeEnabled();
  await expect(seen(page, 'Your card was declined.')).toBeVisible();
  await expect(page).toHaveURL('/cart/checkout');
  expect(await statuses(shopper)).toEqual(['pending_payment']);

  await toPayment(page).click();
  await pay(page).click();
  await expect(thanks(page)).toBeVisible();
  expect(await statuses(shopper)).toEqual(['paid']);
});

test('Acceptance 8: Successful payment', async ({ page, newDevice, staff, shopper }) => {
  await openCheckout(page, { staff, shopper });
  await toPayment(page).click();
  await pay(page).click();
  await expect(thanks(page)).toBeVisible();
  await page.getByRole('tab', { name: /^Account/ }).click();
  await page.getByRole('link', { name: 'Orders' }).click();
  const [order] = (await shopper.get('/orders')).items;
  await expect(page.getByRole('link', { name: order.number })).toContainText('Paid');

  const desk = await newDevice();
  await openAs(desk, staff, `/staff/orders/${order.id}`);
  await button(desk, 'Start packing').click();
  await button(desk, 'Mark shipped').click();
  await expect(desk.getByRole('alert')).toHaveText('Enter a tracking number to mark it shipped.');
  expect(await statuses(shopper)).toEqual(['fulfilling']);
});

test('closing the sheet untouched shows no error', async ({ page, staff, shopper }) => {
  await openCheckout(page, { staff, shopper });
  await toPayment(page).click();
  await button(page, 'Close').click();
  await expect(toPayment(page)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a first order checks the address, adds its tax, and saves it', async ({
  page,
  staff,
  shopper,
}) => {
  await addToCart(shopper, (await addProduct(staff, { priceCents: 5000 })).variants[0].id);
  await openAs(page, shopper, '/cart/checkout');
  await field(page, 'Street address').fill('1 Market St');
  await field(page, 'City').fill('San Francisco');
  await field(page, 'State').fill('California');
  await field(page, 'ZIP code').fill('941');
  await expect(amount(page, 'Tax')).toContainText('$3.63');
  await toPayment(page).click();
  await expect(seen(page, 'A ZIP code has 5 or 9 digits.')).toBeVisible();

  await field(page, 'ZIP code').fill('94105');
  await toPayment(page).click();
  await button(page, 'Pay $60.58').click();
  await expect(thanks(page)).toBeVisible();
  expect((await shopper.get('/addresses')).items).toMatchObject([{ state: 'CA', zip: '94105' }]);
});

test('a total that changed is shown before anything is charged', async ({
  page,
  staff,
  shopper,
}) => {
  const variantId = await openCheckout(page, { staff, shopper });
  await staff.patch(`/staff/variants/${variantId}`, { priceCents: 1500 });
  await toPayment(page).click();
  await expect(seen(page, 'Your total is now $21.95.')).toBeVisible();
  expect(await statuses(shopper)).toEqual([]);
  await toPayment(page).click();
  await expect(button(page, 'Pay $21.95')).toBeVisible();
});

test('a line that sold out meanwhile is named, and leads back to the cart', async ({
  page,
  store,
  staff,
  shopper,
}) => {
  const variantId = await openCheckout(page, { staff, shopper }, { stock: 1 });
  await buy(await store.signUp(), variantId);
  await toPayment(page).click();
  await expect(seen(page, "We can't supply Rose Gold Glitter")).toBeVisible();
  await button(page, 'Review cart').click();
  await expect(seen(page, 'Sold out.')).toBeVisible();
});

test('a code is taken at checkout, and an order that it pays for needs no card', async ({
  page,
  staff,
  shopper,
}) => {
  await staff.post('/staff/promotions', {
    code: 'GIFT',
    kind: 'fixed',
    value: 7970,
    startsAt: '2020-01-01',
    endsAt: '2099-01-01',
  });
  await openCheckout(page, { staff, shopper }, { priceCents: 8000 });
  await field(page, 'Promo code').fill('gift');
  await button(page, 'Apply').click();
  await expect(amount(page, 'Discount')).toContainText('$80.00');
  await button(page, 'Place order').click();
  await expect(thanks(page)).toBeVisible();
});

test('a charge that the sheet did not report is confirmed by the server', async ({
  page,
  staff,
  shopper,
}) => {
  await openCheckout(page, { staff, shopper });
  await loseNewsOfCharge(page, (route) => route.abort());
  await page.route('**/payment-check', (route) => route.abort());
  await toPayment(page).click();
  await pay(page).click();
  await expect(page.getByRole('heading', { name: 'Confirming payment' })).toBeVisible();
  expect(await statuses(shopper)).toEqual(['pending_payment']);
  await page.unroute('**/payment-check');
  await expect(thanks(page)).toBeVisible();
});

for (const [path, news] of [
  ['/cart/checkout', 'Thank you!'],
  ['/cart', 'Your payment went through'],
  ['/', 'Your payment went through'],
]) {
  test(`killed mid-payment, the app finds the paid order from ${path}`, async ({
    page,
    context,
    staff,
    shopper,
  }) => {
    await openCheckout(page, { staff, shopper });
    await loseNewsOfCharge(page, () => page.close());
    await toPayment(page).click();
    await Promise.all([page.waitForEvent('close'), pay(page).dispatchEvent('click')]);
    expect(await statuses(shopper)).toEqual(['pending_payment']);

    const reopened = await context.newPage();
    await reopened.goto(path);
    await expect(seen(reopened, news)).toBeVisible();
    await expect(cartTab(reopened)).toHaveAccessibleName('Cart');
    expect(await statuses(shopper)).toEqual(['paid']);
  });
}

test('a shopper cancels a paid order, and buys it again', async ({ page, staff, shopper }) => {
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id, { qty: 2 });
  await openAs(page, shopper, `/account/orders/${order.id}`);
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(amount(page, 'Refunded')).toContainText('$26.95');
  await expect(button(page, 'Cancel order')).toBeHidden();
  await button(page, 'Buy again').click();
  await button(page, 'View cart').click();
  await expectQty(page, 2);
});

test('a shipped order shows its tracking, and "It arrived" opens reviewing', async ({
  page,
  staff,
  shopper,
}) => {
  const order = await ship(staff, await buy(shopper, (await addProduct(staff)).variants[0].id));
  await openAs(page, shopper, `/account/orders/${order.id}`);
  await expect(seen(page, order.tracking)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Track package' })).toBeVisible();
  await expect(button(page, 'Write review')).toBeHidden();
  await button(page, 'It arrived').click();
  await button(page, 'Write review').click();
  await expect(page).toHaveURL(/\/review$/);
});

test('addresses are added, made the default and removed', async ({ page, shopper }) => {
  await shopper.post('/addresses', ADDRESS);
  await openAs(page, shopper, '/account/addresses');
  await button(page, 'Add an address').click();
  await field(page, 'Street address').fill('9 Elm St');
  await field(page, 'City').fill('Portland');
  await field(page, 'State').fill('me');
  await field(page, 'ZIP code').fill('04101');
  await button(page, 'Save address').click();
  await button(page, 'Make default').click();
  await expect(page.getByRole('listitem').first()).toContainText('Portland, ME 04101');
  await button(page, 'Remove 1 Main St').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

test('an order finished from Orders is thanked for, and leaves the Cart tab to the cart', async ({
  page,
  staff,
  shopper,
}) => {
  await openCheckout(page, { staff, shopper });
  await toPayment(page).click();
  await button(page, 'Close').click();
  await page.getByRole('tab', { name: /^Account/ }).click();
  await page.getByRole('link', { name: 'Orders' }).click();
  await page.getByRole('link', { name: 'Awaiting payment' }).click();
  await button(page, 'Finish checkout').click();
  await toPayment(page).click();
  await pay(page).click();
  await expect(thanks(page)).toBeVisible();
  // The unpaid order's page would have left its own title behind.
  await expect(page).toHaveTitle(/^Order confirmation/);

  await button(page, 'View order').click();
  await expect(seen(page, 'We have your order')).toBeVisible();
  await cartTab(page).click();
  await expect(seen(page, 'Your cart is empty')).toBeVisible();
});
