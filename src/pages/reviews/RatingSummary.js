/** @import { ReviewPage } from '../../../server/rules/shapes/reviews.js' */
import { View } from 'react-native';
import { RATING_VALUES } from '../../../server/rules/reviews.js';
import { counted, withCommas } from '../../../server/rules/wording.js';
import { Column, Row } from '../../components/Layout';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { radius, themedStyles } from '../../components/theme';

export const BEST_FIRST = [...RATING_VALUES].reverse();

/** @param {{ summary: Pick<ReviewPage, 'ratingAvg' | 'ratingCount' | 'histogram'> }} props */
export function RatingSummary({ summary: { ratingAvg, ratingCount, histogram } }) {
  const styles = useStyles();
  return (
    <Row gap="xl" role="group" aria-label="Rating">
      <Column gap="xs" align="center">
        <Text variant="hero" role="none">
          {ratingAvg.toFixed(1)}
        </Text>
        <Stars rating={ratingAvg} />
        <Text variant="small" color="muted">
          {counted(ratingCount, 'review')}
        </Text>
      </Column>
      <Column gap="xs" fill>
        {BEST_FIRST.map((stars) => {
          const count = histogram[stars - 1];
          return (
            <Row
              key={stars}
              role="img"
              accessible
              aria-label={`${counted(stars, 'star')}: ${counted(count, 'review')}`}
            >
              <Text variant="caption" color="muted" style={styles.stars}>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
              </View>
              <Text variant="caption" color="muted" style={styles.count}>
                {withCommas(count)}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stars: { minWidth: 10 },
  count: { minWidth: 36 },
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.sunken },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.star },
}));
