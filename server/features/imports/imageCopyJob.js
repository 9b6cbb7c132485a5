/** @import { ImageCopy } from '../../rules/shapes/imports.js' */
/** @import { Shop } from '../../shop.js' */
import { enqueue } from '../../jobs/queue.js';
import { transact } from '../../shop.js';
import { nowAndThen } from './pacing.js';

/** @type {(shop: Shop) => Promise<ImageCopy>} */
export const readImageCopy = ({ db }) =>
  db.selectFrom('imageCopy').selectAll().executeTakeFirstOrThrow();

/** Starts nothing while a copy is under way. @type {(shop: Shop) => Promise<ImageCopy>} */
export const startImageCopy = (shop) =>
  transact(shop, async (tx) => {
    const started = await tx.db
      .updateTable('imageCopy')
      .set({ status: 'copying', total: 0, copied: 0, failed: 0, failures: [] })
      .where('status', '!=', 'copying')
      .returning('id')
      .executeTakeFirst();
    if (started) await enqueue(tx, imageCopyJob, {});
    return readImageCopy(tx);
  });

/** @type {import('../../jobs/queue.js').Job<{}>} */
export const imageCopyJob = {
  kind: 'copy-images',
  concurrency: 1,
  maxAttempts: Infinity,
  async run(shop) {
    const { copyImages } = await import('./copyImages.js');
    const save = (/** @type {Partial<ImageCopy>} */ state) =>
      shop.db.updateTable('imageCopy').set(state).execute();
    await save({ ...(await copyImages(shop, { onProgress: nowAndThen(save) })), status: 'done' });
  },
};
