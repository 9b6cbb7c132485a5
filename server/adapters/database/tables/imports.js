/** @import { CatalogImport, ImageCopy } from '../../../rules/shapes/imports.js' */

/**
 * @typedef {object} ImportTables
 * @property {CatalogImport} imports
 * @property {{ importId: string, position: number, createdAt: string, base64: string }} importFileParts
 *   An uploaded file, where every server process can read it.
 * @property {{ key: string, productId: string }} importSources
 *   What WooCommerce or Etsy called a product, since their files have no handle.
 * @property {{ id: string }} importLock One row, locked by each batch so that imports take turns.
 * @property {{ link: string, url: string }} copiedImages
 * @property {ImageCopy & { id: string }} imageCopy One row.
 */

export {};
