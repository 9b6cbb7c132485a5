/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { countOf, pageOf } from '../../adapters/database/paging.js';
import { insertRows } from '../../adapters/database/prepared.js';
import { pruneUpTo } from '../../adapters/database/pruning.js';
import { DAY_SECONDS, timestamp } from '../../shop.js';

const NOTICE_SECONDS = 90 * DAY_SECONDS;
const PUSH_LIST_SECONDS = 7 * DAY_SECONDS;
/** A badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;
/** Staff hear of every order, and nobody pages this far. */
const MAX_NOTICE_TOTAL = 1000;

/**
 * @param {Shop} tx
 * @param {string[]} userIds
 * @param {{ kind: string, text: string, link: string }} notice
 */
export async function addNotices(tx, userIds, notice) {
  const createdAt = timestamp(tx);
  const rows = userIds.map((userId) => ({ id: newId(), userId, createdAt, ...notice }));
  await insertRows(tx.db, 'notices', rows);
}

/**
 * @param {Shop} shop
 * @param {string} userId
 * @param {{ limit?: number, cursor?: string }} page
 */
export async function listNotices(shop, userId, page) {
  const user = await readMark(shop, userId).executeTakeFirst();
  const counted = noticesOf(shop, userId).select('id').limit(MAX_NOTICE_TOTAL).as('counted');
  const total = await countOf(shop.db.selectFrom(counted));
  const list = await pageOf(noticesOf(shop, userId).selectAll(), page, { total });
  const readTo = user?.noticesReadTo ?? '';
  const items = list.items.map((item) => ({ ...item, isRead: item.isOpened || item.id <= readTo }));
  return { ...list, items };
}

/**
 * @param {Shop} shop
 * @param {string} userId
 */
export async function countUnread(shop, userId) {
  const unread = noticesOf(shop, userId)
    .select('id')
    .where('id', '>', readMark(shop, userId))
    .where('isOpened', '=', false)
    .limit(MAX_UNREAD_COUNT);
  return { count: (await unread.execute()).length };
}

/**
 * Marks a notice and all older ones as read, so one that came after the page loaded stays new.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} noticeId
 */
export async function markReadUpTo(shop, userId, noticeId) {
  await shop.db
    .updateTable('users')
    .set({ noticesReadTo: noticeId })
    .where('id', '=', userId)
    .where('noticesReadTo', '<', noticeId)
    .where(({ exists }) => exists(noticesOf(shop, userId).select('id').where('id', '=', noticeId)))
    .execute();
  return countUnread(shop, userId);
}

/**
 * Someone who has read a page need not also read the notices that lead to it.
 * @param {Shop} shop
 * @param {string} userId
 * @param {string} link
 */
export async function markOpened(shop, userId, link) {
  await shop.db
    .updateTable('notices')
    .set({ isOpened: true })
    .where('userId', '=', userId)
    .where('id', '>', readMark(shop, userId))
    .where('link', '=', link)
    .execute();
}

/**
 * These tell of other people's orders and messages, so they go with the staff flag.
 * @param {Shop} tx
 * @param {string} userId
 */
export async function forgetStaffNotices(tx, userId) {
  await tx.db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where('kind', 'in', ['new_order', 'new_message'])
    .execute();
}

/** @param {Shop} shop */
export async function pruneNotices(shop) {
  const { db } = shop;
  await pruneUpTo(db, { table: 'notices', column: 'createdAt' }, timestamp(shop, -NOTICE_SECONDS));
  await pruneUpTo(
    db,
    { table: 'pushDeliveries', column: 'createdAt' },
    timestamp(shop, -PUSH_LIST_SECONDS),
  );
}

const noticesOf = (/** @type {Shop} */ shop, /** @type {string} */ userId) =>
  shop.db.selectFrom('notices').where('userId', '=', userId);

const readMark = (/** @type {Shop} */ shop, /** @type {string} */ userId) =>
  shop.db.selectFrom('users').select('noticesReadTo').where('id', '=', userId);
