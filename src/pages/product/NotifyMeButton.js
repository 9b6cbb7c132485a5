import { Button } from '../../components/Button';
import { useIsOffline } from '../../state/connection';
import { useRestockAlertsQuery, useSetRestockAlertMutation } from '../../state/restock';
import { useUser } from '../../state/session';
import { useAttempt } from '../../state/toast';
import { usePushPermission } from '../account/usePushPermission';
import { useAsShopper } from '../useAsShopper';

/** @param {{ variantId: string, small?: boolean }} props */
export function NotifyMeButton({ variantId, small }) {
  const { currentData: alerts } = useRestockAlertsQuery(undefined, { skip: !useUser() });
  const [setAlert, { isLoading }] = useSetRestockAlertMutation();
  const asShopper = useAsShopper();
  const attempt = useAttempt();
  const push = usePushPermission();
  const isWaiting = Boolean(alerts?.items.some((alert) => alert.variantId === variantId));
  const cancelLabel = small ? 'Cancel alert' : 'Cancel restock alert';

  async function toggle() {
    const isSaved = await attempt(
      setAlert({ variantId, isOn: !isWaiting }),
      isWaiting ? 'Alert cancelled' : "We'll tell you once, when it's back",
    );
    if (isSaved && !isWaiting) push.ask();
  }

  return (
    <Button
      label={isWaiting ? cancelLabel : 'Notify me'}
      icon={isWaiting ? 'notifications-off-outline' : 'notifications-outline'}
      kind={isWaiting || small ? 'secondary' : 'primary'}
      small={small}
      busy={isLoading}
      disabled={useIsOffline()}
      onPress={() => asShopper(toggle)}
    />
  );
}
