import { networkOf, spendAttempt } from '../../http/rateLimits.js';
import { publicRoute, shopperRoute } from '../../http/route.js';
import { Cart, CartChange, EditedCart, Quote, QuoteRequest } from '../../rules/shapes/cart.js';
import { editCart } from './cart.js';
import { pruneChanges } from './changes.js';
import { quoteCart, quoteLines } from './quote.js';

/** Right guesses count too; otherwise a refusal would itself tell a guesser "wrong". */
const CODE_TRIES = { max: 60, seconds: 600 };

/** @type {import('../feature.js').Feature} */
export const cart = {
  routes: [
    shopperRoute('GET /cart', { summary: 'The cart', reply: Cart }, ({ shop, user }) =>
      quoteCart(shop, { userId: user.id }),
    ),
    shopperRoute(
      'PUT /cart',
      { summary: 'Edit the cart, once for each uuid', body: CartChange, reply: EditedCart },
      ({ shop, user, body }) => editCart(shop, user.id, body),
    ),
    publicRoute(
      'POST /quote',
      { summary: 'Price some lines, with a code and tax', body: QuoteRequest, reply: Quote },
      async ({ shop, user, request, body: { lines, promoCode, state } }) => {
        if (promoCode)
          await spendAttempt(shop, `code ${user?.id ?? networkOf(request)}`, CODE_TRIES);
        return quoteLines(shop, lines, { userId: user?.id, promoCode, state });
      },
    ),
  ],
  chores: [{ everySeconds: 3600, run: pruneChanges }],
};
