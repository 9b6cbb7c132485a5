import { withoutPersonalData } from '../../server/rules/crashReports.js';

/** @type {Promise<typeof import('@sentry/react-native') | null> | undefined} */
let loading;

/**
 * Loads and starts Sentry, once. Null if it cannot be loaded, which nobody needs to hear of.
 * @param {string} dsn
 */
export function loadSentry(dsn) {
  loading ??= import('@sentry/react-native')
    .then((Sentry) => {
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        // Breadcrumbs hold addresses and typed text, and native crashes bypass `beforeSend`.
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        beforeSend: withoutPersonalData,
      });
      return Sentry;
    })
    .catch(() => null);
  return loading;
}
