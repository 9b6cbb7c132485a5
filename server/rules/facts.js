/** @import { Facts } from './shapes/catalog.js' */
import { formatCents } from './money.js';

export const SUITS = /** @type {const} */ (['resin', 'soap', 'candles', 'nails']);
export const NET_UNITS = /** @type {const} */ (['oz', 'fl oz', 'g', 'ml']);
export const MAX_MEASURE = 1_000_000;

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

const GRAMS_PER_OUNCE = 28.349523125;
const ML_PER_FLUID_OUNCE = 29.5735295625;
/** Some resin always stays in the cup and on the stick. */
const MIXING_ALLOWANCE = 1.1;

/** @type {Record<(typeof NET_UNITS)[number], { ounce: string, unitsPerOunce: number }>} */
const OUNCES = {
  oz: { ounce: 'oz', unitsPerOunce: 1 },
  g: { ounce: 'oz', unitsPerOunce: GRAMS_PER_OUNCE },
  'fl oz': { ounce: 'fl oz', unitsPerOunce: 1 },
  ml: { ounce: 'fl oz', unitsPerOunce: ML_PER_FLUID_OUNCE },
};

/**
 * "$4.50 per oz" by weight and "$4.50 per fl oz" by volume, or null without a net amount.
 * @param {number} priceCents
 * @param {Facts} facts
 */
export function pricePerOunce(priceCents, { netAmount, netUnit }) {
  if (!netAmount || !netUnit) return null;
  const { ounce, unitsPerOunce } = OUNCES[netUnit];
  return `${formatCents(Math.round((priceCents * unitsPerOunce) / netAmount))} per ${ounce}`;
}

/** `1/64" (0.4 mm)` @param {keyof typeof GLITTER_CUTS} cut */
export const cutWording = (cut) => `${cut}" (${GLITTER_CUTS[cut]} mm)`;

/**
 * The mixed resin that fills a mold `pours` times, with a tenth more for what stays in the cup.
 * Both figures are rounded up.
 * @param {number} volumeMl
 * @param {number} pours
 */
export function resinNeeded(volumeMl, pours) {
  // 100 × 1.1 is a hair over 110 in floating point, which must not round up to 111.
  const ml = Math.ceil(Number((volumeMl * pours * MIXING_ALLOWANCE).toFixed(6)));
  return { ml, fluidOunces: Math.ceil((ml / ML_PER_FLUID_OUNCE) * 10) / 10 };
}
