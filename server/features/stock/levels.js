/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { notFound } from '../../refusals.js';

/**
 * Adds the units that are sold but still on the shelf.
 * @template {{ id: string, productId: string }} Row
 * @param {Shop} shop
 * @param {Row[]} variants
 */
export async function withUnshipped(shop, variants) {
  if (variants.length === 0) return [];
  const sums = await shop.db
    .selectFrom('orders')
    // A cross join makes SQLite start from the open orders, and not from every past sale.
    .crossJoin('orderLines')
    .select(['variantId', sql`sum(qty - "refundedQty")`.$castTo().as('units')])
    .whereRef('orderLines.orderId', '=', 'orders.id')
    .where('status', 'in', ['paid', 'fulfilling'])
    .where('voided', '=', false)
    .where('productId', 'in', [...new Set(variants.map(({ productId }) => productId))])
    .groupBy('variantId')
    .execute();
  const unshipped = new Map(sums.map(({ variantId, units }) => [variantId, Number(units)]));
  return variants.map((variant) => ({ ...variant, unshipped: unshipped.get(variant.id) ?? 0 }));
}

/** Variants with what names them on a shelf. Pass the rows to `asStockItems`. @param {Shop} shop */
export const selectStockItems = (shop) =>
  shop.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .selectAll('variants')
    .select(['title', 'imageUrls']);

/**
 * @param {Shop} shop
 * @param {import('kysely').InferResult<ReturnType<typeof selectStockItems>>} rows
 * @returns {Promise<import('../../rules/shapes/catalog.js').StockItem[]>}
 */
export const asStockItems = (shop, rows) =>
  withUnshipped(
    shop,
    rows.map((row) => ({ ...row, photoUrl: row.imageUrl ?? row.imageUrls[0] ?? null })),
  );

/**
 * @param {Shop} shop
 * @param {string} variantId
 */
export async function readStockItem(shop, variantId) {
  const rows = await selectStockItems(shop).where('variants.id', '=', variantId).execute();
  if (rows.length === 0) throw notFound('variant');
  return (await asStockItems(shop, rows))[0];
}
