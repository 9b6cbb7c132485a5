/** @import { TrackingFile } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { readTable } from '../../adapters/spreadsheet/readTable.js';
import { brokenRule } from '../../refusals.js';
import {
  isSameTracking,
  MAX_ORDERS_AT_ONCE,
  MAX_TRACKING_FILE_ROWS,
  spreadsheetFault,
  tabOf,
} from '../../rules/fulfilment.js';
import { STATUS_LABELS } from '../../rules/orderFlow.js';
import { counted } from '../../rules/wording.js';

/** What label services call the two columns, best first, without spaces and punctuation. */
const ORDER_TITLES = ['ordernumber', 'orderno', 'order', 'orderid', 'reference', 'referencenumber'];
const TRACKING_TITLES = ['trackingnumber', 'trackingno', 'tracking', 'trackingcode', 'trackingid'];

const MAX_CELL_LENGTH = 60;

/** @type {(headers: string[], titles: string[]) => number[]} */
function columnsOf(headers, titles) {
  const bare = headers.map((header) => header.replace(/[^a-z]/g, ''));
  const title = titles.find((known) => bare.includes(known));
  return bare.flatMap((header, column) => (header === title ? [column] : []));
}

/** Services keep long numbers from Excel by writing `="9400…"` or `'9400…`. @param {string} [cell] */
const unwrap = (cell = '') =>
  cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^['#]\s*/, '');

/** A spreadsheet may save order 1001 as "1,001" or "1001.00". @param {string} number */
const plainNumber = (number) =>
  number
    .replace(/^(\d+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}([,.\s]\d{3})+$/, (grouped) => grouped.replace(/\D/g, ''))
    .toUpperCase();

/** @param {Buffer} bytes */
async function readRows(bytes) {
  const table = await readTable(bytes, (headers) =>
    [ORDER_TITLES, TRACKING_TITLES].every((titles) => columnsOf(headers, titles).length > 0),
  );
  if (!table) {
    throw brokenRule(
      'unknown_file',
      'This is not a CSV file with the columns "Order Number" and "Tracking Number".',
    );
  }
  if (table.rows.length > MAX_TRACKING_FILE_ROWS) {
    throw brokenRule(
      'too_many_rows',
      `A tracking file can have at most ${counted(MAX_TRACKING_FILE_ROWS, 'row')}.`,
    );
  }
  const [orderColumn, trackingColumn] = [ORDER_TITLES, TRACKING_TITLES].map((titles) => {
    const [column, twin] = columnsOf(table.headers, titles);
    if (twin === undefined) return column;
    const title = table.writtenHeaders[twin];
    throw brokenRule('repeated_column', `Two columns are called "${title}". Remove one of them.`);
  });
  return table.rows.map(({ number, cells }) => ({
    row: number,
    number: plainNumber(unwrap(cells[orderColumn])),
    tracking: unwrap(cells[trackingColumn]),
  }));
}

/** @typedef {Awaited<ReturnType<typeof readRows>>[number]} Row */

/** @param {Row} row */
function faultOfCells({ number, tracking }) {
  if (!number) return 'The order number is blank.';
  if (number.length > MAX_CELL_LENGTH) return 'That is too long to be an order number.';
  if (!tracking) return `Order ${number} has no tracking number.`;
  if (tracking.length > MAX_CELL_LENGTH) return 'That is too long to be a tracking number.';
  const mangled = spreadsheetFault(tracking);
  if (mangled) return mangled;
  // Rules out "N/A", "pending" and two numbers in one cell.
  const isPlausible = /^[a-z\d\s-]+$/i.test(tracking) && /\d/.test(tracking);
  return isPlausible ? null : `"${tracking}" is not a tracking number.`;
}

/**
 * Matches a label service's file to the orders, and changes nothing. What is `ready` can be
 * sent to `moveOrders` as it is.
 * @param {Shop} shop
 * @param {Buffer} bytes
 * @returns {Promise<TrackingFile>}
 */
export async function matchTrackingFile(shop, bytes) {
  /** @type {TrackingFile} */
  const result = { ready: [], refused: [], alreadyShipped: 0 };
  /** @type {Map<string, Row[]>} */
  const rowsByOrder = new Map();
  for (const row of await readRows(bytes)) {
    const message = faultOfCells(row);
    if (message) result.refused.push({ row: row.row, message });
    else if (rowsByOrder.has(row.number)) rowsByOrder.get(row.number)?.push(row);
    else rowsByOrder.set(row.number, [row]);
  }

  const orders = await ordersByNumber(shop, [...rowsByOrder.keys()]);
  for (const [number, rows] of rowsByOrder) {
    const refuse = (/** @type {string} */ why) =>
      result.refused.push(...rows.map(({ row }) => ({ row, message: `Order ${number} ${why}.` })));
    const [{ tracking }] = rows;
    const order = orders.get(number);
    const tab = order && tabOf(order);

    if (!order) refuse('was not found');
    else if (rows.some((row) => !isSameTracking(row.tracking, tracking))) {
      refuse('is listed with different tracking numbers. Keep one of its rows');
    } else if (!tab) refuse('was a test, and has been voided');
    else if (tab === 'on_hold') refuse('is on hold, for a refund or a dispute');
    else if (tab === 'shipped' || tab === 'delivered') {
      if (isSameTracking(order.tracking, tracking)) result.alreadyShipped += 1;
      else refuse(`has already shipped, as ${order.tracking}`);
    } else if (tab !== 'paid' && tab !== 'fulfilling') {
      refuse(`cannot ship, as its status is "${STATUS_LABELS[order.status]}"`);
    } else if (result.ready.length === MAX_ORDERS_AT_ONCE) {
      refuse(
        `is past the ${MAX_ORDERS_AT_ONCE} that ship at once. Import the file again after these`,
      );
    } else result.ready.push({ id: order.id, number, name: order.addressSnapshot.name, tracking });
  }
  result.refused.sort((a, b) => a.row - b.row);
  return result;
}

/** @param {Shop} shop @param {string[]} numbers */
async function ordersByNumber(shop, numbers) {
  const orders =
    numbers.length === 0
      ? []
      : await shop.db
          .selectFrom('orders')
          .select(['id', 'number', 'status', 'paymentStatus', 'voided', 'tracking'])
          .select('addressSnapshot')
          .where('number', 'in', numbers)
          .execute();
  return new Map(orders.map((order) => [order.number, order]));
}
