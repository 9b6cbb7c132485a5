import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { imageStoreOf } from '../../adapters/imageStore.js';
import { IMAGE_WIDTHS, imageAtWidth, placeholderColor } from '../../rules/images.js';
import { MAX_IMAGE_BYTES } from '../../rules/limits.js';
import { openTestShop } from '../../testing/testShop.js';
import {
  readPrivateImage,
  removePrivateImage,
  storeImage,
  storePrivateImage,
} from './storeImage.js';

const plain = (width, height, background = '#1a9c96') =>
  sharp({ create: { width, height, channels: 3, background } });

test('a sideways photo is served upright at each size, without its location, cached for good', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const photo = await plain(3000, 2000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const { url, colorHex } = await staff.post('/staff/images', photo);
  assert.equal(placeholderColor(url), colorHex);
  for (const size of IMAGE_WIDTHS) {
    const reply = await store.app.inject(imageAtWidth(url, size));
    assert.equal(reply.headers['cache-control'], 'public, max-age=31536000, immutable');
    assert.equal(reply.headers['content-type'], 'image/webp');
    const { format, width, height, exif, xmp } = await sharp(reply.rawPayload).metadata();
    assert.deepEqual(
      [format, width, height, exif, xmp],
      ['webp', size, size * 1.5, undefined, undefined],
    );
  }
  assert.equal((await staff.post('/staff/images', photo)).url, url);
  assert.equal((await imageStoreOf(store.shop).list()).length, IMAGE_WIDTHS.length);
});

test("the suggested color is the subject's, whatever the backdrop or color space", async (t) => {
  const { shop } = await openTestShop(t);
  const input = await plain(256, 256).png().toBuffer();
  const clear = sharp({ create: { width: 640, height: 640, channels: 4, background: '#0000' } });
  const cases = [
    [plain(640, 640, 'white').composite([{ input }]).jpeg(), '1a9c96'],
    [plain(640, 640, 'black').composite([{ input }]).png(), '1a9c96'],
    [clear.composite([{ input }]).png(), '1a9c96'],
    [plain(1, 1).toColorspace('rgb16').png(), '1a9c96'],
    [plain(50, 50, '#808080').toColorspace('b-w').png(), '808080'],
  ];
  for (const [photo, expected] of cases) {
    const { colorHex } = await storeImage(shop, await photo.toBuffer());
    const [found, wanted] = [colorHex.slice(1), expected].map((hex) => Buffer.from(hex, 'hex'));
    assert.ok(
      found.every((value, at) => Math.abs(value - wanted[at]) <= 12),
      `${colorHex} for #${expected}`,
    );
  }
});

test('what is not a usable photo is refused with its cause, and nothing is stored', async (t) => {
  const store = await openTestShop(t);
  const staff = await store.signUpStaff();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const jpeg = await sharp({
    create: { width: 400, height: 400, channels: 3, background: 'red', noise },
  })
    .jpeg()
    .toBuffer();
  const cases = [
    [Buffer.alloc(0), 422, 'bad_image'],
    [Buffer.from('Title,Price'), 422, 'bad_image'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'bad_image',
    ],
    [jpeg.subarray(0, jpeg.length / 2), 422, 'bad_image'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 422, 'heic'],
    [await plain(8000, 6300).jpeg({ optimizeCoding: false }).toBuffer(), 422, 'too_many_pixels'],
    [Buffer.alloc(MAX_IMAGE_BYTES + 1), 413, 'too_large'],
  ];
  for (const [bytes, status, code] of cases) {
    const reply = await staff.call('POST', '/staff/images', bytes);
    assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
  }
  assert.deepEqual(await imageStoreOf(store.shop).list(), []);
});

test('a private photo has no address', async (t) => {
  const { shop, app } = await openTestShop(t);
  const { key } = await storePrivateImage(shop, await plain(40, 30).png().toBuffer());
  assert.equal((await sharp(await readPrivateImage(shop, key)).metadata()).width, 40);
  const [name] = await imageStoreOf(shop).list();
  assert.equal((await app.inject(`/images/${name}`)).statusCode, 404);

  await removePrivateImage(shop, key);
  await assert.rejects(readPrivateImage(shop, key), { status: 404 });
});
