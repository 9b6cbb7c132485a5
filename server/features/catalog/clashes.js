/** @import { ProductChanges } from '../../rules/shapes/catalogEdits.js' */
import { isDeepStrictEqual } from 'node:util';
import { conflict } from '../../refusals.js';

/** @type {Record<string, string>} */
const FIELD_WORDS = {
  handle: 'link name',
  collectionIds: 'collections',
  imageUrls: 'photos',
  imageUrl: 'photo',
  optionNames: 'options',
  publishAt: 'publish time',
  groundOnly: 'shipping',
  maxPerShopper: 'limit per shopper',
  facts: 'craft facts',
  label: 'name',
  sku: 'SKU',
  priceCents: 'price',
  compareAtCents: 'regular price',
  colorHex: 'color',
  archived: 'status',
};
const MOST_NAMED = 5;

/**
 * Lets two staff edit one product at once. Each sends only the fields that they changed, with
 * the values that they last saw. A field clashes when someone else has changed it to another value.
 */
export class Clashes {
  /** @type {string[]} */
  #found = [];

  /** @param {ProductChanges['onClash']} onClash */
  constructor(onClash = 'refuse') {
    this.onClash = onClash;
  }

  /**
   * The changes that are to be written.
   * @template {Record<string, unknown>} Changes
   * @param {{ current: Record<string, unknown>, changes: Changes, lastSeen?: Record<string, unknown>, owner?: string }} edit
   * @returns {Partial<Changes>}
   */
  sift({ current, changes, lastSeen = {}, owner }) {
    const kept = Object.entries(changes).filter(([field, value]) => {
      if (isDeepStrictEqual(current[field], value)) return false;
      if (!(field in lastSeen) || isDeepStrictEqual(current[field], lastSeen[field])) return true;
      this.#found.push(`the ${FIELD_WORDS[field] ?? field}${owner ? ` of ${owner}` : ''}`);
      return this.onClash === 'overwrite';
    });
    return /** @type {Partial<Changes>} */ (Object.fromEntries(kept));
  }

  refuseAny() {
    if (this.onClash !== 'refuse' || this.#found.length === 0) return;
    const others = this.#found.length - MOST_NAMED;
    const named = [...this.#found.slice(0, MOST_NAMED), ...(others > 0 ? [`${others} more`] : [])];
    const list = new Intl.ListFormat('en-US').format(named);
    throw conflict('edited_elsewhere', `Someone else changed ${list} while you were editing.`);
  }
}
