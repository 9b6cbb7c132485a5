/** @import { Kysely } from 'kysely' */
import { sql } from 'kysely';

/** @typedef {Kysely<Record<string, Record<string, unknown>>>} AnyDatabase */

/** Even the widest table then stays under both engines' limits on parameters. */
const BATCH_ROWS = 500;

/**
 * The store's tables in the order they were made, so each comes after those that it refers to.
 * @param {AnyDatabase} sqlite
 */
export async function tablesOf(sqlite) {
  const { rows } =
    await sql`select name from sqlite_master where type = 'table' order by rowid`.execute(sqlite);
  const names = /** @type {{ name: string }[]} */ (rows).map(({ name }) => name);
  return names.filter((name) => !/^(sqlite|kysely|backup)_/.test(name));
}

/** @type {(db: AnyDatabase, table: string) => AsyncIterable<Record<string, unknown>[]>} */
export async function* sqliteRows(db, table) {
  for (let after = -1; ;) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .select(sql`rowid`.as('rowid'))
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(BATCH_ROWS)
      .execute();
    if (rows.length === 0) return;
    after = Number(rows[rows.length - 1].rowid);
    yield rows.map(({ rowid, ...row }) => row);
  }
}

/** Needs a transaction. @type {typeof sqliteRows} */
export async function* postgresRows(db, table) {
  await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH_ROWS)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield /** @type {Record<string, unknown>[]} */ (rows);
  }
  await sql`close copied`.execute(db);
}

/**
 * Replaces what `target` holds, such as rows that a migration put there, in one transaction.
 * @param {AnyDatabase} target
 * @param {string[]} tables
 * @param {(table: string) => AsyncIterable<Record<string, unknown>[]>} rowsOf
 */
export const copyTables = (target, tables, rowsOf) =>
  target.transaction().execute(async (db) => {
    for (const table of [...tables].reverse()) await db.deleteFrom(table).execute();
    for (const table of tables) {
      for await (const rows of rowsOf(table)) await db.insertInto(table).values(rows).execute();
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
