/** @import { PromotionRow } from '../../adapters/database/tables/cart.js' */
/** @import { User } from '../../rules/shapes/account.js' */
/** @import { Promotion, PromotionFields } from '../../rules/shapes/promotion.js' */
/** @import { Shop } from '../../shop.js' */
import { isDuplicate, newId } from '../../adapters/database/database.js';
import { pageOf } from '../../adapters/database/paging.js';
import { brokenRule, enforce, notFound, Refusal } from '../../refusals.js';
import { describeOffer } from '../../rules/offers.js';
import { foldCode, promotionRules } from '../../rules/promotions.js';
import { transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { storeCalendar } from './calendar.js';
import { ordersThatCount } from './codes.js';

/** @typedef {import('kysely').Selectable<PromotionRow>} Row */

/** @type {Omit<Row, 'id'>} */
const BLANK = {
  code: null,
  headline: '',
  kind: 'percent',
  value: 0,
  minSubtotalCents: 0,
  startsAt: '',
  endsAt: '',
  maxUses: null,
  maxUsesPerShopper: null,
  showInBanner: false,
  notifiedAt: null,
};

/** @type {(shop: Shop, rows: Row[]) => Promise<Promotion[]>} */
async function forStaff(shop, rows) {
  if (rows.length === 0) return [];
  const { daysOf } = await storeCalendar(shop);
  const counts = await ordersThatCount(shop)
    .select(({ fn }) => ['promotionId', fn.countAll().as('uses')])
    .where(
      'promotionId',
      'in',
      rows.map(({ id }) => id),
    )
    .groupBy('promotionId')
    .execute();
  const uses = new Map(counts.map((count) => [count.promotionId, Number(count.uses)]));
  return rows.map((row) => ({ ...row, ...daysOf(row), uses: uses.get(row.id) ?? 0 }));
}

/** @param {Shop} shop @param {{ limit?: number, cursor?: string }} paging */
export async function listPromotions(shop, paging) {
  const page = await pageOf(shop.db.selectFrom('promotions').selectAll(), paging);
  return { ...page, items: await forStaff(shop, page.items) };
}

/** Inside a transaction, it also locks the row. @param {Shop} shop @param {string} id */
export async function readPromotion(shop, id) {
  const row = await shop.db
    .selectFrom('promotions')
    .selectAll()
    .where('id', '=', id)
    .$if(shop.db.isTransaction, (query) => query.forUpdate())
    .executeTakeFirst();
  if (!row) throw notFound('promotion');
  const [promotion] = await forStaff(shop, [row]);
  return promotion;
}

/** @type {(shop: Shop, draft: Row) => Promise<Row>} */
async function checked(shop, draft) {
  enforce(promotionRules, draft);
  const { instantOf } = await storeCalendar(shop);
  const startsAt = instantOf(draft.startsAt, 'startsAt');
  const endsAt = instantOf(draft.endsAt, 'endsAt');
  if (endsAt <= startsAt) {
    throw brokenRule('invalid_fields', 'The end must come after the start.', 'endsAt');
  }
  const code = foldCode(draft.code ?? '') || null;
  const value = code ? draft.value : 0;
  return { ...draft, code, value, headline: draft.headline.trim(), startsAt, endsAt };
}

/** @param {unknown} error @returns {never} */
function refuseTakenCode(error) {
  if (!isDuplicate(error)) throw error;
  const message = 'Another promotion has that code.';
  throw new Refusal(409, 'code_taken', message, { fields: { code: message } });
}

/** @type {(tx: Shop, staff: User, row: Row, verb: string) => Promise<void>} */
async function logOffer(tx, staff, row, verb) {
  if (!row.code) return;
  await logStaffAction(tx, staff, {
    action: 'price',
    text: `${verb} the code ${row.code}: ${describeOffer(row)}`,
    link: `/staff/promotions/${row.id}`,
  });
}

/** @param {Shop} shop @param {User} staff @param {PromotionFields} fields */
export async function createPromotion(shop, staff, fields) {
  const row = await checked(shop, { ...BLANK, ...fields, id: newId() });
  return transact(shop, async (tx) => {
    await tx.db.insertInto('promotions').values(row).execute().catch(refuseTakenCode);
    await logOffer(tx, staff, row, 'Created');
    return readPromotion(tx, row.id);
  });
}

/** @param {Shop} shop @param {User} staff @param {string} id @param {PromotionFields} changes */
export const changePromotion = (shop, staff, id, changes) =>
  transact(shop, async (tx) => {
    const { firstDay, lastDay, uses, ...before } = await readPromotion(tx, id);
    const row = await checked(tx, { ...before, ...changes });
    await tx.db
      .updateTable('promotions')
      .set(row)
      .where('id', '=', id)
      .execute()
      .catch(refuseTakenCode);
    await logOffer(tx, staff, row, 'Changed');
    return readPromotion(tx, id);
  });
