import { wholeList } from '../../adapters/database/paging.js';
import { staffRoute } from '../../http/route.js';
import { listOf } from '../../rules/shapes/common.js';
import { Order, Refund, RefundRequest } from '../../rules/shapes/order.js';
import { readOrder } from '../orders/readOrders.js';
import { refundsOf } from './balance.js';
import { refundLatePayment } from './lateRefund.js';
import { planPartialRefund } from './plans.js';
import { resolveUnansweredRefunds, sendRefund } from './sendRefund.js';

/** @type {import('../feature.js').Feature} */
export const refunds = {
  routes: [
    staffRoute(
      'GET /staff/orders/:id/refunds',
      { summary: "An order's refunds, oldest first", reply: listOf(Refund) },
      async ({ shop, params }) => {
        const order = await readOrder(shop, params.id);
        return wholeList(await refundsOf(shop, order.id));
      },
    ),
    staffRoute(
      'POST /staff/orders/:id/refunds',
      { summary: 'Refund an amount or some units', body: RefundRequest, reply: Order },
      ({ shop, user, params, body }) =>
        sendRefund(shop, params.id, {
          kind: 'partial',
          uuid: body.uuid,
          staff: user,
          plan: (order, earlier) => planPartialRefund(order, earlier, body),
        }),
    ),
  ],
  jobs: [refundLatePayment],
  chores: [{ everySeconds: 15, run: resolveUnansweredRefunds }],
};
