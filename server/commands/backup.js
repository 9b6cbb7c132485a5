import { writeBackup } from '../features/backups/backupFile.js';
import { counted } from '../rules/wording.js';
import { withShop } from './withShop.js';

/** @param {string} file */
export async function backup(file) {
  const { images } = await withShop((shop) => writeBackup(shop, file));
  console.log(`Wrote every record and ${counted(images, 'image file')} to ${file}.`);
}
