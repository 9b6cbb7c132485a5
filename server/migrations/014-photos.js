import { createTable, optional, primaryKey } from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(db, 'publicPhotos', { key: primaryKey, unusedSince: optional('text') });
}
