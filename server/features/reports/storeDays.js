/** @import { Shop } from '../../shop.js' */
import { readStoreSettings } from '../store/storeSettings.js';

/** @typedef {[start: string, end: string]} Period The start counts, and the end does not. */

/** @type {(first: import('luxon').DateTime, last: import('luxon').DateTime) => Period} */
const wholeDays = (first, last) => [
  first.startOf('day').toJSDate().toISOString(),
  last.plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
];

/** Days as the store's clock counts them, the 23- and 25-hour ones included. @param {Shop} shop */
export async function storeDays(shop) {
  const [{ DateTime }, { timeZone }] = await Promise.all([
    import('luxon'),
    readStoreSettings(shop),
  ]);
  const options = { zone: timeZone, locale: 'en-US' };
  const today = DateTime.fromJSDate(shop.now(), options);
  return {
    timeZone,

    /** @type {(from: string, to: string) => Period} */
    between: (from, to) =>
      wholeDays(DateTime.fromISO(from, options), DateTime.fromISO(to, options)),

    /** @type {(count: number) => Period} */
    lastDays: (count) => wholeDays(today.minus({ days: count - 1 }), today),

    /** Oldest first, ending today. @param {number} count */
    eachOfLastDays(count) {
      // Each use of a time zone is slow, so the days are counted without one.
      const last = DateTime.fromISO(String(today.toISODate()), { zone: 'utc' });
      const days = Array.from({ length: count + 1 }, (_, position) =>
        String(last.plus({ days: position + 1 - count }).toISODate()),
      );
      const starts = days.map((day) => DateTime.fromISO(day, options).toJSDate().toISOString());
      return days
        .slice(0, count)
        .map((day, position) => ({ day, period: [starts[position], starts[position + 1]] }));
    },
  };
}
