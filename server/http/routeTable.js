/** @import { Route } from './route.js' */
import Fastify from 'fastify';
import { ErrorReply } from '../rules/shapes/common.js';
import { isSandbox } from '../settings.js';
import { perShop } from '../shop.js';
import { VERSION } from '../version.js';

/** @param {import('../shop.js').Shop} shop */
export const routesOf = ({ features, settings }) =>
  features
    .flatMap((feature) => feature.routes ?? [])
    .filter(({ path }) => isSandbox(settings) || !path.startsWith('/sandbox/'));

/** @param {Route} route */
export const schemaOf = ({ summary, access, query, body, reply }) => ({
  summary,
  tags: [access],
  security: access === 'public' ? [] : [{ session: [] }],
  ...(query && { querystring: query }),
  ...(body && { body }),
  response: { ...(reply && { 200: reply }), '4xx': ErrorReply },
});

/** Made on first request, from a server that never listens, so that start-up does without it. */
export const openApiOf = perShop(async (shop) => {
  const described = Fastify();
  described.setValidatorCompiler(() => () => true).setSerializerCompiler(() => String);
  await described.register(import('@fastify/swagger'), {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Craft shop API', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const route of routesOf(shop)) {
    const { method, path } = route;
    described.route({ method, url: `/api${path}`, schema: schemaOf(route), handler() {} });
  }
  await described.ready();
  return described.swagger();
});
