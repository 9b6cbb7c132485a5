/** @import { NavigationContainerRefWithCurrent, ParamListBase } from '@react-navigation/native' */
import { useCallback, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { isPaid, usePaymentCheck } from '../src/pages/checkout/usePaymentCheck';
import { usePayingOrderId } from '../src/state/cart/useCart';
import { useIsOffline } from '../src/state/connection';
import { useUser } from '../src/state/session';
import { toastShown } from '../src/state/toast';

/**
 * Settles a payment that was open when the app closed or Checkout was left, whatever page is in
 * view. Checkout settles its own.
 * @param {{ navigation: NavigationContainerRefWithCurrent<ParamListBase> }} props
 */
export function PaymentRecovery({ navigation }) {
  const dispatch = useDispatch();
  const orderId = usePayingOrderId();
  const user = useUser();
  const isOffline = useIsOffline();
  const isAwayFromCheckout = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => navigation.isReady() && navigation.getCurrentRoute()?.name !== 'Checkout',
  );

  usePaymentCheck(user && !isOffline && isAwayFromCheckout ? orderId : null, false, (order) => {
    if (!order || !isPaid(order)) return;
    dispatch(
      toastShown({
        text: `Your payment went through, and order ${order.number} is placed.`,
        link: { label: 'View order', path: `/account/orders/${order.id}` },
      }),
    );
  });
  return null;
}
