import { shopperRoute, staffRoute } from '../../http/route.js';
import { listOf, PageQuery } from '../../rules/shapes/common.js';
import { Order, StatusChange } from '../../rules/shapes/order.js';
import { advanceOrder, confirmArrival, deliverOverdueOrders } from './advance.js';
import { listOrders, readOwnOrder } from './readOrders.js';

/** @type {import('../feature.js').Feature} */
export const orders = {
  routes: [
    shopperRoute(
      'GET /orders',
      { summary: 'Your orders, newest first', query: PageQuery, reply: listOf(Order) },
      ({ shop, user, query }) => listOrders(shop, user.id, query),
    ),
    shopperRoute(
      'GET /orders/:id',
      { summary: 'One of your orders', reply: Order },
      ({ shop, user, params }) => readOwnOrder(shop, user.id, params.id),
    ),
    shopperRoute(
      'POST /orders/:id/arrived',
      { summary: 'Say that a shipped order has arrived', reply: Order },
      ({ shop, user, params }) => confirmArrival(shop, user.id, params.id),
    ),
    staffRoute(
      'POST /staff/orders/:id/status',
      { summary: 'Move an order one step on', body: StatusChange, reply: Order },
      ({ shop, params, body }) => advanceOrder(shop, params.id, body),
    ),
  ],
  chores: [{ everySeconds: 600, run: deliverOverdueOrders }],
  // The orders stay, for tax records.
  forgetUser: (tx, userId) =>
    tx.db
      .updateTable('orders')
      .set({ userId: null, customerRef: null })
      .where('userId', '=', userId)
      .execute(),
};
