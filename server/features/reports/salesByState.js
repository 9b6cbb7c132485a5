/** @import { DateRange, SalesFigures, SalesReport } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { prepared } from '../../adapters/database/prepared.js';
import { sideBySide } from '../../adapters/database/sideBySide.js';
import { toCsv } from '../../adapters/spreadsheet/writeCsv.js';
import { enforce } from '../../refusals.js';
import { plainDollars } from '../../rules/money.js';
import { dateRangeRules, REPORT_COLUMNS } from '../../rules/reports.js';
import { STATE_NAMES } from '../../rules/states.js';
import { salesIn } from './salesIn.js';
import { storeDays } from './storeDays.js';

const STATES = Object.keys(STATE_NAMES).sort();

/** In the same statement as `refundedCents`, so that a refund is seen in both or in neither. */
const REFUNDED_TAX = sql`(select sum(refunds."taxCents") from refunds
  where refunds."orderId" = orders.id and refunds.status in ('pending', 'succeeded'))`;
const IF_REFUNDED = sql`filter (where "refundedCents" > 0)`;

/** Each sum over every order costs a tenth of the report's time, so the total is worked out. */
const PARTS_OF_TOTAL = ['subtotalCents', 'discountCents', 'shippingCents', 'taxCents'];

/** One state at a time is a short query, and takes a third of the time of a `group by`. */
const sumState = prepared(
  (db, /** @type {string} */ state, /** @type {string} */ start, /** @type {string} */ end) =>
    salesIn(db, [start, end])
      .where('shipState', '=', state)
      .select([
        sql`count(*)`.as('orders'),
        ...PARTS_OF_TOTAL.map((name) => sql`sum(${sql.ref(name)})`.as(name)),
        sql`sum("refundedCents") ${IF_REFUNDED}`.as('refundedCents'),
        sql`sum(${REFUNDED_TAX}) ${IF_REFUNDED}`.as('refundedTaxCents'),
      ]),
);

/** @type {(parts: Record<string, unknown>[]) => SalesFigures} */
function addUp(parts) {
  const sum = (/** @type {string} */ name) =>
    parts.reduce((total, part) => total + Number(part[name]), 0);
  const totalCents =
    sum('subtotalCents') - sum('discountCents') + sum('shippingCents') + sum('taxCents');
  const netTotalCents = totalCents - sum('refundedCents');
  const netTaxCents = sum('taxCents') - sum('refundedTaxCents');
  return /** @type {SalesFigures} */ ({
    ...Object.fromEntries(
      ['orders', ...PARTS_OF_TOTAL, 'refundedCents', 'refundedTaxCents'].map((name) => [
        name,
        sum(name),
      ]),
    ),
    totalCents,
    netSalesCents: netTotalCents - netTaxCents,
    netTaxCents,
    netTotalCents,
  });
}

/**
 * The orders paid in a range of days, by the state that they ship to. A refund counts against
 * its order, whenever it was made.
 * @param {Shop} shop
 * @param {DateRange} range
 * @returns {Promise<SalesReport>}
 */
export async function salesByState(shop, { from, to }) {
  enforce(dateRangeRules, { from, to });
  const { timeZone, between } = await storeDays(shop);
  const [start, end] = between(from, to);
  const everyState = await sideBySide(STATES, async (state) => ({
    state,
    ...addUp((await sumState(shop.db, state, start, end)).rows),
  }));
  const states = everyState.filter(({ orders }) => orders > 0);
  return { from, to, timeZone, states, total: addUp(states) };
}

/** @param {SalesReport} report */
export const salesCsv = ({ from, to, states, total }) =>
  toCsv([
    ['From', 'To', 'State', 'Orders', ...REPORT_COLUMNS.map(([, title]) => title)],
    ...[...states, { state: 'Total', ...total }].map((row) => [
      from,
      to,
      row.state,
      row.orders,
      ...REPORT_COLUMNS.map(([name]) => plainDollars(row[name])),
    ]),
  ]);
