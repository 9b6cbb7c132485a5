import { useEffect, useEffectEvent } from 'react';
import { presentPayment } from '../../platform/payments';
import { messageOf } from '../../state/http';

/** On a phone, Stripe draws the sheet itself. @param {import('./PaymentSheet').SheetProps} props */
export function StripeSheet({ payment, onDone }) {
  const present = useEffectEvent(() =>
    presentPayment(payment).then(onDone, (error) =>
      onDone({ isCharged: false, error: messageOf(error) }),
    ),
  );
  useEffect(() => void present(), []);
  return null;
}
