import { Type } from '@sinclair/typebox';
import { wholeList } from '../../adapters/database/paging.js';
import { staffRoute } from '../../http/route.js';
import { TREND_DAYS } from '../../rules/reports.js';
import { listOf } from '../../rules/shapes/common.js';
import {
  BestSeller,
  Dashboard,
  DateRange,
  SalesReport,
  SalesTrend,
} from '../../rules/shapes/fulfilment.js';
import { bestSellers } from './bestSellers.js';
import { readDashboard } from './dashboard.js';
import { salesByState, salesCsv } from './salesByState.js';
import { salesTrend } from './salesTrend.js';

const LastDays = Type.Object({
  days: Type.Integer({ minimum: 1, maximum: Math.max(...TREND_DAYS), default: 30 }),
});

/** @type {import('../feature.js').Feature} */
export const reports = {
  routes: [
    staffRoute(
      'GET /staff/dashboard',
      { summary: "What needs the staff's attention", reply: Dashboard },
      ({ shop }) => readDashboard(shop),
    ),
    staffRoute(
      'GET /staff/reports/trend',
      { summary: 'Sales on each of the last days', query: LastDays, reply: SalesTrend },
      ({ shop, query }) => salesTrend(shop, query.days),
    ),
    staffRoute(
      'GET /staff/reports/best-sellers',
      { summary: 'What sold most in the last days', query: LastDays, reply: listOf(BestSeller) },
      async ({ shop, query }) => wholeList(await bestSellers(shop, query.days)),
    ),
    staffRoute(
      'GET /staff/reports/sales',
      { summary: 'Sales and tax by state, net of refunds', query: DateRange, reply: SalesReport },
      ({ shop, query }) => salesByState(shop, query),
    ),
    staffRoute(
      'GET /staff/reports/sales.csv',
      { summary: 'Sales and tax by state, as a CSV file', query: DateRange },
      async ({ shop, query, reply }) => {
        const csv = await salesCsv(await salesByState(shop, query));
        reply.type('text/csv; charset=utf-8');
        return csv;
      },
    ),
  ],
};
