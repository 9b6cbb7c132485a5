/** @import { Promotion } from '../../rules/shapes/promotion.js' */
/** @import { Shop } from '../../shop.js' */
import { brokenRule, conflict } from '../../refusals.js';
import { describeOffer } from '../../rules/offers.js';
import { phaseOf } from '../../rules/promotions.js';
import { timestamp, transact } from '../../shop.js';
import { logStaffAction } from '../audit/staffActions.js';
import { broadcast } from '../notices/broadcast.js';
import { readStoreSettings } from '../store/storeSettings.js';
import { storeCalendar } from './calendar.js';
import { readPromotion } from './promotions.js';

/** @type {(shop: Shop, promotion: Promotion) => Promise<{ title: string, text: string }>} */
async function wordingOf(shop, promotion) {
  const { code, headline, startsAt, lastDay } = promotion;
  const { name } = await readStoreSettings(shop);
  if (!code) return { title: name, text: headline };
  const { spell } = await storeCalendar(shop);
  const from =
    phaseOf(promotion, timestamp(shop)) === 'scheduled' ? `from ${spell(startsAt)} ` : '';
  return {
    title: headline || name,
    text: `${describeOffer(promotion)} with code ${code}, ${from}through ${spell(lastDay)}.`,
  };
}

/**
 * Claims `notifiedAt` on the locked row, in the transaction that queues the sending,
 * so two taps cannot both send.
 * @param {Shop} shop
 * @param {import('../../rules/shapes/account.js').User} staff
 * @param {string} id
 */
export const announcePromotion = (shop, staff, id) =>
  transact(shop, async (tx) => {
    const promotion = await readPromotion(tx, id);
    if (promotion.notifiedAt) throw conflict('already_sent', 'This notification was already sent.');
    const notifiedAt = timestamp(tx);
    if (phaseOf(promotion, notifiedAt) === 'ended') {
      throw brokenRule('promotion_ended', 'This promotion has ended.');
    }
    await tx.db.updateTable('promotions').set({ notifiedAt }).where('id', '=', id).execute();
    await broadcast(tx, { id, ...(await wordingOf(tx, promotion)), link: '/' });
    await logStaffAction(tx, staff, {
      action: 'send',
      text: `Sent the notification for ${promotion.code ?? promotion.headline}`,
      link: `/staff/promotions/${id}`,
    });
    return { ...promotion, notifiedAt };
  });
