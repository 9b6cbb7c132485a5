import editDistance from 'damerau-levenshtein';

const MIN_LENGTH = 4;
const MAX_LENGTH = 30;
const TWO_SLIPS_FROM = 8;

/** One bit for each letter that a word holds. @param {string} word */
function lettersOf(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 32);
  return letters;
}

/** @param {number} bits */
function countBits(bits) {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The words that a misspelling may be corrected to. */
export class Dictionary {
  /** @type {{ words: string[], letters: number[] }[]} */
  #byLength = [];

  /** @param {string} word Not added before. */
  add(word) {
    if (word.length > MAX_LENGTH) return;
    const shelf = (this.#byLength[word.length] ??= { words: [], letters: [] });
    shelf.words.push(word);
    shelf.letters.push(lettersOf(word));
  }

  /**
   * The words within one slip of the keys, or two for a long word.
   * @param {string} typed
   * @returns {{ word: string, slips: number }[]}
   */
  near(typed) {
    if (typed.length < MIN_LENGTH) return [];
    const allowed = typed.length < TWO_SLIPS_FROM ? 1 : 2;
    const typedLetters = lettersOf(typed);
    return this.#byLength
      .slice(typed.length - allowed, typed.length + allowed + 1)
      .flatMap(({ words, letters }) =>
        // A slip adds one letter and drops one at most, which rules out nearly every word cheaply.
        words.filter((_, at) => countBits(letters[at] ^ typedLetters) <= 2 * allowed),
      )
      .map((word) => ({ word, slips: editDistance(typed, word).steps }))
      .filter(({ slips }) => slips <= allowed);
  }
}
