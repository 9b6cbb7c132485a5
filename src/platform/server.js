import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The Android emulator reaches its host machine under this alias.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** @type {string} */
export const SERVER_URL =
  Constants.expoConfig?.extra?.serverUrl ?? `http://${DEVELOPMENT_HOST}:3000`;

/** The app's own link scheme, such as `craftsupply`. */
export const LINK_SCHEME = String(Constants.expoConfig?.scheme);
