/** @import { ImportReport } from '../../rules/shapes/imports.js' */
/** @import { Listing } from './listing.js' */
/** @import { NoteGroups } from './notes.js' */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { brokenRule } from '../../refusals.js';

/** Enough for the largest catalog, and a limit on what a freak file can take from the server. */
const MAX_HEAP_MB = 700;

/**
 * @typedef {object} CatalogFile
 * @property {ImportReport['format']} format
 * @property {number} total Products.
 * @property {NoteGroups} notes
 * @property {() => AsyncGenerator<Listing[]>} batches
 */

/**
 * Reads a catalog file in a worker thread, which lasts as long as `work`.
 * @template Result
 * @param {Uint8Array} bytes
 * @param {Date} now
 * @param {(file: CatalogFile) => Promise<Result>} work
 */
export async function withCatalogFile(bytes, now, work) {
  const worker = new Worker(new URL('reading/worker.js', import.meta.url), {
    workerData: { bytes, now: now.getTime() },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });

  async function* batches() {
    for (let position = 0; ; position += 1) {
      worker.postMessage(position);
      const [json] = await once(worker, 'message');
      if (!json) return;
      yield /** @type {Listing[]} */ (JSON.parse(json));
    }
  }

  try {
    const [{ about, refusal }] = await once(worker, 'message').catch((error) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      return [{ refusal: 'The file holds too much to read at once. Split it into smaller files.' }];
    });
    if (refusal) throw brokenRule('bad_file', refusal);
    return await work({ ...about, batches });
  } finally {
    await worker.terminate();
  }
}
