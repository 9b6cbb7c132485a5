import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../testing/apiClient.js';
import { mailedCode } from '../../testing/outbox.js';
import { openTestShop } from '../../testing/testShop.js';
import { makeStaff } from './makeStaff.js';

/** Gives the call that accepts the invitation. */
async function invite(store, staff, email) {
  await staff.post('/staff/invitations', { email });
  await store.runJobs();
  const code = await mailedCode(staff, email);
  const form = { email, code, password: 'a staff password', displayName: 'Packer' };
  return () => store.guest.call('POST', '/auth/join-staff', form);
}

test('an invitation takes the account from whoever signed up with its address', async (t) => {
  const store = await openTestShop(t);
  const [staff, squatter] = [await store.signUpStaff(), await store.signUp()];
  const { email } = squatter.user;
  const accept = await invite(store, staff, email);
  assert.equal((await squatter.call('GET', '/staff/team')).status, 403);

  const team = await store.clientFor((await accept()).body).get('/staff/team');
  assert.deepEqual([team.members.length, team.invitations], [2, []]);
  assert.equal((await squatter.call('GET', '/me')).status, 401);
  const oldPassword = await store.guest.call('POST', '/auth/signin', { email, password: PASSWORD });
  assert.equal(oldPassword.status, 422);
  assert.equal((await accept()).status, 422);
  assert.equal((await staff.call('POST', '/staff/invitations', { email })).status, 422);
});

test('an invitation ends when it is withdrawn, or its sender leaves the staff', async (t) => {
  const store = await openTestShop(t);
  const [owner, leaver] = [await store.signUpStaff(), await store.signUpStaff()];
  const acceptWithdrawn = await invite(store, owner, 'a@example.com');
  const acceptOrphaned = await invite(store, leaver, 'b@example.com');
  const acceptStanding = await invite(store, owner, 'c@example.com');
  await owner.delete(`/staff/invitations/${(await owner.get('/staff/team')).invitations[0].id}`);
  await owner.delete(`/staff/team/${leaver.user.id}`);

  assert.equal((await leaver.call('GET', '/staff/team')).status, 403);
  assert.equal((await acceptWithdrawn()).status, 422);
  assert.equal((await acceptOrphaned()).status, 422);
  assert.equal((await acceptStanding()).body.user.isStaff, true);
});

test('the last staff account stays, even when two remove each other at once', async (t) => {
  const store = await openTestShop(t);
  const [a, b] = [await store.signUpStaff(), await store.signUpStaff()];
  const replies = await Promise.all([
    a.call('DELETE', `/staff/team/${b.user.id}`),
    b.call('DELETE', `/staff/team/${a.user.id}`),
  ]);
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);

  const last = replies[0].status === 200 ? a : b;
  const leaving = await last.call('DELETE', `/staff/team/${last.user.id}`);
  const deleting = await last.call('DELETE', '/me', { password: PASSWORD });
  assert.deepEqual(
    [leaving.body.error.code, deleting.body.error.code],
    ['last_staff', 'last_staff'],
  );
});

test('the command promotes with a new password, and ends old sessions', async (t) => {
  const store = await openTestShop(t);
  const shopper = await store.signUp('Cleo');
  const form = { email: shopper.user.email.toUpperCase(), password: 'a staff password' };
  await makeStaff(store.shop, form);
  assert.equal((await shopper.call('GET', '/me')).status, 401);
  const { user } = await store.guest.post('/auth/signin', form);
  assert.deepEqual([user.id, user.displayName, user.isStaff], [shopper.user.id, 'Cleo', true]);
});
