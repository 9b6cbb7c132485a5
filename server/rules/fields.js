import validate from 'validate.js';

/**
 * validate.js constraints by field name. The app's form and the server check the same ones.
 * @typedef {Record<string, object>} Constraints
 */

/** @param {string} text */
export const countCodePoints = (text) => [...text.trim()].length;

/**
 * Constraints for a piece of text, measured in code points after trimming.
 * With `min: 0` it may be left out.
 * @param {string} name How a sentence names the field, such as "Your name".
 * @param {{ min?: number, max: number, pattern?: RegExp, hint?: string }} rule
 *   `hint` is the message for text that misses `pattern`.
 */
export const text = (name, { min = 1, ...rule }) => ({ text: { name, min, ...rule } });

/**
 * Constraints from a function that returns what is wrong with a value, if anything.
 * @template Value, Values
 * @param {(value: Value, values: Values) => string | false | null | undefined} findFault
 */
export const check = (findFault) => ({ check: { findFault } });

// The built-in validators count UTF-16 units, and run a pattern before its text's length is capped.
Object.assign(validate.validators, {
  /** @type {(value: unknown, rule: ReturnType<typeof text>['text']) => string | undefined} */
  text(value, { name, min, max, pattern, hint }) {
    const trimmed = typeof value === 'string' ? value.trim() : '';
    const length = countCodePoints(trimmed);
    if (length === 0) return min > 0 ? `${name} is required.` : undefined;
    if (length < min) return `${name} needs at least ${min} characters.`;
    if (length > max) return `${name} can have at most ${max} characters.`;
    return pattern && !pattern.test(trimmed) ? hint : undefined;
  },
  /** @type {(value: unknown, rule: ReturnType<typeof check>['check'], name: string, values: object) => string | undefined} */
  check: (value, { findFault }, _name, values) => findFault(value, values) || undefined,
});

/**
 * The first fault of each field, or null when there is none.
 * @param {Constraints} constraints
 * @param {object} values
 * @returns {Record<string, string> | null}
 */
export function fieldErrors(constraints, values) {
  /** @type {Record<string, string[]> | undefined} */
  const faults = validate(values, constraints, { fullMessages: false });
  if (!faults) return null;
  return Object.fromEntries(Object.entries(faults).map(([name, [first]]) => [name, first]));
}

/**
 * The constraints for the fields that a partial update names.
 * @param {Constraints} constraints
 * @param {object} changes
 * @returns {Constraints}
 */
export const onlyFor = (constraints, changes) =>
  Object.fromEntries(Object.entries(constraints).filter(([name]) => name in changes));
