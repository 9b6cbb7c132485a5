import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { transact } from '../shop.js';
import { eventually } from '../testing/eventually.js';
import { watchRows } from '../testing/everyRoute.js';
import { codeIn, startMailServer } from '../testing/mailServer.js';
import { plainPhoto } from '../testing/photos.js';
import { startRelay } from '../testing/relay.js';
import { assertRefused, openSellingShop } from '../testing/selling.js';
import { runCommand } from '../testing/serverProcess.js';
import { addProduct, addToCart, buy, CARDS, checkOut } from '../testing/shopping.js';
import { storeForServers } from '../testing/testServers.js';
import { emptyStore, openTestShop, POSTGRES_URL } from '../testing/testShop.js';

const onSqlite = { skip: Boolean(POSTGRES_URL) };
const onPostgres = { skip: !POSTGRES_URL };

test(
  'a full disk refuses writes whole, serves reads, and needs no restart',
  onSqlite,
  async (t) => {
    const settings = { LOG_LEVEL: 'silent' };
    const { store, staff, shopper, variantId, assertSound } = await openSellingShop(t, {
      settings,
    });
    // SQLite takes a limit below the file's size to mean its size.
    const limitPages = (count) =>
      transact(store.shop, ({ db }) => sql.raw(`pragma max_page_count = ${count}`).execute(db));
    await limitPages(1);

    const changedRows = await watchRows(store);
    const variants = Array.from({ length: 500 }, (_, at) => ({ label: `${at}`, priceCents: 100 }));
    const save = () => staff.call('POST', '/staff/products', { title: 'Beads', variants });
    for (const reply of await Promise.all([save(), save()])) assertRefused(reply, 507, 'disk_full');
    assert.deepEqual(await changedRows(), []);
    assert.equal((await store.guest.get('/products')).total, 1);

    await limitPages(1e9);
    assert.equal((await save()).status, 200);
    assert.equal((await buy(shopper, variantId)).status, 'paid');
    await assertSound();
  },
);

