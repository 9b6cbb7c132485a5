/** @param {string} hex `#rrggbb` */
const channelsOf = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** As WCAG 2 defines it. @param {string} hex */
function luminance(hex) {
  const [red, green, blue] = channelsOf(hex).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** @type {(one: string, other: string) => number} */
export function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** @type {(from: string, to: string, share: number) => string} */
export function mix(from, to, share) {
  const target = channelsOf(to);
  const channels = channelsOf(from).map((channel, index) =>
    Math.round(channel + (target[index] - channel) * share),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/**
 * The color nearest to `color` that reads as text on `ground`, with room to spare for tints.
 * @type {(color: string, ground: string) => string}
 */
export function legibleOn(color, ground) {
  const extreme = luminance(ground) > 0.5 ? '#000000' : '#ffffff';
  let share = 0;
  while (share < 1 && contrast(mix(color, extreme, share), ground) < 5.5) share += 0.02;
  return mix(color, extreme, Math.min(share, 1));
}
