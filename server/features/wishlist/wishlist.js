/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { pageOf } from '../../adapters/database/paging.js';
import { brokenRule, notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import { MAX_WISHLIST_ITEMS } from '../../rules/lists.js';
import { timestamp } from '../../shop.js';
import { ownHolds } from '../stock/ownHolds.js';

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {{ limit?: number, cursor?: string }} [page]
 */
export async function readWishlist(shop, userId, page = {}) {
  const saved = shop.db
    .selectFrom('wishlistItems')
    .innerJoin('products', 'products.id', 'productId')
    .select(['wishlistItems.id', 'productId', 'variantId', 'addedAt'])
    .select(['title', 'imageUrls', 'status', 'publishAt'])
    .where('userId', '=', userId);
  const list = await pageOf(saved, page, { idColumn: 'wishlistItems.id' });
  if (list.items.length === 0) return { ...list, items: [] };

  const productIds = list.items.map((item) => item.productId);
  const variants = await shop.db
    .selectFrom('variants')
    .select(['id', 'productId', 'label', 'imageUrl', 'priceCents', 'compareAtCents'])
    .select(['stock', 'held'])
    .where('productId', 'in', productIds)
    .where('archived', '=', false)
    .orderBy('priceCents')
    .execute();
  const holds = await ownHolds(shop, userId);
  const now = timestamp(shop);

  const items = list.items.map((item) => {
    const isOnSale = isPublished(item, now);
    const ofProduct = variants.filter(({ productId }) => isOnSale && productId === item.productId);
    const offers = ofProduct.filter(({ id }) => !item.variantId || id === item.variantId);
    const cheapest = offers.at(0);
    const chosen = item.variantId ? cheapest : undefined;
    return {
      ...item,
      available: offers.length > 0,
      inStock: offers.some(({ id, stock, held }) => stock > held || holds.has(id)),
      label: chosen && ofProduct.length > 1 ? chosen.label : '',
      imageUrl: chosen?.imageUrl ?? item.imageUrls[0] ?? null,
      priceCents: cheapest?.priceCents ?? null,
      compareAtCents: cheapest?.compareAtCents ?? null,
      hasPriceRange: cheapest?.priceCents !== offers.at(-1)?.priceCents,
    };
  });
  return { ...list, items };
}

/** @type {(shop: Shop, userId: string) => Promise<string[]>} */
export async function wishedProductIds(shop, userId) {
  const rows = await shop.db
    .selectFrom('wishlistItems')
    .select('productId')
    .where('userId', '=', userId)
    .execute();
  return rows.map((row) => row.productId);
}

/**
 * Saving a product again keeps its place and changes only the variant.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} productId
 * @param {string | null} variantId
 */
export async function saveToWishlist(shop, userId, productId, variantId) {
  const now = timestamp(shop);
  const product = await shop.db
    .selectFrom('products')
    .innerJoin('variants', 'variants.productId', 'products.id')
    .select(['status', 'publishAt'])
    .where('products.id', '=', productId)
    .where('archived', '=', false)
    .$if(variantId !== null, (query) => query.where('variants.id', '=', variantId))
    .limit(1)
    .executeTakeFirst();
  if (!product || !isPublished(product, now)) throw notFound('product');

  const wished = await wishedProductIds(shop, userId);
  if (wished.length >= MAX_WISHLIST_ITEMS && !wished.includes(productId)) {
    throw brokenRule('wishlist_full', 'Your wishlist is full. Remove something to save this.');
  }
  await shop.db
    .insertInto('wishlistItems')
    .values({ id: newId(), userId, productId, variantId, addedAt: now })
    .onConflict((clash) => clash.columns(['userId', 'productId']).doUpdateSet({ variantId }))
    .execute();
  return readWishlist(shop, userId);
}

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} productId
 */
export async function removeFromWishlist(shop, userId, productId) {
  await shop.db
    .deleteFrom('wishlistItems')
    .where('userId', '=', userId)
    .where('productId', '=', productId)
    .execute();
  return readWishlist(shop, userId);
}
