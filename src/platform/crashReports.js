import { withoutPersonalData } from '../../server/rules/crashReports.js';

/** @type {Promise<typeof import('@sentry/react-native') | null> | undefined} */
let sentry;

/**
 * Sentry is large, so it loads only once the store is known to use it.
 * @param {string} dsn
 */
export function startCrashReports(dsn) {
  sentry ??= import('@sentry/react-native')
    .then((Sentry) => {
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        // Breadcrumbs hold addresses and typed text, and native crashes bypass `beforeSend`.
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'BrowserSession'),
        beforeSend: withoutPersonalData,
      });
      return Sentry;
    })
    .catch(() => null);
}

/** For a crash that was caught. Sentry hears of uncaught ones by itself. @param {unknown} error */
export function reportCrash(error) {
  sentry?.then((Sentry) => Sentry?.captureException(error));
}
