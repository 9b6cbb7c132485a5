/** @type {typeof import('./otherTabs').watchOtherTabs} */
export function watchOtherTabs(key, onChange) {
  const onStorage = (/** @type {StorageEvent} */ event) => event.key === key && onChange();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

const ANNOUNCED_MS = 5000;

/**
 * The name of a held lock is what every tab sees at once. It is held only briefly, as a lock
 * keeps a page out of the browser's back-forward cache.
 * @type {typeof import('./otherTabs').announceRevision}
 */
export async function announceRevision(key, revision) {
  const { locks } = navigator;
  if (!locks) return;
  await new Promise((announced) => {
    locks.request(`${key}@${revision}`, { mode: 'shared' }, () => {
      announced(undefined);
      return new Promise((withdraw) => setTimeout(withdraw, ANNOUNCED_MS));
    });
  });
}

/** @type {typeof import('./otherTabs').announcedRevision} */
export async function announcedRevision(key) {
  const { held = [] } = (await navigator.locks?.query()) ?? {};
  const revisions = held.map(({ name = '' }) =>
    name.startsWith(`${key}@`) ? Number(name.slice(key.length + 1)) : 0,
  );
  return Math.max(0, ...revisions);
}
