/** @type {import('../feature.js').Feature} */
export const images = {};
