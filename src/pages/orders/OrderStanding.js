/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { Linking } from 'react-native';
import { formatCents } from '../../../server/rules/money.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { formatDate } from '../../components/dates';
import { Card, Column, Row, Stitch } from '../../components/Layout';
import { OrderStatusTag } from '../../components/OrderStatusTag';
import { Text } from '../../components/Text';
import { useAttempt } from '../../state/toast';
import { OrderProgress } from './OrderProgress';

/** @type {Record<Order['status'], string>} */
const HEADLINES = {
  pending_payment: 'One step to go',
  paid: 'We have your order',
  fulfilling: "We're packing it",
  shipped: "It's on its way",
  delivered: 'Happy making!',
  cancelled: 'This order was cancelled',
  refunded: 'This order was refunded',
};

/** Where an order stands, and what has happened to its parcel and its money. @param {{ order: Order }} props */
export function OrderStanding({ order }) {
  return (
    <Card gap="l">
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="small" color="muted">{`Placed ${formatDate(order.createdAt)}`}</Text>
          <OrderStatusTag status={order.status} />
        </Row>
        <Text variant="title" aria-level={2}>
          {HEADLINES[order.status]}
        </Text>
      </Column>
      <OrderProgress order={order} />
      <PaymentNews order={order} />
      <Tracking order={order} />
    </Card>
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
    <>
      <Stitch />
      <Row wrap justify="space-between">
        <Column gap="none" style={{ maxWidth: '100%' }}>
          <Text variant="small" color="muted">
            {carrier ? `${carrier} tracking number` : 'Tracking number'}
          </Text>
          <Text variant="label" selectable>
            {tracking}
          </Text>
        </Column>
        {trackingUrl ? (
          <Button
            label="Track package"
            role="link"
            kind="quiet"
            icon="open-outline"
            small
            flush
            onPress={() => attempt(Linking.openURL(trackingUrl))}
          />
        ) : null}
      </Row>
    </>
  );
}
