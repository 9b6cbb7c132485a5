/** @import { Shop } from '../../shop.js' */
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { imageStoreOf } from '../../adapters/imageStore.js';
import { notFound } from '../../refusals.js';
import { IMAGE_WIDTHS, storedImageUrl } from '../../rules/images.js';

const PRIVATE_WIDTH = 1200;
/** A private image's name can never match this. */
const PUBLIC_NAME = /^[0-9a-f]{32}-\d{3,4}\.webp$/;

const PUBLIC_KEYS = /(?<=\/images\/)[0-9a-f]{32}/g;

/** @type {(key: string, width: number) => string} */
const publicName = (key, width) => `${key}-${width}.webp`;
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
  const key = await recordKey(shop, hash('sha256', copies[copies.length - 1]).slice(0, 32));
  const files = imageStoreOf(shop);
  await Promise.all(IMAGE_WIDTHS.map((width, at) => files.put(publicName(key, width), copies[at])));
  return { url: storedImageUrl(key, colorHex), colorHex };
}

/**
 * A photo that has fallen out of use may be removed at any moment, so its twin gets another key.
 * @type {(shop: Shop, key: string) => Promise<string>}
 */
async function recordKey(shop, key) {
  const { unusedSince } = await shop.db
    .insertInto('publicPhotos')
    .values({ key })
    .onConflict((clash) => clash.column('key').doUpdateSet({ key }))
    .returning('unusedSince')
    .executeTakeFirstOrThrow();
  return unusedSince ? recordKey(shop, randomBytes(16).toString('hex')) : key;
}

/** Also finds those in full links to the store, at any width. @type {(urls: string) => string[]} */
export const publicKeysIn = (urls) => urls.match(PUBLIC_KEYS) ?? [];

/** @type {(shop: Shop, key: string) => Promise<unknown>} */
export const removePublicImage = (shop, key) =>
  Promise.all(IMAGE_WIDTHS.map((width) => imageStoreOf(shop).remove(publicName(key, width))));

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
