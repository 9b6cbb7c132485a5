/** @import { Tables } from './tables/tables.js' */
import { sql } from 'kysely';

const BATCH_SIZE = 500;

/**
 * Deletes the rows whose `column` is at most `time`, in batches between which others can write.
 * @template {keyof Tables} Table
 * @param {import('./database.js').Database} db
 * @param {{ table: Table, column: keyof Tables[Table] & string, key?: keyof Tables[Table] & string }} rows
 *   `column` needs an index. `key` is the primary key.
 * @param {string} time
 */
export async function pruneUpTo(db, { table, column, key }, time) {
  const id = sql.ref(key ?? 'id');
  const batch = sql`
    delete from ${sql.table(table)} where ${id} in (
      select ${id} from ${sql.table(table)} where ${sql.ref(column)} <= ${time} limit ${BATCH_SIZE}
    )`;
  while (Number((await batch.execute(db)).numAffectedRows) >= BATCH_SIZE);
}
