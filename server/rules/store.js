import { emailRule } from './account.js';
import { check, text } from './fields.js';

const MAX_POLICY_LENGTH = 30_000;

/** @param {string} timeZone */
function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** Takes a form's text as well as a number. @type {(min: number, max: number) => object} */
const wholeNumber = (min, max) =>
  check((value) => {
    const isInRange =
      /^\d+$/.test(String(value).trim()) && Number(value) >= min && Number(value) <= max;
    return !isInRange && `Enter a whole number from ${min} to ${max}.`;
  });

export const storeRules = {
  name: text('The store name', { max: 60 }),
  accent: text('The accent', { max: 7, pattern: /^#[0-9a-f]{6}$/i, hint: 'Write it as #rrggbb.' }),
  contactEmail: { text: { ...emailRule.text, min: 0 } },
  contactPhone: text('The phone number', { min: 0, max: 30 }),
  returnAddress: text('The return address', { min: 0, max: 300 }),
  timeZone: check(
    (/** @type {string} */ zone) => !isTimeZone(zone) && 'Name a time zone, like America/Chicago.',
  ),
  deliveryEstimate: text('The delivery estimate', { max: 80 }),
  autoDeliverDays: wholeNumber(1, 90),
  lowStockAt: wholeNumber(0, 10_000),
  returnsPolicy: text('The returns policy', { max: MAX_POLICY_LENGTH }),
  privacyPolicy: text('The privacy policy', { max: MAX_POLICY_LENGTH }),
  terms: text('The terms', { max: MAX_POLICY_LENGTH }),
};
