/** @import { Shop } from '../../shop.js' */
/** @import { StoredOrder } from '../orders/readOrders.js' */
import { askStripe } from '../../adapters/stripe.js';
import { isDisputed } from '../../rules/refunds.js';
import { transact } from '../../shop.js';
import { changeOrder } from '../orders/changeOrder.js';
import { alertAbout } from '../orders/news.js';
import { lockOrder } from '../orders/readOrders.js';
import { rebalance } from './balance.js';

/** @param {string} status */
function describe(status) {
  if (status === 'lost') return 'the dispute was lost, and the bank has taken the payment back.';
  if (!isDisputed(status)) return "the dispute is closed, and the payment stays the store's.";
  return "the shopper's bank disputes the payment. Answer it in Stripe's dashboard.";
}

/**
 * Records where a paid order's newest dispute stands. Events come in any order, so Stripe is asked.
 * @type {(shop: Shop, order: Pick<StoredOrder, 'id' | 'paymentRef'>) => Promise<void>}
 */
export async function syncDispute(shop, { id, paymentRef }) {
  const { data } = await askStripe(shop, (stripe) =>
    stripe.disputes.list({ payment_intent: String(paymentRef) }),
  );
  const [dispute] = data;
  if (!dispute) return;
  await transact(shop, async (tx) => {
    const order = await lockOrder(tx, id);
    if (order.disputeStatus === dispute.status) return;
    await rebalance(tx, await changeOrder(tx, order, { disputeStatus: dispute.status }));
    const news = describe(dispute.status);
    if (order.disputeStatus && describe(order.disputeStatus) === news) return;
    await alertAbout(tx, order, `dispute ${dispute.id} ${dispute.status}`, news);
  });
}
