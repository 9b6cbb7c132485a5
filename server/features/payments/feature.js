import { verifiedEvent } from '../../adapters/stripe.js';
import { publicRoute, shopperRoute, staffRoute } from '../../http/route.js';
import { MAX_JSON_BYTES } from '../../rules/limits.js';
import { Nothing } from '../../rules/shapes/common.js';
import { Order } from '../../rules/shapes/order.js';
import { paymentMode } from '../../settings.js';
import { readOrder, readOwnOrder } from '../orders/readOrders.js';
import { cancelOrder } from './cancel.js';
import { goLive } from './goingLive.js';
import { checkPayment } from './outcomes.js';
import { deleteCustomer, deleteSavedCards } from './savedCards.js';
import { abandon, expireOrders, keepCancelling, unpaidOrders } from './unpaid.js';
import { handleEvent, syncWithStripe } from './webhook.js';

/** @type {import('../feature.js').Feature} */
export const payments = {
  routes: [
    publicRoute(
      'POST /stripe/webhook',
      { summary: 'Takes events that Stripe has signed', maxBytes: MAX_JSON_BYTES, reply: Nothing },
      async ({ shop, bytes, request }) => {
        const signature = request.headers['stripe-signature'] ?? '';
        await handleEvent(shop, await verifiedEvent(shop, bytes, signature));
        return {};
      },
    ),
    shopperRoute(
      'POST /orders/:id/payment-check',
      {
        summary: 'Your order, after asking Stripe whether it is paid',
        reply: Order,
      },
      async ({ shop, user, params }) =>
        checkPayment(shop, await readOwnOrder(shop, user.id, params.id)),
    ),
    shopperRoute(
      'POST /orders/:id/cancel',
      { summary: 'Cancel your order, until packing starts', reply: Order },
      async ({ shop, user, params }) =>
        cancelOrder(shop, await readOwnOrder(shop, user.id, params.id)),
    ),
    staffRoute(
      'POST /staff/orders/:id/cancel',
      { summary: 'Cancel an order that has not shipped, and refund it', reply: Order },
      async ({ shop, user, params }) => cancelOrder(shop, await readOrder(shop, params.id), user),
    ),
    staffRoute(
      'POST /staff/orders/:id/payment-check',
      { summary: 'Read its payment, refunds and dispute from Stripe again', reply: Order },
      ({ shop, params }) => syncWithStripe(shop, params.id),
    ),
  ],
  jobs: [keepCancelling, deleteCustomer],
  chores: [{ everySeconds: 1, run: expireOrders }],

  async setUp(_app, shop) {
    if (paymentMode(shop.settings) === 'live') await goLive(shop);
  },

  async forgetUser(tx, userId) {
    const unpaid = await unpaidOrders(tx).where('userId', '=', userId).executeTakeFirst();
    if (unpaid) await abandon(tx, unpaid.id);
    await deleteSavedCards(tx, userId);
  },
};
