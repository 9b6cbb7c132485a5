import moment from 'moment';

/**
 * What the store's own clock reads at an instant, wherever this device is.
 * @param {string | number} time
 * @param {string} timeZone
 */
export function storeClock(time, timeZone) {
  const numeric = /** @type {const} */ ('numeric');
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
  }).formatToParts(new Date(time));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  return moment.utc({ year, month: month - 1, day, hour, minute });
}
