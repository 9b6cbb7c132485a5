/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { useEffect, useEffectEvent } from 'react';
import { useCartActions } from '../../state/cart/useCart';
import { useCheckPaymentMutation } from '../../state/checkout';

const ASK_AGAIN_MS = 2000;

/** @param {Order | undefined} order */
export const isPaid = (order) =>
  Boolean(order && !['pending_payment', 'cancelled'].includes(order.status));

/** Clears what the device kept for an order that can no longer be paid. */
export function useWrapUp() {
  const { keep, reload } = useCartActions();
  return (/** @type {Order | undefined} */ order) => {
    keep({ payingOrderId: null, ...(isPaid(order) && { offer: null }) });
    reload();
  };
}

/**
 * Asks the server about an order's payment until it knows.
 * @param {string | null} orderId
 * @param {boolean} isCharged Stripe has said yes to the shopper, so "unpaid" is not the answer yet.
 * @param {(order: Order | undefined) => void} onKnown Without an order when there is none.
 */
export function usePaymentCheck(orderId, isCharged, onKnown) {
  const [check] = useCheckPaymentMutation();
  const wrapUp = useWrapUp();
  const finish = useEffectEvent((/** @type {Order | undefined} */ order) => {
    if (order?.status !== 'pending_payment') wrapUp(order);
    onKnown(order);
  });

  useEffect(() => {
    if (!orderId) return;
    let isWanted = true;
    const ask = async () => {
      if (!isWanted) return;
      const { data: order, error } = await check(orderId);
      if (!isWanted) return;
      const isKnown = order
        ? order.status !== 'pending_payment' || order.paymentError || !isCharged
        : error && 'status' in error && error.status === 404;
      if (isKnown) finish(order);
      else setTimeout(ask, ASK_AGAIN_MS);
    };
    ask();
    return () => void (isWanted = false);
  }, [orderId, isCharged, check]);
}
