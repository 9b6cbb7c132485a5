import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { plainPhoto } from '../testing/photos.js';
import { startServer } from '../testing/serverProcess.js';
import { addProduct } from '../testing/shopping.js';
import { emptyStore } from '../testing/testShop.js';

const MEGABYTE = 2 ** 20;

const { env, remove } = await emptyStore();
const server = await startServer({ ...env, NODE_OPTIONS: '--max-old-space-size=96' });
after(() => server.stop().then(remove));
const { guest } = server;
const staff = await server.signUpStaff();

function assertRefused({ status, body }, expected, cause) {
  assert.equal(status, expected, JSON.stringify(body).slice(0, 300));
  assert.match(body.error.message, cause);
}

/** Sends the headers and `bytes`, never ends the request, and waits for the answer. */
async function unfinished(path, headers, bytes = '') {
  const sending = request(`${server.url}/api${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${staff.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  sending.flushHeaders();
  sending.write(bytes);
  const [reply] = await once(sending, 'response');
  const body = await json(reply);
  sending.destroy();
  return { status: reply.statusCode, body };
}

for (const [path, megabytes] of [
  ['/quote', 1],
  ['/staff/images', 20],
  ['/thread-photos', 20],
  ['/staff/imports', 100],
]) {
  test(`${path} refuses a body over ${megabytes} MB before it is sent`, async () => {
    const reply = await unfinished(path, { 'content-length': megabytes * MEGABYTE + 1 });
    assertRefused(reply, 413, new RegExp(`limit is ${megabytes} MB`));
  });
}

test('a body of unstated length is refused as it passes the limit', async () => {
  assertRefused(await unfinished('/quote', {}, ' '.repeat(MEGABYTE + 1)), 413, /1 MB/);
});

test("a guest's upload is refused before it is sent", async () => {
  const headers = { authorization: '', 'content-length': 50 * MEGABYTE };
  assertRefused(await unfinished('/staff/imports', headers), 401, /sign in/);
});

test('a small file that claims over 50 megapixels is not opened', async () => {
  const png = await plainPhoto('teal', { format: 'png' });
  png.writeUInt32BE(10_000, 16);
  png.writeUInt32BE(5001, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  assertRefused(await staff.call('POST', '/staff/images', png), 422, /50 megapixels/);
});

test('a query may have 200 characters, and a page 100 items', async () => {
  await guest.get(`/products?limit=100&query=${'a+'.repeat(100)}`);
  assertRefused(await guest.call('GET', `/products?query=${'a'.repeat(201)}`), 400, /query.*200/);
  assertRefused(await guest.call('GET', '/products?limit=101'), 400, /limit.*100/);
});

test('a product may have 2,048 variants', async () => {
  const variants = Array.from({ length: 2049 }, (_, at) => ({
    label: `${at}`,
    priceCents: 1,
    stock: 1,
  }));
  assertRefused(
    await staff.call('POST', '/staff/products', { title: 'Beads', variants }),
    400,
    /variants.*2048/,
  );
  const { id } = await addProduct(staff, { variants: variants.slice(1) });
  const oneMore = { variants: variants.slice(0, 1) };
  assertRefused(await staff.call('PATCH', `/staff/products/${id}`, oneMore), 422, /2,?048/);
});

test('a megabyte of nesting, keys, digits or text is refused', async () => {
  const half = MEGABYTE / 2 - 100;
  const keys = Array.from({ length: 80_000 }, (_, at) => `"${at}":1`).join();
  const bodies = [
    `{"lines":${'['.repeat(half)}${']'.repeat(half)}}`,
    `{${keys}}`,
    `{"lines":[{"variantId":"a","qty":${'9'.repeat(half)}}]}`,
    '{"lines":[],"__proto__":{"isStaff":true}}',
  ];
  for (const body of bodies) {
    const headers = { 'content-type': 'application/json' };
    assertRefused(await guest.call('POST', '/quote', Buffer.from(body), headers), 400, /\w/);
  }
  for (const unit of ['a', 'a ', '<', '@.']) {
    const text = unit.repeat(half / 2);
    const product = { title: text, description: text, variants: [{ label: 'Jar', priceCents: 1 }] };
    assertRefused(await staff.call('POST', '/staff/products', product), 422, /at most/);
  }
});

test('the server is well after all that', async () => {
  await guest.get('/health');
  assert.doesNotMatch(server.output(), /"level"/);
});
