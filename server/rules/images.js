/**
 * A stored image's URL names its largest size, and its fragment holds the color of its subject, which
 * shows while it loads: `/images/<key>-1600.webp#c94f7c`. Any other URL is a link, used as it is.
 */
export const IMAGE_WIDTHS = [160, 400, 800, 1600];

const STORED_IMAGE = /^(\/images\/[\w-]+)-\d+\.webp#([0-9a-f]{6})$/;

/**
 * @param {string} key
 * @param {string} colorHex `#rrggbb`
 */
export const storedImageUrl = (key, colorHex) =>
  `/images/${key}-${IMAGE_WIDTHS[IMAGE_WIDTHS.length - 1]}.webp${colorHex}`;

/** @param {string} url */
export const isStoredImage = (url) => STORED_IMAGE.test(url);

/**
 * The smallest stored size that fills `pixels`.
 * @param {string} url
 * @param {number} pixels
 */
export function imageAtWidth(url, pixels) {
  const width = IMAGE_WIDTHS.find((size) => size >= pixels) ?? Math.max(...IMAGE_WIDTHS);
  return url.replace(STORED_IMAGE, `$1-${width}.webp`);
}

/** @param {string} url */
export function placeholderColor(url) {
  const color = STORED_IMAGE.exec(url)?.[2];
  return color ? `#${color}` : null;
}
