/** @import { Shop } from '../../shop.js' */
/** @import { StashEntry } from './owned.js' */
import { validate as isId } from 'uuid';
import { brokenRule, enforce, foreignCursor, notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import { DEFAULT_PAGE_SIZE } from '../../rules/limits.js';
import { MAX_STASH_ITEMS, stashRules } from '../../rules/lists.js';
import { timestamp } from '../../shop.js';
import { stashOf } from './owned.js';

/** Orders the stash, and is its cursor. @param {StashEntry} entry */
const placeOf = ({ since, variantId }) => `${since}_${variantId}`;

/** @type {(shop: Shop, userId: string) => Promise<StashEntry[]>} */
export async function newestFirst(shop, userId) {
  const entries = [...(await stashOf(shop, userId)).values()];
  return entries.sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1));
}

/**
 * @param {Shop} shop
 * @param {string[]} variantIds
 */
async function describeVariants(shop, variantIds) {
  if (variantIds.length === 0) return new Map();
  const rows = await shop.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .select(['variants.id', 'productId', 'label', 'imageUrl', 'colorHex', 'archived'])
    .select(['title', 'imageUrls', 'status', 'publishAt'])
    .where('variants.id', 'in', variantIds)
    .execute();
  const now = timestamp(shop);
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...row,
        imageUrl: row.imageUrl ?? row.imageUrls[0] ?? null,
        available: !row.archived && isPublished(row, now),
      },
    ]),
  );
}

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {{ limit?: number, cursor?: string }} page
 */
export async function readStash(shop, userId, { limit = DEFAULT_PAGE_SIZE, cursor }) {
  if (cursor && !isId(cursor.split('_')[1])) {
    throw foreignCursor();
  }
  const all = await newestFirst(shop, userId);
  const rest = cursor ? all.filter((entry) => placeOf(entry) < cursor) : all;
  const entries = rest.slice(0, limit);
  const variants = await describeVariants(
    shop,
    entries.map((entry) => entry.variantId),
  );
  return {
    items: entries.map((entry) => ({ ...variants.get(entry.variantId), ...entry })),
    total: all.length,
    nextCursor: rest.length > limit ? placeOf(entries[limit - 1]) : null,
  };
}

/**
 * Adds something that the shopper got elsewhere, or changes the note on what they own.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} variantId
 * @param {{ note?: string }} changes
 */
export async function saveToStash(shop, userId, variantId, changes) {
  enforce(stashRules, changes);
  const stash = await stashOf(shop, userId);
  const owned = stash.get(variantId);
  const note = changes.note?.trim() ?? owned?.note ?? '';
  if (owned) return writeEdit(shop, { userId, variantId, productId: owned.productId }, { note });

  const variant = (await describeVariants(shop, [variantId])).get(variantId);
  if (!variant?.available) throw notFound('product');
  if (stash.size >= MAX_STASH_ITEMS) {
    throw brokenRule('stash_full', 'Your stash is full. Remove something to add this.');
  }
  const added = { note, addedAt: timestamp(shop) };
  return writeEdit(shop, { userId, variantId, productId: variant.productId }, added);
}

/**
 * It stays out until it is bought or added again.
 * @type {(shop: Shop, userId: string, variantId: string) => Promise<void>}
 */
export async function removeFromStash(shop, userId, variantId) {
  const owned = (await stashOf(shop, userId)).get(variantId);
  if (!owned) return;
  const removed = { note: '', addedAt: null, removedAt: timestamp(shop) };
  await writeEdit(shop, { userId, variantId, productId: owned.productId }, removed);
}

/**
 * @param {Shop} shop
 * @param {{ userId: string, variantId: string, productId: string }} item
 * @param {{ note: string, addedAt?: string | null, removedAt?: string }} changes
 */
async function writeEdit(shop, item, changes) {
  await shop.db
    .insertInto('stashEdits')
    .values({ ...item, ...changes })
    .onConflict((clash) => clash.columns(['userId', 'variantId']).doUpdateSet(changes))
    .execute();
}
