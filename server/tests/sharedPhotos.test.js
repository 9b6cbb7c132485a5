import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { IMAGE_WIDTHS, imageAtWidth } from '../rules/images.js';
import { BUCKET, needsBucket } from '../testing/photos.js';
import { runCommand } from '../testing/serverProcess.js';
import { addProduct } from '../testing/shopping.js';
import { storeForServers } from '../testing/testServers.js';

/** Grain keeps it as large as a camera's. */
const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const cameraPhoto = () =>
  sharp({ create: { width: 1800, height: 1200, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();

const widthOf = async (bytes) => (await sharp(bytes).metadata()).width;

/** The width of each size of a photo, as a server sends it. */
const widthsAt = (server, url) =>
  Promise.all(
    IMAGE_WIDTHS.map(async (width) => {
      const reply = await fetch(server.url + imageAtWidth(url, width));
      return widthOf(await reply.arrayBuffer());
    }),
  );

for (const [place, settings, options] of [
  ['a folder', {}, {}],
  ['a bucket', BUCKET, needsBucket],
]) {
  test(`two processes share photos in ${place}, and a backup has them`, options, async (t) => {
    const { env, start } = await storeForServers(t);
    const [first, second] = await Promise.all([start(settings), start(settings)]);
    const [staff, shopper] = [await first.signUpStaff(), await second.signUp()];
    const photo = await cameraPhoto();

    const { url } = await staff.post('/staff/images', photo);
    const product = await addProduct(staff, { imageUrls: [url] });
    const [shownUrl] = (await second.guest.get(`/products/${product.id}`)).imageUrls;
    assert.deepEqual(await widthsAt(second, shownUrl), IMAGE_WIDTHS);

    const { id } = await shopper.post('/thread-photos', photo);
    assert.equal(await widthOf((await staff.call('GET', `/thread-photos/${id}`)).bytes), 1200);
    assert.equal(existsSync(join(env.DATA_DIR, 'images')), settings !== BUCKET);

    const file = join(env.DATA_DIR, 'store.backup');
    const onDisk = await storeForServers(t);
    assert.equal((await runCommand(['backup', file], first.env)).code, 0);
    assert.equal((await runCommand(['restore', file], onDisk.env)).code, 0);
    assert.deepEqual(await widthsAt(await onDisk.start(), url), IMAGE_WIDTHS);
  });
}
