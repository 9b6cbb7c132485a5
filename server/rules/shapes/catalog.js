import { Type } from '@sinclair/typebox';
import { GLITTER_CUTS, MAX_MEASURE, NET_UNITS, SUITS } from '../facts.js';
import { Cents, Count, Flag, Id, nullable, oneOf, Text, Texts, Time } from './common.js';

const Measure = Type.Number({ exclusiveMinimum: 0, maximum: MAX_MEASURE });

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

/** @typedef {typeof ListedCollection.static} ListedCollection */
export const ListedCollection = Type.Object({
  ...Collection.properties,
  /** Its own picture, or else the photo of its newest product on sale that has one. */
  coverUrl: nullable(Text),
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

/** @typedef {typeof StaffCollection.static} StaffCollection */
export const StaffCollection = Type.Object({ ...Collection.properties, productCount: Count });

/** @typedef {typeof StaffVariant.static} StaffVariant */
export const StaffVariant = Type.Object({
  ...Variant.properties,
  position: Count,
  archived: Flag,
  stock: Type.Integer({ description: 'Units unsold, held ones included' }),
  held: Type.Integer({ description: 'Units in unpaid orders' }),
  unshipped: Type.Integer({ description: 'Units sold and not yet shipped' }),
});

/** @typedef {typeof StockItem.static} StockItem */
export const StockItem = Type.Object({
  ...StaffVariant.properties,
  title: Type.String({ description: "The product's" }),
  photoUrl: nullable(Text),
});

/** @typedef {typeof StaffProduct.static} StaffProduct */
export const StaffProduct = Type.Object({
  ...Product.properties,
  variants: Type.Array(StaffVariant),
});

/** @typedef {typeof Standing.static} Standing */
export const Standing = oneOf(['active', 'scheduled', 'draft', 'archived']);

/** @typedef {typeof ProductSummary.static} ProductSummary */
export const ProductSummary = Type.Object({
  id: Id,
  title: Text,
  imageUrl: nullable(Text),
  standing: Standing,
  publishAt: nullable(Time),
  variantCount: Count,
  stock: Count,
  minPriceCents: Cents,
  maxPriceCents: Cents,
  isOnSale: Flag,
});

/** @typedef {typeof StockMove.static} StockMove */
export const StockMove = Type.Object({
  id: Id,
  stockChange: Count,
  heldChange: Count,
  reason: Text,
  orderId: nullable(Id),
  orderNumber: nullable(Text),
  staffName: nullable(Text),
  createdAt: Time,
});

/** @typedef {typeof StoredImage.static} StoredImage */
export const StoredImage = Type.Object({ url: Text, colorHex: Text });
