/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} NoticeRow
 * @property {string} id
 * @property {string} userId
 * @property {string} kind
 * @property {string} text
 * @property {string | null} link
 * @property {Generated<boolean>} isRead
 * @property {string} createdAt
 */

/**
 * @typedef {object} NoticeTables
 * @property {NoticeRow} notices
 * @property {{ id: string, key: string, text: string, link: string | null, createdAt: string }} alerts
 */

export {};
