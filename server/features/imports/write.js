/** @import { InsertObject } from 'kysely' */
/** @import { Tables } from '../../adapters/database/tables/tables.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { ProductPlan } from './plan.js' */
import { batchesOf } from '../../batches.js';
import { addCollection } from '../catalog/collections.js';
import { noteCatalogChange } from '../search/changes.js';
import { logOpeningStock, moveStock } from '../stock/moves.js';
import { changesAnything } from './plan.js';

/** Keeps a statement within both engines' limits on parameters. */
const ROWS_AT_ONCE = 500;

/**
 * @param {Shop} tx
 * @param {ProductPlan[]} plans Made in this transaction.
 * @param {string} [staffId]
 */
export async function writePlans(tx, plans, staffId) {
  const { db } = tx;
  const cause = { reason: /** @type {const} */ ('imported'), staffId };
  const variants = plans.flatMap((plan) => plan.addedVariants);

  await insertAll(
    tx,
    'products',
    plans.flatMap((plan) => plan.added ?? []),
  );
  await insertAll(tx, 'variants', variants);
  for (const batch of batchesOf(variants, ROWS_AT_ONCE)) await logOpeningStock(tx, batch, cause);
  for (const { id, changes, changedVariants } of plans) {
    if (Object.keys(changes).length > 0) {
      await db.updateTable('products').set(changes).where('id', '=', id).execute();
    }
    for (const variant of changedVariants) {
      await db.updateTable('variants').set(variant.changes).where('id', '=', variant.id).execute();
    }
  }
  await moveStock(
    tx,
    plans.flatMap((plan) => plan.stockMoves),
    cause,
  );
  await writeMemberships(tx, plans);
  await writeSources(tx, plans);

  const changedIds = plans.filter(changesAnything).map(({ id }) => id);
  if (changedIds.length > 0) await noteCatalogChange(tx, changedIds);
}

/**
 * @template {keyof Tables} Table
 * @param {Shop} tx
 * @param {Table} table
 * @param {InsertObject<Tables, Table>[]} rows
 */
async function insertAll({ db }, table, rows) {
  for (const batch of batchesOf(rows, ROWS_AT_ONCE))
    await db.insertInto(table).values(batch).execute();
}

/** By title in lower case. Of two with one title, the older stands. @param {Shop} shop */
export async function collectionIdsByTitle({ db }) {
  const rows = await db
    .selectFrom('collections')
    .select(['id', 'title'])
    .orderBy('id', 'desc')
    .execute();
  return new Map(rows.map(({ id, title }) => [title.toLowerCase(), id]));
}

/** @type {(tx: Shop, plans: ProductPlan[]) => Promise<void>} */
async function writeMemberships(tx, plans) {
  for (const { id, leaves } of plans.filter((plan) => plan.leaves.length > 0)) {
    await tx.db
      .deleteFrom('productCollections')
      .where('productId', '=', id)
      .where('collectionId', 'in', leaves)
      .execute();
  }
  if (plans.every(({ joins }) => joins.length === 0)) return;
  const ids = await collectionIdsByTitle(tx);
  const rows = [];
  for (const { id: productId, joins } of plans) {
    for (const title of joins) {
      const collectionId = ids.get(title.toLowerCase()) ?? (await addCollection(tx, { title })).id;
      ids.set(title.toLowerCase(), collectionId);
      rows.push({ productId, collectionId });
    }
  }
  await insertAll(tx, 'productCollections', rows);
}

/** @type {(tx: Shop, plans: ProductPlan[]) => Promise<void>} */
async function writeSources(tx, plans) {
  // Two products may share a SKU, and then its key goes to the later.
  const owners = new Map(plans.flatMap(({ id, newKeys }) => newKeys.map((key) => [key, id])));
  if (owners.size === 0) return;
  await tx.db
    .deleteFrom('importSources')
    .where('key', 'in', [...owners.keys()])
    .execute();
  await insertAll(
    tx,
    'importSources',
    [...owners].map(([key, productId]) => ({ key, productId })),
  );
}
