/** @import { Order } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { addressLines } from '../../rules/address.js';
import { formatCents } from '../../rules/money.js';
import { itemName } from '../../rules/variantChoice.js';
import { alertStaff } from '../notices/alerts.js';
import { notifyShopper, notifyStaff } from '../notices/notify.js';

/** @typedef {Pick<Order, 'id' | 'number'>} Named */

const shopperLink = (/** @type {Named} */ order) => `/orders/${order.id}`;
export const staffLink = (/** @type {Named} */ order) => `/staff/orders/${order.id}`;

/** @param {Order} order */
function receipt(order) {
  const items = order.lines.map(
    (line) => `${line.qty} × ${itemName(line)}: ${formatCents(line.qty * line.unitPriceCents)}`,
  );
  const totals = [
    `Subtotal: ${formatCents(order.subtotalCents)}`,
    order.discountCents > 0 && `Discount: ${formatCents(-order.discountCents)}`,
    `Shipping: ${order.shippingCents > 0 ? formatCents(order.shippingCents) : 'Free'}`,
    `Tax: ${formatCents(order.taxCents)}`,
    `Total: ${formatCents(order.totalCents)}`,
    order.isTest && 'This is a test order. No card was charged.',
  ];
  const address = ['Shipping to', ...addressLines(order.addressSnapshot)];
  return [items, totals, address].map((rows) => rows.filter(Boolean).join('\n')).join('\n\n');
}

/** @type {(tx: Shop, order: Order) => Promise<void>} */
export async function announcePaid(tx, order) {
  const total = formatCents(order.totalCents);
  await notifyShopper(tx, order.userId, {
    kind: 'receipt',
    title: `Your receipt for order ${order.number}`,
    text: `Thank you! Order ${order.number} is paid: ${total}.`,
    link: shopperLink(order),
    details: receipt(order),
  });
  await notifyStaff(tx, {
    kind: 'new_order',
    title: `New order ${order.number}`,
    text: `Order ${order.number} came in, for ${total}.`,
    link: staffLink(order),
  });
}

/** @type {(tx: Shop, order: Order) => Promise<void>} */
export const announceShipped = (tx, order) =>
  notifyShopper(tx, order.userId, {
    kind: 'shipped',
    title: `Order ${order.number} is on its way`,
    text: `Order ${order.number} has shipped${order.carrier ? ` with ${order.carrier}` : ''}.`,
    link: shopperLink(order),
    details: [`Tracking number: ${order.tracking}`, order.trackingUrl].filter(Boolean).join('\n'),
  });

/** @type {(tx: Shop, order: Order, refund: { kind: string, amountCents: number }) => Promise<void>} */
export async function announceRefund(tx, order, { kind, amountCents }) {
  /** @type {Record<string, string>} */
  const causes = {
    cancel: `Order ${order.number} is cancelled.`,
    late: `Your payment arrived after order ${order.number} had been cancelled.`,
  };
  const cause = causes[kind] ?? `We refunded you for order ${order.number}.`;
  if (amountCents === 0 && kind !== 'cancel') return;
  const isMoney = amountCents > 0;
  await notifyShopper(tx, order.userId, {
    kind: 'refunded',
    title: isMoney ? `Your refund for order ${order.number}` : `Order ${order.number} is cancelled`,
    text: isMoney ? `${cause} ${formatCents(amountCents)} is going back to your card.` : cause,
    link: shopperLink(order),
    details: isMoney ? 'A refund usually shows on your statement in 5 to 10 days.' : undefined,
  });
}

/**
 * @param {Shop} tx
 * @param {Named} order
 * @param {string} key Names the problem, so that it is raised once.
 * @param {string} problem
 */
export const alertAbout = (tx, order, key, problem) =>
  alertStaff(tx, {
    key: `order ${order.id} ${key}`,
    text: `Order ${order.number}: ${problem}`,
    link: staffLink(order),
  });
