import { Type } from '@sinclair/typebox';
import { publicRoute, staffRoute } from '../../http/route.js';
import { MAX_QUERY_LENGTH } from '../../rules/limits.js';
import {
  Collection,
  ListedCollection,
  Product,
  ProductSummary,
  StaffCollection,
  StaffProduct,
  Standing,
  StockItem,
} from '../../rules/shapes/catalog.js';
import {
  BulkEdit,
  CollectionChanges,
  CollectionOrder,
  NewCollection,
  NewProduct,
  ProductChanges,
  VariantChanges,
} from '../../rules/shapes/catalogEdits.js';
import { Count, Id, listOf, paging } from '../../rules/shapes/common.js';
import { withCovers } from '../search/covers.js';
import { addProduct } from './addProduct.js';
import { editInBulk } from './bulkEdit.js';
import { changeProduct, changeVariant } from './changeProduct.js';
import {
  addCollection,
  changeCollection,
  listCollections,
  listCollectionsWithCounts,
  removeCollection,
  reorderCollections,
} from './collections.js';
import { readProduct, readStaffProduct } from './readProduct.js';
import { findStockItems, listStaffProducts } from './staffSearch.js';

const SearchText = Type.String({ maxLength: MAX_QUERY_LENGTH });

const collectionRoutes = [
  publicRoute(
    'GET /collections',
    { summary: 'Every collection, in order', reply: listOf(ListedCollection) },
    async ({ shop }) => withCovers(shop, await listCollections(shop)),
  ),
  staffRoute(
    'GET /staff/collections',
    { summary: 'Every collection, with its number of products', reply: listOf(StaffCollection) },
    ({ shop }) => listCollectionsWithCounts(shop),
  ),
  staffRoute(
    'POST /staff/collections',
    { summary: 'Add a collection', body: NewCollection, reply: Collection },
    ({ shop, body }) => addCollection(shop, body),
  ),
  staffRoute(
    'PUT /staff/collections/order',
    {
      summary: 'Put the collections in this order',
      body: CollectionOrder,
      reply: listOf(Collection),
    },
    ({ shop, body }) => reorderCollections(shop, body.ids),
  ),
  staffRoute(
    'PATCH /staff/collections/:id',
    { summary: 'Change a collection', body: CollectionChanges, reply: Collection },
    ({ shop, params, body }) => changeCollection(shop, params.id, body),
  ),
  staffRoute(
    'DELETE /staff/collections/:id',
    { summary: 'Delete a collection and keep its products', reply: Collection },
    ({ shop, params }) => removeCollection(shop, params.id),
  ),
];

const productRoutes = [
  publicRoute(
    'GET /products/:id',
    { summary: 'A product on sale, by its id or handle', reply: Product },
    ({ shop, user, params }) => readProduct(shop, params.id, user?.id),
  ),
  staffRoute(
    'GET /staff/products',
    {
      summary: 'Products of any status, newest first, by title or SKU',
      query: Type.Object({
        ...paging,
        query: Type.Optional(SearchText),
        standing: Type.Optional(Standing),
        collectionId: Type.Optional(Id),
      }),
      reply: listOf(ProductSummary),
    },
    ({ shop, query }) => listStaffProducts(shop, query),
  ),
  staffRoute(
    'POST /staff/products',
    { summary: 'Add a product with its variants', body: NewProduct, reply: StaffProduct },
    ({ shop, user, body }) => addProduct(shop, user.id, body),
  ),
  staffRoute(
    'POST /staff/products/bulk',
    {
      summary: 'Change the status, collections, tags or prices of many products',
      body: BulkEdit,
      reply: Type.Object({ changed: Count }),
    },
    ({ shop, user, body }) => editInBulk(shop, user, body),
  ),
  staffRoute(
    'GET /staff/products/:id',
    { summary: 'A product of any status', reply: StaffProduct },
    ({ shop, params }) => readStaffProduct(shop, params.id),
  ),
  staffRoute(
    'PATCH /staff/products/:id',
    {
      summary: 'Change a product, and change or add variants',
      body: ProductChanges,
      reply: StaffProduct,
    },
    ({ shop, user, params, body }) => changeProduct(shop, user, params.id, body),
  ),
  staffRoute(
    'GET /staff/variants',
    {
      summary: 'Variants by SKU or product title',
      query: Type.Object({ query: SearchText }),
      reply: listOf(StockItem),
    },
    ({ shop, query }) => findStockItems(shop, query.query),
  ),
  staffRoute(
    'PATCH /staff/variants/:id',
    { summary: 'Change a variant, but not its stock', body: VariantChanges, reply: StockItem },
    ({ shop, user, params, body }) => changeVariant(shop, user, params.id, body),
  ),
];

/** @type {import('../feature.js').Feature} */
export const catalog = { routes: [...collectionRoutes, ...productRoutes] };
