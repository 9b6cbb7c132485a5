/** @import { Account, User } from '../../../server/rules/shapes/account.js' */
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Toggle } from '../../components/Choice';
import { Section } from '../../components/Layout';
import { useChangeProfileMutation } from '../../state/account';
import { useIsOffline } from '../../state/connection';
import { useAttempt } from '../../state/toast';
import { usePushPermission } from './usePushPermission';

/** @param {{ user: User, account?: Account }} props */
export function NotificationsSection({ user, account }) {
  const { permission, wasAsked, ask } = usePushPermission();
  const needsSettings = permission === 'denied' && (wasAsked || user.promoOptIn);
  const canAsk = !needsSettings && (permission === 'unasked' || permission === 'denied');

  return (
    <Section title="Notifications">
      <Preference
        name="promoOptIn"
        saved={user.promoOptIn}
        label="Discounts and promotions"
        hint="I agree to get marketing notifications about sales and new arrivals. I can turn this off here at any time. Order updates come either way."
        onSwitchedOn={ask}
      />
      {needsSettings && (
        <Callout tone="warn" text="This phone is blocking our notifications.">
          <Button
            kind="quiet"
            small
            label="Enable in Settings"
            onPress={() => Linking.openSettings()}
          />
        </Callout>
      )}
      {canAsk && (
        <Callout icon="notifications-outline" text="Hear on this phone when an order ships.">
          <Button kind="quiet" small label="Allow notifications" onPress={ask} />
        </Callout>
      )}
      {user.isStaff && account && (
        <>
          <Preference
            name="hearsOfOrders"
            saved={account.hearsOfOrders}
            label="New orders"
            hint="For staff: a notice, an email and a push for each paid order."
          />
          <Preference
            name="hearsOfMessages"
            saved={account.hearsOfMessages}
            label="New messages"
            hint="For staff: the same when a shopper writes."
          />
        </>
      )}
    </Section>
  );
}

/**
 * Moves at once, and moves back if the change cannot be saved.
 * @param {{
 *   name: 'promoOptIn' | 'hearsOfOrders' | 'hearsOfMessages', saved: boolean, label: string,
 *   hint: string, onSwitchedOn?: () => void,
 * }} props
 */
function Preference({ name, saved, onSwitchedOn, ...wording }) {
  const [changeProfile, { isLoading, originalArgs }] = useChangeProfileMutation();
  const attempt = useAttempt();

  /** @param {boolean} value */
  function change(value) {
    attempt(changeProfile({ [name]: value }));
    if (value) onSwitchedOn?.();
  }
  return (
    <Toggle
      {...wording}
      value={isLoading ? Boolean(originalArgs?.[name]) : saved}
      disabled={useIsOffline()}
      onChange={change}
    />
  );
}
