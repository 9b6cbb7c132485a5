import { shopperRoute } from '../../http/route.js';
import { Checkout, CheckoutRequest } from '../../rules/shapes/order.js';
import { checkOut } from './checkOut.js';

/** @type {import('../feature.js').Feature} */
export const checkout = {
  routes: [
    shopperRoute(
      'POST /checkout',
      {
        summary: 'Hold the cart in an order, and start its payment',
        body: CheckoutRequest,
        reply: Checkout,
        // Each order is a new intent, on which stolen cards could be tried.
        rateLimit: { max: 30, seconds: 600 },
      },
      ({ shop, user, body }) => checkOut(shop, user.id, body),
    ),
  ],
};
