/** @import { CartAdjustment, CartEdit, CartFlag } from './shapes/cart.js' */
import { MAX_CART_LINES, MAX_LINE_QTY } from './limits.js';

/**
 * What one shopper can buy of a variant right now.
 * @typedef {object} Supply
 * @property {string} variantId
 * @property {string} productId
 * @property {number} priceCents
 * @property {boolean} isOnSale Published, and not archived.
 * @property {number} stock Less other shoppers' holds.
 * @property {number | null} allowance What the product's per-shopper limit leaves, if it has one.
 */

/** @typedef {Supply & { qty: number, priceCentsAtAdd: number }} Line */

/**
 * The most that a line may hold, and what sets that limit.
 * @param {Supply} supply
 * @param {Line[]} lines The whole cart, as a product's variants share its allowance.
 * @returns {{ qty: number, reason: CartAdjustment['reason'] }}
 */
export function capOf({ variantId, productId, isOnSale, stock, allowance }, lines) {
  if (!isOnSale) return { qty: 0, reason: 'unavailable' };
  let left = allowance ?? Infinity;
  for (const line of lines) {
    const isSibling = line.productId === productId && line.variantId !== variantId;
    if (isSibling && line.isOnSale) left -= line.qty;
  }
  if (left < Math.min(stock, MAX_LINE_QTY)) {
    return { qty: Math.max(left, 0), reason: 'shopper_limit' };
  }
  return stock < MAX_LINE_QTY
    ? { qty: stock, reason: 'short_stock' }
    : { qty: MAX_LINE_QTY, reason: 'max_qty' };
}

/**
 * @param {Line} line
 * @param {Line[]} lines
 * @returns {CartFlag[]}
 */
export function flagsOf(line, lines) {
  if (!line.isOnSale) return ['unavailable'];
  /** @type {CartFlag[]} */
  const flags = [];
  if (line.priceCents !== line.priceCentsAtAdd) flags.push('price_changed');
  if (line.qty > capOf(line, lines).qty) flags.push('short_stock');
  return flags;
}

/** A changed price is only news; the other flags stop checkout. @param {{ flags: CartFlag[] }} line */
export const blocksCheckout = ({ flags }) => flags.some((flag) => flag !== 'price_changed');

/** What a line adds to the subtotal. @param {Line} line */
export const amountOf = ({ isOnSale, priceCents, qty }) => (isOnSale ? priceCents * qty : 0);

/**
 * Applies edits in order, within the caps. A line that no edit changed is the same object after.
 * @template {Line} Item
 * @param {Item[]} before
 * @param {CartEdit[]} edits
 * @param {Item[]} items What the edits may add.
 * @returns {{ lines: Item[], adjustments: CartAdjustment[] }}
 */
export function applyEdits(before, edits, items) {
  let lines = before;
  /** @type {CartAdjustment[]} */
  const adjustments = [];
  for (const { op, variantId, qty: given = 1, seenPriceCents } of edits) {
    const line = lines.find((other) => other.variantId === variantId);
    const item = line ?? items.find((other) => other.variantId === variantId);
    const kept = op === 'add' ? (line?.qty ?? 0) : 0;
    const asked = op === 'remove' ? 0 : kept + given;
    const cap = capForEdit(item, lines, Boolean(line));
    const qty = Math.max(kept, Math.min(asked, cap.qty));
    if (qty < asked) adjustments.push({ variantId, asked, qty, reason: cap.reason });

    if (!item || qty === 0) {
      lines = lines.filter((other) => other !== line);
    } else {
      const next = { ...item, qty, priceCentsAtAdd: seenPriceCents ?? item.priceCents };
      lines = line ? lines.map((other) => (other === line ? next : other)) : [...lines, next];
    }
  }
  return { lines, adjustments };
}

/** @type {(item: Supply | undefined, lines: Line[], isInCart: boolean) => ReturnType<typeof capOf>} */
function capForEdit(item, lines, isInCart) {
  if (!item) return { qty: 0, reason: 'unavailable' };
  if (!isInCart && lines.length >= MAX_CART_LINES) return { qty: 0, reason: 'max_lines' };
  return capOf(item, lines);
}

/**
 * Tells the shopper what was cut.
 * @param {CartAdjustment} adjustment
 * @param {string} title
 */
export function describeAdjustment({ reason, qty }, title) {
  return {
    unavailable: `${title} is no longer available.`,
    short_stock: qty === 0 ? `${title} is sold out.` : `We have only ${qty} of ${title}.`,
    shopper_limit: `You've reached the limit per shopper on ${title}.`,
    max_qty: `A cart holds up to ${MAX_LINE_QTY} of ${title}.`,
    max_lines: `${title} was left out, as a cart holds ${MAX_CART_LINES} different items.`,
  }[reason];
}
