/** @import { Row } from '../../../adapters/spreadsheet/readTable.js' */
/** @import { FactChanges, ListedVariant, Listing } from '../listing.js' */
/** @import { Sheet } from './sheet.js' */
import { productRules, toSlug, variantRules } from '../../../rules/catalog.js';
import { FACT_COLUMNS } from '../factColumns.js';
import { NO_OPTION } from '../listing.js';
import { BadValue, count, flag, money, orNull, text, unlessBlank, wordFor } from '../values.js';
import { DESCRIPTION, IMAGE, NAME, NAMES, SKU, TAGS, TITLE } from './columns.js';
import { implyTags } from './impliedTags.js';

const AXES = [1, 2, 3];
const status = wordFor(
  /** @type {const} */ ({
    active: 'active',
    draft: 'draft',
    unlisted: 'draft',
    archived: 'archived',
  }),
);

/** @param {string[]} headers */
export function isShopify(headers) {
  const hasAny = (/** @type {string[]} */ ...names) => names.some((name) => headers.includes(name));
  return (
    (hasAny('handle', 'url handle') && headers.length > 1) ||
    (hasAny('title') && hasAny('variant price', 'option1 name', 'body (html)'))
  );
}

/**
 * Reads the older headers and the newer, and the columns that this store's export adds.
 * @param {Sheet} sheet
 * @returns {Generator<Listing>}
 */
export function* readShopify(sheet) {
  const handleOf = sheet.column(['Handle', 'URL handle'], text);
  const titleOf = sheet.column('Title', text);
  /** @type {Map<string, Row[]>} */
  const groups = new Map();
  for (const row of sheet.rows) {
    const handle = handleOf(row) || toSlug(titleOf(row) ?? '');
    if (!handle) sheet.notes.fault(row.number, 'Handle', 'It is blank, so the row has no product.');
    else if (groups.has(handle)) groups.get(handle)?.push(row);
    else groups.set(handle, [row]);
  }

  // The store's own export lists every tag, and a guess would change what it says.
  const isOwnExport = sheet.has('Variant Tags');
  const readProduct = productReader(sheet);
  const readVariant = variantReader(sheet, isOwnExport);
  for (const [handle, rows] of groups) {
    const variants = rows.map(readVariant).filter((variant) => variant !== undefined);
    const listing = readProduct(handle, rows.find(titleOf) ?? rows[0], rows, variants);
    if (!isOwnExport) implyTags(listing, sheet.notes);
    yield listing;
  }
}

/** @param {Sheet} sheet */
function productReader(sheet) {
  const cells = {
    handle: sheet.column(['Handle', 'URL handle'], text, productRules.handle),
    title: sheet.column('Title', ...TITLE),
    description: sheet.column(['Body (HTML)', 'Description'], ...DESCRIPTION),
    tags: sheet.column('Tags', ...TAGS),
    type: sheet.column('Type', ...NAME),
    collection: sheet.column('Collection', ...NAME),
    moreCollections: sheet.column('More Collections', ...NAMES),
    status: sheet.column('Status', unlessBlank(status)),
    isPublished: sheet.column(['Published', 'Published on online store'], unlessBlank(flag)),
    isGiftCard: sheet.column('Gift Card', unlessBlank(flag)),
    isShipped: sheet.column(['Variant Requires Shipping', 'Requires shipping'], unlessBlank(flag)),
    optionNames: AXES.map((axis) => sheet.column(`Option${axis} Name`, ...NAME)),
    image: sheet.column(['Image Src', 'Product image URL'], ...IMAGE),
    imagePosition: sheet.column('Image Position', unlessBlank(count)),
    publishAt: sheet.column('Publish At', orNull(time)),
    groundOnly: sheet.column('Ground Only', (cell) => Boolean(cell) && flag(cell)),
    maxPerShopper: sheet.column('Max Per Shopper', orNull(count), productRules.maxPerShopper),
    facts: factsReader(sheet, ''),
  };

  /** @type {(row: Row, name: string) => Listing['fields']['status']} */
  function statusOf(row, name) {
    const given = cells.status(row);
    const isPublished = cells.isPublished(row);
    if (given === 'draft' || given === 'archived') return given;
    const reason = (isPublished === false && 'draft') || (cells.isGiftCard(row) && 'giftCard');
    if (!reason) return isPublished ? 'active' : given;
    sheet.notes.atRow(reason, row.number, name);
    return 'draft';
  }

  /** @param {Row[]} rows */
  function imagesOf(rows) {
    const urls = rows
      .map((row, order) => ({
        url: cells.image(row),
        position: cells.imagePosition(row) ?? order + 1,
      }))
      .sort((a, b) => a.position - b.position)
      .flatMap(({ url }) => url ?? []);
    return urls.length > 0 ? urls : undefined;
  }

  /** @type {(handle: string, first: Row, rows: Row[], variants: ListedVariant[]) => Listing} */
  return (handle, first, rows, variants) => {
    const title = cells.title(first);
    const names = cells.optionNames.flatMap((read) => read(first) || []);
    const hasNoOptions = names.join() === NO_OPTION.name && !variants[0]?.fields.label;
    const more = cells.moreCollections(first);
    if (cells.isShipped(first) === false) sheet.notes.atRow('notShipped', first.number, title);
    return {
      row: first.number,
      handle: cells.handle(first) || handle,
      sourceKeys: [],
      fields: {
        title,
        description: cells.description(first),
        tags: cells.tags(first),
        imageUrls: imagesOf(rows),
        optionNames: hasNoOptions ? [] : names.length > 0 ? names : undefined,
        status: statusOf(first, title ?? handle),
        publishAt: cells.publishAt(first),
        groundOnly: cells.groundOnly(first),
        maxPerShopper: cells.maxPerShopper(first),
      },
      facts: cells.facts(first),
      collections: [cells.type(first), cells.collection(first), more].flatMap((name) => name || []),
      listsEveryCollection: more !== undefined,
      variants,
    };
  };
}

