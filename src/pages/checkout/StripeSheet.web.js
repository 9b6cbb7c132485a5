import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../components/theme';
import { mountPaymentElement } from '../../platform/payments.web';
import { CardSheet } from './CardSheet';

const NO_FORM = "We couldn't load the payment form. Check your connection and try again.";

/** @param {import('./PaymentSheet').SheetProps} props */
export function StripeSheet({ payment, onDone }) {
  const { isDark, colors } = useTheme();
  const [container, setContainer] = useState(/** @type {View | null} */ (null));
  const [element, setElement] = useState(
    /** @type {Awaited<ReturnType<typeof mountPaymentElement>> | null} */ (null),
  );

  const mount = useEffectEvent(() =>
    mountPaymentElement(container, payment, { isDark, accent: colors.accent }),
  );
  const giveUp = useEffectEvent(() => onDone({ isCharged: false, error: NO_FORM }));
  useEffect(() => {
    if (!container) return;
    let isWanted = true;
    const mounting = mount();
    mounting.then(setElement, () => isWanted && giveUp());
    return () => {
      isWanted = false;
      mounting.then(
        ({ destroy }) => destroy(),
        () => {},
      );
    };
  }, [container]);

  return (
    <CardSheet title="Payment" payment={payment} confirm={element?.confirm} onDone={onDone}>
      <View ref={setContainer} style={{ minHeight: 200 }} />
    </CardSheet>
  );
}
