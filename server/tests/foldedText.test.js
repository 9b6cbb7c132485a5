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

test('an upgrade folds the titles and names that the store already has', async (t) => {
  const { env, remove } = await emptyStore();
  const db = await openDatabase(env, createLog('error'));
  const migrationFolder = path.resolve('server/migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  assert.ifError((await new Migrator({ db, provider }).migrateTo('012-messages')).error);
  await db.insertInto('products').values(['CRÈME Mica', 'Teal Mica'].map(product)).execute();
  await db.insertInto('orders').values(['ZOË O’Neil', 'Ann Lee'].map(order)).execute();
  await db.destroy();

  const store = await openTestShop(t, env);
  t.after(remove);
  const staff = await store.signUpStaff();
  const titles = async (query) =>
    (await staff.get(`/staff/products?query=${query}`)).items.map(({ title }) => title);
  assert.deepEqual([await titles('creme'), await titles('TEAL')], [['CRÈME Mica'], ['Teal Mica']]);
  assert.deepEqual(await staleSearchText(store.shop), []);
});
