import { prepared } from '../../adapters/database/prepared.js';

/** @typedef {import('../../adapters/database/tables/orders.js').OrderTables['counters']['name']} Name */

const increment = prepared((db, /** @type {Name} */ name) =>
  db
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((clash) =>
      clash.column('name').doUpdateSet((row) => ({ value: row('counters.value', '+', 1) })),
    )
    .returning('value'),
);

/**
 * Adds one to a counter, which starts from 0. Others wait for it until the commit.
 * @param {import('../../shop.js').Shop} tx
 * @param {Name} name
 */
export async function count(tx, name) {
  const { rows } = await increment(tx.db, name);
  return rows[0].value;
}
