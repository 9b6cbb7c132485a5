import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// By default the keychain refuses while an iPhone is locked, which would read as signed out, and
// a backup carries the session to another phone.
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The keychain on iOS, the keystore on Android.
 * @type {{
 *   read: (key: string) => Promise<string | null>,
 *   write: (key: string, value: string | null) => Promise<void>,
 *   watch: (key: string, onChange: () => void) => () => void,
 * }}
 */
export const secureStorage = {
  read: (key) => getItemAsync(key),
  write: (key, value) =>
    value === null ? deleteItemAsync(key) : setItemAsync(key, value, KEYCHAIN),
  // Only this app writes here, so there is nothing to hear of.
  watch: () => () => {},
};
