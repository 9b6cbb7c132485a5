import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** @type {(path: string) => string[]} */
export const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) =>
        name === 'node_modules' ? [] : filesUnder(join(path, name)),
      )
    : [path];

/**
 * Remembers in `file` which inputs a step last ran on.
 * @param {string} file
 * @param {string[]} inputFiles
 * @param {string} [otherInput]
 */
export function stamp(file, inputFiles, otherInput = '') {
  const hash = createHash('sha256').update(otherInput);
  for (const input of inputFiles) hash.update(input).update(readFileSync(input));
  const digest = hash.digest('hex');
  return {
    isFresh: existsSync(file) && readFileSync(file, 'utf8') === digest,
    save: () => writeFileSync(file, digest),
  };
}
