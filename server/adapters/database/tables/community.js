/** @import { Generated } from 'kysely' */
/** @import { HideReason } from '../../../rules/reviews.js' */

/**
 * @typedef {object} WishlistItemRow
 * @property {string} id
 * @property {string} userId
 * @property {string} productId
 * @property {string | null} variantId
 * @property {string} addedAt
 */

/**
 * What a shopper has changed in the stash that their orders make.
 * @typedef {object} StashEditRow
 * @property {string} userId
 * @property {string} variantId
 * @property {string} productId
 * @property {Generated<string>} note
 * @property {string | null} addedAt Set when it was added by hand.
 * @property {string | null} removedAt Purchases up to this time are used up.
 */

/**
 * @typedef {object} ReviewRow
 * @property {string} id
 * @property {string} productId
 * @property {string} userId
 * @property {number} rating
 * @property {string} title
 * @property {string} body
 * @property {boolean} hidden
 * @property {HideReason | null} hiddenReason
 * @property {Generated<boolean>} isReported A report waits for staff.
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/**
 * @typedef {object} CommunityTables
 * @property {WishlistItemRow} wishlistItems
 * @property {StashEditRow} stashEdits
 * @property {{ id: string, variantId: string, userId: string }} restockAlerts
 * @property {ReviewRow} reviews
 * @property {{ userId: string, productId: string, reason: HideReason }} standingHides
 *   What a deleted hidden review leaves, so that posting it again does not unhide it.
 * @property {{ userId: string, reviewId: string, reason: HideReason }} reviewReports
 * @property {{ id: string, userId: string, authorId: string }} blockedAuthors
 */

export {};
