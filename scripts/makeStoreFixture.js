/**
 * Writes a small store of this major version as a backup, which every later release must open.
 * Once that version is released, its file stays as it is.
 *
 *   node scripts/makeStoreFixture.js
 */
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { PASSWORD } from '../server/testing/apiClient.js';
import { furnish } from '../server/testing/furnishedStore.js';
import { runCommand, startServer } from '../server/testing/serverProcess.js';
import { emptyStore } from '../server/testing/testShop.js';
import { VERSION } from '../server/version.js';

const file = resolve(`server/tests/fixtures/store-v${parseInt(VERSION)}.backup`);
if (existsSync(file)) throw new Error(`${file} exists. Remove it only if it was never released.`);
const { env, remove } = await emptyStore({ postgres: false });

async function run(args, input) {
  const { code, stdout, stderr } = await runCommand(args, env, input);
  if (code !== 0) throw new Error(stderr);
  return stdout;
}

const server = await startServer(env);
try {
  const { staff, order } = await furnish(server);
  await staff.patch('/staff/settings', { name: 'Sparkle & Co' });
  await staff.post(`/staff/orders/${order.id}/refunds`, { uuid: 'first', amountCents: 100 });
  await run(['staff', 'add', 'staff@example.com'], PASSWORD);
  console.log(await run(['backup', file]));
} finally {
  await server.stop();
  await remove();
}
