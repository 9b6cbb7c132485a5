/**
 * Stripe keeps the cards, under a customer that holds nothing of the shopper's but their id.
 * @import { Stripe } from 'stripe'
 * @import { Shop } from '../../shop.js'
 */
import { askStripe, StripeFailure } from '../../adapters/stripe.js';
import { enqueue } from '../../jobs/queue.js';
import { paymentMode } from '../../settings.js';

const FEATURES = /** @type {const} */ ({
  payment_method_save: 'enabled',
  payment_method_redisplay: 'enabled',
  payment_method_remove: 'enabled',
});

/** @type {Record<'mobile' | 'web', Stripe.CustomerSessionCreateParams.Components>} */
const COMPONENTS = {
  mobile: { mobile_payment_element: { enabled: true, features: FEATURES } },
  web: {
    payment_element: {
      enabled: true,
      features: { ...FEATURES, payment_method_save_usage: 'on_session' },
    },
  },
};

/** Saved cards are a convenience: they get one short try, and the sale goes on without them. */
const BRIEFLY = { timeout: 1500, maxNetworkRetries: 0 };

/** @param {unknown} error */
function goWithout(error) {
  if (!(error instanceof StripeFailure)) throw error;
  return null;
}

/**
 * @param {Shop} shop
 * @param {string} userId
 */
const customersOf = (shop, userId) =>
  shop.db.selectFrom('stripeCustomers').selectAll().where('userId', '=', userId);

/** @type {(shop: Shop, userId: string) => Promise<string | null>} */
export async function customerFor(shop, userId) {
  const mode = paymentMode(shop.settings);
  const saved = customersOf(shop, userId).where('paymentMode', '=', mode);
  const known = await saved.executeTakeFirst();
  if (known) return known.customerRef;
  const customer = await askStripe(shop, (stripe) =>
    stripe.customers.create({ metadata: { userId } }, BRIEFLY),
  ).catch(goWithout);
  if (!customer) return null;
  await shop.db
    .insertInto('stripeCustomers')
    .values({ userId, paymentMode: mode, customerRef: customer.id })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return (await saved.executeTakeFirstOrThrow()).customerRef;
}

/**
 * For a customer that was deleted at Stripe. The next checkout makes a new one.
 * @type {(shop: Shop, userId: string, customerRef: string) => Promise<unknown>}
 */
export const forgetCustomer = (shop, userId, customerRef) =>
  shop.db
    .deleteFrom('stripeCustomers')
    .where('userId', '=', userId)
    .where('customerRef', '=', customerRef)
    .execute();

/**
 * Lets the payment sheet show, save and remove this customer's cards.
 * @param {Shop} shop
 * @param {string} customer
 * @param {'mobile' | 'web'} sheet
 */
export const openCustomerSession = (shop, customer, sheet) =>
  askStripe(shop, (stripe) =>
    stripe.customerSessions.create({ customer, components: COMPONENTS[sheet] }, BRIEFLY),
  ).then(({ client_secret }) => ({ id: customer, sessionSecret: client_secret }), goWithout);

/** @type {import('../../jobs/queue.js').Job<{ customerRef: string }>} */
export const deleteCustomer = {
  kind: 'payments.deleteCustomer',
  run: (shop, { customerRef }) =>
    askStripe(shop, (stripe) => stripe.customers.del(customerRef)).catch((error) => {
      if (error.stripeCode !== 'resource_missing') throw error;
    }),
};

/** @type {(tx: Shop, userId: string) => Promise<void>} */
export async function deleteSavedCards(tx, userId) {
  for (const { customerRef } of await customersOf(tx, userId).execute()) {
    await enqueue(tx, deleteCustomer, { customerRef });
  }
}
