import { check, text } from './fields.js';

export const MAX_CODE_LENGTH = 40;
const DAY_OR_TIME = /^\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-][\d:]+)?)?$/;

/** Codes are stored, and looked up, in this form. @param {string} code */
export const foldCode = (code) => code.trim().toUpperCase();

/** @typedef {{ code?: string | null, kind?: string }} Draft */

/** One without a code is an announcement, which gives no discount. @param {Draft} draft */
export const hasCode = ({ code }) => Boolean(code?.trim());

/** @param {string} name */
const dayRule = (name) =>
  text(name, { max: 40, pattern: DAY_OR_TIME, hint: 'Write the date like 2027-01-31.' });

const limitRule = check(
  (/** @type {number | null | undefined} */ limit) =>
    limit != null &&
    !(Number.isInteger(limit) && limit >= 1) &&
    'A limit is a whole number, 1 or more.',
);

/** @type {(value: number | null | undefined, draft: Draft) => string | false} */
function valueFault(value, draft) {
  if (!hasCode(draft)) return false;
  const amount = value != null && Number.isInteger(value) ? value : 0;
  if (draft.kind === 'fixed') return amount < 1 && 'Enter an amount of at least $0.01.';
  return (amount < 1 || amount > 100) && 'Enter a whole percent from 1 to 100.';
}

/** For the API's values: `value` and `minSubtotalCents` are numbers, not typed text. */
export const promotionRules = {
  code: text('The code', {
    min: 0,
    max: MAX_CODE_LENGTH,
    pattern: /^[\w-]+$/,
    hint: 'Use only letters, digits and dashes.',
  }),
  headline: {
    ...text('The headline', { min: 0, max: 120 }),
    ...check(
      (/** @type {string | undefined} */ headline, /** @type {Draft} */ draft) =>
        !hasCode(draft) && !headline?.trim() && 'An announcement without a code needs a headline.',
    ),
  },
  value: check(valueFault),
  minSubtotalCents: check(
    (/** @type {number | null | undefined} */ cents = 0) =>
      (cents === null || !(cents >= 0)) && 'Enter an amount, like 25.00.',
  ),
  startsAt: dayRule('The start'),
  endsAt: dayRule('The end'),
  maxUses: limitRule,
  maxUsesPerShopper: limitRule,
};

/**
 * The start is inclusive and the end exclusive.
 * @param {{ startsAt: string, endsAt: string }} promotion
 * @param {string} now ISO 8601
 * @returns {'scheduled' | 'running' | 'ended'}
 */
export function phaseOf({ startsAt, endsAt }, now) {
  if (now >= endsAt) return 'ended';
  return now < startsAt ? 'scheduled' : 'running';
}
