/** @import { Delivery, StockEdit } from '../../rules/shapes/catalogEdits.js' */
/** @import { Shop } from '../../shop.js' */
import { pruneUpTo } from '../../adapters/database/pruning.js';
import { brokenRule, conflict, malformed, notFound } from '../../refusals.js';
import { stockCountFault } from '../../rules/catalog.js';
import { counted } from '../../rules/wording.js';
import { DAY_SECONDS, timestamp, transact } from '../../shop.js';
import { readStockItem } from './levels.js';
import { moveStock } from './moves.js';

const DELIVERY_MEMORY_SECONDS = 30 * DAY_SECONDS;

/**
 * @param {Shop} tx
 * @param {string[]} ids Without repeats.
 */
async function lockLevels(tx, ids) {
  const levels = await tx.db
    .selectFrom('variants')
    .select(['id', 'stock', 'held'])
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (levels.length < ids.length) throw notFound('variant');
  return levels;
}

/**
 * @param {number} stock What it would become.
 * @param {number} held
 * @param {string} [field]
 */
function checkLevel(stock, held, field) {
  if (held > 0 && stock < held) {
    const reason = `Stock can't go below the ${counted(held, 'unit')} held in unpaid orders.`;
    throw brokenRule('below_held', reason, field);
  }
  const fault = stockCountFault(stock);
  if (fault) throw brokenRule('stock_out_of_range', fault, field);
}

/**
 * Changes one variant's stock by an amount, or to a count.
 * @param {Shop} shop
 * @param {string} staffId
 * @param {string} variantId
 * @param {StockEdit} edit
 */
export async function editStock(shop, staffId, variantId, { change, count, lastSeen }) {
  const isCount = count !== undefined;
  if (isCount ? change !== undefined || lastSeen === undefined : change === undefined) {
    throw malformed('Send either `change`, or `count` with `lastSeen`.');
  }
  await transact(shop, async (tx) => {
    const [{ stock, held }] = await lockLevels(tx, [variantId]);
    if (isCount && lastSeen !== stock) {
      const reason = `Stock went from ${lastSeen} to ${stock} while you counted. Check the count and save again.`;
      throw conflict('stale_count', reason, { stock });
    }
    const stockChange = isCount ? count - stock : Number(change);
    checkLevel(stock + stockChange, held, isCount ? 'count' : 'change');
    const reason = isCount || stockChange <= 0 ? 'counted' : 'received';
    await moveStock(tx, [{ variantId, stockChange }], { reason, staffId });
  });
  return readStockItem(shop, variantId);
}

/**
 * Adds a whole delivery or none of it, once for each uuid.
 * @param {Shop} shop
 * @param {string} staffId
 * @param {Delivery} delivery
 */
export function receiveDelivery(shop, staffId, { uuid, lines }) {
  /** @type {Map<string, number>} */
  const units = new Map();
  for (const { variantId, qty } of lines) units.set(variantId, (units.get(variantId) ?? 0) + qty);

  return transact(shop, async (tx) => {
    const isNew = await tx.db
      .insertInto('stockDeliveries')
      .values({ id: uuid, createdAt: timestamp(tx) })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return { wasReceivedBefore: true };
    for (const { id, stock, held } of await lockLevels(tx, [...units.keys()])) {
      checkLevel(stock + Number(units.get(id)), held);
    }
    const moves = [...units].map(([variantId, stockChange]) => ({ variantId, stockChange }));
    await moveStock(tx, moves, { reason: 'received', staffId });
    return { wasReceivedBefore: false };
  });
}

/** @param {Shop} shop */
export const forgetOldDeliveries = (shop) =>
  pruneUpTo(
    shop.db,
    { table: 'stockDeliveries', column: 'createdAt' },
    timestamp(shop, -DELIVERY_MEMORY_SECONDS),
  );
