import {
  belongsTo,
  createTable,
  optional,
  primaryKey,
  required,
} from '../adapters/database/columns.js';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await createTable(
    db,
    'shopperPhotos',
    {
      id: primaryKey,
      userId: required('text'),
      imageKey: required('text'),
      postId: optional('text'),
      createdAt: required('text'),
    },
    { indexes: [['userId'], ['postId', 'createdAt']] },
  );
  await createTable(
    db,
    'threads',
    {
      id: primaryKey,
      userId: belongsTo('users'),
      subject: required('text'),
      orderId: optional('text'),
      status: required('text'),
      isUnread: required('boolean'),
      lastMessageId: required('text'),
    },
    {
      indexes: [
        ['userId', 'lastMessageId'],
        ['status', 'lastMessageId'],
      ],
    },
  );
  await createTable(
    db,
    'threadMessages',
    {
      id: primaryKey,
      threadId: belongsTo('threads'),
      from: required('text'),
      text: required('text'),
      photoIds: required('json'),
      sentAt: required('text'),
    },
    { indexes: [['threadId', 'id']] },
  );
}
