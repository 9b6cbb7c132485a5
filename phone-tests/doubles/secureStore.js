/** `{ value, keychainAccessible }` by key. */
export const keychain = new Map();
export const screenLock = { isLocked: false };

export const WHEN_UNLOCKED = 5;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** The library refuses the same keys and values. */
function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
}

export async function getItemAsync(key) {
  checkKey(key);
  const item = keychain.get(key);
  if (screenLock.isLocked && item?.keychainAccessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
}

export async function setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
  checkKey(key);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(key, { value, keychainAccessible });
}

export async function deleteItemAsync(key) {
  checkKey(key);
  keychain.delete(key);
}
