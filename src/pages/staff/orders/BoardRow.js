/** @import { BoardOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatCents } from '../../../../server/rules/money.js';
import { counted } from '../../../../server/rules/wording.js';
import { Choice } from '../../../components/Choice';
import { formatAge, formatTime } from '../../../components/dates';
import { Column, Row } from '../../../components/Layout';
import { TableRow } from '../../../components/TableRow';
import { Text } from '../../../components/Text';
import { space, TOUCH_SIZE, useIsWide } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { OrderTags } from './OrderTags';

/** @param {BoardOrder} order */
const placeOf = ({ addressSnapshot: { city, state } }) => `${city}, ${state}`;

/** @type {import('../../../components/TableRow').TableColumn<BoardOrder>[]} */
const COLUMNS = [
  {
    title: 'Order',
    width: 64,
    cell: (order) => (
      <Text variant="label" color="accent">
        {order.number}
      </Text>
    ),
  },
  { title: 'Placed', flex: 1.7, cell: (order) => formatTime(order.createdAt) },
  { title: 'Name', flex: 1.4, cell: (order) => order.addressSnapshot.name },
  { title: 'Ships to', flex: 1.3, cell: placeOf },
  { title: 'Items', width: 40, isNumber: true, cell: (order) => order.units },
  { title: 'Total', width: 80, isNumber: true, cell: (order) => formatCents(order.totalCents) },
  {
    title: 'Status',
    flex: 2.6,
    cell: (order) => <OrderTags order={order} groundOnly={order.groundOnly} />,
  },
];

/** @param {{ selectAll: React.ReactNode }} props */
export function BoardTitles({ selectAll }) {
  return (
    <Row gap="none" style={styles.titles}>
      {selectAll}
      <Column fill>
        <TableRow columns={COLUMNS} />
      </Column>
    </Row>
  );
}

/**
 * @param {{
 *   order: BoardOrder, isTicked: boolean, onTick?: (id: string, isTicked: boolean) => void, onOpen: (id: string) => void,
 * }} props
 */
function OrderRow({ order, isTicked, onTick, onOpen }) {
  const isWide = useIsWide();
  return (
    <Row gap="none" style={onTick && !isWide && styles.flush}>
      {onTick && (
        <Choice
          label={`Select order ${order.number}`}
          hideLabel
          value={isTicked}
          onChange={(isOn) => onTick(order.id, isOn)}
        />
      )}
      <Touchable role="link" onPress={() => onOpen(order.id)} style={styles.link}>
        {isWide ? <TableRow columns={COLUMNS} item={order} /> : <Summary order={order} />}
      </Touchable>
    </Row>
  );
}

/** A tick redraws its own row alone. */
export const BoardRow = memo(OrderRow);

/** @param {{ order: BoardOrder }} props */
function Summary({ order }) {
  return (
    <Column gap="xs" style={styles.summary}>
      <Row align="flex-start">
        <Text variant="strong" style={styles.name}>
          {order.number} · {order.addressSnapshot.name}
        </Text>
        <Text>{formatCents(order.totalCents)}</Text>
      </Row>
      <Text variant="small" color="muted">
        {counted(order.units, 'item')} · {placeOf(order)} · {formatAge(order.createdAt)}
      </Text>
      <OrderTags order={order} groundOnly={order.groundOnly} />
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { marginBottom: -space.m },
  // Lines the box up with the gutter, though its target is wider than it.
  flush: { marginLeft: -10 },
  link: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  summary: { paddingVertical: space.m },
  name: { flex: 1 },
});
