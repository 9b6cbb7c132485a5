export const keychain = new Map();

/** The library refuses the same keys and values. */
function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
}

export async function getItemAsync(key) {
  checkKey(key);
  return keychain.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  checkKey(key);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(key, value);
}

export async function deleteItemAsync(key) {
  checkKey(key);
  keychain.delete(key);
}
