import { sql } from 'kysely';

/**
 * Each index holds all that its query reads, so that 200,000 orders are counted, searched or
 * summed without a visit to their rows. A query uses an expression only if it spells it alike.
 */
const INDEXES = [
  'orders_standing on orders (status, voided, id, "paymentStatus")',
  'orders_placed on orders ("createdAt", id)',
  `orders_words on orders (id,
    lower(number || ' ' || ("addressSnapshot" ->> 'name') || ' ' || coalesce(tracking, '')))`,
  `orders_sales on orders ("paidAt", voided, status, ("addressSnapshot" ->> 'state'), "subtotalCents",
    "discountCents", "shippingCents", "taxCents", "totalCents", "refundedCents", id)
    where "paidAt" is not null`,
  '"orderLines_ground" on "orderLines" ("orderId") where "groundOnly"',
  'variants_low on variants (stock) where not archived',
  'jobs_failed on jobs (id) where "runAt" is null',
];

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
}
