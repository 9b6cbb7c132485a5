/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Shop } from '../../shop.js' */
import { brokenRule } from '../../refusals.js';

/** The order lines that entitle their buyers to review. @param {Shop} shop */
export const deliveredLines = (shop) =>
  shop.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select('orders.id')
    .where('orders.deliveredAt', 'is not', null)
    .where('orders.voided', '=', false);

/** @type {(shop: Shop, user: User, productId: string) => Promise<boolean>} */
export async function canReview(shop, user, productId) {
  if (user.isStaff) return false;
  const line = await deliveredLines(shop)
    .where('orders.userId', '=', user.id)
    .where('orderLines.productId', '=', productId)
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}

/** @type {(shop: Shop, user: User, productId: string) => Promise<void>} */
export async function requireEligible(shop, user, productId) {
  if (await canReview(shop, user, productId)) return;
  throw user.isStaff
    ? brokenRule('staff_review', "Staff can't review the store's products.")
    : brokenRule('not_delivered', 'You can review this once your order has been delivered.');
}
