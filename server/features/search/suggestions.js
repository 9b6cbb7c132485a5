/** @import { Shop } from '../../shop.js' */
import { liveIndexOf } from './liveIndex.js';
import { slotOf } from './text/hits.js';
import { matchText } from './text/matchText.js';
import { fold } from './text/words.js';

const SHOWN = 6;
const TITLES_READ = 300;
const TITLE_WORD = /[\p{L}\p{M}\d]+(?:['’./-][\p{L}\p{M}\d]+)*/gu;
const JOINING_WORDS = new Set(['a', 'and', 'for', 'in', 'of', 'the', 'with']);

/** @type {(text: string) => string[]} */
const writtenWords = (text) => text.toLowerCase().match(TITLE_WORD) ?? [];

/**
 * Ways to finish what is being typed. They come from the titles that match it, so each finds
 * something: the last word completed, alone or with a word that stands beside it.
 * @param {Shop} shop
 * @param {string} query
 */
export async function suggestSearches(shop, query) {
  const index = await liveIndexOf(shop).current();
  const { hits, correctedQuery = query } = matchText(index, query);
  const head = writtenWords(correctedQuery);
  const start = fold(head.pop() ?? '');
  /** @type {Map<string, number>} */
  const counts = new Map();

  const stride = Math.ceil(hits.length / TITLES_READ);
  for (let at = 0; at < hits.length; at += stride) {
    const words = writtenWords(index.listings[slotOf(hits[at])].title);
    const place = words.findIndex((word) => fold(word).startsWith(start));
    if (place < 0) continue;
    const [before, word, after] = [words[place - 1], words[place], words[place + 1]];
    const adds = (/** @type {string | undefined} */ other) =>
      other !== undefined && !JOINING_WORDS.has(other) && !head.includes(other);
    const endings = [word];
    if (adds(after)) endings.push(`${word} ${after}`);
    if (adds(before)) endings.push(`${before} ${word}`);
    for (const ending of endings) counts.set(ending, (counts.get(ending) ?? 0) + 1);
  }

  const typed = writtenWords(query).join(' ');
  return [...counts]
    .sort(([one, oneCount], [other, otherCount]) => otherCount - oneCount || (one < other ? -1 : 1))
    .map(([ending]) => [...head, ending].join(' '))
    .filter((text) => text !== typed)
    .slice(0, SHOWN);
}
