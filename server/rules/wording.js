/**
 * 2400 is "2,400". `Intl` would do, but its first use holds up a slow phone's start by 0.1 s.
 * @param {number} whole
 */
export const withCommas = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/**
 * "1 item", "2,400 items".
 * @param {number} count
 * @param {string} one
 * @param {string} [many]
 */
export const counted = (count, one, many = `${one}s`) =>
  `${withCommas(count)} ${count === 1 ? one : many}`;
