/** @import { Line } from '../../rules/cart.js' */
/** @import { OrderLine } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { prepared } from '../../adapters/database/prepared.js';
import { isPublished } from '../../rules/catalog.js';
import { timestamp } from '../../shop.js';
import { ordersThatCount } from '../promotions/codes.js';
import { ownHolds } from '../stock/ownHolds.js';

/**
 * A variant as one shopper's cart sees it. `qty` is 0 when it is not in their cart.
 * @typedef {Line & Pick<OrderLine, 'title' | 'label' | 'sku' | 'imageUrl' | 'groundOnly'> & { isSecret: boolean, position: number }} Item
 */

/**
 * Units that count against each product's per-shopper limit. The shopper's unpaid order does not,
 * as their next checkout replaces it.
 * @type {(shop: Shop, userId: string, productIds: string[]) => Promise<Map<string, number>>}
 */
async function unitsBought(shop, userId, productIds) {
  if (productIds.length === 0) return new Map();
  const lines = await ordersThatCount(shop)
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(['productId', 'qty', 'refundedQty'])
    .where('userId', '=', userId)
    .where('status', 'not in', ['pending_payment', 'refunded'])
    .execute();
  const bought = new Map(productIds.map((id) => [id, 0]));
  for (const { productId, qty, refundedQty } of lines) {
    bought.set(productId, (bought.get(productId) ?? 0) + qty - refundedQty);
  }
  return bought;
}

const selectItems = prepared(
  (db, /** @type {string} */ userId, /** @type {string[]} */ ...variantIds) => {
    const inCart = db.selectFrom('cartLines').select('variantId').where('userId', '=', userId);
    const named = db.selectFrom('variants').select('id as variantId').where('id', 'in', variantIds);
    return db
      .selectFrom('variants')
      .innerJoin('products', 'products.id', 'productId')
      .leftJoin('cartLines', (join) =>
        join.onRef('variantId', '=', 'variants.id').on('userId', '=', userId),
      )
      .select([
        'variants.id',
        'productId',
        'label',
        'sku',
        'priceCents',
        'stock',
        'held',
        'imageUrl',
        'archived',
      ])
      .select(['title', 'imageUrls', 'status', 'publishAt', 'groundOnly', 'maxPerShopper'])
      .select(['qty', 'priceCentsAtAdd', 'cartLines.position'])
      .where('variants.id', 'in', variantIds.length > 0 ? inCart.union(named) : inCart)
      .orderBy('cartLines.position');
  },
);

/**
 * The shopper's cart in the order it was filled, and the named variants, usually in one query.
 * @param {Shop} shop
 * @param {string | undefined} userId
 * @param {string[]} [variantIds]
 * @returns {Promise<Item[]>}
 */
export async function readItems(shop, userId = '', variantIds = []) {
  const { rows } = await selectItems(shop.db, userId, ...variantIds);

  const holds = rows.some(({ held }) => held > 0) ? await ownHolds(shop, userId) : undefined;
  const limited = rows.filter((row) => row.maxPerShopper !== null).map((row) => row.productId);
  const bought = await unitsBought(shop, userId, limited);
  const now = timestamp(shop);
  return rows.map((row) => {
    const isOnSale = !row.archived && isPublished(row, now);
    return {
      variantId: row.id,
      productId: row.productId,
      title: row.title,
      label: row.label,
      sku: row.sku,
      imageUrl: row.imageUrl ?? row.imageUrls[0] ?? null,
      groundOnly: row.groundOnly,
      priceCents: row.priceCents,
      isOnSale,
      isSecret: row.status === 'draft' || row.publishAt === null || row.publishAt > now,
      stock: isOnSale ? row.stock - row.held + (holds?.get(row.id) ?? 0) : 0,
      allowance:
        row.maxPerShopper === null ? null : row.maxPerShopper - (bought.get(row.productId) ?? 0),
      position: row.position ?? 0,
      qty: row.qty ?? 0,
      priceCentsAtAdd: row.priceCentsAtAdd ?? row.priceCents,
    };
  });
}
