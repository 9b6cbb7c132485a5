/** @import { Facts } from '../../../../server/rules/shapes/catalog.js' */
import { MAX_MEASURE } from '../../../../server/rules/facts.js';
import { typedNumber } from '../typed';

const MEASURES = /** @type {const} */ (['netAmount', 'lengthIn', 'widthIn', 'depthIn', 'volumeMl']);

/** @typedef {(typeof MEASURES)[number]} Measure */
/** @typedef {Omit<Facts, Measure> & Partial<Record<Measure, string>>} FactsDraft */

/** @type {(facts: Facts) => FactsDraft} */
export const toFactsDraft = (facts) => ({
  .../** @type {Omit<Facts, Measure>} */ (facts),
  ...Object.fromEntries(MEASURES.map((name) => [name, String(facts[name] ?? '')])),
});

/** A fact that is not given is left out, so that a variant falls back on its product's. @type {(draft: FactsDraft) => Facts} */
export function toFacts(draft) {
  const measures = Object.fromEntries(
    MEASURES.map((name) => [name, typedNumber(draft[name] ?? '')]),
  );
  const facts = {
    ...draft,
    ...measures,
    netUnit: measures.netAmount === null ? null : (draft.netUnit ?? 'oz'),
    suits: draft.suits?.length ? draft.suits : null,
  };
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value != null));
}

/** @type {(draft: FactsDraft, name: Measure) => string | undefined} */
export function measureFault(draft, name) {
  const amount = typedNumber(draft[name] ?? '');
  return amount === null || (amount > 0 && amount <= MAX_MEASURE)
    ? undefined
    : 'Enter a number above 0.';
}

/** @param {FactsDraft} draft */
export const factsFault = (draft) =>
  MEASURES.some((name) => measureFault(draft, name)) && 'Check the numbers under Craft facts.';
