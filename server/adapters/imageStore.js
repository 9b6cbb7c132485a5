import { join } from 'node:path';
import { perShop } from '../shop.js';
import { imagesInBucket } from './imagesInBucket.js';
import { imagesOnDisk } from './imagesOnDisk.js';

/**
 * Image files by name. A name has no folders.
 * @typedef {object} ImageStore
 * @property {(name: string, bytes: Buffer) => Promise<void>} put A reader never sees part of a file.
 * @property {(name: string) => Promise<Buffer | null>} get Null when there is none.
 * @property {(name: string) => Promise<void>} remove Does nothing when there is none.
 * @property {() => Promise<string[]>} list
 */

const FILE_NAME = /^[\w-]+\.\w+$/;

/** @param {string} name */
function checked(name) {
  if (!FILE_NAME.test(name)) throw new Error(`"${name}" is not an image's file name.`);
  return name;
}

/** @type {(shop: import('../shop.js').Shop) => ImageStore} */
export const imageStoreOf = perShop(({ settings }) => {
  const place = settings.S3_BUCKET_URL
    ? imagesInBucket(settings)
    : imagesOnDisk(join(settings.DATA_DIR, 'images'));
  return {
    put: async (name, bytes) => place.put(checked(name), bytes),
    get: async (name) => place.get(checked(name)),
    remove: async (name) => place.remove(checked(name)),
    list: async () => (await place.list()).filter((name) => FILE_NAME.test(name)),
  };
});
