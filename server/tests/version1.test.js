/** The fixture comes from scripts/makeStoreFixture.js. A change that breaks this needs a migration. */
import assert from 'node:assert/strict';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { restoreBackup } from '../features/backups/backupFile.js';
import { findProblems } from '../features/integrity/findProblems.js';
import { PASSWORD } from '../testing/apiClient.js';
import { OWNER_ONLY } from '../testing/furnishedStore.js';
import { buy } from '../testing/shopping.js';
import { emptyStore, openTestShop } from '../testing/testShop.js';

const BACKUP = resolve('server/tests/fixtures/store-v1.backup');

async function assertWhole(store) {
  const { db } = store.shop;
  const last = await db
    .selectFrom('orders')
    .select('createdAt')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  store.setClock(last.createdAt);
  store.advance(3600);
  await store.settle();
  const signIn = async (email) =>
    store.clientFor(await store.guest.post('/auth/signin', { email, password: PASSWORD }));
  const [staff, owner] = [
    await signIn('staff@example.com'),
    await signIn(`${OWNER_ONLY}@example.com`),
  ];

  assert.equal((await store.guest.get('/store')).name, 'Sparkle & Co');
  const [card] = (await store.guest.get('/products?query=sparkle&color=teal')).items;
  const product = await store.guest.get(`/products/${card.id}`);
  assert.equal(
    (await store.app.inject(product.imageUrls[0])).headers['content-type'],
    'image/webp',
  );
  assert.equal((await store.guest.get(`/products/${card.id}/reviews`)).total, 1);
  const orders = (await owner.get('/orders')).items;
  assert.deepEqual(
    orders
      .filter(({ paidAt }) => paidAt)
      .map(({ status, refundedCents }) => [status, refundedCents]),
    [
      ['paid', 100],
      ['delivered', 0],
    ],
  );
  for (const list of ['/addresses', '/wishlist', '/stash', '/threads']) {
    assert.equal((await owner.get(list)).total, 1, list);
  }
  assert.equal((await staff.get('/staff/reports/best-sellers')).items[0].id, product.id);
  assert.equal((await staff.get('/staff/promotions')).total, 2);
  assert.equal((await buy(owner, product.variants[0].id, { promoCode: 'WELCOME' })).status, 'paid');
  assert.deepEqual(await findProblems(store.shop, { settleMs: 0 }), []);
}

test('a version 1 backup is restored, and the store sells on', async (t) => {
  const store = await openTestShop(t);
  await restoreBackup(store.shop, BACKUP);
  await store.restart();
  await assertWhole(store);
});

test('a version 1 data folder opens, and the store sells on', async (t) => {
  const { env, remove } = await emptyStore({ postgres: false });
  const file = join(env.DATA_DIR, 'store.sqlite');
  await writeFile(file, gunzipSync(await readFile(BACKUP)));
  await mkdir(join(env.DATA_DIR, 'images'));
  const old = new Sqlite(file);
  for (const { name, bytes } of old.prepare('select * from backup_images').all()) {
    await writeFile(join(env.DATA_DIR, 'images', name), bytes);
  }
  old.exec('drop table backup_images').close();

  const store = await openTestShop(t, { ...env, DATABASE_URL: '' });
  t.after(remove);
  await assertWhole(store);
});
