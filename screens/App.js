import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '../src/components/Confirm';
import { ThemeProvider } from '../src/components/theme';
import { GestureRoot } from '../src/platform/device';
import { openStore } from '../src/state/store';
import { useStoreDetailsQuery } from '../src/state/storeDetails';
import { Opening } from './Opening';
import { Shell } from './Shell';

export function App() {
  const [store, setStore] = useState(/** @type {import('@reduxjs/toolkit').Store | null} */ (null));
  useEffect(() => {
    const opening = openStore();
    opening.then((opened) => setStore(opened.store));
    return () => void opening.then((opened) => opened.close());
  }, []);

  return (
    store && (
      <Provider store={store}>
        <GestureRoot style={{ flex: 1 }}>
          <SafeAreaProvider>
            <Opening>
              <ThemedShell />
            </Opening>
          </SafeAreaProvider>
        </GestureRoot>
      </Provider>
    )
  );
}

function ThemedShell() {
  const { data: details } = useStoreDetailsQuery();
  return (
    <ThemeProvider accent={details?.accent}>
      <ConfirmProvider>
        <Shell />
      </ConfirmProvider>
    </ThemeProvider>
  );
}
