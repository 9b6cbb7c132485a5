/**
 * Photos on reviews and messages. One is uploaded first, and then named by the post that shows it.
 * Each kind of post serves its photos itself, since it alone knows who may see them.
 * @import { Shop } from '../../shop.js'
 */
import { newId } from '../../adapters/database/database.js';
import { enqueue } from '../../jobs/queue.js';
import { brokenRule } from '../../refusals.js';
import { DAY_SECONDS, timestamp, transact } from '../../shop.js';
import { removePrivateImage, storePrivateImage } from '../images/storeImage.js';

const UNPOSTED_KEPT_SECONDS = DAY_SECONDS;

/** @type {import('../../jobs/queue.js').Job<{ imageKeys: string[] }>} */
export const removePhotoFiles = {
  kind: 'removePhotoFiles',
  async run(shop, { imageKeys }) {
    for (const key of imageKeys) await removePrivateImage(shop, key);
  },
};

/** @type {(shop: Shop, userId: string, bytes: Buffer) => Promise<string>} The photo's id. */
export async function keepPhoto(shop, userId, bytes) {
  const { key } = await storePrivateImage(shop, bytes);
  const id = newId();
  await shop.db
    .insertInto('shopperPhotos')
    .values({ id, userId, imageKey: key, createdAt: timestamp(shop) })
    .execute();
  return id;
}

/** @param {Shop} tx */
const deletePhotos = (tx) => tx.db.deleteFrom('shopperPhotos').returning('imageKey');

/** @type {(tx: Shop, deletion: ReturnType<typeof deletePhotos>) => Promise<void>} */
async function discard(tx, deletion) {
  const imageKeys = (await deletion.execute()).map((photo) => photo.imageKey);
  if (imageKeys.length > 0) await enqueue(tx, removePhotoFiles, { imageKeys });
}

/**
 * Makes these the post's photos, and discards any others that it had.
 * @param {Shop} tx
 * @param {{ id: string, userId: string }} post
 * @param {string[]} photoIds
 */
export async function setPhotos(tx, post, photoIds) {
  if (photoIds.length === 0) return discardPhotosOfPosts(tx, [post.id]);
  await discard(tx, deletePhotos(tx).where('postId', '=', post.id).where('id', 'not in', photoIds));
  const attached = await tx.db
    .updateTable('shopperPhotos')
    .set({ postId: post.id })
    .where('id', 'in', photoIds)
    .where('userId', '=', post.userId)
    .where((photo) => photo('postId', 'is', null).or('postId', '=', post.id))
    .returning('id')
    .execute();
  if (attached.length < new Set(photoIds).size) {
    throw brokenRule('unknown_photo', 'A photo has gone missing. Please add it again.', 'photoIds');
  }
}

/** @type {(tx: Shop, postIds: string[] | import('kysely').Expression<{ id: string }>) => Promise<void>} */
export const discardPhotosOfPosts = (tx, postIds) =>
  discard(tx, deletePhotos(tx).where('postId', 'in', /** @type {string[]} */ (postIds)));

/** @type {(tx: Shop, userId: string) => Promise<void>} */
export const discardPhotosOfUser = (tx, userId) =>
  discard(tx, deletePhotos(tx).where('userId', '=', userId));

/** @param {Shop} shop */
export const pruneUnpostedPhotos = (shop) =>
  transact(shop, (tx) =>
    discard(
      tx,
      deletePhotos(tx)
        .where('postId', 'is', null)
        .where('createdAt', '<', timestamp(tx, -UNPOSTED_KEPT_SECONDS)),
    ),
  );
