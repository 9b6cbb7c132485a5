import { useEffect } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Section } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { OrderLines } from '../components/OrderLines';
import { useOrder } from '../state/orders';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { SummaryPage } from './cart/SummaryPage';
import { useOpenPath } from './navigation';
import { OrderPage } from './OrderPage';
import { OrderSummary } from './orders/OrderSummary';

/** @param {import('./navigation').PageProps} props */
export function OrderConfirmationPage({ navigation, route }) {
  const id = String(route.params?.id);
  const query = useOrder(id);
  const { data: store } = useStoreDetailsQuery();
  const openPath = useOpenPath();

  // The next visit to this tab is for the cart, not for these thanks.
  useEffect(
    () => navigation.getParent()?.addListener('blur', () => navigation.popToTop()),
    [navigation],
  );

  return (
    <Loadable query={query}>
      {(order) =>
        // An old link must not thank anyone for an order that is unpaid or has moved on.
        order.status !== 'paid' ? (
          <OrderPage navigation={navigation} route={route} />
        ) : (
          <SummaryPage
            summary={<OrderSummary order={order} />}
            action={<Button label="Keep shopping" onPress={() => openPath('/')} />}
          >
            <EmptyState
              icon="checkmark"
              title="Thank you!"
              text={`Order ${order.number} is paid. ${store ? `Expected delivery: ${store.deliveryEstimate}.` : ''}`}
            >
              <Button
                label="View order"
                kind="secondary"
                small
                onPress={() => navigation.replace('Order', { id })}
              />
            </EmptyState>
            <Section title="Items">
              <OrderLines lines={order.lines} />
            </Section>
          </SummaryPage>
        )
      }
    </Loadable>
  );
}
