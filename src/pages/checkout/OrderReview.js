/** @import { Address } from '../../../server/rules/shapes/address.js' */
/** @import { Store } from '../../../server/rules/shapes/store.js' */
/** @import { useCheckoutForm } from './useCheckoutForm' */
/** @import { usePayment } from './usePayment' */
import { formatCents } from '../../../server/rules/money.js';
import { itemName } from '../../../server/rules/variantChoice.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Section } from '../../components/Layout';
import { OrderLines } from '../../components/OrderLines';
import { OrderTotals } from '../../components/OrderTotals';
import { RadioList } from '../../components/Select';
import { SummaryPage } from '../../components/SummaryPage';
import { useCart, useHasUnsentEdits } from '../../state/cart/useCart';
import { useIsOffline } from '../../state/connection';
import { CodeEntry } from '../cart/PromoCode';
import { useOpenPath } from '../navigation';
import { ShipTo } from './ShipTo';
import { SHIPPING_METHOD } from './useCheckoutForm';

/**
 * @param {{
 *   store: Store, addresses: Address[],
 *   checkout: ReturnType<typeof useCheckoutForm>, payment: ReturnType<typeof usePayment>,
 * }} props
 */
export function OrderReview({ store, addresses, checkout, payment }) {
  const { form, quote, hasState, addressFault, blockedLines } = checkout;
  const cart = useCart();
  const isOffline = useIsOffline();
  const hasUnsentEdits = useHasUnsentEdits();
  const openPath = useOpenPath();
  const { totals, promoError } = quote.data ?? { totals: cart.totals };
  const hasNoQuote = quote.isError && !quote.isFetching;
  const hasFieldErrors = !checkout.saved && Object.values(form.errors).some(Boolean);

  const action = (
    <>
      {blockedLines.length > 0 ? (
        <Callout
          tone="warn"
          text={`We can't supply ${blockedLines.map(itemName).join(', ')} as it is in your cart.`}
        >
          <Button label="Review cart" kind="secondary" small onPress={() => openPath('/cart')} />
        </Callout>
      ) : (
        <Callout
          tone="bad"
          text={form.error || payment.error || (hasFieldErrors && 'Check the address above.')}
        />
      )}
      <Callout text={isOffline && 'Checkout needs a connection. Your cart is saved.'} />
      {hasNoQuote && !isOffline ? (
        <Button
          label="Couldn't load, tap to retry"
          kind="secondary"
          onPress={() => quote.refetch()}
        />
      ) : (
        <Button
          label={
            totals.totalCents === 0
              ? 'Place order'
              : `Continue to payment · ${formatCents(totals.totalCents)}`
          }
          busy={
            form.isBusy ||
            (!isOffline && (quote.isFetching || hasUnsentEdits || Boolean(payment.placed)))
          }
          disabled={isOffline || Boolean(addressFault) || blockedLines.length > 0}
          onPress={form.submit}
        />
      )}
    </>
  );
  const priceNews = cart.lines.filter(({ flags }) => flags.includes('price_changed')).map(itemName);
  const summary = (
    <>
      <Callout
        tone="warn"
        text={priceNews.length > 0 && `New price since you added it: ${priceNews.join(', ')}.`}
      />
      <Callout tone="warn" text={promoError && `No discount applies. ${promoError}`} />
      {!cart.offer && <CodeEntry />}
      <OrderTotals
        totals={{ ...totals, promoCode: cart.offer?.code }}
        taxNote={hasState && quote.currentData ? undefined : 'Depends on the state'}
      />
    </>
  );
  const shipping = totals.shippingCents > 0 ? formatCents(totals.shippingCents) : 'Free';
  return (
    <SummaryPage summary={summary} action={action}>
      <ShipTo addresses={addresses} checkout={checkout} />
      <Section title="Shipping method">
        <RadioList
          label="Shipping method"
          options={[
            {
              value: SHIPPING_METHOD,
              label: `Standard · ${shipping}`,
              hint: store.deliveryEstimate,
            },
          ]}
          value={SHIPPING_METHOD}
          onChange={() => {}}
        />
      </Section>
      <Section title="Items">
        <OrderLines
          lines={cart.lines.map((line) => ({ ...line, unitPriceCents: line.priceCents }))}
        />
      </Section>
    </SummaryPage>
  );
}
