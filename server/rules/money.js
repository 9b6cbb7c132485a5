import { withCommas } from './wording.js';

/** 129900 is "$1,299.00". @param {number} cents */
export function formatCents(cents) {
  const [dollars, fraction] = plainDollars(Math.abs(cents)).split('.');
  return `${cents < 0 ? '-' : ''}$${withCommas(Number(dollars))}.${fraction}`;
}

/** 129900 is "1299.00", as in a form field or a spreadsheet. */
export const plainDollars = (/** @type {number} */ cents) => (cents / 100).toFixed(2);

/**
 * Reads typed dollars, such as "$1,299.5", as decimal text and never through a float.
 * @param {string} text
 * @returns {number | null} Cents, or null when it is not an amount.
 */
export function parseDollars(text) {
  const match = /^\$?(\d{1,3}(?:,\d{3}){1,3}|\d{0,12})(?:\.(\d{0,2}))?$/.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, whole, fraction = ''] = match;
  return Number(whole.replace(/,/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}
