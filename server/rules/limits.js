/** Past any of these, a request is refused at once. */
const MEGABYTE = 2 ** 20;

export const MAX_JSON_BYTES = MEGABYTE;
export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_CATALOG_FILE_BYTES = 100 * MEGABYTE;
export const MAX_QUERY_LENGTH = 200;
export const DEFAULT_PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 100;
export const MAX_VARIANTS = 2048;
export const MAX_CART_LINES = 50;
export const MAX_LINE_QTY = 99;
export const MAX_STOCK = 9_999_999;
/** The most that Stripe charges at once. */
export const MAX_CENTS = 99_999_999;
/** 25%, in thousandths of a percent. */
export const MAX_TAX_RATE_MILLI = 25_000;
