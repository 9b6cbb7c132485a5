/** @import { MissedSearch } from '../../rules/shapes/search.js' */
/** @import { Shop } from '../../shop.js' */
import { DAY_SECONDS, perShop, timestamp } from '../../shop.js';
import { liveIndexOf } from './liveIndex.js';
import { matchText } from './text/matchText.js';
import { wordsOf } from './text/words.js';

const MAX_UNSAVED = 200;
const MAX_ROWS = 5000;
const KEEP_SECONDS = 90 * DAY_SECONDS;
/** Read beyond those asked for, since some may find something by now. */
const SPARE_ROWS = 20;

/** A search never waits for a write: misses are counted here, and saved together. */
const unsavedOf = perShop(() => /** @type {Map<string, number>} */ (new Map()));

/**
 * @param {Shop} shop
 * @param {string} typed A query whose words match nothing, whatever the filters.
 */
export function noteMissedSearch(shop, typed) {
  if (wordsOf(typed).length === 0) return;
  const unsaved = unsavedOf(shop);
  const query = typed.toLowerCase().replace(/\s+/g, ' ');
  if (unsaved.size < MAX_UNSAVED || unsaved.has(query)) {
    unsaved.set(query, (unsaved.get(query) ?? 0) + 1);
  }
}

/** @param {Shop} shop */
export async function saveMissedSearches(shop) {
  const unsaved = unsavedOf(shop);
  const lastAt = timestamp(shop);
  // In order, a query comes just before those that continue it, and rows are locked alike everywhere.
  const rows = [...unsaved]
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([query, count]) => ({ query, count, lastAt }))
    .filter((row, at, all) => !isOnTheWayTo(row.query, all[at + 1]?.query));
  unsaved.clear();
  if (rows.length === 0) return;
  await shop.db
    .insertInto('missedSearches')
    .values(rows)
    .onConflict((clash) =>
      clash.column('query').doUpdateSet((row) => ({
        count: row('missedSearches.count', '+', row.ref('excluded.count')),
        lastAt,
      })),
    )
    .execute();
}

/** The app searches as people type, so "macra" is only a step towards "macrame". */
const isOnTheWayTo = (/** @type {string} */ query, longer = '') =>
  longer.startsWith(query) && longer[query.length] !== ' ';

/**
 * The most frequent searches that found nothing, and still do.
 * @param {Shop} shop
 * @param {number} limit
 * @returns {Promise<MissedSearch[]>}
 */
export async function missedSearches(shop, limit) {
  await saveMissedSearches(shop);
  const rows = await shop.db
    .selectFrom('missedSearches')
    .select(['query', 'count'])
    .orderBy('count', 'desc')
    .orderBy('lastAt', 'desc')
    .limit(limit + SPARE_ROWS)
    .execute();
  const index = await liveIndexOf(shop).current();
  const answered = rows.filter(({ query }) => matchText(index, query).hits.length > 0);
  if (answered.length > 0) {
    const queries = answered.map(({ query }) => query);
    await shop.db.deleteFrom('missedSearches').where('query', 'in', queries).execute();
  }
  return rows.filter((row) => !answered.includes(row)).slice(0, limit);
}

/** @param {Shop} shop */
export async function pruneMissedSearches(shop) {
  const kept = shop.db
    .selectFrom('missedSearches')
    .select('query')
    .where('lastAt', '>', timestamp(shop, -KEEP_SECONDS))
    .orderBy('count', 'desc')
    .orderBy('lastAt', 'desc')
    .limit(MAX_ROWS);
  await shop.db.deleteFrom('missedSearches').where('query', 'not in', kept).execute();
}
