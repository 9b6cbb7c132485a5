/** @import { NavigationContainerRefWithCurrent, ParamListBase } from '@react-navigation/native' */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, Platform, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusStrip } from '../src/components/StatusStrip';
import { useTheme } from '../src/components/theme';
import { useIsOffline } from '../src/state/connection';
import { useHasSessionExpired } from '../src/state/session';
import { useStoreDetailsQuery } from '../src/state/storeDetails';
import { linking } from './linking';
import { PaymentRecovery } from './PaymentRecovery';
import { SHOPPER_PAGES } from './shopperPages';
import { STAFF_PAGES } from './staffPages';
import { Tabs } from './Tabs';
import { Toaster } from './Toaster';
import { usePreloadedPages } from './usePreloadedPages';

/** What surrounds every page: safe areas, the keyboard, the status strips and the tabs. */
export function Shell() {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: store } = useStoreDetailsQuery();
  const isOffline = useIsOffline();
  const navigation = useSignInAfterExpiry();
  usePreloadedPages();

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.ground, primary: colors.accent },
    };
  }, [colors, isDark]);

  const frame = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.ground,
  };
  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS !== 'web'} style={frame}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isOffline && (
        <StatusStrip
          tone="muted"
          icon="cloud-offline-outline"
          label="Offline"
          text="Showing what's saved on this device"
        />
      )}
      {store && store.payments !== 'live' && (
        <StatusStrip
          tone="warn"
          icon="flask-outline"
          label="Test payments"
          text="No real card is charged"
        />
      )}
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={navigationTheme}
        documentTitle={{
          formatter: (options) =>
            [...new Set([options?.title, store?.name])].filter(Boolean).join(' · '),
        }}
      >
        <Tabs />
        <Toaster />
        <PaymentRecovery navigation={navigation} />
      </NavigationContainer>
    </KeyboardAvoidingView>
  );
}

/** A guarded page shows sign-in by itself; over any other, the sign-in page opens. */
function useSignInAfterExpiry() {
  /** @type {NavigationContainerRefWithCurrent<ParamListBase>} */
  const navigation = useNavigationContainerRef();
  const hasExpired = useHasSessionExpired();
  useEffect(() => {
    const page = navigation.isReady() && navigation.getCurrentRoute()?.name;
    if (hasExpired && page && !SHOPPER_PAGES[page]?.access && !(page in STAFF_PAGES))
      navigation.navigate('SignIn');
  }, [hasExpired, navigation]);
  return navigation;
}
