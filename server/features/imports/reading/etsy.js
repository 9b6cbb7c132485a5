/** @import { Listing } from '../listing.js' */
/** @import { Sheet } from './sheet.js' */
import { productRules, tidyTags } from '../../../rules/catalog.js';
import { BadValue, count, list, money, text, unlessBlank } from '../values.js';
import { IMAGE, NAME, NAMES, TITLE } from './columns.js';
import { combinations, TOO_MANY_VARIANTS } from './combinations.js';
import { implyTags } from './impliedTags.js';
import { titleNamer } from './titles.js';

/** @param {string[]} headers */
export const isEtsy = (headers) => headers.includes('title') && headers.includes('currency code');

/** @param {string} cell */
function dollarsOnly(cell) {
  if (cell && cell.toUpperCase() !== 'USD') {
    throw new BadValue('is another currency. The store sells in US dollars.');
  }
}

const tags = (/** @type {string} */ cell) => tidyTags(list(cell.replaceAll('_', ' ')));

/**
 * One row a listing, with one price and one quantity for all its variations.
 * @param {Sheet} sheet
 * @returns {Generator<Listing>}
 */
export function* readEtsy(sheet) {
  const cells = {
    title: sheet.column('TITLE', ...TITLE),
    description: sheet.column('DESCRIPTION', text, productRules.description),
    price: sheet.column('PRICE', unlessBlank(money)),
    currency: sheet.column('CURRENCY_CODE', dollarsOnly),
    quantity: sheet.column('QUANTITY', unlessBlank(count)),
    tags: sheet.column('TAGS', tags, productRules.tags),
    materials: sheet.column('MATERIALS', tags, productRules.tags),
    skus: sheet.column('SKU', ...NAMES),
    images: sheet.headers
      .filter((header) => /^image ?\d+$/.test(header))
      .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
      .map((header) => sheet.column(header, ...IMAGE)),
    variations: [1, 2].map((number) => ({
      type: sheet.column(`VARIATION ${number} TYPE`, ...NAME),
      name: sheet.column(`VARIATION ${number} NAME`, ...NAME),
      values: sheet.column(`VARIATION ${number} VALUES`, ...NAMES),
    })),
  };
  const nameByTitle = titleNamer();

  for (const row of sheet.rows) {
    cells.currency(row);
    const title = cells.title(row);
    const { handle, titleKey } = nameByTitle(title ?? '');
    const axes = cells.variations
      .map(({ type, name, values }, axis) => ({
        name: name(row) || type(row) || `Option ${axis + 1}`,
        values: [...new Set(values(row))],
      }))
      .filter(({ values }) => values.length > 0);
    const choices = combinations(axes.map(({ values }) => values)) ?? [];
    if (choices.length === 0)
      sheet.notes.fault(row.number, 'VARIATION 1 VALUES', TOO_MANY_VARIANTS);
    const [priceCents, quantity, skus = []] = [
      cells.price(row),
      cells.quantity(row),
      cells.skus(row),
    ];
    if (choices.length > 1) sheet.notes.atRow('onePrice', row.number, title);
    if (skus.length > 1) sheet.notes.atRow('skusLeftOut', row.number, title);
    const imageUrls = cells.images.flatMap((read) => read(row) ?? []);
    const named = cells.tags(row);

    /** @type {Listing} */
    const listing = {
      row: row.number,
      handle,
      sourceKeys: [`etsy:${titleKey}`],
      fields: {
        title,
        description: cells.description(row),
        tags: named && tidyTags([...named, ...(cells.materials(row) ?? [])]),
        imageUrls: imageUrls.length > 0 ? imageUrls : undefined,
        optionNames: sheet.has('VARIATION 1 VALUES') ? axes.map(({ name }) => name) : undefined,
      },
      collections: [],
      variants: choices.map((values) => ({
        row: row.number,
        values,
        stock: choices.length > 1 && quantity ? undefined : quantity,
        fields: { priceCents, sku: skus.length === 1 ? skus[0] : undefined },
      })),
    };
    implyTags(listing, sheet.notes);
    yield listing;
  }
}
