/**
 * NetInfo's web build listens to `navigator.connection`, which Chrome does not always fire on
 * going offline. These two events are dependable.
 * @type {typeof import('./network').watchNetwork}
 */
export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, report);
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
