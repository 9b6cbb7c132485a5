/** @import { ModerationQueue } from '../../../server/rules/shapes/reviews.js' */
import { useState } from 'react';
import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useHideReviewMutation, useModerationInfiniteQuery } from '../../state/reviews';
import { ReasonSheet } from '../reviews/ReasonSheet';
import { ReviewRow } from './moderation/ReviewRow';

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
