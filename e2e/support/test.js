import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../server/testing/apiClient.js';
import { startServer } from '../../server/testing/serverProcess.js';
import { emptyStore } from '../../server/testing/testShop.js';

export { expect };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export const keepToLoopback = (context) =>
  context.route(
    ({ hostname }) => !['127.0.0.1', 'localhost'].includes(hostname),
    (route) => route.abort(),
  );

/** Each test has its own empty store, served by a real `craft-shop serve`. */
export const test = base.extend({
  settings: [{}, { option: true }],

  async store({ settings }, provide) {
    const { env, remove } = await emptyStore({ postgres: false });
    const server = await startServer({ ...env, ...settings });
    await provide(server);
    await server.stop();
    await remove();
  },

  staff: async ({ store }, provide) => provide(await store.signUpStaff()),
  shopper: async ({ store }, provide) => provide(await store.signUp()),
  baseURL: ({ store }, provide) => provide(store.url),

  async context({ context }, provide) {
    const crashes = [];
    context.on('weberror', (crash) => crashes.push(crash.error().stack));
    await keepToLoopback(context);
    await provide(context);
    expect(crashes).toEqual([]);
  },

  /** Opens a page on a second device, with storage of its own. */
  async newDevice({ browser, store }, provide) {
    const contexts = [];
    await provide(async (viewport = PHONE) => {
      const context = await browser.newContext({ baseURL: store.url, viewport });
      contexts.push(context);
      await keepToLoopback(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});

/** Fills in the sign-in form that the page is showing. */
export async function submitSignIn(page, { user }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeHidden();
}

/** Opens `path` as an account that is already signed in on this device. */
export async function openAs(page, { token, user }, path) {
  await page.goto('/api/health');
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    token,
    user,
  });
  await page.goto(path);
}

/** Pages further back in a stack stay mounted, so text is looked for among what can be seen. */
export const seen = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

/** Cuts the network, once a first visit has had its moment to save the website on the device. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}
