import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import sharp from 'sharp';
import { isStoredImage } from '../../rules/images.js';
import { catalogOf, importText } from '../../testing/catalogFiles.js';
import { openTestShop } from '../../testing/testShop.js';
import { copyImages } from './copyImages.js';

const PHOTO = await sharp({ create: { width: 40, height: 40, channels: 3, background: '#2a9d8f' } })
  .png()
  .toBuffer();
/** Lets a host of the test's own stand in for a public one. */
const AS_PUBLIC = { allowedAddresses: ['127.0.0.1'] };

async function startHost(t, answer = (_, reply) => reply.end(PHOTO), address = '127.0.0.1') {
  const asked = [];
  const server = createServer((request, reply) => {
    asked.push(request.url);
    answer(request, reply);
  }).listen(0, address);
  await once(server, 'listening');
  t.after(() => server.close());
  const { port } = server.address();
  return { asked, port, url: `http://${address.includes(':') ? `[${address}]` : address}:${port}` };
}

const fileWith = (...links) =>
  [
    'Handle,Title,Variant Price,Variant Image,Image Src',
    `mica,Mica,4,${links[0]},${links[0]}`,
    ...links.slice(1).map((link) => `mica,,,,${link}`),
  ].join('\n');

test('copying replaces links, tries only the failures again, and survives a new import', async (t) => {
  const store = await openTestShop(t);
  let isMended = false;
  const host = await startHost(t, ({ url }, reply) => {
    if (url === '/moved') return reply.writeHead(302, { location: '/a' }).end();
    if (url === '/late' && !isMended) return reply.writeHead(503).end();
    return reply.end(url === '/page' && !isMended ? '<html>' : PHOTO);
  });
  const file = fileWith(...['moved', 'late', 'page'].map((path) => `${host.url}/${path}`));
  await importText(store, file);
  assert.deepEqual(host.asked, []);

  const first = await copyImages(store.shop, AS_PUBLIC);
  assert.deepEqual([first.total, first.copied, first.failed], [3, 1, 2]);
  assert.match(first.failures[0], /Mica: .*\/late Its host answered 503/);
  const { mica } = await catalogOf(store);
  assert.deepEqual(mica.imageUrls.map(isStoredImage), [true, false, false]);
  assert.equal(mica.variants[0].imageUrl, mica.imageUrls[0]);
  assert.equal((await store.app.inject(mica.imageUrls[0].split('#')[0])).statusCode, 200);

  isMended = true;
  host.asked.length = 0;
  assert.equal((await copyImages(store.shop, AS_PUBLIC)).copied, 2);
  assert.deepEqual(host.asked, ['/late', '/page']);
  const again = await importText(store, file);
  assert.deepEqual([again.productsUnchanged, again.hasImageLinks], [1, false]);
});

test('an address that is not public is never contacted, by number or by name', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const host = await startHost(t);
  await importText(store, fileWith(`${host.url}/a`, `http://localhost:${host.port}/b`));

  assert.equal((await staff.post('/staff/image-copy')).status, 'copying');
  await store.settle();
  const { status, failures } = await staff.get('/staff/image-copy');
  assert.equal(status, 'done');
  assert.equal(failures.filter((line) => line.endsWith('It is not a public address.')).length, 2);
  assert.deepEqual(host.asked, []);
});

test('a redirect to an address that is not public is not followed', async (t) => {
  const store = await openTestShop(t);
  // Of the usual systems, only Linux has a second IPv4 loopback address ready.
  const inner = await startHost(t, undefined, process.platform === 'linux' ? '127.0.0.2' : '::1');
  const outer = await startHost(t, (_, reply) =>
    reply.writeHead(302, { location: inner.url }).end(),
  );
  await importText(store, fileWith(`${outer.url}/a`));

  const { failures } = await copyImages(store.shop, AS_PUBLIC);
  assert.match(failures[0], /not a public address/);
  assert.deepEqual([outer.asked, inner.asked], [['/a'], []]);
});
