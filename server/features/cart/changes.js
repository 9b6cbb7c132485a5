/** The uuids of applied cart changes, by which a replay is known. */
/** @import { CartAdjustment } from '../../rules/shapes/cart.js' */
/** @import { Shop } from '../../shop.js' */
import { prepared } from '../../adapters/database/prepared.js';
import { pruneUpTo } from '../../adapters/database/pruning.js';
import { DAY_SECONDS, timestamp } from '../../shop.js';

/** A device that lost a reply may stay offline this long before its replay would count again. */
const KEPT_SECONDS = 90 * DAY_SECONDS;

const insertChange = prepared(
  /** @param {string} userId @param {string} uuid @param {string} createdAt */
  (db, userId, uuid, createdAt) =>
    db
      .insertInto('cartChanges')
      .values({ userId, uuid, createdAt })
      .onConflict((clash) => clash.doNothing()),
);

/** False when this change was applied before. @type {(tx: Shop, userId: string, uuid: string) => Promise<boolean>} */
export async function claimChange(tx, userId, uuid) {
  const { numAffectedRows } = await insertChange(tx.db, userId, uuid, timestamp(tx));
  return Boolean(numAffectedRows);
}

/**
 * A replay usually means that the first reply was lost, so it must tell again what was cut.
 * @type {(tx: Shop, userId: string, uuid: string, adjustments: CartAdjustment[]) => Promise<unknown>}
 */
export const rememberAdjustments = (tx, userId, uuid, adjustments) =>
  tx.db
    .updateTable('cartChanges')
    .set({ adjustments })
    .where('userId', '=', userId)
    .where('uuid', '=', uuid)
    .execute();

/** @type {(tx: Shop, userId: string, uuid: string) => Promise<CartAdjustment[]>} */
export async function recallAdjustments(tx, userId, uuid) {
  const change = await tx.db
    .selectFrom('cartChanges')
    .select('adjustments')
    .where('userId', '=', userId)
    .where('uuid', '=', uuid)
    .executeTakeFirst();
  return change?.adjustments ?? [];
}

/** @param {Shop} shop */
export const pruneChanges = (shop) =>
  pruneUpTo(
    shop.db,
    { table: 'cartChanges', column: 'createdAt', key: 'createdAt' },
    timestamp(shop, -KEPT_SECONDS),
  );
