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
      createdAt: required('text'),
    },
    { indexes: [['userId', 'id'], ['createdAt']] },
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
  await createTable(db, 'broadcasts', {
    id: primaryKey,
    toldUpTo: withDefault('text', ''),
    toldCount: withDefault('integer', 0),
  });
  await createTable(
    db,
    'pushDeliveries',
    {
      id: primaryKey,
      pushId: required('text'),
      batchId: required('text'),
      userId: belongsTo('users'),
      token: required('text'),
      isTaken: withDefault('boolean', false),
      createdAt: required('text'),
    },
    { unique: [['pushId', 'token']], indexes: [['batchId'], ['userId'], ['createdAt']] },
  );
  await createTable(
    db,
    'outbox',
    {
      id: primaryKey,
      channel: required('text'),
      recipient: required('text'),
      subject: required('text'),
      text: required('text'),
      createdAt: required('text'),
    },
    { indexes: [['createdAt'], ['recipient']] },
  );
}
