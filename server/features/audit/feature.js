import { Type } from '@sinclair/typebox';
import { staffRoute } from '../../http/route.js';
import { Count, listOf, Nothing, PageQuery, paging } from '../../rules/shapes/common.js';
import { FailedJob, StaffAction } from '../../rules/shapes/fulfilment.js';
import { discardJob, listFailedJobs, retryJobs } from './failedJobs.js';
import { listStaffActions } from './staffLog.js';

const Retried = Type.Object({ retried: Count });

/** @type {import('../feature.js').Feature} */
export const audit = {
  routes: [
    staffRoute(
      'GET /staff/log',
      {
        summary: 'Who refunded, hid, sent or changed what, newest first',
        query: Type.Object({ ...paging, action: Type.Optional(Type.String({ maxLength: 40 })) }),
        reply: listOf(StaffAction),
      },
      ({ shop, query }) => listStaffActions(shop, query),
    ),
    staffRoute(
      'GET /staff/failed-jobs',
      {
        summary: 'Background work that was given up on',
        query: PageQuery,
        reply: listOf(FailedJob),
      },
      ({ shop, query }) => listFailedJobs(shop, query),
    ),
    staffRoute(
      'POST /staff/failed-jobs/retry',
      { summary: 'Try every failed job again', reply: Retried },
      ({ shop }) => retryJobs(shop),
    ),
    staffRoute(
      'POST /staff/failed-jobs/:id/retry',
      { summary: 'Try a failed job again', reply: Retried },
      ({ shop, params }) => retryJobs(shop, params.id),
    ),
    staffRoute(
      'DELETE /staff/failed-jobs/:id',
      { summary: 'Discard a failed job', reply: Nothing },
      ({ shop, user, params }) => discardJob(shop, user, params.id),
    ),
  ],
};
