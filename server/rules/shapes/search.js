import { Type } from '@sinclair/typebox';
import { MAX_CENTS, MAX_QUERY_LENGTH } from '../limits.js';
import { SORTS } from '../search.js';
import { Cents, Count, Flag, Id, listWith, oneOf, paging, Text, Texts } from './common.js';

const { Optional } = Type;
const Bound = Optional(Type.Integer({ minimum: 0, maximum: MAX_CENTS }));
const anyOf = (/** @type {string} */ values) =>
  Optional(Type.String({ maxLength: 2000, description: `${values}, comma-separated` }));

export const SearchText = Type.String({ maxLength: MAX_QUERY_LENGTH });

/** @typedef {typeof ProductQuery.static} ProductQuery */
export const ProductQuery = Type.Object({
  ...paging,
  query: Optional(SearchText),
  sort: Optional(oneOf(SORTS, { description: 'By default relevance with a query, else newest' })),
  nearColor: Optional(
    Type.String({ pattern: '^[0-9a-fA-F]{6}$', description: 'Nearest first, whatever the sort' }),
  ),
  minPriceCents: Bound,
  maxPriceCents: Bound,
  inStock: Optional(Flag),
  hideOwned: Optional(Type.Boolean({ description: "Leaves out the signed-in shopper's stash" })),
  collection: anyOf('Slugs'),
  color: anyOf('Color names'),
  finish: anyOf('Finishes'),
  cut: anyOf('Glitter cuts such as 1/64'),
  amount: anyOf('Net amounts such as "2 oz"'),
  suits: anyOf('Uses such as resin'),
  skinSafe: anyOf('true or false'),
  flammable: anyOf('true or false'),
});

/** @typedef {typeof Swatch.static} Swatch */
const Swatch = Type.Object({ name: Text, colorHex: Text });

/** @typedef {typeof Card.static} Card */
export const Card = Type.Object({
  id: Id,
  title: Text,
  priceCents: Type.Integer({ description: 'Of the cheapest variant that meets the filters' }),
  inStock: Flag,
  ratingAvg: Type.Number(),
  ratingCount: Count,
  imageUrl: Optional(Text),
  compareAtCents: Optional(Cents),
  priceVaries: Optional(Flag),
  variantId: Optional(Type.String({ description: 'The variant that the filters single out' })),
  swatches: Optional(Type.Array(Swatch, { description: "The first few, that variant's leading" })),
  moreSwatches: Optional(Count),
});

/** @typedef {typeof FacetCounts.static} FacetCounts */
const FacetCounts = Type.Array(Type.Object({ value: Text, count: Count }));

/** @typedef {typeof ProductList.static} ProductList */
export const ProductList = listWith(Card, {
  facets: Type.Object({
    collection: FacetCounts,
    color: FacetCounts,
    finish: FacetCounts,
    cut: Optional(FacetCounts),
    amount: Optional(FacetCounts),
    suits: Optional(FacetCounts),
    skinSafe: Optional(FacetCounts),
    flammable: Optional(FacetCounts),
  }),
  correctedQuery: Optional(Text),
});

/** @typedef {typeof ColorMatches.static} ColorMatches */
export const ColorMatches = Type.Object({
  otherMaterials: Type.Array(Card),
  inStockShades: Type.Array(Card),
});

/** @typedef {typeof SynonymGroup.static} SynonymGroup */
export const SynonymGroup = Type.Object({ id: Id, terms: Texts });
export const SynonymForm = Type.Object({
  terms: Type.String({ maxLength: 2000, description: 'Words or phrases, comma-separated' }),
});

/** @typedef {typeof MissedSearch.static} MissedSearch */
export const MissedSearch = Type.Object({ query: Text, count: Count });
