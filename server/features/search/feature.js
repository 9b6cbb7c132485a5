import { Type } from '@sinclair/typebox';
import { wholeList } from '../../adapters/database/paging.js';
import { publicRoute, staffRoute } from '../../http/route.js';
import { Id, listOf, Nothing, Text } from '../../rules/shapes/common.js';
import {
  ColorMatches,
  MissedSearch,
  ProductList,
  ProductQuery,
  SearchText,
  SynonymForm,
  SynonymGroup,
} from '../../rules/shapes/search.js';
import { pruneChanges } from './changes.js';
import { colorMatches } from './colorMatches.js';
import { findProducts } from './findProducts.js';
import { listJson } from './listJson.js';
import { liveIndexOf } from './liveIndex.js';
import { missedSearches, pruneMissedSearches, saveMissedSearches } from './missedSearches.js';
import { suggestSearches } from './suggestions.js';
import { addSynonyms, changeSynonyms, deleteSynonyms, listSynonyms } from './synonyms.js';

const MISSED_SEARCHES_SHOWN = 20;

/** @type {import('../feature.js').Feature} */
export const search = {
  async setUp(_app, shop) {
    await liveIndexOf(shop).follow();
    shop.onClose(() => saveMissedSearches(shop));
  },
  chores: [
    { everySeconds: 0.25, run: (shop) => liveIndexOf(shop).follow() },
    { everySeconds: 30, run: saveMissedSearches },
    { everySeconds: 60, run: pruneChanges },
    { everySeconds: 3600, run: pruneMissedSearches },
  ],
  routes: [
    publicRoute(
      'GET /products',
      { summary: 'Browse or search the catalog', query: ProductQuery, reply: ProductList },
      async ({ shop, user, query, reply }) => {
        const list = await findProducts(shop, query, user?.id);
        reply.type('application/json; charset=utf-8').serializer(listJson);
        return list;
      },
    ),
    publicRoute(
      'GET /products/:id/color-matches',
      {
        summary: "What is in stock near a variant's color",
        query: Type.Object({ variantId: Id }),
        reply: ColorMatches,
      },
      ({ shop, user, params, query }) => colorMatches(shop, params.id, query.variantId, user?.id),
    ),
    publicRoute(
      'GET /suggestions',
      {
        summary: 'Ways to finish a search',
        query: Type.Object({ query: SearchText }),
        reply: listOf(Text),
      },
      async ({ shop, query }) => wholeList(await suggestSearches(shop, query.query)),
    ),
    staffRoute(
      'GET /staff/missed-searches',
      { summary: 'The most frequent searches that find nothing', reply: listOf(MissedSearch) },
      async ({ shop }) => wholeList(await missedSearches(shop, MISSED_SEARCHES_SHOWN)),
    ),
    staffRoute(
      'GET /staff/synonyms',
      { summary: 'Groups of words that search treats alike', reply: listOf(SynonymGroup) },
      async ({ shop }) => wholeList(await listSynonyms(shop)),
    ),
    staffRoute(
      'POST /staff/synonyms',
      { summary: 'Add a group of synonyms', body: SynonymForm, reply: SynonymGroup },
      ({ shop, body }) => addSynonyms(shop, body),
    ),
    staffRoute(
      'PUT /staff/synonyms/:id',
      { summary: 'Change a group of synonyms', body: SynonymForm, reply: SynonymGroup },
      ({ shop, params, body }) => changeSynonyms(shop, params.id, body),
    ),
    staffRoute(
      'DELETE /staff/synonyms/:id',
      { summary: 'Delete a group of synonyms', reply: Nothing },
      ({ shop, params }) => deleteSynonyms(shop, params.id),
    ),
  ],
};
