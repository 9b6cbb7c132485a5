import { sql } from 'kysely';
import {
  belongsTo,
  createTable,
  optional,
  primaryKey,
  required,
  withDefault,
} from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(
    db,
    'collections',
    {
      id: primaryKey,
      title: required('text'),
      slug: required('text'),
      imageUrl: optional('text'),
      sortOrder: withDefault('integer', 0),
    },
    { unique: [['slug']] },
  );
  await createTable(
    db,
    'products',
    {
      id: primaryKey,
      handle: required('text'),
      title: required('text'),
      description: withDefault('text', ''),
      tags: withDefault('json', '[]'),
      imageUrls: withDefault('json', '[]'),
      optionNames: withDefault('json', '[]'),
      status: required('text'),
      publishAt: optional('text'),
      groundOnly: withDefault('boolean', false),
      maxPerShopper: optional('integer'),
      facts: withDefault('json', '{}'),
      ratingAvg: withDefault('real', 0),
      ratingCount: withDefault('integer', 0),
      createdAt: required('text'),
    },
    // The list of products that staff search is read from this index alone.
    { unique: [['handle']], indexes: [['id', 'title', 'status', 'publishAt']] },
  );
  await createTable(
    db,
    'productCollections',
    { productId: belongsTo('products'), collectionId: belongsTo('collections') },
    { key: ['productId', 'collectionId'], indexes: [['collectionId']] },
  );
  await createTable(
    db,
    'variants',
    {
      id: primaryKey,
      productId: belongsTo('products'),
      position: required('integer'),
      label: required('text'),
      options: withDefault('json', '[]'),
      sku: withDefault('text', ''),
      priceCents: required('integer'),
      compareAtCents: optional('integer'),
      stock: withDefault('integer', 0),
      held: withDefault('integer', 0),
      imageUrl: optional('text'),
      tags: withDefault('json', '[]'),
      colorHex: optional('text'),
      facts: withDefault('json', '{}'),
      archived: withDefault('boolean', false),
    },
    { indexes: [['productId', 'position']], checks: ['held >= 0', 'stock >= held'] },
  );
  await sql`create index variants_sku on variants (lower(sku), "productId")`.execute(db);
  await createTable(
    db,
    'stockMoves',
    {
      id: primaryKey,
      variantId: belongsTo('variants'),
      stockChange: required('integer'),
      heldChange: required('integer'),
      reason: required('text'),
      orderId: optional('text'),
      staffId: optional('text'),
      createdAt: required('text'),
    },
    { indexes: [['variantId', 'id']] },
  );
  await createTable(
    db,
    'stockDeliveries',
    { id: primaryKey, createdAt: required('text') },
    { indexes: [['createdAt']] },
  );
}
