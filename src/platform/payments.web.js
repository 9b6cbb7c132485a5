/** @import { Payment, SheetResult } from './payments' */

/** @type {typeof import('./payments').SAVED_CARDS} */
export const SAVED_CARDS = 'web';

/**
 * Draws Stripe's Payment Element in `container`. Stripe's script is fetched only now.
 * @param {unknown} container A View, which on the web is its element.
 * @param {Payment} payment
 * @param {{ isDark: boolean, accent: string }} look
 */
export async function mountPaymentElement(container, payment, { isDark, accent }) {
  const { loadStripe } = await import('@stripe/stripe-js/pure');
  const stripe = /** @type {import('@stripe/stripe-js').Stripe} */ (
    await loadStripe(payment.publishableKey)
  );
  const elements = stripe.elements({
    clientSecret: payment.clientSecret,
    customerSessionClientSecret: payment.customer?.sessionSecret,
    appearance: { theme: isDark ? 'night' : 'stripe', variables: { colorPrimary: accent } },
  });
  const { name, zip } = payment.address;
  const element = elements.create('payment', {
    business: { name: payment.storeName },
    defaultValues: {
      billingDetails: { name, address: { country: 'US', postal_code: zip.slice(0, 5) } },
    },
  });
  await new Promise((resolve, reject) => {
    element.on('ready', resolve).on('loaderror', ({ error }) => reject(error));
    element.mount(/** @type {HTMLElement} */ (container));
  });

  return {
    destroy: () => element.destroy(),
    /** @returns {Promise<SheetResult & { canRetry: boolean }>} */
    async confirm() {
      const { error } = await stripe.confirmPayment({
        elements,
        redirect: 'if_required',
        confirmParams: { return_url: window.location.href },
      });
      const canRetry = error?.type === 'card_error' || error?.type === 'validation_error';
      return { isCharged: !error, error: error?.message, canRetry };
    },
  };
}

/** The Payment Element keeps nothing between payments. */
export function forgetPaymentCustomer() {}
