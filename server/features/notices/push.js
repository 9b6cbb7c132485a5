/** @import { Outcome, Push } from '../../adapters/push.js' */
/** @import { Job } from '../../jobs/queue.js' */
/** @import { Shop } from '../../shop.js' */
import { newId } from '../../adapters/database/database.js';
import { connectFcm, readServiceAccount } from '../../adapters/push.js';
import { batchesOf } from '../../batches.js';
import { enqueue } from '../../jobs/queue.js';
import { perShop, timestamp } from '../../shop.js';
import { alertStaff } from './alerts.js';

/** Each token is a request of its own, and a batch starts them all in one turn of the event loop. */
const BATCH_SIZE = 20;

/** @typedef {Job<{ push: Push, batchId: string }>} PushJob */

/** @type {PushJob} */
export const noticePushJob = {
  kind: 'push',
  maxAttempts: 12,
  run: (shop, batch) => sendBatch(shop, batch, { needsConsent: false }),
};

/**
 * A kind of its own, so that news of an order never waits behind a promotion.
 * @type {PushJob}
 */
export const promotionPushJob = {
  kind: 'promotion push',
  maxAttempts: 12,
  concurrency: 2,
  run: (shop, batch) => sendBatch(shop, batch, { needsConsent: true }),
};

/** @param {Shop} shop */
export async function openFcm(shop) {
  try {
    const account = await readServiceAccount(String(shop.settings.FIREBASE_CREDENTIALS));
    const fcm = await connectFcm(account);
    shop.onClose(fcm.close);
    return fcm;
  } catch (cause) {
    // The next try reads the file again, so mending it needs no restart.
    shop.services.delete(openFcm);
    await alertOfCredentials(shop);
    throw new Error('FIREBASE_CREDENTIALS does not name a readable service account key.', {
      cause,
    });
  }
}

const fcmOf = perShop(openFcm);

/**
 * Stores the list of phones that these accounts have, and queues its sending. A phone that is
 * already listed for this push is left out.
 * @param {Shop} tx
 * @param {PushJob} job
 * @param {string[]} userIds
 * @param {Push} push
 */
export async function queuePush(tx, job, userIds, push) {
  const phones = await tx.db
    .selectFrom('pushTokens')
    .select(['token', 'userId'])
    .where('userId', 'in', userIds)
    .execute();
  for (const some of batchesOf(phones, BATCH_SIZE)) {
    const batch = { pushId: push.id, batchId: newId(), createdAt: timestamp(tx) };
    const rows = some.map((phone) => ({ ...phone, ...batch, id: newId() }));
    await tx.db
      .insertInto('pushDeliveries')
      .values(rows)
      .onConflict((clash) => clash.doNothing())
      .execute();
    await enqueue(tx, job, { push, batchId: batch.batchId });
  }
}

/**
 * @param {Shop} shop
 * @param {{ push: Push, batchId: string }} batch
 * @param {{ needsConsent: boolean }} audience
 */
async function sendBatch(shop, { push, batchId }, audience) {
  if (!shop.settings.FIREBASE_CREDENTIALS) return;
  const fcm = await fcmOf(shop);
  const tokens = await takeTokens(shop, batchId, audience);
  if (tokens.length === 0) return;

  const outcomes = await fcm.send(push, tokens);
  const tokensThatWere = (/** @type {Outcome[]} */ ...wanted) =>
    tokens.filter((_, position) => wanted.includes(outcomes[position]));

  const dead = tokensThatWere('bad_token');
  if (dead.length > 0) await shop.db.deleteFrom('pushTokens').where('token', 'in', dead).execute();
  if (outcomes.includes('bad_credentials')) await alertOfCredentials(shop);
  if (outcomes.includes('bad_push')) {
    const text = `Firebase refused the notification "${push.title}", so it was not delivered.`;
    await alertStaff(shop, { key: `push_refused:${push.id}`, text });
  }

  const unsent = tokensThatWere('busy', 'bad_credentials');
  if (unsent.length === 0) return;
  await shop.db
    .updateTable('pushDeliveries')
    .set({ isTaken: false })
    .where('batchId', '=', batchId)
    .where('token', 'in', unsent)
    .execute();
  throw new Error(`Firebase did not take ${unsent.length} of ${tokens.length} notifications.`);
}

/**
 * Marks tokens before they are sent to, so a job that runs twice sends once. Leaves out a phone
 * that has changed hands since it was listed, and an account that has withdrawn its consent.
 * @param {Shop} shop
 * @param {string} batchId
 * @param {{ needsConsent: boolean }} audience
 */
async function takeTokens(shop, batchId, { needsConsent }) {
  const taken = await shop.db
    .updateTable('pushDeliveries')
    .set({ isTaken: true })
    .where('batchId', '=', batchId)
    .where('isTaken', '=', false)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('pushTokens')
          .innerJoin('users', 'users.id', 'pushTokens.userId')
          .select('pushTokens.token')
          .whereRef('pushTokens.token', '=', 'pushDeliveries.token')
          .whereRef('pushTokens.userId', '=', 'pushDeliveries.userId')
          .$if(needsConsent, (phone) => phone.where('users.promoOptIn', '=', true)),
      ),
    )
    .returning('token')
    .execute();
  return taken.map(({ token }) => token);
}

/** @param {Shop} shop */
const alertOfCredentials = (shop) =>
  alertStaff(shop, {
    key: 'push_credentials',
    text: "Notifications aren't reaching phones. Check FIREBASE_CREDENTIALS, and the APNs key in the Firebase console.",
    link: '/staff/jobs',
  });
