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
    { unique: [['code']] },
  );
}
