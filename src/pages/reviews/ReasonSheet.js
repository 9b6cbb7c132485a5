/** @import { HideReason } from '../../../server/rules/reviews.js' */
import { HIDE_REASONS } from '../../../server/rules/reviews.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { RadioList } from '../../components/Select';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useForm } from '../useForm';

const OPTIONS = Object.entries(HIDE_REASONS).map(([value, label]) => ({ value, label }));

/**
 * Asks why a review should go, for a shopper's report or a staff member's hiding.
 * @param {{
 *   title: string, text: string, submitLabel: string, isOpen: boolean, onClose: () => void,
 *   onSubmit: (reason: HideReason) => Promise<unknown>, children?: React.ReactNode,
 * }} props `children` are other ways out, under the button.
 */
export function ReasonSheet({ title, text, submitLabel, isOpen, onClose, onSubmit, children }) {
  const form = useForm({
    initial: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(/** @type {HideReason} */ (reason));
      onClose();
    },
  });
  const footer = (
    <>
      <Callout tone="bad" text={form.error} />
      <Button
        label={submitLabel}
        disabled={!form.values.reason}
        busy={form.isBusy}
        onPress={form.submit}
      />
      {children}
    </>
  );
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} footer={footer}>
      <Text color="muted">{text}</Text>
      <RadioList label="Reason" options={OPTIONS} {...form.choice('reason')} />
    </Sheet>
  );
}
