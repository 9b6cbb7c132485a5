import culori from 'culori/require';

/** @typedef {{ l: number, a: number, b: number }} Shade A point in Oklab. */

const NO_SHADE = { l: NaN, a: NaN, b: NaN };

/**
 * @param {string} hex With or without its "#".
 * @returns {Shade | null}
 */
export function shadeOf(hex) {
  const rgb = culori.parseHex(hex);
  return rgb ? culori.convertRgbToOklab(rgb) : null;
}

/** Each variant's color, by row. They lie in one run of numbers, which is quick to go through. */
export class Shades {
  /** @type {number[]} */
  #points = [];

  /** @type {(row: number, hex: string | null) => void} */
  set(row, hex) {
    const { l, a, b } = (hex && shadeOf(hex)) || NO_SHADE;
    this.#points[3 * row] = l;
    this.#points[3 * row + 1] = a;
    this.#points[3 * row + 2] = b;
  }

  /** @param {number} row */
  has(row) {
    return !Number.isNaN(this.#points[3 * row]);
  }

  /**
   * In Oklab, straight-line distance is how different two colors look: 0.02 can just be seen.
   * @type {(row: number, shade: Shade) => number} NaN for a variant with no color.
   */
  distance(row, shade) {
    const l = this.#points[3 * row] - shade.l;
    const a = this.#points[3 * row + 1] - shade.a;
    const b = this.#points[3 * row + 2] - shade.b;
    return Math.sqrt(l * l + a * a + b * b);
  }
}
