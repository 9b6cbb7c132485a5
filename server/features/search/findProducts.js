/** @import { ProductList, ProductQuery } from '../../rules/shapes/search.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { CatalogIndex } from './index/catalogIndex.js' */
/** @import { Order } from './index/scan.js' */
import { DEFAULT_PAGE_SIZE } from '../../rules/limits.js';
import { ownedProductIds } from '../stash/owned.js';
import { cursorAt, placeOf } from './cursors.js';
import { cardOf } from './index/cards.js';
import { Filter } from './index/filter.js';
import { scan } from './index/scan.js';
import { bitOf } from './index/traits.js';
import { noteMissedSearch } from './missedSearches.js';
import { shoppersView } from './shoppersView.js';
import { slotOf } from './text/hits.js';
import { matchText } from './text/matchText.js';

/**
 * One page of the products that match, with the counts of every facet.
 * @param {Shop} shop
 * @param {ProductQuery} asked
 * @param {string | undefined} userId
 * @returns {Promise<ProductList>}
 */
export async function findProducts(shop, asked, userId) {
  const { limit = DEFAULT_PAGE_SIZE, cursor } = asked;
  const query = asked.query?.trim();
  const order = orderOf(asked, Boolean(query));
  const after = cursor ? placeOf(order, cursor) : null;
  const hiddenIds = asked.hideOwned && userId ? await ownedProductIds(shop, userId) : undefined;

  const { index, ownVariantIds } = await shoppersView(shop, userId);
  const filter = new Filter(index, asked, ownVariantIds);
  const match = query ? matchText(index, query) : null;
  if (query && !cursor && match?.hits.length === 0) noteMissedSearch(shop, query);

  const isPlainCollection =
    !match && !hiddenIds && filter.admitsEveryRow && filter.facetBits === bitOf('collection');
  const shelf = isPlainCollection ? index.collections.get(String(asked.collection)) : undefined;
  let candidates = match?.hits ?? shelf?.members ?? index.everySlot;
  if (hiddenIds) {
    const hidden = new Set([...hiddenIds].map((id) => index.slots.get(id)));
    candidates = candidates.filter((hit) => !hidden.has(slotOf(hit)));
  }

  const page = { order, size: limit + 1, after };
  const { ranking, total, counts } = scan(index, candidates, filter, page);
  if (shelf) countWholeCollections(index, counts);

  const slots = ranking.slots.slice(0, limit);
  const last = { key: ranking.keys[limit - 1], id: index.ids[slots[limit - 1]] };
  return {
    items: slots.map((slot) => cardOf(index, slot, filter)),
    total,
    nextCursor: ranking.slots.length > limit ? cursorAt(order, last) : null,
    facets: index.traits.report(counts),
    correctedQuery: match?.correctedQuery,
  };
}

/** @type {(asked: ProductQuery, hasText: boolean) => Order} */
function orderOf({ nearColor, sort = 'relevance' }, hasText) {
  if (nearColor) return 'nearest';
  return sort === 'relevance' && !hasText ? 'newest' : sort;
}

/**
 * With no other filter each collection counts all its products, so the pass can keep to one.
 * @type {(index: CatalogIndex, counts: number[]) => void}
 */
function countWholeCollections({ collections }, counts) {
  for (const { trait, size } of collections.values()) counts[trait] = size;
}
