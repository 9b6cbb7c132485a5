/** @import { Hits } from './hits.js' */
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { addHit, hitOn, slotOf } from './hits.js';
import { Dictionary } from './spelling.js';
import { isNumber, skuToken, stemOf, wordsOf } from './words.js';

/** In order of weight: a field's position is the penalty for a word that is found only there. */
const FIELDS = /** @type {const} */ ([
  'title',
  'labels',
  'skus',
  'tags',
  'collections',
  'description',
]);
const REMEMBERED_HITS = 1_000_000;

const initialToken = (/** @type {string} */ word) =>
  `~${String.fromCodePoint(Number(word.codePointAt(0)))}`;

/** @typedef {Record<(typeof FIELDS)[number], string[]>} ProductText */
/** @typedef {{ token: string, lastSlot: number }} KnownWord */

/**
 * Finds the products that hold a word. Each field of a product is one FTS5 row, whose row id is
 * the hit itself. Rows are only ever added; a retired slot's are passed over.
 */
export class TextIndex {
  dictionary = new Dictionary();
  #db = new Sqlite(':memory:');
  #insert;
  #select;
  /** @type {Map<string, KnownWord>} The catalog's words as written. */
  #known = new Map();
  /** @type {Set<number>} */
  #retired = new Set();
  /** Bringing rows out of SQLite costs more than all else in a search, so each word's are kept. */
  #hitsByExpression = new LRUCache({
    max: 5000,
    maxSize: REMEMBERED_HITS,
    sizeCalculation: (/** @type {Hits} */ hits) => hits.length + 1,
    memoMethod: (/** @type {string} */ expression) => this.#match(expression),
  });

  constructor() {
    this.#db.exec(`create virtual table words using fts5(
      text, content='', columnsize=0, detail=none, tokenize="ascii tokenchars '#%-_.!~*()/'"
    )`);
    this.#insert = this.#db.prepare('insert into words (rowid, text) values (?, ?)');
    this.#select = this.#db
      .prepare('select json_group_array(rowid) from words where words match ?')
      .pluck();
  }

  /** Many additions are far quicker together. @param {() => void} work */
  inBatch(work) {
    this.#db.transaction(work)();
  }

  /**
   * @param {number} slot Higher than any before.
   * @param {ProductText} text
   */
  add(slot, text) {
    for (const [penalty, field] of FIELDS.entries()) {
      let tokens = field === 'skus' ? text.skus.map(skuToken).join(' ') : '';
      for (const word of wordsOf(text[field].join(' '))) {
        tokens += field === 'skus' || isNumber(word) ? ` ${stemOf(word)}` : this.#note(word, slot);
        if (field === 'title') tokens += ` ${initialToken(word)}`;
      }
      if (tokens) this.#insert.run(hitOn(slot, penalty), tokens);
    }
    this.#forgetHits();
  }

  /** @param {number} slot */
  retire(slot) {
    this.#retired.add(slot);
    this.#forgetHits();
  }

  /** @param {string} token A stem, or a SKU's token. */
  having(token) {
    return this.#hitsByExpression.memo(`"${token}"`);
  }

  /**
   * Products with a longer word that starts so. One letter starts a word in nearly every
   * description, so it is looked for in titles alone.
   * @param {string} start
   */
  continuing(start) {
    if (start.length === 1) return this.having(initialToken(start));
    return this.#hitsByExpression.memo(`"${start}"* NOT "${start}"`);
  }

  close() {
    this.#db.close();
  }

  /** @param {string} expression */
  #match(expression) {
    /** @type {Hits} */
    const hits = [];
    for (const hit of JSON.parse(/** @type {string} */ (this.#select.get(expression)))) {
      if (!this.#retired.has(slotOf(hit))) addHit(hits, hit);
    }
    return hits;
  }

  /**
   * The word's token, with a space before it, or nothing if this product has used it already.
   * @type {(word: string, slot: number) => string}
   */
  #note(word, slot) {
    let known = this.#known.get(word);
    if (!known) {
      // A slice of a description would keep the whole of it in memory.
      const copy = Buffer.from(word).toString();
      known = { token: ` ${stemOf(copy)}`, lastSlot: -1 };
      this.#known.set(copy, known);
      this.dictionary.add(copy);
    }
    if (known.lastSlot === slot) return '';
    known.lastSlot = slot;
    return known.token;
  }

  #forgetHits() {
    if (this.#hitsByExpression.size > 0) this.#hitsByExpression.clear();
  }
}
