/** @import { Row } from '../../../adapters/spreadsheet/readTable.js' */
/** @import { ListedVariant, Listing } from '../listing.js' */
/** @import { Sheet } from './sheet.js' */
import { productRules } from '../../../rules/catalog.js';
import { fromHtml } from '../descriptions.js';
import { quoted } from '../notes.js';
import { BadValue, count, link, list, money, text, unlessBlank, wordFor } from '../values.js';
import { NAME, NAMES, SKU, TAGS } from './columns.js';
import { combinations, TOO_MANY_VARIANTS } from './combinations.js';
import { implyTags } from './impliedTags.js';
import { titleNamer } from './titles.js';

const SOLD_HERE = ['simple', 'variable', 'variation'];
const DAY_MS = 86_400_000;

const isLive = wordFor({ 1: true, true: true, 0: false, false: false, '-1': false, 2: false });
const isInStock = wordFor({ 1: true, true: true, backorder: true, 0: false, false: false });
/** The exporter writes a line break as `\n`. */
const description = (/** @type {string} */ cell) => fromHtml(cell.replace(/\n?\\n/g, '\n').trim());
/** "Resin > Molds" puts a product in both. */
const categories = (/** @type {string} */ cell) =>
  list(cell)
    .flatMap((path) => path.split('>').map((name) => fromHtml(name.trim())))
    .filter((name) => name && name !== 'Uncategorized');

/** @param {string} cell */
function date(cell) {
  if (!/^\d{4}-\d\d-\d\d/.test(cell) || Number.isNaN(Date.parse(cell.slice(0, 10)))) {
    throw new BadValue('could be more than one date. Write it like 2027-03-01.');
  }
  return Date.parse(cell.slice(0, 10));
}

/** @param {string[]} headers */
export const isWooCommerce = (headers) =>
  headers.includes('name') && headers.includes('regular price');

