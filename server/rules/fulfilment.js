/** @import { Order } from './shapes/order.js' */
import { text } from './fields.js';
import { isPackable, PACKING_STATUSES } from './orderFlow.js';

export const MAX_ORDERS_AT_ONCE = 500;
export const MAX_TRACKING_FILE_BYTES = 2 * 2 ** 20;
export const MAX_TRACKING_FILE_ROWS = 5000;

export const BOARD_TABS = /** @type {const} */ ([
  'paid',
  'fulfilling',
  'on_hold',
  'shipped',
  'delivered',
  'pending_payment',
  'refunded',
  'cancelled',
  'all',
]);

/** @typedef {Pick<Order, 'status' | 'paymentStatus' | 'voided'>} Standing */

/** @param {Pick<Order, 'status'>} order */
export const awaitsShipping = ({ status }) => PACKING_STATUSES.includes(status);

/**
 * The one tab of the order board that lists an order besides "all". A voided test order has none.
 * @param {Standing} order
 * @returns {(typeof BOARD_TABS)[number] | null}
 */
export function tabOf(order) {
  if (order.voided) return null;
  return awaitsShipping(order) && !isPackable(order) ? 'on_hold' : order.status;
}

/**
 * A spreadsheet that takes a tracking number for a number keeps 15 digits of it. It then saves
 * either 9.4E+21, or those digits and a run of zeros.
 */
const MANGLED = [/^\d+([.,]\d*)?e[+-]\d+$/i, /^\d+[.,]\d+e\d+$/i, /^\d{15}0{5,}$/];

/** A number that a spreadsheet has formatted, with separators or decimals. */
const FORMATTED = /^\d+([.,]\d+)+$/;

/**
 * What is wrong with a tracking number that came through a spreadsheet, if anything.
 * @param {string} tracking
 */
export function spreadsheetFault(tracking) {
  const packed = tracking.replace(/\s/g, '');
  if (![...MANGLED, FORMATTED].some((form) => form.test(packed))) return null;
  return `A spreadsheet has turned the tracking number into ${tracking}. Use the file as your label service gave it, or format the column as text before pasting numbers in.`;
}

export const trackingRules = { tracking: text('A tracking number', { max: 100 }) };

/** @type {(one: string | null, other: string) => boolean} */
export function isSameTracking(one, other) {
  const fold = (/** @type {string} */ tracking) => tracking.replace(/\s/g, '').toUpperCase();
  return fold(one ?? '') === fold(other);
}

/** @param {Standing} order */
export const canCorrectAddress = (order) => !order.voided && awaitsShipping(order);

/** @param {Standing} order */
export const canCorrectTracking = (order) => !order.voided && order.status === 'shipped';
