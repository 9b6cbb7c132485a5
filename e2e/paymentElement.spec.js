/**
 * The website's real-card path. Stripe.js cannot be loaded here, so a stand-in with the same calls
 * pays through the sandbox. It shows that the page handles each answer, not that Stripe takes the calls.
 */
import { addProduct, addToCart, ADDRESS, CARDS } from '../server/testing/shopping.js';
import { button } from './support/cart.js';
import { expect, openAs, seen, test } from './support/test.js';

function installStripeStandIn() {
  const input = Object.assign(document.createElement('input'), { ariaLabel: 'Stripe card' });
  const listeners = {};
  const element = {
    on: (event, listener) => Object.assign(listeners, { [event]: listener }) && element,
    mount(container) {
      container.append(input);
      listeners.ready();
    },
    destroy: () => input.remove(),
  };
  window.Stripe = () => ({
    elements: ({ clientSecret }) => ({ clientSecret, create: () => element }),
    async confirmPayment({ elements: { clientSecret } }) {
      const reply = await fetch('/api/sandbox/pay', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ clientSecret, card: input.value }),
      });
      const { error } = await reply.json();
      return error ? { error: { type: 'card_error', message: error.message } } : {};
    },
  });
}

async function openPayment(page, { store, staff, shopper }) {
  const details = await store.guest.get('/store');
  const json = { ...details, payments: 'test', stripePublishableKey: 'pk_test_standin' };
  await page.route('**/api/store', (route) => route.fulfill({ json }));
  await shopper.post('/addresses', ADDRESS);
  await addToCart(shopper, (await addProduct(staff)).variants[0].id);
  await openAs(page, shopper, '/cart/checkout');
  await button(page, /^Continue to payment/).click();
}

test('the Payment Element shows a decline, and then takes another card', async ({
  page,
  store,
  staff,
  shopper,
}) => {
  await page.addInitScript(installStripeStandIn);
  await openPayment(page, { store, staff, shopper });
  const card = page.getByRole('textbox', { name: 'Stripe card' });
  await card.fill(CARDS.declined);
  await button(page, 'Pay $16.95').click();
  await expect(seen(page, 'Your card was declined.')).toBeVisible();
  await card.fill(CARDS.good);
  await button(page, 'Pay $16.95').click();
  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
});

test("when Stripe's script cannot load, Checkout says so and nothing is paid", async ({
  page,
  store,
  staff,
  shopper,
}) => {
  await openPayment(page, { store, staff, shopper });
  await expect(seen(page, "We couldn't load the payment form.")).toBeVisible();
  expect((await shopper.get('/orders')).items).toMatchObject([{ status: 'pending_payment' }]);
});
