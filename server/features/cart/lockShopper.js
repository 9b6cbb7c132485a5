import { prepared } from '../../adapters/database/prepared.js';

const lockUser = prepared((db, /** @type {string} */ id) =>
  db.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate(),
);

/**
 * Makes one shopper's writes take turns, whichever device or process they come from.
 * This lock still lets other writers insert rows that refer to the account.
 * @param {import('../../shop.js').Shop} tx
 * @param {string} userId
 */
export async function lockShopper(tx, userId) {
  await lockUser(tx.db, userId);
}
