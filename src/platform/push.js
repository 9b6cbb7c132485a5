/** @import { Messaging, RemoteMessage } from '@react-native-firebase/messaging' */
import { getApps } from '@react-native-firebase/app';
import {
  AuthorizationStatus,
  getInitialNotification,
  getMessaging,
  getToken,
  hasPermission,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  requestPermission,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import { PermissionsAndroid, Platform } from 'react-native';

/**
 * `unavailable` on the website, and in a build without Firebase's files. Android cannot tell
 * `unasked` from `denied`.
 * @typedef {'granted' | 'denied' | 'unasked' | 'unavailable'} PushPermission
 */

const ANDROID_13 = 33;

const messaging = getApps().length > 0 ? getMessaging() : null;

// Android wakes the bundle for this without drawing the app, so it is set at import. The system
// has already shown the notification, which leaves nothing to do.
if (messaging) setBackgroundMessageHandler(messaging, async () => {});

/** @returns {Promise<PushPermission>} */
export async function readPushPermission() {
  if (!messaging) return 'unavailable';
  const status = await hasPermission(messaging);
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Shows the system's question, if it still may be asked. */
export async function askPushPermission() {
  if (messaging) {
    // On Android, `requestPermission` answers "authorized" without asking.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    await requestPermission(messaging);
  }
  return readPushPermission();
}

/** Null without permission. Rejects when Firebase cannot be reached. */
export async function readPushToken() {
  return messaging && (await readPushPermission()) === 'granted' ? getToken(messaging) : null;
}

/** @type {(listen: (messaging: Messaging) => () => void) => () => void} */
const watch = (listen) => (messaging ? listen(messaging) : () => {});

/** Only a path in this app is followed. @param {RemoteMessage | null} message */
function pathOf(message) {
  const link = message?.data?.link;
  return typeof link === 'string' && link.startsWith('/') ? link : null;
}

/** @param {() => void} onChange */
export const watchPushToken = (onChange) => watch((fcm) => onTokenRefresh(fcm, () => onChange()));

/**
 * While the app is in front, the system shows nothing and the push comes here.
 * @param {(push: { text: string, path: string | null }) => void} onPush
 */
export const watchPushes = (onPush) =>
  watch((fcm) =>
    onMessage(fcm, (message) => {
      const text = message.notification?.body;
      if (text) onPush({ text, path: pathOf(message) });
    }),
  );

/** The page of the notification whose tap started the app. */
export const tappedNotificationPath = async () =>
  messaging && pathOf(await getInitialNotification(messaging));

/** @param {(path: string) => void} open */
export const watchNotificationTaps = (open) =>
  watch((fcm) =>
    onNotificationOpenedApp(fcm, (message) => {
      const path = pathOf(message);
      if (path) open(path);
    }),
  );
