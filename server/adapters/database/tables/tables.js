/**
 * The database as the latest migration leaves it.
 * @typedef {import('./store.js').StoreTables
 *   & import('./accounts.js').AccountTables
 *   & import('./notices.js').NoticeTables
 *   & import('./catalog.js').CatalogTables
 *   & import('./search.js').SearchTables
 *   & import('./cart.js').CartTables
 *   & import('./orders.js').OrderTables
 *   & import('./sandbox.js').SandboxTables
 *   & import('./community.js').CommunityTables
 *   & import('./messages.js').MessageTables
 *   & import('./imports.js').ImportTables} Tables
 */

export {};
