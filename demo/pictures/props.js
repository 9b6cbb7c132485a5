/** The table, jars and bottles that supplies are shown with. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { fromHex, inBox, length, mix, noise, ramp, rounded, WHITE } from './maths.js';
import { coverage, SIZE } from './relief.js';

const FONT = fileURLToPath(new URL('../../assets/fonts/Caprasimo-Regular.ttf', import.meta.url));
const PAPER = fromHex('#f6efe6');
const LABEL = fromHex('#fffaf1');
export const INK = fromHex('#2f2428');
export const EVERYWHERE = { x: 0, y: 0, reach: 1 };

/** A function that gives how much ink centered `words` put at a spot. */
export async function lettering(words, width) {
  const { data, info } = await sharp({
    text: { text: words, font: 'Caprasimo', fontfile: FONT, align: 'centre', dpi: 600 },
  })
    .resize(Math.round(width * SIZE * 2), Math.round(width * SIZE * 1.3), { fit: 'inside' })
    .blur(0.8)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x, y) => {
    const column = Math.round(x * SIZE * 2 + info.width / 2);
    const row = Math.round(y * SIZE * 2 + info.height / 2);
    return column >= 0 && column < info.width ? (data[row * info.width + column] ?? 0) / 255 : 0;
  };
}

/** Paper with a hint of `tint`. */
export function layTable(relief, tint, strength = 0.13) {
  const color = mix(PAPER, tint, strength);
  relief.lay(EVERYWHERE, (x, y) => ({
    cover: 1,
    color,
    height: 0.00012 * noise(x * 260, y * 260),
  }));
}

/** The wall of an open jar, around what has been laid in it. */
export function layJar(relief, { x, y, radius }, tint) {
  const color = mix(WHITE, tint, 0.16);
  relief.lay({ x, y, reach: radius + 0.04 }, (dx, dy) => {
    const out = length(dx, dy) - radius;
    if (out < -0.002 || out > 0.034) return null;
    const lip = 0.011 * rounded(0.01 - Math.abs(out - 0.01), 0.01);
    const thread = 0.007 * rounded(0.007 - Math.abs(out - 0.025), 0.007);
    return {
      cover: coverage(Math.min(out, 0.032 - out)),
      color: mix(color, tint, 0.3 * ramp(0.014, 0.024, out)),
      height: 0.07 + Math.max(lip, thread),
      gloss: 1.4,
    };
  });
}

/** A black lid with a stitched paper label. */
export async function layLid(relief, place, words) {
  const radius = 0.2;
  const inkAt = await lettering(words, 0.21);
  relief.lay({ ...place, reach: radius + 0.01 }, (x, y) => {
    const out = length(x, y);
    if (out > radius + 0.002) return null;
    const label = coverage(0.165 - out);
    const stitch =
      coverage(0.0015 - Math.abs(out - 0.148)) * ramp(-0.5, 0, Math.sin(44 * Math.atan2(y, x)));
    return {
      cover: coverage(radius - out),
      color: mix(INK, mix(LABEL, INK, Math.max(inkAt(x, y), 0.5 * stitch)), label),
      height: 0.025 + 0.016 * rounded(radius - out, 0.018),
      gloss: 1 - label,
    };
  });
}

/** Half the width of each kind of cap, from its top (0) to the bottle's shoulder (1). */
const CAPS = {
  nozzle: (down) => 0.1 + 0.28 * down + 0.2 * ramp(0.58, 0.63, down),
  screw: (down) => 0.72 * rounded(down - 0.4, 0.06),
};

/** A bottle lying on the table. `girth` is half its width. */
export async function layBottle(
  relief,
  place,
  { color, words, cap, capColor = INK, girth = 0.115 },
) {
  const [top, shoulder, foot] = [-0.38, -0.14, 0.34];
  const inkAt = await lettering(words, girth * 1.5);
  relief.lay({ ...place, reach: 0.42 }, (x, y) => {
    if (Math.abs(x) > girth + 0.002 || y < top || y > foot + 0.002) return null;
    if (y < shoulder) {
      const down = (y - top) / (shoulder - top);
      const half = girth * CAPS[cap](down) * rounded(y - top, 0.01);
      if (half <= Math.abs(x)) return null;
      const ribs = down > 0.64 ? 0.0006 * Math.sin(26 * Math.asin(x / half)) : 0;
      const height = 0.035 + 0.6 * Math.sqrt(half * half - x * x) + ribs;
      return { cover: coverage(half - Math.abs(x)), color: capColor, height, gloss: 0.8 };
    }
    const depth = inBox(x, y - (shoulder + foot) / 2, girth, (foot - shoulder) / 2, 0.05);
    const label = coverage(0.125 - Math.abs(y - 0.125));
    const stripe = coverage(0.012 - Math.abs(y - 0.215));
    const printed = mix(mix(LABEL, INK, inkAt(x, y - 0.1)), color, stripe);
    const ends = rounded(Math.min(y - shoulder, foot - y), 0.06);
    return {
      cover: coverage(depth),
      color: mix(color, printed, label),
      height: 0.035 + 0.6 * girth * rounded(girth - Math.abs(x), girth) * ends,
      gloss: 2.2 - 2 * label,
    };
  });
}
