/** @import { Facts } from '../../rules/shapes/catalog.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredProduct, StoredVariant } from './stored.js' */
import { toCsv } from '../../adapters/spreadsheet/writeCsv.js';
import { labelOfOptions } from '../../rules/catalog.js';
import { plainDollars } from '../../rules/money.js';
import { toHtml } from './descriptions.js';
import { FACT_COLUMNS, flagCell } from './factColumns.js';
import { exportedImageUrl } from './imageLinks.js';
import { NO_OPTION, ONLY_LABEL } from './listing.js';
import { productPages } from './productPages.js';
import { listCell } from './values.js';

/** @typedef {{ product: StoredProduct, variant?: StoredVariant, position: number, shop: Shop }} Line */
/** @typedef {string | number | null | undefined} Cell */
/** @typedef {(line: Line) => Cell} Column */

/** Filled on a product's first row only. @type {(cell: (product: StoredProduct) => Cell) => Column} */
const ofProduct = (cell) => (line) => (line.position === 0 ? cell(line.product) : '');

/** @type {(cell: (variant: StoredVariant, line: Line) => Cell) => Column} */
const ofVariant = (cell) => (line) => line.variant && cell(line.variant, line);

/** @type {(prefix: string, column: (cell: (owner: { facts: Facts }) => Cell) => Column) => Record<string, Column>} */
const factColumns = (prefix, column) =>
  Object.fromEntries(
    Object.entries(FACT_COLUMNS).map(([name, { header, write }]) => [
      prefix + header,
      column(({ facts }) => {
        const value = facts[/** @type {keyof Facts} */ (name)];
        return value === undefined ? '' : write(/** @type {never} */ (value));
      }),
    ]),
  );

/** A label is written only where the option values do not already say it. @type {(variant: StoredVariant, line: Line) => Cell} */
function ownLabel({ label, options }, { product }) {
  const isImplied =
    options.length === 0 ||
    (label === labelOfOptions(options) && product.optionNames.join() !== NO_OPTION.name);
  return isImplied ? '' : label;
}

/** Shopify's columns, and then ours for what those cannot hold. @type {Record<string, Column>} */
const COLUMNS = {
  Handle: ({ product }) => product.handle,
  Title: ofProduct(({ title }) => title),
  'Body (HTML)': ofProduct(({ description }) => toHtml(description)),
  Type: ofProduct(({ collections }) => collections[0]?.title),
  Tags: ofProduct(({ tags }) => listCell(tags)),
  Published: ofProduct(({ status }) => flagCell(status === 'active')),
  'Option1 Name': ofProduct(({ optionNames }) => optionNames[0] ?? NO_OPTION.name),
  'Option1 Value': ofVariant(
    ({ options, label }, { product }) =>
      options[0] ??
      (product.variants.length === 1 && label === ONLY_LABEL ? NO_OPTION.value : label),
  ),
  'Option2 Name': ofProduct(({ optionNames }) => optionNames[1]),
  'Option2 Value': ofVariant(({ options }) => options[1]),
  'Option3 Name': ofProduct(({ optionNames }) => optionNames[2]),
  'Option3 Value': ofVariant(({ options }) => options[2]),
  'Variant SKU': ofVariant(({ sku }) => sku),
  'Variant Inventory Tracker': ofVariant(() => 'shopify'),
  'Variant Inventory Qty': ofVariant(({ stock }) => stock),
  'Variant Inventory Policy': ofVariant(() => 'deny'),
  'Variant Fulfillment Service': ofVariant(() => 'manual'),
  'Variant Price': ofVariant(({ priceCents }) => plainDollars(priceCents)),
  'Variant Compare At Price': ofVariant(
    ({ compareAtCents: cents }) => cents && plainDollars(cents),
  ),
  'Image Src': ({ product: { imageUrls }, position, shop }) =>
    imageUrls[position] && exportedImageUrl(shop, imageUrls[position]),
  'Image Position': ({ product, position }) => product.imageUrls[position] && position + 1,
  'Variant Image': ofVariant(
    ({ imageUrl }, { shop }) => imageUrl && exportedImageUrl(shop, imageUrl),
  ),
  Status: ofProduct(({ status }) => status),

  'More Collections': ofProduct(({ collections }) =>
    listCell(collections.slice(1).map(({ title }) => title)),
  ),
  'Publish At': ofProduct(({ publishAt }) => publishAt),
  'Ground Only': ofProduct(({ groundOnly }) => flagCell(groundOnly)),
  'Max Per Shopper': ofProduct(({ maxPerShopper }) => maxPerShopper),
  ...factColumns('', ofProduct),
  'Variant Label': ofVariant(ownLabel),
  'Variant Tags': ofVariant(({ tags }) => listCell(tags)),
  'Variant Color': ofVariant(({ colorHex }) => colorHex),
  'Variant Archived': ofVariant(({ archived }) => flagCell(archived)),
  ...factColumns('Variant ', ofVariant),
};

/**
 * The catalog as a Shopify product file, in pieces.
 * @param {Shop} shop
 * @returns {AsyncGenerator<string>}
 */
export async function* exportFile(shop) {
  const columns = Object.values(COLUMNS);
  yield await toCsv([Object.keys(COLUMNS)]);
  for await (const products of productPages(shop)) {
    const rows = products.flatMap((product) =>
      Array.from(
        { length: Math.max(product.variants.length, product.imageUrls.length) },
        (_, position) => {
          const line = { product, variant: product.variants[position], position, shop };
          return columns.map((column) => column(line));
        },
      ),
    );
    yield await toCsv(rows);
  }
}
