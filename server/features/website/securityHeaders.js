import helmet from 'helmet';

// Where Stripe.js, its Payment Element and Link load from and call.
const STRIPE = {
  scripts: ['https://js.stripe.com', 'https://*.js.stripe.com', 'https://maps.googleapis.com'],
  frames: [
    'https://js.stripe.com',
    'https://*.js.stripe.com',
    'https://hooks.stripe.com',
    'https://link.com',
    'https://*.link.com',
  ],
  calls: [
    'https://api.stripe.com',
    'https://maps.googleapis.com',
    'https://link.com',
    'https://*.link.com',
  ],
};

/**
 * @param {import('fastify').FastifyInstance} app
 * @param {import('../../settings.js').Settings} settings
 */
export function addSecurityHeaders(app, { SENTRY_APP_DSN }) {
  const sentry = SENTRY_APP_DSN ? [new URL(SENTRY_APP_DSN).origin] : [];
  const securePage = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...STRIPE.scripts],
        frameSrc: ["'self'", ...STRIPE.frames],
        connectSrc: ["'self'", 'blob:', 'data:', ...STRIPE.calls, ...sentry],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // An imported catalog links to its old store's pictures.
        imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
        fontSrc: ["'self'"],
        // A store that is being tried out on the local network has no HTTPS.
        upgradeInsecureRequests: null,
      },
    },
    // Wallets open a window of their own.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });

  app.addHook('onRequest', (request, reply, done) => {
    if (!request.url.startsWith('/api/')) return securePage(request.raw, reply.raw, () => done());
    // The API sends data, which is never to be run or framed.
    reply
      .header('x-content-type-options', 'nosniff')
      .header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
    done();
  });
}
