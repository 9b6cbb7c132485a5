/** @import { Shop } from '../../shop.js' */
import { countOf } from '../../adapters/database/paging.js';
import { foldCode, phaseOf } from '../../rules/promotions.js';
import { timestamp } from '../../shop.js';

/** An unpaid order holds a use until it is cancelled. @param {Shop} shop */
export const ordersThatCount = (shop) =>
  shop.db.selectFrom('orders').where('status', '!=', 'cancelled').where('voided', '=', false);

/**
 * Why this shopper has no use of a promotion left, if so. Their own unpaid order is left out,
 * as their next checkout replaces it.
 * @param {Shop} shop
 * @param {{ id: string, maxUses: number | null, maxUsesPerShopper: number | null }} promotion
 * @param {string} [userId]
 */
export async function limitFault(shop, { id, maxUses, maxUsesPerShopper }, userId) {
  const uses = ordersThatCount(shop).where('promotionId', '=', id);
  if (userId && maxUsesPerShopper !== null) {
    const own = uses.where('userId', '=', userId).where('status', '!=', 'pending_payment');
    if ((await countOf(own)) >= maxUsesPerShopper) return "You've already used that code.";
  }
  if (maxUses === null) return null;
  const others = userId
    ? uses.where(({ or, eb }) =>
        or([eb('status', '!=', 'pending_payment'), eb('userId', 'is distinct from', userId)]),
      )
    : uses;
  return (await countOf(others)) >= maxUses ? 'That code has been used up.' : null;
}

/**
 * Finds the promotion that a typed code names, or says why this shopper cannot use it now.
 * @param {Shop} shop
 * @param {string} typed
 * @param {string} [userId]
 */
export async function lookUpCode(shop, typed, userId) {
  const code = foldCode(typed);
  const promotion = await shop.db
    .selectFrom('promotions')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  const phase = promotion && phaseOf(promotion, timestamp(shop));
  // A code that has not started is answered like an unknown one, so that it stays a secret.
  if (!promotion || phase === 'scheduled') return { fault: "That code isn't valid." };
  if (phase === 'ended') return { fault: 'That code has expired.' };
  const fault = await limitFault(shop, promotion, userId);
  return fault ? { fault } : { offer: { ...promotion, code } };
}
