import { pino } from 'pino';

/** @typedef {import('pino').Logger} Log */

/** A write for each line would take a tenth of a busy server's time. What is left is written at exit. */
const BATCHING = { minLength: 8192, maxLength: 2 ** 20, periodicFlush: 100 };

/**
 * Database and mail errors carry the values that caused them, so only these parts are kept.
 * @param {Error & { code?: string }} error
 */
const describeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

/**
 * JSON lines on standard error, which leaves standard output to the commands.
 * @param {string} level
 * @returns {Log}
 */
export function createLog(level) {
  const destination = pino.destination({ dest: process.stderr.fd, sync: false, ...BATCHING });
  // A log on a full disk must not stop the store. Its lines wait for the next write, but the
  // last flush, at exit, would retry for ever.
  destination.on('error', () => (destination.flushSync = () => {}));
  return pino(
    { level, base: { pid: process.pid }, serializers: { err: describeError } },
    destination,
  );
}
