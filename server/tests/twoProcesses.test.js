import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../testing/apiClient.js';
import { eventually } from '../testing/eventually.js';
import { startMailServer } from '../testing/mailServer.js';
import { runCommand } from '../testing/serverProcess.js';
import { addProduct, addToCart, buy, checkoutBody } from '../testing/shopping.js';
import { storeForServers } from '../testing/testServers.js';

test('two processes that start together on an empty database are one store', async (t) => {
  const mailbox = await startMailServer(t);
  const { env, start } = await storeForServers(t);
  const settings = { ...mailbox.settings, RATE_LIMITS: 'on' };
  const servers = await Promise.all([start(settings), start(settings)]);
  const [first, second] = servers;
  const staff = await first.signUpStaff();
  const shoppers = await Promise.all(
    Array.from({ length: 8 }, async (_, at) => servers[at % 2].clientFor(await first.signUp())),
  );

  await t.test("search follows the other's changes", async () => {
    const found = async () => (await second.guest.get('/products?query=mica')).total;
    const { id } = await addProduct(staff, { title: 'Mica' });
    await eventually(async () => (await found()) === 1);
    await staff.patch(`/staff/products/${id}`, { status: 'draft' });
    await eventually(async () => (await found()) === 0);
  });

  const receipts = () =>
    shoppers.map(
      ({ user }) => mailbox.received.filter((mail) => mail.recipients[0] === user.email).length,
    );
  await t.test('each job runs', async () => {
    const { variants } = await addProduct(staff);
    await Promise.all(shoppers.map((shopper) => buy(shopper, variants[0].id)));
    await eventually(() => receipts().every(Boolean));
  });

  await t.test('the last units are sold once', async () => {
    const { variants } = await addProduct(staff, { stock: 3 });
    await Promise.all(shoppers.map((shopper) => addToCart(shopper, variants[0].id)));
    const bodies = await Promise.all(shoppers.map((shopper) => checkoutBody(shopper)));
    const replies = await Promise.all(
      shoppers.map((shopper, at) => shopper.call('POST', '/checkout', bodies[at])),
    );
    assert.deepEqual(
      replies.map(({ status }) => status).sort(),
      [200, 200, 200, 409, 409, 409, 409, 409],
    );
  });

  await t.test('wrong passwords count across both', async () => {
    const { email } = shoppers[0].user;
    const signIn = async ({ guest }, password) =>
      (await guest.call('POST', '/auth/signin', { email, password })).status;
    for (let at = 0; at < 10; at++) assert.equal(await signIn(servers[at % 2], 'a guess'), 422);
    for (const server of servers) assert.equal(await signIn(server, PASSWORD), 429);
  });

  await t.test('a session ended on one is ended on the other', async () => {
    await second.clientFor(staff).get('/me');
    await staff.post('/auth/signout');
    assert.equal((await second.clientFor(staff).call('GET', '/me')).status, 401);
  });

  assert.equal((await runCommand(['check'], env)).code, 0);
  for (const server of servers) {
    assert.equal(await server.stop(), 0);
    assert.doesNotMatch(server.output(), /"level"/);
  }
  assert.deepEqual(receipts(), Array(shoppers.length).fill(1), 'a job ran twice');
});
