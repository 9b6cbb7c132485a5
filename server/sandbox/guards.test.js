import assert from 'node:assert/strict';
import test from 'node:test';
import { stripeKeys } from '../testing/selling.js';
import { openTestShop } from '../testing/testShop.js';

// These shops never listen: requests are injected, so no address here is ever dialled.
const health = (store, headers) => store.guest.call('GET', '/health', undefined, headers);

test('without keys the store will not start on a public address or in production', async (t) => {
  await assert.rejects(openTestShop(t, { HOST: '0.0.0.0' }), /HOST=0.0.0.0 is not a loopback/);
  await assert.rejects(openTestShop(t, { NODE_ENV: 'production' }), /production.*SANDBOX=1/);
});

test('without keys only requests that name loopback, and came direct, are served', async (t) => {
  const store = await openTestShop(t);
  for (const host of ['localhost:3000', '127.0.0.1', '[::1]:3000', '10.0.2.2:3000']) {
    assert.equal((await health(store, { host })).status, 200, host);
  }
  for (const [headers, cause] of [
    [{ host: 'shop.example' }, /not loopback/],
    [{ host: '127.0.0.1.example' }, /not loopback/],
    [{ 'x-forwarded-for': '127.0.0.1' }, /through a proxy/],
    [{ forwarded: 'for=127.0.0.1' }, /through a proxy/],
  ]) {
    const { status, body } = await health(store, headers);
    assert.equal(status, 403);
    assert.match(body.error.message, cause);
  }
});

test('SANDBOX=1, or Stripe keys, lift the guards', async (t) => {
  for (const settings of [{ SANDBOX: '1' }, stripeKeys('test')]) {
    const store = await openTestShop(t, { ...settings, HOST: '0.0.0.0', NODE_ENV: 'production' });
    assert.equal((await health(store, { host: 'shop.example', via: '1.1 proxy' })).status, 200);
  }
});
