/**
 * Arrays and plain objects are stored as JSON on both engines.
 * @param {unknown} value
 */
export const encodeJson = (value) =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value)
    ? JSON.stringify(value)
    : value;
