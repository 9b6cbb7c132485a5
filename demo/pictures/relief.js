/** A tabletop seen from above: things are laid on it as color and height, and then it is lit. */
import { clamp, ramp } from './maths.js';

export const SIZE = 720;
const PIXEL = 1 / SIZE;

/** How much of a pixel is covered, `depth` inside an outline. */
export const coverage = (depth) => clamp(depth / PIXEL + 0.5);

export class Relief {
  #color = new Float32Array(3 * SIZE * SIZE);
  #height = new Float32Array(SIZE * SIZE);
  #gloss = new Float32Array(SIZE * SIZE);

  /**
   * Lays something around a point. `surfaceAt` gets each spot within `reach`, measured from that
   * point and turned by `angle`, and gives `{ cover, color, height?, gloss? }` or nothing.
   */
  lay({ x, y, reach, angle = 0 }, surfaceAt) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const first = (center) => Math.max(0, Math.floor((center - reach) * SIZE));
    const last = (center) => Math.min(SIZE - 1, Math.ceil((center + reach) * SIZE));
    const [left, right, bottom] = [first(x), last(x), last(y)];
    for (let row = first(y); row <= bottom; row += 1) {
      for (let column = left; column <= right; column += 1) {
        const dx = column * PIXEL - x;
        const dy = row * PIXEL - y;
        const surface = surfaceAt(dx * cos + dy * sin, dy * cos - dx * sin);
        if (surface && surface.cover > 0) this.#blend(row * SIZE + column, surface);
      }
    }
  }

  #blend(at, { cover, color, height, gloss = 0 }) {
    for (let channel = 0; channel < 3; channel += 1) {
      this.#color[3 * at + channel] += (color[channel] - this.#color[3 * at + channel]) * cover;
    }
    if (height !== undefined) this.#height[at] += (height - this.#height[at]) * cover;
    this.#gloss[at] += (gloss - this.#gloss[at]) * cover;
  }

  /** The picture as RGB bytes, lit by a window at the top left. */
  light() {
    const height = this.#height;
    const [near, far] = [blur(height, 4), blur(height, 15)];
    const bytes = new Uint8ClampedArray(3 * SIZE * SIZE);
    const indexOf = (column, row) =>
      Math.min(Math.max(row, 0), SIZE - 1) * SIZE + Math.min(Math.max(column, 0), SIZE - 1);

    for (let row = 0; row < SIZE; row += 1) {
      for (let column = 0; column < SIZE; column += 1) {
        const at = row * SIZE + column;
        const slopeX =
          (height[indexOf(column + 1, row)] - height[indexOf(column - 1, row)]) * SIZE * 0.5;
        const slopeY =
          (height[indexOf(column, row + 1)] - height[indexOf(column, row - 1)]) * SIZE * 0.5;
        const upright = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
        const facing = (0.42 * slopeX + 0.5 * slopeY + 0.76) * upright;
        const mirroring = (0.28 * slopeX + 0.34 * slopeY + 0.898) * upright;
        const shadow =
          0.17 * clamp((near[indexOf(column - 3, row - 4)] - height[at]) / 0.022) +
          0.22 * clamp((far[indexOf(column - 15, row - 19)] - height[at] - 0.001) / 0.055);
        const lit = (0.72 + 0.37 * facing) * (1 - shadow) * (1.025 - 0.03 * (row + column) * PIXEL);
        const shine =
          this.#gloss[at] *
          (0.6 * ramp(0.972, 0.994, mirroring) + 0.16 * ramp(0.88, 1, mirroring)) *
          (1 - 2 * shadow);
        for (let channel = 0; channel < 3; channel += 1) {
          const value = this.#color[3 * at + channel] * lit;
          bytes[3 * at + channel] = 255 * (value + shine * (1.1 - value));
        }
      }
    }
    return bytes;
  }
}

/** Two passes of a box blur each way. Each pass turns the picture on its side for the next. */
function blur(values, radius) {
  let source = values;
  for (let pass = 0; pass < 4; pass += 1) {
    const turned = new Float32Array(SIZE * SIZE);
    for (let row = 0; row < SIZE; row += 1) {
      const start = row * SIZE;
      let sum = source[start] * (radius + 1);
      for (let column = 0; column < radius; column += 1) sum += source[start + column];
      for (let column = 0; column < SIZE; column += 1) {
        sum += source[start + Math.min(column + radius, SIZE - 1)];
        sum -= source[start + Math.max(column - radius - 1, 0)];
        turned[column * SIZE + row] = sum / (2 * radius + 1);
      }
    }
    source = turned;
  }
  return source;
}
