import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../../refusals.js';

const WEBSITE = fileURLToPath(new URL('../../public', import.meta.url));
const SHELL = join(WEBSITE, 'index.html');
/** Files here are named by their content, so they never change. */
const BUILT_FOLDERS = ['_expo', 'assets'];

/** @type {import('../feature.js').Feature} */
export const website = {
  async setUp(app) {
    const isBuilt = existsSync(SHELL);
    if (isBuilt) {
      await app.register(fastifyStatic, { root: WEBSITE, serve: false, preCompressed: true });
      for (const folder of BUILT_FOLDERS) {
        app.get(
          `/${folder}/*`,
          { config: { access: 'public' }, schema: { hide: true } },
          (request, reply) => {
            const { '*': file } = /** @type {Record<string, string>} */ (request.params);
            return reply.sendFile(`${folder}/${file}`, { immutable: true, maxAge: '1y' });
          },
        );
      }
    }
    // Every other address is a page of the app.
    app.setNotFoundHandler(async (request, reply) => {
      const isPage =
        /^(GET|HEAD)$/.test(request.method) && !/^\/(api|images|_expo|assets)\//.test(request.url);
      if (!isBuilt || !isPage) throw notFound('address');
      return reply
        .type('text/html')
        .header('cache-control', 'no-cache')
        .send(await readFile(SHELL));
    });
  },
};
