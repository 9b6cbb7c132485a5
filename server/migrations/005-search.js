import { createTable, primaryKey, required } from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(db, 'catalogChanges', {
    id: primaryKey,
    productIds: required('json'),
    createdAt: required('text'),
  });
}
