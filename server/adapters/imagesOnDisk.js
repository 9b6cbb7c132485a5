import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** @type {<Fallback>(fallback: Fallback) => (error: NodeJS.ErrnoException) => Fallback} */
const ifMissing = (fallback) => (error) => {
  if (error.code === 'ENOENT') return fallback;
  throw error;
};

/**
 * @param {string} folder
 * @returns {import('./imageStore.js').ImageStore}
 */
export const imagesOnDisk = (folder) => ({
  async put(name, bytes) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const partial = join(folder, `.${randomUUID()}.partial`);
    try {
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, join(folder, name));
    } finally {
      await rm(partial, { force: true });
    }
  },
  get: (name) => readFile(join(folder, name)).catch(ifMissing(null)),
  remove: (name) => rm(join(folder, name), { force: true }),
  list: () => readdir(folder).catch(ifMissing([])),
});
