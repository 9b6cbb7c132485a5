/** @import { Offer } from './shapes/promotion.js' */
/** @import { Totals } from './shapes/order.js' */

export const SHIPPING_CENTS = 695;
export const FREE_SHIPPING_FROM_CENTS = 7500;
/** The least that Stripe charges. A smaller total is waived. */
const MIN_CHARGE_CENTS = 50;
/** Rates are in thousandths of a percent, since 6.875% is not a whole number of basis points. */
const WHOLE_RATE = 100_000;

/** @typedef {{ rateMilli: number, taxesShipping: boolean }} TaxRule */
/** @type {TaxRule} */
export const NO_TAX = { rateMilli: 0, taxesShipping: false };

/** @param {number[]} amounts */
export const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** @type {(subtotalCents: number, offer: Offer | null) => number} */
function discountOn(subtotalCents, offer) {
  if (!offer || subtotalCents < offer.minSubtotalCents) return 0;
  return offer.kind === 'percent'
    ? Math.floor((subtotalCents * offer.value) / 100)
    : Math.min(offer.value, subtotalCents);
}

/** @param {number} subtotalCents */
export const shippingOn = (subtotalCents) =>
  subtotalCents === 0 || subtotalCents >= FREE_SHIPPING_FROM_CENTS ? 0 : SHIPPING_CENTS;

/**
 * @param {number} subtotalCents
 * @param {Offer | null} [offer]
 * @param {TaxRule} [tax]
 * @returns {Totals}
 */
export function totalsOf(subtotalCents, offer = null, tax = NO_TAX) {
  const discountCents = discountOn(subtotalCents, offer);
  const shippingCents = shippingOn(subtotalCents);
  const taxable = subtotalCents - discountCents + (tax.taxesShipping ? shippingCents : 0);
  const taxCents = Math.floor((taxable * tax.rateMilli + WHOLE_RATE / 2) / WHOLE_RATE);
  const totalCents = subtotalCents - discountCents + shippingCents + taxCents;
  return totalCents < MIN_CHARGE_CENTS
    ? { subtotalCents, discountCents: subtotalCents, shippingCents, taxCents: 0, totalCents: 0 }
    : { subtotalCents, discountCents, shippingCents, taxCents, totalCents };
}

/**
 * Splits `cents` in proportion to `weights`, into whole parts that add up to it exactly.
 * @param {number} cents
 * @param {number[]} weights
 */
function split(cents, weights) {
  if (cents === 0) return weights.map(() => 0);
  const whole = BigInt(sum(weights));
  let weightSoFar = 0;
  let given = 0;
  return weights.map((weight) => {
    weightSoFar += weight;
    const share = Number((BigInt(cents) * BigInt(weightSoFar)) / whole) - given;
    given += share;
    return share;
  });
}

/**
 * Each line's part of the discount and the tax. Tax on shipping belongs to no line.
 * @param {number[]} amounts Each line's price times its quantity.
 * @param {Totals} totals
 * @param {TaxRule} tax
 */
export function lineShares(amounts, totals, tax) {
  const discounts = split(totals.discountCents, amounts);
  const taxes = split(totals.taxCents, [
    ...amounts.map((amount, position) => amount - discounts[position]),
    tax.taxesShipping ? totals.shippingCents : 0,
  ]);
  return discounts.map((discountCents, position) => ({ discountCents, taxCents: taxes[position] }));
}
