/** @import { BottomTabBarProps } from '@react-navigation/bottom-tabs' */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../src/components/TabBar';
import { useIsWide } from '../src/components/theme';
import { useIsKeyboardOpen } from '../src/platform/keyboard';
import { useUnreadCount } from '../src/state/notices';
import { useCartCount } from '../src/state/cart/useCart';
import { useUser } from '../src/state/session';
import { useStoreDetailsQuery } from '../src/state/storeDetails';
import { PageStack } from './PageStack';
import { SCREENS, tabNameOf } from './screens';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'top' : 'bottom',
        // With the tabs on top, nothing else keeps a page clear of a tablet's home bar.
        sceneStyle: { paddingBottom: isWide ? bottom : 0 },
      }}
      tabBar={(props) => <ShopTabBar {...props} />}
    >
      {SCREENS.map((screen) => (
        <Tab.Screen key={screen.label} name={tabNameOf(screen)}>
          {() => <PageStack screen={screen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

/** @param {BottomTabBarProps} props */
function ShopTabBar({ state, navigation, insets }) {
  const isStaff = useUser()?.isStaff;
  const { data: store } = useStoreDetailsQuery();
  /** @type {Record<string, number>} */
  const counts = { Cart: useCartCount(), Account: useUnreadCount() };
  const isWide = useIsWide();
  // The tabs would ride on the keyboard, and take their room from the form.
  if (useIsKeyboardOpen() && !isWide) return null;

  const tabs = SCREENS.flatMap(({ label, icons, isForStaff }, position) => {
    const route = state.routes[position];
    const isCurrent = state.index === position;
    function onPress() {
      // The current tab's stack hears this, and returns to its first page.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isCurrent) navigation.navigate(route.name);
    }
    const tab = {
      label,
      icon: icons[Number(isCurrent)],
      count: counts[label] ?? 0,
      isCurrent,
      onPress,
    };
    return isForStaff && !isStaff ? [] : [tab];
  });

  return (
    <TabBar tabs={tabs} isWide={isWide} storeName={store?.name ?? ''} bottomInset={insets.bottom} />
  );
}
