// The gesture library is large, and on the web only the photo carousel needs it.
export { View as GestureRoot } from 'react-native';

/** Its downloads would otherwise compete with the first page's replies and photos. */
const REGISTER_DELAY_MS = 1000;

/** The service worker keeps the website itself on the device, so that it opens offline. */
export function prepareDevice() {
  const register = () => navigator.serviceWorker?.register('/offline.js').catch(() => {});
  window.addEventListener('load', () => setTimeout(register, REGISTER_DELAY_MS));
}
