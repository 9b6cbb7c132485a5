/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} CartLineRow
 * @property {string} userId
 * @property {string} variantId
 * @property {number} qty
 * @property {number} priceCentsAtAdd
 * @property {string} addedAt
 */

/**
 * @typedef {object} PromotionRow
 * @property {string} id
 * @property {string | null} code Null for an announcement.
 * @property {Generated<string>} headline
 * @property {'percent' | 'fixed'} kind
 * @property {number} value
 * @property {Generated<number>} minSubtotalCents
 * @property {string} startsAt
 * @property {string} endsAt
 * @property {number | null} maxUses
 * @property {number | null} maxUsesPerShopper
 * @property {Generated<boolean>} showInBanner
 * @property {string | null} notifiedAt
 */

/**
 * @typedef {object} CartTables
 * @property {CartLineRow} cartLines
 * @property {PromotionRow} promotions
 */

export {};
