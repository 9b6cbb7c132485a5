import { Fragment } from 'react';
import { ActivityIndicator } from 'react-native';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { Column, Row, Section, Stitch } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsWide, useTheme } from '../../components/theme';
import { useReviewsInfiniteQuery } from '../../state/reviews';
import { usePageNavigation } from '../navigation';
import { OwnReviewPrompt } from './OwnReviewPrompt';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { useReporting } from './useReporting';

const SHOWN = 3;
const SUMMARY_WIDTH = 360;

/** The last section of the product page. @param {{ productId: string }} props */
export function NewestReviews({ productId }) {
  const navigation = usePageNavigation();
  const isWide = useIsWide();
  const { colors } = useTheme();
  const reporting = useReporting();
  const query = useReviewsInfiniteQuery({ productId, limit: SHOWN });
  const page = query.data?.pages[0];
  const Columns = isWide ? Row : Column;

  return (
    <Section title="Reviews">
      {!page && query.isError && (
        <Button
          kind="quiet"
          label="Couldn't load reviews, tap to retry"
          onPress={() => query.refetch()}
        />
      )}
      {!page && !query.isError && (
        <ActivityIndicator aria-label="Loading reviews" color={colors.accent} />
      )}
      {page && (
        <Columns gap={isWide ? 'xxxl' : 's'} align={isWide ? 'flex-start' : 'stretch'}>
          <Column gap="l" style={isWide && page.ratingCount > 0 && { width: SUMMARY_WIDTH }}>
            {page.ratingCount > 0 ? (
              <RatingSummary summary={page} />
            ) : (
              <Text color="muted">
                No reviews yet. Every review here comes from someone who bought it.
              </Text>
            )}
            <OwnReviewPrompt productId={productId} />
          </Column>
          <Column gap="xs" fill={isWide}>
            {page.items.map((review, position) => (
              <Fragment key={review.id}>
                {position > 0 && <Stitch />}
                <ReviewCard review={review} action={reporting.buttonFor(review)} />
              </Fragment>
            ))}
            {page.nextCursor && (
              <Button
                kind="secondary"
                label={`See all ${counted(page.total, 'review')}`}
                onPress={() => navigation.navigate('Reviews', { id: productId })}
                style={isWide && { alignSelf: 'flex-start' }}
              />
            )}
          </Column>
        </Columns>
      )}
      {reporting.sheet}
    </Section>
  );
}
