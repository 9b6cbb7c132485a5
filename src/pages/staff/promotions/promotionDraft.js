/** @import { Promotion, PromotionFields } from '../../../../server/rules/shapes/promotion.js' */
import { fieldErrors } from '../../../../server/rules/fields.js';
import { promotionRules } from '../../../../server/rules/promotions.js';
import { DAY_FORMAT } from '../../../components/DateField';
import { storeClock } from '../storeClock';
import { dollarsText, typedCents, typedNumber } from '../typed';

const USUAL_DAYS = 7;

/**
 * A promotion as its form holds it.
 * @param {Promotion | undefined} saved
 * @param {string} timeZone
 */
export const toDraft = (saved, timeZone) => ({
  offer: /** @type {'percent' | 'fixed' | 'none'} */ (
    saved?.code === null ? 'none' : (saved?.kind ?? 'percent')
  ),
  code: saved?.code ?? '',
  headline: saved?.headline ?? '',
  value: saved?.value ? (saved.kind === 'fixed' ? dollarsText : String)(saved.value) : '',
  minSubtotalCents: dollarsText(saved?.minSubtotalCents || null),
  startsAt: saved?.firstDay ?? storeClock(Date.now(), timeZone).format(DAY_FORMAT),
  endsAt:
    saved?.lastDay ??
    storeClock(Date.now(), timeZone)
      .add(USUAL_DAYS - 1, 'days')
      .format(DAY_FORMAT),
  maxUses: String(saved?.maxUses ?? ''),
  maxUsesPerShopper: String(saved?.maxUsesPerShopper ?? ''),
  showInBanner: saved?.showInBanner ?? null,
});

/** @typedef {ReturnType<typeof toDraft>} PromotionDraft */

/** @type {(draft: PromotionDraft) => PromotionFields} */
export function toFields({ offer, headline, startsAt, endsAt, ...draft }) {
  // An announcement is of no use unless it is shown.
  if (offer === 'none') return { code: null, headline, startsAt, endsAt, showInBanner: true };
  return {
    code: draft.code,
    headline,
    kind: offer,
    value: (offer === 'fixed' ? typedCents : typedNumber)(draft.value) ?? 0,
    minSubtotalCents: typedCents(draft.minSubtotalCents) ?? 0,
    startsAt,
    endsAt,
    maxUses: typedNumber(draft.maxUses),
    maxUsesPerShopper: typedNumber(draft.maxUsesPerShopper),
    showInBanner: draft.showInBanner ?? false,
  };
}

/** @param {PromotionDraft} draft */
export function faultsOf(draft) {
  const needsCode = draft.offer !== 'none';
  const lacksCode = needsCode && !draft.code.trim();
  // With a stand-in for a missing code, the other fields are still judged as a discount's.
  const faults =
    fieldErrors(promotionRules, toFields(lacksCode ? { ...draft, code: 'CODE' } : draft)) ?? {};
  if (lacksCode) faults.code = 'Enter the code that shoppers will type.';
  if (needsCode && draft.showInBanner === null) faults.showInBanner = 'Choose public or private.';
  return faults;
}
