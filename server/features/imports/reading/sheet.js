/** @import { Row, Table } from '../../../adapters/spreadsheet/readTable.js' */
/** @import { Notes } from '../notes.js' */
/** @import { Reader } from '../values.js' */
import { foldHeader } from '../../../adapters/spreadsheet/readTable.js';
import { brokenRule } from '../../../refusals.js';
import { fieldErrors } from '../../../rules/fields.js';
import { quoted } from '../notes.js';
import { BadValue } from '../values.js';

/** Sizes, types and tags repeat all the way down, and need checking only once. */
const CELLS_REMEMBERED = 2000;

/** A table whose columns are read by name. A cell that cannot be read is noted as a fault. */
export class Sheet {
  #table;

  /**
   * @param {Table} table
   * @param {Notes} notes
   */
  constructor(table, notes) {
    this.#table = table;
    this.headers = table.headers;
    this.rows = table.rows;
    this.notes = notes;
  }

  /** @param {string} name */
  has(name) {
    return this.headers.includes(foldHeader(name));
  }

  /**
   * Reads the first of `names` that the file has, or gives undefined for every row.
   * @template Value
   * @param {string | string[]} names
   * @param {Reader<Value>} read
   * @param {object} [rule] The constraints that the product editor holds this value to.
   * @returns {(row: Row) => Value | undefined}
   */
  column(names, read, rule) {
    const header = [names]
      .flat()
      .map(foldHeader)
      .find((name) => this.headers.includes(name));
    if (!header) return () => undefined;
    const index = this.headers.indexOf(header);
    const written = this.#table.writtenHeaders[index];
    if (this.headers.lastIndexOf(header) !== index) {
      throw brokenRule('bad_file', `The file has two columns named "${written}". Remove one.`);
    }
    const passed = new Set();
    const faultyRows = new Set();
    return ({ number, cells }) => {
      if (faultyRows.has(number)) return undefined;
      const cell = cells[index];
      try {
        if (cell.includes('\0')) throw new BadValue('holds a character that is not text.');
        const value = read(cell);
        if (cell && rule && !passed.has(cell)) {
          const broken = fieldErrors({ value: rule }, { value });
          if (broken) throw new BadValue(`cannot be used. ${broken.value}`);
          if (passed.size < CELLS_REMEMBERED) passed.add(cell);
        }
        return value;
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        faultyRows.add(number);
        this.notes.fault(number, written, `${quoted(cell)} ${error.message}`);
        return undefined;
      }
    };
  }
}
