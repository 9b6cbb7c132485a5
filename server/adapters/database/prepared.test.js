import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../testing/testShop.js';
import { insertRows, prepared, updateRow } from './prepared.js';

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

test('rows are written with their JSON and defaults, however many there are', async (t) => {
  const { db } = (await openTestShop(t)).shop;
  const job = (id) => ({ id, kind: 'test', payload: { id }, attempts: undefined, createdAt: '' });
  const [first] = await insertRows(db, 'jobs', [job('a')], { returning: true });
  assert.deepEqual([first.payload, first.attempts, first.runAt], [{ id: 'a' }, 0, null]);

  const ids = Array.from({ length: 60 }, (_, at) => `b${10 + at}`);
  await insertRows(db, 'jobs', ids.slice(0, 2).map(job));
  await insertRows(db, 'jobs', ids.slice(2).map(job));
  await updateRow(db, 'jobs', 'a', { payload: ['changed'], lastError: null });
  const rows = await db.selectFrom('jobs').select('payload').orderBy('id').execute();
  assert.deepEqual(
    rows.map(({ payload }) => payload),
    [['changed'], ...ids.map((id) => ({ id }))],
  );
});

test('a prepared query goes on working after a newer process adds a column', async (t) => {
  const { db } = (await openTestShop(t)).shop;
  const read = prepared((on) => on.selectFrom('counters').selectAll());
  await insertRows(db, 'counters', [{ name: 'a', value: 1 }]);
  await db.connection().execute(async (one) => {
    await read(one);
    await one.schema.alterTable('counters').addColumn('note', 'text').execute();
    const { rows } = await read(one).catch(() => read(one));
    assert.deepEqual([rows[0].name, rows[0].value], ['a', 1]);
  });
});
