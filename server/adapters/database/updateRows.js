/** @import { Tables } from './tables/tables.js' */
import { PostgresAdapter, sql } from 'kysely';

/**
 * Gives each row values of its own, in one statement that takes them all as JSON.
 * @template {keyof Tables} Table
 * @param {import('./database.js').Database} db
 * @param {Table} table
 * @param {(import('kysely').Updateable<Tables[Table]> & { id: string })[]} rows Plain values, for the same columns.
 */
export async function updateRows(db, table, rows) {
  if (rows.length === 0) return;
  const target = sql.table(table);
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  const news = isPostgres
    ? sql`json_populate_recordset(null::${target}, ${rows})`
    : sql`json_each(${rows})`;
  const newValue = (/** @type {string} */ column) =>
    isPostgres ? sql`news.${sql.ref(column)}` : sql`news.value ->> ${sql.lit(column)}`;

  const assignments = Object.keys(rows[0])
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.ref(column)} = ${newValue(column)}`);
  await sql`update ${target} set ${sql.join(assignments)} from ${news} as news
    where ${target}.id = ${newValue('id')}`.execute(db);
}
