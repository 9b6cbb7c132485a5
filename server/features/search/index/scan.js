/** @import { Sort } from '../../../rules/search.js' */
/** @import { Hits } from '../text/hits.js' */
/** @import { CatalogIndex } from './catalogIndex.js' */
/** @import { Filter } from './filter.js' */
/** @import { Place } from './ranking.js' */
import { penaltyOf, slotOf } from '../text/hits.js';
import { distanceBetween } from './colors.js';
import { Ranking } from './ranking.js';

/** @typedef {Sort | 'nearest'} Order */

/** Of two equal matches the shorter title is the closer one. No title is this long. */
const TITLE_LENGTHS = 4096;

/**
 * One pass over the candidates, which filters them, counts the facets and ranks a page.
 * @param {CatalogIndex} index
 * @param {Hits} candidates
 * @param {Filter} filter
 * @param {{ order: Order, size: number, after: Place | null }} page
 */
export function scan(index, candidates, filter, { order, size, after }) {
  const { firstRows, endRows, prices, traitSets, shades } = index;
  const { facetBits } = index.traits;
  const { shade } = filter;
  const isNewestFirst = order === 'newest';
  const ranking = new Ranking(index.ids, { size, after, isIdRising: !isNewestFirst });
  const counts = index.traits.zeros();
  /** By trait: the last step that counted it, so that a product counts once. */
  const countedAt = index.traits.zeros();
  let total = 0;

  for (let step = 1; step <= candidates.length; step++) {
    // Slots run roughly from old to new, and meeting the winners first saves reshuffling.
    const hit = candidates[isNewestFirst ? candidates.length - step : step - 1];
    const slot = slotOf(hit);
    let price = -1;
    let distance = Infinity;
    let traits = null;
    let failed = 0;

    for (let row = firstRows[slot]; row < endRows[slot]; row++) {
      if (!filter.admits(row)) continue;
      if (traitSets[row] !== traits) {
        traits = traitSets[row];
        failed = filter.failedFacets(traits);
        for (let at = 0; at < traits.length; at++) {
          const trait = traits[at];
          // A facet's counts ignore its own filter, and no other.
          if ((failed & ~facetBits[trait]) !== 0 || countedAt[trait] === step) continue;
          countedAt[trait] = step;
          counts[trait] += 1;
        }
      }
      if (failed !== 0) continue;
      if (price < 0 || prices[row] < price) price = prices[row];
      const own = shade && shades[row];
      if (own) distance = Math.min(distance, distanceBetween(shade, own));
    }

    if (price < 0) continue;
    total += 1;
    ranking.offer(slot, keyOf(index, order, hit, price, distance));
  }
  return { ranking, total, counts };
}

/** @type {(index: CatalogIndex, order: Order, hit: number, price: number, distance: number) => number} */
function keyOf(index, order, hit, price, distance) {
  switch (order) {
    case 'price_asc':
      return price;
    case 'price_desc':
      return -price;
    case 'relevance':
      return penaltyOf(hit) * TITLE_LENGTHS + index.titleLengths[slotOf(hit)];
    case 'newest':
      return -index.publishTimes[slotOf(hit)];
    case 'oldest':
      return index.publishTimes[slotOf(hit)];
    case 'nearest':
      return distance;
  }
}
