/** @import { CheckoutRequest } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { brokenRule, conflict } from '../../refusals.js';
import { blocksCheckout } from '../../rules/cart.js';
import { MAX_CENTS } from '../../rules/limits.js';
import { formatCents } from '../../rules/money.js';
import { foldCode } from '../../rules/promotions.js';
import { CartLine } from '../../rules/shapes/cart.js';
import { quoteCart } from '../cart/quote.js';

/** A refusal is not filtered by a reply's shape, so it is given only a cart line's fields. */
const shown = (/** @type {Record<string, unknown>} */ line) =>
  Object.fromEntries(Object.keys(CartLine.properties).map((field) => [field, line[field]]));

/**
 * Checkouts with a code that can run out take turns, so that each counts the uses before it.
 * @type {(tx: Shop, code: string) => Promise<unknown>}
 */
const lockLimitedCode = (tx, code) =>
  tx.db
    .selectFrom('promotions')
    .select('id')
    .where('code', '=', foldCode(code))
    .where('maxUses', 'is not', null)
    .forNoKeyUpdate()
    .execute();

/**
 * The cart's price now, provided that it can all be bought, for the total that the shopper saw.
 * @param {Shop} tx Holds the lock on the shopper.
 * @param {CheckoutRequest & { userId: string }} request
 */
export async function agreedQuote(tx, { userId, address, promoCode, expectedTotalCents }) {
  if (promoCode) await lockLimitedCode(tx, promoCode);
  const quote = await quoteCart(tx, { userId, promoCode, state: address.state });
  const { lines, totals, promoError } = quote;
  if (lines.length === 0) throw brokenRule('empty_cart', 'Your cart is empty.');

  const flagged = lines.filter(({ flags }) => flags.length > 0).map(shown);
  const figures = { lines: flagged, totals, promoError };
  if (lines.some(blocksCheckout)) {
    const message = "Something in your cart isn't available in that quantity any more.";
    throw conflict('cart_changed', message, figures);
  }
  if (totals.totalCents !== expectedTotalCents) {
    const news = `Your total is now ${formatCents(totals.totalCents)}. Please check it and try again.`;
    throw conflict('total_changed', promoError ? `${promoError} ${news}` : news, figures);
  }
  if (totals.totalCents > MAX_CENTS) {
    throw brokenRule('total_too_large', `An order can total at most ${formatCents(MAX_CENTS)}.`);
  }
  return quote;
}
