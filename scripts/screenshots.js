/**
 * Photographs every page of the demo store into screenshots/. The options narrow it:
 *
 *   --page '^(cart|checkout)$'  --width 390,1280  --scheme dark  --state full,offline  --height 1600
 */
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { fillStore } from '../demo/fillStore.js';
import { keepToLoopback, openAs } from '../e2e/support/test.js';
import { PLAIN_STOPS, settle, tourOf } from '../e2e/support/tour.js';
import { startServer } from '../server/testing/serverProcess.js';
import { emptyStore } from '../server/testing/testShop.js';
import { launchOptions } from './findChromium.js';

const FADE_MS = 350;

const text = (fallback) => ({ type: 'string', default: fallback });
const { values: options } = parseArgs({
  options: {
    page: text(''),
    width: text('360,390,768,1280'),
    height: text('844'),
    scheme: text('light,dark'),
    state: text('empty,full,error,offline'),
  },
});
const sizes = options.width
  .split(',')
  .map((width) => ({ width: Number(width), height: Number(options.height) }));
const schemes = options.scheme.split(',');
const states = options.state.split(',');

const { env, remove } = await emptyStore({ postgres: false });
const store = await startServer(env);
const browser = await chromium.launch(launchOptions());
try {
  if (states.includes('empty')) {
    const accounts = { staff: await store.signUpStaff(), shopper: await store.signUp() };
    await photograph('empty', PLAIN_STOPS, accounts);
  }
  const filledStates = states.filter((state) => state !== 'empty');
  if (filledStates.length > 0) {
    const demo = await fillStore(store);
    const stops = await tourOf(demo);
    for (const state of filledStates) await photograph(state, stops, demo);
  }
} finally {
  await browser.close();
  await store.stop();
  await remove();
}

async function photograph(state, stops, accounts) {
  for (const visitor of ['guest', 'shopper', 'staff']) {
    const wanted = stops.filter(
      (stop) => stop.visitor === visitor && stop.name.match(options.page),
    );
    if (wanted.length === 0) continue;
    const context = await openDevice(state);
    const page = await context.newPage();
    if (accounts[visitor]) await openAs(page, accounts[visitor], '/api/health');
    for (const { name, path } of wanted) {
      await page.goto(path);
      await shoot(page, state === 'full' ? name : `${name}.${state}`, state === 'offline');
    }
    await context.close();
  }
}

async function openDevice(state) {
  const context = await browser.newContext({ baseURL: store.url, viewport: sizes[0] });
  await keepToLoopback(context);
  if (state === 'error') {
    const error = { code: 'internal', message: 'Something went wrong. Please try again.' };
    await context.route(/\/api\/(?!health|store)/, (route) =>
      route.fulfill({ status: 500, json: { error } }),
    );
  }
  return context;
}

async function shoot(page, name, isOffline) {
  for (const size of sizes) {
    await page.setViewportSize(size);
    if (isOffline) {
      // Each width has pictures of its own size, which must arrive first.
      await page.waitForTimeout(FADE_MS);
      await settle(page);
    }
    await page.context().setOffline(isOffline);
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(FADE_MS);
      await settle(page);
      const path = `screenshots/${name}.${size.width}.${colorScheme}.png`;
      await page.screenshot({ path });
      console.log(path);
    }
    await page.context().setOffline(false);
  }
}
