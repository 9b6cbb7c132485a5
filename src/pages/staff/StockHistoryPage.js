/** @import { StockItem, StockMove } from '../../../server/rules/shapes/catalog.js' */
import { formatTime } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { Column, Section } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loadable } from '../../components/Loadable';
import { PagedList } from '../../components/PagedList';
import { Photo } from '../../components/Photo';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useStockItemQuery, useStockMovesInfiniteQuery } from '../../state/staffCatalog';
import { usePageNavigation } from '../navigation';
import { StockForm } from './catalog/StockForm';
import { StockLevels } from './catalog/StockLevels';
import { variantDetail } from './variantDetail';

/** @type {Record<string, string>} */
const REASONS = {
  received: 'Received',
  counted: 'Corrected',
  imported: 'Imported',
  held: 'Held at checkout',
  released: 'Hold released',
  sold: 'Sold',
  returned: 'Returned to stock',
};

const signed = (/** @type {number} */ units) => `${units < 0 ? '−' : '+'}${Math.abs(units)}`;

/** @param {import('../navigation').PageProps} props */
export function StockHistoryPage({ route }) {
  const id = route.params?.id ?? '';
  const moves = useStockMovesInfiniteQuery(id, { refetchOnMountOrArgChange: true });
  return (
    <Loadable query={useStockItemQuery(id, { refetchOnMountOrArgChange: true })}>
      {(item) => (
        <PagedList
          width="wide"
          query={moves}
          header={<Summary item={item} />}
          renderItem={(/** @type {StockMove} */ move) => <MoveRow move={move} />}
          empty={
            <EmptyState
              icon="time-outline"
              title="No movements yet"
              text="Deliveries, sales and counts will show here."
            />
          }
        />
      )}
    </Loadable>
  );
}

/** @param {{ item: StockItem }} props */
function Summary({ item }) {
  const navigation = usePageNavigation();
  return (
    <Column gap="l">
      <SideBySide
        main={
          <Column gap="xs">
            <ListRow
              title={item.title}
              detail={variantDetail(item.label, item.sku)}
              before={<Photo url={item.photoUrl} width={60} />}
              onPress={() => navigation.navigate('ProductEditor', { id: item.productId })}
            />
            <StockLevels variant={item} />
          </Column>
        }
        aside={<StockForm variant={item} />}
      />
      <Section title="Movements" />
    </Column>
  );
}

/** @param {{ move: StockMove }} props */
function MoveRow({
  move: { reason, stockChange, heldChange, orderId, orderNumber, staffName, createdAt },
}) {
  const navigation = usePageNavigation();
  const isHold = stockChange === 0 && heldChange !== 0;
  return (
    <ListRow
      title={REASONS[reason] ?? reason}
      detail={[formatTime(createdAt), orderNumber && `Order ${orderNumber}`, staffName]
        .filter(Boolean)
        .join(' · ')}
      after={
        isHold ? (
          <Text variant="small" color="muted">{`${signed(heldChange)} held`}</Text>
        ) : (
          <Text variant="strong" color={stockChange > 0 ? 'good' : 'text'}>
            {signed(stockChange)}
          </Text>
        )
      }
      onPress={orderId ? () => navigation.navigate('StaffOrder', { id: orderId }) : undefined}
    />
  );
}
