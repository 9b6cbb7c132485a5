import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Loadable } from '../components/Loadable';
import { useTheme } from '../components/theme';
import { useAddressesQuery } from '../state/addresses';
import { useCart, useIsCartLoading } from '../state/cart/useCart';
import { useIsOffline } from '../state/connection';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { CartLoading } from './cart/CartLoading';
import { EmptyCart } from './cart/EmptyCart';
import { OrderReview } from './checkout/OrderReview';
import { PaymentSheet } from './checkout/PaymentSheet';
import { useCheckoutForm } from './checkout/useCheckoutForm';
import { usePayment } from './checkout/usePayment';
import { useDiscardQuestion, usePageNavigation } from './navigation';

export function CheckoutPage() {
  return useIsCartLoading() ? <CartLoading /> : <Checkout />;
}

function Checkout() {
  const navigation = usePageNavigation();
  const { lines } = useCart();
  const details = useStoreDetailsQuery();
  const book = useAddressesQuery();
  const payment = usePayment(({ id }) => navigation.replace('OrderConfirmation', { id }));
  const checkout = useCheckoutForm({
    store: details.data,
    addresses: book.data?.items,
    begin: payment.begin,
  });
  useDiscardQuestion(!checkout.saved && checkout.form.hasUnsavedChanges && !payment.isConfirming);

  if (payment.isConfirming) return <Confirming />;
  // The cart can empty under an open sheet, when the server hears of the charge before we do.
  if (lines.length === 0 && !payment.placed) return <EmptyCart />;
  return (
    <Loadable query={details}>
      {(store) => (
        <>
          <Loadable query={book}>
            {({ items }) => (
              <OrderReview store={store} addresses={items} checkout={checkout} payment={payment} />
            )}
          </Loadable>
          {payment.placed && (
            <PaymentSheet placed={payment.placed} store={store} onDone={payment.onSheetDone} />
          )}
        </>
      )}
    </Loadable>
  );
}

function Confirming() {
  const { colors } = useTheme();
  const text = useIsOffline()
    ? "We'll check as soon as you're back online. You won't be charged twice."
    : 'This usually takes a moment.';
  return (
    <EmptyState icon="card-outline" title="Confirming payment" text={text}>
      <ActivityIndicator color={colors.accent} aria-label="Confirming" />
    </EmptyState>
  );
}
