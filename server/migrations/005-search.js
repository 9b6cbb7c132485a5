import { PostgresAdapter } from 'kysely';
import { createTable, primaryKey, required } from '../adapters/database/columns.js';
import { newId } from '../adapters/database/database.js';

const FIRST_SYNONYMS = [
  ['mold', 'mould'],
  ['color', 'colour'],
  ['holographic', 'holo'],
  ['gray', 'grey'],
  ['jewelry', 'jewellery'],
  ['oz', 'ounce'],
  ['mm', 'millimeter', 'millimetre'],
];

/** @param {import('kysely').Kysely<import('../adapters/database/tables/search.js').SearchTables>} db */
export async function up(db) {
  const schema = /** @type {import('kysely').Kysely<unknown>} */ (/** @type {unknown} */ (db));
  // Numbered by the database, so that a reader can tell when a change has yet to commit.
  const serial = db.getExecutor().adapter instanceof PostgresAdapter ? 'bigserial' : 'integer';
  await db.schema
    .createTable('catalogChanges')
    .addColumn('id', serial, (column) => column.primaryKey())
    .addColumn('origin', 'text', (column) => column.notNull())
    .addColumn('productIds', 'json', (column) => column.notNull())
    .addColumn('createdAt', 'text', (column) => column.notNull())
    .execute();
  await createTable(schema, 'synonyms', { id: primaryKey, terms: required('json') });
  await createTable(
    schema,
    'missedSearches',
    { query: primaryKey, count: required('integer'), lastAt: required('text') },
    { indexes: [['count'], ['lastAt']] },
  );
  await db
    .insertInto('synonyms')
    .values(FIRST_SYNONYMS.map((terms) => ({ id: newId(), terms })))
    .execute();
}
