/** @import { Thread } from '../../../rules/shapes/thread.js' */

/**
 * @typedef {object} ShopperPhotoRow
 * @property {string} id
 * @property {string} userId
 * @property {string} imageKey
 * @property {string | null} postId The review or message that shows it.
 * @property {string} createdAt
 */

/**
 * @typedef {object} ThreadMessageRow
 * @property {string} id
 * @property {string} threadId
 * @property {'user' | 'staff'} from
 * @property {string} text
 * @property {string[]} photoIds
 * @property {string} sentAt
 */

/**
 * @typedef {object} MessageTables
 * @property {ShopperPhotoRow} shopperPhotos
 * @property {Pick<Thread, 'id' | 'userId' | 'subject' | 'orderId' | 'status' | 'isUnread'> & { lastMessageId: string }} threads
 * @property {ThreadMessageRow} threadMessages
 */

export {};
