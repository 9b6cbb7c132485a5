import { Loadable } from '../components/Loadable';
import { SummaryPage } from '../components/SummaryPage';
import { useOrder } from '../state/orders';
import { usePageTitle } from './navigation';
import { MainAction, OrderHelp } from './orders/orderActions';
import { OrderItems } from './orders/OrderItems';
import { OrderStanding } from './orders/OrderStanding';
import { OrderSummary } from './orders/OrderSummary';

/** @param {import('./navigation').PageProps} props */
export function OrderPage({ route }) {
  const query = useOrder(String(route.params?.id));
  usePageTitle(query.data && `Order ${query.data.number}`);
  return (
    <Loadable query={query}>
      {(order) => (
        <SummaryPage
          onRefresh={query.refetch}
          summary={<OrderSummary order={order} />}
          action={<MainAction order={order} />}
          afterword={<OrderHelp order={order} />}
        >
          <OrderStanding order={order} />
          <OrderItems order={order} />
        </SummaryPage>
      )}
    </Loadable>
  );
}
