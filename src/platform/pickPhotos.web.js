/** A phone's browser offers its camera inside the file picker. */
export const HAS_CAMERA = false;

/** @type {typeof import('./pickPhotos.js').pickPhotos} */
export const pickPhotos = ({ limit }) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    // Given these types, Safari converts a HEIC photo to JPEG.
    input.accept = 'image/jpeg,image/png,image/webp,image/gif,image/avif';
    input.multiple = limit > 1;
    input.hidden = true;
    function finish() {
      resolve([...(input.files ?? [])].slice(0, limit));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari drops the events of an input that is not in the document.
    document.body.append(input);
    input.click();
  });
