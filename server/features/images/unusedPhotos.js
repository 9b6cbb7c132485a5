/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { enqueue } from '../../jobs/queue.js';
import { DAY_SECONDS, timestamp } from '../../shop.js';
import { publicKeysIn, removePublicImage } from './storeImage.js';

/** Far longer than an editor stays open, or a backup takes from its records to its images. */
const UNUSED_KEPT_SECONDS = 30 * DAY_SECONDS;
const ROWS_AT_ONCE = 500;

/** Every column that can name a photo, each with an indexed one by which to page. */
const PLACES = [
  { table: 'products', column: 'imageUrls', by: 'id' },
  { table: 'variants', column: 'imageUrl', by: 'id' },
  { table: 'collections', column: 'imageUrl', by: 'id' },
  { table: 'orderLines', column: 'imageUrl', by: 'orderId' },
  // The old host may be gone when its file is imported again.
  { table: 'copiedImages', column: 'url', by: 'link' },
];

/** @type {(shop: Shop, place: (typeof PLACES)[number]) => AsyncGenerator<string>} */
async function* keysIn({ db }, place) {
  const [table, column, by] = [sql.table(place.table), sql.ref(place.column), sql.ref(place.by)];
  for (let after = ''; ; await yieldToRequests()) {
    // Up to a value, and not a number of rows, so that a page never ends within an order.
    const page = sql`select ${by} from ${table} where ${by} > ${after} order by ${by} limit ${ROWS_AT_ONCE}`;
    const found = await sql`
      select max(${by}) as last, string_agg(cast(${column} as text), ' ') as urls from ${table}
      where ${by} > ${after} and ${by} <= (select max(${by}) from (${page}) page)`.execute(db);
    const [{ last, urls }] = /** @type {Record<string, string | null>[]} */ (found.rows);
    if (!last) return;
    yield* publicKeysIn(urls ?? '');
    after = last;
  }
}

/**
 * Notes when each photo fell out of use, and removes those that have stayed so. Files that this
 * store has no record of storing are left alone.
 * @param {Shop} shop
 */
async function sweep(shop) {
  const { db } = shop;
  const photos = await db.selectFrom('publicPhotos').selectAll().execute();
  if (photos.length === 0) return;
  const unused = new Set(photos.map(({ key }) => key));
  for (const place of PLACES) for await (const key of keysIn(shop, place)) unused.delete(key);

  for (const { key, unusedSince } of photos) {
    const photo = db.updateTable('publicPhotos').where('key', '=', key);
    if (!unused.has(key)) {
      if (unusedSince) await photo.set({ unusedSince: null }).execute();
    } else if (!unusedSince) {
      await photo.set({ unusedSince: timestamp(shop) }).execute();
    } else if (unusedSince <= timestamp(shop, -UNUSED_KEPT_SECONDS)) {
      // The row goes last: while it stands, no upload takes this key.
      await removePublicImage(shop, key);
      await db.deleteFrom('publicPhotos').where('key', '=', key).execute();
    }
  }
}

/** @type {import('../../jobs/queue.js').Job<{}>} */
export const sweepJob = { kind: 'remove unused photos', run: sweep };

/** Under one id, so that only one process sweeps at a time. @param {Shop} shop */
export const queueSweep = (shop) => enqueue(shop, sweepJob, {}, { id: sweepJob.kind });