/** @param {Sheet} sheet */
const columnsOf = (sheet) => ({
  id: sheet.column('ID', ...SKU),
  sku: sheet.column('SKU', ...SKU),
  types: sheet.column('Type', (cell) => list(cell.toLowerCase())),
  parent: sheet.column('Parent', text),
  name: sheet.column('Name', text),
  title: sheet.column('Name', unlessBlank(fromHtml), productRules.title),
  summary: sheet.column('Short description', description, productRules.description),
  description: sheet.column('Description', description, productRules.description),
  // Older exporters put an apostrophe on both sides of -1.
  isLive: sheet.column(
    'Published',
    unlessBlank((cell) => isLive(cell.replace(/'$/, ''))),
  ),
  visibility: sheet.column('Visibility in catalog', text),
  regular: sheet.column('Regular price', (cell) => (cell ? money(cell) : 0)),
  sale: sheet.column('Sale price', unlessBlank(money)),
  saleStarts: sheet.column('Date sale price starts', unlessBlank(date)),
  saleEnds: sheet.column('Date sale price ends', unlessBlank(date)),
  isInStock: sheet.column('In stock?', unlessBlank(isInStock)),
  stock: sheet.column('Stock', (cell) => (cell && cell !== 'parent' ? count(cell) : undefined)),
  categories: sheet.column('Categories', categories, NAMES[1]),
  tags: sheet.column('Tags', ...TAGS),
  images: sheet.column(
    'Images',
    unlessBlank((cell) => list(cell).map(link)),
    productRules.imageUrls,
  ),
  attributes: sheet.headers
    .flatMap((header) => /^attribute (\d+) name$/.exec(header)?.[1] ?? [])
    .map((number) => ({
      name: sheet.column(`Attribute ${number} name`, ...NAME),
      values: sheet.column(`Attribute ${number} value(s)`, ...NAMES),
    })),
});

/** @typedef {{ sheet: Sheet, cells: ReturnType<typeof columnsOf>, now: number }} Reading */

/**
 * @param {Sheet} sheet
 * @param {number} now Decides which sales are on.
 * @returns {Generator<Listing>}
 */
export function* readWooCommerce(sheet, now) {
  const cells = columnsOf(sheet);
  const reading = { sheet, cells, now };
  const nameByTitle = titleNamer();

  for (const { row, variations } of families(reading)) {
    const title = cells.title(row);
    const { handle, titleKey } = nameByTitle(title ?? '');
    const [id, sku, isPublished] = [cells.id(row), cells.sku(row), cells.isLive(row)];
    const keys = [id && `id:${id}`, sku && `sku:${sku}`].filter(Boolean);
    const texts = [cells.summary(row), cells.description(row)].filter((part) => part !== undefined);
    const { optionNames, variants } = variations
      ? readVariations(reading, row, variations)
      : { optionNames: [], variants: [readOffer(reading, row)] };
    if (isPublished === false) sheet.notes.atRow('draft', row.number, title);
    else if (cells.visibility(row) === 'hidden') sheet.notes.atRow('hidden', row.number, title);

    /** @type {Listing} */
    const listing = {
      row: row.number,
      handle,
      sourceKeys: (keys.length > 0 ? keys : [titleKey]).map((key) => `woocommerce:${key}`),
      fields: {
        title,
        description: texts.length > 0 ? [...new Set(texts)].join('\n\n').trim() : undefined,
        tags: cells.tags(row),
        imageUrls: cells.images(row),
        optionNames,
        status: isPublished === undefined ? undefined : isPublished ? 'active' : 'draft',
      },
      collections: cells.categories(row) ?? [],
      variants,
    };
    implyTags(listing, sheet.notes, variations ? undefined : attributesOf(reading, row));
    yield listing;
  }
}

/**
 * The rows of products that can be sold here, each variable one with its variations.
 * @param {Reading} reading
 */
function families({ sheet, cells }) {
  /** @type {{ row: Row, variations: Row[] | null }[]} */
  const found = [];
  /** @type {Map<string, Row[] | null>} */
  const byReference = new Map();
  const variationRows = [];
  for (const row of sheet.rows) {
    const [type = 'simple', ...extras] = cells.types(row) ?? [];
    const reason = SOLD_HERE.includes(type)
      ? extras.includes('downloadable') && 'downloadable'
      : type;
    if (reason) sheet.notes.atRow('skipped', row.number, `${cells.name(row)} is ${reason}`);
    if (type === 'variation') {
      if (!reason) variationRows.push(row);
      continue;
    }
    const variations = type === 'variable' ? [] : null;
    if (!reason) found.push({ row, variations });
    const id = cells.id(row);
    if (id && byReference.has(`id:${id}`)) {
      sheet.notes.fault(row.number, 'ID', `${quoted(id)} is also an earlier row's.`);
    }
    for (const reference of [id && `id:${id}`, cells.sku(row)]) {
      if (reference) byReference.set(reference, variations);
    }
  }
  for (const row of variationRows) {
    const parent = cells.parent(row) ?? '';
    if (!byReference.has(parent)) {
      sheet.notes.fault(row.number, 'Parent', `${quoted(parent)} is not a product in this file.`);
    } else if (!byReference.get(parent)?.push(row)) {
      sheet.notes.atRow('skipped', row.number, `${cells.name(row)} has no variable parent`);
    }
  }
  return found.filter(({ row, variations }) => {
    const isEmpty = variations?.length === 0;
    if (isEmpty) sheet.notes.atRow('skipped', row.number, `${cells.name(row)} has no variations`);
    return !isEmpty;
  });
}

/** @type {(reading: Reading, row: Row) => Map<string, string[]>} */
const attributesOf = ({ cells }, row) =>
  new Map(
    cells.attributes.flatMap(({ name, values }) => {
      const attribute = name(row);
      return attribute ? [/** @type {const} */ ([attribute, values(row) ?? []])] : [];
    }),
  );

/**
 * A variation that leaves an attribute blank stands for each of its parent's values.
 * @type {(reading: Reading, parent: Row, rows: Row[]) => { optionNames: string[], variants: ListedVariant[] }}
 */
function readVariations(reading, parent, rows) {
  const { sheet, cells } = reading;
  const offered = attributesOf(reading, parent);
  const variations = rows.map((row) => ({ row, chosen: attributesOf(reading, row) }));
  const optionNames = [...new Set(variations.flatMap(({ chosen }) => [...chosen.keys()]))];
  /** @type {Map<string, ListedVariant>} */
  const variants = new Map();

  for (const { row, chosen } of variations) {
    const choices = optionNames.map((name) =>
      chosen.get(name)?.length
        ? [String(chosen.get(name)?.join(', '))]
        : offered.get(name)?.length
          ? (offered.get(name) ?? [])
          : ['Any'],
    );
    const covered = combinations(choices) ?? [];
    if (covered.length === 0) sheet.notes.fault(row.number, 'Attributes', TOO_MANY_VARIANTS);
    const isShared = covered.length > 1;
    if (isShared) sheet.notes.atRow('anyOption', row.number, cells.name(row));
    const offer = readOffer(reading, row);
    offer.fields.imageUrl = cells.images(row)?.[0];
    if (cells.isLive(row) === false && cells.isLive(parent) !== false) offer.fields.archived = true;
    for (const values of covered) {
      if (isShared && variants.has(values.join('\n'))) continue;
      const stock = isShared && offer.stock ? undefined : offer.stock;
      variants.set(values.join('\n'), { ...offer, fields: { ...offer.fields }, values, stock });
    }
  }
  return { optionNames, variants: [...variants.values()] };
}

/** @type {(reading: Reading, row: Row) => ListedVariant} */
function readOffer({ sheet, cells, now }, row) {
  const [regular, sale] = [cells.regular(row), cells.sale(row)];
  const isOn =
    sale !== undefined &&
    now >= (cells.saleStarts(row) ?? 0) &&
    now < (cells.saleEnds(row) ?? Infinity) + DAY_MS;
  if (sale !== undefined && !isOn) sheet.notes.atRow('saleOver', row.number, cells.name(row));
  return {
    row: row.number,
    values: [],
    stock: cells.stock(row) ?? (cells.isInStock(row) === false ? 0 : undefined),
    fields: {
      sku: cells.sku(row),
      priceCents: isOn ? sale : regular,
      compareAtCents: (isOn && regular) || null,
    },
  };
}
