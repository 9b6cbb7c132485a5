import { Type } from '@sinclair/typebox';
import { sql } from 'kysely';
import { openApiOf } from '../../http/routeTable.js';
import { pruneRateLimits } from '../../http/rateLimits.js';
import { publicRoute } from '../../http/route.js';
import { Text } from '../../rules/shapes/common.js';
import { VERSION } from '../../version.js';

/** @type {import('../feature.js').Feature} */
export const system = {
  routes: [
    publicRoute(
      'GET /health',
      { summary: 'Answers 200 when the store can serve', reply: Type.Object({ version: Text }) },
      async ({ shop }) => {
        await sql`select 1`.execute(shop.db);
        return { version: VERSION };
      },
    ),
    publicRoute('GET /openapi.json', { summary: 'This document' }, ({ shop }) => openApiOf(shop)),
  ],
  chores: [{ everySeconds: 600, run: pruneRateLimits }],
};
