import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import pLimit from 'p-limit';
import { BUCKET, needsBucket } from '../testing/photos.js';
import { openTestShop } from '../testing/testShop.js';
import { imageStoreOf } from './imageStore.js';

const filesOf = async (t, settings) => imageStoreOf((await openTestShop(t, settings)).shop);

for (const [place, settings, options] of [
  ['on disk', {}, {}],
  ['in a bucket', BUCKET, needsBucket],
]) {
  test(`files ${place} are put, read, listed and removed`, options, async (t) => {
    const files = await filesOf(t, settings);
    const name = `${randomUUID()}.webp`;
    const bytes = randomBytes(300_000);
    assert.equal(await files.get(name), null);
    assert.ok(!(await files.list()).includes(name));

    await files.put(name, bytes);
    assert.ok(bytes.equals(await files.get(name)));
    assert.ok((await files.list()).includes(name));

    await files.remove(name);
    await files.remove(name);
    assert.equal(await files.get(name), null);
    await assert.rejects(files.put('../store.sqlite', bytes), /not an image's file name/);
  });
}

test('a file on disk is never read half-written, and leaves nothing beside it', async (t) => {
  const store = await openTestShop(t);
  const files = imageStoreOf(store.shop);
  const versions = [Buffer.alloc(3_000_000, 1), Buffer.alloc(2_000_000, 2)];
  let isWriting = true;
  const writing = Promise.all(
    [...versions, ...versions].map((bytes) => files.put('a.webp', bytes)),
  ).finally(() => (isWriting = false));
  while (isWriting) {
    const read = await files.get('a.webp');
    assert.ok(read === null || versions.some((bytes) => bytes.equals(read)));
  }
  await writing;
  assert.deepEqual(await readdir(join(store.env.DATA_DIR, 'images')), ['a.webp']);
});

test('a bucket is listed past its first page of 1,000', needsBucket, async (t) => {
  const files = await filesOf(t, BUCKET);
  const prefix = randomUUID();
  const names = Array.from({ length: 1005 }, (_, n) => `${prefix}-${n}.webp`);
  await pLimit(8).map(names, (name) => files.put(name, Buffer.from('x')));
  const listed = (await files.list()).filter((name) => name.startsWith(prefix));
  assert.deepEqual(listed.sort(), names.sort());
});

test('a wrong key for the bucket is named as the cause', needsBucket, async (t) => {
  const files = await filesOf(t, { ...BUCKET, S3_SECRET_ACCESS_KEY: 'mistyped' });
  await assert.rejects(files.put('a.webp', Buffer.from('x')), {
    status: 503,
    message: /SignatureDoesNotMatch/,
  });
});
