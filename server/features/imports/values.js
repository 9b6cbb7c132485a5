/** How a cell's text becomes a value. A reader throws `BadValue` with what is wrong. */
import { MAX_CENTS, MAX_STOCK } from '../../rules/limits.js';
import { formatCents, parseDollars } from '../../rules/money.js';
import { withCommas } from '../../rules/wording.js';

export class BadValue extends Error {}

/** @template Value @typedef {(cell: string) => Value} Reader */

/** @type {Reader<string>} */
export const text = (cell) => cell;

/** A blank cell says nothing. @type {<Value>(read: Reader<Value>) => Reader<Value | undefined>} */
export const unlessBlank = (read) => (cell) => (cell ? read(cell) : undefined);

/** A blank cell clears the value. @type {<Value>(read: Reader<Value>) => Reader<Value | null>} */
export const orNull = (read) => (cell) => (cell ? read(cell) : null);

/** Some programs write the 1 of an id or a flag as 1.0. @type {Reader<string>} */
export const withoutPointZero = (cell) => cell.replace(/(?<=\d)\.0$/, '');

const DOLLAR_MARK = /^(?:US ?\$|USD|\$)|(?:USD|\$)$/i;
const OTHER_CURRENCY = /\p{Sc}|^[A-Z]{3}\b|\b[A-Z]{3}$|^kr|kr\.?$|zł/u;
const DIGIT_SPACING = /(?<=\d)[\s'’](?=\d{3})/g;
const DECIMAL_COMMA = /^(?:\d{1,3}(?:\.\d{3})+|\d*),\d{1,2}$/;

/** Cents, from "19.99", "$1,299.00" or "1.299,00". @type {Reader<number>} */
export function money(cell) {
  const amount = cell.replace(DOLLAR_MARK, '').trim().replace(DIGIT_SPACING, '');
  if (OTHER_CURRENCY.test(amount)) {
    throw new BadValue('is in another currency. The store sells in US dollars.');
  }
  const isDollarThousands = cell.startsWith('$') && amount.includes(',');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amount) && !isDollarThousands) {
    throw new BadValue('could be thousands or a fraction. Write it with cents, like 1299.00.');
  }
  const cents = parseDollars(
    DECIMAL_COMMA.test(amount)
      ? amount.replaceAll('.', '').replace(',', '.')
      : amount.replace(/(?<=\.\d\d)0+$/, ''),
  );
  if (cents === null || /^0\d*,\d{3}/.test(amount)) {
    throw new BadValue('is not a price. Write it like 19.99.');
  }
  if (cents > MAX_CENTS) throw new BadValue(`is more than ${formatCents(MAX_CENTS)}.`);
  return cents;
}

/** A whole number, which may be negative. @type {Reader<number>} */
export function count(cell) {
  const plain = cell
    .replace(DIGIT_SPACING, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace('−', '-');
  if (/^[+-]?\d{1,3}\.\d{3}$/.test(plain)) {
    throw new BadValue('could be thousands or a fraction. Write it like 1200.');
  }
  const [, whole] =
    /^([+-]?(?:\d+|\d{1,3}(?:,\d{3})+|\d{1,3}(?:\.\d{3})+))(?:[.,]00?)?$/.exec(plain) ?? [];
  if (!whole) throw new BadValue('is not a whole number.');
  const number = Number(whole.replace(/[.,]/g, ''));
  if (number > MAX_STOCK) throw new BadValue(`is more than ${withCommas(MAX_STOCK)}.`);
  return number || 0;
}

/**
 * Reads one of some words, in any case, as what it stands for.
 * @template Value
 * @param {Record<string, Value>} meanings
 * @param {string} [expected]
 * @returns {Reader<Value>}
 */
export const wordFor =
  (meanings, expected = `one of ${Object.keys(meanings).join(', ')}`) =>
  (cell) => {
    const word = withoutPointZero(cell).toLowerCase();
    if (!Object.hasOwn(meanings, word)) throw new BadValue(`is not ${expected}.`);
    return meanings[word];
  };

/** @type {<Word extends string>(words: readonly Word[]) => Reader<Word>} */
export const among = (words) => wordFor(Object.fromEntries(words.map((word) => [word, word])));

export const flag = wordFor(
  { true: true, yes: true, y: true, 1: true, false: false, no: false, n: false, 0: false },
  'TRUE or FALSE',
);

/** Names parted by commas, where `\,` is a comma within a name. @type {Reader<string[]>} */
export const list = (cell) =>
  (cell.match(/(?:\\[\\,]|[^,])+/g) ?? [])
    .map((name) => name.replace(/\\([\\,])/g, '$1').trim())
    .filter(Boolean);

/** The cell that `list` reads back. @param {readonly string[]} names */
export const listCell = (names) => names.map((name) => name.replace(/[\\,]/g, '\\$&')).join(', ');

/** A link as shops write them, perhaps with spaces or without its scheme. @type {Reader<string>} */
export const link = (cell) => cell.replace(/^\/\//, 'https://').replaceAll(' ', '%20');
