import { planWholeRefund } from './plans.js';
import { sendRefund } from './sendRefund.js';

/**
 * Returns money that reached an order after it was cancelled.
 * @type {import('../../jobs/queue.js').Job<{ orderId: string }>}
 */
export const refundLatePayment = {
  kind: 'refunds.late',
  run: (shop, { orderId }) =>
    sendRefund(shop, orderId, { kind: 'late', plan: planWholeRefund }).catch((error) => {
      // Staff have been alerted, and the bank would only refuse again.
      if (error.code !== 'refund_failed') throw error;
    }),
  // About four days, after which it waits for staff among the failed jobs.
  maxAttempts: 100,
};
