import { Platform } from 'react-native';

const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
  EPHEMERAL: 3,
};

/** The phone's side of Firebase, for a test to set and to fire events from. */
export const phone = {
  reset() {
    Object.assign(phone, {
      isConfigured: false,
      permission: AuthorizationStatus.NOT_DETERMINED,
      willAllow: true,
      tokensMade: 1,
      initialNotification: null,
      listeners: { refresh: new Set(), message: new Set(), opened: new Set() },
    });
  },
  token: () => `token-${phone.tokensMade}`,
  fire: (event, value) => phone.listeners[event].forEach((listener) => listener(value)),
  refreshToken() {
    phone.tokensMade += 1;
    phone.fire('refresh', phone.token());
  },
  /** What the system's own dialog does: it asks once, and then repeats the answer. */
  answerDialog() {
    if (phone.permission === AuthorizationStatus.NOT_DETERMINED) {
      phone.permission = phone.willAllow
        ? AuthorizationStatus.AUTHORIZED
        : AuthorizationStatus.DENIED;
    }
    return phone.permission;
  },
};
phone.reset();

const INSTANCE = {};

/** Every function of the modular API takes the messaging instance first. */
const modular =
  (run) =>
  (instance, ...rest) => {
    if (instance !== INSTANCE) throw new TypeError('Expected the result of getMessaging().');
    return run(...rest);
  };

const subscribe = (event) =>
  modular((listener) => {
    phone.listeners[event].add(listener);
    return () => phone.listeners[event].delete(listener);
  });

const isAndroid = Platform.OS === 'android';

export const app = { getApps: () => (phone.isConfigured ? [{ name: '[DEFAULT]' }] : []) };

export const messaging = {
  AuthorizationStatus,
  getMessaging() {
    if (!phone.isConfigured) throw new Error("No Firebase App '[DEFAULT]' has been created.");
    return INSTANCE;
  },
  // On Android the library answers "authorized" without asking anyone.
  requestPermission: modular(async () =>
    isAndroid ? AuthorizationStatus.AUTHORIZED : phone.answerDialog(),
  ),
  hasPermission: modular(async () =>
    isAndroid ? Math.max(phone.permission, 0) : phone.permission,
  ),
  getToken: modular(async () => phone.token()),
  deleteToken: modular(async () => void (phone.tokensMade += 1)),
  onTokenRefresh: subscribe('refresh'),
  onMessage: subscribe('message'),
  onNotificationOpenedApp: subscribe('opened'),
  setBackgroundMessageHandler: modular(() => {}),
  getInitialNotification: modular(async () => {
    const notification = phone.initialNotification;
    phone.initialNotification = null;
    return notification;
  }),
};
