import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test } from '@playwright/test';
import { SIGN_INS } from '../demo/fillStore.js';
import { expect, keepToLoopback, seen, submitSignIn } from './support/test.js';

async function addressOf(demo) {
  for await (const line of createInterface({ input: demo.stdout })) {
    const [address] = /http:[^,]+/.exec(line) ?? [];
    if (address) return address;
  }
  throw new Error('The demo stopped before it opened.');
}

test("The demo opens a store of its own, whatever the developer's settings", async ({ page }) => {
  // The first run on a machine draws the pictures.
  test.setTimeout(600_000);
  const demo = spawn(process.execPath, ['demo/run.js'], {
    env: { ...process.env, PORT: '0', DATABASE_URL: 'unusable', STRIPE_SECRET_KEY: 'unusable' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    const address = await addressOf(demo);
    await keepToLoopback(page.context());
    await page.goto(address);
    await expect(seen(page, 'SPARKLE15', { exact: true })).toBeVisible();
    await expect(seen(page, 'Rose Gold Fine Glitter').first()).toBeVisible();

    await page.goto(`${address}/staff/products`);
    await submitSignIn(page, { user: SIGN_INS.staff });
    await expect(seen(page, 'Geode Coaster Mold').first()).toBeVisible();
  } finally {
    demo.kill();
    await exited;
  }
});
