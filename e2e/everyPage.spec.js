import { test } from '@playwright/test';
import axe from 'axe-core';
import { fillStore } from '../demo/fillStore.js';
import { startServer } from '../server/testing/serverProcess.js';
import { emptyStore } from '../server/testing/testShop.js';
import { DESKTOP, expect, keepToLoopback, openAs, PHONE } from './support/test.js';
import { settle, tourOf } from './support/tour.js';

/** Between them, both layouts and both color schemes. */
const LOOKS = [
  { viewport: PHONE, colorScheme: 'light' },
  { viewport: DESKTOP, colorScheme: 'dark' },
];

let store, demo, stops, removeStore;

// The tests share one store, which takes longer to fill than to visit.
test.describe.configure({ mode: 'default', timeout: 600_000 });

test.beforeAll(async () => {
  // The first run on a machine draws the demo's pictures.
  test.setTimeout(600_000);
  const { env, remove } = await emptyStore({ postgres: false });
  removeStore = remove;
  store = await startServer(env);
  demo = await fillStore(store);
  stops = await tourOf(demo);
});

test.afterAll(async () => {
  await store.stop();
  await removeStore();
});

async function seriousViolations(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ['violations'],
      rules: { 'label-content-name-mismatch': { enabled: true } },
    }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

for (const visitor of ['guest', 'shopper', 'staff']) {
  test(`every ${visitor} page passes axe and logs no error`, async ({ browser }) => {
    const context = await browser.newContext({ baseURL: store.url, viewport: PHONE });
    await keepToLoopback(context);
    const page = await context.newPage();
    if (demo[visitor]) await openAs(page, demo[visitor], '/api/health');

    const faults = [];
    const note = (fault) => faults.push(`${new URL(page.url()).pathname} ${fault}`);
    page.on('pageerror', (error) => note(error.stack));
    page.on('console', (message) => {
      // The browser itself reports the 404 status of the "Not found" page.
      const isOwnStatus = message.location().url.endsWith('/no-such-page');
      if (message.type() === 'error' && !isOwnStatus) note(message.text());
    });

    for (const { path } of stops.filter((stop) => stop.visitor === visitor)) {
      await page.goto(path);
      await page.evaluate(axe.source);
      for (const { viewport, colorScheme } of LOOKS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await settle(page);
        (await seriousViolations(page)).forEach(note);
      }
    }
    await context.close();
    expect(faults).toEqual([]);
  });
}
