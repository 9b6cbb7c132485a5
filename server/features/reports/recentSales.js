/** @import { BestSeller, SalesTrend } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { salesIn, salesInSlices } from './slices.js';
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
  const periods = (await storeDays(shop)).eachOfLastDays(dayCount);
  const values = periods.map(({ day, period: [start, end] }) => sql`(${day}, ${start}, ${end})`);
  const sales = salesIn(shop.db, [sql.ref('starts').$castTo(), sql.ref('ends').$castTo()]);
  const { rows } = await sql`
    with days (day, starts, ends) as (values ${sql.join(values)})
    select day,
      ${sales.select(sql`count(*)`.as('orders'))} as orders,
      ${sales.select(sql`coalesce(sum("totalCents" - "refundedCents"), 0)`.as('cents'))} as "netTotalCents"
    from days order by day`.execute(shop.db);
  return { days: /** @type {SalesTrend['days']} */ (rows) };
}

/**
 * By units sold and not refunded.
 * @param {Shop} shop
 * @param {number} dayCount
 * @returns {Promise<BestSeller[]>}
 */
export async function bestSellers(shop, dayCount) {
  /** @type {Map<string, { id: string, units: number }>} */
  const sold = new Map();
  for await (const sales of salesInSlices(shop, (await storeDays(shop)).lastDays(dayCount))) {
    // Packed into one text, as reading a row for each product costs three times as much.
    const { lines } = await sales
      .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
      .where(IS_KEPT)
      .select(sql`string_agg("productId" || ' ' || (qty - "refundedQty"), ' ')`.as('lines'))
      .executeTakeFirstOrThrow();
    const parts = lines ? String(lines).split(' ') : [];
    for (let at = 0; at < parts.length; at += 2) {
      const [id, units] = [parts[at], Number(parts[at + 1])];
      const tally = sold.get(id);
      if (tally) tally.units += units;
      else if (units > 0) sold.set(id, { id, units });
    }
  }
  const best = [...sold.values()].sort((a, b) => b.units - a.units).slice(0, BEST_SELLERS);

  return Promise.all(
    best.map(async ({ id, units }) => {
      const { title, imageUrls } = await shop.db
        .selectFrom('products')
        .select(['title', 'imageUrls'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { id, title, imageUrl: imageUrls[0] ?? null, units };
    }),
  );
}
