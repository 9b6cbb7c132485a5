/** @import { OrderStatus } from '../../server/rules/shapes/order.js' */
import { STATUS_LABELS } from '../../server/rules/orderFlow.js';
import { Tag } from './Tag';

/** @type {Record<OrderStatus, import('./Tag').Tone>} */
const TONES = {
  pending_payment: 'warn',
  paid: 'good',
  fulfilling: 'accent',
  shipped: 'accent',
  delivered: 'good',
  cancelled: 'muted',
  refunded: 'muted',
};

/** @param {{ status: OrderStatus }} props */
export function OrderStatusTag({ status }) {
  return <Tag label={STATUS_LABELS[status]} tone={TONES[status]} />;
}
