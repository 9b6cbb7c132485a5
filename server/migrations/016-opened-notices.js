/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await db.schema
    .alterTable('notices')
    .addColumn('isOpened', 'boolean', (column) => column.notNull().defaultTo(false))
    .execute();
}
