/** @import { User } from '../../rules/shapes/account.js' */
/** @import { PostalAddress } from '../../rules/shapes/order.js' */
/** @import { Shop } from '../../shop.js' */
import { brokenRule, enforce } from '../../refusals.js';
import {
  canCorrectAddress,
  canCorrectTracking,
  isSameTracking,
  trackingRules,
} from '../../rules/fulfilment.js';
import { STATE_NAMES, stateCodeOf } from '../../rules/states.js';
import { transact } from '../../shop.js';
import { checkShippable } from '../addresses/shippable.js';
import { logStaffAction } from '../audit/staffActions.js';
import { recogniseCarrier } from '../orders/carriers.js';
import { changeOrder } from '../orders/changeOrder.js';
import { announceShipped } from '../orders/news.js';
import { lockOrder, readOrder } from '../orders/readOrders.js';

/**
 * @template {{ userId: string | null }} Order
 * @param {Shop} shop
 * @param {Order} order
 */
async function withEmail(shop, order) {
  const account = await shop.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', order.userId)
    .executeTakeFirst();
  return { ...order, email: account?.email ?? null };
}

/** @param {Shop} shop @param {string} id */
export const readStaffOrder = async (shop, id) => withEmail(shop, await readOrder(shop, id));

/**
 * The state stays, because the tax that was paid follows from it.
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 * @param {PostalAddress} address
 */
export const correctAddress = (shop, staff, id, address) =>
  transact(shop, async (tx) => {
    const order = await lockOrder(tx, id);
    if (!canCorrectAddress(order)) {
      throw brokenRule(
        'wrong_status',
        'Only a paid order that has not shipped can be readdressed.',
      );
    }
    const { state } = order.addressSnapshot;
    if (stateCodeOf(address.state) !== state) {
      throw brokenRule(
        'other_state',
        `Tax was charged for ${STATE_NAMES[state]}. To send it to another state, cancel it and have the shopper order again.`,
        'state',
      );
    }
    const addressSnapshot = await checkShippable(tx, address, order.lines);
    await logStaffAction(tx, staff, {
      action: 'address',
      text: `Corrected the address of order ${order.number}`,
      link: `/staff/orders/${id}`,
    });
    return withEmail(tx, await changeOrder(tx, order, { addressSnapshot }));
  });

/**
 * Sends the shopper the new number, as they hold the wrong one.
 * @param {Shop} shop
 * @param {User} staff
 * @param {string} id
 * @param {string} typed
 */
export const correctTracking = (shop, staff, id, typed) =>
  transact(shop, async (tx) => {
    const tracking = typed.trim();
    enforce(trackingRules, { tracking });
    const order = await lockOrder(tx, id);
    if (!canCorrectTracking(order)) {
      throw brokenRule('wrong_status', 'Only an order that is on its way has tracking to correct.');
    }
    if (isSameTracking(order.tracking, tracking)) return withEmail(tx, order);
    const changed = await changeOrder(tx, order, {
      tracking,
      ...(await recogniseCarrier(tracking)),
    });
    await announceShipped(tx, changed);
    await logStaffAction(tx, staff, {
      action: 'tracking',
      text: `Changed the tracking of order ${order.number} from ${order.tracking} to ${tracking}`,
      link: `/staff/orders/${id}`,
    });
    return withEmail(tx, changed);
  });
