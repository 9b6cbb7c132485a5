import { check, text } from './fields.js';
import { isStoredImage } from './images.js';
import { MAX_CENTS, MAX_STOCK } from './limits.js';
import { formatCents } from './money.js';
import { withCommas } from './wording.js';

export const MAX_OPTION_AXES = 3;
export const MAX_PHOTOS = 250;
export const MAX_TAGS = 250;
export const MAX_BULK_PRODUCTS = 250;
const MAX_NAME_LENGTH = 255;
const MAX_URL_LENGTH = 2000;
const MAX_SLUG_LENGTH = 200;

const REPLACED_TAG_KINDS = ['color:', 'finish:'];

/**
 * Whether shoppers may see and buy a product.
 * @param {{ status: string, publishAt: string | null }} product
 * @param {string} now ISO 8601
 */
export const isPublished = ({ status, publishAt }, now) =>
  status === 'active' && publishAt !== null && publishAt <= now;

/**
 * A product's status as staff think of it: an active one that is not yet published is scheduled.
 * @param {{ status: 'draft' | 'active' | 'archived', publishAt: string | null }} product
 * @param {string} now ISO 8601
 */
export const standingOf = (product, now) =>
  product.status === 'active' && !isPublished(product, now) ? 'scheduled' : product.status;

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

/** Trimmed, without blanks or repeats; "Color: Teal" becomes `color:teal`. @param {string[]} tags */
export function tidyTags(tags) {
  const tidied = tags.map((tag) => {
    const [, kind, name] = /^(color|finish)\s*:(.*)$/i.exec(tag.trim()) ?? [];
    return kind ? `${kind}:${name.trim()}`.toLowerCase() : tag.trim();
  });
  return [...new Set(tidied.filter(Boolean))];
}

/** "Witch's Crème 1/64" is `witchs-creme-1-64`. Empty when no Latin letter or digit is left. */
export const toSlug = (/** @type {string} */ title) =>
  title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH - 20)
    .replace(/^-|-$/g, '');

/** @param {string[]} options */
export const labelOfOptions = (options) => options.map((value) => value.trim()).join(' / ');

/** @type {(name: string, min: number, max: number) => (value: number | null) => string | false} */
const outsideRange = (name, min, max) => (value) =>
  !(Number.isInteger(value) && Number(value) >= min && Number(value) <= max) &&
  `${name} must be a whole number from ${min} to ${withCommas(max)}.`;

const priceFault = (/** @type {number | null} */ cents) =>
  !(Number(cents) >= 1 && Number(cents) <= MAX_CENTS) &&
  `Enter a price from $0.01 to ${formatCents(MAX_CENTS)}.`;

const photoFault = (/** @type {string} */ url) =>
  (url.length > MAX_URL_LENGTH || !(isStoredImage(url) || /^https?:\/\/\S+$/i.test(url))) &&
  'A photo must be an upload, or a link that starts with https://.';

/** @type {(what: string, list: string[] | undefined, max: number) => string | false} */
const namesFault = (what, list = [], max) =>
  (list.length > max && `Use at most ${max} ${what}.`) ||
  (list.some((name) => name.length > MAX_NAME_LENGTH) &&
    `Keep ${what} to ${MAX_NAME_LENGTH} characters each.`);

const optionalPhoto = check((/** @type {string | null} */ url) => url != null && photoFault(url));
const tags = check((/** @type {string[]} */ list) => namesFault('tags', list, MAX_TAGS));
const slug = text('The link name', {
  min: 0,
  max: MAX_SLUG_LENGTH,
  pattern: /^[^\s/?#%.\\]+$/,
  hint: 'Use letters, digits and hyphens.',
});

export const collectionRules = {
  title: text('The title', { max: MAX_NAME_LENGTH }),
  slug,
  imageUrl: optionalPhoto,
};

export const productRules = {
  title: text('The title', { max: MAX_NAME_LENGTH }),
  description: text('The description', { min: 0, max: 65_000 }),
  handle: slug,
  tags,
  imageUrls: check((/** @type {string[]} */ urls = []) =>
    urls.length > MAX_PHOTOS
      ? `Use at most ${MAX_PHOTOS} photos.`
      : urls.map(photoFault).find(Boolean),
  ),
  optionNames: check(
    (/** @type {string[]} */ names = []) =>
      namesFault('options', names, MAX_OPTION_AXES) ||
      (new Set(names.map((name) => name.trim().toLowerCase()).filter(Boolean)).size <
        names.length &&
        'Give each option a name of its own.'),
  ),
  maxPerShopper: check(
    (/** @type {number | null} */ cap) =>
      cap != null && outsideRange('The limit', 1, MAX_STOCK)(cap),
  ),
};

export const variantRules = {
  options: check(
    (/** @type {string[]} */ values = []) =>
      namesFault('options', values, MAX_OPTION_AXES) ||
      (values.some((value) => !value.trim()) && 'Fill in every option.'),
  ),
  label: text("The variant's name", { max: MAX_OPTION_AXES * (MAX_NAME_LENGTH + 3) }),
  sku: text('The SKU', { min: 0, max: MAX_NAME_LENGTH }),
  priceCents: check(priceFault),
  compareAtCents: check((/** @type {number | null} */ cents) => cents != null && priceFault(cents)),
  imageUrl: optionalPhoto,
  tags,
  colorHex: check(
    (/** @type {string | null} */ hex) =>
      hex != null && !/^#[0-9a-f]{6}$/i.test(hex) && 'Write the color like #2a9d8f.',
  ),
};

export const stockCountFault = outsideRange('Stock', 0, MAX_STOCK);
export const newVariantRules = { ...variantRules, stock: check(stockCountFault) };

/** @typedef {{ priceCents: number, compareAtCents: number | null }} Prices */

/** The price before any sale. @param {Prices} prices */
const regularCents = ({ priceCents, compareAtCents }) => Math.max(priceCents, compareAtCents ?? 0);

/** @type {(cents: number, percent: number) => number} */
const scaled = (cents, percent) =>
  Math.min(MAX_CENTS, Math.max(1, Math.round((cents * (100 + percent)) / 100)));

/**
 * The ways to change many prices at once. `value` is cents for `set`, and otherwise a percentage.
 * A second sale starts from the regular price, so sales never stack.
 * @satisfies {Record<string, (prices: Prices, value: number) => Prices>}
 */
export const REPRICINGS = {
  sale: (prices, value) => ({
    priceCents: scaled(regularCents(prices), -value),
    compareAtCents: regularCents(prices),
  }),
  end_sale: (prices) => ({ priceCents: regularCents(prices), compareAtCents: null }),
  raise: (prices, value) => scaledPrices(prices, value),
  lower: (prices, value) => scaledPrices(prices, -value),
  set: (_, value) => ({ priceCents: value, compareAtCents: null }),
};

/** @typedef {keyof typeof REPRICINGS} Repricing */

/** @type {(prices: Prices, percent: number) => Prices} */
const scaledPrices = ({ priceCents, compareAtCents }, percent) => ({
  priceCents: scaled(priceCents, percent),
  compareAtCents: compareAtCents && scaled(compareAtCents, percent),
});

export const repricingRules = {
  value: check(
    (/** @type {number | null} */ value, /** @type {{ mode: Repricing }} */ { mode }) => {
      if (mode === 'end_sale') return false;
      if (mode === 'set') return priceFault(value);
      return outsideRange('The percentage', 1, mode === 'raise' ? 500 : 99)(value);
    },
  ),
};
