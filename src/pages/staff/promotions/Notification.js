/** @import { Promotion } from '../../../../server/rules/shapes/promotion.js' */
import { phaseOf } from '../../../../server/rules/promotions.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { formatTime } from '../../../components/dates';
import { space } from '../../../components/theme';
import { useNotifyPromotionMutation } from '../../../state/promotions';
import { useAttempt } from '../../../state/toast';

/** @param {{ promotion: Promotion, hasUnsavedChanges: boolean }} props */
export function Notification({ promotion, hasUnsavedChanges }) {
  const [notify, { isLoading }] = useNotifyPromotionMutation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { id, notifiedAt, showInBanner } = promotion;
  if (notifiedAt)
    return <Callout tone="good" text={`Its notification was sent on ${formatTime(notifiedAt)}.`} />;
  if (phaseOf(promotion, new Date().toISOString()) === 'ended') return null;

  async function send() {
    const warning = showInBanner
      ? ''
      : ' This code is private, and the notification gives it to all of them.';
    const text = `It goes to every shopper who opted in, and can be sent only once.${warning}`;
    if (await confirm({ title: 'Send the notification?', text, yes: 'Send now' }))
      attempt(notify(id), 'Notification on its way');
  }

  return (
    <Callout
      tone="accent"
      icon="notifications-outline"
      text={
        hasUnsavedChanges
          ? 'Save your changes before you tell shoppers.'
          : 'Tell the shoppers who opted in to promotions.'
      }
    >
      <Button
        kind="secondary"
        small
        label="Send notification"
        busy={isLoading}
        disabled={hasUnsavedChanges}
        onPress={send}
        style={{ marginTop: space.xs }}
      />
    </Callout>
  );
}
