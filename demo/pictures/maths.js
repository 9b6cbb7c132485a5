/** Noise, outlines and colors. A picture runs from 0 to 1 each way; a color is [r, g, b]. */
import { createHash } from 'node:crypto';

export const clamp = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);
export const length = (x, y) => Math.sqrt(x * x + y * y);

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(from, to, value) {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** A quarter circle: the height of a rounded edge, `depth` in from its outline. */
export const rounded = (depth, radius) => Math.sqrt(1 - (1 - clamp(depth / radius)) ** 2);

/** Numbers in [0, 1) that are the same for the same `name` (Mulberry32). */
export function seededRandom(name) {
  let state = createHash('sha256').update(name).digest().readInt32LE();
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

const LATTICE = Float32Array.from({ length: 256 * 256 }, seededRandom('noise'));
const latticeAt = (column, row) => LATTICE[((row & 255) << 8) | (column & 255)];

/** Smooth noise from -0.5 to 0.5, with bumps about 1 apart. */
export function noise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ramp(0, 1, x - column);
  const down = ramp(0, 1, y - row);
  const top = latticeAt(column, row) * (1 - across) + latticeAt(column + 1, row) * across;
  const bottom =
    latticeAt(column, row + 1) * (1 - across) + latticeAt(column + 1, row + 1) * across;
  return top + (bottom - top) * down - 0.5;
}

/** Noise with finer noise on top, each layer turned so that no grid shows. */
export const clouds = (x, y) =>
  noise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x) +
  0.5 * noise(1.9 * x - 0.8 * y, 1.9 * y + 0.8 * x) +
  0.22 * noise(2.6 * x + 3.4 * y, 2.6 * y - 3.4 * x);

export const WHITE = [1, 1, 1];
export const fromHex = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
export const scale = (color, by) => [color[0] * by, color[1] * by, color[2] * by];
export const mix = (a, b, t) => [
  a[0] + (b[0] - a[0]) * t,
  a[1] + (b[1] - a[1]) * t,
  a[2] + (b[2] - a[2]) * t,
];
/** The color as seen through `layers` of itself: paler below 1, deeper above. */
export const deepen = (color, layers) => [
  color[0] ** layers,
  color[1] ** layers,
  color[2] ** layers,
];
export const rainbow = (turn) =>
  [0, 1, 2].map((channel) => 0.6 + 0.45 * Math.cos(2 * Math.PI * (turn - channel / 3)));

/** How far inside a rounded box a point is; negative outside. */
export function inBox(x, y, halfWidth, halfHeight, corner) {
  const pastX = Math.abs(x) - halfWidth + corner;
  const pastY = Math.abs(y) - halfHeight + corner;
  const outside = length(Math.max(pastX, 0), Math.max(pastY, 0));
  return corner - outside - Math.min(Math.max(pastX, pastY), 0);
}

/** Turns a point into the first of `count` mirrored wedges around the center. */
function fold(x, y, count) {
  const wedge = (2 * Math.PI) / count;
  const angle = Math.abs(((Math.atan2(x, -y) + 2 * Math.PI + wedge / 2) % wedge) - wedge / 2);
  return [length(x, y) * Math.cos(angle), length(x, y) * Math.sin(angle)];
}

/** How far inside each outline a point is. All reach about 1 from their center. */
export const OUTLINES = {
  round: (x, y) => 1 - length(x, y),
  square: (x, y) => inBox(x, y, 0.88, 0.88, 0.18),
  oval: (x, y) => inBox(x, y, 1.1, 0.62, 0.62),
  bar: (x, y) => inBox(x, y, 0.3, 1.1, 0.1),
  hexagon: (x, y) => 0.87 - Math.max(Math.abs(y), Math.abs(x) * 0.866 + Math.abs(y) * 0.5),
  diamond: (x, y) => 0.6 - Math.abs(x) * 0.83 - Math.abs(y) * 0.55,
  moon: (x, y) => Math.min(1 - length(x - 0.1, y), length(x - 0.6, y + 0.2) - 0.78),
  geode: (x, y) => 0.9 - length(x, y * 1.08) + 0.2 * clouds(x * 2.2 + 9, y * 2.2 + 4),
  heart(x, y) {
    const [across, up] = [Math.abs(x) / 1.7, (0.95 - y) / 1.7];
    if (across + up > 1) return 1.7 * (0.354 - length(across - 0.25, up - 0.75));
    return Math.min(1.7 * 0.707 * (up - across), 1.7 * length(across, up - 1));
  },
  star(x, y) {
    const [along, aside] = fold(x, y, 5);
    return 0.48 * (1.1 - along) - 0.88 * aside;
  },
  flower(x, y) {
    const [along, aside] = fold(x, y, 6);
    return Math.max(0.36 - length(along - 0.66, aside), 0.6 - length(x, y));
  },
};
