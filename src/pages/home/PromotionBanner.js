import { View } from 'react-native';
import { describeOffer } from '../../../server/rules/promotions.js';
import { Column, Row } from '../../components/Layout';
import { MONTHS } from '../../components/months';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../components/theme';

/** A patch sewn onto the page. @param {{ promotion: import('../../../server/rules/shapes/promotion.js').Banner }} props */
export function PromotionBanner({ promotion }) {
  const styles = useStyles();
  const { code, headline, endsAt } = promotion;
  const offer = code ? describeOffer(promotion) : '';
  // The end is exclusive, so the last day is the one just before it.
  const end = new Date(Date.parse(endsAt) - 1);
  const lastDay = `${MONTHS[end.getMonth()]} ${end.getDate()}`;
  const terms = [headline && offer, code && `Through ${lastDay}`].filter(Boolean).join(' · ');
  return (
    <View role="region" aria-label="Promotion" style={styles.patch}>
      <Row gap="m" wrap style={styles.stitching}>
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
        {code && (
          <View style={styles.code}>
            <Text variant="caption" color="muted">
              Use code
            </Text>
            <Text variant="strong" color="accent" selectable>
              {code}
            </Text>
          </View>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  patch: { padding: 5, borderRadius: radius.m, backgroundColor: colors.accent },
  stitching: {
    padding: space.m,
    borderRadius: radius.m - 4,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${colors.onAccent}99`,
  },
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
