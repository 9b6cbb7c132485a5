import { collectionRules, toSlug } from '../../../../server/rules/catalog.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { Photo } from '../../../components/Photo';
import { useSaveCollectionMutation } from '../../../state/staffCatalog';
import { AddPhotoButton } from '../../photos/AddPhotoButton';
import { useForm } from '../../useForm';
import { useUploadPhotos } from './useUploadPhotos';

/** @typedef {import('../../../../server/rules/shapes/catalog.js').Collection} Collection */

/** @param {{ collection?: Collection, onSaved: (saved: Collection) => void }} props */
export function CollectionForm({ collection, onSaved }) {
  const [saveCollection] = useSaveCollectionMutation();
  const initial = {
    title: collection?.title ?? '',
    slug: collection?.slug ?? '',
    imageUrl: collection?.imageUrl ?? null,
  };
  const form = useForm({
    initial,
    rules: collectionRules,
    onSubmit: async (values) =>
      onSaved(await saveCollection({ ...values, id: collection?.id }).unwrap()),
  });
  const photos = useUploadPhotos((imageUrl) => form.set({ imageUrl }));
  const { title, slug, imageUrl } = form.values;

  return (
    <>
      <Field
        label="Collection title"
        autoCapitalize="words"
        autoFocus={!collection}
        onSubmitEditing={form.submit}
        {...form.field('title')}
      />
      <Field
        label="Collection link name"
        placeholder={toSlug(title)}
        hint={`Its address is /collections/${slug || toSlug(title) || '…'}`}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('slug')}
      />
      <Row gap="l">
        <Photo url={imageUrl} width={96} label="The collection's photo" />
        <Column gap="xs" align="flex-start" fill>
          <AddPhotoButton
            limit={1}
            label={imageUrl ? 'Change photo' : 'Add photo'}
            busy={photos.waiting > 0}
            onPicked={photos.upload}
          />
          {imageUrl ? (
            <Button
              kind="quiet"
              small
              label="Remove photo"
              onPress={() => form.set({ imageUrl: null })}
            />
          ) : null}
        </Column>
      </Row>
      <Callout tone="bad" text={form.error || form.errors.imageUrl || photos.error} />
      <Button
        label="Save collection"
        busy={form.isBusy}
        disabled={photos.waiting > 0}
        onPress={form.submit}
      />
    </>
  );
}
