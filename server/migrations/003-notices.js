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
    'notices',
    {
      id: primaryKey,
      userId: belongsTo('users'),
      kind: required('text'),
      text: required('text'),
      link: optional('text'),
      isRead: withDefault('boolean', false),
      createdAt: required('text'),
    },
    { indexes: [['userId', 'id']] },
  );
  await createTable(
    db,
    'alerts',
    {
      id: primaryKey,
      key: required('text'),
      text: required('text'),
      link: optional('text'),
      createdAt: required('text'),
    },
    { unique: [['key']] },
  );
}
