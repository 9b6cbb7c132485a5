import { newId } from '../../adapters/database/database.js';
import { timestamp } from '../../shop.js';

/**
 * Tells every process's search index to read these products again. Call it in the transaction
 * that changes a product, its variants, stock, collections or rating.
 * @param {import('../../shop.js').Shop} tx
 * @param {string[]} productIds Empty when only the collections themselves changed.
 */
export async function noteCatalogChange(tx, productIds) {
  await tx.db
    .insertInto('catalogChanges')
    .values({ id: newId(), productIds, createdAt: timestamp(tx) })
    .execute();
  tx.afterCommit(() => tx.events.emit('catalogChanged', productIds));
}
