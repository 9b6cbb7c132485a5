/** @import { PostalAddress } from '../../server/rules/shapes/order.js' */
import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
  resetPaymentSheetCustomer,
} from '@stripe/stripe-react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { LINK_SCHEME } from './server';

/**
 * @typedef {object} Payment
 * @property {string} publishableKey
 * @property {string} clientSecret
 * @property {{ id: string, sessionSecret: string } | null} customer For saved cards.
 * @property {string} storeName
 * @property {boolean} isLive
 * @property {PostalAddress} address
 * @property {string} expiresAt When the order stops holding its stock.
 * @property {number} totalCents
 */

/**
 * What a sheet claims. It has said "closed" after a charge, so the server has the last word.
 * @typedef {{ isCharged: boolean, error?: string }} SheetResult
 */

/** Which of Stripe's components the server opens a customer session for. @type {'mobile' | 'web'} */
export const SAVED_CARDS = 'mobile';

const MIN_TIMEOUT_MS = 60_000;

/** @type {(payment: Payment, hasApplePay: boolean) => import('@stripe/stripe-react-native').PaymentSheet.SetupParams} */
function sheetSettings({ clientSecret, customer, storeName, isLive, address }, hasApplePay) {
  const { name, line1, line2, city, state, zip: postalCode } = address;
  const common = {
    merchantDisplayName: storeName,
    paymentIntentClientSecret: clientSecret,
    returnURL: `${LINK_SCHEME}://stripe-redirect`,
    applePay: hasApplePay ? { merchantCountryCode: 'US' } : undefined,
    googlePay: { merchantCountryCode: 'US', currencyCode: 'USD', testEnv: !isLive },
    defaultBillingDetails: {
      name,
      address: { line1, line2: line2 ?? undefined, city, state, postalCode, country: 'US' },
    },
  };
  return customer
    ? { ...common, customerId: customer.id, customerSessionClientSecret: customer.sessionSecret }
    : common;
}

/**
 * Shows Stripe's sheet, which shows a decline itself and stays open.
 * @param {Payment} payment
 * @returns {Promise<SheetResult>}
 */
export async function presentPayment(payment) {
  /** @type {string | undefined} */
  const merchantIdentifier = Constants.expoConfig?.extra?.appleMerchantId || undefined;
  const { publishableKey, expiresAt } = payment;
  await initStripe({ publishableKey, merchantIdentifier, urlScheme: LINK_SCHEME });
  const setUp = await initPaymentSheet(sheetSettings(payment, Boolean(merchantIdentifier)));
  if (setUp.error) return { isCharged: false, error: setUp.error.message };

  // A bank's web page sends the shopper back to the app by a link, which the sheet waits for.
  const links = Linking.addEventListener('url', ({ url }) => handleURLCallback(url));
  try {
    // The floor keeps the sheet usable on a phone whose clock is ahead.
    const timeout = Math.max(Date.parse(expiresAt) - Date.now(), MIN_TIMEOUT_MS);
    const { error } = await presentPaymentSheet({ timeout });
    if (!error) return { isCharged: true };
    const hasFailed = ![PaymentSheetError.Canceled, PaymentSheetError.Timeout].includes(error.code);
    return {
      isCharged: false,
      error: hasFailed ? (error.localizedMessage ?? error.message) : undefined,
    };
  } finally {
    links.remove();
  }
}

/** So that the next person on this phone is not offered the last one's cards. */
export function forgetPaymentCustomer() {
  resetPaymentSheetCustomer().catch(() => {
    // Saved cards also need a customer session, which only their owner can get.
  });
}
