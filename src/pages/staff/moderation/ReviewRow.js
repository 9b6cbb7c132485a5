/** @import { ModeratedReview } from '../../../../server/rules/shapes/reviews.js' */
import { StyleSheet } from 'react-native';
import { HIDE_REASONS, isHeld } from '../../../../server/rules/reviews.js';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { space, useIsWide } from '../../../components/theme';
import { useShowReviewMutation } from '../../../state/reviews';
import { useAttempt } from '../../../state/toast';
import { ReviewCard } from '../../reviews/ReviewCard';

/** What lets a review be seen, by why it needs a decision. @param {ModeratedReview} review */
function approvalOf(review) {
  if (review.hiddenReason) return { label: 'Unhide', done: 'Review shown again' };
  if (isHeld(review)) return { label: 'Show', done: 'Review shown' };
  return review.isReported ? { label: 'Keep', done: 'Review kept' } : null;
}

/** @param {{ review: ModeratedReview, onHide: () => void }} props */
export function ReviewRow({ review, onHide }) {
  const isWide = useIsWide();
  const [showReview, { isLoading }] = useShowReviewMutation();
  const attempt = useAttempt();
  const { id, hiddenReason, isReported } = review;
  const approval = approvalOf(review);

  const about = (
    <Column
      gap="s"
      align="flex-start"
      style={[styles.about, isWide ? styles.product : { flex: 1 }]}
    >
      <Text variant="label">{review.productTitle}</Text>
      {hiddenReason && <Tag tone="bad" label={`Hidden: ${HIDE_REASONS[hiddenReason]}`} />}
      {isHeld(review) && <Tag tone="warn" label="Held by the word filter" />}
      {review.reports.map(({ reason, count }) => (
        <Tag
          key={reason}
          tone={isReported ? 'warn' : 'muted'}
          label={`${counted(count, 'report')}: ${HIDE_REASONS[reason]}`}
        />
      ))}
    </Column>
  );
  const actions = (
    <Row align="flex-start" justify="flex-end" style={isWide && styles.actions}>
      {approval && (
        <Button
          small
          kind="secondary"
          label={approval.label}
          busy={isLoading}
          onPress={() => attempt(showReview(id), approval.done)}
        />
      )}
      {!hiddenReason && (
        <Button small kind={isReported ? 'danger' : 'quiet'} label="Hide" onPress={onHide} />
      )}
    </Row>
  );

  return isWide ? (
    <Row gap="xl" align="stretch" style={styles.row}>
      {about}
      <Column fill>
        <ReviewCard review={review} />
      </Column>
      {actions}
    </Row>
  ) : (
    <Column gap="none" style={styles.row}>
      <Row align="flex-start">
        {about}
        {actions}
      </Row>
      <ReviewCard review={review} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
  about: { paddingTop: space.m },
  product: { width: 220 },
  actions: { minWidth: 150 },
});
