import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism, tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { IMAGE_WIDTHS } from '../../server/rules/images.js';

const HERE = new URL('.', import.meta.url);

/**
 * Puts the pictures among a store's images, drawing them only if no earlier run has.
 * Gives a function from a picture's description to its URL.
 */
export async function installPictures(dataDir, pictures, onProgress = () => {}) {
  const folder = join(tmpdir(), `craft-shop-pictures-${await fingerprint(pictures)}`);
  if (!existsSync(folder)) await drawInto(folder, pictures, onProgress);
  await cp(join(folder, 'images'), join(dataDir, 'images'), { recursive: true });
  const urls = JSON.parse(await readFile(join(folder, 'urls.json'), 'utf8'));
  return (picture) => urls[JSON.stringify(picture)];
}

/** Changes with the pictures and with the code that draws them. */
async function fingerprint(pictures) {
  const hash = createHash('sha256').update(
    JSON.stringify([userInfo().uid, IMAGE_WIDTHS, pictures]),
  );
  for (const name of (await readdir(HERE)).sort()) hash.update(await readFile(new URL(name, HERE)));
  return hash.digest('hex').slice(0, 16);
}

async function drawInto(folder, pictures, onProgress) {
  const draft = await mkdtemp(`${folder}-`);
  const waiting = [...pictures];
  const urls = {};
  let drawn = 0;

  async function work() {
    const worker = new Worker(new URL('drawWorker.js', HERE), { workerData: { folder: draft } });
    for (let picture = waiting.pop(); picture; picture = waiting.pop()) {
      worker.postMessage(picture);
      [urls[JSON.stringify(picture)]] = await once(worker, 'message');
      onProgress((drawn += 1), pictures.length);
    }
    await worker.terminate();
  }

  await Promise.all(Array.from({ length: Math.min(availableParallelism(), 8) }, work));
  await writeFile(join(draft, 'urls.json'), JSON.stringify(urls));
  // The folder appears whole or not at all, and another run may have finished first.
  await rename(draft, folder).catch(async (error) => {
    if (!existsSync(folder)) throw error;
    await rm(draft, { recursive: true });
  });
}
