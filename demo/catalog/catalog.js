import { seededRandom } from '../pictures/maths.js';
import { COLOR_RANGES } from './colorRanges.js';
import { MOLDS, TOOLS } from './moldsAndTools.js';

const SALE_SHARE = 0.1;
const SOLD_OUT_SHARE = 0.06;

/** Gives a product its SKUs and stock, and puts a few on sale or out of stock. */
function stocked(product, number, isFeatured) {
  const random = seededRandom(product.title);
  const isOnSale = random() < SALE_SHARE;
  const isSoldOut = !isFeatured && random() < SOLD_OUT_SHARE;
  const count = (position) =>
    position > 0 && random() < 0.15 ? Math.floor(5 * random()) : 20 + Math.floor(80 * random());
  return {
    ...product,
    variants: product.variants.map((variant, position) => ({
      ...variant,
      options: [variant.label],
      sku: `${product.collection.slice(0, 3).toUpperCase()}-${100 + number}-${position + 1}`,
      stock: isSoldOut ? 0 : count(position),
      ...(isOnSale && {
        compareAtCents: variant.priceCents,
        priceCents: Math.round((variant.priceCents * 0.75) / 5) * 5,
      }),
    })),
  };
}

const [fineGlitter, ...otherRanges] = COLOR_RANGES;

/** Newest first, taking from each range in turn so that any page shows a mix. */
export const PRODUCTS = [fineGlitter, MOLDS, ...otherRanges, TOOLS]
  .flatMap((range) => range.map((product, place) => ({ product, place })))
  .sort((a, b) => a.place - b.place)
  .map(({ product, place }, number) => stocked(product, number, place < 2));

/** Each collection, with the product whose last picture is its cover. */
export const COLLECTIONS = Object.entries({
  Glitter: 'Peacock Chunky Glitter Mix',
  'Silicone Molds': 'Heart Wax Melt Mold',
  Micas: 'Aztec Gold Mica Powder',
  Pigments: 'Scarlet Pigment Paste',
  Paint: 'Cobalt Blue Acrylic Paint',
  'Alcohol Inks': 'Raspberry Alcohol Ink',
  'Other Supplies': 'Reusable Mixing Cups',
}).map(([title, cover]) => ({
  title,
  picture: PRODUCTS.find((product) => product.title === cover).pictures.at(-1),
}));
