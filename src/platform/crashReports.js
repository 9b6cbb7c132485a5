import { loadSentry } from './sentry';

/** @type {ReturnType<typeof loadSentry> | undefined} */
let sentry;

/** Sentry must already be running to hear of a native crash. @param {string} dsn */
export function startCrashReports(dsn) {
  sentry = loadSentry(dsn);
}

/** For a crash that was caught. Sentry hears of uncaught ones by itself. @param {unknown} error */
export function reportCrash(error) {
  sentry?.then((Sentry) => Sentry?.captureException(error));
}
