import { setImmediate } from 'node:timers/promises';
import { readStored } from './stored.js';

/** A page is read and written out in one turn, and a shopper's request may wait for several. */
const PAGE_SIZE = 25;

/**
 * The whole catalog, oldest first, a page at a time with room for other work between.
 * @param {import('../../shop.js').Shop} shop
 */
export async function* productPages(shop) {
  for (let after = ''; ; await setImmediate()) {
    const rows = await shop.db
      .selectFrom('products')
      .select('id')
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    after = ids[ids.length - 1];
    yield [...(await readStored(shop, ids)).values()];
  }
}
