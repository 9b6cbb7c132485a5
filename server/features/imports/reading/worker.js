/** Reads a file away from the thread that serves shoppers, then hands it over a batch at a time. */
/** @import { Listing } from '../listing.js' */
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../../../refusals.js';
import { readCatalog } from './readCatalog.js';

/** Rows to write in one transaction: a few milliseconds' worth. */
const BATCH_ROWS = 250;

/**
 * As JSON, which takes less memory than the listings and leaves out what is undefined.
 * @param {Listing[]} listings
 */
function inBatches(listings) {
  const batches = [];
  for (let start = 0, end = 0; start < listings.length; start = end) {
    for (let rows = 0; end < listings.length && rows < BATCH_ROWS; end += 1) {
      rows += 1 + listings[end].variants.length;
    }
    batches.push(JSON.stringify(listings.slice(start, end)));
  }
  return batches;
}

async function read() {
  const { listings, ...about } = await readCatalog(workerData.bytes, workerData.now);
  return { about: { ...about, total: listings.length }, batches: inBatches(listings) };
}

try {
  const { about, batches } = await read();
  parentPort?.postMessage({ about });
  parentPort?.on('message', (position) => parentPort?.postMessage(batches[position]));
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort?.postMessage({ refusal: error.message });
}
