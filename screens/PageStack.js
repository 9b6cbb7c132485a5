/** @import { PageProps } from '../src/pages/navigation' */
import { createStackNavigator } from '@react-navigation/stack';
import { Header } from '../src/components/Header';
import { useIsWide } from '../src/components/theme';
import { backAcrossTabs } from './backAcrossTabs';
import { FreshMarks } from './FreshMarks';
import { Guard } from './Guard';

/** @typedef {React.ComponentType<PageProps> & { preload?: () => Promise<void> }} PageComponent */
/**
 * @typedef {{
 *   path: string, title: string, Page: PageComponent, access?: 'shopper' | 'staff',
 *   width?: import('../src/components/Page').PageWidth, hasOwnHeader?: boolean,
 * }} PageEntry
 */
/** @typedef {Record<string, PageEntry>} PageTable */
/**
 * @typedef {{
 *   state: import('@react-navigation/native').NavigationState,
 *   navigation: Pick<import('../src/pages/navigation').Navigation, 'dispatch'>, children: React.ReactNode,
 * }} LayoutProps
 */

/**
 * A top-level screen: a tab, with its stack of pages.
 * @typedef {object} Screen
 * @property {string} label
 * @property {string} path Its pages' addresses start with this.
 * @property {[idle: string, current: string]} icons
 * @property {PageTable} pages The first is the bottom of the stack.
 * @property {boolean} [isForStaff]
 * @property {string[]} [sidebarPages] A wide window opens these from a sidebar, so they have no Back.
 * @property {React.ComponentType<LayoutProps>} [Layout] Goes around the stack.
 * @property {React.ComponentType} [HeaderAction] Stands in every page's header.
 */

const Stack = createStackNavigator();

/** @param {{ screen: Screen }} props */
export function PageStack({ screen }) {
  const { pages, sidebarPages = [], Layout, HeaderAction } = screen;
  const isWide = useIsWide();
  /** @type {(route: { name: string, key: string }, stack: LayoutProps['state']) => boolean} */
  const isFromSidebar = ({ name, key }, stack) =>
    isWide && sidebarPages.includes(name) && stack.routes[1]?.key === key;
  return (
    <Stack.Navigator
      UNSTABLE_router={backAcrossTabs(screen)}
      layout={Layout && ((props) => <Layout {...props} />)}
      screenOptions={{
        // The page scrolls inside the card on the web too, which keeps its place on Back.
        cardStyle: { flex: 1 },
        headerMode: 'screen',
        header: ({ options, back, navigation, route }) => (
          <Header
            title={
              typeof options.headerTitle === 'string' ? options.headerTitle : (options.title ?? '')
            }
            width={pages[route.name].width}
            onBack={
              back && !isFromSidebar(route, navigation.getState()) ? navigation.goBack : undefined
            }
            actions={
              <>
                {options.headerRight?.({})}
                {HeaderAction && <HeaderAction />}
              </>
            }
          />
        ),
      }}
    >
      {Object.entries(pages).map(([name, { title, Page, access, hasOwnHeader }]) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{ title, headerShown: !hasOwnHeader }}
          // Another record is another page, so Back returns to the one before.
          getId={({ params }) => /** @type {PageProps['route']['params']} */ (params)?.id}
        >
          {({ navigation, route }) => (
            <Guard access={access}>
              {!screen.isForStaff && <FreshMarks />}
              <Page navigation={navigation} route={/** @type {PageProps['route']} */ (route)} />
            </Guard>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
