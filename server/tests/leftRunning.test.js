import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { PASSWORD } from '../testing/apiClient.js';
import { eventually } from '../testing/eventually.js';
import { furnish, OWNER_ONLY, STAFF_ONLY } from '../testing/furnishedStore.js';
import { startMailServer } from '../testing/mailServer.js';
import { storeForServers } from '../testing/testServers.js';
import { openTestShop } from '../testing/testShop.js';

const DAY = 24 * 3600;
const PASSING_TABLES = [
  ...['sessions', 'emailCodes', 'pushTokens', 'rateLimits', 'notices', 'outbox', 'missedSearches'],
  ...['cartChanges', 'stockDeliveries', 'sandboxReplies', 'imports', 'importFileParts'],
];

test('a server that is told to stop finishes the request in flight, and exits cleanly', async (t) => {
  const { start } = await storeForServers(t);
  const server = await start();
  const form = { email: 'lee@example.com', password: PASSWORD, displayName: 'Lee' };
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  // Like a proxy, it keeps its connection for as long as the server does.
  const agent = new Agent({ keepAlive: true });
  const signUp = request(`${server.url}/api/auth/signup`, { method: 'POST', headers, agent });
  await once(signUp, 'continue');

  const stopping = server.stop();
  await eventually(() =>
    server.guest.get('/health').then(
      () => false,
      () => true,
    ),
  );
  const [reply] = await once(signUp.end(JSON.stringify(form)), 'response');
  const session = await json(reply);
  assert.equal(await stopping, 0);
  assert.equal((await (await start()).clientFor(session).get('/me')).email, form.email);
});

test('the log ties each request to its reply, and holds nothing personal', async (t) => {
  const mailbox = await startMailServer(t);
  mailbox.refuse = (mail) => `No mailbox for ${mail.to.text}`;
  const { start } = await storeForServers(t);
  const server = await start({ ...mailbox.settings, LOG_LEVEL: 'debug' });
  const { owner, staff, checkout } = await furnish(server);
  const { email } = owner.user;
  await server.guest.post('/auth/reset/code', { email });
  await server.guest.call('POST', '/auth/signin', { email, password: `${PASSWORD}?` });
  await owner.call('POST', '/addresses', Buffer.from(`{"line1": ${OWNER_ONLY}`), {
    'content-type': 'application/json',
  });
  await staff.get(`/staff/orders?query=${email}`);
  await eventually(() => server.output().includes('Job failed'));
  const { headers } = await owner.call('GET', `/no-such/${email}`);
  await eventually(() => server.output().includes(headers['x-request-id']));

  const log = server.output().replace(server.url, '');
  assert.match(log, /"route":"\/api\/auth\/signup"/);
  const secrets = [OWNER_ONLY, STAFF_ONLY, PASSWORD, '@example.com', 'Portland', '127.0.0.1'];
  for (const secret of [...secrets, owner.token, staff.token, checkout.clientSecret]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('sessions, replay keys, jobs and the like do not outlast their use', async (t) => {
  const store = await openTestShop(t, { RATE_LIMITS: 'on' });
  const { staff, owner, product, photo } = await furnish(store);
  const lines = [{ variantId: product.variants[0].id, qty: 1 }];
  await staff.post('/staff/deliveries', { uuid: 'a', lines });
  await owner.post('/thread-photos', photo);
  await store.guest.get('/products?query=zzzzzz');
  const { db } = store.shop;
  const inUse = async () => {
    const firstRows = await Promise.all(
      PASSING_TABLES.map((name) => db.selectFrom(name).selectAll().executeTakeFirst()),
    );
    return PASSING_TABLES.filter((_, at) => firstRows[at]);
  };
  await store.settle();
  assert.deepEqual(await inUse(), PASSING_TABLES);
  for (const days of [1, 400, 400]) {
    store.advance(days * DAY);
    await store.settle();
  }
  assert.deepEqual(await inUse(), []);
  assert.deepEqual(await db.selectFrom('jobs').select('kind').execute(), []);
  assert.equal((await db.selectFrom('shopperPhotos').select('id').execute()).length, 2);
});
