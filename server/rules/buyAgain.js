/** @import { Line } from './cart.js' */
/** @import { Product, Variant } from './shapes/catalog.js' */
import { capOf } from './cart.js';
import { formatCents } from './money.js';

/** @typedef {{ productId: string, variantId: string, title: string, label: string, qty: number, unitPriceCents: number | null }} PastLine */

/** @typedef {Product & { allowance?: number | null }} Buyable `allowance` is what earlier orders left of its per-shopper limit, once known. */

/** @type {(product: Pick<Buyable, 'id' | 'allowance' | 'maxPerShopper'>, cartLines: Line[]) => number | null} */
export const allowanceOf = ({ id, allowance, maxPerShopper }, cartLines) =>
  allowance ?? cartLines.find((line) => line.productId === id)?.allowance ?? maxPerShopper;

/** @param {Buyable} product */
export const isLimitSpent = ({ allowance }) => (allowance ?? Infinity) <= 0;

/**
 * How many more of a variant the cart can take.
 * @type {(product: Buyable, variant: Variant, cartLines: Line[]) => number}
 */
export function roomInCart(product, variant, cartLines) {
  const allowance = allowanceOf(product, cartLines);
  const cap = capOf({ ...variant, variantId: variant.id, isOnSale: true, allowance }, cartLines);
  const inCart = cartLines.find((line) => line.variantId === variant.id)?.qty ?? 0;
  return Math.max(0, cap.qty - inCart);
}

/**
 * What buying a past line again comes to today.
 * @param {PastLine} line
 * @param {Buyable | null} product Null when it is no longer sold.
 * @param {Line[]} cartLines
 * @returns {{ variant?: Variant, qty: number, changes: string[] }} `changes` are for the shopper.
 */
export function planRebuy({ variantId, qty: wanted, unitPriceCents }, product, cartLines) {
  const variant = product?.variants.find(({ id }) => id === variantId);
  if (!product || !variant) return { qty: 0, changes: ['No longer available'] };
  if (variant.stock === 0) return { qty: 0, changes: ['Sold out'] };
  if (isLimitSpent(product)) return { qty: 0, changes: ["You've reached the limit per shopper"] };
  const qty = Math.min(wanted, roomInCart(product, variant, cartLines));
  if (qty === 0) return { qty, changes: ['Your cart has all that you can buy'] };

  const changes = [];
  if (qty < wanted) changes.push(`Only ${qty} of ${wanted} available`);
  if (unitPriceCents !== null && unitPriceCents !== variant.priceCents) {
    changes.push(`Now ${formatCents(variant.priceCents)}, was ${formatCents(unitPriceCents)}`);
  }
  return { variant, qty, changes };
}
