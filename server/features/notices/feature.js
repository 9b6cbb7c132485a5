import { Type } from '@sinclair/typebox';
import { wholeList } from '../../adapters/database/paging.js';
import { shopperRoute, staffRoute } from '../../http/route.js';
import { Alert, Notice, OutboxItem } from '../../rules/shapes/account.js';
import { Count, Id, listOf, Nothing, PageQuery } from '../../rules/shapes/common.js';
import { pruneOutbox, readOutbox } from '../../sandbox/outbox.js';
import { dismissAlert, openAlerts } from './alerts.js';
import { broadcastJob } from './broadcast.js';
import { mailJob } from './mail.js';
import { countUnread, listNotices, markReadUpTo, pruneNotices } from './notices.js';
import { noticePushJob, promotionPushJob } from './push.js';

const Unread = Type.Object({ count: Count });

/** @type {import('../feature.js').Feature} */
export const notices = {
  jobs: [mailJob, noticePushJob, promotionPushJob, broadcastJob],
  chores: [
    { everySeconds: 3600, run: pruneNotices },
    { everySeconds: 3600, run: pruneOutbox },
  ],
  routes: [
    shopperRoute(
      'GET /notices',
      {
        summary: "The account's notices, newest first, counted up to 1,000",
        query: PageQuery,
        reply: listOf(Notice),
      },
      ({ shop, user, query }) => listNotices(shop, user.id, query),
    ),
    shopperRoute(
      'GET /notices/unread',
      { summary: 'How many notices are unread, up to 100', reply: Unread },
      ({ shop, user }) => countUnread(shop, user.id),
    ),
    shopperRoute(
      'POST /notices/read',
      {
        summary: 'Mark a notice and all older ones as read',
        body: Type.Object({ upToId: Id }),
        reply: Unread,
      },
      ({ shop, user, body }) => markReadUpTo(shop, user.id, body.upToId),
    ),
    staffRoute(
      'GET /staff/alerts',
      { summary: 'Problems that need staff', reply: listOf(Alert) },
      async ({ shop }) => wholeList(await openAlerts(shop)),
    ),
    staffRoute(
      'DELETE /staff/alerts/:id',
      { summary: 'Dismiss an alert', reply: Nothing },
      ({ shop, params }) => dismissAlert(shop, params.id),
    ),
    staffRoute(
      'GET /staff/outbox',
      {
        summary: 'Mail and pushes that a sandbox store kept instead of sending',
        query: PageQuery,
        reply: listOf(OutboxItem),
      },
      ({ shop, query }) => readOutbox(shop, query),
    ),
  ],
  forgetUser: (tx, userId) =>
    tx.db
      .deleteFrom('outbox')
      .where('recipient', '=', tx.db.selectFrom('users').select('email').where('id', '=', userId))
      .execute(),
};
