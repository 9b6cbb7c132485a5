import { Platform } from 'react-native';
import { disk } from './disk';

/** What the person does in the system's pickers. With no `files`, they close the picker. */
export const person = {
  reset: () => Object.assign(person, { files: {}, allowsCamera: true, hasAllowedCamera: false }),
};
person.reset();

function choose(limit, convert = (bytes) => bytes) {
  const assets = Object.entries(person.files)
    .slice(0, limit)
    .map(([name, bytes]) => {
      const uri = `file:///cache/picked/${name}`;
      disk.set(uri, convert(bytes));
      return { name, uri };
    });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

/** An iPhone's library keeps HEIC, and converts it only when asked. */
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: {
    Automatic: 'automatic',
    Compatible: 'compatible',
    Current: 'current',
  },
  async requestCameraPermissionsAsync() {
    person.hasAllowedCamera = person.allowsCamera;
    return { granted: person.allowsCamera };
  },
  async launchCameraAsync() {
    if (!person.hasAllowedCamera) throw new Error('Missing camera or camera roll permission');
    return choose(1);
  },
  async launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit, ...options }) {
    const isIos = Platform.OS === 'ios';
    // Android's older pickers ignore the limit.
    const most = (isIos && selectionLimit) || Infinity;
    const staysHeic = isIos && options.preferredAssetRepresentationMode !== 'compatible';
    return choose(allowsMultipleSelection ? most : 1, (bytes) => (staysHeic ? HEIC : bytes));
  },
};

export const documentPicker = { getDocumentAsync: async () => choose(1) };
