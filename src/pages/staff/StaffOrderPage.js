/** @import { StaffOrder } from '../../../server/rules/shapes/fulfilment.js' */
import { tabOf } from '../../../server/rules/fulfilment.js';
import { Callout } from '../../components/Callout';
import { formatTime } from '../../components/dates';
import { Column, Row, Section } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { OrderLines, UNDER_LINE_TITLE } from '../../components/OrderLines';
import { OrderTotals } from '../../components/OrderTotals';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/theme';
import { useStaffOrderQuery } from '../../state/fulfilment';
import { usePageNavigation, usePageTitle } from '../navigation';
import { canMoveOn, NextStep } from './orders/NextStep';
import { OrderTags } from './orders/OrderTags';
import { Payment } from './orders/Payment';
import { Shipping } from './orders/Shipping';
import { variantDetail } from './variantDetail';

/** @type {Partial<Record<StaffOrder['paymentStatus'], string>>} */
const HOLD_REASONS = {
  disputed: 'The payment is disputed. Answer the dispute in Stripe before you send anything.',
  refund_failed: 'A refund failed, so the shopper is still owed money. Refund it again.',
  refund_pending: 'It is being refunded in full. Cancel it to put its items back in stock.',
  refunded: 'It has been refunded in full. Cancel it to put its items back in stock.',
};

/** @param {import('../navigation').PageProps} props */
export function StaffOrderPage({ route }) {
  const isWide = useIsWide();
  const query = useStaffOrderQuery(route.params?.id ?? '', { refetchOnMountOrArgChange: true });
  usePageTitle(query.data && `Order ${query.data.number}`);
  return (
    <Loadable query={query}>
      {(order) => (
        <Page
          width="wide"
          onRefresh={query.refetch}
          footer={canMoveOn(order) && <NextStep order={order} />}
        >
          <Standing order={order} />
          <SideBySide
            main={
              <>
                <Items order={order} />
                {isWide && <Timeline order={order} />}
              </>
            }
            aside={
              <>
                <Shipping order={order} />
                <Payment order={order} />
                {!isWide && <Timeline order={order} />}
              </>
            }
          />
        </Page>
      )}
    </Loadable>
  );
}

/** @param {{ order: StaffOrder }} props */
function Standing({ order }) {
  return (
    <Column>
      <OrderTags order={order} />
      {order.voided && (
        <Callout text="This test order was voided when the store went live. It is in no report." />
      )}
      {tabOf(order) === 'on_hold' && (
        <Callout
          tone="bad"
          text={`On hold, and off the packing list. ${HOLD_REASONS[order.paymentStatus]}`}
        />
      )}
    </Column>
  );
}

/** @param {{ order: StaffOrder }} props */
function Items({ order }) {
  const navigation = usePageNavigation();
  return (
    <Section title="Items">
      <OrderLines
        lines={order.lines.map((line) => ({
          ...line,
          label: variantDetail(line.label, line.sku),
        }))}
        onOpen={({ productId }) => navigation.navigate('ProductEditor', { id: productId })}
        renderExtra={({ groundOnly }) =>
          groundOnly && (
            <Row style={{ marginLeft: UNDER_LINE_TITLE.marginLeft }}>
              <Tag tone="warn" label="Ground only" />
            </Row>
          )
        }
      />
      <OrderTotals totals={order} />
    </Section>
  );
}

/** @param {{ order: StaffOrder }} props */
function Timeline({ order }) {
  const events = {
    Placed: order.createdAt,
    'Payment received': order.paidAt,
    'Sent out': order.shippedAt,
    Arrived: order.deliveredAt,
  };
  return (
    <Section title="Timeline">
      {Object.entries(events).map(
        ([event, time]) =>
          time && (
            <Row key={event} justify="space-between" wrap>
              <Text color="muted">{event}</Text>
              <Text>{formatTime(time)}</Text>
            </Row>
          ),
      )}
    </Section>
  );
}
