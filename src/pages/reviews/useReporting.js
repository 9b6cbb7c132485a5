/** @import { Review } from '../../../server/rules/shapes/reviews.js' */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { useIsOffline } from '../../state/connection';
import { useBlockAuthorMutation, useReportReviewMutation } from '../../state/reviews';
import { useUser } from '../../state/session';
import { toastShown, useAttempt } from '../../state/toast';
import { useAsShopper } from '../useAsShopper';
import { ReasonSheet } from './ReasonSheet';

/**
 * Reporting and blocking for a list of reviews. One sheet serves the list, since a review
 * leaves it as soon as it is reported.
 */
export function useReporting() {
  const user = useUser();
  const isOffline = useIsOffline();
  const asShopper = useAsShopper();
  const attempt = useAttempt();
  const dispatch = useDispatch();
  const [reportReview] = useReportReviewMutation();
  const [blockAuthor] = useBlockAuthorMutation();
  const [review, setReview] = useState(/** @type {Review | null} */ (null));
  const [isOpen, setIsOpen] = useState(false);

  function open(/** @type {Review} */ chosen) {
    setReview(chosen);
    setIsOpen(true);
  }

  function block(/** @type {Review} */ { id, authorName }) {
    setIsOpen(false);
    attempt(blockAuthor(id), `You won't see reviews by ${authorName}`);
  }

  return {
    buttonFor: (/** @type {Review} */ listed) =>
      listed.userId !== user?.id && (
        <IconButton
          icon="flag-outline"
          size={18}
          color="muted"
          label={`Report or block ${listed.authorName}`}
          disabled={isOffline}
          onPress={() => asShopper(() => open(listed))}
        />
      ),
    sheet: review && (
      <ReasonSheet
        key={review.id}
        title="Report this review"
        text="The store's staff will look at it, and you won't see it again."
        submitLabel="Send report"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSubmit={async (reason) => {
          await reportReview({ id: review.id, reason }).unwrap();
          dispatch(toastShown({ text: 'Thanks. Staff will take a look.' }));
        }}
      >
        <Button kind="quiet" label={`Block ${review.authorName}`} onPress={() => block(review)} />
      </ReasonSheet>
    ),
  };
}
