import { screen } from '@testing-library/react-native';
import { ADDRESS, addToCart, CARDS } from '../server/testing/shopping.js';
import { network } from './doubles/network';
import { CLOSED, library as stripe, sheet } from './doubles/stripe';
import { openLink } from './doubles/system';
import { control, eventually, openTab, see, tap } from './support/hands';
import { launch, settle } from './support/phone';
import { shopper, statusesOf, stock, store } from './support/store';

const TO_PAYMENT = /^Continue to payment/;
const TEST_KEYS = { payments: 'test', stripePublishableKey: 'pk_test_phone' };

/** Without the webhook, only the app's own question tells the server of the charge. */
const charge = (clientSecret, card) =>
  store.guest.call('POST', '/sandbox/pay', { clientSecret, card, webhook: false });

/** The server keeps its stand-in for Stripe, while the app is told to use Stripe's own sheet. */
async function payWith(shopperActs) {
  network.onReply = (call, bytes) =>
    call === 'GET /api/store' ? JSON.stringify({ ...JSON.parse(bytes), ...TEST_KEYS }) : bytes;
  Object.assign(sheet, { provider: null, settings: null, shopperActs: jest.fn(shopperActs) });
  await shopper.post('/addresses', ADDRESS);
  await addToCart(shopper, (await stock({ stock: 1 })).variantId);
  await launch({ path: '/cart/checkout', account: shopper });
  await tap(TO_PAYMENT);
  await eventually(() => sheet.shopperActs.mock.calls.length, 1);
}

const succeeds = async (clientSecret) => {
  await charge(clientSecret, CARDS.good);
  return {};
};

test("a payment in Stripe's sheet is confirmed, and signing out forgets the saved cards", async () => {
  await payWith(succeeds);
  await see('Thank you!');
  expect(await statusesOf(shopper)).toEqual(['paid']);
  expect(sheet.provider).toMatchObject({ publishableKey: 'pk_test_phone' });
  expect(sheet.settings).toMatchObject({
    customerId: expect.stringMatching(/^cus_/),
    customerSessionClientSecret: expect.any(String),
    googlePay: { testEnv: true },
    defaultBillingDetails: { address: { postalCode: ADDRESS.zip } },
  });

  await openTab('Account');
  await tap(/Sign out/);
  await eventually(() => stripe.resetPaymentSheetCustomer.mock.calls.length, 1);
});

test('a decline and then Canceled shows the decline, and paying again uses the same order', async () => {
  await payWith(async (clientSecret) => {
    await charge(clientSecret, CARDS.declined);
    return CLOSED;
  });
  await see('Your card was declined.');
  expect(await statusesOf(shopper)).toEqual(['pending_payment']);

  sheet.shopperActs.mockImplementation(succeeds);
  await tap(TO_PAYMENT);
  await see('Thank you!');
  expect(await statusesOf(shopper)).toEqual(['paid']);
  const [[first], [second]] = sheet.shopperActs.mock.calls;
  expect(second).toBe(first);
});

test('a sheet closed untouched shows no error', async () => {
  await payWith(async () => CLOSED);
  await eventually(() => network.calls.some((call) => call.endsWith('/payment-check')), true);
  await settle();
  await control(TO_PAYMENT, 'button', { disabled: false });
  expect(screen.root.findAllByProps({ role: 'alert' })).toHaveLength(0);
});

test('Canceled after a charge leads to the confirmation', async () => {
  await payWith(async (clientSecret) => {
    await charge(clientSecret, CARDS.good);
    return CLOSED;
  });
  await see('Thank you!');
  expect(await statusesOf(shopper)).toEqual(['paid']);
});

test("when Stripe cannot be reached, Checkout shows the sheet's error and nothing is paid", async () => {
  const message = 'The Internet connection appears to be offline.';
  await payWith(async () => ({ error: { code: 'Failed', message, localizedMessage: message } }));
  await see(message);
  expect(await statusesOf(shopper)).toEqual(['pending_payment']);
});

test("the link back from a bank's page goes to Stripe, and opens no page", async () => {
  let finish;
  await payWith(() => new Promise((resolve) => (finish = resolve)));
  const url = `${sheet.settings.returnURL}?redirect_status=succeeded`;
  await openLink(url);
  expect(stripe.handleURLCallback).toHaveBeenCalledWith(url);
  finish(await succeeds(sheet.settings.paymentIntentClientSecret));
  await see('Thank you!');
});

test('an app that the system ended during the payment finds the paid order', async () => {
  await payWith(() => new Promise(() => {}));
  await charge(sheet.settings.paymentIntentClientSecret, CARDS.good);
  await launch();
  await see(/Your payment went through/);
  await tap('View order');
  await see('Cancel order');
  expect(await statusesOf(shopper)).toEqual(['paid']);
});
