/**
 * @template Item
 * @param {Item[]} items
 * @param {number} size
 */
export function* batchesOf(items, size) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
