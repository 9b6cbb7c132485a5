/** @import { Card } from '../../../rules/shapes/search.js' */
/** @import { Hits } from '../text/hits.js' */
/** @import { ProductText } from '../text/textIndex.js' */
/** @import { Listing } from './describe.js' */
/** @import { StoredProduct } from './readProducts.js' */
import { hash } from 'node:crypto';
import { hitOn, slotOf } from '../text/hits.js';
import { TextIndex } from '../text/textIndex.js';
import { Thesaurus } from '../text/thesaurus.js';
import { Shades } from './colors.js';
import { describe, listingOf } from './describe.js';
import { NO_SET, Traits } from './traits.js';

/** @typedef {{ title: string | undefined, trait: number, members: Hits, size: number }} IndexedCollection */

/**
 * The products that shoppers can see, in flat arrays. A product has a slot, and its variants
 * have neighboring rows. New prices and stock are written in place. New words or traits retire
 * the slot, which is left with no rows, and take another at the end.
 */
export class CatalogIndex {
  text = new TextIndex();
  thesaurus = new Thesaurus([]);
  traits = new Traits();
  /** @type {Hits} */
  everySlot = [];
  /** @type {Map<string, IndexedCollection>} By slug. `members` includes retired slots. */
  collections = new Map();
  /** @type {Map<string, number>} By product id. */
  slots = new Map();
  /** @type {Map<string, number>} By variant id: the rows whose every unit is in an unpaid order. */
  heldRows = new Map();

  // By slot.
  /** @type {string[]} */ ids = [];
  /** @type {Listing[]} */ listings = [];
  /** @type {(Card | null)[]} With all its variants. Made when first shown. */ wholeCards = [];
  /** @type {IndexedCollection[][]} */ memberships = [];
  /** @type {number[]} */ publishTimes = [];
  /** @type {number[]} */ titleLengths = [];
  /** @type {number[]} */ firstRows = [];
  /** @type {number[]} */ endRows = [];
  /** @type {number[]} */ lowestPrices = [];
  /** @type {number[]} The set of traits that all its variants have, or `NO_SET` if they differ. */
  plainSets = [];
  /** @type {string[]} */ #fingerprints = [];

  // By row.
  /** @type {number[]} */ prices = [];
  /** @type {boolean[]} */ inStock = [];
  /** @type {number[]} */ traitSets = [];
  shades = new Shades();

  get retiredCount() {
    return this.ids.length - this.slots.size;
  }

  /**
   * @param {string[]} ids The products to bring up to date.
   * @param {Map<string, StoredProduct>} onShow Those of them that shoppers can see.
   */
  update(ids, onShow) {
    this.text.inBatch(() => {
      for (const id of ids) {
        const product = onShow.get(id);
        if (product) this.#put(product);
        else this.#retire(id);
      }
    });
  }

  /**
   * Takes the collections' present titles.
   * @param {{ slug: string, title: string }[]} current
   * @returns {string[]} The products that were indexed under a title or slug that is gone.
   */
  retitleCollections(current) {
    const titles = new Map(current.map(({ slug, title }) => [slug, title]));
    return [...this.collections].flatMap(([slug, collection]) => {
      if (collection.title === titles.get(slug)) return [];
      collection.title = titles.get(slug);
      return collection.members.map((hit) => this.ids[slotOf(hit)]);
    });
  }

  /** @param {StoredProduct} product */
  #put(product) {
    const { text, traits } = describe(product);
    const sets = traits.map((own) => this.traits.setOf(own));
    const fingerprint = hash(
      'sha1',
      [...Object.values(text), sets].map((part) => part.join('\n')).join('\0'),
      'base64',
    );
    let slot = this.slots.get(product.id);
    if (slot === undefined || this.#fingerprints[slot] !== fingerprint) {
      this.#retire(product.id);
      slot = this.#append(product, text, sets);
    }
    this.#fingerprints[slot] = fingerprint;
    this.listings[slot] = listingOf(product);
    this.wholeCards[slot] = null;
    this.publishTimes[slot] = Date.parse(String(product.publishAt));
    this.lowestPrices[slot] = Math.min(...product.variants.map(({ priceCents }) => priceCents));
    let row = this.firstRows[slot];
    for (const { id, priceCents, stock, held, colorHex } of product.variants) {
      this.prices[row] = priceCents;
      this.inStock[row] = stock > held;
      if (stock > 0 && stock === held) this.heldRows.set(id, row);
      else this.heldRows.delete(id);
      this.shades.set(row++, colorHex);
    }
  }

  /**
   * @param {StoredProduct} product
   * @param {ProductText} text
   * @param {number[]} sets Each variant's set of traits.
   */
  #append(product, text, sets) {
    const slot = this.ids.push(product.id) - 1;
    this.slots.set(product.id, slot);
    this.everySlot.push(hitOn(slot));
    this.titleLengths.push(product.title.length);
    this.firstRows.push(this.traitSets.length);
    this.traitSets.push(...sets);
    this.plainSets.push(sets.every((set) => set === sets[0]) ? sets[0] : NO_SET);
    this.endRows.push(this.traitSets.length);
    this.memberships.push(product.collections.map((collection) => this.#join(slot, collection)));
    this.text.add(slot, text);
    return slot;
  }

  /**
   * @param {number} slot
   * @param {{ slug: string, title: string }} collection
   */
  #join(slot, { slug, title }) {
    const trait = this.traits.numberFor(`collection:${slug}`);
    const collection = this.collections.get(slug) ?? { title, trait, members: [], size: 0 };
    this.collections.set(slug, collection);
    collection.members.push(hitOn(slot));
    collection.size += 1;
    return collection;
  }

  /** @param {string} id */
  #retire(id) {
    const slot = this.slots.get(id);
    if (slot === undefined) return;
    this.slots.delete(id);
    this.endRows[slot] = this.firstRows[slot];
    for (const variant of this.listings[slot].variants) this.heldRows.delete(variant.id);
    this.plainSets[slot] = NO_SET;
    for (const collection of this.memberships[slot]) collection.size -= 1;
    this.text.retire(slot);
  }
}
