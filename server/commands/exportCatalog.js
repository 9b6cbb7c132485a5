import { writeFile } from 'node:fs/promises';
import { exportFile } from '../features/imports/exportFile.js';
import { withShop } from './withShop.js';

/** @param {string} path */
export async function exportCatalog(path) {
  await withShop((shop) => writeFile(path, exportFile(shop)));
  console.log(`The catalog is in ${path}.`);
}
