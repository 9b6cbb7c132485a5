/** @import { SheetResult } from '../../platform/payments' */
import { useState } from 'react';
import { formatCents } from '../../../server/rules/money.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { messageOf } from '../../state/http';

/**
 * A card form that behaves as Stripe's own sheet does on phones: it shows a decline and stays
 * open, and closing it then reports nothing but that it closed.
 * @param {import('./PaymentSheet').SheetProps & {
 *   title: string, confirm?: () => Promise<SheetResult & { canRetry?: boolean }>, children: React.ReactNode,
 * }} props Without `confirm`, the form is still loading.
 */
export function CardSheet({ title, payment, confirm, onDone, children }) {
  const [isBusy, setIsBusy] = useState(false);
  const [decline, setDecline] = useState('');

  async function pay() {
    if (!confirm) return;
    setIsBusy(true);
    setDecline('');
    const result = await confirm().catch((error) => ({
      isCharged: false,
      error: messageOf(error),
      canRetry: false,
    }));
    setIsBusy(false);
    if (result.canRetry) setDecline(result.error ?? '');
    else onDone(result);
  }

  return (
    <Sheet
      title={title}
      isOpen
      onClose={() => isBusy || onDone({ isCharged: false })}
      footer={
        <>
          <Callout tone="bad" text={decline} />
          <Button
            label={`Pay ${formatCents(payment.totalCents)}`}
            icon="lock-closed"
            busy={isBusy || !confirm}
            onPress={pay}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
