/**
 * Makes one shopper's writes take turns, whichever device or process they come from.
 * @param {import('../../shop.js').Shop} tx
 * @param {string} userId
 */
export async function lockShopper(tx, userId) {
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}
