import { setImmediate as yieldToOthers } from 'node:timers/promises';
import pLimit from 'p-limit';

/** Well under PostgreSQL's pool of ten, which shoppers need too. */
const QUERIES_AT_ONCE = 3;

/**
 * Runs the parts of a long read. PostgreSQL works on several at once. SQLite runs on the thread that
 * serves shoppers, so each part gets a turn of the event loop to itself, with requests between.
 * @template Part, Result
 * @param {Part[]} parts
 * @param {(part: Part) => Promise<Result>} read
 */
export function sideBySide(parts, read) {
  let turn = Promise.resolve();
  return pLimit(QUERIES_AT_ONCE).map(parts, async (part) => {
    await (turn = turn.then(() => yieldToOthers()));
    return read(part);
  });
}
