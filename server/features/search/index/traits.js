/** @import { Facet } from '../../../rules/search.js' */
/** @import { ProductList } from '../../../rules/shapes/search.js' */
/** @import { Trait } from './describe.js' */
import { FACETS } from '../../../rules/search.js';

const MAX_VALUES_SHOWN = 200;

/** @param {Facet} facet */
export const bitOf = (facet) => 1 << FACETS.indexOf(facet);

/** Numbers every facet value in the catalog, so that filtering and counting compare integers. */
export class Traits {
  /** @type {number[]} By number: the bit of the trait's facet. */
  facetBits = [];
  /** @type {{ facet: Facet, value: string }[]} */
  #names = [];
  /** @type {Map<string, number>} */
  #numbers = new Map();
  /** @type {Map<string, number[]>} */
  #sets = new Map();

  /**
   * The traits' numbers. Variants with the same traits share one array.
   * @param {Trait[]} traits
   */
  setOf(traits) {
    const key = traits.join('\n');
    let set = this.#sets.get(key);
    if (!set) {
      set = traits.map((trait) => this.#numbers.get(trait) ?? this.#add(trait));
      this.#sets.set(key, set);
    }
    return set;
  }

  /** @type {(facet: Facet, value: string) => number | undefined} */
  numberOf(facet, value) {
    return this.#numbers.get(`${facet}:${value}`);
  }

  /** @returns {number[]} A zero for each trait. */
  zeros() {
    return new Array(this.facetBits.length).fill(0);
  }

  /**
   * Each facet's values that some product has, the most common first.
   * @param {number[]} counts By number.
   */
  report(counts) {
    /** @type {ProductList['facets']} */
    const facets = { collection: [], color: [], finish: [] };
    for (const [number, { facet, value }] of this.#names.entries()) {
      if (counts[number] > 0) (facets[facet] ??= []).push({ value, count: counts[number] });
    }
    for (const values of Object.values(facets)) {
      values.sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));
      values.length = Math.min(values.length, MAX_VALUES_SHOWN);
    }
    return facets;
  }

  /** @param {Trait} trait */
  #add(trait) {
    const colon = trait.indexOf(':');
    const facet = /** @type {Facet} */ (trait.slice(0, colon));
    this.#numbers.set(trait, this.#names.length);
    this.facetBits.push(bitOf(facet));
    return this.#names.push({ facet, value: trait.slice(colon + 1) }) - 1;
  }
}
