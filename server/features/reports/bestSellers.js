/** @import { BestSeller } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { Period } from './storeDays.js' */
import { sql } from 'kysely';
import { prepared } from '../../adapters/database/prepared.js';
import { sideBySide } from '../../adapters/database/sideBySide.js';
import { storeDays } from './storeDays.js';

const BEST_SELLERS = 5;
/** Three days' sales are a few milliseconds of work for the thread that serves shoppers. */
const SLICE_MS = 3 * 86_400_000;

/** Ids and units in turn, as one run of JSON: reading a row for each line costs three times as much. */
const selectUnits = prepared((db, /** @type {string} */ start, /** @type {string} */ end) =>
  db
    .selectFrom('orderLines')
    .select(sql`string_agg('"' || "productId" || '",' || (qty - "refundedQty"), ',')`.as('lines'))
    .where('soldAt', '>=', start)
    .where('soldAt', '<', end),
);

/**
 * By units sold and not refunded.
 * @param {Shop} shop
 * @param {number} dayCount
 * @returns {Promise<BestSeller[]>}
 */
export async function bestSellers(shop, dayCount) {
  const slices = slicesOf((await storeDays(shop)).lastDays(dayCount));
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

/** @type {(period: Period) => Period[]} */
function slicesOf(period) {
  const [start, end] = period.map(Date.parse);
  const timeAt = (/** @type {number} */ slice) =>
    new Date(Math.min(end, start + slice * SLICE_MS)).toISOString();
  const length = Math.ceil((end - start) / SLICE_MS);
  return Array.from({ length }, (_, slice) => [timeAt(slice), timeAt(slice + 1)]);
}
