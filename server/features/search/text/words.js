import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';

// Craft words whose plurals the library gets wrong.
pluralize.addIrregularRule('die', 'dies');
pluralize.addIrregularRule('canvas', 'canvases');
pluralize.addIrregularRule('lens', 'lenses');

/** A fraction or a decimal stays whole, and a number parts from its unit: `0.4mm` is two words. */
const WORD = /\d+(?:[/.]\d+)*|\p{L}+/gu;
const NOT_ASCII = /[^\s -~]/;

/**
 * Drops case, accents and apostrophes, and spells out the likes of `½`.
 * @param {string} text
 */
export function fold(text) {
  const plain = NOT_ASCII.test(text)
    ? text
        .replace(/[‘’ʼ´]/g, '')
        .replace(/[¼-¾⅐-⅞™]/g, ' $&')
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replaceAll('⁄', '/')
    : text;
  return plain.toLowerCase().replaceAll("'", '');
}

/**
 * @param {string} text
 * @returns {string[]}
 */
export const wordsOf = (text) =>
  fold(text)
    .replace(/(^|[\s(])\.(?=\d)/g, '$10.')
    .match(WORD) ?? [];

/** @param {string} word */
export const isNumber = (word) => word[0] <= '9';

/** Going by way of the plural gives "cookie" and "cookies" one stem, even if it is no word. */
const stems = new LRUCache({
  max: 20_000,
  memoMethod: (/** @type {string} */ word) => pluralize.singular(pluralize.plural(word)),
});

/**
 * The form that a word shares with its plural.
 * @param {string} word
 */
export const stemOf = (word) =>
  word.length < 3 || word.length > 30 || isNumber(word) ? word : stems.memo(word);

/**
 * A whole SKU as one token, apart from every word.
 * @param {string} sku
 */
export const skuToken = (sku) => `#${encodeURIComponent(fold(sku).trim())}`;
