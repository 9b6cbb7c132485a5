/** @import { PostalAddress } from './shapes/order.js' */
import { check, text } from './fields.js';
import { isContiguous, MILITARY, stateCodeOf, TERRITORIES } from './states.js';

export const MAX_ADDRESSES = 20;
export const UNKNOWN_STATE = 'Enter a US state, like OR or Oregon.';

/** @typedef {{ shipsToTerritories?: boolean, shipsToMilitary?: boolean }} ShippingReach */

/** @type {(state: string, reach: ShippingReach) => string | false} */
function stateFault(state, { shipsToTerritories, shipsToMilitary }) {
  const code = stateCodeOf(state);
  if (!code) return UNKNOWN_STATE;
  if (code in TERRITORIES) return !shipsToTerritories && "We don't ship to US territories.";
  return code in MILITARY && !shipsToMilitary && "We don't ship to military addresses.";
}

/** @param {ShippingReach} reach The store's settings. */
export const addressRules = (reach) => ({
  name: text('A name', { max: 80 }),
  line1: text('A street address', { max: 100 }),
  line2: text('The second line', { min: 0, max: 100 }),
  city: text('A city', { max: 60 }),
  state: check((/** @type {string | undefined} */ state) => stateFault(state ?? '', reach)),
  zip: text('A ZIP code', {
    max: 20,
    pattern: /^\d{5}(-?\d{4})?$/,
    hint: 'A ZIP code has 5 or 9 digits.',
  }),
});

/** @param {string} line */
const oneLine = (line) => line.trim().replace(/\s+/g, ' ');

/**
 * An address that has passed `addressRules`, as it is stored.
 * @param {PostalAddress} address
 */
export const cleanAddress = ({ name, line1, line2, city, state, zip }) => ({
  name: oneLine(name),
  line1: oneLine(line1),
  line2: oneLine(line2 ?? '') || null,
  city: oneLine(city),
  state: stateCodeOf(state) ?? state,
  zip: zip.trim(),
});

/**
 * Flammable goods may not fly. Says which line cannot go to this state, if any.
 * @param {string} stateCode
 * @param {{ title: string, groundOnly: boolean }[]} lines
 */
export function groundOnlyFault(stateCode, lines) {
  const grounded = !isContiguous(stateCode) && lines.find((line) => line.groundOnly);
  return grounded
    ? `${grounded.title} ships by ground only, within the 48 contiguous states and DC.`
    : null;
}

/** As on an envelope. @param {PostalAddress} address */
export const addressLines = ({ name, line1, line2, city, state, zip }) =>
  [name, line1, line2 ?? '', `${city}, ${state} ${zip}`].filter(Boolean);
