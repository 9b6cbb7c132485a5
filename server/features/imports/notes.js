/** @import { Findings } from '../../rules/shapes/imports.js' */
import { brokenRule } from '../../refusals.js';
import { findingLines } from '../../rules/imports.js';
import { counted } from '../../rules/wording.js';

const LINES_KEPT = 500;
const FAULTS_SHOWN = 20;
const QUOTED_LENGTH = 60;

/** In the order that the report lists them. */
const TITLES = {
  skipped: 'Skipped',
  overwritten: 'Overwritten by the file',
  stockSet: 'Stock set from the file',
  stockHeld: 'Stock kept at what unpaid orders hold',
  noPrice: 'Archived, as the price is $0',
  nothingToSell: 'Archived, as no variant is left to sell',
  optionsChanged: "Archived, as the product's options changed",
  negativeStock: 'Negative stock read as 0',
  draft: 'Drafts, as they were not published',
  giftCard: 'Drafts, as the store issues no gift cards',
  hidden: 'Hidden from the old catalog, and listed here',
  notShipped: 'Needed no shipping before, and are shipped here',
  saleOver: 'Sale price left out, as the sale is not on today',
  anyOption: '"Any" options made into a variant for each value',
  onePrice: "One price for every variation, so check each variant's",
  skusLeftOut: 'SKUs left out, as the file does not say which variation has which',
  roundedSku: 'SKUs that a spreadsheet seems to have rounded',
  collection: 'New collections',
  tagged: 'Color and finish tags added',
  added: 'New products',
};

/** @typedef {keyof typeof TITLES} NoteKind */
/** @typedef {Map<NoteKind | 'fault', Omit<Findings, 'title'>>} NoteGroups */

/** A value as a message shows it. @param {string} text */
export const quoted = (text) =>
  JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);

/** What an import has to tell: its adjustments, and the faults that stop it. */
export class Notes {
  /** @param {NoteGroups} [groups] Those of an earlier step. */
  constructor(groups = new Map()) {
    this.groups = structuredClone(groups);
  }

  /** @type {(kind: NoteKind | 'fault', line: string) => void} */
  add(kind, line) {
    const group = this.groups.get(kind) ?? { count: 0, lines: [] };
    this.groups.set(kind, group);
    group.count += 1;
    if (group.lines.length < LINES_KEPT) group.lines.push(line);
  }

  /** @type {(kind: NoteKind, row: number, text: string | undefined) => void} */
  atRow(kind, row, text) {
    this.add(kind, text ? `Row ${row}: ${text}` : `Row ${row}`);
  }

  /** @type {(row: number, column: string, cause: string) => void} */
  fault(row, column, cause) {
    this.add('fault', `Row ${row}, ${column}: ${cause}`);
  }

  refuseFaults() {
    const faults = this.groups.get('fault');
    if (!faults) return;
    const lines = findingLines(faults, FAULTS_SHOWN);
    const heading = `The file has ${counted(faults.count, 'problem')}.`;
    throw brokenRule('bad_file', [heading, ...lines].join('\n'));
  }

  /** @returns {Findings[]} */
  findings() {
    return Object.entries(TITLES).flatMap(([kind, title]) => {
      const group = this.groups.get(/** @type {NoteKind} */ (kind));
      return group ? [{ title, ...group }] : [];
    });
  }
}
