export const SAMPLE_SIZE = 32;

const MIDDLE = (SAMPLE_SIZE - 1) / 2;
/** A pixel this far from the backdrop, in RGB, is surely part of the subject. */
const DISTINCT = 80;
/** What the backdrop still counts for, so that a photo of one color has an answer. */
const BACKDROP_WEIGHT = 0.005;

/** @typedef {{ rgb: number[], fromMiddle: number }} Pixel */

/** @type {(pixels: Pixel[], weightOf: (pixel: Pixel) => number) => number[]} */
function average(pixels, weightOf) {
  const weights = pixels.map(weightOf);
  const total = weights.reduce((sum, weight) => sum + weight);
  return [0, 1, 2].map(
    (channel) => pixels.reduce((sum, { rgb }, at) => sum + rgb[channel] * weights[at], 0) / total,
  );
}

/**
 * The average color of what a photo shows. The middle counts most, and the backdrop, taken to be
 * the color of the edges, hardly at all: a jar of teal glitter on white is teal.
 * @param {Buffer} sample RGB bytes of the photo, squeezed to `SAMPLE_SIZE` a side.
 * @returns {string} `#rrggbb`
 */
export function subjectColor(sample) {
  const pixels = Array.from({ length: SAMPLE_SIZE ** 2 }, (_, at) => {
    const offsets = [at % SAMPLE_SIZE, Math.floor(at / SAMPLE_SIZE)].map((n) =>
      Math.abs(n - MIDDLE),
    );
    return {
      rgb: [...sample.subarray(at * 3, at * 3 + 3)],
      fromMiddle: Math.max(...offsets) / MIDDLE,
    };
  });
  const backdrop = average(pixels, ({ fromMiddle }) => Number(fromMiddle === 1));
  const subject = average(pixels, ({ rgb, fromMiddle }) => {
    const distance = Math.hypot(...rgb.map((value, channel) => value - backdrop[channel]));
    return (1 - fromMiddle) ** 2 * (BACKDROP_WEIGHT + Math.min(1, distance / DISTINCT) ** 2);
  });
  return `#${Buffer.from(subject.map(Math.round)).toString('hex')}`;
}
