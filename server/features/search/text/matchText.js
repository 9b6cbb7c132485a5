/** @import { Hits } from './hits.js' */
/** @import { TextIndex } from './textIndex.js' */
/** @import { Thesaurus } from './thesaurus.js' */
import { both, either, hitOn, penaltyOf, slotOf } from './hits.js';
import { isNumber, skuToken, stemOf, wordsOf } from './words.js';

/** @typedef {{ text: TextIndex, thesaurus: Thesaurus }} Sources */

/** The start of a word in a title counts for less than the whole word in a title or a label. */
const PREFIX_PENALTY = 2;
/** Together these bound the work that one query can ask for. */
const MAX_CORRECTIONS = 4;
const MAX_CANDIDATES = 8;

/** A SKU of plain words, such as "red", must not hide everything else that is red. */
const PLAIN_WORDS = /^[\p{L}\s]*$/u;

/**
 * The products that match every word of a query.
 * @param {Sources} sources
 * @param {string} query
 * @returns {{ hits: Hits, correctedQuery?: string }}
 */
export function matchText(sources, query) {
  const typed = wordsOf(query);
  if (typed.length === 0) return { hits: [] };
  if (!PLAIN_WORDS.test(query)) {
    const carriers = sources.text.having(skuToken(query));
    if (carriers.length > 0) return { hits: carriers };
  }
  // "&" is no word, so "and" is not asked for either.
  const words = typed.some((word) => word !== 'and')
    ? typed.filter((word) => word !== 'and')
    : typed;

  for (let corrections = 0; corrections <= MAX_CORRECTIONS; corrections++) {
    const { hits, unknownAt } = matchWords(sources, words);
    if (unknownAt === undefined) {
      return corrections > 0 && hits.length > 0
        ? { hits, correctedQuery: words.join(' ') }
        : { hits };
    }
    const correction = correct(sources, words[unknownAt]);
    if (!correction) break;
    words[unknownAt] = correction;
  }
  return { hits: [] };
}

/**
 * @param {Sources} sources
 * @param {string[]} words
 * @returns {{ hits: Hits, unknownAt?: number }} With the place of a word that matches nothing.
 */
function matchWords({ text, thesaurus }, words) {
  /** @type {Hits | undefined} */
  let hits;
  for (let at = 0; at < words.length;) {
    const { length, synonyms } = thesaurus.lookUp(words.slice(at));
    const own = words
      .slice(at, at + length)
      .map((word, offset) =>
        at + offset === words.length - 1 ? asLastWord(text, word) : text.having(stemOf(word)),
      );
    const meant = synonyms
      .map((stems) => stems.map((stem) => text.having(stem)).reduce(both))
      .reduce(either, own.reduce(both));
    const unknown = own.findIndex((found) => found.length === 0);
    if (meant.length === 0 && unknown >= 0) return { hits: [], unknownAt: at + unknown };
    hits = hits ? both(hits, meant) : meant;
    at += length;
    // Once nothing is left, no later word or correction can bring anything back.
    if (hits.length === 0) break;
  }
  return { hits: hits ?? [] };
}

/**
 * The last word may be unfinished. A measure never is: `1/12` is not the start of `1/128`.
 * @param {TextIndex} text
 * @param {string} word
 */
function asLastWord(text, word) {
  const whole = text.having(stemOf(word));
  if (isNumber(word) && (whole.length > 0 || /\D/.test(word))) return whole;
  const begun = text
    .continuing(word)
    .map((hit) => hitOn(slotOf(hit), penaltyOf(hit) + PREFIX_PENALTY));
  return either(whole, begun);
}

/**
 * The nearest word that finds something; of equally near ones, that which finds the most.
 * @param {Sources} sources
 * @param {string} typed
 */
function correct(sources, typed) {
  if (isNumber(typed)) return undefined;
  const { text, thesaurus } = sources;
  return [...new Set([typed, stemOf(typed)])]
    .flatMap((form) => [...text.dictionary.near(form), ...thesaurus.dictionary.near(form)])
    .sort((a, b) => a.slips - b.slips || a.word.localeCompare(b.word))
    .slice(0, MAX_CANDIDATES)
    .map((near) => ({ ...near, found: matchWords(sources, [near.word]).hits.length }))
    .filter(({ found }) => found > 0)
    .sort((a, b) => a.slips - b.slips || b.found - a.found)[0]?.word;
}
