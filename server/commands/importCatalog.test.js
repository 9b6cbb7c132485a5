import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fixturePath } from '../testing/catalogFiles.js';
import { runCommand } from '../testing/serverProcess.js';
import { emptyStore } from '../testing/testShop.js';

test('import previews, reports and takes back an export, and fails on a bad file', async (t) => {
  const { env, remove } = await emptyStore();
  t.after(remove);
  const run = (...args) => runCommand(args, env);
  const file = fixturePath('shopify');

  const preview = await run('import', file, '--dry-run');
  assert.match(
    preview.stdout,
    /^Dry run.*\n.*3 products added.*\n1 variant has no stock count.*\n.*--untracked-stock N/,
  );
  assert.match(
    (await run('import', file, '--untracked-stock', '5')).stdout,
    /3 products added.*\n.*5 units each/,
  );
  await run('export', 'out.csv');
  assert.match((await run('import', 'out.csv', '--update-stock')).stdout, /0 changed, 3 unchanged/);

  await writeFile(join(env.DATA_DIR, 'bad.csv'), 'Handle,Title,Variant Price\na,A,free');
  for (const [name, cause] of [
    ['bad.csv', /Row 2, Variant Price/],
    ['missing.csv', /no such file/],
  ]) {
    const { code, stderr } = await run('import', name);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }
});
