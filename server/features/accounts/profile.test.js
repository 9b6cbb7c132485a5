import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../testing/apiClient.js';
import { mailedCode } from '../../testing/outbox.js';
import { addProduct, buy } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';

const refusalOf = ({ status, body }) => [status, body.error?.code];

async function openWithShopper(t) {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  async function codeFor(email) {
    await shopper.post('/me/email/code', { email, password: PASSWORD });
    await store.runJobs();
    return mailedCode(staff, email);
  }
  return { store, staff, shopper, codeFor };
}

test('a profile changes only its own fields, and records when consent was given', async (t) => {
  const { store, shopper } = await openWithShopper(t);
  const consentTime = async () => {
    const user = store.shop.db.selectFrom('users').selectAll().where('id', '=', shopper.user.id);
    return (await user.executeTakeFirst()).promoOptInAt;
  };
  const changes = { displayName: ' Bea ', promoOptIn: true, isStaff: true, email: 'x@example.com' };
  assert.deepEqual(await shopper.patch('/me', changes), {
    ...shopper.user,
    displayName: 'Bea',
    promoOptIn: true,
  });
  assert.ok(Date.parse(await consentTime()));
  await shopper.patch('/me', { promoOptIn: false });
  assert.equal(await consentTime(), null);
  assert.equal((await shopper.patch('/me', {})).displayName, 'Bea');
  assert.equal((await shopper.call('PATCH', '/me', { displayName: ' ' })).status, 422);
});

test('a new password needs the old one, and signs out other devices', async (t) => {
  const { store, shopper } = await openWithShopper(t);
  const signIn = (password) =>
    store.guest.post('/auth/signin', { email: shopper.user.email, password });
  const other = store.clientFor(await signIn(PASSWORD));
  const change = (currentPassword) =>
    shopper.call('PUT', '/me/password', { currentPassword, password: 'another password' });

  assert.deepEqual(Object.keys((await change('wrong')).body.error.fields), ['currentPassword']);
  assert.equal((await change(PASSWORD)).status, 200);
  assert.equal((await other.call('GET', '/me')).status, 401);
  assert.equal((await shopper.get('/me')).id, (await signIn('another password')).user.id);
});

test('an email changes by its code, warns the old address and voids its reset code', async (t) => {
  const { store, staff, shopper, codeFor } = await openWithShopper(t);
  const [oldEmail, email] = [shopper.user.email, 'new@example.com'];
  await store.guest.post('/auth/reset/code', { email: oldEmail });
  const code = await codeFor(email);
  const resetCode = await mailedCode(staff, oldEmail);

  const byAnother = await staff.call('PUT', '/me/email', { email, code });
  assert.deepEqual(refusalOf(byAnother), [422, 'wrong_code']);
  assert.equal((await shopper.put('/me/email', { email, code })).email, email);

  await store.runJobs();
  const [warning] = (await staff.get('/staff/outbox')).items;
  assert.deepEqual([warning.recipient, warning.subject], [oldEmail, 'Your email was changed']);
  const reset = { email: oldEmail, code: resetCode, password: 'another password' };
  assert.equal((await store.guest.call('POST', '/auth/reset', reset)).status, 422);
});

test('an email change needs the password and a free address', async (t) => {
  const { staff, shopper, codeFor } = await openWithShopper(t);
  const { email } = staff.user;
  const unproven = await shopper.call('POST', '/me/email/code', { email, password: 'wrong' });
  assert.deepEqual(refusalOf(unproven), [422, 'wrong_password']);
  const taken = await shopper.call('PUT', '/me/email', { email, code: await codeFor(email) });
  assert.deepEqual(refusalOf(taken), [422, 'email_taken']);
});

test('deletion leaves the orders, and no other row that names the account', async (t) => {
  const { store, staff, shopper } = await openWithShopper(t);
  const product = await addProduct(staff);
  const order = await buy(shopper, product.variants[0].id);
  await shopper.put('/me/push-token', { token: 'phone' });
  await shopper.put(`/wishlist/${product.id}`);
  await shopper.post('/threads', { subject: 'other', text: 'Do you ship to Maine?' });
  await store.runJobs();

  assert.equal((await shopper.call('DELETE', '/me', { password: 'wrong' })).status, 422);
  assert.equal((await shopper.delete('/me', { password: PASSWORD })).id, shopper.user.id);
  assert.equal((await shopper.call('GET', '/me')).status, 401);

  const { db } = store.shop;
  const mentions = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (rows.includes(shopper.user.id) || rows.includes(shopper.user.email)) mentions.push(name);
  }
  assert.deepEqual(
    mentions.filter((name) => name !== 'orders'),
    [],
  );
  const packed = await staff.post(`/staff/orders/${order.id}/status`, { status: 'fulfilling' });
  assert.equal(packed.totalCents, order.totalCents);
});

test("a feature's failure to forget keeps the whole account", async (t) => {
  const store = await openTestShop(t, { LOG_LEVEL: 'silent' });
  const shopper = await store.signUp();
  const failing = { forgetUser: () => Promise.reject(new Error('No')) };
  store.shop.features = [...store.shop.features, failing];
  assert.equal((await shopper.call('DELETE', '/me', { password: PASSWORD })).status, 500);
  assert.equal((await shopper.get('/me')).id, shopper.user.id);
});
