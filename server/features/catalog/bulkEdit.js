/** @import { Prices, Repricing } from '../../rules/catalog.js' */
/** @import { User } from '../../rules/shapes/account.js' */
/** @import { BulkEdit } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { enforce, malformed, notFound } from '../../refusals.js';
import { productRules, repricingRules, REPRICINGS, tidyTags } from '../../rules/catalog.js';
import { formatCents } from '../../rules/money.js';
import { counted } from '../../rules/wording.js';
import { timestamp, transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { noteCatalogChange } from '../search/changes.js';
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
export function editInBulk(shop, staff, { ids, status, addTags, removeTags, price }) {
  if (!status && !addTags && !removeTags && !price) {
    throw malformed('Send `status`, `addTags`, `removeTags` or `price`.');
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
  for (const product of products) {
    const kept = product.tags.filter((tag) => !unwanted.has(tag.toLowerCase()));
    const tags = tidyTags([...kept, ...added]);
    enforce({ tags: productRules.tags }, { tags });
    await tx.db.updateTable('products').set({ tags }).where('id', '=', product.id).execute();
  }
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

  /** @type {Map<string, { prices: Prices, ids: string[] }>} */
  const byNewPrices = new Map();
  /** @type {Map<string, number>} */
  const changedCounts = new Map();
  for (const { id, productId, ...before } of variants) {
    const prices = REPRICINGS[mode](before, value);
    if (prices.priceCents === before.priceCents && prices.compareAtCents === before.compareAtCents)
      continue;
    const key = `${prices.priceCents} ${prices.compareAtCents}`;
    if (!byNewPrices.has(key)) byNewPrices.set(key, { prices, ids: [] });
    byNewPrices.get(key)?.ids.push(id);
    changedCounts.set(productId, (changedCounts.get(productId) ?? 0) + 1);
  }

  for (const { prices, ids } of byNewPrices.values()) {
    for (let start = 0; start < ids.length; start += ROWS_AT_ONCE) {
      const batch = ids.slice(start, start + ROWS_AT_ONCE);
      await tx.db.updateTable('variants').set(prices).where('id', 'in', batch).execute();
      await yieldToRequests();
    }
  }
  for (const { id, title } of products) {
    const count = changedCounts.get(id);
    if (!count) continue;
    const text = `${LOG_WORDS[mode](value, title)} (${counted(count, 'variant')})`;
    await logStaffAction(tx, staff, { action: 'price', text, link: `/staff/products/${id}` });
  }
}
