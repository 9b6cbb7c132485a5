/** @import { ModeratedReview, ModerationQueue } from '../../../server/rules/shapes/reviews.js' */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HIDE_REASONS, isHeld } from '../../../server/rules/reviews.js';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import {
  useHideReviewMutation,
  useModerationInfiniteQuery,
  useShowReviewMutation,
} from '../../state/reviews';
import { useAttempt } from '../../state/toast';
import { ReasonSheet } from '../reviews/ReasonSheet';
import { ReviewCard } from '../reviews/ReviewCard';

/** @type {{ name: ModerationQueue, label: string, title: string, text: string }[]} */
const QUEUES = [
  {
    name: 'shown',
    label: 'Shown',
    title: 'No reviews yet',
    text: 'Shoppers can review a product once their order is delivered.',
  },
  {
    name: 'reported',
    label: 'Reported',
    title: 'Nothing to look at',
    text: 'Reviews that shoppers report wait here for you to hide or keep.',
  },
  {
    name: 'held',
    label: 'Held',
    title: 'Nothing is held',
    text: 'A review with an obscene word or a slur waits here for you to show or hide.',
  },
  {
    name: 'hidden',
    label: 'Hidden',
    title: 'Nothing is hidden',
    text: 'Reviews that you hide are kept here, and can be shown again.',
  },
];

/** @param {import('../navigation').PageProps} props */
export function ModerationPage({ navigation, route: { params } }) {
  const queue = QUEUES.find(({ name }) => name === params?.queue) ?? QUEUES[0];
  const query = useModerationInfiniteQuery(queue.name);
  /** @type {Partial<Record<ModerationQueue, number>>} */
  const waiting = {
    reported: useModerationInfiniteQuery('reported').data?.pages[0].total,
    held: useModerationInfiniteQuery('held').data?.pages[0].total,
  };
  const [hideReview] = useHideReviewMutation();
  const [hiding, setHiding] = useState({ id: '', isOpen: false });

  const header = (
    <ChipTabs
      label="Which reviews"
      options={QUEUES.map(({ name, label }) => ({
        value: name,
        label: waiting[name] ? `${label} (${waiting[name]})` : label,
      }))}
      value={queue.name}
      onChange={(name) => navigation.setParams({ queue: name })}
    />
  );
  return (
    <>
      <PagedList
        width="wide"
        query={query}
        header={header}
        renderItem={(review) => (
          <ReviewRow review={review} onHide={() => setHiding({ id: review.id, isOpen: true })} />
        )}
        empty={<EmptyState icon="star-outline" title={queue.title} text={queue.text} />}
      />
      <ReasonSheet
        key={hiding.id}
        title="Hide this review"
        text="A low rating or a harsh opinion is not a reason to hide one. The author sees the reason, and the staff log records it."
        submitLabel="Hide review"
        isOpen={hiding.isOpen}
        onClose={() => setHiding({ ...hiding, isOpen: false })}
        onSubmit={(reason) => hideReview({ id: hiding.id, reason }).unwrap()}
      />
    </>
  );
}

/** @param {{ review: ModeratedReview, onHide: () => void }} props */
function ReviewRow({ review, onHide }) {
  const isWide = useIsWide();
  const [showReview, { isLoading }] = useShowReviewMutation();
  const attempt = useAttempt();
  const Frame = isWide ? Row : Column;
  const { id, hidden, hiddenReason, isReported } = review;

  return (
    <Frame gap={isWide ? 'xl' : 'none'} align="stretch" style={styles.row}>
      <Column gap="s" align="flex-start" style={[styles.side, isWide && styles.product]}>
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
      <Column fill={isWide}>
        <ReviewCard review={review} />
      </Column>
      <Row align="flex-start" justify="flex-end" style={isWide && [styles.side, styles.actions]}>
        {(hidden || isReported) && (
          <Button
            small
            kind="secondary"
            label={hiddenReason ? 'Unhide' : hidden ? 'Show' : 'Keep'}
            busy={isLoading}
            onPress={() =>
              attempt(
                showReview(id),
                hiddenReason ? 'Review shown again' : hidden ? 'Review shown' : 'Review kept',
              )
            }
          />
        )}
        {!hiddenReason && (
          <Button small kind={isReported ? 'danger' : 'quiet'} label="Hide" onPress={onHide} />
        )}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.xs, paddingBottom: space.m },
  side: { paddingTop: space.m },
  product: { width: 220 },
  actions: { minWidth: 150 },
});
