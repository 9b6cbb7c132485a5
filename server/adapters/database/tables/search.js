/**
 * @typedef {object} SearchTables
 * @property {{ id: string, productIds: string[], createdAt: string }} catalogChanges
 */

export {};
