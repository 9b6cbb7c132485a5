/** @import { Review } from '../../../server/rules/shapes/reviews.js' */
import { HIDE_REASONS, isHeld } from '../../../server/rules/reviews.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useIsOffline } from '../../state/connection';
import { useOwnReviewQuery } from '../../state/reviews';
import { useUser } from '../../state/session';
import { usePageNavigation } from '../navigation';

/** Draws nothing for a shopper who may not review. @param {{ productId: string }} props */
export function OwnReviewPrompt({ productId }) {
  const navigation = usePageNavigation();
  const isOffline = useIsOffline();
  const { currentData: own } = useOwnReviewQuery(productId, { skip: !useUser() });
  if (!own?.canReview && !own?.review) return null;
  return (
    <>
      <HiddenNote review={own.review} />
      <Button
        kind="secondary"
        icon="create-outline"
        label={own.review ? 'Edit your review' : 'Write review'}
        disabled={isOffline}
        onPress={() => navigation.navigate('WriteReview', { id: productId })}
      />
    </>
  );
}

/** @param {{ review: Review | null }} props */
export function HiddenNote({ review }) {
  if (review && isHeld(review)) {
    return (
      <Callout
        icon="time-outline"
        text="A word in your review may be offensive, so it shows once we've read it. You can also reword it."
      />
    );
  }
  if (!review?.hiddenReason) return null;
  const reason = HIDE_REASONS[review.hiddenReason].toLowerCase();
  return (
    <Callout
      tone="warn"
      icon="eye-off-outline"
      text={`The store hid your review (${reason}). It stays hidden if you edit it, so contact us if you disagree.`}
    />
  );
}
