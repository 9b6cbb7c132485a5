import { Type } from '@sinclair/typebox';
import { Cents, Count, Flag, Id, nullable, oneOf, Text, Time } from './common.js';

/** @typedef {typeof PostalAddress.static} PostalAddress */
export const PostalAddress = Type.Object({
  name: Text,
  line1: Text,
  line2: Type.Optional(nullable(Text)),
  city: Text,
  state: Text,
  zip: Text,
});

/** @typedef {typeof Totals.static} Totals */
export const Totals = Type.Object({
  subtotalCents: Cents,
  discountCents: Cents,
  shippingCents: Cents,
  taxCents: Cents,
  totalCents: Cents,
});

/** @typedef {typeof OrderStatus.static} OrderStatus */
export const OrderStatus = oneOf([
  'pending_payment',
  'paid',
  'fulfilling',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
]);

/** @typedef {typeof PaymentStatus.static} PaymentStatus */
export const PaymentStatus = oneOf([
  'unpaid',
  'paid',
  'refund_pending',
  'partly_refunded',
  'refunded',
  'refund_failed',
  'disputed',
]);

/** @typedef {typeof OrderLine.static} OrderLine */
export const OrderLine = Type.Object({
  variantId: Id,
  productId: Id,
  title: Text,
  label: Text,
  sku: Text,
  imageUrl: nullable(Text),
  groundOnly: Flag,
  qty: Count,
  unitPriceCents: Cents,
  discountCents: Cents,
  taxCents: Cents,
  refundedQty: Count,
});

/** @typedef {typeof Order.static} Order */
export const Order = Type.Object({
  id: Id,
  number: Text,
  userId: nullable(Id),
  status: OrderStatus,
  paymentStatus: PaymentStatus,
  lines: Type.Array(OrderLine),
  addressSnapshot: PostalAddress,
  shippingMethod: Text,
  ...Totals.properties,
  refundedCents: Cents,
  promoCode: nullable(Text),
  paymentRef: nullable(Text),
  paymentError: nullable(Text),
  tracking: nullable(Text),
  carrier: nullable(Text),
  trackingUrl: nullable(Text),
  isTest: Flag,
  createdAt: Time,
  paidAt: nullable(Time),
  shippedAt: nullable(Time),
  deliveredAt: nullable(Time),
});
