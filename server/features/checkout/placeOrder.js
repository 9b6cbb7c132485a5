/** @import { OrderRow } from '../../adapters/database/tables/orders.js' */
/** @import { CheckoutRequest, PostalAddress } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredOrder } from '../orders/readOrders.js' */
import { hash } from 'node:crypto';
import { newId } from '../../adapters/database/database.js';
import { insertRows, prepared } from '../../adapters/database/prepared.js';
import { paymentMode } from '../../settings.js';
import { timestamp } from '../../shop.js';
import { checkShippable } from '../addresses/shippable.js';
import { lockShopper } from '../cart/lockShopper.js';
import { count } from '../orders/counters.js';
import { readOrder } from '../orders/readOrders.js';
import { markPaid } from '../payments/outcomes.js';
import { foldedTextOf } from '../search/foldedText.js';
import { moveStock } from '../stock/moves.js';
import { agreedQuote } from './agreedQuote.js';

const NUMBERS_START_AFTER = 1000;

/** @typedef {CheckoutRequest & { userId: string, customerRef: string | null }} Request */
/** @typedef {Awaited<ReturnType<typeof agreedQuote>>} Quote */

/**
 * Gives the order that this request stands for: one that it made before, the shopper's unpaid one
 * if that is for the same things, or a new one. An unpaid order for anything else is `inTheWay`.
 * @param {Shop} tx
 * @param {Request} request
 * @returns {Promise<{ order: StoredOrder, inTheWay?: undefined } | { inTheWay: OrderRow }>}
 */
export async function placeOrder(tx, request) {
  const { userId, uuid } = request;
  await lockShopper(tx, userId);
  const earlier = (await earlierOrders(tx.db, userId, uuid)).rows;
  const paid = earlier.find(({ status }) => status !== 'pending_payment' && status !== 'cancelled');
  if (paid) return { order: await readOrder(tx, paid.id) };

  const quote = await agreedQuote(tx, request);
  const address = await checkShippable(tx, request.address, quote.lines);
  const fingerprint = fingerprintOf(tx, quote, address);
  const unpaid = earlier.find(({ status }) => status === 'pending_payment');
  const expiredBy = timestamp(tx, -tx.settings.ORDER_HOLD_SECONDS);
  if (unpaid && (unpaid.fingerprint !== fingerprint || unpaid.createdAt <= expiredBy)) {
    return { inTheWay: unpaid };
  }

  const order = unpaid
    ? await readOrder(tx, unpaid.id)
    : await insertOrder(tx, request, { quote, address, fingerprint });
  await rememberRequest(tx.db, userId, uuid, order.id);
  return { order: order.totalCents === 0 ? await markPaid(tx, order) : order };
}

const rememberRequest = prepared(
  /** @param {string} userId @param {string} uuid @param {string} orderId */
  (db, userId, uuid, orderId) =>
    db
      .insertInto('checkouts')
      .values({ userId, uuid, orderId })
      .onConflict((clash) => clash.columns(['userId', 'uuid']).doUpdateSet({ orderId })),
);

/** The shopper's unpaid order, and the order of this uuid. */
const earlierOrders = prepared((db, /** @type {string} */ userId, /** @type {string} */ uuid) => {
  const ofUuid = db
    .selectFrom('checkouts')
    .select('orderId')
    .where('userId', '=', userId)
    .where('uuid', '=', uuid);
  const orders = db.selectFrom('orders').selectAll();
  return orders
    .where('userId', '=', userId)
    .where('status', '=', 'pending_payment')
    .unionAll(orders.where('id', '=', ofUuid));
});

/** @type {(tx: Shop, quote: Quote, address: PostalAddress) => string} */
function fingerprintOf(tx, { lines, totals, promotion }, address) {
  const items = lines.map((line) => [line.variantId, line.qty, line.unitPriceCents].join()).sort();
  const terms = [items, totals, promotion?.id, address, paymentMode(tx.settings)];
  return hash('sha256', JSON.stringify(terms), 'base64url');
}

/**
 * @param {Shop} tx
 * @param {Request} request
 * @param {{ quote: Quote, address: PostalAddress, fingerprint: string }} terms
 * @returns {Promise<StoredOrder>}
 */
async function insertOrder(tx, { userId, customerRef }, { quote, address, fingerprint }) {
  const id = newId();
  const holds = quote.lines.map(({ variantId, qty }) => ({ variantId, heldChange: qty }));
  await moveStock(tx, holds, { reason: 'held', orderId: id });

  const mode = paymentMode(tx.settings);
  const number = String(NUMBERS_START_AFTER + (await count(tx, 'orderNumber')));
  const [order] = await insertRows(
    tx.db,
    'orders',
    [
      {
        id,
        number,
        userId,
        status: 'pending_payment',
        paymentStatus: 'unpaid',
        addressSnapshot: address,
        foldedText: foldedTextOf({ number, addressSnapshot: address }),
        shippingMethod: 'standard',
        refundedCents: 0,
        promotionId: quote.promotion?.id,
        promoCode: quote.promotion?.code,
        paymentMode: mode,
        isTest: mode !== 'live',
        customerRef,
        fingerprint,
        createdAt: timestamp(tx),
        ...quote.totals,
      },
    ],
    { returning: true },
  );

  const lines = quote.lines.map((line, position) => ({
    orderId: id,
    position,
    variantId: line.variantId,
    productId: line.productId,
    title: line.title,
    label: line.label,
    sku: line.sku,
    imageUrl: line.imageUrl,
    groundOnly: line.groundOnly,
    qty: line.qty,
    unitPriceCents: line.unitPriceCents,
    discountCents: line.discountCents,
    taxCents: line.taxCents,
    refundedQty: 0,
    restockedQty: 0,
  }));
  await insertRows(tx.db, 'orderLines', lines);
  return { ...order, lines };
}
