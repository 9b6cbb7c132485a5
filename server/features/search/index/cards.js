/** @import { Card, Swatch } from '../../../rules/shapes/search.js' */
/** @import { CatalogIndex } from './catalogIndex.js' */
/** @import { Listing } from './describe.js' */
/** @import { Filter } from './filter.js' */
import { distanceBetween } from './colors.js';

const MAX_SWATCHES = 5;

/**
 * A product as the variants that meet the filter present it.
 * @param {CatalogIndex} index
 * @param {number} slot
 * @param {Filter} filter
 * @returns {Card}
 */
export function cardOf(index, slot, filter) {
  const { prices, inStock } = index;
  const listing = index.listings[slot];
  const first = index.firstRows[slot];
  const rows = [];
  for (let row = first; row < index.endRows[slot]; row++) if (filter.isMetBy(row)) rows.push(row);

  const cheapest = rows.reduce((best, row) => (prices[row] < prices[best] ? row : best));
  const isNarrowed = filter.shade !== null || rows.length < listing.variants.length;
  const shown = isNarrowed ? listing.variants[bestRow(index, rows, filter) - first] : undefined;
  const swatches = swatchesOf(listing, shown?.swatch);
  return {
    id: listing.id,
    title: listing.title,
    priceCents: prices[cheapest],
    inStock: rows.some((row) => inStock[row]),
    ratingAvg: listing.ratingAvg,
    ratingCount: listing.ratingCount,
    imageUrl: shown?.imageUrl ?? listing.imageUrl ?? undefined,
    compareAtCents: listing.variants[cheapest - first].compareAtCents ?? undefined,
    priceVaries: rows.some((row) => prices[row] !== prices[cheapest]) || undefined,
    variantId: shown?.id,
    swatches: swatches.length > 0 ? swatches.slice(0, MAX_SWATCHES) : undefined,
    moreSwatches: swatches.length > MAX_SWATCHES ? swatches.length - MAX_SWATCHES : undefined,
  };
}

/**
 * The nearest shade, if one was asked for; then one in stock; then the cheapest.
 * @type {(index: CatalogIndex, rows: number[], filter: Filter) => number}
 */
function bestRow({ shades, inStock, prices }, rows, { shade }) {
  const distance = (/** @type {number} */ row) => {
    const own = shades[row];
    return shade && own ? distanceBetween(shade, own) : 0;
  };
  return rows.reduce((best, row) => {
    const lead =
      distance(best) - distance(row) ||
      Number(inStock[row]) - Number(inStock[best]) ||
      prices[best] - prices[row];
    return lead > 0 ? row : best;
  });
}

/**
 * @param {Listing} listing
 * @param {Swatch | undefined} leading
 */
function swatchesOf({ swatches }, leading) {
  if (!leading) return swatches;
  return [leading, ...swatches.filter(({ colorHex }) => colorHex !== leading.colorHex)];
}
