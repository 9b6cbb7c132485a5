/** An order whose payment the bank took back is no longer a sale. */
import { sql } from 'kysely';

const IS_SALE = `"paidAt" is not null and not voided and status != 'cancelled'
  and "disputeStatus" is distinct from 'lost'`;

const STATEMENTS = [
  'drop index orders_sales',
  'drop index orders_taxed',
  `create index orders_sales on orders ("paidAt", "totalCents", "refundedCents", id) where ${IS_SALE}`,
  `create index orders_taxed on orders ("shipState", "paidAt", "subtotalCents", "discountCents",
    "shippingCents", "taxCents", "totalCents", "refundedCents", id) where ${IS_SALE}`,
  `update "orderLines" set "soldAt" = null
    where "orderId" in (select id from orders where "disputeStatus" = 'lost')`,
];

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
