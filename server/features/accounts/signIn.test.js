import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../testing/apiClient.js';
import { codeIn, startMailServer } from '../../testing/mailServer.js';
import { openTestShop } from '../../testing/testShop.js';

const NEW_PASSWORD = 'a brand new password';
const statusOfMe = async (client) => (await client.call('GET', '/me')).status;
const signIn = (store, email, password) =>
  store.guest.call('POST', '/auth/signin', { email, password });

async function openWithMail(t, settings) {
  const mailbox = await startMailServer(t);
  const store = await openTestShop(t, { ...mailbox.settings, ...settings });
  const shopper = await store.signUp();
  const { email } = shopper.user;
  async function getCode() {
    await store.guest.post('/auth/reset/code', { email });
    await store.runJobs();
    return codeIn(mailbox.received.at(-1));
  }
  const reset = (code) =>
    store.guest.call('POST', '/auth/reset', { email, code, password: NEW_PASSWORD });
  return { mailbox, store, shopper, email, getCode, reset };
}

test('sign-up folds the email, ignores isStaff and starts opted out', async (t) => {
  const store = await openTestShop(t);
  const form = { email: ' Ada@Example.COM ', password: PASSWORD, displayName: ' Ada ' };
  const { user } = await store.guest.post('/auth/signup', { ...form, isStaff: true });
  assert.deepEqual(
    [user.email, user.displayName, user.isStaff, user.promoOptIn, user.authId, user.pushTokens],
    ['ada@example.com', 'Ada', false, false, user.id, []],
  );
  const again = await store.guest.call('POST', '/auth/signup', form);
  assert.deepEqual([again.status, again.body.error.code], [422, 'email_taken']);
  assert.equal((await signIn(store, 'ADA@example.com', PASSWORD)).status, 200);
});

test('a wrong password and an unknown email get the same 422', async (t) => {
  const store = await openTestShop(t);
  const { user } = await store.signUp();
  const wrong = await signIn(store, user.email, 'not the password');
  const unknown = await signIn(store, 'nobody@example.com', PASSWORD);
  assert.equal(wrong.status, 422);
  assert.deepEqual(unknown.body, wrong.body);
});

test('signing out ends that session alone, and the rest expire and are pruned', async (t) => {
  const store = await openTestShop(t);
  const phone = await store.signUp();
  const laptop = store.clientFor((await signIn(store, phone.user.email, PASSWORD)).body);
  await phone.post('/auth/signout');
  assert.deepEqual([await statusOfMe(phone), await statusOfMe(laptop)], [401, 200]);

  store.advance(181 * 24 * 3600);
  assert.equal(await statusOfMe(laptop), 401);
  await store.settle();
  assert.deepEqual(await store.shop.db.selectFrom('sessions').selectAll().execute(), []);
});

