/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { wholeList } from '../../adapters/database/paging.js';
import { brokenRule, conflict, notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import { MAX_RESTOCK_ALERTS } from '../../rules/lists.js';
import { timestamp } from '../../shop.js';

/**
 * @param {Shop} shop
 * @param {string} userId
 */
export async function alertsOf(shop, userId) {
  return wholeList(
    await shop.db
      .selectFrom('restockAlerts')
      .select('variantId')
      .where('userId', '=', userId)
      .execute(),
  );
}

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} variantId
 */
export async function startAlert(shop, userId, variantId) {
  const variant = await shop.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .select(['stock', 'held', 'status', 'publishAt'])
    .where('variants.id', '=', variantId)
    .where('archived', '=', false)
    .executeTakeFirst();
  if (!variant || !isPublished(variant, timestamp(shop))) throw notFound('product');
  if (variant.stock > variant.held) throw conflict('in_stock', "Good news: it's in stock now.");

  const { items } = await alertsOf(shop, userId);
  const others = items.filter((alert) => alert.variantId !== variantId);
  if (others.length >= MAX_RESTOCK_ALERTS) {
    throw brokenRule('too_many_alerts', `You can wait for at most ${MAX_RESTOCK_ALERTS} items.`);
  }
  await shop.db
    .insertInto('restockAlerts')
    .values({ id: newId(), userId, variantId })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return wholeList([...others, { variantId }]);
}

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} variantId
 */
export async function stopAlert(shop, userId, variantId) {
  await shop.db
    .deleteFrom('restockAlerts')
    .where('userId', '=', userId)
    .where('variantId', '=', variantId)
    .execute();
  return alertsOf(shop, userId);
}
