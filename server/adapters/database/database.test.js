import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { transact } from '../../shop.js';
import { openTestShop, POSTGRES_URL } from '../../testing/testShop.js';
import { updateRows } from './updateRows.js';

const product = (id, more) => ({
  id,
  handle: id,
  title: id,
  status: 'draft',
  createdAt: '',
  ...more,
});
const ids = async (shop) =>
  (await shop.db.selectFrom('products').select('id').orderBy('id').execute()).map(({ id }) => id);

test('booleans, JSON and counts come back as they went in', async (t) => {
  const { shop } = await openTestShop(t);
  const values = { groundOnly: true, tags: ['a "b"'], facts: { suits: ['resin'] } };
  const columns = Object.keys(values);
  const returned = await shop.db
    .insertInto('products')
    .values(product('a', values))
    .returning(columns)
    .execute();
  assert.deepEqual(returned, [values]);
  assert.deepEqual(await shop.db.selectFrom('products').select(columns).execute(), [values]);
  assert.deepEqual(
    (await sql`select count(*) as n, sum("ratingCount" + 1) as s from products`.execute(shop.db))
      .rows,
    [{ n: 1, s: 1 }],
  );
});

test('rows updated together each get their own values, of any type', async (t) => {
  const { shop } = await openTestShop(t);
  const untouched = { id: 'c', title: 'c', groundOnly: false, tags: [], maxPerShopper: 5 };
  const products = ['a', 'b', 'c'].map((id) => product(id, { maxPerShopper: 5 }));
  await shop.db.insertInto('products').values(products).execute();
  const news = [
    { id: 'a', title: '1/64" it\'s \\ ✨', groundOnly: true, tags: ['é "b"'], maxPerShopper: null },
    { id: 'b', title: '007', groundOnly: false, tags: [], maxPerShopper: 2 },
  ];
  await updateRows(shop.db, 'products', news);
  const stored = shop.db.selectFrom('products').select(Object.keys(untouched)).orderBy('id');
  assert.deepEqual(await stored.execute(), [...news, untouched]);
});

test('a transaction that fails takes nothing from those that commit beside it', async (t) => {
  const { shop } = await openTestShop(t);
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((id) =>
      transact(shop, async (tx) => {
        await tx.db.insertInto('products').values(product(id)).execute();
        if (id === 'b') throw new Error('refused');
      }),
    ),
  );
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await ids(shop), ['a', 'c']);
});

test('others do not see a write before its commit', async (t) => {
  const { shop } = await openTestShop(t);
  await transact(shop, async (tx) => {
    await tx.db.insertInto('products').values(product('a')).execute();
    assert.deepEqual([await ids(tx), await ids(shop)], [['a'], []]);
  });
});

test('locked read-then-write loses no update', async (t) => {
  const { shop } = await openTestShop(t);
  await shop.db.insertInto('products').values(product('a')).execute();
  const read = (db) =>
    db.selectFrom('products').select('ratingCount').forUpdate().executeTakeFirst();
  const increment = async ({ db }) =>
    db
      .updateTable('products')
      .set({ ratingCount: (await read(db)).ratingCount + 1 })
      .execute();
  await Promise.all(Array.from({ length: 200 }, () => transact(shop, increment)));
  assert.equal((await read(shop.db)).ratingCount, 200);
});

test('SQLite syncs every commit to disk', { skip: Boolean(POSTGRES_URL) }, async (t) => {
  const { shop } = await openTestShop(t);
  const { rows } = await transact(shop, ({ db }) =>
    sql`select * from pragma_synchronous`.execute(db),
  );
  assert.deepEqual(rows, [{ synchronous: 2 }]);
});

test('a store in memory serves the same routes', async (t) => {
  const store = await openTestShop(t, { DATABASE_URL: 'memory' });
  const shopper = await store.signUp('Ada');
  assert.equal((await shopper.get('/me')).displayName, 'Ada');
});

test('a database from a newer release is refused', async (t) => {
  const store = await openTestShop(t);
  await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
    store.shop.db,
  );
  await assert.rejects(store.restart(), /newer release/);
});
