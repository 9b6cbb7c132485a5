/** @type {typeof import('./secureStorage').secureStorage} */
export const secureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) =>
    value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value),
  watch(key, onChange) {
    const onStorage = (/** @type {StorageEvent} */ event) => event.key === key && onChange();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
