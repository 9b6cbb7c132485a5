/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Shop } from '../../../shop.js' */
import { sql } from 'kysely';

/** @typedef {Awaited<ReturnType<typeof readProducts>>[number]} StoredProduct */

/** @typedef {(idColumn: string) => RawBuilder<SqlBool>} Choice Which products to read. */

/** @type {(ids: string[]) => Choice} */
export const oneOf = (ids) => (column) => sql`${sql.ref(column)} in (${sql.join(ids)})`;

/** For ids that follow one another, which are read in one sweep. @type {(ids: string[]) => Choice} */
export const runOf = (ids) => (column) =>
  sql`${sql.ref(column)} between ${ids[0]} and ${ids.at(-1)}`;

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
 * @param {Choice} isChosen
 */
export async function readProducts({ db }, isChosen) {
  const [products, variants, collections] = await Promise.all([
    db
      .selectFrom('products')
      .select(['id', 'title', 'description', 'tags', 'imageUrls', 'optionNames', 'facts'])
      .select(['status', 'publishAt', 'ratingAvg', 'ratingCount'])
      .where(isChosen('id'))
      .execute(),
    db
      .selectFrom('variants')
      .select(['id', 'productId', 'label', 'options', 'sku', 'tags', 'facts', 'colorHex'])
      .select(['priceCents', 'compareAtCents', 'stock', 'held', 'imageUrl'])
      .where(isChosen('productId'))
      .where('archived', '=', false)
      .orderBy('productId')
      .orderBy('position')
      .execute(),
    db
      .selectFrom('productCollections')
      .innerJoin('collections', 'collections.id', 'collectionId')
      .select(['productId', 'slug', 'title'])
      .where(isChosen('productId'))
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
