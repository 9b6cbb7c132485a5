/** @import { Generated } from 'kysely' */
/** @import { Collection, Facts, ProductStatus } from '../../../rules/shapes/catalog.js' */

/**
 * @typedef {object} ProductRow
 * @property {string} id
 * @property {string} handle
 * @property {string} title
 * @property {string} foldedTitle What staff find it by: see `foldedTitleOf`.
 * @property {Generated<string>} description
 * @property {Generated<string[]>} tags
 * @property {Generated<string[]>} imageUrls
 * @property {Generated<string[]>} optionNames
 * @property {ProductStatus} status
 * @property {string | null} publishAt Set whenever the status is `active`.
 * @property {Generated<boolean>} groundOnly
 * @property {number | null} maxPerShopper Units of all its variants, across orders.
 * @property {Generated<Facts>} facts
 * @property {Generated<number>} ratingAvg
 * @property {Generated<number>} ratingCount
 * @property {string} createdAt
 */

/**
 * @typedef {object} VariantRow
 * @property {string} id
 * @property {string} productId
 * @property {number} position
 * @property {string} label
 * @property {Generated<string[]>} options
 * @property {Generated<string>} sku
 * @property {number} priceCents
 * @property {number | null} compareAtCents
 * @property {Generated<number>} stock Units unsold, held ones included.
 * @property {Generated<number>} held Units in unpaid orders.
 * @property {string | null} imageUrl
 * @property {Generated<string[]>} tags
 * @property {string | null} colorHex
 * @property {Generated<Facts>} facts
 * @property {Generated<boolean>} archived
 */

/**
 * @typedef {object} StockMoveRow
 * @property {string} id
 * @property {string} variantId
 * @property {number} stockChange
 * @property {number} heldChange
 * @property {'received' | 'counted' | 'imported' | 'held' | 'released' | 'sold' | 'returned'} reason
 * @property {string | null} orderId
 * @property {string | null} staffId
 * @property {string} createdAt
 */

/**
 * @typedef {object} CatalogTables
 * @property {Collection} collections
 * @property {ProductRow} products
 * @property {{ productId: string, collectionId: string }} productCollections
 * @property {VariantRow} variants
 * @property {{ key: string, unusedSince: string | null }} publicPhotos
 * @property {StockMoveRow} stockMoves
 * @property {{ id: string, createdAt: string }} stockDeliveries Kept so that a retry adds nothing.
 */

export {};
