/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { formatCents } from '../../../server/rules/money.js';
import { canShopperCancel } from '../../../server/rules/orderFlow.js';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { Column } from '../../components/Layout';
import { useIsOffline } from '../../state/connection';
import { useCancelOrderMutation, useOrderArrivedMutation } from '../../state/orders';
import { useAttempt } from '../../state/toast';
import { useOpenPath, usePageNavigation } from '../navigation';
import { BuyAgainButton } from '../stash/BuyAgainButton';

/** @param {{ order: Order }} props */
export function MainAction({ order: { id, status, lines } }) {
  const [markArrived, { isLoading }] = useOrderArrivedMutation();
  const attempt = useAttempt();
  const openPath = useOpenPath();
  const isOffline = useIsOffline();
  if (status === 'pending_payment') {
    return (
      <Button
        label="Finish checkout"
        disabled={isOffline}
        onPress={() => openPath('/cart/checkout')}
      />
    );
  }
  if (status === 'shipped') {
    return (
      <Button
        label="It arrived"
        busy={isLoading}
        disabled={isOffline}
        onPress={() => attempt(markArrived(id), 'Marked as delivered')}
      />
    );
  }
  return <BuyAgainButton lines={lines} label={lines.length > 1 ? 'Buy all again' : 'Buy again'} />;
}

/** @param {{ order: Order }} props */
export function OrderHelp({ order }) {
  const navigation = usePageNavigation();
  const [cancel, { isLoading }] = useCancelOrderMutation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function askToCancel() {
    const agreed = await confirm({
      title: 'Cancel this order?',
      text:
        order.status === 'pending_payment'
          ? 'Nothing has been charged.'
          : `We'll refund ${formatCents(order.totalCents - order.refundedCents)} to your card.`,
      yes: 'Yes, cancel it',
      no: 'Keep my order',
      isDangerous: true,
    });
    if (agreed) await attempt(cancel(order.id), 'Order cancelled');
  }

  return (
    <Column gap="none">
      <Button
        label="Contact us about this order"
        kind="quiet"
        icon="chatbubble-ellipses-outline"
        small
        onPress={() => navigation.navigate('Contact', { orderId: order.id, subject: 'order' })}
      />
      {canShopperCancel(order) && (
        <Button
          label="Cancel order"
          kind="quiet"
          icon="close-circle-outline"
          small
          busy={isLoading}
          disabled={isOffline}
          onPress={askToCancel}
        />
      )}
    </Column>
  );
}
