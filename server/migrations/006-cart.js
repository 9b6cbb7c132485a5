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
    'cartLines',
    {
      userId: belongsTo('users'),
      variantId: belongsTo('variants'),
      qty: required('integer'),
      priceCentsAtAdd: required('integer'),
      position: required('integer'),
      addedAt: required('text'),
    },
    { key: ['userId', 'variantId'] },
  );
  await createTable(
    db,
    'promotions',
    {
      id: primaryKey,
      code: optional('text'),
      headline: withDefault('text', ''),
      kind: required('text'),
      value: required('integer'),
      minSubtotalCents: withDefault('integer', 0),
      startsAt: required('text'),
      endsAt: required('text'),
      maxUses: optional('integer'),
      maxUsesPerShopper: optional('integer'),
      showInBanner: withDefault('boolean', false),
      notifiedAt: optional('text'),
    },
    { unique: [['code']], indexes: [['endsAt']] },
  );
  await createTable(
    db,
    'cartChanges',
    {
      userId: belongsTo('users'),
      uuid: required('text'),
      adjustments: optional('json'),
      createdAt: required('text'),
    },
    { key: ['userId', 'uuid'], indexes: [['createdAt']] },
  );
  await createTable(
    db,
    'addresses',
    {
      id: primaryKey,
      userId: belongsTo('users'),
      name: required('text'),
      line1: required('text'),
      line2: optional('text'),
      city: required('text'),
      state: required('text'),
      zip: required('text'),
      isDefault: required('boolean'),
    },
    { indexes: [['userId']] },
  );
  await createTable(db, 'taxRates', {
    state: primaryKey,
    rateMilli: required('integer'),
    taxesShipping: required('boolean'),
    collects: required('boolean'),
    confirmedAt: required('text'),
  });
}
