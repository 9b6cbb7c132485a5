/** @import { Kysely } from 'kysely' */
import { sql, SqliteAdapter } from 'kysely';
import { encodeJson } from '../../adapters/database/parameters.js';

/** @typedef {Kysely<Record<string, Record<string, unknown>>>} AnyDatabase */
/** @typedef {{ name: string, columns: string[] }} Table */

/** Even the widest table then stays under both engines' limits on parameters. */
const BATCH_ROWS = 500;
const BULK_CACHE_KILOBYTES = 128_000;

/**
 * The store's tables in the order they were made, so each comes after those that it refers to.
 * Columns that the database derives are left out, as they cannot be written.
 * @param {AnyDatabase} sqlite
 * @returns {Promise<Table[]>}
 */
export async function tablesOf(sqlite) {
  const { rows } = await sql`
    select name, (select json_group_array(c.name) from pragma_table_info(t.name) c) as columns
    from sqlite_master t where type = 'table' order by rowid`.execute(sqlite);
  return /** @type {{ name: string, columns: string }[]} */ (rows)
    .filter(({ name }) => !/^(sqlite|kysely|backup)_/.test(name))
    .map(({ name, columns }) => ({ name, columns: JSON.parse(columns) }));
}

/** @type {(db: AnyDatabase, table: Table) => AsyncIterable<Record<string, unknown>[]>} */
export async function* sqliteRows(db, { name, columns }) {
  for (let after = -1; ;) {
    const rows = await db
      .selectFrom(name)
      .select([...columns, sql`rowid`.as('rowid')])
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(BATCH_ROWS)
      .execute();
    if (rows.length === 0) return;
    after = Number(rows[rows.length - 1].rowid);
    yield rows;
  }
}

/** Needs a transaction. @type {typeof sqliteRows} */
export async function* postgresRows(db, { name, columns }) {
  await sql`declare copied cursor for ${db.selectFrom(name).select(columns)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH_ROWS)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield /** @type {Record<string, unknown>[]} */ (rows);
  }
  await sql`close copied`.execute(db);
}

/**
 * Writes a table's rows, a batch at a time. Building a statement costs more than running it, so
 * one serves every batch of its size.
 * @type {(db: AnyDatabase, table: Table) => (rows: Record<string, unknown>[]) => Promise<unknown>}
 */
export function rowWriter(db, { name, columns }) {
  /** @type {import('kysely').CompiledQuery | undefined} */
  let insert;
  const blank = Object.fromEntries(columns.map((column) => [column, '']));
  return (rows) => {
    const parameters = [];
    for (const row of rows) for (const column of columns) parameters.push(encodeJson(row[column]));
    if (insert?.parameters.length !== parameters.length) {
      insert = db
        .insertInto(name)
        .values(rows.map(() => blank))
        .compile();
    }
    return db.executeQuery({ ...insert, parameters });
  };
}

/**
 * Spares SQLite from writing the same index pages over and over in a bulk load.
 * @param {AnyDatabase} tx
 */
export async function widenCache(tx) {
  if (!(tx.getExecutor().adapter instanceof SqliteAdapter)) return;
  await sql`pragma cache_size = ${sql.lit(-BULK_CACHE_KILOBYTES)}`.execute(tx);
}

/**
 * Replaces what `target` holds, such as rows that a migration put there, in one transaction.
 * @param {AnyDatabase} target
 * @param {Table[]} tables
 * @param {(table: Table) => AsyncIterable<Record<string, unknown>[]>} rowsOf
 */
export const copyTables = (target, tables, rowsOf) =>
  target.transaction().execute(async (db) => {
    await widenCache(db);
    for (const { name } of tables.toReversed()) await db.deleteFrom(name).execute();
    for (const table of tables) {
      const write = rowWriter(db, table);
      for await (const rows of rowsOf(table)) await write(rows);
    }
  });

/**
 * SQLite numbers a new row after the highest by itself; PostgreSQL has to be told where that is.
 * @param {AnyDatabase} postgres
 */
export async function resumeNumbering(postgres) {
  for (const table of await postgres.introspection.getTables()) {
    for (const { name } of table.columns.filter((column) => column.isAutoIncrementing)) {
      const sequence = sql`pg_get_serial_sequence(quote_ident(${table.name}), ${name})`;
      await sql`select setval(${sequence}, max(${sql.ref(name)})) from ${sql.table(table.name)}`.execute(
        postgres,
      );
    }
  }
}
