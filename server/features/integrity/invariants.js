/**
 * What must hold in the store's own tables. Each rule is one statement, so it sees one moment
 * of a store that is selling.
 * @import { RawBuilder } from 'kysely'
 * @import { Shop } from '../../shop.js'
 */
import { sql } from 'kysely';
import { SOLD_AT } from '../orders/sales.js';

const MAX_NAMED = 100;

/** @typedef {Record<string, string | number>} Breach */
/** @typedef {{ breaches: RawBuilder<unknown>, say: (breach: Breach) => string }} Invariant */

const variantName = (/** @type {Breach} */ { title, label, id }) => `${title}, ${label} (${id})`;

/** @type {Invariant[]} */
const INVARIANTS = [
  {
    breaches: sql`
      select v.id, p.title, v.label, v.stock, v.held,
        coalesce(m.stock, 0) as "loggedStock", coalesce(m.held, 0) as "loggedHeld"
      from variants v
      join products p on p.id = v."productId"
      left join (
        select "variantId", sum("stockChange") as stock, sum("heldChange") as held
        from "stockMoves" group by "variantId"
      ) m on m."variantId" = v.id
      where v.stock != coalesce(m.stock, 0) or v.held != coalesce(m.held, 0)
        or v.held < 0 or v.stock < v.held`,
    say: (v) =>
      `${variantName(v)} has ${v.stock} in stock and ${v.held} held, but its movements add up to ${v.loggedStock} and ${v.loggedHeld}.`,
  },
  {
    breaches: sql`
      select v.id, p.title, v.label, v.held, coalesce(unpaid.qty, 0) as ordered
      from variants v
      join products p on p.id = v."productId"
      left join (
        select l."variantId", sum(l.qty) as qty
        from orders o join "orderLines" l on l."orderId" = o.id
        where o.status = 'pending_payment' group by l."variantId"
      ) unpaid on unpaid."variantId" = v.id
      where v.held != coalesce(unpaid.qty, 0)`,
    say: (v) => `${variantName(v)} has ${v.held} held, but unpaid orders hold ${v.ordered}.`,
  },
  {
    breaches: sql`
      select o.number, sum(units.sold) as sold, sum(units.taken) as taken
      from (
        select "orderId", "variantId", 0 as sold, -"stockChange" as taken
        from "stockMoves" where "orderId" is not null
        union all
        select l."orderId", l."variantId", l.qty - l."restockedQty", 0
        from "orderLines" l join orders o on o.id = l."orderId"
        where o.status not in ('pending_payment', 'cancelled')
      ) units
      join orders o on o.id = units."orderId"
      group by o.number, units."variantId"
      having sum(units.sold) != sum(units.taken)`,
    say: (o) => `Order ${o.number} sold ${o.sold} of an item, but took ${o.taken} from stock.`,
  },
  {
    breaches: sql`
      select o.number
      from orders o left join "orderLines" l on l."orderId" = o.id
      group by o.id
      having o."totalCents" != o."subtotalCents" - o."discountCents" + o."shippingCents" + o."taxCents"
        or o."subtotalCents" != coalesce(sum(l.qty * l."unitPriceCents"), -1)
        or o."discountCents" != sum(l."discountCents")
        or o."taxCents" < sum(l."taxCents")`,
    say: (o) => `Order ${o.number} has totals that do not add up from its lines.`,
  },
  {
    breaches: sql`
      select o.number from orders o join "orderLines" l on l."orderId" = o.id
      where l."refundedQty" > l.qty or l."restockedQty" > l.qty`,
    say: (o) => `Order ${o.number} has more units refunded or restocked than it had.`,
  },
  {
    breaches: sql`
      select distinct o.number from "orderLines" join orders o on o.id = "orderId"
      where "soldAt" is distinct from ${SOLD_AT}`,
    say: (o) => `Order ${o.number} has lines that best sellers count wrongly.`,
  },
  {
    breaches: sql`
      select o.number, o."totalCents", o."refundedCents", coalesce(sum(r."amountCents"), 0) as listed
      from orders o
      left join refunds r on r."orderId" = o.id and r.status in ('pending', 'succeeded')
      group by o.id
      having o."refundedCents" != coalesce(sum(r."amountCents"), 0)
        or o."refundedCents" > o."totalCents"`,
    say: (o) =>
      `Order ${o.number} shows ${o.refundedCents} of ${o.totalCents} cents refunded, and its refunds add up to ${o.listed}.`,
  },
  {
    breaches: sql`
      select number, status, "paymentStatus" from orders
      where ("paidAt" is null) != ("paymentStatus" = 'unpaid')
        or ("paidAt" is null and status not in ('pending_payment', 'cancelled'))
        or ("paidAt" is not null and status = 'pending_payment')
        or ("paidAt" is not null and "totalCents" > 0 and "paymentRef" is null)
        or (("shippedAt" is not null and tracking is not null) != (status in ('shipped', 'delivered')))
        or (("deliveredAt" is not null) != (status = 'delivered'))`,
    say: (o) =>
      `Order ${o.number} is ${o.status} and ${o.paymentStatus}, which its payment, dates or tracking contradict.`,
  },
  {
    breaches: sql`
      select min(number) as first, max(number) as last from orders
      where status = 'pending_payment' group by "userId" having count(*) > 1`,
    say: (o) => `Orders ${o.first} and ${o.last} are both one shopper's, and both unpaid.`,
  },
];

/** @type {(shop: Shop) => Promise<string[]>} */
export async function brokenInvariants(shop) {
  const problems = [];
  for (const { breaches, say } of INVARIANTS) {
    const { rows } = await sql`${breaches} limit ${MAX_NAMED}`.execute(shop.db);
    problems.push(.../** @type {Breach[]} */ (rows).map(say));
  }
  return problems;
}
