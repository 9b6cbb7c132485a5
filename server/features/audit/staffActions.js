/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { timestamp } from '../../shop.js';

/** @typedef {'refund' | 'cancel' | 'hide' | 'send' | 'price' | 'import' | 'address' | 'tracking' | 'access' | 'discard'} Action */

/**
 * Records who did something that the owner may ask about. Call it in the change's transaction.
 * @param {Shop} tx
 * @param {Pick<User, 'id' | 'displayName'>} staff
 * @param {{ action: Action, text: string, link?: string }[]} entries `link` is a path in the app.
 */
export async function logStaffAction(tx, staff, ...entries) {
  if (entries.length === 0) return;
  const by = { staffId: staff.id, staffName: staff.displayName, createdAt: timestamp(tx) };
  const rows = entries.map((entry) => ({ ...entry, ...by, id: newId() }));
  await tx.db.insertInto('staffActions').values(rows).execute();
}
