import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { HAS_CAMERA, pickPhotos } from '../../platform/pickPhotos';
import { useAttempt } from '../../state/toast';

/**
 * Opens the photo library, or the disk in a browser. On a phone the camera is beside it.
 * @param {{ limit: number, onPicked: (photos: Blob[]) => unknown, busy?: boolean, disabled?: boolean, label?: string }} props
 *   `limit` is how many more may be added.
 */
export function AddPhotoButton({ limit, onPicked, busy, disabled, label = 'Add photo' }) {
  const attempt = useAttempt();
  const shared = /** @type {const} */ ({
    kind: 'secondary',
    small: true,
    disabled: disabled || busy || limit < 1,
  });

  const pickFrom = (/** @type {'camera' | 'library'} */ source) => async () => {
    const photos = await attempt(pickPhotos({ source, limit }));
    if (photos?.length) onPicked(photos);
  };

  return (
    <Row wrap>
      <Button
        {...shared}
        icon="image-outline"
        label={label}
        busy={busy}
        onPress={pickFrom('library')}
      />
      {HAS_CAMERA && (
        <Button {...shared} icon="camera-outline" label="Take photo" onPress={pickFrom('camera')} />
      )}
    </Row>
  );
}
