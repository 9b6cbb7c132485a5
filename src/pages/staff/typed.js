/** Between what is typed in a field and what the API takes. */
import { parseDollars, plainDollars } from '../../../server/rules/money.js';

/** Null for a blank, and NaN for what is not a number, which the rules then refuse. @param {string} text */
export function typedNumber(text) {
  if (!text.trim()) return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text.trim()) ? Number(text) : NaN;
}

/** Null for a blank, and NaN for what is not an amount. @param {string} text */
export const typedCents = (text) => (text.trim() ? (parseDollars(text) ?? NaN) : null);

/** @param {string} text Parted by commas. */
export const typedList = (text) =>
  text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);

/** @param {number | null | undefined} cents */
export const dollarsText = (cents) => (cents == null ? '' : plainDollars(cents));
