/** @import { BestSeller, SalesTrend } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { salesInSlices } from './slices.js';
import { storeDays } from './storeDays.js';

const BEST_SELLERS = 5;

/** A whole refund by amount names no lines, yet none of its units stays sold. */
const IS_KEPT = sql`("refundedCents" = 0 or "refundedCents" < "totalCents")`.$castTo();

/**
 * @param {Shop} shop
 * @param {number} dayCount
 * @returns {Promise<SalesTrend>}
 */
export async function salesTrend(shop, dayCount) {
  const days = [];
  for (const { day, period } of (await storeDays(shop)).eachOfLastDays(dayCount)) {
    const figures = { day, orders: 0, netTotalCents: 0 };
    for await (const sales of salesInSlices(shop, period)) {
      const { orders, cents } = await sales
        .select([sql`count(*)`.as('orders'), sql`sum("totalCents" - "refundedCents")`.as('cents')])
        .executeTakeFirstOrThrow();
      figures.orders += Number(orders);
      figures.netTotalCents += Number(cents);
    }
    days.push(figures);
  }
  return { days };
}

/**
 * By units sold and not refunded.
 * @param {Shop} shop
 * @param {number} dayCount
 * @returns {Promise<BestSeller[]>}
 */
export async function bestSellers(shop, dayCount) {
  /** @type {Map<string, number>} */
  const sold = new Map();
  for await (const sales of salesInSlices(shop, (await storeDays(shop)).lastDays(dayCount))) {
    const products = await sales
      .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
      .where(IS_KEPT)
      .select(['productId', sql`sum(qty - "refundedQty")`.as('units')])
      .groupBy('productId')
      .execute();
    for (const { productId, units } of products) {
      sold.set(productId, (sold.get(productId) ?? 0) + Number(units));
    }
  }
  const best = [...sold]
    .filter(([, units]) => units > 0)
    .sort(([, a], [, b]) => b - a)
    .slice(0, BEST_SELLERS);

  return Promise.all(
    best.map(async ([id, units]) => {
      const { title, imageUrls } = await shop.db
        .selectFrom('products')
        .select(['title', 'imageUrls'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { id, title, imageUrl: imageUrls[0] ?? null, units };
    }),
  );
}
