/** @import { CartChange, EditedCart } from '../../rules/shapes/cart.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { Item } from './items.js' */
import { sql } from 'kysely';
import { prepared } from '../../adapters/database/prepared.js';
import { malformed } from '../../refusals.js';
import { applyEdits } from '../../rules/cart.js';
import { timestamp, transact } from '../../shop.js';
import { claimChange, recallAdjustments, rememberAdjustments } from './changes.js';
import { readItems } from './items.js';
import { lockShopper } from './lockShopper.js';
import { priceItems } from './quote.js';

/** A line that is there already keeps its place. */
const saveLine = prepared(
  /**
   * @param {string} userId @param {string} variantId @param {number} qty
   * @param {number} priceCentsAtAdd @param {number} position @param {string} addedAt
   */
  (db, userId, variantId, qty, priceCentsAtAdd, position, addedAt) =>
    db
      .insertInto('cartLines')
      .values({ userId, variantId, qty, priceCentsAtAdd, position, addedAt })
      .onConflict((clash) =>
        clash.columns(['userId', 'variantId']).doUpdateSet({ qty, priceCentsAtAdd }),
      ),
);

const deleteLines = prepared(
  (db, /** @type {string} */ userId, /** @type {string[]} */ ...variantIds) =>
    db.deleteFrom('cartLines').where('userId', '=', userId).where('variantId', 'in', variantIds),
);

/** @type {(tx: Shop, userId: string, before: Item[], after: Item[]) => Promise<void>} */
async function saveDifference(tx, userId, before, after) {
  const removedIds = before
    .map(({ variantId }) => variantId)
    .filter((id) => !after.some(({ variantId }) => variantId === id));
  if (removedIds.length > 0) await deleteLines(tx.db, userId, ...removedIds);
  let position = before.at(-1)?.position ?? 0;
  for (const line of after) {
    if (before.includes(line)) continue;
    position += 1;
    await saveLine(
      tx.db,
      userId,
      line.variantId,
      line.qty,
      line.priceCentsAtAdd,
      position,
      timestamp(tx),
    );
  }
}

/**
 * Applies a change once, however often it is sent, and gives the whole cart.
 * @param {Shop} shop
 * @param {string} userId
 * @param {CartChange} change
 * @returns {Promise<EditedCart>}
 */
export function editCart(shop, userId, { uuid, edits }) {
  if (edits.some(({ op, qty }) => op === 'set' && qty === undefined)) {
    throw malformed('A "set" edit needs a qty.');
  }
  return transact(shop, async (tx) => {
    await lockShopper(tx, userId);
    const isNew = await claimChange(tx, userId, uuid);
    const items = await readItems(
      tx,
      userId,
      edits.map(({ variantId }) => variantId),
    );
    const before = items.filter(({ qty }) => qty > 0);
    if (!isNew) {
      return { ...priceItems(before), adjustments: await recallAdjustments(tx, userId, uuid) };
    }
    const { lines, adjustments } = applyEdits(before, edits, items);
    await saveDifference(tx, userId, before, lines);
    if (adjustments.length > 0) await rememberAdjustments(tx, userId, uuid, adjustments);
    return { ...priceItems(lines), adjustments };
  });
}

const lessenLine = prepared(
  /** @param {string} userId @param {string} variantId @param {number} qty */
  (db, userId, variantId, qty) =>
    db
      .updateTable('cartLines')
      .set({ qty: sql`qty - ${qty}` })
      .where('userId', '=', userId)
      .where('variantId', '=', variantId),
);
const deleteEmptyLines = prepared((db, /** @type {string} */ userId) =>
  db.deleteFrom('cartLines').where('userId', '=', userId).where('qty', '<=', 0),
);

/**
 * Takes a paid order's quantities out of the cart. Whatever was added since then stays.
 * @param {Shop} tx Holds the lock on the shopper.
 * @param {string | null} userId Null for a deleted account.
 * @param {{ variantId: string, qty: number }[]} lines
 */
export async function removeOrdered(tx, userId, lines) {
  if (!userId) return;
  for (const { variantId, qty } of lines) await lessenLine(tx.db, userId, variantId, qty);
  await deleteEmptyLines(tx.db, userId);
}
