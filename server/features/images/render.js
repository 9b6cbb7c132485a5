import pLimit from 'p-limit';
import sharp from 'sharp';
import { brokenRule, Refusal } from '../../refusals.js';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '../../rules/limits.js';
import { SAMPLE_SIZE, subjectColor } from './subjectColor.js';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const TALLEST_RATIO = 2;
/** The brands that iPhones and Samsung phones write at the start of a HEIC file. */
const HEIC_BRAND = /^ftyp(hei[cxms]|hev[cx])$/;

// No picture is read twice, and one of 50 megapixels takes 200 MB while it is open.
sharp.cache(false);
const inTurn = pLimit(2);

const unreadable = () =>
  brokenRule('bad_image', "That file isn't a photo that we can read. Use a JPEG, PNG or WebP.");

/** @param {Buffer} bytes */
async function checkPhoto(bytes) {
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new Refusal(413, 'too_large', `A photo can be at most ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);
  }
  if (HEIC_BRAND.test(bytes.toString('latin1', 4, 12))) {
    throw brokenRule(
      'heic',
      "We can't read HEIC photos. Save or share it as a JPEG, and add that.",
    );
  }
  if (bytes.length === 0) throw unreadable();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(unreadable()));
  if (!FORMATS.includes(format)) throw unreadable();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw brokenRule(
      'too_many_pixels',
      `A photo can have at most ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
    );
  }
}

/** @type {(width: number) => import('sharp').ResizeOptions} */
const within = (width) => ({
  width,
  height: width * TALLEST_RATIO,
  fit: 'inside',
  withoutEnlargement: true,
});

/**
 * A photo as WebP at each width, upright, in sRGB and with none of its metadata,
 * and the color of what it shows.
 * @param {Buffer} bytes
 * @param {number[]} widths
 */
export async function renderPhoto(bytes, widths) {
  await checkPhoto(bytes);
  return inTurn(async () => {
    const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(within(Math.max(...widths)))
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(() => Promise.reject(unreadable()));
    const { width, height, channels } = info;
    const pixels = () => sharp(data, { raw: { width, height, channels } });
    const [sample, ...copies] = await Promise.all([
      pixels()
        .flatten({ background: 'white' })
        .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill', kernel: 'nearest' })
        .raw()
        .toBuffer(),
      ...widths.map((size) =>
        pixels().resize(within(size)).webp({ quality: 80, effort: 3 }).toBuffer(),
      ),
    ]);
    return { copies, colorHex: subjectColor(sample) };
  });
}
