/** @import { Collection } from '../../rules/shapes/catalog.js' */
/** @import { List } from '../../rules/shapes/common.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { CatalogIndex } from './index/catalogIndex.js' */
import { liveIndexOf } from './liveIndex.js';
import { slotOf } from './text/hits.js';

/**
 * Gives each collection a picture to be shown by: its own, or else one of its products'.
 * @param {Shop} shop
 * @param {List<Collection>} list
 */
export async function withCovers(shop, list) {
  const index = await liveIndexOf(shop).current();
  const items = list.items.map((collection) => ({
    ...collection,
    coverUrl: collection.imageUrl ?? newestPhoto(index, collection.slug),
  }));
  return { ...list, items };
}

/** @type {(index: CatalogIndex, slug: string) => string | null} */
function newestPhoto({ collections, listings, publishTimes, firstRows, endRows }, slug) {
  const members = collections.get(slug)?.members ?? [];
  let [photo, newest] = [/** @type {string | null} */ (null), -Infinity];
  // Slots run roughly from old to new, so after the first photo few listings are looked at.
  for (let at = members.length - 1; at >= 0; at--) {
    const slot = slotOf(members[at]);
    const isRetired = endRows[slot] === firstRows[slot];
    if (publishTimes[slot] <= newest || isRetired || !listings[slot].imageUrl) continue;
    [photo, newest] = [listings[slot].imageUrl, publishTimes[slot]];
  }
  return photo;
}
