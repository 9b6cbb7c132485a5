/** @import { Sort } from '../../../rules/search.js' */
/** @import { Hits } from '../text/hits.js' */
/** @import { CatalogIndex } from './catalogIndex.js' */
/** @import { Filter } from './filter.js' */
/** @import { Place } from './ranking.js' */
import { penaltyOf, slotOf } from '../text/hits.js';
import { Ranking } from './ranking.js';
import { Tally } from './tally.js';
import { NO_SET } from './traits.js';

/** @typedef {Sort | 'nearest'} Order */

/** Of two equal matches the shorter title is the closer one. No title is this long. */
const TITLE_LENGTHS = 4096;

const NO_WEIGHTS = { perCent: 0, perDistance: 0, perMs: 0, perRelevance: 0 };
/** @type {Record<Order, Partial<typeof NO_WEIGHTS>>} What makes a product's key. Lowest is first. */
const WEIGHTS = {
  price_asc: { perCent: 1 },
  price_desc: { perCent: -1 },
  oldest: { perMs: 1 },
  newest: { perMs: -1 },
  relevance: { perRelevance: 1 },
  nearest: { perDistance: 1 },
};

/**
 * One pass over the candidates, which filters them, counts the facets and ranks a page.
 * @param {CatalogIndex} index
 * @param {Hits} candidates
 * @param {Filter} filter
 * @param {{ order: Order, size: number, after: Place | null }} page
 */
export function scan(index, candidates, filter, { order, size, after }) {
  const { firstRows, endRows, prices, traitSets, shades, plainSets, lowestPrices } = index;
  const { shade, admitsEveryRow } = filter;
  const isNewestFirst = order === 'newest';
  const ranking = new Ranking(index.ids, { size, after, isIdRising: !isNewestFirst });
  const tally = new Tally(index.traits, filter);
  const { perCent, perDistance, perMs, perRelevance } = { ...NO_WEIGHTS, ...WEIGHTS[order] };
  let total = 0;

  for (let step = 1; step <= candidates.length; step++) {
    // Slots run roughly from old to new, and meeting the winners first saves reshuffling.
    const hit = candidates[isNewestFirst ? candidates.length - step : step - 1];
    const slot = slotOf(hit);
    let price = -1;
    let distance = shade ? Infinity : 0;
    let set = admitsEveryRow ? plainSets[slot] : NO_SET;

    if (set !== NO_SET) {
      tally.countPlain(set);
      if (filter.failedFacets(set) === 0) price = lowestPrices[slot];
    } else {
      for (let row = firstRows[slot]; row < endRows[slot]; row++) {
        if (!filter.admits(row)) continue;
        if (traitSets[row] !== set) tally.countVariant((set = traitSets[row]), slot);
        if (filter.failedFacets(set) !== 0) continue;
        if (price < 0 || prices[row] < price) price = prices[row];
        if (shade) distance = Math.min(distance, shades.distance(row, shade));
      }
    }

    if (price < 0) continue;
    total += 1;
    // Each array that is read costs a miss in the processor's cache, so only the order's own is.
    let key = perCent * price + perDistance * distance;
    if (perMs !== 0) key += perMs * index.publishTimes[slot];
    if (perRelevance !== 0) {
      key += perRelevance * (penaltyOf(hit) * TITLE_LENGTHS + index.titleLengths[slot]);
    }
    if (key <= ranking.worstKey) ranking.offer(slot, key);
  }
  return { ranking, total, counts: tally.finish() };
}
