import { pino } from 'pino';

/** @typedef {import('pino').Logger} Log */

/** A write for each line would take a tenth of a busy server's time. What is left is written at exit. */
const BATCHING = { minLength: 8192, periodicFlush: 100 };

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
export const createLog = (level) =>
  pino(
    { level, base: { pid: process.pid }, serializers: { err: describeError } },
    pino.destination({ dest: process.stderr.fd, sync: false, ...BATCHING }),
  );
