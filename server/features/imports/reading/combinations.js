import { MAX_VARIANTS } from '../../../rules/limits.js';
import { withCommas } from '../../../rules/wording.js';

/**
 * Every way to take one value from each list, or null when a product cannot hold so many.
 * @param {string[][]} lists
 */
export function combinations(lists) {
  if (lists.reduce((total, values) => total * values.length, 1) > MAX_VARIANTS) return null;
  return lists.reduce(
    (found, values) => found.flatMap((start) => values.map((value) => [...start, value])),
    /** @type {string[][]} */ ([[]]),
  );
}

export const TOO_MANY_VARIANTS = `A product can have at most ${withCommas(MAX_VARIANTS)} variants.`;
