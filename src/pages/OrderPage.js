/** @import { Order } from '../../server/rules/shapes/order.js' */
import { Linking } from 'react-native';
import { formatCents } from '../../server/rules/money.js';
import { canShopperCancel } from '../../server/rules/orderFlow.js';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { useConfirm } from '../components/Confirm';
import { formatDate } from '../components/dates';
import { Card, Column, Row, Section } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { OrderLines, UNDER_LINE_TITLE } from '../components/OrderLines';
import { OrderStatusTag } from '../components/OrderStatusTag';
import { Text } from '../components/Text';
import { useIsOffline } from '../state/connection';
import { useCancelOrderMutation, useOrder, useOrderArrivedMutation } from '../state/orders';
import { useAttempt } from '../state/toast';
import { SummaryPage } from './cart/SummaryPage';
import { useOpenPath, usePageNavigation, usePageTitle } from './navigation';
import { OrderProgress } from './orders/OrderProgress';
import { OrderSummary } from './orders/OrderSummary';
import { BuyAgainButton } from './stash/BuyAgainButton';

const SETTLED = ['delivered', 'cancelled', 'refunded'];

/** @param {import('./navigation').PageProps} props */
export function OrderPage({ route }) {
  const query = useOrder(String(route.params?.id));
  usePageTitle(query.data && `Order ${query.data.number}`);
  return (
    <Loadable query={query}>
      {(order) => (
        <SummaryPage
          onRefresh={query.refetch}
          action={<MainAction order={order} />}
          summary={
            <>
              <OrderSummary order={order} />
              <Help order={order} />
            </>
          }
        >
          <Row justify="space-between" wrap>
            <Text color="muted">{`Placed ${formatDate(order.createdAt)}`}</Text>
            <OrderStatusTag status={order.status} />
          </Row>
          <OrderProgress order={order} />
          <PaymentNews order={order} />
          <Tracking order={order} />
          <Items order={order} />
        </SummaryPage>
      )}
    </Loadable>
  );
}

/** @param {{ order: Order }} props */
function PaymentNews({ order: { status, paymentStatus, paymentError, refundedCents } }) {
  if (status === 'pending_payment') {
    return (
      <Callout
        tone="warn"
        text={`${paymentError ?? ''} This order isn't paid yet. We hold its items for a short while.`.trim()}
      />
    );
  }
  if (paymentStatus === 'refund_failed') {
    return (
      <Callout
        tone="bad"
        text="Your bank couldn't take our refund. Contact us, and we'll repay you another way."
      />
    );
  }
  return (
    <Callout
      text={
        refundedCents > 0 &&
        `We refunded ${formatCents(refundedCents)} to your card. Banks can take several days to show it.`
      }
    />
  );
}

/** @param {{ order: Order }} props */
function Tracking({ order: { tracking, carrier, trackingUrl } }) {
  const attempt = useAttempt();
  if (!tracking) return null;
  return (
    <Card wrap align="center" justify="space-between" style={{ flexDirection: 'row' }}>
      <Column gap="none">
        <Text variant="small" color="muted">
          {carrier ? `${carrier} tracking number` : 'Tracking number'}
        </Text>
        <Text variant="strong" selectable>
          {tracking}
        </Text>
      </Column>
      {trackingUrl ? (
        <Button
          label="Track package"
          role="link"
          kind="secondary"
          icon="open-outline"
          small
          onPress={() => attempt(Linking.openURL(trackingUrl))}
        />
      ) : null}
    </Card>
  );
}

/** @param {{ order: Order }} props */
function Items({ order: { lines, status } }) {
  const navigation = usePageNavigation();
  const canBuySingly = lines.length > 1 && SETTLED.includes(status);
  const isDelivered = status === 'delivered';
  return (
    <Section title="Items">
      <OrderLines
        lines={lines}
        onOpen={({ productId }) => navigation.navigate('Product', { id: productId })}
        renderExtra={(line) =>
          (canBuySingly || isDelivered) && (
            <Row gap="l" wrap style={UNDER_LINE_TITLE}>
              {isDelivered && (
                <Button
                  label="Write review"
                  icon="star-outline"
                  flush
                  kind="quiet"
                  small
                  onPress={() => navigation.navigate('WriteReview', { id: line.productId })}
                />
              )}
              {canBuySingly && <BuyAgainButton lines={[line]} small quiet />}
            </Row>
          )
        }
      />
    </Section>
  );
}

/** @param {{ order: Order }} props */
function MainAction({ order: { id, status, lines } }) {
  const [markArrived, { isLoading }] = useOrderArrivedMutation();
  const attempt = useAttempt();
  const openPath = useOpenPath();
  const isOffline = useIsOffline();
  if (status === 'pending_payment') {
    return (
      <Button
        label="Finish checkout"
        disabled={isOffline}
        onPress={() => openPath('/cart/checkout')}
      />
    );
  }
  if (status === 'shipped') {
    return (
      <Button
        label="It arrived"
        busy={isLoading}
        disabled={isOffline}
        onPress={() => attempt(markArrived(id), 'Marked as delivered')}
      />
    );
  }
  return <BuyAgainButton lines={lines} label={lines.length > 1 ? 'Buy all again' : 'Buy again'} />;
}

/** @param {{ order: Order }} props */
function Help({ order }) {
  const navigation = usePageNavigation();
  const [cancel, { isLoading }] = useCancelOrderMutation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function askToCancel() {
    const agreed = await confirm({
      title: 'Cancel this order?',
      text:
        order.status === 'pending_payment'
          ? 'Nothing has been charged.'
          : `We'll refund ${formatCents(order.totalCents - order.refundedCents)} to your card.`,
      yes: 'Yes, cancel it',
      no: 'Keep my order',
      isDangerous: true,
    });
    if (agreed) await attempt(cancel(order.id), 'Order cancelled');
  }

  return (
    <Column gap="s">
      <Button
        label="Contact us about this order"
        kind="secondary"
        small
        onPress={() => navigation.navigate('Contact', { orderId: order.id, subject: 'order' })}
      />
      {canShopperCancel(order) && (
        <Button
          label="Cancel order"
          kind="danger"
          small
          busy={isLoading}
          disabled={isOffline}
          onPress={askToCancel}
        />
      )}
    </Column>
  );
}