test(
  'a log on a full disk does not stop the store',
  { skip: !existsSync('/dev/full'), timeout: 30_000 },
  async (t) => {
    const { env, remove } = await emptyStore();
    const server = spawn(process.execPath, [resolve('server/cli.js'), 'serve'], {
      cwd: env.DATA_DIR,
      env: { ...env, LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', openSync('/dev/full', 'w')],
    });
    const exited = once(server, 'exit');
    t.after(async () => {
      server.kill('SIGKILL');
      await exited.then(remove);
    });
    const [url] = /http\S+/.exec(await once(server.stdout, 'data'));
    for (let count = 0; count < 50; count++) assert.ok((await fetch(`${url}/api/health`)).ok);
    server.kill('SIGTERM');
    assert.deepEqual(await exited, [0, null]);
  },
);

test(
  'without its database the store answers 503, and carries on by itself',
  onPostgres,
  async (t) => {
    const { env, start } = await storeForServers(t);
    const relay = await startRelay(t, env.DATABASE_URL);
    const server = await start({ DATABASE_URL: relay.url });
    const [staff, shopper] = [await server.signUpStaff(), await server.signUp()];
    const { variants } = await addProduct(staff);
    await addToCart(shopper, variants[0].id);
    const { order, clientSecret } = await checkOut(shopper);

    const reads = Array.from({ length: 20 }, () => shopper.call('GET', '/cart'));
    await Promise.race(reads);
    relay.cut();
    for (const { status } of await Promise.all(reads)) assert.ok([200, 503].includes(status));
    assertRefused(await server.guest.call('GET', '/health'), 503, 'unavailable');
    const payment = { clientSecret, card: CARDS.good };
    assertRefused(await server.guest.call('POST', '/sandbox/pay', payment), 503, 'unavailable');
    await eventually(() => server.output().includes('Background work failed'));
    const command = await runCommand(['check'], server.env);
    assert.match(command.stderr, /^Can't reach the database.*DATABASE_URL.*\n$/);

    await relay.mend();
    await server.guest.post('/sandbox/pay', payment);
    assert.equal((await shopper.post(`/orders/${order.id}/payment-check`)).status, 'paid');
    await eventually(async () => (await staff.get('/staff/outbox')).total > 0);
    assert.equal((await runCommand(['check'], env)).code, 0);
  },
);

test(
  'a database that goes silent gives 503 too, and the store carries on by itself',
  { ...onPostgres, timeout: 120_000 },
  async (t) => {
    const { env, start } = await storeForServers(t);
    const relay = await startRelay(t, env.DATABASE_URL);
    const server = await start({ DATABASE_URL: relay.url });
    const [staff, shopper] = [await server.signUpStaff(), await server.signUp()];
    const { variants } = await addProduct(staff);
    const readCarts = () =>
      Promise.all(Array.from({ length: 20 }, () => shopper.call('GET', '/cart')));
    await readCarts();

    relay.silence();
    const [command, replies] = await Promise.all([runCommand(['check'], server.env), readCarts()]);
    for (const reply of replies) assertRefused(reply, 503, 'unavailable');
    assert.match(command.stderr, /^Can't reach the database/);

    await relay.mend();
    await eventually(async () => (await readCarts()).every(({ status }) => status === 200));
    assert.equal((await buy(shopper, variants[0].id)).status, 'paid');
    assert.equal(await server.stop(), 0);
  },
);

test('a slow query is not taken for silence', onPostgres, async (t) => {
  const { shop } = await openTestShop(t);
  const { rows } = await sql`select 'done' as state from pg_sleep(5)`.execute(shop.db);
  assert.deepEqual(rows, [{ state: 'done' }]);
});

test('the loser of a deadlock runs again, and takes effect once', onPostgres, async (t) => {
  const store = await openTestShop(t);
  const ids = [(await store.signUp('A')).user.id, (await store.signUp('B')).user.id];
  const mark = ({ db }, id) =>
    db
      .updateTable('users')
      .set({ displayName: sql`"displayName" || '!'` })
      .where('id', '=', id)
      .execute();
  let holding = 0;
  let followUps = 0;
  const markBoth = ([first, second]) =>
    transact(store.shop, async (tx) => {
      tx.afterCommit(() => followUps++);
      await mark(tx, first);
      holding++;
      await eventually(() => holding >= 2);
      await mark(tx, second);
    });
  await Promise.all([markBoth(ids), markBoth(ids.toReversed())]);
  const users = await store.shop.db
    .selectFrom('users')
    .select('displayName')
    .orderBy('id')
    .execute();
  assert.deepEqual([users.map(({ displayName }) => displayName), followUps], [['A!!', 'B!!'], 2]);
});

test('a damaged store file is named, and left as it is', onSqlite, async (t) => {
  const { env } = await storeForServers(t);
  const file = join(env.DATA_DIR, 'store.sqlite');
  const noise = 'not a database'.repeat(100);
  await writeFile(file, noise);
  const { code, stderr } = await runCommand(['serve'], env);
  assert.deepEqual([code, stderr], [1, `Can't open ${file}: file is not a database.\n`]);
  assert.equal(await readFile(file, 'utf8'), noise);
});

test('mail waits out a server that cannot be reached, and staff see what gave up', async (t) => {
  const mailbox = await startMailServer(t);
  const relay = await startRelay(t, mailbox.settings.SMTP_URL);
  const settings = { ...mailbox.settings, SMTP_URL: relay.url };
  const { store, staff, shopper, variantId, wait } = await openSellingShop(t, { settings });
  relay.cut();
  await store.guest.post('/auth/reset/code', { email: shopper.user.email });
  await wait(0);
  await relay.mend();
  await wait(5);
  assert.equal(mailbox.received.filter(codeIn).length, 1);

  relay.cut();
  assert.equal((await buy(shopper, variantId)).status, 'paid');
  for (let hour = 0; hour < 21; hour++) await wait(3600);
  assert.match(JSON.stringify(await staff.get('/staff/failed-jobs')), /ECONNREFUSED/);
  await relay.mend();
  await staff.post('/staff/failed-jobs/retry');
  await wait(0);
  assert.equal((await staff.get('/staff/failed-jobs')).total, 0);
  const toShopper = mailbox.received.filter((mail) => mail.recipients[0] === shopper.user.email);
  assert.equal(toShopper.length, 2);
});

test('an image bucket that cannot be reached is a 503', async (t) => {
  const relay = await startRelay(t, 'http://127.0.0.1:1/photos');
  relay.cut();
  const keys = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };
  const store = await openTestShop(t, { ...keys, S3_BUCKET_URL: relay.url, LOG_LEVEL: 'silent' });
  const staff = await store.signUpStaff();
  assertRefused(
    await staff.call('POST', '/staff/images', await plainPhoto()),
    503,
    'images_unavailable',
  );
});
