import { toSlug } from '../../../rules/catalog.js';

/** Names products by their titles, and tells apart those of one file that share a title. */
export function titleNamer() {
  /** @type {Map<string, number>} */
  const uses = new Map();
  /** @param {string} name */
  function numbered(name) {
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    return use === 1 ? name : `${name}-${use}`;
  }
  return (/** @type {string} */ title) => ({
    handle: numbered(toSlug(title) || 'item'),
    titleKey: numbered(`title:${title.normalize('NFKC').toLowerCase()}:`),
  });
}
