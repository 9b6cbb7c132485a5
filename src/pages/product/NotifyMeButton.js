import { Button } from '../../components/Button';
import { useIsOffline } from '../../state/connection';
import { useRestockAlertsQuery, useSetRestockAlertMutation } from '../../state/restock';
import { useUser } from '../../state/session';
import { useAttempt } from '../../state/toast';
import { useAsShopper } from '../useAsShopper';

/** @param {{ variantId: string, small?: boolean }} props */
export function NotifyMeButton({ variantId, small }) {
  const { currentData: alerts } = useRestockAlertsQuery(undefined, { skip: !useUser() });
  const [setAlert, { isLoading }] = useSetRestockAlertMutation();
  const asShopper = useAsShopper();
  const attempt = useAttempt();
  const isWaiting = Boolean(alerts?.items.some((alert) => alert.variantId === variantId));

  const toggle = () =>
    attempt(
      setAlert({ variantId, isOn: !isWaiting }),
      isWaiting ? 'Alert cancelled' : "We'll tell you once, when it's back",
    );

  return (
    <Button
      label={isWaiting ? 'Cancel restock alert' : 'Notify me'}
      icon={isWaiting ? 'notifications-off-outline' : 'notifications-outline'}
      kind={isWaiting || small ? 'secondary' : 'primary'}
      small={small}
      busy={isLoading}
      disabled={useIsOffline()}
      onPress={() => asShopper(toggle)}
    />
  );
}
