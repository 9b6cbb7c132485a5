/** @import { ColorMatches } from '../../rules/shapes/search.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { CatalogIndex } from './index/catalogIndex.js' */
import { notFound } from '../../refusals.js';
import { cardOf } from './index/cards.js';
import { Filter } from './index/filter.js';
import { Ranking } from './index/ranking.js';
import { shoppersView } from './shoppersView.js';
import { slotOf } from './text/hits.js';

const SHOWN = 8;
const CONSIDERED = 100;
const MOST_FROM_ONE_COLLECTION = 2;
/** Distances in Oklab. A match should pass for the same color; a stand-in may be a neighbor. */
const MATCH_WITHIN = 0.12;
const STAND_IN_WITHIN = 0.2;

/**
 * What is in stock near a variant's color. Products that share a collection are of one material.
 * @param {Shop} shop
 * @param {string} productId
 * @param {string} variantId
 * @param {string | undefined} userId
 * @returns {Promise<ColorMatches>}
 */
export async function colorMatches(shop, productId, variantId, userId) {
  const { index, ownVariantIds } = await shoppersView(shop, userId);
  const own = index.slots.get(productId) ?? -1;
  const variant = index.listings[own]?.variants.find(({ id }) => id === variantId);
  if (!variant) throw notFound('product');
  if (!variant.swatch) return { otherMaterials: [], inStockShades: [] };

  const filter = new Filter(
    index,
    { nearColor: variant.swatch.colorHex, inStock: true },
    ownVariantIds,
  );
  const isAlike = new Uint8Array(index.ids.length);
  isAlike[own] = 1;
  for (const { members } of index.memberships[own]) {
    for (const hit of members) isAlike[slotOf(hit)] = 1;
  }

  const page = { size: CONSIDERED, after: null, isIdRising: true };
  const [matches, standIns] = [new Ranking(index.ids, page), new Ranking(index.ids, page)];
  for (let slot = 0; slot < isAlike.length; slot++) {
    const distance = distanceOf(index, slot, filter);
    if (distance > (isAlike[slot] ? STAND_IN_WITHIN : MATCH_WITHIN)) continue;
    (isAlike[slot] ? standIns : matches).offer(slot, distance);
  }

  const taken = new Map();
  const varied = matches.slots.filter((slot) => {
    const [material = slot] = index.memberships[slot];
    taken.set(material, (taken.get(material) ?? 0) + 1);
    return taken.get(material) <= MOST_FROM_ONE_COLLECTION;
  });
  const cardsOf = (/** @type {number[]} */ slots) =>
    slots
      .slice(0, SHOWN)
      .map((slot) => cardOf(index, slot, filter))
      .filter((card) => card.variantId !== variantId);
  return {
    otherMaterials: cardsOf(varied),
    inStockShades: cardsOf(standIns.slots),
  };
}

/**
 * To the product's nearest variant that the filter admits, or Infinity.
 * @type {(index: CatalogIndex, slot: number, filter: Filter) => number}
 */
function distanceOf({ firstRows, endRows, shades }, slot, filter) {
  let nearest = Infinity;
  for (let row = firstRows[slot]; row < endRows[slot]; row++) {
    if (filter.shade && filter.admits(row))
      nearest = Math.min(nearest, shades.distance(row, filter.shade));
  }
  return nearest;
}
