import { Type } from '@sinclair/typebox';
import { staffRoute } from '../../http/route.js';
import { StockItem, StockMove } from '../../rules/shapes/catalog.js';
import { Delivery, StockEdit } from '../../rules/shapes/catalogEdits.js';
import { Flag, listOf, PageQuery } from '../../rules/shapes/common.js';
import { editStock, forgetOldDeliveries, receiveDelivery } from './editStock.js';
import { stockHistory } from './history.js';
import { readStockItem } from './levels.js';

/** @type {import('../feature.js').Feature} */
export const stock = {
  routes: [
    staffRoute(
      'GET /staff/variants/:id',
      { summary: 'A variant with its unsold, held and unshipped units', reply: StockItem },
      ({ shop, params }) => readStockItem(shop, params.id),
    ),
    staffRoute(
      'POST /staff/variants/:id/stock',
      { summary: 'Change stock by an amount, or to a count', body: StockEdit, reply: StockItem },
      ({ shop, user, params, body }) => editStock(shop, user.id, params.id, body),
    ),
    staffRoute(
      'GET /staff/variants/:id/moves',
      { summary: "A variant's stock movements", query: PageQuery, reply: listOf(StockMove) },
      ({ shop, params, query }) => stockHistory(shop, params.id, query),
    ),
    staffRoute(
      'POST /staff/deliveries',
      {
        summary: 'Add stock to many variants, once for each uuid',
        body: Delivery,
        reply: Type.Object({ wasReceivedBefore: Flag }),
      },
      ({ shop, user, body }) => receiveDelivery(shop, user.id, body),
    ),
  ],
  chores: [{ everySeconds: 3600, run: forgetOldDeliveries }],
};
