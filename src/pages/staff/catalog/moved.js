/**
 * A list with one item moved by some places.
 * @template Item
 * @param {Item[]} items
 * @param {number} from
 * @param {number} by
 */
export function moved(items, from, by) {
  const others = items.filter((_, at) => at !== from);
  return [...others.slice(0, from + by), items[from], ...others.slice(from + by)];
}
