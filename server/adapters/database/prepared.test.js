import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../testing/testShop.js';
import { prepared } from './prepared.js';

test('a prepared query takes new arguments each time, and keeps its own values', async (t) => {
  const { db } = (await openTestShop(t)).shop;
  let builds = 0;
  const save = prepared((on, name) => on.insertInto('storeSettings').values({ name, value: '1' }));
  const find = prepared((on, ...names) => {
    builds += 1;
    return on.selectFrom('storeSettings').selectAll().where('name', 'in', names).orderBy('name');
  });
  await save(db, 'a');
  await db.transaction().execute((tx) => save(tx, 'b'));

  assert.deepEqual((await find(db, 'a')).rows, [{ name: 'a', value: '1' }]);
  assert.deepEqual((await find(db, 'b')).rows, [{ name: 'b', value: '1' }]);
  assert.equal((await find(db, 'b', 'a', 'c')).rows.length, 2);
  assert.equal(builds, 2);
});
