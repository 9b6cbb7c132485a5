/** Molds, and the things that resin is mixed with. */
import {
  clouds,
  deepen,
  fromHex,
  inBox,
  length,
  mix,
  OUTLINES,
  ramp,
  rounded,
  scale,
  WHITE,
} from './maths.js';
import { layBottle, layJar, layTable } from './props.js';
import { coverage } from './relief.js';

const BIRCH = fromHex('#e2c496');

/** A silicone mold: one cavity with a wall of its own outline, or a tray of `across` by `across`. */
export function mold(relief, random, { color, table, shape, across }) {
  const outline = OUTLINES[shape];
  const pitch = 0.69 / across;
  const size = across === 1 ? 0.29 : pitch * 0.39;
  const inCell = (at) => {
    const cell = Math.min(Math.max(Math.floor(at / pitch + across / 2), 0), across - 1);
    return at - (cell + 0.5 - across / 2) * pitch;
  };
  layTable(relief, table, 0.55);
  relief.lay({ x: 0.49, y: 0.49, angle: 0.36 * (random() - 0.5), reach: 0.5 }, (x, y) => {
    const cavity = size * outline(inCell(x) / size, inCell(y) / size);
    const body = across === 1 ? cavity + 0.052 : inBox(x, y, 0.375, 0.375, 0.06);
    if (body < -0.002) return null;
    const sunk = ramp(0, 0.02, cavity);
    const glare = ramp(0.07, 0.03, Math.abs(inCell(x) + inCell(y) - 0.35 * size) * across);
    return {
      cover: coverage(body),
      color: mix(deepen(color, 1 + 0.3 * sunk), WHITE, 0.2 * glare * sunk),
      height: 0.04 + 0.018 * rounded(body, 0.02) - 0.046 * sunk,
      gloss: 0.35 + 0.7 * sunk,
    };
  });
}

export async function bottles(relief, random, { color, table, labels, cap }) {
  layTable(relief, table, 0.45);
  for (const [order, words] of labels.entries()) {
    const offset = order - (labels.length - 1) / 2;
    const place = {
      x: 0.5 + 0.37 * offset,
      y: 0.5,
      angle: 0.12 * offset + 0.12 * (random() - 0.5),
    };
    await layBottle(relief, place, { color: deepen(color, 1 + order), words, cap, girth: 0.15 });
  }
}

export function sticks(relief, random, { color = BIRCH, table }) {
  layTable(relief, table, 0.45);
  for (let order = 0; order < 9; order += 1) {
    const angle = 0.15 * (order - 4);
    const seed = 200 * random();
    const place = { x: 0.5 + 0.42 * Math.sin(angle), y: 0.9 - 0.42 * Math.cos(angle), angle };
    relief.lay({ ...place, reach: 0.4 }, (x, y) => {
      const depth = inBox(x, y, 0.036, 0.36, 0.036);
      if (depth < -0.002) return null;
      return {
        cover: coverage(depth),
        color: scale(color, 1 + (color === BIRCH ? 0.12 : 0.01) * clouds(x * 160 + seed, y * 5)),
        height: 0.012 + 0.005 * order + 0.004 * rounded(depth, 0.006),
      };
    });
  }
}

/** Cups of tinted resin. */
export function cups(relief, random, { table, colors }) {
  layTable(relief, table, 0.3);
  for (const [order, hex] of colors.entries()) {
    const color = fromHex(hex);
    const seed = 200 * random();
    const cup = {
      x: 0.27 + 0.45 * (order % 2),
      y: 0.25 + 0.44 * (order >> 1) + 0.05 * (order % 2),
      radius: 0.16,
    };
    relief.lay({ ...cup, reach: 0.17 }, (x, y) => {
      const out = length(x, y);
      const swirl = Math.sin(Math.atan2(y, x) + 70 * out + 6 * clouds(x * 9 + seed, y * 9));
      return {
        cover: coverage(cup.radius + 0.004 - out),
        color: deepen(color, 0.9 + 0.25 * swirl),
        height: 0.045 + 0.015 * ramp(0.12, 0.18, out),
        gloss: 1,
      };
    });
    layJar(relief, cup, color);
  }
}
