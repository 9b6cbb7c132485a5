import { sql } from 'kysely';
import {
  belongsTo,
  createTable,
  optional,
  primaryKey,
  required,
  withDefault,
} from '../adapters/database/columns.js';

/**
 * A column that the database fills. PostgreSQL answers from an index alone only if that holds
 * columns, not expressions.
 * @type {(expression: string) => import('../adapters/database/columns.js').Column}
 */
const derived = (expression) => ({
  type: 'text',
  constrain: (column) => column.generatedAlwaysAs(sql.raw(expression)).stored(),
});

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(
    db,
    'orders',
    {
      id: primaryKey,
      number: required('text'),
      userId: optional('text'),
      status: required('text'),
      paymentStatus: required('text'),
      addressSnapshot: required('json'),
      shippingMethod: required('text'),
      subtotalCents: required('integer'),
      discountCents: required('integer'),
      shippingCents: required('integer'),
      taxCents: required('integer'),
      totalCents: required('integer'),
      refundedCents: withDefault('integer', 0),
      promotionId: optional('text'),
      promoCode: optional('text'),
      paymentRef: optional('text'),
      paymentError: optional('text'),
      paymentMode: withDefault('text', 'sandbox'),
      customerRef: optional('text'),
      disputeStatus: optional('text'),
      fingerprint: optional('text'),
      tracking: optional('text'),
      carrier: optional('text'),
      trackingUrl: optional('text'),
      isTest: required('boolean'),
      voided: withDefault('boolean', false),
      createdAt: required('text'),
      paidAt: optional('text'),
      shippedAt: optional('text'),
      deliveredAt: optional('text'),
      shipState: derived(`"addressSnapshot" ->> 'state'`),
      searchText: derived(
        `lower(number || ' ' || ("addressSnapshot" ->> 'name') || ' ' || coalesce(tracking, ''))`,
      ),
    },
    {
      unique: [['number'], ['paymentRef']],
      indexes: [
        ['userId', 'id'],
        ['userId', 'status'],
        ['status', 'voided', 'id', 'paymentStatus'],
      ],
    },
  );
  await createTable(
    db,
    'orderLines',
    {
      orderId: belongsTo('orders'),
      variantId: required('text'),
      productId: required('text'),
      position: required('integer'),
      title: required('text'),
      label: required('text'),
      sku: required('text'),
      imageUrl: optional('text'),
      groundOnly: required('boolean'),
      qty: required('integer'),
      unitPriceCents: required('integer'),
      discountCents: required('integer'),
      taxCents: required('integer'),
      refundedQty: withDefault('integer', 0),
      restockedQty: withDefault('integer', 0),
    },
    { key: ['orderId', 'variantId'] },
  );
  await createTable(
    db,
    'refunds',
    {
      id: primaryKey,
      orderId: belongsTo('orders'),
      status: required('text'),
      amountCents: required('integer'),
      taxCents: required('integer'),
      kind: withDefault('text', 'partial'),
      uuid: optional('text'),
      lines: withDefault('json', '[]'),
      restock: withDefault('boolean', false),
      refundRef: optional('text'),
      failureReason: optional('text'),
      staffId: optional('text'),
      staffName: optional('text'),
      askedAt: optional('text'),
      createdAt: required('text'),
    },
    { unique: [['orderId', 'uuid'], ['refundRef']], indexes: [['status', 'askedAt']] },
  );
  await createTable(
    db,
    'checkouts',
    { userId: belongsTo('users'), uuid: required('text'), orderId: required('text') },
    { key: ['userId', 'uuid'] },
  );
  await createTable(
    db,
    'stripeCustomers',
    { userId: belongsTo('users'), paymentMode: required('text'), customerRef: required('text') },
    { key: ['userId', 'paymentMode'] },
  );
  await createTable(db, 'counters', { name: primaryKey, value: required('integer') });
}
