/** Counts the products that have each trait. A facet's counts ignore its own filter, and no other. */
export class Tally {
  #traits;
  #filter;
  #counts;
  /** By trait: the last slot that counted, plus one, so that its other variants do not. */
  #countedFor;
  /** By set of traits. Many products share a set, so its traits are gone through only once. */
  #plainProducts;
  /** @type {number[]} */
  #plainSets = [];

  /**
   * @param {import('./traits.js').Traits} traits
   * @param {import('./filter.js').Filter} filter
   */
  constructor(traits, filter) {
    this.#traits = traits;
    this.#filter = filter;
    this.#counts = traits.zeros();
    this.#countedFor = traits.zeros();
    this.#plainProducts = new Int32Array(traits.sets.length);
  }

  /** A product whose variants all have this set. @param {number} set */
  countPlain(set) {
    if (this.#plainProducts[set]++ === 0) this.#plainSets.push(set);
  }

  /** @type {(set: number, slot: number) => void} */
  countVariant(set, slot) {
    const failed = this.#filter.failedFacets(set);
    for (const trait of this.#traits.sets[set]) {
      if (!this.#isCounted(trait, failed) || this.#countedFor[trait] === slot + 1) continue;
      this.#countedFor[trait] = slot + 1;
      this.#counts[trait] += 1;
    }
  }

  /** @returns {number[]} By trait. */
  finish() {
    for (const set of this.#plainSets) {
      const failed = this.#filter.failedFacets(set);
      for (const trait of this.#traits.sets[set]) {
        if (this.#isCounted(trait, failed)) this.#counts[trait] += this.#plainProducts[set];
      }
    }
    return this.#counts;
  }

  /** @type {(trait: number, failedFacets: number) => boolean} */
  #isCounted(trait, failedFacets) {
    return (failedFacets & ~this.#traits.facetBits[trait]) === 0;
  }
}
