/** @import { Facet } from '../../../rules/search.js' */
/** @import { Swatch } from '../../../rules/shapes/search.js' */
/** @import { ProductText } from '../text/textIndex.js' */
/** @import { StoredProduct } from './readProducts.js' */
import { variantTags } from '../../../rules/catalog.js';
import { factsOf, GLITTER_CUTS } from '../../../rules/facts.js';

/** @typedef {StoredProduct['variants'][number]} StoredVariant */
/** @typedef {`${Facet}:${string}`} Trait A value of a facet, written as tags are. */
/** @typedef {ReturnType<typeof listingOf>} Listing */

const FACET_TAG = /^(?:color|finish):/;
const COLOR_OPTION = /colou?r|shade/i;

/** Most variants have just their product's tags and facts. @param {StoredVariant} variant */
const saysNothingMore = ({ tags, facts }) => tags.length === 0 && Object.keys(facts).length === 0;

/**
 * What a product is found by: its text, and each variant's traits.
 * @param {StoredProduct} product
 * @returns {{ text: ProductText, traits: Trait[][] }}
 */
export function describe(product) {
  /** @type {Set<string>} */
  const tagWords = new Set();
  const inCollections = product.collections.map(({ slug }) => `collection:${slug}`);

  /** @param {StoredVariant} variant */
  function traitsOf(variant) {
    const own = [...inCollections];
    for (const tag of variantTags(product.tags, variant.tags)) {
      tagWords.add(tag.replace(FACET_TAG, ''));
      if (FACET_TAG.test(tag)) own.push(tag.toLowerCase());
    }
    const { cut, netAmount, netUnit, suits = [], skinSafe, flammable } = factsOf(product, variant);
    if (cut) own.push(`cut:${cut}`);
    if (netAmount && netUnit) own.push(`amount:${netAmount} ${netUnit}`);
    for (const use of suits) own.push(`suits:${use}`);
    if (skinSafe !== undefined) own.push(`skinSafe:${skinSafe}`);
    if (flammable !== undefined) own.push(`flammable:${flammable}`);
    if (cut) tagWords.add(`${cut} in inch ${GLITTER_CUTS[cut]} mm`);
    if (skinSafe) tagWords.add('skin safe');
    return /** @type {Trait[]} */ (own);
  }

  /** @type {Trait[] | undefined} */
  let inherited;
  const traits = product.variants.map((variant) =>
    saysNothingMore(variant) ? (inherited ??= traitsOf(variant)) : traitsOf(variant),
  );

  const text = {
    title: [product.title],
    labels: product.variants.map(({ label }) => label),
    skus: product.variants.map(({ sku }) => sku).filter(Boolean),
    tags: [...tagWords],
    collections: product.collections.map(({ title }) => title),
    description: [product.description],
  };
  return { text, traits };
}

/**
 * What a product's card shows.
 * @param {StoredProduct} product
 */
export function listingOf(product) {
  /** @type {Map<string, Swatch>} */
  const swatches = new Map();
  const variants = product.variants.map((variant) => {
    const { id, compareAtCents, imageUrl, colorHex } = variant;
    if (colorHex && !swatches.has(colorHex)) {
      swatches.set(colorHex, { name: shadeName(product, variant), colorHex });
    }
    return { id, compareAtCents, imageUrl, swatch: swatches.get(colorHex ?? '') };
  });
  return {
    id: product.id,
    title: product.title,
    ratingAvg: product.ratingAvg,
    ratingCount: product.ratingCount,
    imageUrl: product.imageUrls[0] ?? variants.find(({ imageUrl }) => imageUrl)?.imageUrl,
    swatches: [...swatches.values()],
    variants,
  };
}

/**
 * The variant's color option; else its label, if that is what tells the shades apart; else its tag.
 * @param {StoredProduct} product
 * @param {StoredVariant} variant
 */
function shadeName(product, variant) {
  const option = variant.options[product.optionNames.findIndex((name) => COLOR_OPTION.test(name))];
  if (option) return option;
  if (product.variants.some(({ colorHex }) => colorHex !== variant.colorHex)) return variant.label;
  const tag = variantTags(product.tags, variant.tags).find((one) => one.startsWith('color:'));
  return tag?.slice('color:'.length) ?? product.title;
}
