import { labelOfOptions, tidyTags } from '../../rules/catalog.js';

const trim = (/** @type {string} */ text) => text.trim();
const trimEach = (/** @type {string[]} */ texts) => texts.map(trim);
/** A blank link name asks for no change. */
const linkName = (/** @type {string} */ text) => text.trim() || undefined;

/** @type {Record<string, (value: never) => unknown>} */
const TIDIERS = {
  title: trim,
  description: trim,
  label: trim,
  sku: trim,
  handle: linkName,
  slug: linkName,
  options: trimEach,
  optionNames: trimEach,
  tags: tidyTags,
  collectionIds: (/** @type {string[]} */ ids) => [...new Set(ids)].sort(),
  colorHex: (/** @type {string | null} */ hex) => hex && hex.toLowerCase(),
};

/**
 * The fields of a collection, product or variant as they are stored.
 * @template {object} Fields
 * @param {Fields} fields
 * @returns {Fields}
 */
export function tidy(fields) {
  const entries = Object.entries(fields)
    .map(([name, value]) => [
      name,
      TIDIERS[name] ? TIDIERS[name](/** @type {never} */ (value)) : value,
    ])
    .filter(([, value]) => value !== undefined);
  const tidied = Object.fromEntries(entries);
  if (tidied.options?.length) tidied.label ||= labelOfOptions(tidied.options);
  return tidied;
}
