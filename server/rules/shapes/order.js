import { Type } from '@sinclair/typebox';
import { MAX_CART_LINES, MAX_LINE_QTY } from '../limits.js';
import { Cents, CentsGiven, Count, Flag, Id, nullable, oneOf, Text, Time } from './common.js';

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
  disputeStatus: nullable(Text),
  isTest: Flag,
  /** A test order of a store that has since gone live: out of packing, reports, ratings, limits. */
  voided: Flag,
  createdAt: Time,
  paidAt: nullable(Time),
  shippedAt: nullable(Time),
  deliveredAt: nullable(Time),
});

/** @typedef {typeof CheckoutRequest.static} CheckoutRequest */
export const CheckoutRequest = Type.Object({
  uuid: Id,
  address: PostalAddress,
  shippingMethod: Type.Optional(Id),
  promoCode: Type.Optional(nullable(Type.String({ maxLength: 100 }))),
  expectedTotalCents: Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER }),
  savedCards: Type.Optional(oneOf(['mobile', 'web'])),
});

/** @typedef {typeof Checkout.static} Checkout */
export const Checkout = Type.Object({
  order: Order,
  clientSecret: nullable(Text),
  customer: nullable(Type.Object({ id: Text, sessionSecret: Text })),
  expiresAt: nullable(Time),
});

/** @typedef {typeof StatusChange.static} StatusChange */
export const StatusChange = Type.Object({
  status: OrderStatus,
  tracking: Type.Optional(nullable(Type.String({ maxLength: 100 }))),
});

/** @typedef {typeof RefundLine.static} RefundLine */
const RefundLine = Type.Object({
  variantId: Id,
  qty: Type.Integer({ minimum: 1, maximum: MAX_LINE_QTY }),
});

/** @typedef {typeof RefundRequest.static} RefundRequest */
export const RefundRequest = Type.Object({
  uuid: Id,
  amountCents: Type.Optional(CentsGiven),
  lines: Type.Optional(Type.Array(RefundLine, { minItems: 1, maxItems: MAX_CART_LINES })),
  restock: Type.Optional(Flag),
});

/** @typedef {typeof Refund.static} Refund */
export const Refund = Type.Object({
  id: Id,
  /** `late` returns money that reached a cancelled order; `dashboard` was made at Stripe. */
  kind: oneOf(['cancel', 'partial', 'late', 'dashboard']),
  /** Stripe has not answered a `requested` one. Pending and succeeded make up `refundedCents`. */
  status: oneOf(['requested', 'pending', 'succeeded', 'failed']),
  amountCents: Cents,
  /** The part of the amount that returns tax. */
  taxCents: Cents,
  lines: Type.Array(RefundLine),
  restock: Flag,
  failureReason: nullable(Text),
  staffName: nullable(Text),
  createdAt: Time,
});
