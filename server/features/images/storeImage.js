/** @import { Shop } from '../../shop.js' */
import { createHash, randomUUID } from 'node:crypto';
import { imageStoreOf } from '../../adapters/imageStore.js';
import { notFound } from '../../refusals.js';
import { IMAGE_WIDTHS, storedImageUrl } from '../../rules/images.js';

const PRIVATE_WIDTH = 1200;
/** A private image's name can never match this. */
const PUBLIC_NAME = /^[0-9a-f]{32}-\d{3,4}\.webp$/;

const privateName = (/** @type {string} */ key) => `private-${key}.webp`;

/** @type {typeof import('./render.js').renderPhoto} */
const render = async (bytes, widths) => (await import('./render.js')).renderPhoto(bytes, widths);

/**
 * Stores a photo that anyone may see. It is named by its content, so the same photo is kept
 * once, and what a URL shows never changes.
 * @param {Shop} shop
 * @param {Buffer} bytes
 */
export async function storeImage(shop, bytes) {
  const { copies, colorHex } = await render(bytes, IMAGE_WIDTHS);
  const key = createHash('sha256')
    .update(copies[copies.length - 1])
    .digest('hex')
    .slice(0, 32);
  const files = imageStoreOf(shop);
  await Promise.all(IMAGE_WIDTHS.map((width, at) => files.put(`${key}-${width}.webp`, copies[at])));
  return { url: storedImageUrl(key, colorHex), colorHex };
}

/** @type {(shop: Shop, name: string) => Promise<Buffer>} */
export async function readPublicImage(shop, name) {
  const bytes = PUBLIC_NAME.test(name) && (await imageStoreOf(shop).get(name));
  if (!bytes) throw notFound('photo');
  return bytes;
}

/**
 * Stores a photo that has no URL of its own, for a route that checks who asks.
 * @param {Shop} shop
 * @param {Buffer} bytes
 */
export async function storePrivateImage(shop, bytes) {
  const { copies } = await render(bytes, [PRIVATE_WIDTH]);
  const key = randomUUID();
  await imageStoreOf(shop).put(privateName(key), copies[0]);
  return { key };
}

/** WebP bytes. @type {(shop: Shop, key: string) => Promise<Buffer>} */
export async function readPrivateImage(shop, key) {
  const bytes = await imageStoreOf(shop).get(privateName(key));
  if (!bytes) throw notFound('photo');
  return bytes;
}

/** @type {(shop: Shop, key: string) => Promise<void>} */
export const removePrivateImage = (shop, key) => imageStoreOf(shop).remove(privateName(key));
