import { Type } from '@sinclair/typebox';
import { wholeList } from '../../adapters/database/paging.js';
import { shopperRoute, staffRoute } from '../../http/route.js';
import { MAX_VARIANTS } from '../../rules/limits.js';
import { Id, listOf } from '../../rules/shapes/common.js';
import { RestockAlert, WaitingCount } from '../../rules/shapes/lists.js';
import { alertsOf, startAlert, stopAlert } from './alerts.js';
import { announceRestocks } from './announce.js';
import { mostWanted } from './waiting.js';

const Alerts = listOf(RestockAlert);

/** @type {import('../feature.js').Feature} */
export const restock = {
  routes: [
    shopperRoute(
      'GET /restock-alerts',
      { summary: 'The variants that you are waiting for', reply: Alerts },
      ({ shop, user }) => alertsOf(shop, user.id),
    ),
    shopperRoute(
      'PUT /restock-alerts/:variantId',
      { summary: 'Ask to be told once when a sold-out variant is back', reply: Alerts },
      ({ shop, user, params }) => startAlert(shop, user.id, params.variantId),
    ),
    shopperRoute(
      'DELETE /restock-alerts/:variantId',
      { summary: 'Stop waiting for a variant', reply: Alerts },
      ({ shop, user, params }) => stopAlert(shop, user.id, params.variantId),
    ),
    staffRoute(
      'GET /staff/restock-alerts',
      {
        summary: 'How many shoppers wait for each variant, most wanted first',
        query: Type.Object({ productId: Type.Optional(Id) }),
        reply: listOf(WaitingCount),
      },
      async ({ shop, query }) =>
        wholeList(await mostWanted(shop, { ...query, limit: MAX_VARIANTS })),
    ),
  ],
  // Each run reads every variant that is waited for: 25 ms of work for 4,000.
  chores: [{ everySeconds: 5, run: announceRestocks }],
};
