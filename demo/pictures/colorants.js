/** Mica, pigment paste, paint and alcohol ink. */
import {
  clamp,
  clouds,
  deepen,
  fromHex,
  length,
  mix,
  noise,
  ramp,
  rounded,
  scale,
  WHITE,
} from './maths.js';
import { EVERYWHERE, layBottle, layJar, layLid, layTable } from './props.js';
import { coverage } from './relief.js';

const GOLD = fromHex('#d9ae52');

/** A heap of powder, with a swipe of it burnished across the table. */
export async function mica(relief, random, { color, words, finish }) {
  const seed = 200 * random();
  const pearl = mix(scale(color, 1.3), WHITE, 0.45);
  const luster = finish === 'matte' ? 0.1 : 1;
  layTable(relief, color, 0.08);
  relief.lay({ x: 0.48, y: 0.72, angle: -0.2 - 0.15 * random(), reach: 0.6 }, (x, y) => {
    const across = y - 0.35 * x * x;
    if (Math.abs(across) > 0.16) return null;
    const streaks = clouds(x * 2.5 + seed, across * 70);
    const grain = noise(x * 420, y * 420);
    const sheen = ramp(0.2, 0, Math.abs(x + 0.17 + 0.14 * streaks));
    return {
      cover:
        ramp(0.13, 0.09, Math.abs(across) + 0.03 * streaks + 0.02 * grain) *
        ramp(0.5, 0.3, Math.abs(x) + 0.16 * streaks + 0.06 * grain),
      color: scale(mix(color, pearl, luster * sheen), 0.95 + 0.1 * streaks + 0.14 * grain),
    };
  });
  await layLid(relief, { x: 0.2, y: 0.2, angle: -0.2 }, words);

  const powder = (sheen) => {
    const speck = random() > 0.97 ? 0.45 : 0.14 * (random() - 0.5);
    return mix(deepen(color, 1.12), pearl, luster * clamp(sheen + speck));
  };
  const heap = { x: 0.62, y: 0.49, reach: 0.4 };
  const heapAt = (x, y) => {
    const out = length(x, y) + 0.045 * clouds(x * 6 + seed, y * 6);
    const inward = 1 - Math.sqrt(out * out + 0.0006) / 0.28;
    return 0.17 * inward * Math.abs(inward) ** 0.5;
  };
  relief.lay(heap, (x, y) => {
    const height = heapAt(x, y);
    if (height < 0) return { cover: Number(random() < ramp(-0.03, 0.004, height) ** 5), color };
    const slides = Math.abs(clouds(x * 11 + seed, y * 11));
    return {
      cover: 1,
      color: powder(0.12 + 0.55 * ramp(0.06, -0.14, x + y) * ramp(0, 0.05, height)),
      height: height + ramp(0, 0.02, height) * (0.01 * slides + 0.0026 * clouds(x * 110, y * 110)),
      gloss: 0.25 * luster,
    };
  });
  for (let crumb = 0; crumb < 1100; crumb += 1) {
    const [turn, out] = [2 * Math.PI * random(), 0.34 * random() ** 0.6];
    const [dx, dy] = [out * Math.cos(turn), out * Math.sin(turn)];
    const size = 0.0025 + 0.017 * random() ** 14;
    relief.lay({ x: heap.x + dx, y: heap.y + dy, reach: size * 1.6 }, (x, y) => {
      const depth = size * (1 + 0.7 * clouds(x / size + crumb, y / size)) - length(x, y);
      return {
        cover: coverage(depth),
        color: powder(0.35 - 0.6 * (dx + dy)),
        height: Math.max(0, heapAt(dx + x, dy + y)) + 0.004 + 0.6 * size * rounded(depth, size),
      };
    });
  }
}

/** A jar of paste, stirred to a peak. */
export async function paste(relief, random, { color, words }) {
  const seed = 200 * random();
  const side = random() < 0.5 ? -1 : 1;
  const jar = { x: 0.5 - 0.06 * side, y: 0.45, radius: 0.3 };
  layTable(relief, color, 0.2);
  await layLid(relief, { x: 0.5 + 0.28 * side, y: 0.79, angle: -0.2 * side }, words);
  relief.lay({ ...jar, angle: seed, reach: jar.radius + 0.01 }, (x, y) => {
    const out = length(x, y);
    const turn = Math.atan2(y, x) + 52 * out + 3.2 * noise(x * 6 + seed, y * 6);
    const ridge = Math.sqrt(0.04 + Math.sin(turn / 2) ** 2) + 0.06 * Math.sin(turn * 4);
    const swirl = ramp(0, 0.05, out) * ramp(jar.radius, jar.radius - 0.07, out);
    return {
      cover: coverage(jar.radius + 0.004 - out),
      color: deepen(color, 0.9 + 0.2 * ridge * swirl),
      height: 0.06 + 0.05 * ramp(jar.radius, 0, out) - 0.022 * ridge * swirl,
      gloss: 1.25,
    };
  });
  layJar(relief, jar, color);
}

