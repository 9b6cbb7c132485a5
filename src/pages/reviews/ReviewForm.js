/** @import { Product } from '../../../server/rules/shapes/catalog.js' */
/** @import { Review } from '../../../server/rules/shapes/reviews.js' */
import { useDispatch } from 'react-redux';
import { check, countCodePoints } from '../../../server/rules/fields.js';
import { MAX_BODY_LENGTH, MAX_REVIEW_PHOTOS, reviewRules } from '../../../server/rules/reviews.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Choice } from '../../components/Choice';
import { useConfirm } from '../../components/Confirm';
import { Field, FieldNote } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { useIsOffline } from '../../state/connection';
import {
  useDeleteReviewMutation,
  useSaveReviewMutation,
  useUploadReviewPhotoMutation,
} from '../../state/reviews';
import { toastShown, useAttempt } from '../../state/toast';
import { useDiscardQuestion, usePageNavigation, usePageTitle } from '../navigation';
import { PhotoField, usePhotoField } from '../photos/PhotoField';
import { useForm } from '../useForm';
import { HiddenNote } from './OwnReviewPrompt';
import { StarPicker } from './StarPicker';

const RULES = {
  ...reviewRules,
  acceptsTerms: check((accepted) => !accepted && 'Accept the terms to post your review.'),
};

/** @param {{ product: Product, review: Review | null }} props */
export function ReviewForm({ product, review }) {
  const navigation = usePageNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const isOffline = useIsOffline();
  const [saveReview] = useSaveReviewMutation();
  const [uploadPhoto] = useUploadReviewPhotoMutation();
  const [deleteReview, deletion] = useDeleteReviewMutation();
  const productId = product.id;

  function leave() {
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (cameFrom === 'Product' || cameFrom === 'Reviews') navigation.goBack();
    else navigation.replace('Product', { id: productId });
  }

  const form = useForm({
    initial: {
      rating: review?.rating ?? 0,
      title: review?.title ?? '',
      body: review?.body ?? '',
      photos: review?.photos ?? [],
      acceptsTerms: review !== null,
    },
    rules: RULES,
    async onSubmit({ rating, title, body, photos }) {
      const photoIds = photos.map((photo) => photo.id);
      await saveReview({ id: review?.id, productId, rating, title, body, photoIds }).unwrap();
      dispatch(toastShown({ text: review ? 'Review saved' : 'Thank you for your review' }));
      leave();
    },
  });
  const photoField = usePhotoField(form.choice('photos'), (photo) =>
    uploadPhoto({ productId, photo }).unwrap(),
  );
  usePageTitle(review ? 'Edit review' : 'Write review');
  useDiscardQuestion(form.hasUnsavedChanges && !deletion.isLoading && !deletion.isSuccess);

  async function remove(/** @type {Review} */ { id }) {
    const agreed = await confirm({
      title: 'Delete your review?',
      text: 'Its photos go with it. You can write another later.',
      yes: 'Delete',
      isDangerous: true,
    });
    if (agreed && (await attempt(deleteReview(id), 'Review deleted'))) leave();
  }

  const footer = (
    <>
      {!review && <Terms {...form.choice('acceptsTerms')} />}
      <Callout tone="bad" text={form.error} />
      <Callout text={isOffline && "You're offline. You can post this once you're back."} />
      <Button
        label={review ? 'Save review' : 'Post review'}
        busy={form.isBusy}
        disabled={isOffline || photoField.isUploading}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Page width="form" footer={footer}>
      <Column gap="l">
        <ListRow title={product.title} before={<Photo url={product.imageUrls[0]} width={56} />} />
        <HiddenNote review={review} />
        <StarPicker {...form.choice('rating')} />
        <Field label="Title" placeholder="Sum it up (optional)" {...form.field('title')} />
        <Field
          multiline
          label="Your review"
          placeholder="What did you make with it? How did it turn out?"
          hint={`Shown with your name. ${countCodePoints(form.values.body)} of ${MAX_BODY_LENGTH} characters.`}
          {...form.field('body')}
        />
        <PhotoField
          field={photoField}
          max={MAX_REVIEW_PHOTOS}
          hint={`Show what you made, in up to ${MAX_REVIEW_PHOTOS} photos.`}
        />
        {review && (
          <Button
            kind="danger"
            label="Delete review"
            busy={deletion.isLoading}
            disabled={isOffline}
            onPress={() => remove(review)}
          />
        )}
      </Column>
    </Page>
  );
}

/** @param {{ value: boolean, onChange: (value: boolean) => void, error?: string }} props */
function Terms({ error, ...choice }) {
  const navigation = usePageNavigation();
  return (
    <Column gap="none">
      <Row>
        <Column fill>
          <Choice label="I accept the terms" {...choice} />
        </Column>
        <Button
          small
          kind="quiet"
          role="link"
          label="Read them"
          aria-label="Read them: the terms"
          onPress={() => navigation.navigate('Policy', { name: 'terms' })}
        />
      </Row>
      <FieldNote error={error} />
    </Column>
  );
}
