/** Reads a file away from the thread that serves shoppers, then hands it over a batch at a time. */
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../../../refusals.js';
import { readCatalog } from './readCatalog.js';

try {
  const { about, batches } = await readCatalog(workerData.bytes, workerData.now);
  parentPort?.postMessage({ about });
  parentPort?.on('message', (position) => parentPort?.postMessage(batches[position]));
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort?.postMessage({ refusal: error.message });
}
