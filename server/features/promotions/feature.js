import { Type } from '@sinclair/typebox';
import { publicRoute, staffRoute } from '../../http/route.js';
import { listOf, nullable, PageQuery } from '../../rules/shapes/common.js';
import { Banner, Promotion, PromotionFields } from '../../rules/shapes/promotion.js';
import { announcePromotion } from './announce.js';
import { currentBanner } from './banner.js';
import { changePromotion, createPromotion, listPromotions, readPromotion } from './promotions.js';

/** @type {import('../feature.js').Feature} */
export const promotions = {
  routes: [
    publicRoute(
      'GET /promotions/banner',
      { summary: 'The promotion on Home', reply: Type.Object({ promotion: nullable(Banner) }) },
      async ({ shop }) => ({ promotion: await currentBanner(shop) }),
    ),
    staffRoute(
      'GET /staff/promotions',
      { summary: 'Promotions, newest first', query: PageQuery, reply: listOf(Promotion) },
      ({ shop, query }) => listPromotions(shop, query),
    ),
    staffRoute(
      'GET /staff/promotions/:id',
      { summary: 'A promotion', reply: Promotion },
      ({ shop, params }) => readPromotion(shop, params.id),
    ),
    staffRoute(
      'POST /staff/promotions',
      { summary: 'Create a code or an announcement', body: PromotionFields, reply: Promotion },
      ({ shop, user, body }) => createPromotion(shop, user, body),
    ),
    staffRoute(
      'PATCH /staff/promotions/:id',
      { summary: 'Change a promotion', body: PromotionFields, reply: Promotion },
      ({ shop, user, params, body }) => changePromotion(shop, user, params.id, body),
    ),
    staffRoute(
      'POST /staff/promotions/:id/notify',
      { summary: 'Notify the shoppers who opted in, once', reply: Promotion },
      ({ shop, user, params }) => announcePromotion(shop, user, params.id),
    ),
  ],
};
