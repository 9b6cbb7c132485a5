/** @import { Checkout, CheckoutRequest, Order } from '../../../server/rules/shapes/order.js' */
/** @import { SheetResult } from '../../platform/payments' */
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useCartActions, usePayingOrderId } from '../../state/cart/useCart';
import { useCheckOutMutation } from '../../state/checkout';
import { isPaid, usePaymentCheck, useWrapUp } from './usePaymentCheck';

const TOO_LATE =
  'That order ran out of time. Anything charged for it is refunded. Please try again.';

/**
 * Places an order, opens its payment sheet, and learns from the server how that ended.
 * It starts by settling a payment that an earlier run of the app left open.
 * @param {(order: Order) => void} onPaid
 */
export function usePayment(onPaid) {
  const payingOrderId = usePayingOrderId();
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
