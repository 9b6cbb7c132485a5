/** @import { Tables } from './tables/tables.js' */
import { sql } from 'kysely';
import { batchesOf } from '../../batches.js';

/** Each row is compared with every id in its statement. */
const ROWS_AT_ONCE = 100;

/**
 * Gives each row values of its own, without a round trip for each.
 * @template {keyof Tables} Table
 * @param {import('./database.js').Database} db
 * @param {Table} table
 * @param {(import('kysely').Updateable<Tables[Table]> & { id: string })[]} rows Plain values, for the same columns.
 */
export async function updateRows(db, table, rows) {
  for (const batch of batchesOf(/** @type {Record<string, unknown>[]} */ (rows), ROWS_AT_ONCE)) {
    const columns = Object.keys(batch[0]).filter((column) => column !== 'id');
    const assignments = columns.map((name) => {
      const cases = batch.map((row) => sql`when ${row.id} then ${row[name]}`);
      // No row reaches the `else`, which tells PostgreSQL the values' type.
      return sql`${sql.ref(name)} = case id ${sql.join(cases, sql` `)} else ${sql.ref(name)} end`;
    });
    const ids = sql.join(batch.map(({ id }) => id));
    await sql`update ${sql.table(table)} set ${sql.join(assignments)} where id in (${ids})`.execute(
      db,
    );
  }
}
