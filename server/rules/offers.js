/** @import { Offer } from './shapes/promotion.js' */
import { formatCents } from './money.js';

/** "10% off", or "$5.00 off orders of $25.00 or more". @param {Omit<Offer, 'code'>} offer */
export function describeOffer({ kind, value, minSubtotalCents }) {
  const saving = `${kind === 'percent' ? `${value}%` : formatCents(value)} off`;
  return minSubtotalCents > 0
    ? `${saving} orders of ${formatCents(minSubtotalCents)} or more`
    : saving;
}

/** Why a valid code gives nothing yet, or null. @type {(offer: Offer, subtotalCents: number) => string | null} */
export const minimumFault = ({ code, minSubtotalCents }, subtotalCents) =>
  subtotalCents < minSubtotalCents
    ? `Add ${formatCents(minSubtotalCents - subtotalCents)} more to use ${code}.`
    : null;
