/** A store with something to sell, and the levers that tests of money and stock pull. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { stripeOf, transportOf } from '../adapters/stripe.js';
import { findProblems } from '../features/integrity/findProblems.js';
import { faultsOf } from '../sandbox/stripe/faults.js';
import { standInHttpClient } from '../sandbox/stripe/httpClient.js';
import { addProduct, addToCart, CARDS, checkOut } from './shopping.js';
import { openTestShop } from './testShop.js';

export const ODD_CARDS = {
  disputed: '4000000000000259',
  slowRefunds: '4000000000007726',
  failingRefunds: '4000000000005126',
};

/** Stripe keys as settings. They open no account. */
export const stripeKeys = (mode) => ({
  STRIPE_SECRET_KEY: `sk_${mode}_example`,
  STRIPE_PUBLISHABLE_KEY: `pk_${mode}_example`,
  STRIPE_WEBHOOK_SECRET: 'whsec_example',
});

/** The shop's real Stripe client: wired to the stand-in whatever its keys, and quick to retry. */
export async function standInStripe(shop) {
  transportOf(shop).httpClient = standInHttpClient(shop);
  const stripe = await stripeOf(shop);
  stripe.getInitialNetworkRetryDelay = () => 0.02;
  return stripe;
}

export const pay = (shopper, { clientSecret }, options) =>
  shopper.call('POST', '/sandbox/pay', { clientSecret, card: CARDS.good, ...options });

export const refund = (staff, order, request) =>
  staff.call('POST', `/staff/orders/${order.id}/refunds`, { uuid: randomUUID(), ...request });

export function assertRefused(reply, status, code) {
  assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
}

export async function openSellingShop(t, { settings, ...product } = {}) {
  const store = await openTestShop(t, settings);
  let stripe = await standInStripe(store.shop);
  const staff = await store.signUpStaff();
  const shopper = await store.signUp();
  const { id: productId, variants } = await addProduct(staff, product);
  const variantId = variants[0].id;
  const rows = (table) => store.shop.db.selectFrom(table).selectAll();

  return {
    store,
    staff,
    shopper,
    productId,
    variants,
    variantId,
    rows,
    stripe: () => stripe,
    setFaults: (faults) => Object.assign(faultsOf(store.shop), faults),
    ledger: () => staff.get('/sandbox/ledger'),
    reread: (order) => shopper.get(`/orders/${order.id}`),
    alerts: async () => (await rows('alerts').orderBy('id').execute()).map(({ text }) => text),

    async restart(changes) {
      await store.restart(changes);
      stripe = await standInStripe(store.shop);
    },

    async startCheckout({ qty = 1, ...options } = {}) {
      await addToCart(shopper, variantId, qty);
      return checkOut(shopper, options);
    },

    async stock(id = variantId) {
      const { stock, held } = await rows('variants').where('id', '=', id).executeTakeFirst();
      return { stock, held };
    },

    async notices(kind) {
      const { items } = await shopper.get('/notices');
      return items.filter((notice) => notice.kind === kind).map(({ text }) => text);
    },

    async wait(seconds) {
      store.advance(seconds);
      await store.settle();
    },

    async assertSound() {
      assert.deepEqual(await findProblems(store.shop, { settleMs: 0 }), []);
    },
  };
}
