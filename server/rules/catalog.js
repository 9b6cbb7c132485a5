const REPLACED_TAG_KINDS = ['color:', 'finish:'];

/**
 * Whether shoppers may see and buy a product.
 * @param {{ status: string, publishAt: string | null }} product
 * @param {string} now ISO 8601
 */
export const isPublished = ({ status, publishAt }, now) =>
  status === 'active' && publishAt !== null && publishAt <= now;

/**
 * A variant has its product's tags, but its own color or finish replaces the product's.
 * @param {string[]} productTags
 * @param {string[]} ownTags
 */
export function variantTags(productTags, ownTags) {
  const replaced = REPLACED_TAG_KINDS.filter((kind) => ownTags.some((tag) => tag.startsWith(kind)));
  const inherited = productTags.filter((tag) => !replaced.some((kind) => tag.startsWith(kind)));
  return [...new Set([...inherited, ...ownTags])];
}
