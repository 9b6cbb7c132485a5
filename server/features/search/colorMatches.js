/** @import { ColorMatches } from '../../rules/shapes/search.js' */
/** @import { Shop } from '../../shop.js' */
import { notFound } from '../../refusals.js';
import { cardOf } from './index/cards.js';
import { Filter } from './index/filter.js';
import { scan } from './index/scan.js';
import { liveIndexOf } from './liveIndex.js';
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
 * @returns {Promise<ColorMatches>}
 */
export async function colorMatches(shop, productId, variantId) {
  const index = await liveIndexOf(shop).current();
  const own = index.slots.get(productId) ?? -1;
  const variant = index.listings[own]?.variants.find(({ id }) => id === variantId);
  if (!variant) throw notFound('product');
  if (!variant.swatch) return { otherMaterials: [], inStockShades: [] };

  const filter = new Filter(index, { nearColor: variant.swatch.colorHex, inStock: true });
  const alike = new Set(index.memberships[own].flatMap(({ members }) => members.map(slotOf)));
  alike.add(own);

  /** @type {(isAlike: boolean, within: number) => number[]} */
  function nearest(isAlike, within) {
    const candidates = index.everySlot.filter((hit) => alike.has(slotOf(hit)) === isAlike);
    const page = { order: /** @type {const} */ ('nearest'), size: CONSIDERED, after: null };
    const { slots, keys } = scan(index, candidates, filter, page).ranking;
    return slots.filter((_, at) => keys[at] <= within);
  }

  const taken = new Map();
  const varied = nearest(false, MATCH_WITHIN).filter((slot) => {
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
    inStockShades: cardsOf(nearest(true, STAND_IN_WITHIN)),
  };
}
