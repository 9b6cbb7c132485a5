import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { networkOf } from '../http/rateLimits.js';
import { callRoute, exampleFor, ROUTES } from '../testing/everyRoute.js';
import { furnish } from '../testing/furnishedStore.js';
import { openTestShop } from '../testing/testShop.js';

const LIMITED = [
  'POST /auth/signin',
  'POST /auth/signup',
  'POST /auth/reset/code',
  'POST /auth/reset',
  'POST /auth/join-staff',
  'POST /quote',
  'POST /checkout',
  'POST /reviews',
  'POST /threads',
  'POST /threads/:id/messages',
];
const MOST_TRIES = 61;

const askForReset = async (client, headers) =>
  (await client.call('POST', '/auth/reset/code', { email: `${randomUUID()}@example.com` }, headers))
    .status;

async function useUpResets(client, headers) {
  for (let tries = 0; tries < 10; tries++) assert.equal(await askForReset(client, headers), 200);
}

test('sign-in, reset, code guessing, checkout, reviews and messages are limited, for a while', async (t) => {
  const store = await openTestShop(t);
  const world = await furnish(store);
  await store.restart({ RATE_LIMITS: 'on' });
  for (const name of LIMITED) {
    const route = ROUTES.find((each) => each.name === name);
    // A blank email is refused before any slow password check, and counts all the same.
    const { id, input } = exampleFor(route, world);
    const attempt = () => callRoute(world.owner, route, { id, input: { ...input, email: '' } });
    let reply;
    for (let tries = 0; tries < MOST_TRIES && reply?.status !== 429; tries++)
      reply = await attempt();
    assert.equal(reply.status, 429, name);
    assert.match(reply.body.error.message, /try again in (a minute|\d+ minutes)/);
    store.advance(3600);
    assert.notEqual((await attempt()).status, 429, name);
  }
});

test('a new account gives its network no new allowance', async (t) => {
  const store = await openTestShop(t, { RATE_LIMITS: 'on' });
  await useUpResets(store.guest);
  assert.equal(await askForReset(await store.signUp()), 429);
});

const from = (addresses) => ({ 'x-forwarded-for': addresses });

for (const TRUST_PROXY of ['', '192.0.2.1']) {
  test(`a forwarded address is ignored with TRUST_PROXY=${TRUST_PROXY}`, async (t) => {
    const { guest } = await openTestShop(t, { RATE_LIMITS: 'on', SANDBOX: '1', TRUST_PROXY });
    await useUpResets(guest, from('203.0.113.1'));
    assert.equal(await askForReset(guest, from('203.0.113.2')), 429);
  });
}

test("from the trusted proxy, the address that it added counts, and not the client's claim", async (t) => {
  const settings = { RATE_LIMITS: 'on', SANDBOX: '1', TRUST_PROXY: '127.0.0.1' };
  const { guest } = await openTestShop(t, settings);
  await useUpResets(guest, from('203.0.113.1'));
  assert.equal(await askForReset(guest, from('203.0.113.9, 203.0.113.1')), 429);
  assert.equal(await askForReset(guest, from('203.0.113.2')), 200);
});

test('a TRUST_PROXY that names no address is refused at the start', async (t) => {
  await assert.rejects(openTestShop(t, { TRUST_PROXY: 'true' }), /Check the settings.*TRUST_PROXY/);
});

test('an IPv6 subscriber counts as one, however the address is written', () => {
  const [first, ...same] = ['2001:db8::1', '2001:0DB8:0:0:a:b:c:d', '2001:db8:0:0:5::'];
  for (const ip of same) assert.equal(networkOf({ ip }), networkOf({ ip: first }));
  assert.notEqual(networkOf({ ip: '2001:db8:0:1::1' }), networkOf({ ip: first }));
  assert.notEqual(networkOf({ ip: '::ffff:192.0.2.1' }), networkOf({ ip: '::ffff:192.0.2.2' }));
});
