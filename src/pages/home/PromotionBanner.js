import { describeOffer } from '../../../server/rules/offers.js';
import { Column, Row } from '../../components/Layout';
import { MONTHS } from '../../components/months';
import { Patch } from '../../components/Patch';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useCartActions, useOfferCode } from '../../state/cart/useCart';

const NO_BREAK = '\u00a0';

/**
 * @param {{ promotion: import('../../../server/rules/shapes/promotion.js').Banner, isPreview?: boolean }} props
 *   A preview's code may not exist yet, so a tap on it does nothing.
 */
export function PromotionBanner({ promotion, isPreview }) {
  const styles = useStyles();
  const { code, headline, endsAt } = promotion;
  const offer = code ? describeOffer(promotion) : '';
  // The end is exclusive, so the last day is the one just before it.
  const end = new Date(Date.parse(endsAt) - 1);
  const lastDay = `${MONTHS[end.getMonth()]} ${end.getDate()}`;
  const until = `Through ${lastDay}`.replaceAll(' ', NO_BREAK);
  const terms = [headline && offer, code && until].filter(Boolean).join(' · ');
  return (
    <Patch role="region" aria-label="Promotion">
      <Row gap="m" wrap>
        <Column gap="xs" style={styles.words}>
          <Text variant="heading" color="onAccent">
            {headline || offer}
          </Text>
          {terms !== '' && (
            <Text variant="small" color="onAccent">
              {terms}
            </Text>
          )}
        </Column>
        {code && <CodeButton offer={{ ...promotion, code }} isPreview={isPreview} />}
      </Row>
    </Patch>
  );
}

/** @param {{ offer: import('../../../server/rules/shapes/promotion.js').Offer, isPreview?: boolean }} props */
function CodeButton({ offer, isPreview }) {
  const { keep } = useCartActions();
  const isApplied = useOfferCode() === offer.code;
  return (
    <Touchable
      onPress={() => isPreview || keep({ offer })}
      aria-live="polite"
      style={useStyles().code}
    >
      <Text variant="caption" color={isApplied ? 'good' : 'muted'}>
        {isApplied ? 'In your cart' : 'Tap to use'}
      </Text>
      <Text variant="strong" color="accent">
        {offer.code}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  code: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.s,
    backgroundColor: colors.surface,
  },
}));
