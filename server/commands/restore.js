import { restoreBackup } from '../features/backups/backupFile.js';
import { counted } from '../rules/wording.js';
import { withShop } from './withShop.js';

/** @param {string} file */
export async function restore(file) {
  const { images } = await withShop((shop) => restoreBackup(shop, file));
  console.log(`Restored every record and ${counted(images, 'image file')} from ${file}.`);
}
