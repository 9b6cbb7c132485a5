import {
  createTable,
  optional,
  primaryKey,
  required,
  withDefault,
} from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(db, 'storeSettings', { name: primaryKey, value: required('text') });
  await createTable(
    db,
    'jobs',
    {
      id: primaryKey,
      kind: required('text'),
      payload: required('json'),
      runAt: optional('text'),
      attempts: withDefault('integer', 0),
      lastError: optional('text'),
      createdAt: required('text'),
    },
    { indexes: [['kind', 'runAt']] },
  );
  await createTable(
    db,
    'rateLimits',
    {
      key: primaryKey,
      attempts: required('integer'),
      resetsAt: required('text'),
    },
    { indexes: [['resetsAt']] },
  );
  await createTable(
    db,
    'staffActions',
    {
      id: primaryKey,
      staffId: required('text'),
      staffName: required('text'),
      action: required('text'),
      text: required('text'),
      link: optional('text'),
      createdAt: required('text'),
    },
    { indexes: [['action', 'id']] },
  );
}
