/** @import { Paperwork, PickList, PickListQuery } from '../../rules/shapes/fulfilment.js' */
/** @import { Order } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { toCsv } from '../../adapters/spreadsheet/writeCsv.js';
import { brokenRule } from '../../refusals.js';
import { MAX_ORDERS_AT_ONCE } from '../../rules/fulfilment.js';
import { withLines } from '../orders/readOrders.js';
import { readStoreSettings } from '../store/storeSettings.js';
import { ordersIn } from './board.js';
import { packingSlipsHtml, pickListHtml } from './printouts.js';

/** Units that were refunded before packing stay on the shelf. @param {Order} order */
const withoutRefunded = (order) => ({
  ...order,
  lines: order.lines
    .map((line) => ({ ...line, qty: line.qty - line.refundedQty }))
    .filter((line) => line.qty > 0),
});

/**
 * @param {Shop} shop
 * @param {ReturnType<typeof ordersIn>} query
 */
async function readToPack(shop, query) {
  const rows = await query.selectAll().orderBy('id').execute();
  return (await withLines(shop, rows)).map(withoutRefunded).filter(({ lines }) => lines.length > 0);
}

/** @param {Shop} shop @param {string[]} orderIds */
const linesToPick = (shop, orderIds) =>
  shop.db
    .selectFrom('orderLines')
    .select(['variantId as id', 'sku', 'title', 'label', 'imageUrl', 'groundOnly'])
    .select(['orderId', 'qty', 'refundedQty'])
    .where('orderId', 'in', orderIds)
    .whereRef('refundedQty', '<', 'qty')
    .orderBy('orderId')
    .execute();

const bySku = new Intl.Collator('en-US', { numeric: true }).compare;

/**
 * What to fetch from the shelves for the oldest orders that wait. Variants are told apart by id,
 * as SKUs can be blank or repeated.
 * @param {Shop} shop
 * @param {PickListQuery} asked
 * @returns {Promise<PickList>}
 */
export async function pickList(shop, { tab }) {
  const waiting = ordersIn(shop, tab ? [tab] : ['paid', 'fulfilling']);
  const oldest = await waiting
    .select('id')
    .orderBy('id')
    .limit(MAX_ORDERS_AT_ONCE + 1)
    .execute();
  const orderIds = oldest.slice(0, MAX_ORDERS_AT_ONCE).map(({ id }) => id);
  const lines = orderIds.length > 0 ? await linesToPick(shop, orderIds) : [];
  const orderCount = new Set(lines.map(({ orderId }) => orderId)).size;

  /** @type {Map<string, PickList['items'][number]>} */
  const sums = new Map();
  for (const line of lines) {
    const sum = sums.get(line.id) ?? { ...line, qty: 0, orders: 0 };
    sum.qty += line.qty - line.refundedQty;
    sum.orders += 1;
    sums.set(line.id, sum);
  }
  const items = [...sums.values()].sort(
    (a, b) =>
      Number(!a.sku) - Number(!b.sku) ||
      bySku(a.sku, b.sku) ||
      bySku(a.title, b.title) ||
      bySku(a.label, b.label),
  );
  return {
    items,
    orders: orderCount,
    hasMoreOrders: oldest.length > orderIds.length,
    html: pickListHtml(items, orderCount),
  };
}

/**
 * @param {Shop} shop
 * @param {string[]} orderIds
 * @param {(orders: Order[]) => Promise<string>} write
 * @returns {Promise<Paperwork>}
 */
async function paperwork(shop, orderIds, write) {
  const chosen = ordersIn(shop, ['paid', 'fulfilling']).where('id', 'in', orderIds);
  const orders = await readToPack(shop, chosen);
  if (orders.length === 0) throw brokenRule('nothing_to_pack', 'None of those is to be packed.');
  const leftOut = new Set(orderIds).size - orders.length;
  return { text: await write(orders), orders: orders.length, leftOut };
}

/** @type {(shop: Shop, orderIds: string[]) => Promise<Paperwork>} */
export const packingSlips = (shop, orderIds) =>
  paperwork(shop, orderIds, async (orders) =>
    packingSlipsHtml(orders, await readStoreSettings(shop)),
  );

/** @type {[title: string, cell: (order: Order) => string | number | null | undefined][]} */
const ADDRESS_COLUMNS = [
  ['Order Number', (order) => order.number],
  ['Name', (order) => order.addressSnapshot.name],
  ['Address Line 1', (order) => order.addressSnapshot.line1],
  ['Address Line 2', (order) => order.addressSnapshot.line2],
  ['City', (order) => order.addressSnapshot.city],
  ['State', (order) => order.addressSnapshot.state],
  ['ZIP', (order) => order.addressSnapshot.zip],
  ['Country', () => 'US'],
  ['Items', (order) => order.lines.reduce((units, line) => units + line.qty, 0)],
  ['Ground Only', (order) => (order.lines.some((line) => line.groundOnly) ? 'Yes' : 'No')],
  // Left blank, so that the same file can come back with the numbers filled in.
  ['Tracking Number', () => ''],
];

/** @type {(shop: Shop, orderIds: string[]) => Promise<Paperwork>} */
export const addressFile = (shop, orderIds) =>
  paperwork(shop, orderIds, (orders) =>
    toCsv([
      ADDRESS_COLUMNS.map(([title]) => title),
      ...orders.map((order) => ADDRESS_COLUMNS.map(([, cell]) => cell(order))),
    ]),
  );
