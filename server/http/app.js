/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
/** @import { User } from '../rules/shapes/account.js' */
/** @import { Shop } from '../shop.js' */
/** @import { Route } from './route.js' */
import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { MAX_JSON_BYTES } from '../rules/limits.js';
import { admit } from './access.js';
import { replyWithError } from './errors.js';
import { fallInStep } from './inStep.js';
import { networkOf, spendAttempt } from './rateLimits.js';
import { routesOf, schemaOf } from './routeTable.js';
import { compileSchemasLazily, ignoreTypeOfEmptyBody, refuseUnstorableText } from './schemas.js';

/** @typedef {FastifyRequest & { user: User | null }} AdmittedRequest */

/**
 * Builds the HTTP server, ready for `listen` or `inject`.
 * @param {Shop} shop
 */
export async function buildApp(shop) {
  const handleError = replyWithError(shop);
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: shop.settings.TRUST_PROXY ?? false,
    genReqId: () => randomUUID(),
    frameworkErrors: handleError,
    requestTimeout: 300_000,
    routerOptions: { maxParamLength: 300 },
  });
  compileSchemasLazily(app);
  app.setErrorHandler(handleError);
  app.decorateRequest('user', null);
  logRequests(app, shop);
  app.addHook('onRequest', ignoreTypeOfEmptyBody);

  for (const feature of shop.features) await feature.setUp?.(app, shop);
  app.addHook('onRequest', async (request) => {
    await fallInStep();
    /** @type {AdmittedRequest} */ (request).user = await admit(shop, request);
  });

  const routes = routesOf(shop);
  await app.register(async (json) => {
    for (const route of routes) if (!route.maxBytes) addRoute(json, shop, route);
  });
  await app.register(async (raw) => {
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
    for (const route of routes) if (route.maxBytes) addRoute(raw, shop, route);
  });
  await app.ready();
  return app;
}

/**
 * Logs the route's pattern and never its address, headers or body, which hold personal data.
 * @param {FastifyInstance} app
 * @param {Shop} shop
 */
function logRequests(app, shop) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ id, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime);
    shop.log.info({ requestId: id, method, route: routeOptions.url, status: statusCode, ms });
    done();
  });
}

/**
 * @param {FastifyInstance} app
 * @param {Shop} shop
 * @param {Route} route
 */
function addRoute(app, shop, route) {
  const { method, path, access, rateLimit } = route;
  app.route({
    method,
    url: `/api${path}`,
    bodyLimit: route.maxBytes,
    config: { access },
    schema: schemaOf(route),
    async handler(request, reply) {
      const { user, params } = /** @type {AdmittedRequest} */ (request);
      const query = route.query && request.query;
      const body = route.body && request.body;
      refuseUnstorableText([params, query, body]);
      if (rateLimit) {
        const caller = access === 'public' ? networkOf(request) : user?.id;
        await spendAttempt(shop, `${method} ${path} ${caller}`, rateLimit);
      }
      reply.header('cache-control', 'no-store');
      const bytes = route.maxBytes && (request.body ?? Buffer.alloc(0));
      const asked = { shop, user, params, query, body, bytes, request, reply };
      const answer = await route.handle(/** @type {never} */ (asked));
      await fallInStep();
      return answer ?? {};
    },
  });
}
