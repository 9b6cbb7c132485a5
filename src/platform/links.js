import { Linking } from 'react-native';
import { tappedNotificationPath, watchNotificationTaps } from './push';
import { SERVER_URL } from './server';

/** Where the app was asked to open: by a link, or by a tap on a notification. */
export async function firstLink() {
  const [url, path] = await Promise.all([Linking.getInitialURL(), tappedNotificationPath()]);
  return path ? SERVER_URL + path : url;
}

/** The same, while the app is running. @param {(url: string) => void} open */
export function watchLinks(open) {
  const links = Linking.addEventListener('url', ({ url }) => open(url));
  const stopWatchingTaps = watchNotificationTaps((path) => open(SERVER_URL + path));
  return () => {
    links.remove();
    stopWatchingTaps();
  };
}
