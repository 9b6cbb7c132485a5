/** What a save sends, and what is wrong with it. */
/** @import { StaffProduct } from '../../../../server/rules/shapes/catalog.js' */
/** @import { ProductDraft } from './productDraft' */
import { newVariantRules, productRules } from '../../../../server/rules/catalog.js';
import { fieldErrors, onlyFor } from '../../../../server/rules/fields.js';
import { changedFields } from '../changedFields';
import { storeClock } from '../storeClock';
import { typedCents, typedNumber } from '../typed';
import { factsFault } from './factsDraft';
import { dropTimeOf, toProductFields, toVariantFields } from './productDraft';

/** @typedef {Record<string, string | undefined>} Faults */

/** @type {<Saved extends object>(saved: Saved, changes: object) => Partial<Saved>} */
const lastSeenOf = (saved, changes) =>
  /** @type {Partial<typeof saved>} */ (
    Object.fromEntries(Object.entries(saved).filter(([name]) => name in changes))
  );

/**
 * Everything of a new product. Of a saved one, only what was changed, beside the values that it had.
 * `variants` has one entry for each of the draft's, which is null where nothing changed.
 * @param {ProductDraft} draft
 * @param {ProductDraft} opened The draft as it was first shown.
 * @param {StaffProduct} [saved]
 */
export function editOf(draft, opened, saved) {
  const positions = new Map(opened.variants.map(({ key }, position) => [key, position]));
  // Stored positions may have gaps, so a change of order writes them all.
  const isReordered = draft.variants.some(({ key }, at) => (positions.get(key) ?? at) !== at);

  const variants = draft.variants.map((variant, at, all) => {
    const { position, ...fields } = toVariantFields(variant, at, all);
    const place = isReordered ? { position } : {};
    const was = positions.get(variant.key);
    if (!saved || was === undefined)
      return { ...fields, ...place, stock: typedNumber(variant.openingStock) ?? 0 };
    const before = toVariantFields(opened.variants[was], was, opened.variants);
    const changes = changedFields(/** @type {typeof fields} */ (before), fields);
    if (Object.keys(changes).length === 0 && !isReordered) return null;
    return {
      id: variant.id,
      ...changes,
      ...place,
      lastSeen: lastSeenOf(saved.variants[was], changes),
    };
  });

  const fields = toProductFields(draft);
  if (!saved) return { fields, variants };
  const changes = changedFields(toProductFields(opened), fields);
  return { fields: { ...changes, lastSeen: lastSeenOf(saved, changes) }, variants };
}

/** @type {(rules: Record<string, object>, changes: object, facts: ProductDraft['facts']) => Faults} */
function faultsIn(rules, changes, facts) {
  const inFacts = factsFault(facts);
  return { ...fieldErrors(onlyFor(rules, changes), changes), ...(inFacts && { facts: inFacts }) };
}

/**
 * Only what is sent is judged, so an oddity that came with an import blocks no other edit.
 * @param {ProductDraft} draft
 * @param {ReturnType<typeof editOf>} edit
 * @param {string} timeZone
 */
export function faultsOf(draft, { fields, variants }, timeZone) {
  const product = faultsIn(productRules, fields, draft.facts);
  if (draft.standing === 'scheduled' && 'publishAt' in fields) {
    const time = dropTimeOf(draft);
    if (!time.isValid())
      product.publishAt = 'Enter a day like 2027-03-01 and a time like 10:00 AM.';
    else if (!time.isAfter(storeClock(Date.now(), timeZone)))
      product.publishAt = 'That time has passed.';
  }
  const isForSale = draft.standing === 'active' || draft.standing === 'scheduled';
  if (isForSale && draft.variants.every(({ archived }) => archived))
    product.variants = 'Restore a variant and give it a price, so that there is something to sell.';
  /** @type {Map<string, Faults>} */
  const byVariant = new Map();
  for (const [at, changes] of variants.entries()) {
    const { key, facts, price } = draft.variants[at];
    // An import archives a variant that has no price, and it needs one to come back.
    const restored = changes?.archived === false && { priceCents: typedCents(price) };
    const faults = changes ? faultsIn(newVariantRules, { ...restored, ...changes }, facts) : {};
    if (Object.keys(faults).length > 0) byVariant.set(key, faults);
  }
  const [first] = [product, ...byVariant.values()].flatMap((faults) => Object.values(faults));
  return { product, byVariant, first };
}
