import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enqueue } from '../../jobs/queue.js';
import { createRunner } from '../../jobs/runner.js';
import { openTestShop } from '../../testing/testShop.js';

test('failed jobs are listed without their payloads, and retried or discarded', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const done = [];
  let isDown = true;
  const job = {
    kind: 'flaky',
    maxAttempts: 1,
    async run(_, { code }) {
      if (isDown) throw new Error('The mail server is down');
      done.push(code);
    },
  };
  const { runDueJobs } = createRunner({ ...store.shop, features: [{ jobs: [job] }] });
  for (const name of ['a', 'b', 'c']) {
    await enqueue(store.shop, job, { code: `secret-${name}` }, { id: `flaky-${name}` });
  }
  await runDueJobs();
  await enqueue(store.shop, job, { code: 'later' }, { id: 'waiting', afterSeconds: 60 });

  const page = await staff.get('/staff/failed-jobs?limit=2');
  const rest = await staff.get(`/staff/failed-jobs?cursor=${page.nextCursor}`);
  assert.deepEqual(
    [...page.items, ...rest.items].map(({ id }) => id),
    ['flaky-c', 'flaky-b', 'flaky-a'],
  );
  assert.equal(page.items[0].lastError, 'The mail server is down');
  assert.doesNotMatch(JSON.stringify(page), /secret/);
  assert.equal((await staff.get('/staff/dashboard')).failedJobs, 3);

  isDown = false;
  await staff.delete('/staff/failed-jobs/flaky-a');
  await staff.post('/staff/failed-jobs/flaky-b/retry');
  await runDueJobs();
  assert.deepEqual(done, ['secret-b']);
  assert.deepEqual(await staff.post('/staff/failed-jobs/retry'), { retried: 1 });
  assert.equal((await staff.call('DELETE', '/staff/failed-jobs/waiting')).status, 404);
  const [entry] = (await staff.get('/staff/log')).items;
  assert.deepEqual([entry.staffName, entry.text], ['Test Staff', 'Discarded a failed job (flaky)']);
});
