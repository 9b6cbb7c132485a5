import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { loadedAtStart } from './entry.js';

/** Metro names a lazy script after its file. Staff pages, in a folder below, are kept once used. */
const shoppersScripts = () =>
  readdirSync('src/pages')
    .filter((file) => file.endsWith('Page.js'))
    .map((file) => file.replace('.js', ''))
    .concat('__common', 'NewestReviews', 'SignInForm');

/**
 * Writes the service worker. It keeps the app's own files and catalog photos, and never an API
 * reply: those belong to an account, and the app keeps them itself.
 * @param {string} website
 */
export async function writeServiceWorker(website) {
  await generateSW({
    swDest: join(website, 'offline.js'),
    globDirectory: website,
    globPatterns: ['index.html', ...loadedAtStart(website), `_expo/**/{${shoppersScripts()}}-*.js`],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
    // Pages come from the server while it answers, so a new release shows at the next visit.
    directoryIndex: null,
    navigationPreload: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
      {
        urlPattern: ({ url, sameOrigin }) =>
          sameOrigin && /^\/(_expo|assets|images)\//.test(url.pathname),
        handler: 'CacheFirst',
        options: { cacheName: 'files', expiration: { maxEntries: 500 } },
      },
    ],
  });
}
