import { withoutPersonalData } from '../../rules/crashReports.js';
import { VERSION } from '../../version.js';

const FLUSH_MS = 2000;

/** @type {import('../feature.js').Feature} */
export const crashReports = {
  async setUp(_app, shop) {
    const { SENTRY_DSN: dsn, NODE_ENV: environment } = shop.settings;
    if (!dsn) return;
    const { defaultStackParser, makeNodeTransport, NodeClient } = await import('@sentry/node');
    // A bare client, where `init` would hook every request and query and record what they carry.
    const sentry = new NodeClient({
      dsn,
      environment,
      release: `craft-shop@${VERSION}`,
      transport: makeNodeTransport,
      stackParser: defaultStackParser,
      integrations: [],
      beforeSend: withoutPersonalData,
    });
    shop.events.on('fault', (error) => sentry.captureException(error));
    shop.onClose(() => sentry.close(FLUSH_MS));
  },
};