async function openToGuessers(t) {
  const settings = { RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1', SANDBOX: '1' };
  const opened = await openWithMail(t, settings);
  async function tryFrom(host, password, email = opened.email) {
    const headers = { 'x-forwarded-for': `192.0.2.${host}` };
    const form = { email, password };
    return (await opened.store.guest.call('POST', '/auth/signin', form, headers)).status;
  }
  async function useUpGuesses(...hosts) {
    for (const host of hosts) {
      for (let guess = 0; guess < 10; guess++) assert.equal(await tryFrom(host, 'no'), 422);
    }
  }
  return { ...opened, tryFrom, useUpGuesses };
}

test("a stranger's wrong passwords lock out the stranger, and not the owner", async (t) => {
  const { store, tryFrom, useUpGuesses } = await openToGuessers(t);
  await useUpGuesses(1, 2);
  for (let more = 0; more < 15; more++) assert.equal(await tryFrom(1, PASSWORD), 429);
  for (let again = 0; again < 12; again++) assert.equal(await tryFrom(99, PASSWORD), 200);
  assert.equal(await tryFrom(1, PASSWORD), 429);
  store.advance(901);
  assert.equal(await tryFrom(1, PASSWORD), 200);
});

test('guesses from many networks are limited together, and the owner has ways past', async (t) => {
  const { store, shopper, tryFrom, useUpGuesses, getCode, reset } = await openToGuessers(t);
  await useUpGuesses(1, 2, 3);
  assert.equal(await tryFrom(4, PASSWORD), 429);
  assert.equal(await tryFrom(4, PASSWORD, (await store.signUp()).user.email), 200);

  await shopper.post('/me/email/code', { email: 'new@example.com', password: PASSWORD });
  await store.runJobs();
  assert.equal((await reset(await getCode())).status, 200);
  assert.equal(await tryFrom(1, NEW_PASSWORD), 200);
});

test('a stolen session cannot guess the password without limit', async (t) => {
  const { shopper } = await openToGuessers(t);
  const guess = async (password) => (await shopper.call('DELETE', '/me', { password })).status;
  for (let count = 0; count < 10; count++) assert.equal(await guess('no'), 422);
  assert.equal(await guess(PASSWORD), 429);
});

test('one address cannot try account after account', async (t) => {
  const store = await openTestShop(t, { RATE_LIMITS: 'on' });
  const tries = Array.from({ length: 31 }, (_, n) => signIn(store, `${n}@example.com`, 'no'));
  const refused = (await Promise.all(tries)).filter(({ status }) => status === 429);
  assert.equal(refused.length, 1);
});

test('a reset code works once, sets the password and ends other sessions', async (t) => {
  const { store, shopper, email, getCode, reset } = await openWithMail(t);
  const code = await getCode();
  const replies = await Promise.all([reset(code), reset(code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  assert.equal(await statusOfMe(store.clientFor(replies.find(({ body }) => body.token).body)), 200);
  assert.equal(await statusOfMe(shopper), 401);
  assert.equal((await signIn(store, email, PASSWORD)).status, 422);
  assert.equal((await signIn(store, email, NEW_PASSWORD)).status, 200);
});

test('reset answers alike for an address with no account, and mails it nothing', async (t) => {
  const { mailbox, store, email } = await openWithMail(t);
  async function answersFor(address) {
    const asked = await store.guest.call('POST', '/auth/reset/code', { email: address });
    await store.runJobs();
    const guess = { email: address, code: '00000000', password: NEW_PASSWORD };
    const guessed = await store.guest.call('POST', '/auth/reset', guess);
    return [asked.status, asked.body, guessed.status, guessed.body];
  }
  assert.deepEqual(await answersFor('nobody@example.com'), await answersFor(email));
  assert.deepEqual(
    mailbox.received.map(({ recipients }) => recipients),
    [[email]],
  );
});

test('a code dies after 30 minutes, five wrong guesses or a newer code', async (t) => {
  const { store, getCode, reset } = await openWithMail(t);
  const expired = await getCode();
  store.advance(1801);
  assert.equal((await reset(expired)).status, 422);

  const guessedAt = await getCode();
  const wrong = guessedAt === '11111111' ? '22222222' : '11111111';
  await Promise.all(Array.from({ length: 5 }, () => reset(wrong)));
  assert.equal((await reset(guessedAt)).status, 422);

  const [older, newer] = [await getCode(), await getCode()];
  assert.deepEqual([(await reset(older)).status, (await reset(newer)).status], [422, 200]);
});

test('an address gets five codes an hour', async (t) => {
  const { store, email } = await openWithMail(t, { RATE_LIMITS: 'on' });
  const ask = async () => (await store.guest.call('POST', '/auth/reset/code', { email })).status;
  for (let count = 0; count < 5; count++) assert.equal(await ask(), 200);
  assert.equal(await ask(), 429);
});

test('a refused mail leaves its code nowhere in the database, and is sent later', async (t) => {
  const { mailbox, store, getCode, reset } = await openWithMail(t);
  let refusedCode;
  mailbox.refuse = (mail) => `Looks like spam: ${(refusedCode = codeIn(mail))}`;
  await getCode();
  const rowsOf = (table) => store.shop.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rowsOf('jobs'), await rowsOf('emailCodes')]);
  assert.match(stored, /Looks like spam/);
  assert.ok(!stored.includes(refusedCode));

  mailbox.refuse = null;
  store.advance(5);
  await store.runJobs();
  assert.equal((await reset(codeIn(mailbox.received[0]))).status, 200);
});

test('a live store without mail says so, and alerts staff', async (t) => {
  const store = await openTestShop(t, {
    STRIPE_SECRET_KEY: 'sk_test_unused',
    STRIPE_PUBLISHABLE_KEY: 'pk_test_unused',
    STRIPE_WEBHOOK_SECRET: 'whsec_unused',
  });
  const staff = await store.signUpStaff();
  const reply = await store.guest.call('POST', '/auth/reset/code', { email: 'a@example.com' });
  assert.deepEqual([reply.status, reply.body.error.code], [409, 'mail_off']);
  assert.match((await staff.get('/staff/alerts')).items[0].text, /SMTP_URL/);
  assert.equal((await staff.call('GET', '/staff/outbox')).status, 404);
});
