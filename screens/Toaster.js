import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { space, useIsWide } from '../src/components/theme';
import { Toast } from '../src/components/Toast';
import { useOpenPath } from '../src/pages/navigation';
import { toastDismissed } from '../src/state/toast';

const SHOWN_MS = 3000;
const MS_PER_CHARACTER = 40;

export function Toaster() {
  const toast = useSelector(
    (/** @type {import('../src/state/store').State} */ state) => state.toast,
  );
  const dispatch = useDispatch();
  const openPath = useOpenPath();
  const top = useSafeAreaInsets().top + (useIsWide() ? 2 * space.xxxl : space.xl);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      SHOWN_MS + toast.text.length * MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  const { text, isError, link, undo } = toast;
  /** @type {(label: string, act: () => void) => { label: string, onPress: () => void }} */
  const offer = (label, act) => ({
    label,
    onPress() {
      dispatch(toastDismissed());
      act();
    },
  });
  const action = undo
    ? offer('Undo', () => dispatch(undo))
    : link && offer(link.label, () => openPath(link.path));
  return <Toast key={text} text={text} isError={isError} action={action} top={top} />;
}
