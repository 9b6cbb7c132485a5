/** @import { StockMoveRow } from '../../adapters/database/tables/catalog.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { newId } from '../../adapters/database/database.js';
import { insertRows, prepared } from '../../adapters/database/prepared.js';
import { conflict } from '../../refusals.js';
import { timestamp } from '../../shop.js';
import { noteCatalogChange } from '../search/changes.js';

/** @typedef {{ variantId: string, stockChange?: number, heldChange?: number }} Move */

const applyMove = prepared(
  /** @param {string} id @param {number} stockChange @param {number} heldChange @param {number} freeUnitsNeeded */
  (db, id, stockChange, heldChange, freeUnitsNeeded) =>
    db
      .updateTable('variants')
      .set({ stock: sql`stock + ${stockChange}`, held: sql`held + ${heldChange}` })
      .where('id', '=', id)
      .where(sql`stock - held`, '>=', freeUnitsNeeded)
      .returning('productId'),
);

/**
 * The one way that an existing variant's stock changes. Throws a `short_stock` conflict, which
 * undoes the transaction, rather than hold or sell a unit that is not there.
 * @param {Shop} tx
 * @param {Move[]} moves
 * @param {Pick<StockMoveRow, 'reason'> & { orderId?: string, staffId?: string }} cause
 */
export async function moveStock(tx, moves, cause) {
  if (moves.length === 0) return;
  // Rows are locked in one order everywhere, so two orders cannot deadlock.
  const rows = moves
    .map(({ variantId, stockChange = 0, heldChange = 0 }) => ({
      variantId,
      stockChange,
      heldChange,
    }))
    .sort((a, b) => (a.variantId < b.variantId ? -1 : 1));
  const productIds = new Set();
  for (const { variantId, stockChange, heldChange } of rows) {
    const [moved] = (
      await applyMove(tx.db, variantId, stockChange, heldChange, heldChange - stockChange)
    ).rows;
    if (!moved) throw conflict('short_stock', 'There is not enough of that in stock.');
    productIds.add(moved.productId);
  }
  const createdAt = timestamp(tx);
  await insertRows(
    tx.db,
    'stockMoves',
    rows.map((row) => ({ id: newId(), createdAt, ...row, ...cause })),
  );
  await noteCatalogChange(tx, [...productIds]);
}

/**
 * Starts the history of variants that were just inserted with some stock.
 * @param {Shop} tx
 * @param {{ id: string, stock: number }[]} variants
 * @param {Pick<StockMoveRow, 'reason'> & { staffId?: string }} cause
 */
export async function logOpeningStock(tx, variants, cause) {
  const opening = { heldChange: 0, createdAt: timestamp(tx), ...cause };
  const rows = variants
    .filter(({ stock }) => stock > 0)
    .map(({ id, stock }) => ({ id: newId(), variantId: id, stockChange: stock, ...opening }));
  if (rows.length > 0) await tx.db.insertInto('stockMoves').values(rows).execute();
}
