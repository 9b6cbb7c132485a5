import axios from 'axios';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export const HAS_CAMERA = true;

/** @type {import('expo-image-picker').ImagePickerOptions} */
const AS_JPEG = {
  mediaTypes: ['images'],
  quality: 0.9,
  // Otherwise an iPhone hands over HEIC, which the server cannot read.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Error('To take a photo, allow the camera for this app in Settings.');
  return launchCameraAsync(AS_JPEG);
}

/**
 * The chosen photos; none when the picker is closed. The system's library needs no permission.
 * @param {{ source: 'camera' | 'library', limit: number }} options
 * @returns {Promise<Blob[]>}
 */
export async function pickPhotos({ source, limit }) {
  const { assets } = await (source === 'camera'
    ? takePhoto()
    : launchImageLibraryAsync({
        ...AS_JPEG,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }));
  return Promise.all((assets ?? []).slice(0, limit).map(({ uri }) => readBlob(uri)));
}

/**
 * React Native's own XMLHttpRequest reads a local file as a blob that it can later upload,
 * without copying the bytes into JavaScript.
 * @param {string} url
 */
const readBlob = async (url) =>
  (await axios.get(url, { adapter: 'xhr', responseType: 'blob' })).data;
