import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { space } from '../components/theme';
import { useOrdersInfiniteQuery } from '../state/orders';
import { OrderCard } from './orders/OrderCard';
import { StartShoppingButton } from './StartShoppingButton';

const Gap = () => <View style={{ height: space.m }} />;

export function OrdersPage() {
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
          <StartShoppingButton />
        </EmptyState>
      }
    />
  );
}
