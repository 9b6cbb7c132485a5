/** @type {import('../feature.js').Feature} */
export const search = {};
