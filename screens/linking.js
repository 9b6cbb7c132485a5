/** @import { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native' */
import { getStateFromPath } from '@react-navigation/native';
import { firstLink, watchLinks } from '../src/platform/links';
import { LINK_SCHEME, SERVER_URL } from '../src/platform/server';
import { SCREENS, tabNameOf } from './screens';

/** @param {import('./PageStack').Screen} screen */
function linksOf({ path, pages }) {
  const paths = Object.entries(pages).map(([name, page]) => [
    name,
    [path, page.path].filter(Boolean).join('/'),
  ]);
  return { initialRouteName: Object.keys(pages)[0], screens: Object.fromEntries(paths) };
}

const homeState = () => ({ routes: [{ name: 'HomeTab', state: { routes: [{ name: 'Home' }] } }] });

/**
 * Every page has an address: the website's URL, and the phone app's link.
 * @type {LinkingOptions<Record<string, NavigatorScreenParams<Record<string, undefined>>>>}
 */
export const linking = {
  prefixes: [SERVER_URL, `${LINK_SCHEME}://`],
  config: {
    screens: Object.fromEntries(SCREENS.map((screen) => [tabNameOf(screen), linksOf(screen)])),
  },
  // Most visits start at Home, which need not wait while every address is compiled.
  getStateFromPath: (path, config) => (path === '/' ? homeState() : getStateFromPath(path, config)),
  // Stripe's sheet handles the link that comes back from a bank's page.
  filter: (url) => !url.includes('stripe-redirect'),
  getInitialURL: firstLink,
  subscribe: watchLinks,
};
