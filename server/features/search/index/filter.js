/** @import { ProductQuery } from '../../../rules/shapes/search.js' */
/** @import { CatalogIndex } from './catalogIndex.js' */
import { MAX_CENTS } from '../../../rules/limits.js';
import { FACETS, valuesOf } from '../../../rules/search.js';
import { shadeOf } from './colors.js';
import { bitOf } from './traits.js';

const UNKNOWN = -1;

/** What one and the same variant must meet. */
export class Filter {
  /** The bits of the facets that are filtered on. */
  facetBits = 0;
  #index;
  /** @type {number[]} By trait: its facet's bit if it was asked for, else 0. */
  #wanted;
  /** By set of traits: what `failedFacets` has worked out. */
  #failures;
  #minCents;
  #maxCents;
  #mustBeInStock;
  #ownRows;

  /**
   * @param {CatalogIndex} index
   * @param {ProductQuery} asked
   * @param {string[]} ownVariantIds Those in the caller's unpaid order, which are still theirs to buy.
   */
  constructor(index, asked, ownVariantIds) {
    this.#index = index;
    this.#ownRows = ownVariantIds.flatMap((id) => index.heldRows.get(id) ?? []);
    this.#minCents = asked.minPriceCents ?? 0;
    this.#maxCents = asked.maxPriceCents ?? MAX_CENTS;
    this.#mustBeInStock = asked.inStock ?? false;
    this.shade = asked.nearColor ? shadeOf(asked.nearColor) : null;
    this.#wanted = index.traits.zeros();
    this.#failures = new Int16Array(index.traits.sets.length).fill(UNKNOWN);
    for (const facet of FACETS) {
      if (!asked[facet]) continue;
      for (const value of valuesOf(asked[facet])) {
        this.facetBits |= bitOf(facet);
        const trait = index.traits.numberOf(facet, value);
        if (trait !== undefined) this.#wanted[trait] = bitOf(facet);
      }
    }
  }

  get admitsEveryRow() {
    return !this.#mustBeInStock && !this.shade && !this.#minCents && this.#maxCents === MAX_CENTS;
  }

  /** Whether the caller can buy a unit of a variant. @param {number} row */
  hasStock(row) {
    return this.#index.inStock[row] || this.#ownRows.includes(row);
  }

  /** Whether a variant meets the filters that are not facets. @param {number} row */
  admits(row) {
    const { prices, shades } = this.#index;
    return (
      prices[row] >= this.#minCents &&
      prices[row] <= this.#maxCents &&
      (!this.#mustBeInStock || this.hasStock(row)) &&
      (this.shade === null || shades.has(row))
    );
  }

  /** The bits of the facets that a set of traits fails. @param {number} set */
  failedFacets(set) {
    if (this.#failures[set] === UNKNOWN) {
      let failed = this.facetBits;
      for (const trait of this.#index.traits.sets[set]) failed &= ~this.#wanted[trait];
      this.#failures[set] = failed;
    }
    return this.#failures[set];
  }

  /** @param {number} row */
  isMetBy(row) {
    return this.admits(row) && this.failedFacets(this.#index.traitSets[row]) === 0;
  }
}
