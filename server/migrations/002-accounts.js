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
    'users',
    {
      id: primaryKey,
      email: required('text'),
      displayName: required('text'),
      passwordHash: required('text'),
      isStaff: withDefault('boolean', false),
      promoOptIn: withDefault('boolean', false),
      promoOptInAt: optional('text'),
      hearsOfOrders: withDefault('boolean', true),
      hearsOfMessages: withDefault('boolean', true),
      noticesReadTo: withDefault('text', ''),
      createdAt: required('text'),
    },
    { unique: [['email']], indexes: [['isStaff'], ['promoOptIn', 'id']] },
  );
  await createTable(
    db,
    'sessions',
    { tokenHash: primaryKey, userId: belongsTo('users'), expiresAt: required('text') },
    { indexes: [['userId'], ['expiresAt']] },
  );
  await createTable(
    db,
    'pushTokens',
    {
      token: primaryKey,
      userId: belongsTo('users'),
      // However a session ends, its phone stops hearing from the account.
      sessionHash: {
        type: 'text',
        constrain: (column) =>
          column.notNull().references('sessions.tokenHash').onDelete('cascade'),
      },
      lastSeenAt: required('text'),
    },
    { indexes: [['userId'], ['sessionHash']] },
  );
  await createTable(
    db,
    'emailCodes',
    {
      id: primaryKey,
      purpose: required('text'),
      email: required('text'),
      userId: {
        type: 'text',
        constrain: (column) => column.references('users.id').onDelete('cascade'),
      },
      codeHash: optional('text'),
      guesses: withDefault('integer', 0),
      expiresAt: required('text'),
    },
    { unique: [['purpose', 'email']], indexes: [['userId'], ['expiresAt']] },
  );
}
