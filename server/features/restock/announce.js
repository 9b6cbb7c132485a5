/** @import { Shop } from '../../shop.js' */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { isPublished } from '../../rules/catalog.js';
import { itemName } from '../../rules/variantChoice.js';
import { timestamp, transact } from '../../shop.js';
import { notifyShopper } from '../notices/notify.js';

/** A shopper who changes their order lets go of its units and takes them again moments later. */
export const RELEASE_SETTLES_SECONDS = 600;
const BATCH_SIZE = 25;
const VARIANTS_AT_ONCE = 250;

/**
 * Tells everyone whose variant is back. It reads the stock itself, so it needs no word from
 * whichever process, import or refund changed it.
 * @param {Shop} shop
 */
export async function announceRestocks(shop) {
  for await (const variant of wantedAndInStock(shop)) {
    if (!isPublished(variant, timestamp(shop))) continue;
    if (variant.stock - variant.held <= (await justReleased(shop, variant.id))) continue;
    const news = {
      kind: /** @type {const} */ ('restock'),
      title: 'Back in stock',
      text: `${itemName(variant)} is back in stock.`,
      link: `/products/${variant.productId}?variant=${variant.id}`,
    };
    while (await tellBatch(shop, variant.id, news)) await yieldToRequests();
  }
}

/** In short queries, as shoppers may be waiting for thousands of variants. @param {Shop} shop */
async function* wantedAndInStock({ db }) {
  const wanted = db.selectFrom('restockAlerts').select('variantId').distinct().orderBy('variantId');
  for (let after = ''; ; await yieldToRequests()) {
    const rows = await wanted.where('variantId', '>', after).limit(VARIANTS_AT_ONCE).execute();
    if (rows.length === 0) return;
    const ids = rows.map(({ variantId }) => variantId);
    after = ids[ids.length - 1];
    yield* await db
      .selectFrom('variants')
      .innerJoin('products', 'products.id', 'productId')
      .select(['variants.id', 'productId', 'label', 'stock', 'held'])
      .select(['title', 'status', 'publishAt'])
      .where('variants.id', 'in', ids)
      .whereRef('stock', '>', 'held')
      .where('archived', '=', false)
      .execute();
  }
}

/**
 * The units that unpaid orders gave up too recently to count as back, less those held since.
 * @type {(shop: Shop, variantId: string) => Promise<number>}
 */
async function justReleased(shop, variantId) {
  const moves = await shop.db
    .selectFrom('stockMoves')
    .select(['reason', 'heldChange'])
    .where('variantId', '=', variantId)
    .where('reason', 'in', ['held', 'released'])
    .where('createdAt', '>', timestamp(shop, -RELEASE_SETTLES_SECONDS))
    .orderBy('id')
    .execute();
  return moves.reduce((loose, { heldChange }) => Math.max(0, loose - heldChange), 0);
}

/**
 * Deleting an alert is what claims it, so two processes never tell one shopper twice.
 * @param {Shop} shop
 * @param {string} variantId
 * @param {import('../notices/notify.js').News} news
 * @returns {Promise<boolean>} Whether more may be waiting.
 */
const tellBatch = (shop, variantId, news) =>
  transact(shop, async (tx) => {
    const longestWaiting = tx.db
      .selectFrom('restockAlerts')
      .select('id')
      .where('variantId', '=', variantId)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    const claimed = await tx.db
      .deleteFrom('restockAlerts')
      .where('id', 'in', longestWaiting)
      .returning('userId')
      .execute();
    for (const { userId } of claimed) await notifyShopper(tx, userId, news);
    return claimed.length >= BATCH_SIZE;
  });
