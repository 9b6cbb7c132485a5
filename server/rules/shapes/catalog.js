import { Type } from '@sinclair/typebox';
import { GLITTER_CUTS, NET_UNITS, SUITS } from '../facts.js';
import { Cents, Count, Flag, Id, nullable, oneOf, Text, Texts, Time } from './common.js';

const Measure = Type.Number({ exclusiveMinimum: 0, maximum: 1_000_000 });

/** @typedef {typeof Facts.static} Facts */
export const Facts = Type.Partial(
  Type.Object({
    netAmount: Measure,
    netUnit: oneOf(NET_UNITS),
    cut: oneOf(/** @type {(keyof typeof GLITTER_CUTS)[]} */ (Object.keys(GLITTER_CUTS))),
    suits: Type.Array(oneOf(SUITS), { maxItems: SUITS.length }),
    skinSafe: Flag,
    flammable: Flag,
    lengthIn: Measure,
    widthIn: Measure,
    depthIn: Measure,
    volumeMl: Measure,
  }),
);

/** @typedef {typeof Collection.static} Collection */
export const Collection = Type.Object({
  id: Id,
  title: Text,
  slug: Text,
  imageUrl: nullable(Text),
  sortOrder: Count,
});

/** @typedef {typeof ProductStatus.static} ProductStatus */
export const ProductStatus = oneOf(['draft', 'active', 'archived']);

/** @typedef {typeof Variant.static} Variant */
export const Variant = Type.Object({
  id: Id,
  productId: Id,
  label: Text,
  options: Type.Array(Text, { description: "Values for the product's optionNames" }),
  sku: Text,
  priceCents: Cents,
  compareAtCents: nullable(Cents),
  stock: Type.Integer({ description: 'What this shopper can buy' }),
  imageUrl: nullable(Text),
  tags: Texts,
  colorHex: nullable(Text),
  facts: Facts,
});

/** @typedef {typeof Product.static} Product */
export const Product = Type.Object({
  id: Id,
  handle: Text,
  title: Text,
  description: Text,
  collectionIds: Type.Array(Id),
  tags: Texts,
  imageUrls: Texts,
  optionNames: Texts,
  status: ProductStatus,
  publishAt: nullable(Time),
  groundOnly: Flag,
  maxPerShopper: nullable(Count),
  facts: Facts,
  ratingAvg: Type.Number(),
  ratingCount: Count,
  createdAt: Time,
  variants: Type.Array(Variant),
});
