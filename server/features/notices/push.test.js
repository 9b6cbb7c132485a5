import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { transact } from '../../shop.js';
import { FCM_ERRORS, PUSH_SETTINGS, standInForFcm } from '../../testing/fcmServer.js';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { attachPushToken, startSession } from '../accounts/sessions.js';
import { broadcast } from './broadcast.js';
import { notifyShopper } from './notify.js';

const SALE = { id: 'sale', title: 'Spring sale', text: '10% off', link: '/' };
const SHIPPED = { kind: 'shipped', title: 'On its way', text: 'It shipped.', link: '/orders/1' };

async function openWithPush(t) {
  const store = await openTestShop(t, PUSH_SETTINGS);
  const fcm = await standInForFcm(t, store.shop);
  return {
    store,
    fcm,
    reached: () => fcm.delivered.map(({ token }) => token).sort(),
    async storedTokens() {
      const rows = await store.shop.db.selectFrom('pushTokens').select('token').execute();
      return rows.map(({ token }) => token).sort();
    },
    async sendSale() {
      await transact(store.shop, (tx) => broadcast(tx, SALE));
      await store.runJobs();
    },
    async retry() {
      store.advance(3600);
      await store.runJobs();
    },
  };
}

async function shopperWithPhone(store, token, promoOptIn = true) {
  const shopper = await store.signUp();
  await shopper.patch('/me', { promoOptIn });
  await shopper.put('/me/push-token', { token });
  return shopper;
}

/** Opted-in accounts with a phone each, made without the slow hashing of passwords. */
const addAudience = (store, tokens) =>
  transact(store.shop, async (tx) => {
    for (const token of tokens) {
      const id = randomUUID();
      const user = { id, email: id, displayName: '', passwordHash: '', createdAt: '' };
      await tx.db
        .insertInto('users')
        .values({ ...user, promoOptIn: true })
        .execute();
      await attachPushToken(tx, (await startSession(tx, id)).token, token);
    }
  });

test('order news reaches a phone without the opt-in, and a promotion does not', async (t) => {
  const { store, fcm, sendSale } = await openWithPush(t);
  const shopper = await shopperWithPhone(store, 'phone', false);
  await notifyShopper(store.shop, shopper.user.id, SHIPPED);
  await sendSale();
  assert.deepEqual(
    fcm.delivered.map(({ token, notification, data }) => [token, notification, data]),
    [['phone', { title: 'On its way', body: 'It shipped.' }, { link: '/orders/1' }]],
  );
  assert.equal((await shopper.get('/notices')).total, 1);
});

test('a restock is pushed once, to the waiting shopper alone, with a link to the variant', async (t) => {
  const { store, fcm } = await openWithPush(t);
  const staff = await store.signUpStaff();
  const { id, variants } = await addProduct(staff, { stock: 0 });
  const waiting = await shopperWithPhone(store, 'waiting', false);
  await shopperWithPhone(store, 'other');
  await waiting.put(`/restock-alerts/${variants[0].id}`);
  for (const change of [5, -5, 5]) {
    await staff.post(`/staff/variants/${variants[0].id}/stock`, { change });
    await store.settle();
  }
  assert.deepEqual(
    fcm.delivered.map(({ token, notification, data }) => [token, notification.body, data.link]),
    [
      [
        'waiting',
        'Rose Gold Glitter (2 oz) is back in stock.',
        `/products/${id}?variant=${variants[0].id}`,
      ],
    ],
  );
});

test('a phone that A left offline gets nothing once B, opted out, signs in', async (t) => {
  const { store, reached, sendSale } = await openWithPush(t);
  const a = await shopperWithPhone(store, 'phone');
  const b = await shopperWithPhone(store, 'phone', false);
  await sendSale();
  assert.deepEqual(reached(), []);
  await a.post('/auth/signout');
  assert.deepEqual((await b.get('/me')).pushTokens, ['phone']);
});

test('a refreshed token replaces the old, and signing out detaches it', async (t) => {
  const { store, storedTokens } = await openWithPush(t);
  const shopper = await shopperWithPhone(store, 'old');
  await shopper.put('/me/push-token', { token: 'new' });
  assert.deepEqual(await storedTokens(), ['new']);
  await shopper.post('/auth/signout');
  assert.deepEqual(await storedTokens(), []);
});

