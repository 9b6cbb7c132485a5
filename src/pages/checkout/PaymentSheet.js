/** @import { Payment, SheetResult } from '../../platform/payments' */
import { StripeSheet } from './StripeSheet';
import { TestCardSheet } from './TestCardSheet';

/** @typedef {{ payment: Payment, onDone: (result: SheetResult) => void }} SheetProps */

/**
 * Open for as long as it is drawn.
 * @param {{
 *   placed: import('../../../server/rules/shapes/order.js').Checkout, store: import('../../../server/rules/shapes/store.js').Store,
 *   onDone: SheetProps['onDone'],
 * }} props
 */
export function PaymentSheet({
  placed: { order, clientSecret, customer, expiresAt },
  store,
  onDone,
}) {
  /** @type {Payment} */
  const payment = {
    publishableKey: store.stripePublishableKey ?? '',
    clientSecret: clientSecret ?? '',
    customer,
    expiresAt: String(expiresAt),
    storeName: store.name,
    isLive: store.payments === 'live',
    address: order.addressSnapshot,
    totalCents: order.totalCents,
  };
  const CardSheet = store.payments === 'sandbox' ? TestCardSheet : StripeSheet;
  return <CardSheet payment={payment} onDone={onDone} />;
}
