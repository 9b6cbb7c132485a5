/** @import { Stripe } from 'stripe' */
/** @import { Shop } from '../shop.js' */
import { Refusal } from '../refusals.js';
import { endpointOf } from '../sandbox/stripe/events.js';
import { standInHttpClient } from '../sandbox/stripe/httpClient.js';
import { isSandbox } from '../settings.js';
import { perShop } from '../shop.js';

/** Two attempts and the pause between them end well inside the app's 10 seconds. */
const PATIENCE = { timeout: 3000, maxNetworkRetries: 1 };

/**
 * What the client talks through: the stand-in without keys, and otherwise its own HTTPS.
 * @type {(shop: Shop) => { httpClient?: Stripe.HttpClient }}
 */
export const transportOf = perShop((shop) =>
  isSandbox(shop.settings) ? { httpClient: standInHttpClient(shop) } : {},
);

export const stripeOf = perShop(async (shop) => {
  const { Stripe } = await import('stripe');
  const key = shop.settings.STRIPE_SECRET_KEY ?? 'sk_test_sandbox';
  return new Stripe(key, { ...PATIENCE, ...transportOf(shop), telemetry: false });
});

/** A call that did not succeed. Left uncaught, it tells the person who asked. */
export class StripeFailure extends Refusal {
  /** @param {InstanceType<Stripe['errors']['StripeError']>} error */
  constructor({ type, code, statusCode, message }) {
    const isRefused = type === 'StripeInvalidRequestError' && statusCode !== 409;
    super(
      isRefused ? 422 : 503,
      isRefused ? 'payment_refused' : 'payments_unavailable',
      isRefused
        ? `The payment processor refused: ${message}`
        : "We couldn't reach the payment processor. Please try again.",
    );
    /** Stripe said no, and did nothing. After any other failure the call may have taken effect. */
    this.isRefused = isRefused;
    this.isKeyRejected = statusCode === 401 || statusCode === 403;
    this.stripeCode = code;
  }
}

/**
 * @template Result
 * @param {Shop} shop Not in a transaction.
 * @param {(stripe: Stripe) => Promise<Result>} call
 * @returns {Promise<Result>}
 */
export async function askStripe(shop, call) {
  const stripe = await stripeOf(shop);
  try {
    return await call(stripe);
  } catch (error) {
    if (!(error instanceof stripe.errors.StripeError)) throw error;
    const { type, code, statusCode, requestId } = error;
    shop.log.warn({ stripe: { type, code, statusCode, requestId } }, 'A call to Stripe failed');
    throw new StripeFailure(error);
  }
}

/**
 * The event in a webhook's body, if Stripe signed it within the last five minutes.
 * @param {Shop} shop
 * @param {Buffer} bytes
 * @param {string | string[]} signature
 */
export async function verifiedEvent(shop, bytes, signature) {
  const { webhooks } = await stripeOf(shop);
  const { secret } = endpointOf(shop);
  const now = shop.now().getTime();
  try {
    return webhooks.constructEvent(bytes, signature, secret, undefined, undefined, now);
  } catch {
    throw new Refusal(400, 'bad_signature', 'That is not an event that Stripe has just signed.');
  }
}
