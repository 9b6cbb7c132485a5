/** @import { Card, Swatch } from '../../../rules/shapes/search.js' */
/** @import { CatalogIndex } from './catalogIndex.js' */
/** @import { Listing } from './describe.js' */
/** @import { Filter } from './filter.js' */

const MAX_SWATCHES = 5;

/**
 * A product as the variants that meet the filter present it.
 * @param {CatalogIndex} index
 * @param {number} slot
 * @param {Filter} filter
 * @returns {Card}
 */
export function cardOf(index, slot, filter) {
  let isNarrowed = filter.shade !== null;
  let isHeldByCaller = false;
  for (let row = index.firstRows[slot]; row < index.endRows[slot]; row++) {
    isNarrowed ||= !filter.isMetBy(row);
    isHeldByCaller ||= !index.inStock[row] && filter.hasStock(row);
  }
  if (isNarrowed || isHeldByCaller) return makeCard(index, slot, filter, isNarrowed);
  return (index.wholeCards[slot] ??= makeCard(index, slot, filter, false));
}

/** @type {(index: CatalogIndex, slot: number, filter: Filter, isNarrowed: boolean) => Card} */
function makeCard(index, slot, filter, isNarrowed) {
  const { prices } = index;
  const listing = index.listings[slot];
  const first = index.firstRows[slot];
  let cheapest = -1;
  let best = -1;
  let isInStock = false;
  let priceVaries = false;
  for (let row = first; row < index.endRows[slot]; row++) {
    if (!filter.isMetBy(row)) continue;
    isInStock ||= filter.hasStock(row);
    priceVaries ||= cheapest >= 0 && prices[row] !== prices[cheapest];
    if (cheapest < 0 || prices[row] < prices[cheapest]) cheapest = row;
    if (best < 0 || showsBetter(index, filter, row, best)) best = row;
  }

  const shown = isNarrowed ? listing.variants[best - first] : undefined;
  const swatches = swatchesOf(listing, shown?.swatch);
  return {
    id: listing.id,
    title: listing.title,
    priceCents: prices[cheapest],
    inStock: isInStock,
    ratingAvg: listing.ratingAvg,
    ratingCount: listing.ratingCount,
    imageUrl: shown?.imageUrl ?? listing.imageUrl ?? undefined,
    compareAtCents: listing.variants[cheapest - first].compareAtCents ?? undefined,
    priceVaries: priceVaries || undefined,
    variantId: shown?.id,
    swatches: swatches.length > 0 ? swatches.slice(0, MAX_SWATCHES) : undefined,
    moreSwatches: swatches.length > MAX_SWATCHES ? swatches.length - MAX_SWATCHES : undefined,
  };
}

/**
 * The nearest shade, if one was asked for; then one in stock; then the cheapest.
 * @type {(index: CatalogIndex, filter: Filter, row: number, rival: number) => boolean}
 */
function showsBetter({ shades, prices }, filter, row, rival) {
  const { shade } = filter;
  const lead = shade && shades.distance(rival, shade) - shades.distance(row, shade);
  if (lead) return lead > 0;
  const hasStock = filter.hasStock(row);
  return hasStock === filter.hasStock(rival) ? prices[row] < prices[rival] : hasStock;
}

/**
 * @param {Listing} listing
 * @param {Swatch | undefined} leading
 */
function swatchesOf({ swatches }, leading) {
  if (!leading) return swatches;
  return [leading, ...swatches.filter(({ colorHex }) => colorHex !== leading.colorHex)];
}
