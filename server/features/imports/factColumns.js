/** @import { Facts } from '../../rules/shapes/catalog.js' */
/** @import { Reader } from './values.js' */
import { GLITTER_CUTS, MAX_MEASURE, NET_UNITS, SUITS } from '../../rules/facts.js';
import { among, BadValue, flag, list, listCell } from './values.js';

/** @type {Reader<number>} */
function measure(cell) {
  if (/^[1-9]\d{0,2},\d{3}$/.test(cell)) {
    throw new BadValue('could be thousands or a fraction. Write it like 1250 or 1.25.');
  }
  const number = Number(cell.replace(',', '.'));
  if (!(number > 0 && number <= MAX_MEASURE)) throw new BadValue('is not a number above 0.');
  return number;
}

export const flagCell = (/** @type {boolean} */ value) => (value ? 'TRUE' : 'FALSE');

const cut = among(Object.keys(GLITTER_CUTS));
const MEASURE = { read: measure, write: String };
const FLAG = { read: flag, write: flagCell };

/**
 * Each craft fact has a column for the product, and one with "Variant" in front.
 * @type {Record<keyof Facts, { header: string, read: Reader<unknown>, write: (value: never) => string }>}
 */
export const FACT_COLUMNS = {
  netAmount: { header: 'Net Amount', ...MEASURE },
  netUnit: { header: 'Net Unit', read: among(NET_UNITS), write: String },
  // A spreadsheet would turn a bare 1/12 into a date.
  cut: {
    header: 'Glitter Cut',
    read: (cell) => cut(cell.replace(/ ?(?:in|")$/i, '')),
    write: (fraction) => `${fraction} in`,
  },
  suits: { header: 'Suits', read: (cell) => list(cell).map(among(SUITS)), write: listCell },
  skinSafe: { header: 'Skin Safe', ...FLAG },
  flammable: { header: 'Flammable', ...FLAG },
  lengthIn: { header: 'Mold Length (in)', ...MEASURE },
  widthIn: { header: 'Mold Width (in)', ...MEASURE },
  depthIn: { header: 'Mold Depth (in)', ...MEASURE },
  volumeMl: { header: 'Mold Volume (ml)', ...MEASURE },
};
