import { Dictionary } from './spelling.js';
import { stemOf, wordsOf } from './words.js';

/** The staff's synonyms, ready to look up. A term is a list of stems. */
export class Thesaurus {
  dictionary = new Dictionary();
  /** @type {Map<string, string[][]>} */
  #alternatives = new Map();
  #longest = 0;

  /** @param {string[][]} groups */
  constructor(groups) {
    for (const group of groups) {
      const terms = group.map((term) => wordsOf(term).map(stemOf)).filter((term) => term.length);
      for (const term of terms) {
        const key = term.join(' ');
        const others = terms.filter((other) => other !== term);
        this.#alternatives.set(key, [...(this.#alternatives.get(key) ?? []), ...others]);
        this.#longest = Math.max(this.#longest, term.length);
      }
    }
    for (const word of new Set(groups.flat().flatMap(wordsOf))) this.dictionary.add(word);
  }

  /**
   * The longest known term that these words start with, or else their first, and its synonyms.
   * @param {string[]} words
   * @returns {{ length: number, synonyms: string[][] }}
   */
  lookUp(words) {
    const stems = words.slice(0, this.#longest).map(stemOf);
    for (let length = stems.length; length > 0; length--) {
      const synonyms = this.#alternatives.get(stems.slice(0, length).join(' '));
      if (synonyms) return { length, synonyms };
    }
    return { length: 1, synonyms: [] };
  }
}
