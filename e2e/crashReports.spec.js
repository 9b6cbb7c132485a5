import { startSentryServer } from '../server/testing/sentryServer.js';
import { test as base, expect, openAs } from './support/test.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async sentry({}, provide) {
    const sentry = await startSentryServer();
    await provide(sentry);
    await sentry.stop();
  },
  settings: ({ sentry }, provide) => provide({ SENTRY_APP_DSN: sentry.dsn }),
});

test("a page's crash reaches Sentry, with nothing of the shopper", async ({
  page,
  sentry,
  shopper,
}) => {
  await page.route('**/api/policies', (route) => route.fulfill({ json: {} }));
  await openAs(page, shopper, '/account');
  await expect(page.getByText('Test payments')).toBeVisible();
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
  await page.getByRole('link', { name: 'Terms' }).click();
  await expect(page.getByText('Something went wrong on this page.')).toBeVisible();

  await expect.poll(() => sentry.envelopes.join()).toContain('"type":"TypeError"');
  for (const secret of [shopper.user.email, shopper.user.id, shopper.token, '/policies/terms']) {
    expect(sentry.envelopes.join()).not.toContain(secret);
  }
});
