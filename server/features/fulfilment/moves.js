/** @import { Moves, MovesDone } from '../../rules/shapes/fulfilment.js' */
/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { batchesOf } from '../../batches.js';
import { brokenRule, Refusal } from '../../refusals.js';
import { isSameTracking, spreadsheetFault, tabOf } from '../../rules/fulfilment.js';
import { transact } from '../../shop.js';
import { advanceOrder } from '../orders/advance.js';
import { lockOrder } from '../orders/readOrders.js';

/** Enough to share a commit, and few enough to leave database connections for shoppers. */
const AT_ONCE = 4;

/**
 * Moves each order by itself, so that one refusal holds up no other. Shipping takes a paid
 * order through both steps. An order that is already there counts as moved, so a retry is safe.
 * @param {Shop} shop
 * @param {Moves} moves
 * @returns {Promise<MovesDone>}
 */
export async function moveOrders(shop, { status, orders }) {
  /** @type {MovesDone['refused']} */
  const refused = [];
  for (const batch of batchesOf(orders, AT_ONCE)) {
    const faults = await Promise.all(batch.map((order) => faultOfMove(shop, status, order)));
    refused.push(...faults.filter((fault) => fault !== null));
    await yieldToOthers();
  }
  return { moved: orders.length - refused.length, refused };
}

/**
 * @param {Shop} shop
 * @param {Moves['status']} status
 * @param {Moves['orders'][number]} move
 */
async function faultOfMove(shop, status, { id, tracking }) {
  /** @type {string | null} */
  let number = null;
  try {
    await transact(shop, async (tx) => {
      const order = await lockOrder(tx, id);
      number = order.number;
      if (order.status === status && (!tracking || isSameTracking(order.tracking, tracking)))
        return;
      if (tabOf(order) === 'on_hold') {
        throw brokenRule(
          'on_hold',
          'This order is on hold, for a refund or a dispute. Open it to decide.',
        );
      }
      const fault = tracking && spreadsheetFault(tracking);
      if (fault) throw brokenRule('mangled_tracking', fault);
      if (status === 'shipped' && order.status === 'paid') {
        await advanceOrder(tx, id, { status: 'fulfilling' });
      }
      await advanceOrder(tx, id, { status, tracking });
    });
    return null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id, number, message: error.message };
  }
}
