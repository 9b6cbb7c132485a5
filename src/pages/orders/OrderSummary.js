/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { AddressText } from '../../components/AddressText';
import { Column, Row } from '../../components/Layout';
import { OrderTotals } from '../../components/OrderTotals';
import { Text } from '../../components/Text';

/** @type {Record<Order['paymentStatus'], string>} */
const PAYMENT_LABELS = {
  unpaid: 'Not paid',
  paid: 'Paid',
  refund_pending: 'Refund on its way',
  partly_refunded: 'Partly refunded',
  refunded: 'Refunded',
  refund_failed: 'Refund failed',
  disputed: 'Disputed with your bank',
};

/** What an order cost, how its payment stands, and where it goes. @param {{ order: Order }} props */
export function OrderSummary({ order }) {
  return (
    <>
      <OrderTotals totals={order} />
      <Row role="group" aria-label="Payment" justify="space-between">
        <Text color="muted">{order.isTest ? 'Test payment' : 'Payment'}</Text>
        <Text align="right" style={{ flexShrink: 1 }}>
          {PAYMENT_LABELS[order.paymentStatus]}
        </Text>
      </Row>
      <Column gap="xs">
        <Text color="muted">Standard shipping to</Text>
        <AddressText address={order.addressSnapshot} />
      </Column>
    </>
  );
}
