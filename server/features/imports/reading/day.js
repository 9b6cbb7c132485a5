import { DateTime } from 'luxon';
import { BadValue } from '../values.js';

const FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'M/d/yyyy',
  'd/M/yyyy',
  'M/d/yy',
  'd/M/yy',
  'd.M.yyyy',
  'd MMM yyyy',
];
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d.*$/;

/** The start of a day in UTC, in milliseconds, from a date that can be read only one way. @param {string} cell */
export function day(cell) {
  const date = cell.replace(TIME_OF_DAY, '');
  const readings = FORMATS.map((format) =>
    DateTime.fromFormat(date, format, { zone: 'utc', locale: 'en-US' }),
  );
  const [first, other] = new Set(readings.filter(({ isValid }) => isValid).map(Number));
  if (first !== undefined && other === undefined) return first;
  const cause = first === undefined ? 'is not a date' : 'could be more than one date';
  throw new BadValue(`${cause}. Write it like 2027-03-01.`);
}
