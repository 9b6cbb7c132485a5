/** @import { Order } from '../../server/rules/shapes/order.js' */
import { useEffect } from 'react';
import { Button } from '../components/Button';
import { Column, Section } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { OrderLines } from '../components/OrderLines';
import { Patch } from '../components/Patch';
import { PhotoFan } from '../components/PhotoFan';
import { Skeleton } from '../components/Skeleton';
import { SummaryPage } from '../components/SummaryPage';
import { Text } from '../components/Text';
import { space } from '../components/theme';
import { useOrder } from '../state/orders';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { useOpenPath } from './navigation';
import { OrderPage } from './OrderPage';
import { OrderProgress } from './orders/OrderProgress';
import { OrderSummary } from './orders/OrderSummary';

/** @param {import('./navigation').PageProps} props */
export function OrderConfirmationPage({ navigation, route }) {
  const query = useOrder(String(route.params?.id));

  // The next visit to this tab is for the cart, not for these thanks.
  useEffect(
    () => navigation.getParent()?.addListener('blur', () => navigation.popToTop()),
    [navigation],
  );

  // A copy from before the payment must not call the order unpaid.
  if (query.data?.status === 'pending_payment' && query.isFetching) return <Skeleton />;
  return (
    <Loadable query={query}>
      {(order) =>
        // An old link must not thank anyone for an order that is unpaid or has moved on.
        order.status === 'paid' ? (
          <Thanks order={order} />
        ) : (
          <OrderPage navigation={navigation} route={route} />
        )
      }
    </Loadable>
  );
}

/** @param {{ order: Order }} props */
function Thanks({ order }) {
  const { data: store } = useStoreDetailsQuery();
  const openPath = useOpenPath();
  const viewOrder = (
    <Button
      small
      kind="quiet"
      label="View order"
      onPress={() => openPath(`/account/orders/${order.id}`)}
    />
  );
  return (
    <SummaryPage
      summary={<OrderSummary order={order} />}
      action={<Button label="Keep shopping" onPress={() => openPath('/')} />}
    >
      <Patch style={{ paddingVertical: space.xl }}>
        <PhotoFan urls={order.lines.map(({ imageUrl }) => imageUrl)} width={92} />
        <Column gap="xs">
          <Text variant="hero" color="onAccent" align="center">
            Thank you!
          </Text>
          <Text color="onAccent" align="center">
            {`Order ${order.number} is paid.`}
            {store && `\nExpected delivery: ${store.deliveryEstimate}.`}
          </Text>
        </Column>
      </Patch>
      <OrderProgress order={order} />
      <Section title="Items" action={viewOrder}>
        <OrderLines lines={order.lines} />
      </Section>
    </SummaryPage>
  );
}
