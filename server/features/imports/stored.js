/** @import { Selectable } from 'kysely' */
/** @import { ProductRow, VariantRow } from '../../adapters/database/tables/catalog.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { Listing } from './listing.js' */

/** @typedef {Selectable<VariantRow>} StoredVariant */
/**
 * @typedef {Selectable<ProductRow> & {
 *   variants: StoredVariant[], collections: { id: string, title: string }[],
 * }} StoredProduct
 */

/**
 * Products with their variants and collections. In a transaction they are locked, in the order
 * that checkout uses.
 * @param {Shop} shop
 * @param {string[]} ids
 * @returns {Promise<Map<string, StoredProduct>>}
 */
export async function readStored({ db }, ids) {
  if (ids.length === 0) return new Map();
  const products = await db
    .selectFrom('products')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .execute();
  const variants = await db
    .selectFrom('variants')
    .selectAll()
    .where('productId', 'in', ids)
    .orderBy('id')
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .execute();
  const memberships = await db
    .selectFrom('productCollections')
    .innerJoin('collections', 'collections.id', 'collectionId')
    .select(['productId', 'id', 'title'])
    .where('productId', 'in', ids)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();

  /** @type {Map<string, StoredProduct>} */
  const byId = new Map(products.map((row) => [row.id, { ...row, variants: [], collections: [] }]));
  for (const variant of variants.sort((a, b) => a.position - b.position)) {
    byId.get(variant.productId)?.variants.push(variant);
  }
  for (const { productId, ...collection } of memberships) {
    byId.get(productId)?.collections.push(collection);
  }
  return byId;
}

/**
 * Pairs each listing with the product that it describes, if the store has it.
 * @param {Shop} shop
 * @param {Listing[]} listings
 * @param {Set<string>} claimed Products that earlier listings of this file describe.
 */
export async function matchListings(shop, listings, claimed) {
  const keys = listings.flatMap((listing) => listing.sourceKeys);
  const handles = listings.map((listing) => listing.handle);
  const sources = shop.db.selectFrom('importSources').selectAll().where('key', 'in', keys);
  const named = shop.db
    .selectFrom('products')
    .select(['handle', 'id'])
    .where('handle', 'in', handles);
  const idByKey = new Map(
    (keys.length > 0 ? await sources.execute() : []).map((row) => [row.key, row.productId]),
  );
  const idByHandle = new Map((await named.execute()).map((row) => [row.handle, row.id]));
  const products = await readStored(shop, [
    ...new Set([...idByKey.values(), ...idByHandle.values()]),
  ]);

  return listings.map((listing) => {
    const namesake = products.get(idByHandle.get(listing.handle) ?? '');
    const stored = [
      ...listing.sourceKeys.map((key) => products.get(idByKey.get(key) ?? '')),
      namesake && isSameProduct(listing, namesake) ? namesake : undefined,
    ].find((product) => product && !claimed.has(product.id));
    if (stored) claimed.add(stored.id);
    const newKeys = listing.sourceKeys.filter((key) => !stored || idByKey.get(key) !== stored.id);
    return { listing, stored, newKeys, isHandleTaken: Boolean(namesake) };
  });
}

/** @typedef {Awaited<ReturnType<typeof matchListings>>[number]} Match */

/**
 * A handle made from a title is weak evidence. Etsy has nothing better; WooCommerce needs a SKU too.
 * @type {(listing: Listing, namesake: StoredProduct) => boolean}
 */
function isSameProduct({ sourceKeys: [key], fields, variants }, namesake) {
  if (!key) return true;
  if (key.startsWith('etsy:')) return fields.title?.toLowerCase() === namesake.title.toLowerCase();
  const skus = new Set(namesake.variants.map(({ sku }) => sku));
  return variants.some(({ fields: { sku } }) => sku && skus.has(sku));
}

/**
 * Of the matched variants with no stock, those that have had some.
 * @param {Shop} shop
 * @param {Match[]} matches
 */
export async function soldOutVariantIds({ db }, matches) {
  const ids = matches
    .filter(({ listing }) => listing.variants.some(({ stock }) => stock === undefined))
    .flatMap(({ stored }) => stored?.id ?? []);
  if (ids.length === 0) return new Set();
  const rows = await db
    .selectFrom('variants')
    .select('id')
    .where('productId', 'in', ids)
    .where('stock', '=', 0)
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('stockMoves').select('id').whereRef('variantId', '=', 'variants.id')),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}
