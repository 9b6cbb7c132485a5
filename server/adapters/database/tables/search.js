/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} CatalogChangeRow
 * @property {Generated<number>} id
 * @property {string} origin The process that made the change.
 * @property {string[]} productIds
 * @property {string} createdAt
 */

/**
 * @typedef {object} SearchTables
 * @property {CatalogChangeRow} catalogChanges
 * @property {{ id: string, terms: string[] }} synonyms
 * @property {{ query: string, count: number, lastAt: string }} missedSearches
 */

export {};
