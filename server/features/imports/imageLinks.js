/** @import { Shop } from '../../shop.js' */
/** @import { Listing } from './listing.js' */
import { batchesOf } from '../../batches.js';
import { isStoredImage } from '../../rules/images.js';

const LINKS_AT_ONCE = 1000;

/**
 * The store's own copy of each of these links that has one.
 * @param {Shop} shop
 * @param {string[]} links
 */
export async function copiesOf({ db }, links) {
  /** @type {Map<string, string>} */
  const copies = new Map();
  for (const some of batchesOf(links, LINKS_AT_ONCE)) {
    const rows = await db
      .selectFrom('copiedImages')
      .selectAll()
      .where('link', 'in', some)
      .execute();
    for (const { link, url } of rows) copies.set(link, url);
  }
  return copies;
}

/** A photo's address as another store can fetch it. @type {(shop: Shop, url: string) => string} */
export const exportedImageUrl = ({ settings }, url) =>
  isStoredImage(url) ? (settings.PUBLIC_URL ?? '') + url : url;

/**
 * Gives what to store for a file's link: the link, unless the store already holds that photo.
 * @param {Shop} shop
 * @param {Listing[]} listings
 * @returns {Promise<(link: string) => string>}
 */
export async function imageUrlFinder(shop, listings) {
  const links = listings.flatMap(({ fields, variants }) => [
    ...(fields.imageUrls ?? []),
    ...variants.flatMap((variant) => variant.fields.imageUrl ?? []),
  ]);
  const copies = await copiesOf(shop, [...new Set(links)]);
  const { PUBLIC_URL = '' } = shop.settings;
  return (link) => {
    const path = link.slice(PUBLIC_URL.length);
    return link.startsWith(PUBLIC_URL) && isStoredImage(path) ? path : (copies.get(link) ?? link);
  };
}
