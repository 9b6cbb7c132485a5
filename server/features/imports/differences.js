/** @import { Facts } from '../../rules/shapes/catalog.js' */
/** @import { FactChanges } from './listing.js' */
import { isDeepStrictEqual } from 'node:util';
import { formatCents } from '../../rules/money.js';
import { quoted } from './notes.js';

/** @type {Record<string, string>} */
const FIELD_WORDS = {
  imageUrls: 'photos',
  imageUrl: 'photo',
  optionNames: 'options',
  options: 'option values',
  publishAt: 'publish time',
  groundOnly: 'ground only',
  maxPerShopper: 'limit per shopper',
  facts: 'craft facts',
  label: 'name',
  sku: 'SKU',
  priceCents: 'price',
  compareAtCents: 'compare-at price',
  colorHex: 'color',
};

/**
 * Those of `wanted` that are given and differ from what is stored.
 * @template {object} Fields
 * @param {Record<string, unknown>} stored
 * @param {Fields} wanted
 */
export const differences = (stored, wanted) =>
  /** @type {Partial<Fields>} */ (
    Object.fromEntries(
      Object.entries(wanted).filter(
        ([name, value]) => value !== undefined && !isDeepStrictEqual(stored[name], value),
      ),
    )
  );

/** @type {(name: string, value: unknown) => string} */
function shown(name, value) {
  if (value === null || value === '' || (Array.isArray(value) && value.length === 0)) return 'none';
  if (name.endsWith('Cents')) return formatCents(Number(value));
  if (name === 'facts')
    return (
      Object.entries(Object(value))
        .map((fact) => fact.join(' '))
        .join(', ') || 'none'
    );
  if (Array.isArray(value)) return quoted(value.join(', '));
  return typeof value === 'string' ? quoted(value) : String(value);
}

/**
 * Such as `price $4.50 → $4.95; photos`.
 * @param {Record<string, unknown>} stored
 * @param {object} changes
 */
export const describeChanges = (stored, changes) =>
  Object.entries(changes)
    .map(([name, value]) => {
      const word = FIELD_WORDS[name] ?? name;
      if (name === 'description' || name.startsWith('image')) return word;
      return `${word} ${shown(name, stored[name])} → ${shown(name, value)}`;
    })
    .join('; ');

/** @type {(facts: Facts, changes?: FactChanges) => Facts} */
export function changedFacts(facts, changes) {
  if (!changes) return facts;
  // An empty list is written as a blank cell, so a blank cell is no change to it.
  const suits = facts.suits?.length === 0 && !changes.suits ? { suits: [] } : {};
  const all = Object.entries({ ...facts, ...changes, ...suits });
  return Object.fromEntries(all.filter(([, value]) => value !== null));
}
