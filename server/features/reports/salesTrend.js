/** @import { SalesTrend } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { salesIn } from './salesIn.js';
import { storeDays } from './storeDays.js';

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
