/** What staff send. Lengths and ranges are in `rules/catalog.js`, which the forms share. */
import { Type } from '@sinclair/typebox';
import { MAX_BULK_PRODUCTS, MAX_TAGS, REPRICINGS } from '../catalog.js';
import { MAX_STOCK, MAX_VARIANTS } from '../limits.js';
import { Facts, ProductStatus } from './catalog.js';
import { CentsGiven, Flag, Id, nullable, oneOf, Text } from './common.js';

const MAX_LIST_LENGTH = 1000;
const MAX_DELIVERY_LINES = 200;

const Whole = Type.Integer({ minimum: -10 * MAX_STOCK, maximum: 10 * MAX_STOCK });
const List = Type.Array(Text, { maxItems: MAX_LIST_LENGTH });
const Ids = Type.Array(Id, { maxItems: MAX_LIST_LENGTH });

/** @typedef {typeof CollectionChanges.static} CollectionChanges */
export const CollectionChanges = Type.Partial(
  Type.Object({ title: Text, slug: Text, imageUrl: nullable(Text), sortOrder: Whole }),
);
export const NewCollection = Type.Object({ ...CollectionChanges.properties, title: Text });
export const CollectionOrder = Type.Object({ ids: Ids });

/** @typedef {typeof VariantFields.static} VariantFields */
const VariantFields = Type.Partial(
  Type.Object({
    label: Text,
    options: List,
    sku: Text,
    priceCents: CentsGiven,
    compareAtCents: nullable(CentsGiven),
    imageUrl: nullable(Text),
    tags: List,
    colorHex: nullable(Text),
    facts: Facts,
    archived: Flag,
    position: Whole,
  }),
);

/** @typedef {typeof ProductFields.static} ProductFields */
const ProductFields = Type.Partial(
  Type.Object({
    title: Text,
    handle: Text,
    description: Text,
    collectionIds: Ids,
    tags: List,
    imageUrls: List,
    optionNames: List,
    status: ProductStatus,
    publishAt: nullable(
      Type.String({ maxLength: 40, description: "ISO 8601; without an offset, the store's time" }),
    ),
    groundOnly: Flag,
    maxPerShopper: nullable(Whole),
    facts: Facts,
  }),
);

/** @typedef {typeof NewVariant.static} NewVariant */
const NewVariant = Type.Object({ ...VariantFields.properties, stock: Type.Optional(Whole) });

/** @typedef {typeof NewProduct.static} NewProduct */
export const NewProduct = Type.Object({
  ...ProductFields.properties,
  title: Text,
  variants: Type.Array(NewVariant, { maxItems: MAX_VARIANTS }),
});

/** @typedef {typeof VariantChanges.static} VariantChanges */
export const VariantChanges = Type.Object({
  ...VariantFields.properties,
  lastSeen: Type.Optional(VariantFields),
});

/** @typedef {typeof VariantEdit.static} VariantEdit */
const VariantEdit = Type.Object(
  { ...VariantChanges.properties, id: Type.Optional(Id), stock: Type.Optional(Whole) },
  { description: 'Without an id, a new variant. Only a new variant takes `stock`.' },
);

/** @typedef {typeof ProductChanges.static} ProductChanges */
export const ProductChanges = Type.Object({
  ...ProductFields.properties,
  variants: Type.Optional(Type.Array(VariantEdit, { maxItems: MAX_VARIANTS })),
  lastSeen: Type.Optional(ProductFields),
  onClash: Type.Optional(
    oneOf(['refuse', 'skip', 'overwrite'], {
      description: 'For a field that no longer has its `lastSeen` value. The default is a 409.',
    }),
  ),
});

const BulkCollections = Type.Array(Id, { minItems: 1, maxItems: 50, uniqueItems: true });

/** @typedef {typeof BulkEdit.static} BulkEdit */
export const BulkEdit = Type.Object({
  ids: Type.Array(Id, { minItems: 1, maxItems: MAX_BULK_PRODUCTS }),
  status: Type.Optional(ProductStatus),
  addCollectionIds: Type.Optional(BulkCollections),
  removeCollectionIds: Type.Optional(BulkCollections),
  addTags: Type.Optional(Type.Array(Text, { maxItems: MAX_TAGS })),
  removeTags: Type.Optional(Type.Array(Text, { maxItems: MAX_TAGS })),
  price: Type.Optional(
    Type.Object({
      mode: oneOf(/** @type {(keyof typeof REPRICINGS)[]} */ (Object.keys(REPRICINGS))),
      value: Type.Optional(CentsGiven),
    }),
  ),
});

/** @typedef {typeof StockEdit.static} StockEdit */
export const StockEdit = Type.Partial(
  Type.Object({ change: Whole, count: Whole, lastSeen: Whole }),
);

/** @typedef {typeof Delivery.static} Delivery */
export const Delivery = Type.Object({
  uuid: Id,
  lines: Type.Array(
    Type.Object({ variantId: Id, qty: Type.Integer({ minimum: 1, maximum: MAX_STOCK }) }),
    { minItems: 1, maxItems: MAX_DELIVERY_LINES },
  ),
});
