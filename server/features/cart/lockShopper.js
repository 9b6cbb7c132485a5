/**
 * Makes one shopper's writes take turns, whichever device or process they come from.
 * This lock still lets other writers insert rows that refer to the account.
 * @param {import('../../shop.js').Shop} tx
 * @param {string} userId
 */
export async function lockShopper(tx, userId) {
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}
