/**
 * By `Date`'s month number. Home and the product page name months without `moment`, which is not
 * in the website's first download, and without `Intl`, which is slow to start.
 */
export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
