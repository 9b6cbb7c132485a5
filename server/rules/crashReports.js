/**
 * @typedef {object} CrashEvent The parts of a Sentry event that are looked at here.
 * @property {{ values?: { value?: string }[] }} [exception]
 */

const MAX_MESSAGE_LENGTH = 300;

/** An allow-list, so that what a newer SDK adds is not sent unseen. */
const KEPT = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
  'exception',
];

/** Whatever in an error's message could be somebody's data. */
const VALUES = [
  /"[^"]*"|`[^`]*`|(^|\B)'[^']*'/g,
  /\([^)]*\)=\([^)]*\)/g,
  /\S+@\S+|\S+:\/\/\S+/g,
  /[\w-]{24,}|\d{4,}/g,
];

/** @param {string} message */
const withoutValues = (message) =>
  VALUES.reduce((text, value) => text.replace(value, '[…]'), message.slice(0, MAX_MESSAGE_LENGTH));

/**
 * What may be sent of a crash: where in the code it happened, and its message without the values.
 * @template {CrashEvent} Event
 * @param {Event} event
 * @returns {Event}
 */
export function withoutPersonalData(event) {
  const kept = Object.fromEntries(Object.entries(event).filter(([name]) => KEPT.includes(name)));
  const values = event.exception?.values?.map((thrown) => ({
    ...thrown,
    value: withoutValues(thrown.value ?? ''),
  }));
  return /** @type {Event} */ ({ ...kept, exception: { values } });
}
