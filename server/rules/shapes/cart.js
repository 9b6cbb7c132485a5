import { Type } from '@sinclair/typebox';
import { MAX_CART_LINES, MAX_CENTS, MAX_LINE_QTY, MAX_STOCK } from '../limits.js';
import { Cents, Count, Flag, Id, nullable, oneOf, Text } from './common.js';
import { OrderLine, Totals } from './order.js';
import { Offer } from './promotion.js';

/** @typedef {typeof CartFlag.static} CartFlag */
export const CartFlag = oneOf(['price_changed', 'short_stock', 'unavailable']);

/** @typedef {typeof CartLine.static} CartLine */
export const CartLine = Type.Object({
  ...Type.Omit(OrderLine, ['refundedQty']).properties,
  priceCents: Cents,
  priceCentsAtAdd: Cents,
  isOnSale: Flag,
  stock: Type.Integer({ description: 'What this shopper can buy' }),
  allowance: nullable(Type.Integer({ description: "What the product's per-shopper limit leaves" })),
  maxQty: Count,
  flags: Type.Array(CartFlag),
});

/** @typedef {typeof Cart.static} Cart */
export const Cart = Type.Object({ lines: Type.Array(CartLine), totals: Totals });

/** @typedef {typeof CartEdit.static} CartEdit */
const CartEdit = Type.Object({
  op: oneOf(['add', 'set', 'remove']),
  variantId: Id,
  qty: Type.Optional(Type.Integer({ minimum: 0, maximum: MAX_STOCK })),
  seenPriceCents: Type.Optional(
    Type.Integer({
      minimum: 0,
      maximum: MAX_CENTS,
      description: 'The line is flagged if the price is no longer this. It is never charged',
    }),
  ),
});

/** @typedef {typeof CartChange.static} CartChange */
export const CartChange = Type.Object({
  uuid: Id,
  edits: Type.Array(CartEdit, { maxItems: 4 * MAX_CART_LINES }),
});

/** @typedef {typeof CartAdjustment.static} CartAdjustment */
const CartAdjustment = Type.Object({
  variantId: Id,
  asked: Count,
  qty: Count,
  reason: oneOf(['unavailable', 'short_stock', 'shopper_limit', 'max_qty', 'max_lines']),
});

/** @typedef {typeof EditedCart.static} EditedCart */
export const EditedCart = Type.Object({
  ...Cart.properties,
  adjustments: Type.Array(CartAdjustment),
});

/** @typedef {typeof QuoteRequest.static} QuoteRequest */
export const QuoteRequest = Type.Object({
  lines: Type.Array(
    Type.Object({ variantId: Id, qty: Type.Integer({ minimum: 1, maximum: MAX_LINE_QTY }) }),
    { maxItems: MAX_CART_LINES },
  ),
  promoCode: Type.Optional(nullable(Type.String({ maxLength: 200 }))),
  state: Type.Optional(nullable(Type.String({ maxLength: 100 }))),
});

/** @typedef {typeof Quote.static} Quote */
export const Quote = Type.Object({
  ...Cart.properties,
  /** Also given when the subtotal is still under the code's minimum. */
  offer: nullable(Offer),
  promoError: Type.Optional(Text),
});
