/** @import { Draft } from '../../state/threads' */
/** @import { SentPhoto } from '../photos/PhotoField' */
import { useIsOffline } from '../../state/connection';
import { useUploadMessagePhotoMutation } from '../../state/threads';
import { useDiscardQuestion } from '../navigation';
import { usePhotoField } from '../photos/PhotoField';
import { useForm } from '../useForm';

/**
 * A message's text and photos, as a first message and a reply both have them.
 * @param {import('../../../server/rules/fields.js').Constraints} rules
 * @param {(draft: Draft) => Promise<unknown>} send
 */
export function useMessageForm(rules, send) {
  const [uploadPhoto] = useUploadMessagePhotoMutation();
  const isOffline = useIsOffline();
  const form = useForm({
    initial: { text: '', photos: /** @type {SentPhoto[]} */ ([]) },
    rules,
    onSubmit: ({ text, photos }) => send({ text, photoIds: photos.map(({ id }) => id) }),
    clearsOnSuccess: true,
  });
  const photos = usePhotoField(form.choice('photos'), (photo) => uploadPhoto(photo).unwrap());
  useDiscardQuestion(form.hasUnsavedChanges);

  return {
    form,
    photos,
    problem: isOffline ? "You're offline. You can send this when you're back." : form.error,
    sendButton: {
      busy: form.isBusy,
      disabled: isOffline || photos.isUploading,
      onPress: form.submit,
    },
  };
}
