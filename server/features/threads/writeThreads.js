/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Subject, Thread } from '../../rules/shapes/thread.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { enforce, notFound } from '../../refusals.js';
import { firstMessageRules, replyRules, SUBJECTS } from '../../rules/threads.js';
import { timestamp, transact } from '../../shop.js';
import { markOpened } from '../notices/notices.js';
import { notifyShopper, notifyStaff } from '../notices/notify.js';
import { discardPhotosOfPosts, setPhotos } from '../photos/shopperPhotos.js';
import { readThread } from './readThreads.js';

/** @typedef {{ text: string, photoIds?: string[] }} Draft */

const shoppersLink = (/** @type {string} */ threadId) => `/messages/${threadId}`;

/**
 * A shopper's message opens a thread, even a closed one; a staff reply answers it.
 * @param {Shop} tx
 * @param {string} threadId
 * @param {{ sender: User, from: 'user' | 'staff' }} author
 * @param {Draft} draft
 */
async function append(tx, threadId, { sender, from }, { text, photoIds = [] }) {
  const isStaff = from === 'staff';
  // Locks the thread first, so that messages take their ids in the order they land.
  const thread = await tx.db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .forUpdate()
    .executeTakeFirst();
  if (!thread || (!isStaff && thread.userId !== sender.id)) throw notFound('message');

  const id = newId();
  await tx.db
    .insertInto('threadMessages')
    .values({ id, threadId, from, text: text.trim(), photoIds, sentAt: timestamp(tx) })
    .execute();
  if (photoIds.length > 0) await setPhotos(tx, { id, userId: sender.id }, photoIds);
  await tx.db
    .updateTable('threads')
    .set({ status: isStaff ? 'answered' : 'open', isUnread: isStaff, lastMessageId: id })
    .where('id', '=', threadId)
    .execute();

  if (isStaff) {
    await notifyShopper(tx, thread.userId, {
      kind: 'reply',
      title: 'The store replied',
      text: 'The store replied to your message.',
      details: text.trim(),
      link: shoppersLink(threadId),
    });
  } else {
    await notifyStaff(tx, {
      kind: 'new_message',
      title: 'New message',
      text: `A shopper wrote: ${SUBJECTS[thread.subject]}.`,
      link: `/staff/inbox/${threadId}`,
    });
  }
  return readThread(tx, threadId);
}

/** @type {(shop: Shop, user: User, draft: Draft & { subject: Subject, orderId?: string | null }) => Promise<Thread>} */
export function startThread(shop, user, { subject, orderId, ...draft }) {
  enforce(firstMessageRules, draft);
  return transact(shop, async (tx) => {
    if (orderId) {
      const order = tx.db
        .selectFrom('orders')
        .select('id')
        .where('id', '=', orderId)
        .where('userId', '=', user.id);
      if (!(await order.executeTakeFirst())) throw notFound('order');
    }
    const id = newId();
    await tx.db
      .insertInto('threads')
      .values({
        id,
        userId: user.id,
        subject,
        orderId,
        status: 'open',
        isUnread: false,
        lastMessageId: id,
      })
      .execute();
    return append(tx, id, { sender: user, from: 'user' }, draft);
  });
}

/** @type {(shop: Shop, threadId: string, author: Parameters<typeof append>[2], draft: Draft) => Promise<Thread>} */
export function reply(shop, threadId, author, draft) {
  enforce(replyRules, draft);
  return transact(shop, (tx) => append(tx, threadId, author, draft));
}

/** @type {(shop: Shop, id: string) => Promise<Thread>} */
export async function closeThread(shop, id) {
  await shop.db.updateTable('threads').set({ status: 'closed' }).where('id', '=', id).execute();
  return readThread(shop, id);
}

/** @type {(shop: Shop, id: string, userId: string) => Promise<Thread>} */
export const markRead = (shop, id, userId) =>
  transact(shop, async (tx) => {
    await tx.db
      .updateTable('threads')
      .set({ isUnread: false })
      .where('id', '=', id)
      .where('userId', '=', userId)
      .execute();
    await markOpened(tx, userId, shoppersLink(id));
    return readThread(tx, id, { ownerId: userId });
  });

/** The threads go with the account by themselves, but the photos that staff sent in them would stay. @type {(tx: Shop, userId: string) => Promise<void>} */
export const discardThreadPhotos = (tx, userId) =>
  discardPhotosOfPosts(
    tx,
    tx.db
      .selectFrom('threads')
      .innerJoin('threadMessages', 'threadId', 'threads.id')
      .select('threadMessages.id')
      .where('userId', '=', userId),
  );
