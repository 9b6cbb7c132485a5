/** @import { Checkout, CheckoutRequest, Order } from '../../../server/rules/shapes/order.js' */
/** @import { SheetResult } from '../../platform/payments' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useCart, useCartActions } from '../../state/cart/useCart';
import { useCheckOutMutation, useCheckPaymentMutation } from '../../state/checkout';

const ASK_AGAIN_MS = 2000;
const TOO_LATE =
  'That order ran out of time. Anything charged for it is refunded. Please try again.';

/** @param {Order | undefined} order */
const isPaid = (order) =>
  Boolean(order && !['pending_payment', 'cancelled'].includes(order.status));

/** Clears what the device kept for an order that can no longer be paid. */
function useWrapUp() {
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
function usePaymentCheck(orderId, isCharged, onKnown) {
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

/** The order that turned out to be paid while the app was closed, or Checkout was left. */
export function usePaidMeanwhile() {
  const { payingOrderId } = useCart();
  const isFocused = useIsFocused();
  const [paidOrder, setPaidOrder] = useState(/** @type {Order | undefined} */ (undefined));
  if (paidOrder && !isFocused) setPaidOrder(undefined);
  usePaymentCheck(isFocused ? payingOrderId : null, false, (order) => {
    if (isPaid(order)) setPaidOrder(order);
  });
  return paidOrder;
}

/**
 * Places an order, opens its payment sheet, and learns from the server how that ended.
 * It starts by settling a payment that an earlier run of the app left open.
 * @param {(order: Order) => void} onPaid
 */
export function usePayment(onPaid) {
  const { payingOrderId } = useCart();
  const { keep } = useCartActions();
  const wrapUp = useWrapUp();
  const [checkOut] = useCheckOutMutation();
  const [placed, setPlaced] = useState(/** @type {Checkout | null} */ (null));
  const [result, setResult] = useState(/** @type {SheetResult | null} */ (null));
  const [askingId, setAskingId] = useState(payingOrderId);
  const [error, setError] = useState('');
  // Kept until a reply comes, so that a retry after a timeout is the same purchase.
  const attemptId = useRef('');

  usePaymentCheck(askingId, Boolean(result?.isCharged), (order) => {
    if (order && isPaid(order)) return onPaid(order);
    setAskingId(null);
    if (order?.status === 'pending_payment') setError(order.paymentError ?? result?.error ?? '');
    else if (result) setError(TOO_LATE);
  });

  return {
    /** The order whose payment sheet is open. */
    placed,
    isConfirming: askingId !== null,
    error,

    /** Throws the server's refusal. @param {Omit<CheckoutRequest, 'uuid'>} purchase */
    async begin(purchase) {
      setError('');
      attemptId.current ||= uuid();
      const reply = await checkOut({ ...purchase, uuid: attemptId.current }).unwrap();
      attemptId.current = '';
      if (isPaid(reply.order)) {
        wrapUp(reply.order);
        onPaid(reply.order);
      } else {
        keep({ payingOrderId: reply.order.id });
        setPlaced(reply);
      }
    },

    /** @param {SheetResult} sheetResult */
    onSheetDone(sheetResult) {
      setResult(sheetResult);
      setAskingId(placed?.order.id ?? null);
      setPlaced(null);
    },
  };
}
