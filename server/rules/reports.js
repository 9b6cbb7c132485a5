/** @import { SalesFigures } from './shapes/fulfilment.js' */
import { check } from './fields.js';

export const TREND_DAYS = [7, 30, 90];

/**
 * The report's money columns, in order, on the page and in the file.
 * @type {[keyof SalesFigures, string][]}
 */
export const REPORT_COLUMNS = [
  ['subtotalCents', 'Goods'],
  ['discountCents', 'Discounts'],
  ['shippingCents', 'Shipping'],
  ['taxCents', 'Tax charged'],
  ['totalCents', 'Charged'],
  ['refundedCents', 'Refunded'],
  ['refundedTaxCents', 'Tax refunded'],
  ['netSalesCents', 'Net sales'],
  ['netTaxCents', 'Net tax'],
  ['netTotalCents', 'Net total'],
];

/** @param {string} day */
function isDay(day) {
  // `Date` rolls 30 February over into March, so the day must also read back the same.
  return /^2\d{3}-\d{2}-\d{2}$/.test(day) && Boolean(new Date(day).toJSON()?.startsWith(day));
}

const NOT_A_DAY = 'Write a date as year-month-day, like 2027-01-31.';

export const dateRangeRules = {
  from: check((/** @type {string} */ from) => !isDay(from) && NOT_A_DAY),
  to: check((/** @type {string} */ to, /** @type {{ from: string }} */ { from }) => {
    if (!isDay(to)) return NOT_A_DAY;
    return isDay(from) && to < from && 'The last day comes before the first.';
  }),
};