/** Thick strokes from a loaded brush, and the bottle that they came from. */
export async function paint(relief, random, { color, words, finish }) {
  const side = random() < 0.5 ? -1 : 1;
  layTable(relief, color, 0.05);
  for (const [order, y] of [0.27, 0.48, 0.69].entries()) {
    const seed = 200 * random();
    const place = { x: 0.5 - 0.07 * side, y, angle: -0.3 + 0.14 * random(), reach: 0.5 };
    relief.lay(place, (x, down) => {
      const across = down + 0.3 * x * x;
      if (Math.abs(across) > 0.15) return null;
      const along = x * side;
      const bristles = clouds(along * 1.6 + seed, across * 48);
      const half = 0.125 * rounded(along + 0.37, 0.13) + 0.018 * noise(along * 9, seed);
      const depth = Math.min(
        half - Math.abs(across),
        0.25 * (0.34 + 0.2 * bristles - along),
        along + 0.37,
      );
      if (depth < -0.002) return null;
      const load = ramp(0.45, -0.35, along);
      const lip = ramp(0.04, 0.012, depth);
      return {
        cover: coverage(depth),
        color: deepen(color, 0.92 + 0.14 * load + (finish === 'metallic' ? 0.7 : 0.12) * bristles),
        height:
          0.003 * order +
          rounded(depth, 0.012) * (0.004 + load * (0.006 + 0.009 * lip) + 0.0065 * bristles),
        gloss: finish === 'matte' ? 0.3 : 1,
      };
    });
  }
  const place = { x: 0.5 + 0.27 * side, y: 0.58, angle: 0.2 * side };
  await layBottle(relief, place, { color, words, cap: 'screw', capColor: [0.97, 0.96, 0.94] });
}

/** Ink blown across paper dries in veils, each with a dark rim. */
export async function ink(relief, random, { color, words, closeUp }) {
  const seed = 200 * random();
  const side = random() < 0.5 ? -1 : 1;
  const dye = mix(color, WHITE, 0.04);
  const undertone = mix(dye, [dye[2], dye[0], dye[1]], 0.22);
  relief.lay(EVERYWHERE, (x, y) => {
    const u = x + 0.3 * clouds(x * 2.2 + seed, y * 2.2);
    const v = y + 0.3 * clouds(x * 2.2, y * 2.2 + seed);
    const flow = 0.72 - 1.15 * Math.abs(v - 0.5 + 0.7 * side * (u - 0.5));
    let density = 0;
    let vein = 0;
    for (let veil = 0; veil < 4; veil += 1) {
      const wet = flow + 0.85 * noise(u * 3.1 + seed + 17 * veil, v * 3.1) - 0.02 - 0.2 * veil;
      if (wet < 0) continue;
      const rim = 0.34 * ramp(0.022, 0, wet) + 0.3 * ramp(0.22, 0, wet);
      density += ramp(0, 0.005, wet) * (0.09 + rim) * (0.65 + 0.35 * veil);
      if (veil === 2) vein = ramp(0, -0.005, wet - 0.05 * clouds(u * 9, v * 9 + seed) - 0.004);
    }
    const tone = mix(dye, undertone, ramp(-0.2, 0.4, noise(u * 2 + seed, v * 2)));
    const wash = deepen(tone, density * (1 + 0.7 * clouds(u * 7, v * 7)) + 0.015);
    const gilt = scale(GOLD, 0.8 + 0.45 * random());
    return { cover: 1, color: mix(scale(wash, 0.985), gilt, vein), height: 0 };
  });
  if (closeUp) return;
  const place = { x: 0.5 + 0.2 * side, y: 0.55, angle: 0.22 * side };
  await layBottle(relief, place, { color: deepen(color, 1.5), words, cap: 'nozzle' });
}
