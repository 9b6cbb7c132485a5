/** @import { Facts, ProductStatus } from '../../rules/shapes/catalog.js' */

/**
 * A product as a file describes it, in any format. What the file leaves out is undefined, and
 * stays as the store has it.
 * @typedef {object} Listing
 * @property {number} row
 * @property {string} handle
 * @property {string[]} sourceKeys Where a format has no handles, these identify the product,
 *   the surest first, and `handle` is only a wish.
 * @property {ListedFields} fields
 * @property {FactChanges} [facts]
 * @property {string[]} collections Titles.
 * @property {boolean} [listsEveryCollection] Otherwise the product also stays in its others.
 * @property {ListedVariant[]} variants
 */

/**
 * @typedef {object} ListedFields
 * @property {string} [title]
 * @property {string} [description]
 * @property {string[]} [tags]
 * @property {string[]} [imageUrls]
 * @property {string[]} [optionNames]
 * @property {ProductStatus} [status]
 * @property {string | null} [publishAt]
 * @property {boolean} [groundOnly]
 * @property {number | null} [maxPerShopper]
 */

/**
 * @typedef {object} ListedVariant
 * @property {number} row
 * @property {string[]} values Its option values, or its name in a product without options.
 * @property {number} [stock] Undefined when the file has no count.
 * @property {string} [impliedTag] For a variant that has no color tag yet.
 * @property {FactChanges} [facts]
 * @property {{
 *   label?: string, sku?: string, priceCents?: number, compareAtCents?: number | null,
 *   imageUrl?: string, tags?: string[], colorHex?: string | null, archived?: boolean,
 * }} fields
 */

/** @typedef {{ [Name in keyof Facts]?: Facts[Name] | null }} FactChanges Null removes a fact. */

/** Shopify's name for the one option of a product that has none, and that option's usual value. */
export const NO_OPTION = { name: 'Title', value: 'Default Title' };

/** What the one variant of such a product is called here. */
export const ONLY_LABEL = 'Default';
