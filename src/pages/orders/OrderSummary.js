/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { PAYMENT_LABELS } from '../../../server/rules/orderFlow.js';
import { AddressText } from '../../components/AddressText';
import { Column, Row } from '../../components/Layout';
import { OrderTotals } from '../../components/OrderTotals';
import { Text } from '../../components/Text';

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
