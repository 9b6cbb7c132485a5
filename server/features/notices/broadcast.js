/** @import { Push } from '../../adapters/push.js' */
/** @import { Shop } from '../../shop.js' */
import { enqueue } from '../../jobs/queue.js';
import { counted } from '../../rules/wording.js';
import { putInOutbox } from '../../sandbox/outbox.js';
import { isSandbox } from '../../settings.js';
import { transact } from '../../shop.js';
import { addNotices } from './notices.js';
import { promotionPushJob, queuePush } from './push.js';

const ACCOUNTS_AT_ONCE = 100;

/** @type {import('../../jobs/queue.js').Job<Push>} */
export const broadcastJob = {
  kind: 'broadcast',
  concurrency: 1,
  run: (shop, push) => transact(shop, (tx) => tellNextAccounts(tx, push)),
};

/**
 * Gives every account that has opted in a notice and a push, once for each `id`.
 * @param {Shop} tx
 * @param {Push} push
 */
export async function broadcast(tx, { id, title, text, link }) {
  const isNew = await tx.db
    .insertInto('broadcasts')
    .values({ id })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (isNew) await enqueue(tx, broadcastJob, { id, title, text, link });
}

/**
 * One short step, which saves its place and queues the next, so shoppers are served in between.
 * @param {Shop} tx
 * @param {Push} push
 */
async function tellNextAccounts(tx, push) {
  const { toldUpTo, toldCount } = await tx.db
    .selectFrom('broadcasts')
    .selectAll()
    .where('id', '=', push.id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const users = await tx.db
    .selectFrom('users')
    .select('id')
    .where('promoOptIn', '=', true)
    .where('id', '>', toldUpTo)
    .orderBy('id')
    .limit(ACCOUNTS_AT_ONCE)
    .forKeyShare()
    .execute();
  const ids = users.map(({ id }) => id);

  if (ids.length > 0) {
    const text = `${push.title}: ${push.text}`;
    await addNotices(tx, ids, { kind: 'promotion', text, link: push.link });
    if (tx.settings.FIREBASE_CREDENTIALS) await queuePush(tx, promotionPushJob, ids, push);
    await tx.db
      .updateTable('broadcasts')
      .set({ toldUpTo: ids.at(-1), toldCount: toldCount + ids.length })
      .where('id', '=', push.id)
      .execute();
    await enqueue(tx, broadcastJob, push);
  } else if (isSandbox(tx.settings) && !tx.settings.FIREBASE_CREDENTIALS) {
    const recipient = counted(toldCount, 'opted-in account');
    await putInOutbox(tx, [{ channel: 'push', recipient, subject: push.title, text: push.text }]);
  }
}
