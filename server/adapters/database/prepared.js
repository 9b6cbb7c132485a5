/** @import { Compilable, CompiledQuery, QueryResult } from 'kysely' */
/** @import { Database } from './database.js' */

/** Stored text never holds NUL, so this cannot be taken for a query's own value. */
const slot = (/** @type {number} */ position) => `\u0000${position}`;

/**
 * For hot paths, where building a query costs more than running it. `build` is called once for
 * each engine and number of arguments, with stand-ins, so it must pass them on untouched.
 * @template {(string | number)[]} Args
 * @template Row
 * @param {(db: Database, ...args: Args) => Compilable<Row>} build
 * @returns {(db: Database, ...args: Args) => Promise<QueryResult<Row>>}
 */
export function prepared(build) {
  /** @type {Map<string, { query: CompiledQuery<Row>, positions: number[] }>} */
  const built = new Map();
  return (db, ...args) => {
    const key = db.getExecutor().adapter.constructor.name + args.length;
    let plan = built.get(key);
    if (!plan) {
      /** @type {unknown[]} */
      const slots = args.map((_, position) => slot(position));
      const query = build(db, .../** @type {Args} */ (slots)).compile();
      plan = { query, positions: query.parameters.map((value) => slots.indexOf(value)) };
      built.set(key, plan);
    }
    const { query, positions } = plan;
    const parameters = positions.map((from, at) => (from < 0 ? query.parameters[at] : args[from]));
    return db.executeQuery({ ...query, parameters });
  };
}
