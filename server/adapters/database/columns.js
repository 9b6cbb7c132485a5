/** @import { ColumnDefinitionBuilder, Kysely } from 'kysely' */
import { PostgresAdapter, sql } from 'kysely';

/** @typedef {'text' | 'integer' | 'real' | 'boolean' | 'json'} ColumnType */
/** @typedef {{ type: ColumnType, constrain: (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder }} Column */

/** @type {(type: ColumnType) => Column} */
export const required = (type) => ({ type, constrain: (column) => column.notNull() });

/** @type {(type: ColumnType) => Column} */
export const optional = (type) => ({ type, constrain: (column) => column });

/** @type {(type: ColumnType, value: string | number | boolean) => Column} */
export const withDefault = (type, value) => ({
  type,
  constrain: (column) => column.notNull().defaultTo(value),
});

/** @type {Column} */
export const primaryKey = { type: 'text', constrain: (column) => column.notNull().primaryKey() };

/**
 * The id of a row in `table`, which takes this row with it when it is deleted.
 * @type {(table: string) => Column}
 */
export const belongsTo = (table) => ({
  type: 'text',
  constrain: (column) => column.notNull().references(`${table}.id`).onDelete('cascade'),
});

/**
 * Creates a table that behaves alike on both engines. Times are ISO 8601 text.
 * @param {Kysely<unknown>} db
 * @param {string} name
 * @param {Record<string, Column>} columns
 * @param {{ key?: string[], unique?: string[][], indexes?: string[][], checks?: string[] }} [rules]
 */
export async function createTable(db, name, columns, rules = {}) {
  const { key, unique = [], indexes = [], checks = [] } = rules;
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  // On PostgreSQL: byte order for text and 64 bits for numbers, as SQLite has them.
  /** @type {Partial<Record<ColumnType, string>>} */
  const types = isPostgres
    ? { text: 'text collate "C"', integer: 'bigint', real: 'double precision' }
    : {};

  /** @type {import('kysely').CreateTableBuilder<string, string>} */
  let table = db.schema.createTable(name);
  for (const [column, { type, constrain }] of Object.entries(columns)) {
    table = table.addColumn(column, sql.raw(types[type] ?? type), constrain);
  }
  if (key) table = table.addPrimaryKeyConstraint(`${name}_key`, key);
  for (const [position, check] of checks.entries()) {
    table = table.addCheckConstraint(`${name}_check_${position}`, sql.raw(check));
  }
  await table.execute();

  for (const indexed of [...unique, ...indexes]) {
    const index = db.schema
      .createIndex([name, ...indexed].join('_'))
      .on(name)
      .columns(indexed);
    await (unique.includes(indexed) ? index.unique() : index).execute();
  }
}
