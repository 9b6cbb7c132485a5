import { sql } from 'kysely';

const IS_SALE = `"paidAt" is not null and not voided and status != 'cancelled'`;

/**
 * Each index holds all that its query reads, so that 200,000 orders are counted, searched or
 * summed without a visit to their rows. A query uses a partial index only if it spells the
 * condition alike.
 */
const INDEXES = [
  'orders_placed on orders ("createdAt", id, "searchText")',
  `orders_codes on orders ("promotionId", "userId", status, voided) where "promotionId" is not null`,
  `orders_sales on orders ("paidAt", "totalCents", "refundedCents", id) where ${IS_SALE}`,
  `orders_taxed on orders ("shipState", "paidAt", "subtotalCents", "discountCents", "shippingCents",
    "taxCents", "totalCents", "refundedCents", id) where ${IS_SALE}`,
  '"orderLines_sold" on "orderLines" ("orderId", "productId", qty, "refundedQty")',
  '"orderLines_ground" on "orderLines" ("orderId") where "groundOnly"',
  'variants_low on variants (stock) where not archived',
  'jobs_failed on jobs (id) where "runAt" is null',
];

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
}
