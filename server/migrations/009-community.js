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
  await createLists(db);
  await createReviews(db);
}

/** @param {import('kysely').Kysely<unknown>} db */
async function createLists(db) {
  await createTable(
    db,
    'wishlistItems',
    {
      id: primaryKey,
      userId: belongsTo('users'),
      productId: belongsTo('products'),
      variantId: optional('text'),
      addedAt: required('text'),
    },
    { unique: [['userId', 'productId']] },
  );
  await createTable(
    db,
    'stashEdits',
    {
      userId: belongsTo('users'),
      variantId: belongsTo('variants'),
      productId: required('text'),
      note: withDefault('text', ''),
      addedAt: optional('text'),
      removedAt: optional('text'),
    },
    { key: ['userId', 'variantId'] },
  );
  await createTable(
    db,
    'restockAlerts',
    { id: primaryKey, variantId: belongsTo('variants'), userId: belongsTo('users') },
    { unique: [['userId', 'variantId']], indexes: [['variantId', 'id']] },
  );
}

/** @param {import('kysely').Kysely<unknown>} db */
async function createReviews(db) {
  await createTable(
    db,
    'reviews',
    {
      id: primaryKey,
      productId: belongsTo('products'),
      userId: belongsTo('users'),
      rating: required('integer'),
      title: required('text'),
      body: required('text'),
      hidden: required('boolean'),
      hiddenReason: optional('text'),
      isReported: withDefault('boolean', false),
      createdAt: required('text'),
      updatedAt: required('text'),
    },
    {
      unique: [['userId', 'productId']],
      indexes: [
        ['productId', 'hidden', 'id'],
        ['productId', 'hidden', 'rating', 'id'],
        ['hidden', 'id'],
        ['isReported', 'id'],
      ],
      checks: ['rating between 1 and 5'],
    },
  );
  await createTable(
    db,
    'standingHides',
    { userId: belongsTo('users'), productId: belongsTo('products'), reason: required('text') },
    { key: ['userId', 'productId'] },
  );
  await createTable(
    db,
    'reviewReports',
    { userId: belongsTo('users'), reviewId: belongsTo('reviews'), reason: required('text') },
    { key: ['userId', 'reviewId'], indexes: [['reviewId', 'reason']] },
  );
  await createTable(
    db,
    'blockedAuthors',
    { id: primaryKey, userId: belongsTo('users'), authorId: belongsTo('users') },
    { unique: [['userId', 'authorId']], indexes: [['authorId']] },
  );
}
