/** @import { Row } from '../../../adapters/spreadsheet/readTable.js' */
/** @import { ListedVariant, Listing } from '../listing.js' */
/** @import { Sheet } from './sheet.js' */
import { foldHeader } from '../../../adapters/spreadsheet/readTable.js';
import { productRules } from '../../../rules/catalog.js';
import { fromHtml } from '../descriptions.js';
import { quoted } from '../notes.js';
import {
  count,
  link,
  list,
  money,
  text,
  unlessBlank,
  withoutPointZero,
  wordFor,
} from '../values.js';
import { NAME, NAMES, SKU, TAGS } from './columns.js';
import { combinations, TOO_MANY_VARIANTS } from './combinations.js';
import { day } from './day.js';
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

/** @param {string[]} headers */
export const isWooCommerce = (headers) =>
  headers.includes('regular price') && ['name', 'id', 'sku'].some((name) => headers.includes(name));

/** @param {Sheet} sheet */
const columnsOf = (sheet) => ({
  id: sheet.column('ID', withoutPointZero, SKU[1]),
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
  saleStarts: sheet.column('Date sale price starts', unlessBlank(day)),
  saleEnds: sheet.column('Date sale price ends', unlessBlank(day)),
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
    .sort((a, b) => Number(a) - Number(b))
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
      : { optionNames: sheet.has('Type') ? [] : undefined, variants: [readOffer(reading, row)] };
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
 * A variation's attributes, under the names that its parent has for them.
 * @type {(reading: Reading, row: Row, offered: string[]) => Map<string, string[]>}
 */
function choicesOf(reading, row, offered) {
  const chosen = new Map();
  for (const [written, values] of attributesOf(reading, row)) {
    const name = offered.find((one) => foldHeader(one) === foldHeader(written));
    if (!name && offered.length > 0) {
      reading.sheet.notes.fault(row.number, 'Attributes', `Its parent has no ${quoted(written)}.`);
    }
    chosen.set(name ?? written, values.length > 0 ? [values.join(', ')] : []);
  }
  return chosen;
}

/**
 * A variation that leaves an attribute blank stands for each of its parent's values.
 * @type {(reading: Reading, parent: Row, rows: Row[]) => { optionNames: string[], variants: ListedVariant[] }}
 */
function readVariations(reading, parent, rows) {
  const { sheet, cells } = reading;
  const offered = attributesOf(reading, parent);
  const variations = rows.map((row) => ({
    row,
    chosen: choicesOf(reading, row, [...offered.keys()]),
  }));
  const optionNames = [...new Set(variations.flatMap(({ chosen }) => [...chosen.keys()]))];
  /** @type {Map<string, ListedVariant>} */
  const variants = new Map();

  for (const { row, chosen } of variations) {
    const choices = optionNames.map(
      (name) => [chosen.get(name), offered.get(name)].find((values) => values?.length) ?? ['Any'],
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
