/**
 * Adds one to a counter, which starts from 0. Others wait for it until the commit.
 * @param {import('../../shop.js').Shop} tx
 * @param {import('../../adapters/database/tables/orders.js').OrderTables['counters']['name']} name
 */
export async function count(tx, name) {
  const { value } = await tx.db
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((clash) =>
      clash.column('name').doUpdateSet((row) => ({ value: row('counters.value', '+', 1) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
