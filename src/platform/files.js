import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileText } from './fileText';

/**
 * Offers every type, as phones disagree on what a CSV file's is.
 * @returns {Promise<{ name: string, blob: Blob } | null>} Null if nothing was chosen.
 */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  // Only React Native's own kind of Blob can be uploaded, and a request is what makes one.
  const { data } = await axios.get(uri, { responseType: 'blob' });
  return { name, blob: data };
}

/**
 * Opens the share sheet, from which the file can be saved or sent.
 * @type {(name: string, text: string, mimeType: string) => Promise<void>}
 */
export async function saveFile(name, text, mimeType) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(fileText(text, mimeType));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
