/** The uuids of applied cart changes, by which a replay is known. */
/** @import { CartAdjustment } from '../../rules/shapes/cart.js' */
/** @import { Shop } from '../../shop.js' */
import { timestamp } from '../../shop.js';

/** A device that lost a reply may stay offline this long before its replay would count again. */
const KEPT_SECONDS = 90 * 24 * 3600;
const PRUNE_BATCH = 500;

/** False when this change was applied before. @type {(tx: Shop, userId: string, uuid: string) => Promise<boolean>} */
export async function claimChange(tx, userId, uuid) {
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('cartChanges')
    .values({ userId, uuid, createdAt: timestamp(tx) })
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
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

/** In batches, so that other writers get their turn. @param {Shop} shop */
export async function pruneChanges(shop) {
  const oldest = shop.db
    .selectFrom('cartChanges')
    .select('createdAt')
    .where('createdAt', '<', timestamp(shop, -KEPT_SECONDS))
    .orderBy('createdAt')
    .limit(PRUNE_BATCH);
  const batch = shop.db.deleteFrom('cartChanges').where('createdAt', 'in', oldest);
  while ((await batch.executeTakeFirstOrThrow()).numDeletedRows >= PRUNE_BATCH);
}
