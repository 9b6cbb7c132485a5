/** @import { TaxRate, TaxTable } from '../../../../server/rules/shapes/tax.js' */
import { check } from '../../../../server/rules/fields.js';
import { MAX_TAX_RATE_MILLI } from '../../../../server/rules/limits.js';

/** @typedef {{ collects: boolean, rate: string, taxesShipping: boolean }} TypedRate */
/** @typedef {Record<string, TypedRate>} TaxValues By state code. */

/**
 * "7.25" is 7250 thousandths of a percent.
 * @param {string} text
 */
function parseRate(text) {
  const match = /^(\d{0,2})(?:\.(\d{0,3}))?%?$/.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, whole, fraction = ''] = match;
  const rateMilli = Number(whole + fraction.padEnd(3, '0'));
  return rateMilli <= MAX_TAX_RATE_MILLI ? rateMilli : null;
}

/** @type {(table: TaxTable) => TaxValues} */
export const toValues = ({ states }) =>
  Object.fromEntries(
    states.map(({ state, collects, rateMilli, taxesShipping }) => [
      state,
      { collects, rate: String(rateMilli / 1000), taxesShipping },
    ]),
  );

const rateRule = check(
  (/** @type {TypedRate} */ { collects, rate }) =>
    collects &&
    parseRate(rate) === null &&
    `Enter a percentage up to ${MAX_TAX_RATE_MILLI / 1000}, like 6.25.`,
);

/** @param {TaxTable} table */
export const taxRules = ({ states }) =>
  Object.fromEntries(states.map(({ state }) => [state, rateRule]));

/**
 * The states that were edited, so that a colleague's changes to others stand.
 * @type {(values: TaxValues, before: TaxValues) => TaxRate[]}
 */
export const toChanges = (values, before) =>
  Object.entries(values)
    .filter(([state, typed]) => typed !== before[state])
    .map(([state, { rate, ...ticks }]) => ({
      ...ticks,
      state,
      // A state that is not collected in may hold half a rate, in a field that is out of sight.
      rateMilli: parseRate(rate) ?? parseRate(before[state].rate) ?? 0,
    }));
