import culori from 'culori/require';

/** @typedef {{ l: number, a: number, b: number }} Shade A point in Oklab. */

/**
 * @param {string} hex With or without its "#".
 * @returns {Shade | null}
 */
export const shadeOf = (hex) => culori.oklab(hex) ?? null;

/**
 * In Oklab, straight-line distance is how different two colors look: 0.02 can just be seen.
 * @type {(one: Shade, other: Shade) => number}
 */
export const distanceBetween = (one, other) =>
  Math.sqrt((one.l - other.l) ** 2 + (one.a - other.a) ** 2 + (one.b - other.b) ** 2);
