/** @import { SqlBool } from 'kysely' */
/** @import { ProductSummary, Standing } from '../../rules/shapes/catalog.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { pageOf, wholeList } from '../../adapters/database/paging.js';
import { standingOf } from '../../rules/catalog.js';
import { DEFAULT_PAGE_SIZE } from '../../rules/limits.js';
import { timestamp } from '../../shop.js';
import { holdsEveryWord } from '../search/foldedText.js';
import { asStockItems, selectStockItems } from '../stock/levels.js';

/** A store's SKUs may all start alike, and a start that common is still being typed. */
const SKU_MATCHES = 1000;
const SHELF_MATCHES = 30;
const LAST_CHARACTER = '\u{10ffff}';

/** Uses the index on `lower(sku)`, which a `like` would not. @param {string} start */
const skuStartsWith = (start) =>
  /** @type {import('kysely').RawBuilder<SqlBool>} */ (
    sql`lower(sku) >= lower(${start}) and lower(sku) < lower(${start + LAST_CHARACTER})`
  );

const titleHasEveryWord = (/** @type {string} */ text) => holdsEveryWord('foldedTitle', text);

/** @typedef {{ query?: string, standing?: Standing, collectionId?: string, limit?: number, cursor?: string }} Asked */

/**
 * @param {Shop} shop
 * @param {Asked} asked
 */
function filteredProducts(shop, { standing, collectionId }) {
  let products = shop.db.selectFrom('products').select('id');
  if (standing)
    products = products.where('status', '=', standing === 'scheduled' ? 'active' : standing);
  if (standing === 'active') products = products.where('publishAt', '<=', timestamp(shop));
  if (standing === 'scheduled') products = products.where('publishAt', '>', timestamp(shop));
  if (collectionId) {
    const members = shop.db
      .selectFrom('productCollections')
      .select('productId')
      .where('collectionId', '=', collectionId);
    products = products.where('id', 'in', members);
  }
  return products;
}

/**
 * Staff search drafts and the archive too, by words of the title or the start of a SKU. The two
 * are asked apart and merged, since an `or` would look up each product among the SKUs.
 * @param {Shop} shop
 * @param {Asked} asked
 */
export async function listStaffProducts(shop, asked) {
  const { query = '', limit = DEFAULT_PAGE_SIZE, cursor } = asked;
  const text = query.trim();
  const products = filteredProducts(shop, asked);
  const byTitle = await pageOf(text ? products.where(titleHasEveryWord(text)) : products, asked);
  const skuOwners = shop.db
    .selectFrom('variants')
    .select('productId')
    .where(skuStartsWith(text))
    .orderBy(sql`lower(sku)`)
    .limit(SKU_MATCHES);
  const bySkuAlone = text
    ? await products
        .where('id', 'in', skuOwners)
        .where(({ not }) => not(titleHasEveryWord(text)))
        .execute()
    : [];

  const ids = [...byTitle.items, ...bySkuAlone]
    .map(({ id }) => id)
    .filter((id) => !cursor || id < cursor)
    .sort()
    .reverse();
  return {
    items: await summariesOf(shop, ids.slice(0, limit)),
    total: byTitle.total + bySkuAlone.length,
    nextCursor: byTitle.nextCursor || ids.length > limit ? ids[limit - 1] : null,
  };
}

/** @type {(shop: Shop, ids: string[]) => Promise<ProductSummary[]>} */
async function summariesOf(shop, ids) {
  if (ids.length === 0) return [];
  const rows = await shop.db
    .selectFrom('products')
    .leftJoin('variants', (join) =>
      join.onRef('productId', '=', 'products.id').on('archived', '=', false),
    )
    .select(({ fn }) => [
      'products.id',
      'title',
      'imageUrls',
      'status',
      'publishAt',
      fn.count('variants.id').as('variantCount'),
      fn.sum('stock').as('stock'),
      fn.min('priceCents').as('minPriceCents'),
      fn.max('priceCents').as('maxPriceCents'),
      sql`max("compareAtCents" - "priceCents")`.as('bestSaving'),
    ])
    .where('products.id', 'in', ids)
    .groupBy('products.id')
    .orderBy('products.id', 'desc')
    .execute();
  const now = timestamp(shop);
  return rows.map((row) => ({
    ...row,
    imageUrl: row.imageUrls[0] ?? null,
    standing: standingOf(row, now),
    variantCount: Number(row.variantCount),
    stock: Number(row.stock),
    minPriceCents: Number(row.minPriceCents),
    maxPriceCents: Number(row.maxPriceCents),
    isOnSale: Number(row.bestSaving) > 0,
  }));
}

/**
 * The variants that a scanned or typed SKU, or else a product's title, may mean.
 * An exact SKU comes first.
 * @param {Shop} shop
 * @param {string} query
 */
export async function findStockItems(shop, query) {
  const text = query.trim();
  const items = selectStockItems(shop).where('archived', '=', false).limit(SHELF_MATCHES);
  const bySku = await items
    .where(skuStartsWith(text))
    .orderBy(sql`lower(sku)`)
    .execute();
  if (bySku.some(({ sku }) => sku.toLowerCase() === text.toLowerCase())) {
    return wholeList(await asStockItems(shop, bySku));
  }
  const titled = shop.db
    .selectFrom('products')
    .select('id')
    .where(titleHasEveryWord(text))
    .orderBy('id', 'desc')
    .limit(SHELF_MATCHES);
  const byTitle = await items
    .where('productId', 'in', titled)
    .orderBy('productId', 'desc')
    .orderBy('position')
    .execute();
  const others = bySku.filter(({ id }) => !byTitle.some((item) => item.id === id));
  return wholeList(await asStockItems(shop, [...byTitle, ...others].slice(0, SHELF_MATCHES)));
}
