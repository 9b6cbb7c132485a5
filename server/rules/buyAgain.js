/** @import { Line } from './cart.js' */
/** @import { Product, Variant } from './shapes/catalog.js' */
import { capOf } from './cart.js';
import { formatCents } from './money.js';

/** @typedef {{ productId: string, variantId: string, title: string, label: string, qty: number, unitPriceCents: number | null }} PastLine */

/**
 * How many more of a variant the cart can take.
 * @type {(product: Product, variant: Variant, cartLines: Line[]) => number}
 */
export function roomInCart(product, variant, cartLines) {
  const ofProduct = cartLines.filter((line) => line.productId === product.id);
  // A line that the server has seen knows what earlier orders left of the per-shopper limit.
  const allowance = ofProduct.at(0)?.allowance ?? product.maxPerShopper;
  const cap = capOf({ ...variant, variantId: variant.id, isOnSale: true, allowance }, cartLines);
  const inCart = ofProduct.find((line) => line.variantId === variant.id)?.qty ?? 0;
  return Math.max(0, cap.qty - inCart);
}

/**
 * What buying a past line again comes to today.
 * @param {PastLine} line
 * @param {Product | null} product Null when it is no longer sold.
 * @param {Line[]} cartLines
 * @returns {{ variant?: Variant, qty: number, changes: string[] }} `changes` are for the shopper.
 */
export function planRebuy({ variantId, qty: wanted, unitPriceCents }, product, cartLines) {
  const variant = product?.variants.find(({ id }) => id === variantId);
  if (!product || !variant) return { qty: 0, changes: ['No longer available'] };
  if (variant.stock === 0) return { qty: 0, changes: ['Sold out'] };
  const qty = Math.min(wanted, roomInCart(product, variant, cartLines));
  if (qty === 0) return { qty, changes: ['Your cart has all that you can buy'] };

  const changes = [];
  if (qty < wanted) changes.push(`Only ${qty} of ${wanted} available`);
  if (unitPriceCents !== null && unitPriceCents !== variant.priceCents) {
    changes.push(`Now ${formatCents(variant.priceCents)}, was ${formatCents(unitPriceCents)}`);
  }
  return { variant, qty, changes };
}
