import { createTable, optional, primaryKey, required } from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(db, 'sandboxIntents', {
    id: primaryKey,
    secret: required('text'),
    amount: required('integer'),
    status: required('text'),
    customer: optional('text'),
    metadata: required('json'),
    card: optional('text'),
  });
  await createTable(
    db,
    'sandboxRefunds',
    {
      id: primaryKey,
      intentId: required('text'),
      amount: required('integer'),
      status: required('text'),
      metadata: required('json'),
    },
    { indexes: [['intentId']] },
  );
  await createTable(
    db,
    'sandboxDisputes',
    { id: primaryKey, intentId: required('text'), status: required('text') },
    { unique: [['intentId']] },
  );
  await createTable(db, 'sandboxCustomers', { id: primaryKey });
  await createTable(
    db,
    'sandboxReplies',
    {
      key: primaryKey,
      request: required('text'),
      status: required('integer'),
      body: required('text'),
      createdAt: required('text'),
    },
    { indexes: [['createdAt']] },
  );
}
