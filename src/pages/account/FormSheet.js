import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';

/** @typedef {{ isOpen: boolean, onClose: () => void }} SheetProps */

/**
 * A short form over a page. Closing it keeps what was typed, for when it is opened again.
 * @param {SheetProps & {
 *   title: string, action: string, children: React.ReactNode,
 *   form: { error: string, isBusy: boolean, submit: () => unknown },
 * }} props
 */
export function FormSheet({ action, form, children, ...sheet }) {
  return (
    <Sheet {...sheet} footer={<Button label={action} busy={form.isBusy} onPress={form.submit} />}>
      {children}
      <Callout tone="bad" text={form.error} />
    </Sheet>
  );
}
