import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transact } from '../../shop.js';
import { PASSWORD } from '../../testing/apiClient.js';
import { startMailServer } from '../../testing/mailServer.js';
import { addProduct, addToCart, buy } from '../../testing/shopping.js';
import { openTestShop } from '../../testing/testShop.js';
import { alertStaff } from './alerts.js';
import { addNotices } from './notices.js';
import { notifyShopper, notifyStaff } from './notify.js';

const NEWS = { kind: 'shipped', title: 'On its way', text: 'It shipped.', link: '/orders/1' };

const notify = (store, { user }, news) =>
  transact(store.shop, (tx) => notifyShopper(tx, user.id, { ...NEWS, ...news }));
const jobsOf = (store) => store.shop.db.selectFrom('jobs').selectAll().execute();

test('notices are read up to one, only by their owner, and pruned', async (t) => {
  const store = await openTestShop(t);
  const [shopper, other] = [await store.signUp(), await store.signUp()];
  for (const text of ['first', 'second', 'third']) await notify(store, shopper, { text });
  await notify(store, other);
  const [, second, first] = (await shopper.get('/notices')).items;
  const [foreign] = (await other.get('/notices')).items;

  assert.deepEqual(await shopper.post('/notices/read', { upToId: foreign.id }), { count: 3 });
  assert.deepEqual(await shopper.post('/notices/read', { upToId: second.id }), { count: 1 });
  assert.deepEqual(await shopper.post('/notices/read', { upToId: first.id }), { count: 1 });
  assert.deepEqual(
    (await shopper.get('/notices')).items.map(({ text, isRead }) => `${text} ${isRead}`),
    ['third false', 'second true', 'first true'],
  );

  store.advance(91 * 24 * 3600);
  await store.settle();
  assert.equal((await shopper.get('/notices')).total, 0);
});

test('a long list of notices is counted up to 1,000, and still pages', async (t) => {
  const store = await openTestShop(t);
  const shopper = await store.signUp();
  await addNotices(store.shop, Array(1001).fill(shopper.user.id), {
    kind: 'reply',
    text: 'Hi',
    link: '/',
  });
  const { total, nextCursor } = await shopper.get('/notices');
  assert.equal(total, 1000);
  assert.equal((await shopper.get(`/notices?limit=5&cursor=${nextCursor}`)).items.length, 5);
});

test('staff hear only of what they want, and no longer once they leave', async (t) => {
  const store = await openTestShop(t);
  const [owner, packer] = [await store.signUpStaff(), await store.signUpStaff()];
  const shopper = await store.signUp();
  await owner.patch('/me', { hearsOfOrders: false });
  for (const kind of ['new_order', 'new_message']) await notifyStaff(store.shop, { ...NEWS, kind });
  const kindsOf = async (client) => (await client.get('/notices')).items.map(({ kind }) => kind);

  assert.deepEqual(await kindsOf(owner), ['new_message']);
  assert.deepEqual(await kindsOf(packer), ['new_message', 'new_order']);
  assert.deepEqual(await kindsOf(shopper), []);
  await owner.delete(`/staff/team/${packer.user.id}`);
  assert.deepEqual(await kindsOf(packer), []);
});

test('the sandbox keeps mail and pushes for staff alone, with no job', async (t) => {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  await shopper.put('/me/push-token', { token: 'phone' });
  await notify(store, shopper, { details: 'Tracking 1Z' });

  assert.deepEqual(await jobsOf(store), []);
  assert.deepEqual(
    (await staff.get('/staff/outbox')).items.map((item) => [
      item.channel,
      item.recipient,
      item.text,
    ]),
    [
      ['push', shopper.user.email, 'It shipped.'],
      ['mail', shopper.user.email, 'It shipped.\n\nTracking 1Z'],
    ],
  );
  assert.equal((await shopper.call('GET', '/staff/outbox')).status, 403);
});

test("mail goes through SMTP as plain text, and users' words add no header", async (t) => {
  const mailbox = await startMailServer(t);
  const store = await openTestShop(t, { ...mailbox.settings, PUBLIC_URL: 'https://shop.example' });
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  await staff.patch('/staff/settings', { name: 'Glitter Barn', contactEmail: 'hi@example.com' });
  await notify(store, shopper, { title: 'Hi\r\nBcc: spy@example.com', text: '<b>Café</b>' });
  await store.runJobs();

  const [mail] = mailbox.received;
  assert.deepEqual(mail.recipients, [shopper.user.email]);
  assert.deepEqual([mail.bcc, mail.html, mail.replyTo.text], [undefined, false, 'hi@example.com']);
  assert.equal(mail.text, '<b>Café</b>\n\nhttps://shop.example/orders/1\n\n-- \nGlitter Barn\n');
  assert.equal((await staff.get('/staff/outbox')).total, 0);
});

test('a receipt names a variant only when it has a name of its own', async (t) => {
  const store = await openTestShop(t);
  const [staff, shopper] = [await store.signUpStaff(), await store.signUp()];
  const variants = [{ label: 'Default', priceCents: 450, stock: 5 }];
  await addToCart(
    shopper,
    (await addProduct(staff, { title: 'Mica', variants })).variants[0].id,
    2,
  );
  await buy(shopper, (await addProduct(staff)).variants[0].id);
  const { items } = await staff.get('/staff/outbox');
  const { text } = items.find(({ recipient }) => recipient === shopper.user.email);
  assert.match(text, /^2 × Mica: \$9\.00\n1 × Rose Gold Glitter \(2 oz\): \$10\.00$/m);
  assert.match(text, /^Shipping to\nTest Shopper\n1 Main St\nPortland, OR 97201$/m);
});

test('a failing mail server blocks no sale, and the receipt follows', async (t) => {
  const mailbox = await startMailServer(t);
  const store = await openTestShop(t, mailbox.settings);
  const [staff, shopper, leaver] = [
    await store.signUpStaff(),
    await store.signUp(),
    await store.signUp(),
  ];
  await staff.patch('/me', { hearsOfOrders: false });
  mailbox.refuse = () => 'Try later';
  const order = await buy(shopper, (await addProduct(staff)).variants[0].id);
  await notify(store, leaver);
  await store.runJobs();
  assert.deepEqual([order.status, mailbox.received], ['paid', []]);

  await leaver.delete('/me', { password: PASSWORD });
  mailbox.refuse = null;
  store.advance(5);
  await store.runJobs();
  assert.deepEqual(
    mailbox.received.map(({ recipients }) => recipients),
    [[shopper.user.email]],
  );
  assert.match(mailbox.received[0].text, /Rose Gold Glitter/);
});

test('an alert stands once until it is dismissed', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  for (const text of ['first', 'again']) await alertStaff(store.shop, { key: 'same', text });
  const { items } = await staff.get('/staff/alerts');
  assert.deepEqual(
    items.map(({ text }) => text),
    ['first'],
  );
  await staff.delete(`/staff/alerts/${items[0].id}`);
  assert.equal((await staff.get('/staff/alerts')).total, 0);
});
