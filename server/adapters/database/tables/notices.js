/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} NoticeRow
 * @property {string} id
 * @property {string} userId
 * @property {string} kind
 * @property {string} text
 * @property {string | null} link
 * @property {Generated<boolean>} isOpened What it links to was read, perhaps not by way of it.
 * @property {string} createdAt
 */

/**
 * One push to one phone.
 * @typedef {object} PushDeliveryRow
 * @property {string} id
 * @property {string} pushId
 * @property {string} batchId
 * @property {string} userId
 * @property {string} token
 * @property {Generated<boolean>} isTaken Set before sending, and cleared only if FCM did not take it.
 * @property {string} createdAt
 */

/**
 * @typedef {object} NoticeTables
 * @property {NoticeRow} notices
 * @property {{ id: string, key: string, text: string, link: string | null, createdAt: string }} alerts
 * @property {{ id: string, toldUpTo: Generated<string>, toldCount: Generated<number> }} broadcasts
 *   Accounts are told in the order of their ids.
 * @property {PushDeliveryRow} pushDeliveries
 * @property {import('../../../rules/shapes/account.js').OutboxItem} outbox
 */

export {};
