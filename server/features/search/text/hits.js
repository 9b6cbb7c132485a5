/**
 * The products that some text matches, in slot order and each once. A hit packs the product's
 * slot with a penalty, which is lower for a better match, so that a list is a flat run of integers.
 * @typedef {number[]} Hits
 */

const PENALTY_BITS = 8;
const MAX_PENALTY = 2 ** PENALTY_BITS - 1;

/** @type {(slot: number, penalty?: number) => number} */
export const hitOn = (slot, penalty = 0) => (slot << PENALTY_BITS) | Math.min(penalty, MAX_PENALTY);
export const slotOf = (/** @type {number} */ hit) => hit >> PENALTY_BITS;
export const penaltyOf = (/** @type {number} */ hit) => hit & MAX_PENALTY;

/**
 * Products in both lists, with their penalties added.
 * @type {(one: Hits, other: Hits) => Hits}
 */
export function both(one, other) {
  const hits = [];
  for (let i = 0, j = 0; i < one.length && j < other.length;) {
    const slot = slotOf(one[i]);
    if (slot < slotOf(other[j])) i++;
    else if (slot > slotOf(other[j])) j++;
    else hits.push(hitOn(slot, penaltyOf(one[i++]) + penaltyOf(other[j++])));
  }
  return hits;
}

/**
 * Products in either list, each with its lower penalty.
 * @type {(one: Hits, other: Hits) => Hits}
 */
export function either(one, other) {
  if (one.length === 0) return other;
  if (other.length === 0) return one;
  /** @type {Hits} */
  const hits = [];
  for (let i = 0, j = 0; i < one.length || j < other.length;) {
    addHit(
      hits,
      j === other.length || (i < one.length && one[i] < other[j]) ? one[i++] : other[j++],
    );
  }
  return hits;
}

/**
 * Appends a hit, unless its product already has one. Call it in rising order of hits.
 * @type {(hits: Hits, hit: number) => void}
 */
export function addHit(hits, hit) {
  if (hits.length === 0 || slotOf(hits[hits.length - 1]) !== slotOf(hit)) hits.push(hit);
}
