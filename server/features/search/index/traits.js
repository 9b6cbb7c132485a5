/** @import { Facet } from '../../../rules/search.js' */
/** @import { ProductList } from '../../../rules/shapes/search.js' */
/** @import { Trait } from './describe.js' */
import { FACETS } from '../../../rules/search.js';

const MAX_VALUES_SHOWN = 200;

/** @param {Facet} facet */
export const bitOf = (facet) => 1 << FACETS.indexOf(facet);

export const NO_SET = -1;

/** Numbers every facet value in the catalog, so that filtering and counting compare integers. */
export class Traits {
  /** @type {number[]} By number: the bit of the trait's facet. */
  facetBits = [];
  /** @type {number[][]} By number: each mix of traits that some variant has. */
  sets = [];
  /** @type {{ facet: Facet, value: string }[]} */
  #names = [];
  /** @type {Map<string, number>} */
  #numbers = new Map();
  /** @type {Map<string, number>} */
  #setNumbers = new Map();

  /**
   * The number of a mix of traits, which every variant that has just these shares.
   * @param {Trait[]} traits
   */
  setOf(traits) {
    const key = traits.join('\n');
    let set = this.#setNumbers.get(key);
    if (set === undefined) {
      set = this.sets.push([...new Set(traits)].map((trait) => this.numberFor(trait))) - 1;
      this.#setNumbers.set(key, set);
    }
    return set;
  }

  /** Numbers the trait if it is new. @param {Trait} trait */
  numberFor(trait) {
    return this.#numbers.get(trait) ?? this.#add(trait);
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
    this.#names.forEach(({ facet, value }, number) => {
      if (counts[number] > 0) (facets[facet] ??= []).push({ value, count: counts[number] });
    });
    for (const values of Object.values(facets)) {
      values.sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));
      if (values.length > MAX_VALUES_SHOWN) values.length = MAX_VALUES_SHOWN;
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
