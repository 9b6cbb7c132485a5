import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { FileMigrationProvider, Migrator } from 'kysely';
import { newId, openDatabase } from '../adapters/database/database.js';
import { staleSearchText } from '../features/integrity/staleText.js';
import { createLog } from '../log.js';
import { ADDRESS } from '../testing/shopping.js';
import { emptyStore, openTestShop } from '../testing/testShop.js';

const createdAt = '2027-01-01T00:00:00.000Z';

const product = (title) => ({ id: newId(), handle: newId(), title, status: 'draft', createdAt });

const order = (name, position) => ({
  ...{ id: newId(), number: `100${position}`, addressSnapshot: { ...ADDRESS, name }, createdAt },
  ...{ status: 'cancelled', paymentStatus: 'unpaid', shippingMethod: 'standard', isTest: true },
  ...{ subtotalCents: 0, discountCents: 0, shippingCents: 0, taxCents: 0, totalCents: 0 },
});

async function addSale(db, { id: productId, title }, sale) {
  const line = {
    ...{ orderId: sale.id, productId, variantId: newId(), position: 0, soldAt: sale.paidAt },
    ...{ title, label: '', sku: '', groundOnly: false },
    ...{ qty: 1, unitPriceCents: 0, discountCents: 0, taxCents: 0 },
  };
  await db
    .insertInto('orders')
    .values({ ...sale, status: 'shipped' })
    .execute();
  await db.insertInto('orderLines').values(line).execute();
}

/** Opens a store that `fill` wrote to when `migration` was the newest. */
async function upgradeFrom(t, migration, fill) {
  const { env, remove } = await emptyStore();
  const db = await openDatabase(env, createLog('error'));
  const migrationFolder = path.resolve('server/migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  assert.ifError((await new Migrator({ db, provider }).migrateTo(migration)).error);
  await fill(db);
  await db.destroy();

  const store = await openTestShop(t, env);
  t.after(remove);
  return store;
}

test('an upgrade folds the titles and names that the store already has', async (t) => {
  const store = await upgradeFrom(t, '012-messages', async (db) => {
    await db.insertInto('products').values(['CRÈME Mica', 'Teal Mica'].map(product)).execute();
    await db.insertInto('orders').values(['ZOË O’Neil', 'Ann Lee'].map(order)).execute();
  });
  const staff = await store.signUpStaff();
  const titles = async (query) =>
    (await staff.get(`/staff/products?query=${query}`)).items.map(({ title }) => title);
  assert.deepEqual([await titles('creme'), await titles('TEAL')], [['CRÈME Mica'], ['Teal Mica']]);
  assert.deepEqual(await staleSearchText(store.shop), []);
});

test('an upgrade takes a dispute that was already lost out of the reports', async (t) => {
  const paidAt = new Date().toISOString();
  const [mica, ink] = ['Mica', 'Ink'].map(product);
  const store = await upgradeFrom(t, '014-photos', async (db) => {
    await db.insertInto('products').values([mica, ink]).execute();
    await addSale(db, mica, { ...order('Ann Lee', 1), paidAt, disputeStatus: 'lost' });
    await addSale(db, ink, { ...order('Bo Lee', 2), paidAt, disputeStatus: 'won' });
  });
  const staff = await store.signUpStaff();
  const { total } = await staff.get('/staff/reports/sales?from=2000-01-01&to=2999-12-31');
  const { items } = await staff.get('/staff/reports/best-sellers');
  assert.deepEqual([total.orders, items.map(({ title }) => title)], [1, ['Ink']]);
});
