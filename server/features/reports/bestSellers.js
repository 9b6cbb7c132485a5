/** @import { BestSeller } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { Period } from './storeDays.js' */
import { sql } from 'kysely';
import { prepared } from '../../adapters/database/prepared.js';
import { sideBySide } from '../../adapters/database/sideBySide.js';
import { storeDays } from './storeDays.js';

const BEST_SELLERS = 5;
/** A few milliseconds of work for the thread that serves shoppers. */
const LINES_A_SLICE = 8000;

/** @param {Shop['db']} db @param {string} start @param {string} end */
const linesSold = (db, start, end) =>
  db.selectFrom('orderLines').where('soldAt', '>=', start).where('soldAt', '<', end);

/** Ids and units in turn, as one run of JSON: reading a row for each line costs three times as much. */
const selectUnits = prepared((db, /** @type {string} */ start, /** @type {string} */ end) =>
  linesSold(db, start, end).select(
    sql`string_agg('"' || "productId" || '",' || (qty - "refundedQty"), ',')`.as('lines'),
  ),
);

const selectSliceEnd = prepared((db, /** @type {string} */ start, /** @type {string} */ end) =>
  linesSold(db, start, end).select('soldAt').orderBy('soldAt').limit(1).offset(LINES_A_SLICE),
);

/**
 * By units sold and not refunded.
 * @param {Shop} shop
 * @param {number} dayCount
 * @returns {Promise<BestSeller[]>}
 */
export async function bestSellers(shop, dayCount) {
  const slices = await slicesOf(shop, (await storeDays(shop)).lastDays(dayCount));
  /** @type {Map<string, number>} */
  const sold = new Map();
  await sideBySide(slices, async (slice) => {
    const [{ lines }] = (await selectUnits(shop.db, ...slice)).rows;
    const parts = JSON.parse(`[${lines ?? ''}]`);
    for (let at = 0; at < parts.length; at += 2) {
      sold.set(parts[at], (sold.get(parts[at]) ?? 0) + parts[at + 1]);
    }
  });

  return Promise.all(
    bestOf(sold).map(async ({ id, units }) => {
      const { title, imageUrls } = await shop.db
        .selectFrom('products')
        .select(['title', 'imageUrls'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { id, title, imageUrl: imageUrls[0] ?? null, units };
    }),
  );
}

/** Of equals, the older product. Sorting them all would take longer. @param {Map<string, number>} sold */
function bestOf(sold) {
  /** @type {{ id: string, units: number }[]} */
  let best = [];
  sold.forEach((units, id) => {
    if (units < (best[BEST_SELLERS - 1]?.units ?? 1)) return;
    best = [...best, { id, units }]
      .sort((a, b) => b.units - a.units || (a.id < b.id ? -1 : 1))
      .slice(0, BEST_SELLERS);
  });
  return best;
}

/**
 * Cuts a period into shorter ones, each with few enough sales for one short query.
 * @param {Shop} shop
 * @param {Period} period
 */
async function slicesOf(shop, [start, end]) {
  /** @type {Period[]} */
  const slices = [];
  while (start < end) {
    // The next slice starts strictly later, however many orders were paid in one millisecond.
    const later = new Date(Date.parse(start) + 1).toISOString();
    const [next] = (await selectSliceEnd(shop.db, later, end)).rows;
    const sliceEnd = next?.soldAt ?? end;
    slices.push([start, sliceEnd]);
    start = sliceEnd;
  }
  return slices;
}
