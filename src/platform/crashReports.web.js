import { loadSentry } from './sentry';

/** @type {string | undefined} */
let storeDsn;

/**
 * Sentry is larger than the whole app, so a browser fetches it only when there is a crash to tell.
 * @type {typeof import('./crashReports').startCrashReports}
 */
export function startCrashReports(dsn) {
  if (storeDsn) return;
  storeDsn = dsn;
  window.addEventListener('error', ({ error }) => reportCrash(error));
  window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
}

/** @type {typeof import('./crashReports').reportCrash} */
export function reportCrash(error) {
  if (storeDsn && error) loadSentry(storeDsn).then((Sentry) => Sentry?.captureException(error));
}
