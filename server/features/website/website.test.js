import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { headFor } from './pageHead.js';

const ORIGIN = 'https://shop.example.com';

test("a product's link carries its title, picture and offer, as text", async (t) => {
  const store = await openTestShop(t);
  const title = '1/64" </script><b>Gold</b> $&';
  const { handle } = await addProduct(await store.signUpStaff(), {
    title,
    priceCents: 435,
    imageUrls: ['https://cdn.example.com/a.jpg'],
  });

  const head = await headFor(store.shop, ORIGIN, `/search/products/${handle}?variant=1`);
  assert.ok(!head.includes('<b>'));
  assert.ok(head.includes('<meta property="og:image" content="https://cdn.example.com/a.jpg" />'));
  assert.ok(head.includes(`<link rel="canonical" href="${ORIGIN}/products/${handle}" />`));
  const data = JSON.parse(/ld\+json">(.*)<\/script>/.exec(head)[1]);
  assert.deepEqual([data.name, data.offers.lowPrice], [title, '4.35']);
});

test('drafts are in no preview and no sitemap', async (t) => {
  const store = await openTestShop(t, { PUBLIC_URL: `${ORIGIN}/` });
  const staff = await store.signUpStaff();
  const live = await addProduct(staff);
  const draft = await addProduct(staff, { title: 'Secret drop', status: 'draft' });
  assert.equal(
    await headFor(store.shop, ORIGIN, `/products/${draft.id}`),
    '<title>Craft Supply</title>',
  );

  const locations = async (path) => (await store.app.inject(path)).body.match(/(?<=<loc>)[^<]+/g);
  assert.deepEqual(await locations('/sitemap.xml'), [`${ORIGIN}/sitemap/0`, `${ORIGIN}/sitemap/1`]);
  assert.deepEqual(await locations('/sitemap/1'), [`${ORIGIN}/products/${live.handle}`]);
});

test('pages may run only our scripts and those that Stripe.js needs; API replies none', async (t) => {
  const { app } = await openTestShop(t);
  const policy = (await app.inject('/robots.txt')).headers['content-security-policy'];
  assert.match(policy, /script-src 'self' https:\/\/js\.stripe\.com [^;']*;/);
  assert.match(policy, /frame-src [^;]*https:\/\/hooks\.stripe\.com/);
  const { headers } = await app.inject('/api/health');
  assert.match(headers['content-security-policy'], /default-src 'none'/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('phones are told which app may open the store’s links, once it is set', async (t) => {
  const store = await openTestShop(t);
  const path = '/.well-known/apple-app-site-association';
  assert.equal((await store.app.inject(path)).statusCode, 404);
  await store.restart({ APPLE_APP_ID: 'TEAM.com.example.shop' });
  assert.deepEqual((await store.app.inject(path)).json().applinks.details[0].appIDs, [
    'TEAM.com.example.shop',
  ]);
});
