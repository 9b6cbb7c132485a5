/** @type {Map<string, Promise<unknown>>} */
const lastOf = new Map();

/**
 * Runs `work` after all earlier work under the same name, so a read and its write stay together.
 * Browser tabs share their storage, so there the turn is taken across tabs.
 * @template T
 * @param {string} name
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export function inTurn(name, work) {
  // Only browsers have locks, and only on HTTPS or localhost.
  const locks = globalThis.navigator?.locks;
  if (locks) return /** @type {Promise<T>} */ (locks.request(name, work));
  const result = (lastOf.get(name) ?? Promise.resolve()).then(work, work);
  lastOf.set(name, result);
  return result;
}
