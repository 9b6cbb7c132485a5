/**
 * Derived columns for what staff read. Their searches need text that is kept folded, since neither
 * engine can drop accents itself, and best sellers need each line's date without a visit to its order.
 */
import { PostgresAdapter, sql } from 'kysely';
import { fold } from '../features/search/text/words.js';

/** @typedef {import('kysely').Kysely<Record<string, Record<string, string>>>} AnyDatabase */

const ROWS_AT_ONCE = 5000;

/** @typedef {{ table: string, source: string, column: string }} Folding */

/** @type {Folding[]} */
const FOLDINGS = [
  { table: 'products', source: 'title', column: 'foldedTitle' },
  { table: 'orders', source: 'searchText', column: 'foldedText' },
];

/** @param {AnyDatabase} db */
export async function up(db) {
  await addFoldedText(db);
  await addSoldAt(db);
}

const isPostgres = (/** @type {AnyDatabase} */ db) =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** @param {AnyDatabase} db */
const addSoldAt = (db) =>
  run(db, [
    'drop index "orderLines_sold"',
    `alter table "orderLines" add column "soldAt" text ${isPostgres(db) ? 'collate "C"' : ''}`,
    `update "orderLines" set "soldAt" = "paidAt" from orders
      where orders.id = "orderId" and "paidAt" is not null and not voided and status != 'cancelled'
        and ("refundedCents" = 0 or "refundedCents" < "totalCents")`,
    `create index "orderLines_sold" on "orderLines" ("soldAt", "productId", qty, "refundedQty")
      where "soldAt" is not null`,
  ]);

/** @param {AnyDatabase} db */
async function addFoldedText(db) {
  await run(db, ['drop index "products_id_title_status_publishAt"', 'drop index orders_placed']);
  for (const folding of FOLDINGS) {
    await addInLowerCase(db, folding);
    await foldTheRest(db, folding);
  }
  await run(db, [
    'alter table orders drop column "searchText"',
    'create index products_listed on products (id, "foldedTitle", status, "publishAt")',
    'create index orders_placed on orders ("createdAt", id, "foldedText")',
  ]);
}

/** @type {(db: AnyDatabase, statements: string[]) => Promise<void>} */
async function run(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** Lower case is all the folding that nearly every row needs. @type {(db: AnyDatabase, folding: Folding) => Promise<void>} */
function addInLowerCase(db, { table, source, column }) {
  const add = `alter table ${table} add column "${column}" text`;
  if (!isPostgres(db)) {
    return run(db, [
      `${add} not null default ''`,
      `update ${table} set "${column}" = lower("${source}")`,
    ]);
  }
  // An update of every row would leave the table and each of its indexes twice the size.
  return run(db, [
    `${add} collate "C" not null default ''`,
    `alter table ${table} alter column "${column}" type text collate "C" using lower("${source}")`,
  ]);
}

/** @type {(db: AnyDatabase, folding: Folding) => Promise<void>} */
async function foldTheRest(db, { table, source, column }) {
  const pages = db
    .selectFrom(table)
    .select(['id', source, column])
    .orderBy('id')
    .limit(ROWS_AT_ONCE);
  for (let afterId = ''; ;) {
    const rows = await pages.where('id', '>', afterId).execute();
    if (rows.length === 0) return;
    for (const row of rows) {
      const folded = fold(row[source]);
      if (folded === row[column]) continue;
      await db.updateTable(table).set(column, folded).where('id', '=', row.id).execute();
    }
    afterId = rows[rows.length - 1].id;
  }
}
