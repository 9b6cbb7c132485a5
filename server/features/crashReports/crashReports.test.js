import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutPersonalData } from '../../rules/crashReports.js';
import { PASSWORD } from '../../testing/apiClient.js';
import { startSentryServer } from '../../testing/sentryServer.js';
import { openTestShop } from '../../testing/testShop.js';

/** Makes one request fail unexpectedly, with personal data in the error. */
async function causeFault(t, dsn) {
  const store = await openTestShop(t, { SENTRY_DSN: dsn, LOG_LEVEL: 'silent' });
  const shopper = await store.signUp();
  function forgetUser() {
    throw new TypeError(`Cannot forget ${shopper.user.email} of "1 Main St" ${shopper.token}`);
  }
  store.shop.features = [{ forgetUser }];
  assert.equal((await shopper.call('DELETE', '/me', { password: PASSWORD })).status, 500);
  return { store, shopper };
}

test('a fault reaches Sentry with its stack, and nothing of the shopper', async (t) => {
  const sentry = await startSentryServer();
  t.after(sentry.stop);
  const { store, shopper } = await causeFault(t, sentry.dsn);
  assert.equal((await store.guest.call('GET', '/me')).status, 401);
  await store.shop.close();

  assert.equal(sentry.envelopes.length, 1);
  const [report] = sentry.envelopes;
  assert.match(report, /"type":"TypeError","value":"Cannot forget.*"function":"[\w.]*forgetUser"/);
  for (const secret of [shopper.user.email, shopper.token, PASSWORD, 'Main St']) {
    assert.ok(!report.includes(secret), secret);
  }
});

test('an unreachable Sentry disturbs nothing', async (t) => {
  const sentry = await startSentryServer();
  await sentry.stop();
  const { store, shopper } = await causeFault(t, sentry.dsn);
  assert.equal((await shopper.get('/me')).id, shopper.user.id);
  await assert.doesNotReject(store.shop.close());
});

test('a report keeps neither user, request nor breadcrumbs', () => {
  const value = "Key (email)=(ada) isn't 'Ada L' at postgres://u:pw@db, card 4242424242424242";
  const event = { level: 'error', user: {}, request: {}, breadcrumbs: [], extra: {} };
  assert.deepEqual(withoutPersonalData({ ...event, exception: { values: [{ value }] } }), {
    level: 'error',
    exception: { values: [{ value: "Key […] isn't […] at […] card […]" }] },
  });
});
