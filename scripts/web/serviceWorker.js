import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Writes the service worker. It keeps the app's own files and catalog photos, and never an API
 * reply: those belong to an account, and the app keeps them itself.
 * @param {string} website
 */
export async function writeServiceWorker(website) {
  const shell = readFileSync(join(website, 'index.html'), 'utf8');
  const loadedAtStart = shell.match(/(?<=(src|href)="\/)[^"]+/g) ?? [];
  await generateSW({
    swDest: join(website, 'offline.js'),
    globDirectory: website,
    globPatterns: ['index.html', ...loadedAtStart],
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
