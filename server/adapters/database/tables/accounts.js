/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} UserRow
 * @property {string} id
 * @property {string} email
 * @property {string} displayName
 * @property {string} passwordHash
 * @property {Generated<boolean>} isStaff
 * @property {Generated<boolean>} promoOptIn
 * @property {string | null} promoOptInAt When consent was given, while it stands.
 * @property {Generated<boolean>} hearsOfOrders Counts only for staff, as does the next.
 * @property {Generated<boolean>} hearsOfMessages
 * @property {Generated<string>} noticesReadTo The id of the newest notice that has been read.
 * @property {string} createdAt
 */

/**
 * @typedef {object} EmailCodeRow
 * @property {string} id
 * @property {'reset' | 'email' | 'staff'} purpose
 * @property {string} email
 * @property {string | null} userId The account that it is for; of an invitation, the inviter's.
 * @property {string | null} codeHash Null until the mail is sent.
 * @property {Generated<number>} guesses
 * @property {string} expiresAt
 */

/**
 * @typedef {object} AccountTables
 * @property {UserRow} users
 * @property {{ tokenHash: string, userId: string, expiresAt: string }} sessions
 * @property {{ token: string, userId: string, sessionHash: string, lastSeenAt: string }} pushTokens
 * @property {EmailCodeRow} emailCodes
 */

export {};
