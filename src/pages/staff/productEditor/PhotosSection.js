import { useState } from 'react';
import { MAX_PHOTOS } from '../../../../server/rules/catalog.js';
import { counted } from '../../../../server/rules/wording.js';
import { IconButton } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { FieldNote } from '../../../components/Field';
import { Column, Row, Section } from '../../../components/Layout';
import { Photo } from '../../../components/Photo';
import { space, TOUCH_SIZE } from '../../../components/theme';
import { AddPhotoButton } from '../../photos/AddPhotoButton';
import { moved } from '../catalog/moved';

/** Room for the three buttons under a photo. */
const LEAST_WIDTH = TOUCH_SIZE * 3;

/** @param {{ form: import('./useProductForm').ProductForm, uploads: ReturnType<typeof import('../catalog/useUploadPhotos').useUploadPhotos> }} props */
export function PhotosSection({ form: { draft, set, errors }, uploads }) {
  const { imageUrls } = draft;
  const [rowWidth, setRowWidth] = useState(0);
  const across = Math.max(1, Math.floor((rowWidth + space.m) / (LEAST_WIDTH + space.m)));
  const width = Math.max(LEAST_WIDTH, Math.floor((rowWidth + space.m) / across - space.m - 0.5));

  /** @param {string} url */
  const remove = (url) =>
    set({
      imageUrls: imageUrls.filter((other) => other !== url),
      variants: draft.variants.map((variant) =>
        variant.imageUrl === url ? { ...variant, imageUrl: null } : variant,
      ),
    });

  return (
    <Section title="Photos">
      {imageUrls.length > 0 && (
        <Row wrap gap="m" onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
          {rowWidth > 0 &&
            imageUrls.map((url, at) => {
              const name = `photo ${at + 1}`;
              const move = (/** @type {number} */ by) => () =>
                set({ imageUrls: moved(imageUrls, at, by) });
              return (
                <Column key={url} gap="none">
                  <Photo url={url} width={width} label={`Photo ${at + 1}`} />
                  <Row gap="none" justify="space-between">
                    <IconButton
                      icon="arrow-back"
                      size={18}
                      label={`Move ${name} earlier`}
                      disabled={at === 0}
                      onPress={move(-1)}
                    />
                    <IconButton
                      icon="trash-outline"
                      size={18}
                      label={`Remove ${name}`}
                      onPress={() => remove(url)}
                    />
                    <IconButton
                      icon="arrow-forward"
                      size={18}
                      label={`Move ${name} later`}
                      disabled={at === imageUrls.length - 1}
                      onPress={move(1)}
                    />
                  </Row>
                </Column>
              );
            })}
        </Row>
      )}
      <AddPhotoButton
        label="Add photos"
        limit={MAX_PHOTOS - imageUrls.length}
        busy={uploads.waiting > 0}
        onPicked={uploads.upload}
      />
      <FieldNote
        error={errors.imageUrls}
        hint={
          uploads.waiting > 0
            ? `Uploading ${counted(uploads.waiting, 'photo')}…`
            : 'The first photo is the cover.'
        }
      />
      <Callout tone="bad" text={uploads.error} />
    </Section>
  );
}