test('of 1,200 tokens nobody gets two, and only the 3 unregistered are dropped', async (t) => {
  const { store, fcm, reached, storedTokens, retry } = await openWithPush(t);
  const staff = await store.signUpStaff();
  const tokens = Array.from({ length: 1200 }, (_, n) => `phone-${n}`).sort();
  await addAudience(store, tokens);
  for (const token of tokens.slice(0, 3)) fcm.failures.set(token, FCM_ERRORS.unregistered);
  for (const token of tokens.slice(3, 53)) fcm.failures.set(token, FCM_ERRORS.overQuota);
  for (const token of tokens.slice(53, 103)) fcm.failures.set(token, FCM_ERRORS.internal);

  const { id } = await staff.post('/staff/promotions', {
    code: 'SPRING',
    kind: 'percent',
    value: 10,
    minSubtotalCents: 0,
    startsAt: new Date(Date.now() - 60_000).toISOString(),
    endsAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  const tap = async () => (await staff.call('POST', `/staff/promotions/${id}/notify`, {})).status;
  assert.deepEqual((await Promise.all([tap(), tap()])).sort(), [200, 409]);
  await store.runJobs();
  assert.deepEqual(reached(), tokens.slice(103));

  fcm.failures.clear();
  await retry();
  assert.deepEqual(reached(), tokens.slice(3));
  assert.deepEqual(await storedTokens(), tokens.slice(3));
});

test('a broadcast that is repeated, and its jobs run twice, tells each account once', async (t) => {
  const { store, fcm, reached, sendSale, retry } = await openWithPush(t);
  const shopper = await shopperWithPhone(store, 'a');
  await shopperWithPhone(store, 'b');
  fcm.failures.set('b', FCM_ERRORS.internal);
  await sendSale();
  fcm.failures.clear();
  const { db } = store.shop;
  const job = await db.selectFrom('jobs').selectAll().executeTakeFirstOrThrow();
  const repeats = [
    { ...job, id: 'batch again' },
    { ...job, id: 'listing again', kind: 'broadcast', payload: SALE },
  ];
  await db.insertInto('jobs').values(repeats).execute();
  await sendSale();
  await retry();
  assert.deepEqual(reached(), ['a', 'b']);
  assert.equal((await shopper.get('/notices')).total, 1);
});

test('a retry skips whoever has since opted out or handed on the phone', async (t) => {
  const { store, fcm, reached, sendSale, retry } = await openWithPush(t);
  const optsOut = await shopperWithPhone(store, 'opts-out');
  for (const token of ['handed-on', 'stays']) await shopperWithPhone(store, token);
  for (const token of ['opts-out', 'handed-on', 'stays'])
    fcm.failures.set(token, FCM_ERRORS.internal);
  await sendSale();
  await optsOut.patch('/me', { promoOptIn: false });
  await shopperWithPhone(store, 'handed-on');
  fcm.failures.clear();
  await retry();
  assert.deepEqual(reached(), ['stays']);
});

for (const [errors, kept, alert] of [
  [['malformedToken'], []],
  [['invalidArgument', 'none'], ['none']],
  [['invalidArgument'], ['invalidArgument'], /refused the notification/],
  [['wrongSender', 'none'], ['none', 'wrongSender'], /FIREBASE_CREDENTIALS/],
  [['badApnsKey', 'none'], ['badApnsKey', 'none'], /APNs key/],
]) {
  test(`FCM errors ${errors.join(' and ')} keep the tokens [${kept}]`, async (t) => {
    const { store, fcm, storedTokens, sendSale } = await openWithPush(t);
    await addAudience(store, errors);
    for (const name of errors) fcm.failures.set(name, FCM_ERRORS[name]);
    await sendSale();
    assert.deepEqual(await storedTokens(), kept);
    const { items } = await (await store.signUpStaff()).get('/staff/alerts');
    assert.match(items[0]?.text ?? '', alert ?? /^$/);
  });
}

test('a push waits out an FCM that cannot be reached', async (t) => {
  const { store, fcm, reached, sendSale, retry } = await openWithPush(t);
  await shopperWithPhone(store, 'phone');
  await fcm.whileDown(sendSale);
  assert.deepEqual(reached(), []);
  await retry();
  assert.deepEqual(reached(), ['phone']);
});

test('a long text is cut to what FCM takes', async (t) => {
  const { store, reached } = await openWithPush(t);
  const { user } = await shopperWithPhone(store, 'phone');
  const long = '🎨'.repeat(3000);
  await notifyShopper(store.shop, user.id, { ...SHIPPED, title: long, text: long });
  await store.runJobs();
  assert.deepEqual(reached(), ['phone']);
});

test('an unreadable key file alerts staff and loses no push', async (t) => {
  const store = await openTestShop(t, PUSH_SETTINGS);
  const { user } = await shopperWithPhone(store, 'phone');
  await notifyShopper(store.shop, user.id, SHIPPED);
  await store.runJobs();
  const { items } = await (await store.signUpStaff()).get('/staff/alerts');
  assert.match(items[0].text, /FIREBASE_CREDENTIALS/);

  const fcm = await standInForFcm(t, store.shop);
  store.advance(5);
  await store.runJobs();
  assert.equal(fcm.delivered.length, 1);
});

test('without Firebase, the sandbox notes a promotion once in its outbox', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  await addAudience(store, ['a', 'b']);
  await transact(store.shop, (tx) => broadcast(tx, SALE));
  await store.runJobs();
  assert.deepEqual(
    (await staff.get('/staff/outbox')).items.map(({ recipient, subject }) => [recipient, subject]),
    [['2 opted-in accounts', 'Spring sale']],
  );
});
