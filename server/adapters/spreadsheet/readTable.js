import { isUtf8 } from 'node:buffer';
import { brokenRule } from '../../refusals.js';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the header may be, below a title and notes. */
const MAX_HEADER_ROW = 30;
/** Each is past what a spreadsheet holds, and keeps a freak file from taking minutes or gigabytes. */
const MAX_ROWS = 2_000_000;
const MAX_SEPARATORS_IN_LINE = 100_000;
/** Short rows are filled out to the header's width, so a small file could ask for any number. */
const MAX_CELLS_PER_CHARACTER = 10;
/** The apostrophe that keeps a spreadsheet from running a cell as a formula. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@\t\r＝＋－＠])/;

/**
 * @typedef {object} Row
 * @property {number} number As a spreadsheet shows it: the file's first row is 1.
 * @property {string[]} cells Trimmed, and one for each header.
 */

/**
 * @typedef {object} Table
 * @property {string[]} headers In lower case, with single spaces between words.
 * @property {string[]} writtenHeaders As the file has them, for messages.
 * @property {Row[]} rows Those below the header that are not empty.
 */

/** @param {string} header */
export const foldHeader = (header) =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim();

/**
 * Reads a CSV file as spreadsheets save it: UTF-8, UTF-16 or Windows-1252, with any usual
 * separator, and perhaps a title above the header. Refuses a file whose rows are broken.
 * @param {Uint8Array} bytes
 * @param {(headers: string[]) => boolean} isHeaderRow Is given each early row, folded.
 * @returns {Promise<Table | null>} Null when no row is the header.
 */
export async function readTable(bytes, isHeaderRow) {
  const [{ legacyHookDecode }, { default: Papa }] = await Promise.all([
    import('@exodus/bytes/encoding.js'),
    import('papaparse'),
  ]);
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = decoded.replace(/\r\n?/g, '\n');

  for (const delimiter of SEPARATORS) {
    if (widestLine(text, delimiter) > MAX_SEPARATORS_IN_LINE) throw tooLarge('columns');
    const dialect = { delimiter, newline: /** @type {const} */ ('\n') };
    /** @type {string[][]} */
    const top = Papa.parse(text, { ...dialect, preview: MAX_HEADER_ROW, fastMode: false }).data;
    const headerIndex = top.findIndex((cells) => isHeaderRow(cells.map(foldHeader)));
    if (headerIndex === -1) continue;

    const writtenHeaders = top[headerIndex].map((header) => header.trim());
    const headers = writtenHeaders.map(foldHeader);
    /** @type {Row[]} */
    const rows = [];
    let number = 0;
    Papa.parse(text, {
      ...dialect,
      /** @param {import('papaparse').ParseStepResult<string[]>} parsed */
      step({ data, errors }) {
        number += 1;
        if (number <= headerIndex + 1) return;
        if (number > MAX_ROWS) throw tooLarge('rows');
        if (rows.length * headers.length > text.length * MAX_CELLS_PER_CHARACTER)
          throw tooLarge('columns');
        if (errors.length > 0) throw brokenRow(number, 'has a quotation mark that is not closed');
        if (!data.some(Boolean)) return;
        const cells = toCells(data, headers.length, number);
        const isRepeatedHeader = cells.every((cell, column) => cell === writtenHeaders[column]);
        if (cells.some(Boolean) && !isRepeatedHeader) rows.push({ number, cells });
      },
    });
    return { headers, writtenHeaders, rows };
  }
  return null;
}

/** The most separators on any one line. @type {(text: string, separator: string) => number} */
function widestLine(text, separator) {
  let [widest, count, lineEnd] = [0, 0, -1];
  for (let at = text.indexOf(separator); at !== -1; at = text.indexOf(separator, at + 1)) {
    if (at > lineEnd) {
      const next = text.indexOf('\n', at);
      [count, lineEnd] = [0, next === -1 ? text.length : next];
    }
    widest = Math.max(widest, ++count);
  }
  return widest;
}

const tooLarge = (/** @type {'rows' | 'columns'} */ parts) =>
  brokenRule('bad_file', `The file has too many ${parts}. Delete the empty ones, or split it.`);

/**
 * @param {string[]} values
 * @param {number} width
 * @param {number} number
 */
function toCells(values, width, number) {
  if (values.slice(width).some((value) => value.trim())) {
    throw brokenRow(
      number,
      `has more cells than the header's ${width}. Put quotation marks around a value that holds the separator`,
    );
  }
  const cells = new Array(width);
  for (let column = 0; column < width; column += 1) {
    cells[column] = values[column] ? values[column].trim().replace(FORMULA_ESCAPE, '') : '';
  }
  return /** @type {string[]} */ (cells);
}

/** @type {(number: number, fault: string) => Error} */
const brokenRow = (number, fault) => brokenRule('bad_file', `Row ${number} ${fault}.`);
