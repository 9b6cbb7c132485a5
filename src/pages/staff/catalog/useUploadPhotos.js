import { useState } from 'react';
import { messageOf } from '../../../state/http';
import { useStoreImageMutation } from '../../../state/staffCatalog';

/**
 * Uploads photos one by one, so that they keep their order and a refused one stops no other.
 * @param {(url: string) => void} onStored The one of the render that began the upload.
 */
export function useUploadPhotos(onStored) {
  const [storeImage] = useStoreImageMutation();
  const [waiting, setWaiting] = useState(0);
  const [error, setError] = useState('');

  /** @param {Blob[]} photos */
  async function upload(photos) {
    setError('');
    setWaiting(photos.length);
    for (const [index, photo] of photos.entries()) {
      const which = photos.length > 1 ? `Photo ${index + 1} of ${photos.length}: ` : '';
      await storeImage(photo)
        .unwrap()
        .then(
          ({ url }) => onStored(url),
          (refusal) => setError(which + messageOf(refusal)),
        );
      setWaiting(photos.length - index - 1);
    }
  }

  return { upload, waiting, error };
}
