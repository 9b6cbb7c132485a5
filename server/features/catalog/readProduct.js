/** @import { CompiledQuery } from 'kysely' */
/** @import { Product, StaffProduct } from '../../rules/shapes/catalog.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { notFound } from '../../refusals.js';
import { isPublished } from '../../rules/catalog.js';
import { perShop, timestamp } from '../../shop.js';
import { withUnshipped } from '../stock/levels.js';
import { ownHolds } from '../stock/ownHolds.js';

/**
 * Building a query costs more than running it, so these are built once. They are two because
 * a join would repeat the description and photos for each of up to 2,048 variants.
 */
const queriesOf = perShop(({ db }) => ({
  product: db
    .selectFrom('products')
    .selectAll()
    .select(
      sql`(select string_agg("collectionId", ',') from "productCollections" where "productId" = products.id)`.as(
        'joinedIds',
      ),
    )
    .where((row) => row('id', '=', '').or('handle', '=', ''))
    .compile(),
  variants: db
    .selectFrom('variants')
    .selectAll()
    .where('productId', '=', '')
    .orderBy('position')
    .compile(),
}));

/**
 * @template {CompiledQuery} Query
 * @param {Shop} shop
 * @param {Query} query
 * @param {string[]} parameters
 */
const rowsOf = async (shop, query, parameters) =>
  /** @type {import('kysely').InferResult<Query>} */ (
    (await shop.db.executeQuery({ ...query, parameters })).rows
  );

/**
 * A product as it is stored, whatever its status.
 * @param {Shop} shop
 * @param {string} idOrHandle
 */
export async function loadProduct(shop, idOrHandle) {
  const queries = queriesOf(shop);
  const [product] = await rowsOf(shop, queries.product, [idOrHandle, idOrHandle]);
  if (!product) throw notFound('product');
  return Object.assign(product, {
    collectionIds: product.joinedIds ? String(product.joinedIds).split(',').sort() : [],
    variants: await rowsOf(shop, queries.variants, [product.id]),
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
