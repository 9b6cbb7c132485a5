/** @type {typeof import('./otherTabs').watchOtherTabs} */
export function watchOtherTabs(key, onChange) {
  const onStorage = (/** @type {StorageEvent} */ event) => event.key === key && onChange();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
