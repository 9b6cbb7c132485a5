import { timestamp } from '../../shop.js';
import { limitFault } from './codes.js';

/**
 * Of the public promotions that are running and not used up, the one that ends soonest.
 * @param {import('../../shop.js').Shop} shop
 */
export async function currentBanner(shop) {
  const now = timestamp(shop);
  const running = await shop.db
    .selectFrom('promotions')
    .selectAll()
    .where('showInBanner', '=', true)
    .where('startsAt', '<=', now)
    .where('endsAt', '>', now)
    .orderBy('endsAt')
    .orderBy('id')
    .execute();
  for (const promotion of running) {
    if (!(await limitFault(shop, promotion))) return promotion;
  }
  return null;
}
