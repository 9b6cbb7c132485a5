/** What shoppers, staff, the clock and a faulty Stripe can do to a store, for fast-check to mix. */
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { nextStatus } from '../rules/orderFlow.js';
import { ODD_CARDS, openSellingShop, pay, refund } from './selling.js';
import { ADDRESS, CARDS, checkoutBody } from './shopping.js';

export const CODE_USES = 3;
const VARIANTS = [
  { label: 'Scarce', priceCents: 333, stock: 4 },
  { label: 'Dear', priceCents: 7510, stock: 30 },
  { label: 'Plenty', priceCents: 1299, stock: 90 },
];
const TAXED_ADDRESS = { ...ADDRESS, state: 'MN', zip: '55401' };
const CODES = [
  { code: 'FEW', kind: 'percent', value: 15, maxUses: CODE_USES },
  { code: 'FREE', kind: 'fixed', value: 7500, maxUsesPerShopper: 1 },
];

export async function openWorld(t) {
  const selling = await openSellingShop(t, { variants: VARIANTS });
  for (const code of CODES) {
    await selling.staff.post('/staff/promotions', {
      ...code,
      startsAt: '2020-01-01',
      endsAt: '2099-01-01',
    });
  }
  return {
    ...selling,
    shoppers: [selling.shopper, await selling.store.signUp(), await selling.store.signUp()],
    /** Each checkout that was answered, oldest first. */
    checkouts: [],
    /** Units that the store has ever had, by variant id. */
    received: new Map(selling.variants.map(({ id }, n) => [id, VARIANTS[n].stock])),
    charged: new Set(),
    /** Orders of which only an event could have told the store. */
    changedAtStripe: new Set(),
    hasLostEvents: false,
  };
}

const index = fc.nat(2);
/** Counts back from the newest checkout, where most is still to happen. */
const age = fc.oneof(fc.constant(0), fc.nat(3));
const card = fc.oneof(
  { arbitrary: fc.constant(CARDS.good), weight: 2 },
  fc.constantFrom(CARDS.declined, ...Object.values(ODD_CARDS)),
);

/** An action on one of the checkouts that `pick` gives, which does nothing when there is none. */
const onOneOf = (pick) => (weight, fields, run) => ({
  weight,
  fields: { age, ...fields },
  run(world, args) {
    const checkouts = pick(world);
    const checkout = checkouts.at(-1 - (args.age % checkouts.length));
    return checkout && run(world, checkout, args);
  },
});
const onCheckout = onOneOf(({ checkouts }) => checkouts);
const onPurchase = onOneOf(({ checkouts, charged }) =>
  checkouts.filter(({ order }) => charged.has(order.id) || order.totalCents === 0),
);

async function sendCheckout(world, shopper, body) {
  const reply = await shopper.call('POST', '/checkout', body);
  if (reply.status === 200) world.checkouts.push({ ...reply.body, shopper, body });
  return reply;
}

const CART = {
  who: index,
  what: index,
  qty: fc.integer({ min: 1, max: 3 }),
  promoCode: fc.constantFrom(undefined, undefined, 'FEW', 'FREE'),
  isTaxed: fc.boolean(),
};

async function checkOut(world, { who, what, qty, promoCode, isTaxed }) {
  const shopper = world.shoppers[who];
  const edits = [{ op: 'set', variantId: world.variants[what].id, qty }];
  await shopper.put('/cart', { uuid: randomUUID(), edits });
  const address = isTaxed ? TAXED_ADDRESS : ADDRESS;
  return sendCheckout(world, shopper, await checkoutBody(shopper, { address, promoCode }));
}

const PAYMENT = { card, webhook: fc.constantFrom(true, true, false) };

async function payFor(world, checkout, { card, webhook }) {
  if (!checkout.clientSecret) return null;
  const reply = await pay(world.store.guest, checkout, { card, webhook });
  if (reply.status === 200) world.charged.add(checkout.order.id);
  if (reply.status === 200 && card !== CARDS.good) world.changedAtStripe.add(checkout.order.id);
  return reply;
}

