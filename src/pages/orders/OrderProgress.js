/** @import { Order } from '../../../server/rules/shapes/order.js' */
import moment from 'moment';
import { View } from 'react-native';
import { STATUS_LABELS } from '../../../server/rules/orderFlow.js';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radius, useTheme } from '../../components/theme';

/** @type {{ status: Order['status'], timeField?: 'paidAt' | 'shippedAt' | 'deliveredAt' }[]} */
const STEPS = [
  { status: 'paid', timeField: 'paidAt' },
  { status: 'fulfilling' },
  { status: 'shipped', timeField: 'shippedAt' },
  { status: 'delivered', timeField: 'deliveredAt' },
];

/** The way from paid to delivered. Nothing is drawn for an order that is not on it. @param {{ order: Order }} props */
export function OrderProgress({ order }) {
  const { colors } = useTheme();
  const reached = STEPS.findIndex(({ status }) => status === order.status);
  if (reached < 0) return null;
  return (
    <Row gap="xs" align="flex-start" role="list" aria-label="Progress">
      {STEPS.map(({ status, timeField }, step) => {
        const time = timeField && order[timeField];
        const isDone = step <= reached;
        // Four steps share a phone's width.
        const label = status === 'fulfilling' ? 'Packing' : STATUS_LABELS[status];
        return (
          <Column
            key={status}
            gap="xs"
            fill
            role="listitem"
            aria-label={`${label}: ${isDone ? 'yes' : 'not yet'}`}
          >
            <View
              style={{
                height: 6,
                borderRadius: radius.round,
                backgroundColor: colors[isDone ? 'accent' : 'stitch'],
              }}
            />
            <Text variant="caption" color={isDone ? 'text' : 'muted'}>
              {time ? `${label}\n${moment(time).format('MMM D')}` : label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
