import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { space } from '../components/theme';
import { useOrdersInfiniteQuery } from '../state/orders';
import { useOpenPath } from './navigation';
import { OrderCard } from './orders/OrderCard';

const Gap = () => <View style={{ height: space.m }} />;

export function OrdersPage() {
  const openPath = useOpenPath();
  return (
    <PagedList
      query={useOrdersInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
      renderItem={(order) => <OrderCard order={order} />}
      separator={Gap}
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
