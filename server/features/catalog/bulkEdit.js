/** @import { Repricing } from '../../rules/catalog.js' */
/** @import { User } from '../../rules/shapes/account.js' */
/** @import { BulkEdit } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { updateRows } from '../../adapters/database/updateRows.js';
import { batchesOf } from '../../batches.js';
import { enforce, malformed, notFound } from '../../refusals.js';
import { productRules, repricingRules, REPRICINGS, tidyTags } from '../../rules/catalog.js';
import { formatCents } from '../../rules/money.js';
import { counted } from '../../rules/wording.js';
import { timestamp, transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { noteCatalogChange } from '../search/changes.js';
import { joinCollections, leaveCollections } from './collections.js';
import { requireSomethingToSell } from './variants.js';

const ROWS_AT_ONCE = 1000;

/** @type {Record<Repricing, (value: number, title: string) => string>} */
const LOG_WORDS = {
  sale: (value, title) => `Put ${title} on sale at ${value}% off`,
  end_sale: (_, title) => `Ended the sale of ${title}`,
  raise: (value, title) => `Raised the prices of ${title} by ${value}%`,
  lower: (value, title) => `Lowered the prices of ${title} by ${value}%`,
  set: (value, title) => `Set the prices of ${title} to ${formatCents(value)}`,
};

/**
 * Changes every one of the products, or none.
 * @param {Shop} shop
 * @param {User} staff
 * @param {BulkEdit} edit
 */
export function editInBulk(shop, staff, { ids, ...edit }) {
  const { status, addCollectionIds, removeCollectionIds, addTags, removeTags, price } = edit;
  if (!status && !addCollectionIds && !removeCollectionIds && !addTags && !removeTags && !price) {
    throw malformed('Send a status, collections, tags or a price to change.');
  }
  if (price) enforce(repricingRules, price);
  return transact(shop, async (tx) => {
    const products = await tx.db
      .selectFrom('products')
      .select(['id', 'title', 'tags'])
      .where('id', 'in', ids)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (products.length < new Set(ids).size) throw notFound('product');
    if (status) await setStatus(tx, ids, status);
    if (removeCollectionIds) await leaveCollections(tx, ids, removeCollectionIds);
    if (addCollectionIds) {
      for (const { id } of products) await joinCollections(tx, id, addCollectionIds);
    }
    if (addTags || removeTags) await retag(tx, products, addTags, removeTags);
    if (price) await reprice(tx, staff, products, price);
    await noteCatalogChange(tx, [...new Set(ids)]);
    return { changed: products.length };
  });
}

/** Publishing means now, also for a scheduled drop. @type {(tx: Shop, ids: string[], status: NonNullable<BulkEdit['status']>) => Promise<void>} */
async function setStatus(tx, ids, status) {
  const chosen = tx.db.updateTable('products').where('id', 'in', ids);
  await chosen.set({ status }).execute();
  if (status !== 'active') return;
  await requireSomethingToSell(tx, ids);
  const now = timestamp(tx);
  await chosen
    .set({ publishAt: now })
    .where((row) => row('publishAt', 'is', null).or('publishAt', '>', now))
    .execute();
}

/**
 * @param {Shop} tx
 * @param {{ id: string, tags: string[] }[]} products
 * @param {string[]} [added]
 * @param {string[]} [removed]
 */
async function retag(tx, products, added = [], removed = []) {
  const unwanted = new Set(tidyTags(removed).map((tag) => tag.toLowerCase()));
  const retagged = products.map((product) => {
    const kept = product.tags.filter((tag) => !unwanted.has(tag.toLowerCase()));
    const tags = tidyTags([...kept, ...added]);
    enforce({ tags: productRules.tags }, { tags });
    return { id: product.id, tags };
  });
  await updateRows(tx.db, 'products', retagged);
}

/**
 * @param {Shop} tx
 * @param {User} staff
 * @param {{ id: string, title: string }[]} products
 * @param {NonNullable<BulkEdit['price']>} price
 */
async function reprice(tx, staff, products, { mode, value = 0 }) {
  const variants = await tx.db
    .selectFrom('variants')
    .select(['id', 'productId', 'priceCents', 'compareAtCents'])
    .where(
      'productId',
      'in',
      products.map(({ id }) => id),
    )
    .where('archived', '=', false)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const repriced = [];
  /** @type {Map<string, number>} */
  const changedCounts = new Map();
  for (const { id, productId, ...before } of variants) {
    const prices = REPRICINGS[mode](before, value);
    if (prices.priceCents === before.priceCents && prices.compareAtCents === before.compareAtCents)
      continue;
    repriced.push({ id, ...prices });
    changedCounts.set(productId, (changedCounts.get(productId) ?? 0) + 1);
  }

  for (const batch of batchesOf(repriced, ROWS_AT_ONCE)) {
    await updateRows(tx.db, 'variants', batch);
    await yieldToRequests();
  }
  const entries = products.flatMap(({ id, title }) => {
    const count = changedCounts.get(id);
    if (!count) return [];
    const text = `${LOG_WORDS[mode](value, title)} (${counted(count, 'variant')})`;
    return { action: /** @type {const} */ ('price'), text, link: `/staff/products/${id}` };
  });
  await logStaffAction(tx, staff, ...entries);
}
