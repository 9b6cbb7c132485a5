import {
  belongsTo,
  createTable,
  primaryKey,
  required,
  withDefault,
} from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(
    db,
    'users',
    {
      id: primaryKey,
      email: required('text'),
      displayName: required('text'),
      passwordHash: required('text'),
      isStaff: withDefault('boolean', false),
      promoOptIn: withDefault('boolean', false),
      createdAt: required('text'),
    },
    { unique: [['email']], indexes: [['isStaff']] },
  );
  await createTable(
    db,
    'sessions',
    { tokenHash: primaryKey, userId: belongsTo('users'), expiresAt: required('text') },
    { indexes: [['userId']] },
  );
}
