import { useIsFocused } from '@react-navigation/native';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

const NEVER = new Promise(() => {});

/**
 * In a browser a covered page has no size, and a grid that measured itself then would lose its
 * place. Suspending stops the measuring but, unlike `Activity`, keeps hearts following the store.
 * @param {{ children: React.ReactNode }} props
 */
export function PausedWhenCovered({ children }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Suspense>
      {isCovered && <Waiting />}
      {children}
    </Suspense>
  );
}

const Waiting = () => use(NEVER);
