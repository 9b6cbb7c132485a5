/**
 * The files, by name, with which iOS and Android let the store's links open in its app.
 * @param {import('../../settings.js').Settings} settings
 */
export function appLinkFiles({ APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) {
  const apple = APPLE_APP_ID && {
    'apple-app-site-association': {
      applinks: {
        details: [
          { appIDs: [APPLE_APP_ID], components: [{ '/': '/api/*', exclude: true }, { '/': '*' }] },
        ],
      },
      webcredentials: { apps: [APPLE_APP_ID] },
    },
  };
  const android = ANDROID_CERT_SHA256 && {
    'assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(','),
        },
      },
    ],
  };
  return { ...(apple || {}), ...(android || {}) };
}
