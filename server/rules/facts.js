/** @import { Facts } from './shapes/catalog.js' */

export const SUITS = /** @type {const} */ (['resin', 'soap', 'candles', 'nails']);
export const NET_UNITS = /** @type {const} */ (['oz', 'fl oz', 'g', 'ml']);

/** Glitter is sold by the inch fraction and by the millimetre, as the trade rounds it. */
export const GLITTER_CUTS = {
  '1/500': 0.05,
  '1/256': 0.1,
  '1/128': 0.2,
  '1/96': 0.3,
  '1/64': 0.4,
  '1/40': 0.6,
  '1/32': 0.8,
  '1/24': 1,
  '1/16': 1.5,
  '1/12': 2,
  '1/10': 2.5,
  '1/8': 3,
};

/**
 * A variant's own facts stand before its product's.
 * @param {{ facts: Facts }} product
 * @param {{ facts: Facts }} variant
 * @returns {Facts}
 */
export const factsOf = (product, variant) => ({ ...product.facts, ...variant.facts });
