/** Readers for the columns that every format has, each with its rule. */
/** @import { Reader } from '../values.js' */
import { collectionRules, productRules, tidyTags, variantRules } from '../../../rules/catalog.js';
import { check, fieldErrors } from '../../../rules/fields.js';
import { fromHtml } from '../descriptions.js';
import { link, list, text, unlessBlank } from '../values.js';

/** @template Value @typedef {[Reader<Value>, object]} Checked */

const NAME_RULE = collectionRules.title;
const nameFault = (/** @type {string} */ name) => fieldErrors({ name: NAME_RULE }, { name })?.name;

/** @type {Checked<string | undefined>} */
export const TITLE = [unlessBlank(text), productRules.title];
/** @type {Checked<string>} */
export const DESCRIPTION = [fromHtml, productRules.description];
/** @type {Checked<string[]>} */
export const TAGS = [(cell) => tidyTags(list(cell)), productRules.tags];
/** @type {Checked<string>} */
export const SKU = [text, variantRules.sku];
/** @type {Checked<string | undefined>} */
export const IMAGE = [unlessBlank(link), variantRules.imageUrl];
/** An option's name or value, or a collection's title. @type {Checked<string>} */
export const NAME = [text, NAME_RULE];
/** @type {Checked<string[]>} */
export const NAMES = [
  list,
  check((/** @type {string[]} */ names) => names.map(nameFault).find(Boolean)),
];
