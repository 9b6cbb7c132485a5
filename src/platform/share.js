import { Platform, Share } from 'react-native';

/**
 * Opens the system's share sheet.
 * @param {string} title
 * @param {string} url
 * @returns {Promise<'offered' | 'copied'>} `copied` where there is no share sheet.
 */
export async function shareLink(title, url) {
  // Android shares only `message`, and iOS would repeat a link that is in both.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: `${title} ${url}` });
  return 'offered';
}
