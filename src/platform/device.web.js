// The gesture library is large, and on the web only the photo carousel needs it.
export { View as GestureRoot } from 'react-native';

/** The service worker keeps the website itself on the device, so that it opens offline. */
export function prepareDevice() {
  window.addEventListener('load', () =>
    navigator.serviceWorker?.register('/offline.js').catch(() => {}),
  );
}
