/** @import { Generated } from 'kysely' */
/** @import { Address } from '../../../rules/shapes/address.js' */
/** @import { CartAdjustment } from '../../../rules/shapes/cart.js' */
/** @import { TaxRate } from '../../../rules/shapes/tax.js' */

/**
 * @typedef {object} CartLineRow
 * @property {string} userId
 * @property {string} variantId
 * @property {number} qty
 * @property {number} priceCentsAtAdd
 * @property {number} position
 * @property {string} addedAt
 */

/**
 * @typedef {object} CartChangeRow A change that was applied, kept so that its replay is not.
 * @property {string} userId
 * @property {string} uuid
 * @property {CartAdjustment[] | null} adjustments
 * @property {string} createdAt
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
 * @property {CartChangeRow} cartChanges
 * @property {PromotionRow} promotions
 * @property {Address} addresses
 * @property {TaxRate & { confirmedAt: string }} taxRates Empty until staff confirm the table.
 */

export {};