/**
 * @param {Sheet} sheet
 * @param {boolean} isOwnExport
 * @returns {(row: Row) => ListedVariant | undefined} Undefined for a row that only adds an image.
 */
function variantReader(sheet, isOwnExport) {
  const cells = {
    values: AXES.map((axis) => sheet.column(`Option${axis} Value`, ...NAME)),
    sku: sheet.column(['Variant SKU', 'SKU'], ...SKU),
    price: sheet.column(['Variant Price', 'Price'], unlessBlank(money)),
    compareAt: sheet.column(
      ['Variant Compare At Price', 'Compare-at price', 'Compare at price'],
      (cell) => (cell && money(cell)) || null,
    ),
    tracker: sheet.column(['Variant Inventory Tracker', 'Inventory tracker'], text),
    quantity: sheet.column(['Variant Inventory Qty', 'Inventory quantity'], unlessBlank(count)),
    image: sheet.column(['Variant Image', 'Variant image URL'], ...IMAGE),
    label: sheet.column('Variant Label', unlessBlank(text), variantRules.label),
    tags: sheet.column('Variant Tags', ...TAGS),
    colorHex: sheet.column(
      'Variant Color',
      orNull((cell) => cell.toLowerCase()),
      variantRules.colorHex,
    ),
    archived: sheet.column('Variant Archived', (cell) => Boolean(cell) && flag(cell)),
    facts: factsReader(sheet, 'Variant '),
  };
  return (row) => {
    const values = cells.values.flatMap((read) => read(row) || []);
    const [priceCents, sku, quantity] = [cells.price(row), cells.sku(row), cells.quantity(row)];
    if (values.length === 0 && priceCents === undefined && !sku && !quantity) return undefined;
    return {
      row: row.number,
      values,
      stock: cells.tracker(row) === '' ? undefined : quantity,
      facts: cells.facts(row),
      fields: {
        label: cells.label(row),
        // Shopify guards a SKU of digits with an apostrophe.
        sku: isOwnExport ? sku : sku?.replace(/^'(?=\d+$)/, ''),
        priceCents,
        compareAtCents: cells.compareAt(row),
        imageUrl: cells.image(row),
        tags: cells.tags(row),
        colorHex: cells.colorHex(row),
        archived: cells.archived(row),
      },
    };
  };
}

/** @type {(sheet: Sheet, prefix: string) => (row: Row) => FactChanges | undefined} */
function factsReader(sheet, prefix) {
  const columns = Object.entries(FACT_COLUMNS)
    .filter(([, { header }]) => sheet.has(prefix + header))
    .map(([name, { header, read }]) => ({
      name,
      read: sheet.column(prefix + header, orNull(read)),
    }));
  if (columns.length === 0) return () => undefined;
  return (row) => Object.fromEntries(columns.map(({ name, read }) => [name, read(row)]));
}

/** @param {string} cell */
function time(cell) {
  const hasZone = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/.test(cell);
  if (!hasZone || Number.isNaN(Date.parse(cell))) {
    throw new BadValue('is not a time with its zone, like 2027-03-01T10:00-05:00.');
  }
  return new Date(cell).toISOString();
}
