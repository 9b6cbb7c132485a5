import { getDocumentAsync } from 'expo-document-picker';
import { fileText } from './fileText';

/** The browser goes on reading the file after the click. */
const KEEP_DOWNLOAD_MS = 60_000;

/** @type {typeof import('./files').pickFile} */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, blob: file } : null;
}

/** @type {typeof import('./files').saveFile} */
export async function saveFile(name, text, mimeType) {
  const href = URL.createObjectURL(new Blob([fileText(text, mimeType)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
}
