import { check, countCodePoints } from './fields.js';

export const SORTS = /** @type {const} */ ([
  'relevance',
  'newest',
  'oldest',
  'price_asc',
  'price_desc',
]);

/** The filters that take a list of values, and whose values are counted. */
export const FACETS = /** @type {const} */ ([
  'collection',
  'color',
  'finish',
  'cut',
  'amount',
  'suits',
  'skinSafe',
  'flammable',
]);

/** @typedef {(typeof SORTS)[number]} Sort */
/** @typedef {(typeof FACETS)[number]} Facet */

export const MAX_SYNONYM_GROUPS = 1000;
const MAX_TERMS = 12;
const MAX_TERM_LENGTH = 40;

/**
 * The values of a comma-separated list, in lower case and each once.
 * @param {string} [list]
 */
export const valuesOf = (list = '') =>
  [...new Set(list.split(',').map((value) => value.trim().toLowerCase()))].filter(Boolean);

/** `terms` is a comma-separated list of words or phrases that mean the same. */
export const synonymRules = {
  terms: check((/** @type {string} */ list) => {
    const terms = valuesOf(list);
    if (terms.length < 2) return 'Enter at least two words or phrases, with commas between them.';
    if (terms.length > MAX_TERMS) return `A group can have at most ${MAX_TERMS} words or phrases.`;
    if (terms.some((term) => countCodePoints(term) > MAX_TERM_LENGTH)) {
      return `A word or phrase can have at most ${MAX_TERM_LENGTH} characters.`;
    }
    return terms.some((term) => !/[\p{L}\d]/u.test(term)) && 'Each one needs a letter or a digit.';
  }),
};
