import { brokenRule } from '../../refusals.js';
import { readStoreSettings } from '../store/storeSettings.js';

/**
 * Converts between instants and days in the store's time zone.
 * @param {import('../../shop.js').Shop} shop
 */
export async function storeCalendar(shop) {
  const { DateTime } = await import('luxon');
  const { timeZone: zone } = await readStoreSettings(shop);

  /** @type {(text: string, field: 'startsAt' | 'endsAt') => string} */
  function instantOf(text, field) {
    const given = DateTime.fromISO(text.trim(), { zone });
    const isWholeLastDay = field === 'endsAt' && !text.includes('T');
    const instant = (isWholeLastDay ? given.plus({ days: 1 }) : given).toUTC();
    // Times are compared as text, which needs a year of four digits.
    if (!instant.isValid || instant.year < 1970 || instant.year > 9999) {
      throw brokenRule('invalid_fields', 'That date is not on the calendar.', field);
    }
    return instant.toJSDate().toISOString();
  }

  /** @param {number} milliseconds */
  const dayOf = (milliseconds) => String(DateTime.fromMillis(milliseconds, { zone }).toISODate());

  return {
    instantOf,
    /** @param {{ startsAt: string, endsAt: string }} promotion */
    daysOf: ({ startsAt, endsAt }) => ({
      firstDay: dayOf(Date.parse(startsAt)),
      lastDay: dayOf(Date.parse(endsAt) - 1),
    }),
    /** "January 31" @param {string} instant */
    spell: (instant) => DateTime.fromISO(instant, { zone, locale: 'en-US' }).toFormat('MMMM d'),
  };
}
