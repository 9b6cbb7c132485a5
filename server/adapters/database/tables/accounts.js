/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} UserRow
 * @property {string} id
 * @property {string} email
 * @property {string} displayName
 * @property {string} passwordHash
 * @property {Generated<boolean>} isStaff
 * @property {Generated<boolean>} promoOptIn
 * @property {string} createdAt
 */

/**
 * @typedef {object} AccountTables
 * @property {UserRow} users
 * @property {{ tokenHash: string, userId: string, expiresAt: string }} sessions
 */

export {};
