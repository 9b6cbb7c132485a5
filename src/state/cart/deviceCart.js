/** The cart as this device keeps it, and what each event does to it. Pure. */
/** @import { CartAdjustment, CartChange, CartLine } from '../../../server/rules/shapes/cart.js' */
/** @import { Offer } from '../../../server/rules/shapes/promotion.js' */
import { applyEdits, describeAdjustment } from '../../../server/rules/cart.js';
import { itemName } from '../../../server/rules/variantChoice.js';

/**
 * @typedef {import('../../../server/rules/cart.js').Line
 *   & Pick<CartLine, 'title' | 'label' | 'imageUrl' | 'groundOnly'>} Line
 * @typedef {CartChange & { items: Line[] }} Change `items` let added lines show before the server answers.
 */

/**
 * @typedef {object} DeviceCart
 * @property {string | null} ownerId Null for a guest's. It outlasts an expired session.
 * @property {string} mergeUuid Chosen ahead, so that tabs which sign in together send one merge.
 * @property {Line[]} lines A guest's own, or an account's as the server last gave them.
 * @property {Change[]} queue Not yet confirmed by the server, oldest first.
 * @property {Record<string, Change[]>} parked Queues of accounts whose session expired.
 * @property {Offer | null} offer
 * @property {string[]} notes What the server cut, until the shopper dismisses it.
 * @property {string | null} payingOrderId An order that may have been charged without our hearing.
 */

/**
 * @typedef {(
 *   | { type: 'opened', userId?: string }
 *   | { type: 'signedOut' }
 *   | { type: 'edited', change: Change }
 *   | { type: 'answered', uuid: string, lines?: Line[], adjustments?: CartAdjustment[] }
 *   | { type: 'loaded', ownerId: string, lines: Line[] }
 *   | { type: 'repriced', lines: Line[] }
 *   | { type: 'set', values: Partial<Pick<DeviceCart, 'offer' | 'notes' | 'payingOrderId'>> }
 * )} CartEvent
 */

/** @type {(mergeUuid: string) => DeviceCart} */
export const emptyCart = (mergeUuid) => ({
  ownerId: null,
  mergeUuid,
  lines: [],
  queue: [],
  parked: {},
  offer: null,
  notes: [],
  payingOrderId: null,
});

/** Takes newer prices and stock, and keeps what the shopper chose. @type {(lines: Line[], news: Line[]) => Line[]} */
const withNews = (lines, news) =>
  lines.map((line) => {
    const fresh = news.find(({ variantId }) => variantId === line.variantId);
    if (!fresh) return line;
    if (!fresh.isOnSale) return { ...line, isOnSale: false };
    return { ...fresh, qty: line.qty, priceCentsAtAdd: line.priceCentsAtAdd };
  });

/** @param {Line[]} lines @param {Change} change */
export const applyChange = (lines, { edits, items }) =>
  applyEdits(withNews(lines, items), edits, items);

/** What the shopper sees: the confirmed lines with every waiting change. @param {DeviceCart} cart */
export const shownLines = ({ lines, queue }) =>
  queue.reduce((shown, change) => applyChange(shown, change).lines, lines);

/** @type {(cart: DeviceCart, userId: string) => DeviceCart} */
function handTo(cart, userId) {
  const { [userId]: resumed = [], ...parked } = cart.parked;
  if (cart.ownerId) {
    if (cart.queue.length > 0) parked[cart.ownerId] = cart.queue;
    return { ...emptyCart(cart.mergeUuid), ownerId: userId, queue: resumed, parked };
  }
  /** @type {Change} */
  const merge = {
    uuid: cart.mergeUuid,
    items: cart.lines,
    edits: cart.lines.map(({ variantId, qty, priceCentsAtAdd }) => ({
      op: 'add',
      variantId,
      qty,
      seenPriceCents: priceCentsAtAdd,
    })),
  };
  const queue = cart.lines.length > 0 ? [...resumed, merge] : resumed;
  return { ...cart, ownerId: userId, lines: [], queue, parked };
}

/** @type {(cart: DeviceCart, answer: Extract<CartEvent, { type: 'answered' }>) => DeviceCart} */
function takeAnswer(cart, { uuid, lines = cart.lines, adjustments = [] }) {
  const [sent, ...queue] = cart.queue;
  // Another tab has had this answer already, and perhaps a later one.
  if (sent?.uuid !== uuid) return cart;
  const known = [...lines, ...sent.items, ...cart.lines];
  const notes = adjustments.map((adjustment) => {
    const line = known.find(({ variantId }) => variantId === adjustment.variantId);
    return describeAdjustment(adjustment, line ? itemName(line) : 'An item');
  });
  return { ...cart, lines, queue, notes: [...new Set([...cart.notes, ...notes])] };
}

/**
 * @param {DeviceCart} cart
 * @param {CartEvent & { id: string }} event `id` is a fresh uuid.
 * @returns {DeviceCart}
 */
export function applyEvent(cart, event) {
  switch (event.type) {
    case 'opened':
      return event.userId && event.userId !== cart.ownerId ? handTo(cart, event.userId) : cart;
    case 'signedOut':
      return { ...emptyCart(event.id), parked: cart.parked };
    case 'edited':
      return cart.ownerId
        ? { ...cart, queue: [...cart.queue, event.change] }
        : { ...cart, lines: applyChange(cart.lines, event.change).lines };
    case 'answered':
      return takeAnswer(cart, event);
    case 'loaded':
      // A waiting change may be in these lines already, and would then show twice.
      return event.ownerId === cart.ownerId && cart.queue.length === 0
        ? { ...cart, lines: event.lines }
        : cart;
    case 'repriced':
      return { ...cart, lines: withNews(cart.lines, event.lines) };
    case 'set':
      return { ...cart, ...event.values };
  }
}
