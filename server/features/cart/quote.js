/** @import { TaxRule } from '../../rules/pricing.js' */
/** @import { QuoteRequest } from '../../rules/shapes/cart.js' */
/** @import { Offer } from '../../rules/shapes/promotion.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { Item } from './items.js' */
import { brokenRule } from '../../refusals.js';
import { UNKNOWN_STATE } from '../../rules/address.js';
import { amountOf, capOf, flagsOf } from '../../rules/cart.js';
import { lineShares, NO_TAX, sum, totalsOf } from '../../rules/pricing.js';
import { minimumFault } from '../../rules/offers.js';
import { stateCodeOf } from '../../rules/states.js';
import { lookUpCode } from '../promotions/codes.js';
import { taxRuleFor } from '../tax/taxTable.js';
import { readItems } from './items.js';

/** @typedef {{ userId?: string, promoCode?: string | null, state?: string | null }} Terms */

/**
 * @param {Item[]} items
 * @param {Offer | null} [offer]
 * @param {TaxRule} [tax]
 */
export function priceItems(items, offer = null, tax = NO_TAX) {
  const amounts = items.map(amountOf);
  const totals = totalsOf(sum(amounts), offer, tax);
  const shares = lineShares(amounts, totals, tax);
  const lines = items.map((item, position) => ({
    unitPriceCents: item.priceCents,
    discountCents: shares[position].discountCents,
    taxCents: shares[position].taxCents,
    refundedQty: 0,
    maxQty: capOf(item, items).qty,
    flags: flagsOf(item, items),
    // Last, because V8 is slow to add fields to a copy.
    ...item,
  }));
  return { lines, totals };
}

/** @type {(shop: Shop, state: Terms['state']) => Promise<TaxRule>} */
async function taxIn(shop, state) {
  if (!state) return NO_TAX;
  const code = stateCodeOf(state);
  if (!code) throw brokenRule('invalid_fields', UNKNOWN_STATE, 'state');
  return taxRuleFor(shop, code);
}

/**
 * `promotion` is set only when the code applies; `offer` also when just its minimum is unmet.
 * @param {Shop} shop
 * @param {Item[]} items
 * @param {Terms} terms
 */
async function quote(shop, items, { userId, promoCode, state }) {
  const found = promoCode?.trim() ? await lookUpCode(shop, promoCode, userId) : undefined;
  const offer = found?.offer ?? null;
  const { lines, totals } = priceItems(items, offer, await taxIn(shop, state));
  const promoError =
    (offer ? minimumFault(offer, totals.subtotalCents) : found?.fault) ?? undefined;
  return { lines, totals, offer, promotion: promoError ? null : offer, promoError };
}

/**
 * What the shopper's cart costs now. Checkout calls it inside its transaction.
 * @param {Shop} shop
 * @param {Terms & { userId: string }} terms
 */
export const quoteCart = async (shop, terms) =>
  quote(shop, await readItems(shop, terms.userId), terms);

/** Stands for a variant that does not exist, or that shoppers may not know of yet. */
const UNKNOWN_ITEM = {
  productId: 'unknown',
  title: 'Unavailable item',
  label: '',
  sku: '',
  imageUrl: null,
  groundOnly: false,
  priceCents: 0,
  priceCentsAtAdd: 0,
  isOnSale: false,
  isSecret: true,
  position: 0,
  stock: 0,
  allowance: null,
};

/**
 * What any lines would cost, such as a guest's. A variant named twice is one line.
 * @param {Shop} shop
 * @param {QuoteRequest['lines']} asked
 * @param {Terms} terms
 */
export async function quoteLines(shop, asked, terms) {
  /** @type {Map<string, number>} */
  const quantities = new Map();
  for (const { variantId, qty } of asked) {
    quantities.set(variantId, (quantities.get(variantId) ?? 0) + qty);
  }
  const known = await readItems(shop, terms.userId, [...quantities.keys()]);
  const items = [...quantities].map(([variantId, qty]) => ({
    ...(known.find((item) => item.variantId === variantId && !item.isSecret) ?? UNKNOWN_ITEM),
    variantId,
    qty,
  }));
  return quote(shop, items, terms);
}
