/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} JobRow
 * @property {string} id
 * @property {string} kind
 * @property {object} payload
 * @property {string | null} runAt Null once it has been given up on.
 * @property {Generated<number>} attempts
 * @property {string | null} lastError
 * @property {string} createdAt
 */

/**
 * @typedef {object} StaffActionRow
 * @property {string} id
 * @property {string} staffId
 * @property {string} staffName
 * @property {string} action
 * @property {string} text
 * @property {string | null} link
 * @property {string} createdAt
 */

/**
 * @typedef {object} StoreTables
 * @property {{ name: string, value: string }} storeSettings Each value is JSON text.
 * @property {JobRow} jobs
 * @property {{ key: string, attempts: number, resetsAt: string }} rateLimits
 * @property {StaffActionRow} staffActions
 */

export {};
