/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Thread, ThreadStatus } from '../../rules/shapes/thread.js' */
/** @import { Shop } from '../../shop.js' */
import { countOf, pageOf } from '../../adapters/database/paging.js';
import { notFound } from '../../refusals.js';
import { messagePhoto } from '../../rules/threads.js';

/** @param {Shop} shop */
const threadsWithNames = ({ db }) =>
  db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.userId')
    .leftJoin('orders', 'orders.id', 'threads.orderId')
    .select(['threads.userId', 'subject', 'orderId', 'threads.status', 'isUnread'])
    .select(['users.displayName as shopperName', 'orders.number as orderNumber']);

/**
 * @param {Shop} shop
 * @param {string} id
 * @param {{ ownerId?: string }} [only] Left out for staff, who read every thread.
 * @returns {Promise<Thread>}
 */
export async function readThread(shop, id, { ownerId } = {}) {
  const thread = await threadsWithNames(shop).where('threads.id', '=', id).executeTakeFirst();
  if (!thread || (ownerId && thread.userId !== ownerId)) throw notFound('message');
  const rows = await shop.db
    .selectFrom('threadMessages')
    .selectAll()
    .where('threadId', '=', id)
    .orderBy('id')
    .execute();
  return {
    ...thread,
    id,
    messages: rows.map((row) => ({ ...row, photos: row.photoIds.map(messagePhoto) })),
  };
}

/**
 * A shopper's threads, or everyone's in one status. Staff see open ones longest-waiting first.
 * @param {Shop} shop
 * @param {{ userId: string } | { status: ThreadStatus }} filter
 * @param {{ limit?: number, cursor?: string }} paging
 */
export async function listThreads(shop, filter, paging) {
  const [column, value] =
    'userId' in filter
      ? /** @type {const} */ (['threads.userId', filter.userId])
      : /** @type {const} */ (['threads.status', filter.status]);
  const total = await countOf(shop.db.selectFrom('threads').where(column, '=', value));
  const query = threadsWithNames(shop)
    .innerJoin('threadMessages', 'threadMessages.id', 'lastMessageId')
    .select(['lastMessageId as id', 'threadId', 'text as lastText', 'sentAt as lastSentAt'])
    .where(column, '=', value);
  const page = await pageOf(query, paging, {
    idColumn: 'lastMessageId',
    oldestFirst: value === 'open',
    total,
  });
  return { ...page, items: page.items.map((row) => ({ ...row, id: row.threadId })) };
}

/** @type {(shop: Shop, userId: string) => Promise<number>} */
export const countUnread = ({ db }, userId) =>
  countOf(db.selectFrom('threads').where('userId', '=', userId).where('isUnread', '=', true));

/**
 * A photo is for its sender, the thread's shopper and staff.
 * @type {(shop: Shop, viewer: User, photoId: string) => Promise<string>}
 */
export async function imageKeyFor({ db }, viewer, photoId) {
  const photo = await db
    .selectFrom('shopperPhotos')
    .leftJoin('threadMessages', 'threadMessages.id', 'postId')
    .leftJoin('threads', 'threads.id', 'threadId')
    .select(['imageKey', 'shopperPhotos.userId as senderId', 'threads.userId as shopperId'])
    .where('shopperPhotos.id', '=', photoId)
    .executeTakeFirst();
  if (!photo || !(viewer.isStaff || [photo.senderId, photo.shopperId].includes(viewer.id)))
    throw notFound('photo');
  return photo.imageKey;
}
