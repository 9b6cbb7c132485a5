/** @import { SelectQueryBuilder } from 'kysely' */
import { sql } from 'kysely';
import { validate as isId } from 'uuid';
import { foreignCursor } from '../../refusals.js';
import { DEFAULT_PAGE_SIZE } from '../../rules/limits.js';

/**
 * One page of a query's rows, newest first, with the count of them all.
 * @template Tables, Row
 * @template {keyof Tables} Table
 * @param {SelectQueryBuilder<Tables, Table, Row & { id: string }>} query Filtered, but not ordered.
 * @param {{ limit?: number, cursor?: string }} page
 * @param {{ idColumn?: string, oldestFirst?: boolean, total?: number, hasNamedIds?: boolean }} [options]
 *   Pass a `total` that is already known, to spare the count. With `hasNamedIds`, any text can be a cursor.
 */
export async function pageOf(query, { limit = DEFAULT_PAGE_SIZE, cursor }, options = {}) {
  const { idColumn = 'id', oldestFirst = false } = options;
  if (cursor && !options.hasNamedIds && !isId(cursor)) throw foreignCursor();
  const id = sql.ref(idColumn);
  const rest = cursor ? query.where(id, oldestFirst ? '>' : '<', cursor) : query;
  const rows = await rest
    .orderBy(id, oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  const total = options.total ?? (cursor || hasMore ? await countOf(query) : items.length);
  return { items, total, nextCursor: hasMore ? items[limit - 1].id : null };
}

/**
 * @template Tables, Row
 * @template {keyof Tables} Table
 * @param {SelectQueryBuilder<Tables, Table, Row>} query
 * @returns {Promise<number>}
 */
export async function countOf(query) {
  const counted = query.clearSelect().select(sql`count(*)`.as('count'));
  return Number(/** @type {{ count: number }} */ (await counted.executeTakeFirst()).count);
}

/**
 * A short list, whole, in the shape of a page.
 * @template Item
 * @param {Item[]} items
 */
export const wholeList = (items) => ({ items, total: items.length, nextCursor: null });
