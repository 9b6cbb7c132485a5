import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { runCommand } from '../../testing/serverProcess.js';
import { addProduct, buy } from '../../testing/shopping.js';
import { openTestShop, POSTGRES_URL } from '../../testing/testShop.js';
import { storeImage } from '../images/storeImage.js';
import { restoreBackup, writeBackup } from './backupFile.js';

const SQLITE = { DATABASE_URL: '' };

async function tradingStore(t, settings) {
  const store = await openTestShop(t, settings);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { url } = await storeImage(store.shop, photo);
  const product = await addProduct(staff, { imageUrls: [url], tags: ['color:teal'], stock: 500 });
  await staff.patch('/staff/settings', { name: 'Sparkle & Co' });
  const order = await buy(shopper, product.variants[0].id);
  return { store, shopper, product, order, url, file: join(store.env.DATA_DIR, 'store.backup') };
}

async function everyRow({ shop: { db } }) {
  const tables = await db.introspection.getTables();
  const rowsOf = async (name) =>
    (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, await rowsOf(name)])),
  );
}

const directions = POSTGRES_URL
  ? { 'SQLite to PostgreSQL': [SQLITE, {}], 'PostgreSQL to SQLite': [{}, SQLITE] }
  : { 'SQLite to SQLite': [{}, {}] };

for (const [direction, [from, to]] of Object.entries(directions)) {
  test(`every record and image comes back, ${direction}, and the store sells on`, async (t) => {
    const { store, shopper, product, order, url, file } = await tradingStore(t, from);
    await writeBackup(store.shop, file);
    const restored = await openTestShop(t, to);
    await restoreBackup(restored.shop, file);
    assert.deepEqual(await everyRow(restored), await everyRow(store));

    await restored.restart();
    assert.deepEqual(
      (await restored.app.inject(url)).rawPayload,
      (await store.app.inject(url)).rawPayload,
    );
    const next = await buy(restored.clientFor(shopper), product.variants[0].id);
    assert.equal(next.status, 'paid');
    assert.notEqual(next.number, order.number);
  });
}

test('a backup taken while the store sells passes the check', async (t) => {
  const { store, shopper, product, file } = await tradingStore(t);
  let isDone = false;
  const backingUp = runCommand(['backup', file], store.env).finally(() => (isDone = true));
  for (let orders = 0; !isDone && orders < 400; orders++)
    await buy(shopper, product.variants[0].id);
  assert.equal((await backingUp).code, 0);

  const { env } = await openTestShop(t);
  assert.equal((await runCommand(['restore', file], env)).code, 0);
  const check = await runCommand(['check'], env);
  assert.equal(check.code, 0, check.stdout + check.stderr);
});

test('a damaged backup is refused whole', async (t) => {
  const { store, file } = await tradingStore(t);
  await writeBackup(store.shop, file);
  const whole = await readFile(file);
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  const target = await openTestShop(t);
  const before = await everyRow(target);

  for (const bytes of [
    flipped,
    whole.subarray(0, -20),
    Buffer.alloc(0),
    gzipSync('Handle,Title'.repeat(50)),
  ]) {
    await writeFile(file, bytes);
    await assert.rejects(
      restoreBackup(target.shop, file),
      /damaged, or is not a craft-shop backup/,
    );
  }
  assert.deepEqual(await everyRow(target), before);
});

test('a store that is in use is not restored over', async (t) => {
  const { store, file } = await tradingStore(t);
  await writeBackup(store.shop, file);
  await assert.rejects(restoreBackup(store.shop, file), /already has users/);
});

test(
  'a store on SQLite keeps its latest daily backups',
  { skip: Boolean(POSTGRES_URL) },
  async (t) => {
    const store = await openTestShop(t, { BACKUPS_KEPT: '2' });
    await store.settle();
    for (const day of ['2040-01-01', '2040-01-02', '2040-01-03']) {
      store.setClock(`${day}T12:00:00Z`);
      await store.settle();
    }
    assert.deepEqual(await readdir(join(store.env.DATA_DIR, 'backups')), [
      '2040-01-02.backup',
      '2040-01-03.backup',
    ]);
  },
);
