/** What counts as a sale, for reports. */
/** @import { OrderRow } from '../../adapters/database/tables/orders.js' */
/** @import { Shop } from '../../shop.js' */
import { sql } from 'kysely';
import { prepared } from '../../adapters/database/prepared.js';

/**
 * As the indexes of sales spell it. Money that reached a cancelled order went back, and was never
 * a sale; nor is a payment that the bank took back.
 */
export const IS_SALE = sql`not voided and status != 'cancelled'
  and "disputeStatus" is distinct from 'lost'`.$castTo();

/**
 * What an order line's `soldAt` must be: its order's time of payment, for as long as that is a sale.
 * A whole refund by amount names no lines, yet none of its units stays sold.
 * @type {import('kysely').RawBuilder<string | null>}
 */
export const SOLD_AT = sql`(select "paidAt" from orders where orders.id = "orderLines"."orderId"
  and ${IS_SALE} and ("refundedCents" = 0 or "refundedCents" < "totalCents"))`;

const copyToLines = prepared((db, /** @type {string} */ orderId) =>
  db.updateTable('orderLines').set({ soldAt: SOLD_AT }).where('orderId', '=', orderId),
);

/**
 * Keeps `soldAt` true after a change to an order. A paid order's status never becomes `cancelled`.
 * @type {(tx: Shop, orderId: string, changes: Partial<OrderRow>) => Promise<void>}
 */
export async function dateSoldLines(tx, orderId, { paidAt, voided, disputeStatus, refundedCents }) {
  if (paidAt || voided || disputeStatus || refundedCents !== undefined)
    await copyToLines(tx.db, orderId);
}
