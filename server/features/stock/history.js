import { countOf, pageOf } from '../../adapters/database/paging.js';

/**
 * A variant's movements, newest first.
 * @param {import('../../shop.js').Shop} shop
 * @param {string} variantId
 * @param {{ limit?: number, cursor?: string }} page
 */
export async function stockHistory(shop, variantId, page) {
  const moves = shop.db.selectFrom('stockMoves').where('variantId', '=', variantId);
  const named = moves
    .leftJoin('orders', 'orders.id', 'stockMoves.orderId')
    .leftJoin('users', 'users.id', 'stockMoves.staffId')
    .selectAll('stockMoves')
    .select(['orders.number as orderNumber', 'users.displayName as staffName']);
  return pageOf(named, page, {
    idColumn: 'stockMoves.id',
    total: await countOf(moves.select('id')),
  });
}
