/** @import { ImageCopy } from '../../rules/shapes/imports.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { StoredProduct } from './stored.js' */
import pLimit from 'p-limit';
import { download } from '../../adapters/download.js';
import { Refusal } from '../../refusals.js';
import { isStoredImage, placeholderColor } from '../../rules/images.js';
import { MAX_IMAGE_BYTES } from '../../rules/limits.js';
import { transact } from '../../shop.js';
import { storeImage } from '../images/storeImage.js';
import { noteCatalogChange } from '../search/changes.js';
import { copiesOf } from './imageLinks.js';
import { productPages } from './productPages.js';
import { readStored } from './stored.js';

const PRODUCTS_AT_ONCE = 3;
const FAILURES_KEPT = 200;

/** @typedef {Omit<ImageCopy, 'status'>} Progress */

/** @param {StoredProduct} product */
const linksOf = ({ imageUrls, variants }) =>
  [...new Set([...imageUrls, ...variants.flatMap(({ imageUrl }) => imageUrl ?? [])])].filter(
    (url) => !isStoredImage(url),
  );

/**
 * Replaces every linked photo with a copy of the store's own. Each copy is recorded as it is
 * made, so a run that is stopped or has failures is carried on by the next.
 * @param {Shop} shop
 * @param {{ onProgress?: (progress: Progress) => unknown, allowedAddresses?: string[] }} [options]
 *   `allowedAddresses` may be fetched although they are not public.
 * @returns {Promise<Progress>}
 */
export async function copyImages(shop, { onProgress, allowedAddresses } = {}) {
  /** @type {Progress} */
  const progress = { total: 0, copied: 0, failed: 0, failures: [] };
  for await (const page of productPages(shop)) progress.total += page.flatMap(linksOf).length;
  await onProgress?.(progress);

  /** @param {StoredProduct} product */
  async function copyProduct(product) {
    const links = linksOf(product);
    const copies = await copiesOf(shop, links);
    for (const link of links) {
      const { url = copies.get(link), failure } = copies.has(link)
        ? {}
        : await copyLink(shop, link, allowedAddresses);
      if (url) {
        copies.set(link, url);
        progress.copied += 1;
      } else {
        progress.failed += 1;
        if (progress.failed <= FAILURES_KEPT)
          progress.failures.push(`${product.title}: ${link} ${failure}`);
      }
      await onProgress?.(progress);
    }
    if (copies.size > 0) await replaceLinks(shop, product.id, copies);
  }

  const limit = pLimit(PRODUCTS_AT_ONCE);
  for await (const page of productPages(shop)) {
    await limit.map(
      page.filter((product) => linksOf(product).length > 0),
      copyProduct,
    );
  }
  return progress;
}

/** @type {(shop: Shop, link: string, allowedAddresses?: string[]) => Promise<{ url?: string, failure?: string }>} */
async function copyLink(shop, link, allowedAddresses) {
  let bytes;
  try {
    bytes = await download(link, { maxBytes: MAX_IMAGE_BYTES, allowedAddresses });
  } catch (error) {
    return { failure: /** @type {Error} */ (error).message };
  }
  try {
    const { url } = await storeImage(shop, bytes);
    await shop.db
      .insertInto('copiedImages')
      .values({ link, url })
      .onConflict((clash) => clash.doNothing())
      .execute();
    return { url };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { failure: error.message };
  }
}

/**
 * Reads the product again, since staff may have edited it during the downloads.
 * @type {(shop: Shop, id: string, copies: Map<string, string>) => Promise<void>}
 */
const replaceLinks = (shop, id, copies) =>
  transact(shop, async (tx) => {
    const product = (await readStored(tx, [id])).get(id);
    if (!product) return;
    const imageUrls = product.imageUrls.map((url) => copies.get(url) ?? url);
    await tx.db.updateTable('products').set({ imageUrls }).where('id', '=', id).execute();
    for (const variant of product.variants) {
      const imageUrl = copies.get(variant.imageUrl ?? '');
      if (!imageUrl) continue;
      // As with an upload, a variant with no color takes its photo's.
      const colorHex = variant.colorHex ?? placeholderColor(imageUrl);
      await tx.db
        .updateTable('variants')
        .set({ imageUrl, colorHex })
        .where('id', '=', variant.id)
        .execute();
    }
    await noteCatalogChange(tx, [id]);
  });
