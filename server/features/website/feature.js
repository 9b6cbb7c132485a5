/** @import { FastifyInstance } from 'fastify' */
/** @import { Shop } from '../../shop.js' */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../../refusals.js';
import { appLinkFiles } from './appLinks.js';
import { headFor } from './pageHead.js';
import { addSecurityHeaders } from './securityHeaders.js';
import { robotsFile, sitemapIndex, sitemapPart } from './sitemap.js';

const WEBSITE = fileURLToPath(new URL('../../public', import.meta.url));
const SHELL = join(WEBSITE, 'index.html');
const PUBLIC = { config: { access: 'public' } };
const NOT_A_PAGE = /^\/(api|images|_expo|assets|\.well-known)\//;

/** @type {(shop: Shop, request: import('fastify').FastifyRequest) => string} */
const originOf = ({ settings }, { protocol, host }) =>
  settings.PUBLIC_URL ?? `${protocol}://${host}`;

/** @param {import('fastify').FastifyRequest} request */
const paramsOf = (request) => /** @type {Record<string, string>} */ (request.params);

/** @param {FastifyInstance} app */
async function serveBuiltFiles(app) {
  await app.register(fastifyStatic, { root: WEBSITE, serve: false, preCompressed: true });
  // Files in these folders are named by their content, so they never change.
  for (const folder of ['_expo', 'assets']) {
    app.get(`/${folder}/*`, PUBLIC, (request, reply) =>
      reply.sendFile(`${folder}/${paramsOf(request)['*']}`, { immutable: true, maxAge: '1y' }),
    );
  }
  for (const file of ['offline.js', 'favicon.ico']) {
    app.get(`/${file}`, PUBLIC, (_, reply) => reply.sendFile(file));
  }
}

/** @type {(app: FastifyInstance, shop: Shop) => void} */
function serveCrawlersAndPhones(app, shop) {
  app.get('/robots.txt', PUBLIC, async (request) => robotsFile(originOf(shop, request)));
  app.get('/sitemap.xml', PUBLIC, async (request, reply) =>
    reply.type('application/xml').send(await sitemapIndex(shop, originOf(shop, request))),
  );
  app.get('/sitemap/:part(^\\d{1,4}$)', PUBLIC, async (request, reply) => {
    const part = Number(paramsOf(request).part);
    return reply
      .type('application/xml')
      .send(await sitemapPart(shop, originOf(shop, request), part));
  });
  for (const [name, content] of Object.entries(appLinkFiles(shop.settings))) {
    app.get(`/.well-known/${name}`, PUBLIC, async () => content);
  }
}

/** @type {import('../feature.js').Feature} */
export const website = {
  async setUp(app, shop) {
    const isBuilt = existsSync(SHELL);
    addSecurityHeaders(app, shop.settings);
    serveCrawlersAndPhones(app, shop);
    if (isBuilt) await serveBuiltFiles(app);

    // Every other address is a page of the app.
    app.setNotFoundHandler(async (request, reply) => {
      const isPage = /^(GET|HEAD)$/.test(request.method) && !NOT_A_PAGE.test(request.url);
      if (!isBuilt || !isPage) throw notFound('address');
      const head = await headFor(shop, originOf(shop, request), request.url);
      const page = (await readFile(SHELL, 'utf8')).replace(/<title>.*<\/title>/, () => head);
      return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
    });
  },
};
