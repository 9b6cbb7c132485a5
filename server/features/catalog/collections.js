/** @import { CollectionChanges } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { newId } from '../../adapters/database/database.js';
import { wholeList } from '../../adapters/database/paging.js';
import { brokenRule, enforce, notFound } from '../../refusals.js';
import { collectionRules } from '../../rules/catalog.js';
import { onlyFor } from '../../rules/fields.js';
import { transact } from '../../shop.js';
import { noteCatalogChange } from '../search/changes.js';
import { insertWithSlug, refuseTakenSlug } from './slugs.js';
import { tidy } from './tidy.js';

/** @param {Shop} shop */
const inOrder = (shop) =>
  shop.db.selectFrom('collections').selectAll().orderBy('sortOrder').orderBy('id');

/** @param {Shop} shop */
export const listCollections = async (shop) => wholeList(await inOrder(shop).execute());

/** @param {Shop} shop */
export async function listCollectionsWithCounts(shop) {
  const count = sql`(select count(*) from "productCollections" where "collectionId" = collections.id)`;
  const rows = await inOrder(shop).select(count.as('productCount')).execute();
  return wholeList(rows.map((row) => ({ ...row, productCount: Number(row.productCount) })));
}

/**
 * @param {Shop} shop
 * @param {CollectionChanges & { title: string }} given
 */
export function addCollection(shop, given) {
  const { slug: chosen, ...fields } = tidy(given);
  enforce(collectionRules, given);
  const id = newId();
  const last = sql`(select coalesce(max("sortOrder"), -1) + 1 from collections)`;
  const sortOrder = fields.sortOrder ?? /** @type {import('kysely').RawBuilder<number>} */ (last);
  return transact(shop, async (tx) => {
    await noteCatalogChange(tx, []);
    return insertWithSlug({ id, title: fields.title, chosen, field: 'slug' }, (slug) =>
      tx.db
        .insertInto('collections')
        .values({ ...fields, id, slug, sortOrder })
        .onConflict((clash) => clash.doNothing())
        .returningAll()
        .executeTakeFirst(),
    );
  });
}

/**
 * @param {Shop} shop
 * @param {string} id
 * @param {CollectionChanges} given
 */
export function changeCollection(shop, id, given) {
  const changes = tidy(given);
  enforce(onlyFor(collectionRules, changes), changes);
  return transact(shop, async (tx) => {
    const current = await inOrder(tx).where('id', '=', id).forUpdate().executeTakeFirst();
    if (!current) throw notFound('collection');
    const { title, slug, imageUrl, sortOrder } = { ...current, ...changes };
    await tx.db
      .updateTable('collections')
      .set({ title, slug, imageUrl, sortOrder })
      .where('id', '=', id)
      .execute()
      .catch(refuseTakenSlug('slug'));
    await noteCatalogChange(tx, []);
    return { id, title, slug, imageUrl, sortOrder };
  });
}

/**
 * @param {Shop} shop
 * @param {string[]} ids
 */
export async function reorderCollections(shop, ids) {
  await transact(shop, async (tx) => {
    for (const id of ids.toSorted()) {
      const sortOrder = ids.indexOf(id);
      await tx.db.updateTable('collections').set({ sortOrder }).where('id', '=', id).execute();
    }
    await noteCatalogChange(tx, []);
  });
  return listCollections(shop);
}

/**
 * Its products stay.
 * @param {Shop} shop
 * @param {string} id
 */
export const removeCollection = (shop, id) =>
  transact(shop, async (tx) => {
    const removed = await tx.db
      .deleteFrom('collections')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (!removed) throw notFound('collection');
    await noteCatalogChange(tx, []);
    return removed;
  });

/**
 * @param {Shop} tx
 * @param {string} productId
 * @param {string[]} collectionIds Without repeats.
 */
export async function joinCollections(tx, productId, collectionIds) {
  if (collectionIds.length === 0) return;
  const found = await tx.db
    .selectFrom('collections')
    .select('id')
    .where('id', 'in', collectionIds)
    .forKeyShare()
    .execute();
  if (found.length < collectionIds.length) {
    throw brokenRule(
      'no_collection',
      'One of those collections no longer exists.',
      'collectionIds',
    );
  }
  const rows = collectionIds.map((collectionId) => ({ productId, collectionId }));
  await tx.db
    .insertInto('productCollections')
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/**
 * @param {Shop} tx
 * @param {string[]} productIds
 * @param {string[]} collectionIds Not empty.
 */
export const leaveCollections = (tx, productIds, collectionIds) =>
  tx.db
    .deleteFrom('productCollections')
    .where('productId', 'in', productIds)
    .where('collectionId', 'in', collectionIds)
    .execute();
