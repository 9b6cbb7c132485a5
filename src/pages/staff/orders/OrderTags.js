/** @import { BoardOrder } from '../../../../server/rules/shapes/fulfilment.js' */
/** @import { PaymentStatus } from '../../../../server/rules/shapes/order.js' */
import { PAYMENT_LABELS } from '../../../../server/rules/orderFlow.js';
import { Row } from '../../../components/Layout';
import { OrderStatusTag } from '../../../components/OrderStatusTag';
import { Tag } from '../../../components/Tag';

/** @type {Partial<Record<PaymentStatus, import('../../../components/Tag').Tone>>} */
const NOTABLE_PAYMENTS = {
  partly_refunded: 'warn',
  refund_pending: 'warn',
  refunded: 'warn',
  refund_failed: 'bad',
  disputed: 'bad',
};

/**
 * An order's status, and whatever else a packer should know at a glance.
 * @param {{ order: Pick<BoardOrder, 'status' | 'paymentStatus' | 'isTest' | 'voided'>, groundOnly?: boolean }} props
 */
export function OrderTags({ order: { status, paymentStatus, isTest, voided }, groundOnly }) {
  const paymentTone = paymentStatus !== status && NOTABLE_PAYMENTS[paymentStatus];
  return (
    <Row gap="xs" wrap style={{ maxWidth: '100%' }}>
      <OrderStatusTag status={status} />
      {paymentTone && <Tag tone={paymentTone} label={PAYMENT_LABELS[paymentStatus]} />}
      {groundOnly && <Tag tone="warn" label="Ground only" />}
      {isTest && <Tag label={voided ? 'Voided test' : 'Test'} />}
    </Row>
  );
}
