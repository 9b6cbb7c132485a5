/** For hot paths, where building a query costs more than running it. */
/** @import { Compilable, CompiledQuery, Insertable, QueryResult, Selectable, Updateable } from 'kysely' */
/** @import { Database } from './database.js' */
/** @import { Tables } from './tables/tables.js' */

/** Longer lists come in too many lengths to keep a query for each. */
const MAX_ARGUMENTS = 100;

/** The text of every query that is kept, so that PostgreSQL can keep its plan. @type {Set<string>} */
export const keptQueries = new Set();

/** Stored text never holds NUL, so this cannot be taken for a query's own value. */
const slot = (/** @type {number} */ position) => `\u0000${position}`;

/**
 * `build` is called once for each engine and number of arguments, with stand-ins, so it must
 * pass them on untouched.
 * @template {unknown[]} Args
 * @template Row
 * @param {(db: Database, ...args: Args) => Compilable<Row>} build
 * @returns {(db: Database, ...args: Args) => Promise<QueryResult<Row>>}
 */
export function prepared(build) {
  /** @type {Map<unknown, { query: CompiledQuery<Row>, positions: number[] }[]>} */
  const plansByEngine = new Map();

  /** @type {(db: Database, count: number) => { query: CompiledQuery<Row>, positions: number[] }} */
  function plan(db, count) {
    /** @type {unknown[]} */
    const slots = Array.from({ length: count }, (_, position) => slot(position));
    const query = build(db, .../** @type {Args} */ (slots)).compile();
    keptQueries.add(query.sql);
    return { query, positions: query.parameters.map((value) => slots.indexOf(value)) };
  }

  return (db, ...args) => {
    if (args.length > MAX_ARGUMENTS) return db.executeQuery(build(db, ...args).compile());
    const plans = kept(plansByEngine, db.getExecutor().adapter.constructor, () => []);
    const { query, positions } = (plans[args.length] ??= plan(db, args.length));
    const parameters = positions.map((from, at) => (from < 0 ? query.parameters[at] : args[from]));
    return db.executeQuery({
      sql: query.sql,
      query: query.query,
      queryId: query.queryId,
      parameters,
    });
  };
}

/** @type {Map<string, (db: Database, ...values: unknown[]) => Promise<QueryResult<unknown>>>} */
const writes = new Map();

/**
 * @template {keyof Tables} Table
 * @param {Database} db
 * @param {Table} table
 * @param {Insertable<Tables[Table]>[]} rows At least one. They hold plain values, for the same columns.
 * @param {{ returning?: boolean }} [options] Whether to give the rows back as they are stored.
 */
export async function insertRows(db, table, rows, { returning = false } = {}) {
  const columns = columnsOf(rows[0]);
  const insert = kept(writes, `insert ${table} ${columns} ${returning}`, () =>
    prepared((on, ...values) => {
      const query = on.insertInto(table).values(rowsFrom(columns, values));
      return /** @type {Compilable} */ (returning ? query.returningAll() : query);
    }),
  );
  const inserted = await insert(db, ...valuesIn(rows, columns));
  return /** @type {Selectable<Tables[Table]>[]} */ (inserted.rows);
}

/**
 * @template {keyof Tables} Table
 * @param {Database} db
 * @param {Table} table
 * @param {string} id
 * @param {Updateable<Tables[Table]>} changes Plain values, at least one.
 */
export async function updateRow(db, table, id, changes) {
  const columns = columnsOf(changes);
  const update = kept(writes, `update ${table} ${columns}`, () =>
    prepared((on, rowId, ...values) =>
      /** @type {import('kysely').Kysely<Record<string, Record<string, unknown>>>} */ (
        /** @type {unknown} */ (on)
      )
        .updateTable(String(table))
        .set(rowsFrom(columns, values)[0])
        .where('id', '=', rowId),
    ),
  );
  await update(db, id, ...valuesIn([changes], columns));
}

/** @typedef {Record<string, unknown>} AnyRow */

const columnsOf = (/** @type {AnyRow} */ row) =>
  Object.keys(row).filter((column) => row[column] !== undefined);

/** @type {(rows: AnyRow[], columns: string[]) => unknown[]} */
function valuesIn(rows, columns) {
  const values = [];
  for (const row of rows) for (const column of columns) values.push(row[column] ?? null);
  return values;
}

/** The reverse of `valuesIn`. @type {(columns: string[], values: unknown[]) => never[]} */
const rowsFrom = (columns, values) =>
  Array.from({ length: values.length / columns.length }, (_, row) => {
    const cells = columns.map((column, at) => [column, values[row * columns.length + at]]);
    return /** @type {never} */ (Object.fromEntries(cells));
  });

/** @type {<Key, Value>(map: Map<Key, Value>, key: Key, create: () => NoInfer<Value>) => Value} */
function kept(map, key, create) {
  let value = map.get(key);
  if (!value) map.set(key, (value = create()));
  return value;
}
