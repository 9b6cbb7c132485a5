import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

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
  write: (key, value) => (value === null ? deleteItemAsync(key) : setItemAsync(key, value)),
  // Only this app writes here, so there is nothing to hear of.
  watch: () => () => {},
};
