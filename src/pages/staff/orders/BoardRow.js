/** @import { BoardOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { memo } from 'react';
import { formatCents } from '../../../../server/rules/money.js';
import { counted } from '../../../../server/rules/wording.js';
import { formatAge, formatTime } from '../../../components/dates';
import { Column, Row } from '../../../components/Layout';
import { TableItem } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { OrderTags } from './OrderTags';

/** @param {BoardOrder} order */
const placeOf = ({ addressSnapshot: { city, state } }) => `${city}, ${state}`;

/** @type {import('../../../components/TableRow').TableColumn<BoardOrder>[]} */
export const BOARD_COLUMNS = [
  {
    title: 'Order',
    width: 64,
    cell: (order) => (
      <Text variant="label" color="accent">
        {order.number}
      </Text>
    ),
  },
  { title: 'Placed', flex: 1.8, cell: (order) => formatTime(order.createdAt) },
  {
    title: 'Ships to',
    flex: 3,
    cell: (order) => (
      <Column gap="none" style={{ alignSelf: 'stretch' }}>
        <Text variant="label" numberOfLines={1}>
          {order.addressSnapshot.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {placeOf(order)}
        </Text>
      </Column>
    ),
  },
  { title: 'Items', width: 40, isNumber: true, cell: (order) => order.units },
  { title: 'Total', width: 80, isNumber: true, cell: (order) => formatCents(order.totalCents) },
  {
    title: 'Status',
    flex: 2.8,
    cell: (order) => <OrderTags order={order} groundOnly={order.groundOnly} />,
  },
];

/**
 * @param {{
 *   order: BoardOrder, isTicked: boolean, onTick?: (id: string, isTicked: boolean) => void, onOpen: (id: string) => void,
 * }} props
 */
function OrderRow({ order, isTicked, onTick, onOpen }) {
  const tick = onTick && {
    label: `Select order ${order.number}`,
    value: isTicked,
    onChange: (/** @type {boolean} */ isOn) => onTick(order.id, isOn),
  };
  return (
    <TableItem columns={BOARD_COLUMNS} item={order} tick={tick} onPress={() => onOpen(order.id)}>
      <Summary order={order} />
    </TableItem>
  );
}

/** A tick redraws its own row alone. */
export const BoardRow = memo(OrderRow);

/** @param {{ order: BoardOrder }} props */
function Summary({ order }) {
  return (
    <Column gap="xs" style={{ paddingVertical: space.m }}>
      <Row align="flex-start">
        <Text variant="strong" style={{ flex: 1 }}>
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
