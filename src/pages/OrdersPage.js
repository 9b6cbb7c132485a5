/** @import { Order } from '../../server/rules/shapes/order.js' */
import { formatCents } from '../../server/rules/money.js';
import { sum } from '../../server/rules/pricing.js';
import { counted } from '../../server/rules/wording.js';
import { Button } from '../components/Button';
import { formatDate } from '../components/dates';
import { EmptyState } from '../components/EmptyState';
import { Column } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { OrderStatusTag } from '../components/OrderStatusTag';
import { PagedList } from '../components/PagedList';
import { Photo } from '../components/Photo';
import { Text } from '../components/Text';
import { useOrdersInfiniteQuery } from '../state/orders';
import { useOpenPath } from './navigation';

/** @param {import('./navigation').PageProps} props */
export function OrdersPage({ navigation }) {
  const openPath = useOpenPath();
  return (
    <PagedList
      query={useOrdersInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
      renderItem={(/** @type {Order} */ { id, number, createdAt, lines, status, totalCents }) => (
        <ListRow
          title={`Order ${number}`}
          detail={`${formatDate(createdAt)}\n${counted(sum(lines.map(({ qty }) => qty)), 'item')}`}
          before={<Photo url={lines[0].imageUrl} width={56} />}
          after={
            <Column gap="xs" align="flex-end">
              <Text variant="strong">{formatCents(totalCents)}</Text>
              <OrderStatusTag status={status} />
            </Column>
          }
          href={`/orders/${id}`}
          onPress={() => navigation.navigate('Order', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="cube-outline"
          title="No orders yet"
          text="Once you order, you can follow it here."
        >
          <Button label="Start shopping" onPress={() => openPath('/')} />
        </EmptyState>
      }
    />
  );
}
