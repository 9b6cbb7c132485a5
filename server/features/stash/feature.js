import { Type } from '@sinclair/typebox';
import { wholeList } from '../../adapters/database/paging.js';
import { shopperRoute } from '../../http/route.js';
import { listOf, Nothing, PageQuery, Text } from '../../rules/shapes/common.js';
import { Owned, StashItem } from '../../rules/shapes/lists.js';
import { newestFirst, readStash, removeFromStash, saveToStash } from './stash.js';

/** @type {import('../feature.js').Feature} */
export const stash = {
  routes: [
    shopperRoute(
      'GET /stash',
      { summary: 'What you have bought or added', query: PageQuery, reply: listOf(StashItem) },
      ({ shop, user, query }) => readStash(shop, user.id, query),
    ),
    shopperRoute(
      'GET /stash-ids',
      { summary: 'Your whole stash in brief, for marking products', reply: listOf(Owned) },
      async ({ shop, user }) => wholeList(await newestFirst(shop, user.id)),
    ),
    shopperRoute(
      'PUT /stash/:variantId',
      {
        summary: 'Add a variant to your stash, or change its note',
        body: Type.Object({ note: Type.Optional(Text) }),
        reply: Nothing,
      },
      ({ shop, user, params, body }) => saveToStash(shop, user.id, params.variantId, body),
    ),
    shopperRoute(
      'DELETE /stash/:variantId',
      { summary: 'Take a variant out of your stash', reply: Nothing },
      ({ shop, user, params }) => removeFromStash(shop, user.id, params.variantId),
    ),
  ],
};
