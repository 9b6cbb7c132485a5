/** @import { Listing } from '../listing.js' */
import { readTable } from '../../../adapters/spreadsheet/readTable.js';
import { brokenRule } from '../../../refusals.js';
import { productRules } from '../../../rules/catalog.js';
import { fieldErrors } from '../../../rules/fields.js';
import { MAX_VARIANTS } from '../../../rules/limits.js';
import { itemName } from '../../../rules/variantChoice.js';
import { Notes, quoted } from '../notes.js';
import { TOO_MANY_VARIANTS } from './combinations.js';
import { isEtsy, readEtsy } from './etsy.js';
import { Sheet } from './sheet.js';
import { isShopify, readShopify } from './shopify.js';
import { isWooCommerce, readWooCommerce } from './woocommerce.js';

/** Rows to write in one transaction: a few milliseconds' worth. */
const BATCH_ROWS = 250;

const FORMATS = /** @type {const} */ ([
  { name: 'Shopify', recognizes: isShopify, read: readShopify },
  { name: 'WooCommerce', recognizes: isWooCommerce, read: readWooCommerce },
  { name: 'Etsy', recognizes: isEtsy, read: readEtsy },
]);

const UNKNOWN_FORMAT =
  'This is not a Shopify, WooCommerce or Etsy product file. It needs to be CSV, with English headers that include Handle (Shopify), Name and Regular price (WooCommerce), or TITLE and CURRENCY_CODE (Etsy). Save an Excel or Numbers workbook as CSV first.';

/** @param {string[]} headers */
const formatOf = (headers) => FORMATS.find((format) => format.recognizes(headers));

/**
 * Reads and checks all that can be checked without the store. Refuses a file with any fault.
 * Each batch of listings is kept as JSON, which takes far less memory.
 * @param {Uint8Array} bytes
 * @param {number} now
 */
export async function readCatalog(bytes, now) {
  const table = await readTable(bytes, (headers) => Boolean(formatOf(headers)));
  const format = table && formatOf(table.headers);
  if (!table || !format) throw brokenRule('bad_file', UNKNOWN_FORMAT);
  if (table.rows.length === 0)
    throw brokenRule('bad_file', 'The file has a header, but no products.');

  const notes = new Notes();
  dropTotals(table.rows, notes);
  const batches = [];
  let total = 0;
  for (const batch of inBatches(format.read(new Sheet(table, notes), now))) {
    for (const listing of batch) finish(listing, notes);
    total += batch.length;
    batches.push(JSON.stringify(batch));
  }
  notes.refuseFaults();
  return { about: { format: format.name, total, notes: notes.groups }, batches };
}

/**
 * A line of sums added under a sheet would otherwise go on sale as a product.
 * @param {import('../../../adapters/spreadsheet/readTable.js').Row[]} rows
 * @param {Notes} notes
 */
function dropTotals(rows, notes) {
  const { number, cells } = rows[rows.length - 1];
  const words = cells.filter((cell) => /\p{L}/u.test(cell));
  if (words.length !== 1 || !/^(?:grand )?totals?:?$/i.test(words[0])) return;
  rows.pop();
  notes.atRow('skipped', number, 'a row of totals');
}

/** @param {Iterable<Listing>} listings */
function* inBatches(listings) {
  /** @type {Listing[]} */
  let batch = [];
  let rows = 0;
  for (const listing of listings) {
    batch.push(listing);
    rows += 1 + listing.variants.length;
    if (rows < BATCH_ROWS) continue;
    yield batch;
    [batch, rows] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

const { optionNames, imageUrls } = productRules;

/**
 * The rules and adjustments that are the same for every format.
 * @param {Listing} listing
 * @param {Notes} notes
 */
function finish({ row, handle, fields, variants }, notes) {
  const name = fields.title ?? handle;
  const faults = fieldErrors({ optionNames, imageUrls }, fields);
  if (faults?.optionNames) notes.fault(row, 'Options', faults.optionNames);
  if (faults?.imageUrls) notes.fault(row, 'Images', faults.imageUrls);
  if (variants.length > MAX_VARIANTS) notes.fault(row, 'Options', TOO_MANY_VARIANTS);

  /** @type {Map<string, number>} */
  const rowByName = new Map();
  for (const variant of variants) {
    const { sku = '', label = variant.values.join(' / '), priceCents, archived } = variant.fields;
    const described = itemName({ title: name, label });
    const earlier = rowByName.get(label.toLowerCase());
    if (earlier) {
      const cause = `${quoted(described)} is also on row ${earlier}. Each variant needs option values of its own.`;
      notes.fault(variant.row, 'Options', cause);
    }
    rowByName.set(label.toLowerCase(), variant.row);
    if (priceCents === 0 && !archived) {
      variant.fields.archived = true;
      notes.atRow('noPrice', variant.row, described);
    }
    if (variant.stock !== undefined && variant.stock < 0) {
      notes.atRow('negativeStock', variant.row, `${described} had ${variant.stock}`);
      variant.stock = 0;
    }
    if (/^\d[.,]\d+E\+\d+$/.test(sku)) notes.atRow('roundedSku', variant.row, sku);
  }
}