const ACTIONS = {
  checkOut: { weight: 4, fields: CART, run: checkOut },
  pay: onCheckout(5, PAYMENT, payFor),
  buy: {
    weight: 5,
    fields: { ...CART, ...PAYMENT },
    async run(world, args) {
      const reply = await checkOut(world, args);
      return reply.status === 200 ? payFor(world, reply.body, args) : reply;
    },
  },
  retryCheckout: onCheckout(2, {}, (world, { shopper, body }) =>
    sendCheckout(world, shopper, body),
  ),
  checkPayment: onCheckout(3, {}, (_, { shopper, order }) =>
    shopper.call('POST', `/orders/${order.id}/payment-check`, {}),
  ),
  shopperCancels: onCheckout(1, {}, (_, { shopper, order }) =>
    shopper.call('POST', `/orders/${order.id}/cancel`, {}),
  ),
  staffCancel: onCheckout(2, {}, ({ staff }, { order }) =>
    staff.call('POST', `/staff/orders/${order.id}/cancel`, {}),
  ),
  advance: onPurchase(6, {}, async ({ staff }, { shopper, order }) => {
    const status = nextStatus((await shopper.get(`/orders/${order.id}`)).status) ?? 'fulfilling';
    return staff.call('POST', `/staff/orders/${order.id}/status`, { status, tracking: 'Parcel 1' });
  }),
  refundAmount: onPurchase(
    2,
    { uuid: fc.constantFrom('a', 'b'), amountCents: fc.integer({ min: 1, max: 2000 }) },
    ({ staff }, { order }, { uuid, amountCents }) => refund(staff, order, { uuid, amountCents }),
  ),
  refundAndRetry: onPurchase(1, {}, async ({ staff, setFaults }, { order }) => {
    const request = { uuid: randomUUID(), amountCents: 75 };
    setFaults({ api: 'losing_replies' });
    await refund(staff, order, request);
    setFaults({ api: 'up' });
    return refund(staff, order, request);
  }),
  refundUnit: onPurchase(
    3,
    { uuid: fc.constantFrom('c', 'd', 'e'), restock: fc.boolean() },
    ({ staff }, { order }, { uuid, restock }) =>
      refund(staff, order, {
        uuid,
        restock,
        lines: [{ variantId: order.lines[0].variantId, qty: 1 }],
      }),
  ),
  refundAtStripe: onPurchase(
    2,
    { amount: fc.constantFrom(undefined, 150) },
    async (world, { order }, { amount }) => {
      if (!order.paymentRef) return;
      world.changedAtStripe.add(order.id);
      const request = world.stripe().refunds.create({ payment_intent: order.paymentRef, amount });
      // Stripe may refuse, or be down. Either is part of the run.
      await Promise.allSettled([request]);
    },
  ),

  changeStock: {
    weight: 1,
    fields: { what: index, change: fc.constantFrom(-2, 3) },
    async run({ staff, variants, received }, { what, change }) {
      const { id } = variants[what];
      const reply = await staff.call('POST', `/staff/variants/${id}/stock`, { change });
      if (reply.status === 200) received.set(id, received.get(id) + change);
      return reply;
    },
  },
  wait: {
    weight: 4,
    fields: { seconds: fc.constantFrom(0, 11, 61, 1801) },
    run: (world, { seconds }) => world.wait(seconds),
  },
  setFaults: {
    weight: 4,
    fields: {
      api: fc.constantFrom('up', 'up', 'up', 'down', 'failing', 'losing_replies'),
      events: fc.constantFrom('prompt', 'lost', 'repeated', 'late'),
      delayMs: fc.constantFrom(0, 0, 5),
    },
    run(world, { api, events, delayMs }) {
      world.hasLostEvents ||= events === 'lost';
      world.setFaults({ api, events, delayMs });
    },
  },
};

const action = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight, fields }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...fields }),
  })),
);

/** A run is a list of moments. The actions of one moment race each other. */
export const moments = fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), {
  minLength: 15,
  maxLength: 50,
  size: 'max',
});

/** Gives the API's reply, if the action made a request. */
export const perform = async (world, args) => ACTIONS[args.name].run(world, args);
