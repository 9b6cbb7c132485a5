/** @import { Product, StaffProduct } from '../../rules/shapes/catalog.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { prepared } from '../../adapters/database/prepared.js';
import { notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import { timestamp } from '../../shop.js';
import { withUnshipped } from '../stock/levels.js';
import { ownHolds } from '../stock/ownHolds.js';

// These are two, because a join would repeat the description and photos for each of 2,048 variants.
const selectProduct = prepared((db, /** @type {string} */ idOrHandle) =>
  db
    .selectFrom('products')
    .selectAll()
    .select(
      sql`(select string_agg("collectionId", ',') from "productCollections" where "productId" = products.id)`.as(
        'joinedIds',
      ),
    )
    .where((row) => row('id', '=', idOrHandle).or('handle', '=', idOrHandle)),
);
const selectVariants = prepared((db, /** @type {string} */ productId) =>
  db.selectFrom('variants').selectAll().where('productId', '=', productId).orderBy('position'),
);

/**
 * A product as it is stored, whatever its status.
 * @param {Shop} shop
 * @param {string} idOrHandle
 */
export async function loadProduct(shop, idOrHandle) {
  const [product] = (await selectProduct(shop.db, idOrHandle)).rows;
  if (!product) throw notFound('product');
  return Object.assign(product, {
    collectionIds: product.joinedIds ? String(product.joinedIds).split(',').sort() : [],
    variants: (await selectVariants(shop.db, product.id)).rows,
  });
}

/** @typedef {Awaited<ReturnType<typeof loadProduct>>} StoredProduct */

/**
 * A product on sale, with the stock that this shopper can buy.
 * @param {Shop} shop
 * @param {string} idOrHandle
 * @param {string} [userId]
 * @returns {Promise<Product>}
 */
export async function readProduct(shop, idOrHandle, userId) {
  const product = await loadProduct(shop, idOrHandle);
  const variants = product.variants.filter(({ archived }) => !archived);
  if (!isPublished(product, timestamp(shop)) || variants.length === 0) throw notFound('product');
  const ownUnits = variants.some(({ held }) => held > 0) ? await ownHolds(shop, userId) : null;
  for (const variant of variants) variant.stock += (ownUnits?.get(variant.id) ?? 0) - variant.held;
  return Object.assign(product, { variants });
}

/**
 * @param {Shop} shop
 * @param {string} id
 * @returns {Promise<StaffProduct>}
 */
export async function readStaffProduct(shop, id) {
  const product = await loadProduct(shop, id);
  return { ...product, variants: await withUnshipped(shop, product.variants) };
}
