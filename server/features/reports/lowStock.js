/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { mostWanted, waitingCounts } from '../restock/waiting.js';

/** Enough that some are left once those that are archived or back in stock are dropped. */
const WANTED_CONSIDERED = 100;

/**
 * Variants on sale with `level` units or fewer: those that shoppers wait for, then the lowest.
 * @param {Shop} shop
 * @param {number} level
 * @param {number} limit
 */
export async function lowStock(shop, level, limit) {
  const low = shop.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(['variants.id', 'productId', 'title', 'label', 'stock'])
    .where(sql`not archived`.$castTo())
    .where('status', '=', 'active')
    .where('stock', '<=', level);
  const wanted = await mostWanted(shop, { limit: WANTED_CONSIDERED });
  const wantedIds = wanted.map(({ variantId }) => variantId);
  const found = [
    ...(wantedIds.length > 0 ? await low.where('variants.id', 'in', wantedIds).execute() : []),
    ...(await low.orderBy('stock').limit(limit).execute()),
  ];
  const variants = new Map(found.map((variant) => [variant.id, variant]));
  const waiting = await waitingCounts(shop, [...variants.keys()]);
  return [...variants.values()]
    .map((variant) => ({ ...variant, waiting: waiting.get(variant.id) ?? 0 }))
    .sort((a, b) => b.waiting - a.waiting || a.stock - b.stock)
    .slice(0, limit);
}
