/** @import { Shop } from '../../../shop.js' */

/** @typedef {Awaited<ReturnType<typeof readProducts>>[number]} StoredProduct */

/**
 * The next products in order of id, whatever their status.
 * @param {Shop} shop
 * @param {string} afterId
 * @param {number} limit
 */
export async function productIdsAfter({ db }, afterId, limit) {
  const products = db.selectFrom('products').select('id').where('id', '>', afterId);
  return (await products.orderBy('id').limit(limit).execute()).map(({ id }) => id);
}

/**
 * Those of the products that are active, with their collections and the variants on sale.
 * @param {Shop} shop
 * @param {string[]} ids
 */
export async function readProducts({ db }, ids) {
  const [products, variants, collections] = await Promise.all([
    db
      .selectFrom('products')
      .select(['id', 'title', 'description', 'tags', 'imageUrls', 'optionNames', 'facts'])
      .select(['status', 'publishAt', 'ratingAvg', 'ratingCount'])
      .where('id', 'in', ids)
      .execute(),
    db
      .selectFrom('variants')
      .select(['id', 'productId', 'label', 'options', 'sku', 'tags', 'facts', 'colorHex'])
      .select(['priceCents', 'compareAtCents', 'stock', 'held', 'imageUrl'])
      .where('productId', 'in', ids)
      .where('archived', '=', false)
      .orderBy('productId')
      .orderBy('position')
      .execute(),
    db
      .selectFrom('productCollections')
      .innerJoin('collections', 'collections.id', 'collectionId')
      .select(['productId', 'slug', 'title'])
      .where('productId', 'in', ids)
      .orderBy('productId')
      .orderBy('collectionId')
      .execute(),
  ]);
  const variantsOf = byProduct(variants);
  const collectionsOf = byProduct(collections);
  return products
    .filter(({ status }) => status === 'active')
    .map((product) =>
      Object.assign(product, {
        variants: variantsOf.get(product.id) ?? [],
        collections: collectionsOf.get(product.id) ?? [],
      }),
    );
}

/**
 * @template {{ productId: string }} Row
 * @param {Row[]} rows
 */
function byProduct(rows) {
  /** @type {Map<string, Row[]>} */
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row.productId);
    if (group) group.push(row);
    else groups.set(row.productId, [row]);
  }
  return groups;
}
