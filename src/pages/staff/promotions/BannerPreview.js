/** @import { PromotionDraft } from './promotionDraft' */
import moment from 'moment';
import { foldCode } from '../../../../server/rules/promotions.js';
import { DAY_FORMAT } from '../../../components/DateField';
import { Section } from '../../../components/Layout';
import { PromotionBanner } from '../../home/PromotionBanner';
import { faultsOf, toFields } from './promotionDraft';

/** The banner on Home, as soon as enough is typed to make one. @param {{ draft: PromotionDraft }} props */
export function BannerPreview({ draft }) {
  const {
    showInBanner,
    code = null,
    headline = '',
    kind = 'percent',
    value = 0,
    minSubtotalCents = 0,
  } = toFields(draft);
  const dayAfter = moment(draft.endsAt, DAY_FORMAT, true).add(1, 'day');
  if (!showInBanner || !dayAfter.isValid() || Object.keys(faultsOf(draft)).length > 0) return null;
  const offer = { code: code && foldCode(code), kind, value, minSubtotalCents };
  return (
    <Section title="On Home">
      <PromotionBanner
        isPreview
        promotion={{ ...offer, id: '', headline, endsAt: dayAfter.toISOString() }}
      />
    </Section>
  );
}
