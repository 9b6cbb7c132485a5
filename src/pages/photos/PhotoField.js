import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '../../components/DiscButton';
import { FieldNote } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { useIsOffline } from '../../state/connection';
import { messageOf } from '../../state/http';
import { useToken } from '../../state/session';
import { AddPhotoButton } from './AddPhotoButton';

const PREVIEW_WIDTH = 96;

/** @typedef {{ id: string, url: string }} SentPhoto */

/**
 * A form's photos and their upload. Hold the form's submission while `isUploading`.
 * @param {{ value: SentPhoto[], onChange: (photos: SentPhoto[]) => void, error?: string }} choice
 *   As `useForm` gives it.
 * @param {(photo: Blob) => Promise<SentPhoto>} upload
 */
export function usePhotoField({ value: photos, onChange, error }, upload) {
  const [isUploading, setIsUploading] = useState(false);
  const [failure, setFailure] = useState('');

  async function add(/** @type {Blob[]} */ picked) {
    setIsUploading(true);
    setFailure('');
    const added = [];
    for (const photo of picked) {
      try {
        added.push(await upload(photo));
        onChange([...photos, ...added]);
      } catch (refusal) {
        setFailure(messageOf(refusal));
      }
    }
    setIsUploading(false);
  }

  const remove = (/** @type {string} */ id) => onChange(photos.filter((photo) => photo.id !== id));
  return { photos, isUploading, error: failure || error, add, remove };
}

/** @param {{ field: ReturnType<typeof usePhotoField>, max: number, hint?: string }} props */
export function PhotoField({ field: { photos, isUploading, error, add, remove }, max, hint }) {
  const token = useToken();
  const isOffline = useIsOffline();
  return (
    <Column gap="s">
      {photos.length > 0 && (
        <Row wrap>
          {photos.map(({ id, url }, position) => (
            <View key={id}>
              <Photo
                url={url}
                token={token}
                width={PREVIEW_WIDTH}
                label={`Photo ${position + 1}`}
              />
              <DiscButton
                icon="close"
                label={`Remove photo ${position + 1}`}
                disabled={isUploading}
                onPress={() => remove(id)}
                style={styles.corner}
              />
            </View>
          ))}
        </Row>
      )}
      <AddPhotoButton
        limit={max - photos.length}
        busy={isUploading}
        disabled={isOffline}
        onPicked={add}
      />
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: 0 } });
